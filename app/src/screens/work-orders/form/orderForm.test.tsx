import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { gone, press, pressTwice, type } from '../../../../dev/jest/gestures';
import { renderApp, rig } from '../../../../dev/jest/rig';

const onServer = async ({ id }) => (await rig.org.admin.get(`/work-orders/${id}`)).body;

test('a lost reply keeps the contents, and Retry leaves one order with the latest words', async () => {
  rig.server.faults.add('drop-reply', { on: /^POST \/work-orders$/, times: 1 });
  await renderApp({ as: rig.org.admin, open: ['WorkOrderForm'] });

  await type('Title', 'Swap gasket');
  await press('Create work order');
  await screen.findByText('Not saved');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Swap gasket');
  await type('Title', 'Swap both gaskets');
  await gone('Offline');
  await press('Retry');

  await screen.findByRole('heading', { name: 'Swap both gaskets' });
  expect((await rig.org.admin.get('/work-orders')).body.total).toBe(1);
});

test('Retry after a lost reply leaves alone what a colleague has since done to the order', async () => {
  rig.server.faults.add('drop-reply', { on: /^POST \/work-orders$/, times: 1 });
  await renderApp({ as: rig.org.admin, open: ['WorkOrderForm'] });
  await type('Title', 'Swap gasket');
  await press('Create work order');
  await screen.findByText('Not saved');
  const [{ id, version }] = (await rig.org.admin.get('/work-orders')).body.items;
  const theirs = { priority: 'urgent', teamId: (await rig.org.addTeam()).id };
  await rig.org.admin.patch(`/work-orders/${id}`, { ...theirs, version });

  await gone('Offline');
  await press('Retry');

  await screen.findByRole('heading', { name: 'Swap gasket' });
  expect(await onServer({ id })).toMatchObject(theirs);
});

test('a double tap on Edit opens one form, so saving returns to the order', async () => {
  const { id } = await rig.org.addOrder();
  await renderApp({ as: rig.org.admin, open: ['WorkOrderDetail', { id }] });

  await pressTwice('Edit');
  await type('Title', 'Swap gasket');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Swap gasket' })).toBeOnTheScreen();
});

test('a refusal by the server shows at its field', async () => {
  const team = await rig.org.addTeam();
  const tomas = await rig.org.addMember('technician', { name: 'Tomas', teamIds: [team.id] });
  const order = await rig.org.addOrder({ teamId: team.id });
  await renderApp({ as: rig.org.admin, open: ['WorkOrderForm', { id: order.id }] });
  await press('Assignee: Unassigned');
  await press(/Tomas/, 'radio');
  await rig.org.admin.delete(`/teams/${team.id}/members/${tomas.id}`);

  await press('Save');

  await screen.findByText('Check the fields marked in red.');
  expect(screen.getByRole('alert')).toHaveTextContent(/member/);
});

test('an edit that someone overtook is kept, and saving again keeps both changes', async () => {
  const order = await rig.org.addOrder();
  await renderApp({ as: rig.org.admin, open: ['WorkOrderForm', { id: order.id }] });
  await type('Title', 'Swap gasket');
  await rig.org.admin.patch(`/work-orders/${order.id}`, {
    version: order.version,
    priority: 'urgent',
  });

  await press('Save');
  await screen.findByText(/^Someone else changed this order while/);
  fireEvent.press(await screen.findByRole('button', { name: 'Save', busy: false }));

  await waitFor(async () =>
    expect(await onServer(order)).toMatchObject({ title: 'Swap gasket', priority: 'urgent' }),
  );
});

test('asks before typed text is discarded', async () => {
  await renderApp({ as: rig.org.admin, open: ['WorkOrderForm'] });
  await type('Title', 'Swap gasket');

  await press('Close');
  await press('Discard');

  expect(await screen.findByText('No work orders yet')).toBeOnTheScreen();
});

test('a title that is put back after a lost reply is saved as put back', async () => {
  const { id } = await rig.org.addOrder({ title: 'Oil the hinges' });
  await renderApp({ as: rig.org.admin, open: ['WorkOrderForm', { id }] });
  await type('Title', 'Replace the door');
  rig.server.faults.add('drop-reply', { on: /^PATCH/, times: 1 });
  await press('Save');
  await screen.findByText('Not saved');

  await type('Title', 'Oil the hinges');
  await press('Retry');
  await screen.findByText(/Save again/);
  await press('Save');
  await screen.findByRole('tab', { name: 'More' });
  expect((await onServer({ id })).title).toBe('Oil the hinges');
});

test("an edit waits for the member's own Start, and does not take it for someone else's change", async () => {
  const { id } = await rig.org.addOrder();
  rig.server.faults.add('delay', { on: /events$/ });
  await renderApp({ as: rig.org.admin, open: ['WorkOrderDetail', { id }] });
  await press('Start');
  await screen.findByText('Pending');
  await press('Edit');
  await type('Title', 'Swap gasket');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  rig.server.faults.clear();
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Swap gasket' })).toBeOnTheScreen();
});
