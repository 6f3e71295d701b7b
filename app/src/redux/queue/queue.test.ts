import { liveStatuses } from '@domain/vocabulary';
import { launchCamera } from 'react-native-image-picker';
import { addCrew, workOn } from '../../../dev/jest/crew';
import { rig } from '../../../dev/jest/rig';
import { TestPhone, until } from '../../../dev/jest/TestPhone';
import { everythingChanged } from '../../api/api';
import { useServerOverview } from '../../api/overview';
import { useOverview, useWorkOrder, useWorkOrders } from '../../hooks/useWorkOrders';
import { enqueuePhotos } from './queuedPhotos';

jest.mock('../../services/backoff', () => ({ backoffDelay: () => 20 }));

async function startShift(orderCount: number, orderFields = {}) {
  const crew = await addCrew(orderCount, orderFields);
  const phone = await TestPhone.of(crew.tomas);
  await phone.hasSaved(crew.orders);
  return { ...crew, phone, faults: rig.server.faults };
}

describe('storage', () => {
  test('a change that cannot be stored is refused, and never shown as pending', async () => {
    const { phone, orders } = await startShift(1);
    phone.storageFails = call => call.startsWith('setItem queue:');

    await expect(phone.change(orders[0], 'comment', 'Hello')).rejects.toMatchObject({
      kind: 'storage',
    });
    expect(phone.waiting).toEqual([]);
  });

  test('on a full phone the cache makes way for a change', async () => {
    const { phone, orders, faults } = await startShift(1);
    faults.add('offline');
    phone.storageFails = call =>
      call.startsWith('setItem') && [...phone.disk.keys()].some(key => key.startsWith('cache:'));

    await phone.change(orders[0], 'comment', 'Kept');

    expect([...phone.disk.values()].join()).toContain('Kept');
  });

  test('a queue that cannot be read at launch is left alone, and sent once it can be', async () => {
    const { phone, orders, faults, tomas } = await startShift(1);
    faults.add('offline');
    await phone.change(orders[0], 'comment', 'First');
    phone.storageFails = call => call.startsWith('getItem queue:');
    await phone.launch();
    await expect(phone.change(orders[0], 'comment', 'Second')).rejects.toMatchObject({
      kind: 'storage',
    });

    phone.storageFails = () => false;
    faults.clear();
    await phone.hasSentAll();

    expect(await workOn(orders[0], tomas)).toEqual([['comment', 'First']]);
  });

  test('a corrupt cache costs no queued change', async () => {
    const { phone, orders, faults } = await startShift(1);
    faults.add('offline');
    await phone.change(orders[0], 'in_progress');
    phone.kill();
    [...phone.disk.keys()]
      .filter(key => key.startsWith('cache:'))
      .forEach(key => phone.disk.set(key, '{"da'));

    await phone.launch();

    expect(phone.state.cache.entries).toEqual({});
    expect(phone.waiting).toHaveLength(1);
  });
});

describe('sending', () => {
  test('a change whose reply was lost is counted once on Overview', async () => {
    const { phone, orders, faults } = await startShift(3);
    const overview = phone.mount(useOverview).result;
    const fromServer = phone.mount(useServerOverview).result;
    faults.add('drop-reply', { on: /^POST \/work-orders/ });
    await phone.change(orders[0], 'cancelled', 'A duplicate');
    await until(() => expect(fromServer.current.data?.counts.open).toBe(2));
    expect(phone.waiting).toHaveLength(1);
    expect(overview.current.data.counts).toMatchObject({ open: 2, assignedToMe: 2 });

    faults.clear();
    faults.add('fail', { on: /^GET \/overview/ });
    await phone.hasSentAll();
    expect(overview.current.data.counts).toMatchObject({ open: 2, assignedToMe: 2 });
  });

  test('a repeated 500 holds back only that order', async () => {
    const { phone, orders, faults, tomas } = await startShift(2);
    faults.add('fail', { on: new RegExp(`^POST /work-orders/${orders[0].id}`) });

    await phone.change(orders[0], 'in_progress');
    await phone.change(orders[0], 'comment', 'Stuck');
    await phone.change(orders[1], 'comment', 'Through');

    await until(() => expect(phone.waiting).toHaveLength(2));
    expect(await workOn(orders[1], tomas)).toEqual([['comment', 'Through']]);
    faults.clear();
    await phone.hasSentAll();
    expect(await workOn(orders[0], tomas)).toEqual([
      ['in_progress', undefined],
      ['comment', 'Stuck'],
    ]);
  });

  test('a photo whose upload has stalled holds back no other change', async () => {
    const { phone, orders, faults, tomas } = await startShift(1);
    const [order] = orders;
    faults.add('delay', { on: /^POST .*photos/ });
    const [{ uri }] = (await launchCamera({ mediaType: 'photo' })).assets;
    await phone.store.dispatch(enqueuePhotos({ orderId: order.id, subject: '' }, [uri, uri]));

    await phone.change(order, 'comment', 'Past the photos');

    await until(() => expect(phone.waiting).toHaveLength(2));
    expect(await workOn(order, tomas)).toEqual([['comment', 'Past the photos']]);
    faults.clear();
    await phone.hasSentAll();
    expect((await tomas.get(`/work-orders/${order.id}`)).body.photos).toHaveLength(2);
  });

  test('the timeline has the server’s time, and keeps the phone’s beside it', async () => {
    const { phone, orders, faults } = await startShift(1);
    faults.add('offline');
    await phone.change(orders[0], 'in_progress');
    const [{ createdAt }] = phone.waiting;

    await rig.server.pass(600_000);
    const reconnectedAt = rig.server.clock.now();
    faults.clear();
    await phone.hasSentAll();

    const event = phone.glance(useWorkOrder, orders[0].id).data.events.at(-1);
    expect(event.deviceAt).toBe(createdAt);
    expect(event.at).toBeGreaterThanOrEqual(reconnectedAt);
  });

  test('a signal that goes just after an acknowledgement causes no false conflict', async () => {
    const { phone, orders, faults, tomas } = await startShift(1);
    faults.add('fail', { on: /^GET \/work-orders/ });
    await phone.change(orders[0], 'in_progress');
    await phone.hasSentAll();

    await phone.launch();
    await phone.change(orders[0], 'completed', 'Done');
    await phone.hasSentAll();

    expect(await workOn(orders[0], tomas)).toEqual([
      ['in_progress', undefined],
      ['completed', 'Done'],
    ]);
  });
});

test.each([1, 2])('slow reply %i of a run, from before a change, does not undo it', async place => {
  const { phone, orders } = await startShift(1);
  await until(() => expect(phone.state.connection.isLive).toBe(true));
  const { data } = phone.store.dispatch((_dispatch, _getState, services) => services);
  const { request } = data;
  const heldReplies = [];
  data.request = async (...call) => {
    const reply = await request(...call);
    const isDetail = call[1].path === `/work-orders/${orders[0].id}`;
    return isDetail ? new Promise(resolve => heldReplies.push(() => resolve(reply))) : reply;
  };
  phone.mount(useWorkOrder, orders[0].id);
  await until(() => expect(heldReplies).toHaveLength(1));
  if (place === 2) {
    phone.store.dispatch(everythingChanged());
    heldReplies.shift()();
    await until(() => expect(heldReplies).toHaveLength(1));
  }
  await phone.change(orders[0], 'in_progress');
  await phone.hasSentAll();

  heldReplies[0]();

  await until(() => expect(heldReplies).toHaveLength(2));
  expect(phone.glance(useWorkOrder, orders[0].id).data.status).toBe('in_progress');
});

describe('pending changes', () => {
  test('show in lists and counts, also after a refresh, and redraw no other row', async () => {
    const { phone, orders, faults } = await startShift(3, { dueAt: '2020-01-01T00:00:00Z' });
    const list = phone.mount(useWorkOrders, { status: liveStatuses }).result;
    const overview = phone.mount(useOverview).result;
    const rowOf = order => list.current.items.find(({ id }) => id === order.id);
    await until(() =>
      expect([list.current.items.length, overview.current.data?.counts.open]).toEqual([3, 3]),
    );
    faults.add('delay', { on: /^POST .*\/events/ });

    await phone.change(orders[0], 'in_progress');
    await until(() =>
      expect(rowOf(orders[0])).toMatchObject({ status: 'in_progress', isPending: true }),
    );
    const [started, untouched] = [rowOf(orders[0]), rowOf(orders[2])];
    await phone.change(orders[1], 'cancelled', 'Raised twice');
    await Promise.all([list.current.refresh(), overview.current.refresh()]);

    await until(() => expect(list.current.data).toMatchObject({ total: 2, overdue: 2 }));
    expect(overview.current.data.counts).toMatchObject({ open: 2, overdue: 2, assignedToMe: 2 });
    expect(overview.current.data.nextDue).toHaveLength(2);
    expect(rowOf(orders[0])).toBe(started);
    expect(rowOf(orders[2])).toBe(untouched);
  });

  test('a comment whose reply was lost shows once', async () => {
    const { phone, orders, faults } = await startShift(1);
    faults.add('drop-reply', { on: /^POST .*\/events/, times: 1 });
    faults.add('delay', { on: /^POST .*\/events/ });
    const detail = phone.mount(useWorkOrder, orders[0].id).result;

    await phone.change(orders[0], 'comment', 'Only once');

    const comments = () => detail.current.data.events.filter(({ type }) => type === 'comment');
    await until(() => expect(comments().map(({ isPending }) => isPending)).toEqual([undefined]));
    expect(phone.waiting).toHaveLength(1);
  });
});
