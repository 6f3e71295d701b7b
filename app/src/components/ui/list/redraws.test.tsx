import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addCrew } from '../../../../dev/jest/crew';
import { renderApp, rig } from '../../../../dev/jest/rig';

const mockDrawn = [];

jest.mock('../Text', () => {
  const { Text } = jest.requireActual('../Text');
  return {
    Text(props) {
      mockDrawn.push(props.children);
      return <Text {...props} />;
    },
  };
});

const NAMES = ['Alder', 'Birch', 'Cedar'].map(tree => `${tree} Row`);
const rowsDrawn = (name = /\w+ Row/) => mockDrawn.flatMap(text => String(text).match(name) ?? []);

async function addEach(add) {
  const records = [];
  for (const name of NAMES) {
    records.push(await add(name));
  }
  return records;
}

async function openList(tab, person = rig.org.admin) {
  // A row redraws when the time that it shows moves on.
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await renderApp({ as: person, open: [tab] });
  await screen.findByText(/Cedar Row/);
  mockDrawn.length = 0;
}

afterEach(() => jest.restoreAllMocks());

test('a changed asset redraws only its own row', async () => {
  const [, birch] = await addEach(name => rig.org.addAsset({ name }));
  await openList('Assets');
  await rig.org.admin.patch(`/assets/${birch.id}`, { location: 'Roof' });
  await screen.findByText(/Roof/);
  expect(rowsDrawn()).toEqual(['Birch Row']);
});

test('a changed member redraws only their own row', async () => {
  const [, birch] = await addEach(name => rig.org.addMember('technician', { name }));
  await openList('Members');
  await rig.org.admin.create(`/members/${birch.id}/role`, { role: 'manager' });
  await screen.findByText(/^Manager/);
  expect(rowsDrawn()).toEqual(['Birch Row']);
});

test('a notification that is marked read redraws only its own row', async () => {
  const { team, tomas } = await addCrew(0);
  await addEach(title => rig.org.addOrder({ title, teamId: team.id, assigneeId: tomas.id }));
  await openList('Notifications', tomas);
  fireEvent(screen.getByRole('button', { name: /Birch Row/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'read' },
  });
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /^Unread.*Row/ })).toHaveLength(2),
  );
  // Only a notification quotes the title. Overview, underneath, draws the orders in its own time.
  expect(rowsDrawn(/“\w+ Row”/)).toEqual(['“Birch Row”']);
});
