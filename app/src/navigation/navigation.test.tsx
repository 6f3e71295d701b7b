import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp, rig, tapLink } from '../../dev/jest/rig';

const ID = '6f1c2a52-7d0e-4b1a-9a57-0c9f3f6f8e21';
let mockIsBroken = false;

jest.mock('./features', () => {
  const { Text } = require('react-native');
  const { BellIcon } = require('../components/icons');
  const { useOpenTab } = require('./useAppNavigation');

  function Fragile() {
    if (mockIsBroken) {
      throw new Error('Broken');
    }
    return <Text>Fragile screen</Text>;
  }

  function Record({ route }) {
    const openTab = useOpenTab();
    return <Text onPress={() => openTab('Fragile')}>Record {route.params.id}</Text>;
  }

  const tab = (component, entry) => ({ component, icon: BellIcon, entry: () => entry });
  const Home = () => <Text>Home screen</Text>;
  const tabs = {
    Home: { ...tab(Home, { place: 'bar', label: 'Home' }), useUnreadCount: () => 3 },
    Fragile: tab(Fragile, { place: 'account', label: 'Fragile' }),
    Withheld: tab(Home, null),
  };
  return { features: [{ tabs, screens: { Record }, links: { Record: 'records/:id' } }] };
});

function openFragile() {
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  fireEvent.press(screen.getByRole('button', { name: 'Fragile' }));
}

beforeEach(() => {
  mockIsBroken = false;
});

test('a screen opened from More keeps the bar, with More lit', async () => {
  await renderApp({ as: rig.org.admin });
  expect(screen.getAllByRole('tab')).toHaveLength(2);
  expect(screen.getByRole('tab', { name: 'Home, 3 unread' })).toBeSelected();

  openFragile();

  expect(await screen.findByText('Fragile screen')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
  expect(screen.queryByRole('button', { name: 'Fragile' })).toBeNull();
});

test('a screen that throws leaves the bar working, and can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({ as: rig.org.admin });
  mockIsBroken = true;
  openFragile();
  await screen.findByText('This screen could not be shown');
  expect(screen.getAllByRole('tab')).toHaveLength(2);

  mockIsBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Fragile screen')).toBeOnTheScreen();
  logged.mockRestore();
});

test('opening a tab closes the screens pushed over the tabs', async () => {
  await renderApp({ as: rig.org.admin, open: ['Record', { id: ID }] });
  fireEvent.press(await screen.findByText(`Record ${ID}`));

  expect(await screen.findByText('Fragile screen')).toBeOnTheScreen();
  expect(screen.queryByText(/^Record/, { includeHiddenElements: true })).toBeNull();
});

test('a link that launches the app opens its record', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`wrenchline://records/${ID}`);
  await renderApp({ as: rig.org.admin });

  expect(await screen.findByText(`Record ${ID}`)).toBeOnTheScreen();
});

test('a malformed link opens nothing, and a good one after it works', async () => {
  await renderApp({ as: rig.org.admin });
  for (const path of [
    '',
    'records',
    'records/..%2Fme',
    'records/%E0%A4%A',
    `Fragile?id=${ID}`,
    '%',
  ]) {
    tapLink(`wrenchline://${path}`);
    expect(screen.getByText('Home screen')).toBeOnTheScreen();
  }

  tapLink(`wrenchline://records/${ID}`);
  expect(await screen.findByText(`Record ${ID}`)).toBeOnTheScreen();
});
