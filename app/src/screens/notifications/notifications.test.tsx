import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { BackHandler } from 'react-native';
import { press } from '../../../dev/jest/gestures';
import { renderApp, retryLoad, rig } from '../../../dev/jest/rig';
import { NotificationsScreen } from './NotificationsScreen';

const alone = { only: <NotificationsScreen /> };
const button = name => screen.findByRole('button', { name });
const row = number => screen.findByText(`#${number} is now yours`);
const isShown = number => screen.queryByText(`#${number} is now yours`) !== null;

async function openInbox(count, where = alone) {
  const { id: teamId } = await rig.org.addTeam();
  const tomas = await rig.org.addMember('technician', { teamIds: [teamId] });
  const assign = () => rig.org.addOrder({ teamId, assigneeId: tomas.id });
  await Promise.all(range(count).map(assign));
  const app = await renderApp({ as: tomas, ...where });
  await button(`All · ${count}`);
  const onServer = async () => (await tomas.get('/notifications')).body;
  const serverReaches = counts =>
    waitFor(async () => expect(await onServer()).toMatchObject(counts));
  return { app, assign, serverReaches };
}

test('a tap opens the order and marks the notification read', async () => {
  const { serverReaches } = await openInbox(2, { open: ['Notifications'] });
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  fireEvent.press(await row(1));
  expect(await button('Start')).toBeOnTheScreen();
  await serverReaches({ items: [{ read: false }, { read: true }] });
});

test('Mark all read empties the Unread list', async () => {
  await openInbox(2);
  await press('Unread · 2');
  await press('Mark all read');
  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
  await button('All · 2');
  await press('See all');
  expect(await button(/^#2 is now yours/)).toBeOnTheScreen();
});

test("Android's Back leaves multi-select", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openInbox(1);
  fireEvent(await row(1), 'longPress');
  expect(screen.getByRole('checkbox')).toBeChecked();
  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('Select all works offline, covers unloaded pages, and spares unticked and newer ones', async () => {
  const { assign, serverReaches } = await openInbox(0);
  rig.server.faults.add('delay', { on: /cursor=/ });
  await Promise.all(range(55).map(assign));
  await button('All · 55');
  rig.server.faults.add('offline');
  fireEvent(await row(55), 'longPress');
  await press('Select all');
  fireEvent.press(await row(54));
  expect(screen.getByRole('heading', { name: '54 selected' })).toBeOnTheScreen();
  await press('Mark read');
  expect(await button('Unread · 1')).toBeOnTheScreen();

  await assign();
  rig.server.faults.clear();
  await serverReaches({ total: 56, unread: 2 });
});

test('Undo brings a deleted notification back, and the server never hears of it', async () => {
  const { serverReaches } = await openInbox(2);
  fireEvent(await row(2), 'accessibilityAction', { nativeEvent: { actionName: 'deleted' } });
  await button('All · 1');
  expect(isShown(2)).toBe(false);
  await press('Undo');
  await row(2);
  await press('Mark all read');
  await serverReaches({ total: 2, unread: 0 });
});

test('a delete holds when the app is killed offline before the undo runs out', async () => {
  const { app, serverReaches } = await openInbox(2);
  rig.server.faults.add('offline', { on: /^PATCH/ });
  fireEvent(await row(2), 'longPress');
  await press('Delete');
  await button('Undo');
  app.unmount();

  rig.server.faults.clear();
  await renderApp(alone);
  await row(1);
  expect(isShown(2)).toBe(false);
  await serverReaches({ total: 1 });
});

test('a failed load offers Retry, and an empty list says what will appear', async () => {
  rig.server.faults.add('fail', { on: /^GET \/notifications/ });
  await renderApp({ as: rig.org.admin, ...alone });
  await retryLoad();
  expect(await screen.findByText('No notifications')).toBeOnTheScreen();
});
