import { liveStatuses } from '@domain/vocabulary';
import { range, sum } from 'es-toolkit';
import { addCrew } from '../../../dev/jest/crew';
import { rig } from '../../../dev/jest/rig';
import { TestPhone, until } from '../../../dev/jest/TestPhone';
import { useAsset } from '../../api/assets';
import { useCreateWorkOrder, useServerOrder } from '../../api/workOrders';
import { useWorkOrder, useWorkOrders } from '../../hooks/useWorkOrders';
import { replySaved } from './slice';

test('after a cold start with no signal, my orders and their assets show at the first render', async () => {
  const asset = await rig.org.addAsset({ name: 'Walk-in cooler' });
  const { tomas, orders } = await addCrew(2, { assetId: asset.id });
  const phone = await TestPhone.of(tomas);
  await until(() => expect([...phone.disk.keys()].join()).toContain(useAsset.keyOf(asset.id)));

  rig.server.faults.add('delay');
  await phone.launch();

  const myWork = { sort: 'due', q: '', assigneeId: [tomas.id], status: liveStatuses, siteId: [] };
  expect(phone.glance(useWorkOrders, myWork).items).toHaveLength(2);
  expect(phone.glance(useWorkOrder, orders[1].id)).toMatchObject({
    data: { title: orders[1].title },
    savedAt: expect.any(Number),
    isLoading: false,
  });
  expect(phone.glance(useAsset, asset.id).data.name).toBe('Walk-in cooler');
});

test('an order assigned to me, and a comment on it, are saved without being opened', async () => {
  const { tomas, team } = await addCrew(0);
  const phone = await TestPhone.of(tomas);

  const order = await rig.org.addOrder({ teamId: team.id, assigneeId: tomas.id });
  await phone.hasSaved([order]);
  await rig.org.admin.create(`/work-orders/${order.id}/events`, {
    type: 'comment',
    text: 'Key is at the desk',
  });

  await until(() => expect([...phone.disk.values()].join()).toContain('Key is at the desk'));
});

test('an asset that is added is named on the phone, even if the first try fails', async () => {
  const phone = await TestPhone.of(rig.org.admin);
  await until(() => expect(phone.state.connection.isLive).toBe(true));
  await until(() => expect([...phone.disk.keys()].join()).toContain('/assets/directory'));

  rig.server.faults.add('fail', { on: /directory/, times: 1 });
  await rig.org.addAsset({ name: 'Walk-in cooler' });

  await until(() => expect([...phone.disk.values()].join()).toContain('Walk-in cooler'));
});

test('with 5,000 orders seen, storage stays within its bounds and keeps my own', async () => {
  const { tomas, orders } = await addCrew(1, { description: 'Kühlraum 冷蔵庫 '.repeat(250) });
  const phone = await TestPhone.of(tomas);
  await phone.hasSaved(orders);
  const detail = phone.glance(useServerOrder, orders[0].id).data;
  const see = (key, data) => phone.store.dispatch(replySaved(key, data, Date.now()));

  for (const number of range(5000)) {
    see(useServerOrder.keyOf(`seen-${number}`), { ...detail, number });
  }
  see('workOrders /work-orders', { pages: [{ items: range(200).map(() => detail) }] });
  await phone.hasSaved([...orders, { id: 'seen-4999' }]);

  const sizes = [...phone.disk].map(([key, value]) => Buffer.byteLength(key + value));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  // The rest of the 3 MB is the queue's.
  expect(sum(sizes)).toBeLessThan(2_000_000);
  expect(sum(sizes)).toBeGreaterThan(1_500_000);
});

test("other members' unsent changes count towards the 3 MB, and are kept", async () => {
  const { tomas, orders } = await addCrew(1);
  const phone = await TestPhone.of(tomas);
  await phone.hasSaved(orders);
  const order = phone.glance(useWorkOrder, orders[0].id).data;
  const others = ['queue:aiko', 'queue:nora', 'queue:helen'];
  others.forEach(key => phone.disk.set(key, 'x'.repeat(900_000)));
  rig.server.faults.add('offline');
  await phone.launch();

  for (const number of range(200)) {
    phone.store.dispatch(replySaved(`seen ${number}`, { text: 'x'.repeat(9000) }, Date.now()));
  }
  const comments = range(12).map(() => phone.changeAsShown(order, 'comment', '冷'.repeat(4000)));

  await expect(Promise.all(comments)).rejects.toMatchObject({ code: 'queue_full' });
  expect(phone.waiting).toHaveLength(8);
  expect(Buffer.byteLength([...phone.disk].join())).toBeLessThan(3_000_000);
  expect([...phone.disk.keys()]).toEqual(expect.arrayContaining(others));
});

test('a reply that has not changed is written again only when its age would show wrong', async () => {
  const phone = await TestPhone.of(rig.org.admin);
  async function storedAfter(text, savedAt) {
    phone.store.dispatch(replySaved('note', { text }, savedAt));
    phone.store.dispatch(replySaved(useServerOrder.keyOf(savedAt), {}, savedAt));
    await phone.hasSaved([{ id: savedAt }]);
    return JSON.parse([...phone.disk].find(([key]) => key.endsWith(':note'))[1]).savedAt;
  }

  expect(await storedAfter('first', 10_000)).toBe(10_000);
  expect(await storedAfter('first', 50_000)).toBe(10_000);
  expect(await storedAfter('first', 70_000)).toBe(70_000);
  expect(await storedAfter('second', 70_001)).toBe(70_001);
});

test('a record that the server has withdrawn is not shown from the cache', async () => {
  const { tomas, orders } = await addCrew(1);
  const phone = await TestPhone.of(tomas);
  await phone.hasSaved(orders);
  rig.server.faults.add('fail', { on: /^GET \/work-orders\//, status: 404 });

  const detail = phone.mount(useWorkOrder, orders[0].id).result;

  await until(() =>
    expect(detail.current).toMatchObject({ data: undefined, error: { status: 404 } }),
  );
});

test('offline, a create fails without being sent, and works as soon as the server is back', async () => {
  const phone = await TestPhone.of(rig.org.admin);
  rig.server.faults.add('offline');
  await phone.launch();
  const [create] = phone.mount(useCreateWorkOrder).result.current;
  const order = { title: 'Bleed radiators', priority: 'low' };
  await until(() => expect(phone.state.connection.isOnline).toBe(false));

  await expect(create(order)).rejects.toMatchObject({ kind: 'unreachable' });
  expect(rig.server.requests).not.toContain('POST /work-orders');

  rig.server.faults.clear();
  await expect(create(order)).resolves.toMatchObject(order);
});
