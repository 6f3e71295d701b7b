import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addCooler } from '../../../../dev/rig/cooler';
import { gone, press, pressTwice, type } from '../../../dev/jest/gestures';
import { renderApp, rig } from '../../../dev/jest/rig';

const offers = name => screen.queryByRole('button', { name }) !== null;
const onServer = async ({ id }) => (await rig.org.admin.get(`/work-orders/${id}`)).body;

describe('the list', () => {
  test('a technician starts with their own orders, and can remove that filter', async () => {
    const team = await rig.org.addTeam();
    const tomas = await rig.org.addMember('technician', { teamIds: [team.id] });
    await rig.org.addOrder({ title: 'Swap gasket', teamId: team.id, assigneeId: tomas.id });
    await rig.org.addOrder({ title: 'Bleed radiators' });
    await renderApp({ as: tomas, open: ['WorkOrders'] });
    await screen.findByText('1 order');
    expect(screen.queryByText('Bleed radiators')).toBeNull();
    expect(offers('New work order')).toBe(false);

    await press('Assignee: Me');
    await press('Any', 'radio');

    expect(await screen.findByText('Bleed radiators')).toBeOnTheScreen();
  });

  test("a team's own list holds no other team's orders", async () => {
    const { id: teamId } = await rig.org.addTeam();
    await rig.org.addOrder({ title: 'Swap gasket', teamId });
    await rig.org.addOrder({ title: 'Bleed radiators' });
    await renderApp({ as: rig.org.admin, open: ['FilteredOrders', { title: 'Fridges', teamId }] });

    await screen.findByText('Swap gasket');
    expect(screen.getByText('1 order')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('shows a skeleton, then the triggering reading, and only Comment to an outsider', async () => {
    await (await addCooler(rig.org)).staysWarm();
    const [{ id }] = (await rig.org.admin.get('/work-orders')).body.items;
    rig.server.faults.add('delay', { on: /^GET \/work-orders\// });
    await renderApp({
      as: await rig.org.addMember('technician'),
      open: ['WorkOrderDetail', { id }],
    });
    await screen.findByRole('progressbar', { name: 'Loading' });

    rig.server.faults.clear();

    expect(await screen.findByRole('img', { name: /^Chart of Cooler air/ })).toBeOnTheScreen();
    expect(screen.getByText('Opened by a workflow')).toBeOnTheScreen();
    expect(screen.getByText(/isn’t assigned to you/)).toBeOnTheScreen();
    expect(['Comment', 'Start', 'Take', 'Edit', 'More actions'].filter(offers)).toEqual([
      'Comment',
    ]);
  });

  test('the warning on Complete goes once the sensor has recovered', async () => {
    const cooler = await addCooler(rig.org);
    await cooler.staysWarm();
    const [{ id }] = (await rig.org.admin.get('/work-orders')).body.items;
    await renderApp({ as: rig.org.admin, open: ['WorkOrderDetail', { id }] });
    await press('Start');
    await press('Complete');
    await screen.findByText(/still reads 9/);
    rig.server.faults.add('fail', { on: /^GET \/work-orders\// });

    await waitFor(async () => {
      await cooler.reads(8.4);
      expect(screen.getByText(/still reads 8.4/)).toBeOnTheScreen();
    });
    await cooler.reads(4);
    await screen.findByText(/^Latest 4/, { includeHiddenElements: true });
    expect(screen.queryByText(/still reads/)).toBeNull();
  });

  test('an Admin starts, pauses, resumes, cancels with a reason and reopens', async () => {
    const order = await rig.org.addOrder();
    await renderApp({ as: rig.org.admin, open: ['WorkOrderDetail', { id: order.id }] });

    for (const name of ['Start', 'Pause', 'Resume']) {
      await press(name);
    }
    await screen.findByText('Resumed by Helen Osei');
    await press('More actions');
    await press('Cancel order');
    await type('Reason', '   ');
    await press('Cancel order');
    await screen.findByText('Give a reason to cancel the order.');
    await type('Reason', 'Raised twice');
    await press('Cancel order');
    await press('Reopen');

    await waitFor(async () =>
      expect((await onServer(order)).events.slice(1)).toMatchObject([
        { toStatus: 'in_progress' },
        { toStatus: 'on_hold' },
        { toStatus: 'in_progress' },
        { toStatus: 'cancelled', text: 'Raised twice' },
        { toStatus: 'open' },
      ]),
    );
  });

  test('an order that was taken can be started although it cannot be fetched again', async () => {
    const team = await rig.org.addTeam();
    const tomas = await rig.org.addMember('technician', { teamIds: [team.id] });
    const order = await rig.org.addOrder({ teamId: team.id });
    await renderApp({ as: tomas, open: ['WorkOrderDetail', { id: order.id }] });
    await screen.findByRole('button', { name: 'Take' });
    expect(screen.queryByText(/isn’t assigned to you/)).toBeNull();
    rig.server.faults.add('fail', { on: /^GET \/work-orders/ });

    await pressTwice('Take');
    await press('Start');

    await waitFor(async () => expect((await onServer(order)).status).toBe('in_progress'));
    expect(rig.server.requests.filter(line => /^POST \/work-orders\//.test(line))).toHaveLength(2);
  });

  test('an order with nobody on it offers Assign at its foot, and still Reassign in its menu', async () => {
    const { id } = await rig.org.addOrder({ teamId: (await rig.org.addTeam()).id });
    await renderApp({ as: rig.org.admin, open: ['WorkOrderDetail', { id }] });
    await screen.findByRole('button', { name: 'Assign' });

    await press('More actions');

    expect(await screen.findByRole('button', { name: /^Reassign/ })).toBeOnTheScreen();
  });

  test("a step's range and its answer keep every decimal that was typed", async () => {
    const { id: checklistId } = await rig.org.admin.create('/checklists', {
      name: 'Battery',
      steps: [{ label: 'Cell', kind: 'number', min: 2.225, max: 2.275, unit: 'V' }],
    });
    const { id } = await rig.org.addOrder({ checklistId });
    await renderApp({ as: rig.org.admin, open: ['WorkOrderDetail', { id }] });

    await press(/^Enter/);
    await type('Reading', '2.268');
    await press('Save');

    expect(await screen.findByText('2.268 V')).toBeOnTheScreen();
    expect(await screen.findByText(/2\.225.*2\.275 V/)).toBeOnTheScreen();
  });

  test('a comment is marked pending until the server has it', async () => {
    const order = await rig.org.addOrder();
    rig.server.faults.add('delay', { on: /events$/ });
    await renderApp({ as: rig.org.admin, open: ['WorkOrderDetail', { id: order.id }] });

    await press('Comment');
    await type('Comment', 'Fan motor has <b>seized</b>');
    await press('Post comment');
    await screen.findByText('Pending');
    rig.server.faults.clear();

    await gone('Pending');
    expect(screen.getByText('Fan motor has <b>seized</b>')).toBeOnTheScreen();
  });

  test('after a 409 the server’s status stands, and the user is told', async () => {
    const order = await rig.org.addOrder();
    rig.server.faults.add('conflict', { on: /events$/, times: 1 });
    await renderApp({ as: rig.org.admin, open: ['WorkOrderDetail', { id: order.id }] });

    await press('Start');

    expect(await screen.findByText(/^Someone else changed this order first/)).toBeOnTheScreen();
    expect(await screen.findByText('Changed by someone else')).toBeOnTheScreen();
    expect(offers('Start')).toBe(true);
  });
});

describe('the form', () => {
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
