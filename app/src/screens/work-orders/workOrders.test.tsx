import { screen, waitFor } from '@testing-library/react-native';
import { addCooler } from '../../../../dev/rig/cooler';
import { addCrew } from '../../../dev/jest/crew';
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

    // A reading sent before the socket opens reaches nobody, so each is repeated.
    await waitFor(async () => {
      await cooler.reads(8.4);
      expect(screen.getByText(/still reads 8.4/)).toBeOnTheScreen();
    });
    await waitFor(async () => {
      await cooler.reads(4);
      expect(screen.getByText(/^Latest 4/, { includeHiddenElements: true })).toBeOnTheScreen();
    });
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

  test('a handover waits for the answers still on the phone, which only the assignee may give', async () => {
    const { id: checklistId } = await rig.org.admin.create('/checklists', {
      name: 'Lockout',
      steps: [{ label: 'Isolated', kind: 'tick' }],
    });
    const { tomas, aiko, orders } = await addCrew(1, { checklistId });
    rig.server.faults.add('delay', { on: /answers$/ });
    await renderApp({ as: tomas, open: ['WorkOrderDetail', { id: orders[0].id }] });
    await press(/^Isolated/, 'checkbox');
    await screen.findByText('Pending');
    await press('More actions');
    await press(/^Reassign/);
    await press(/^Assignee/);
    await press(/Aiko/, 'radio');
    expect(screen.getByRole('button', { name: 'Reassign' })).toBeDisabled();

    rig.server.faults.clear();
    await press('Reassign');

    await waitFor(async () =>
      expect(await onServer(orders[0])).toMatchObject({
        assigneeId: aiko.id,
        steps: [{ answer: { value: true } }],
      }),
    );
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
