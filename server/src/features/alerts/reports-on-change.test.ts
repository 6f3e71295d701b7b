import { HOUR, MINUTE, SECOND } from '@domain/durations';
import { expect } from 'vitest';
import { test } from '../../../test/plant';

function addLeakRope(plant, reportsOnChange = true, cooldownMinutes = 0) {
  return plant.addFridge(
    { comparator: 'gte', threshold: 1, sustainMinutes: 5, cooldownMinutes },
    { metric: 'leak', unit: 'wet', reportsOnChange },
  );
}

test('a rope that says wet once has one order by minute 6, across a restart', async ({
  server,
  plant,
}) => {
  const [rope, ordinary] = [await addLeakRope(plant), await addLeakRope(plant, false)];
  const saidAt = new Date(server.clock.now()).toISOString();
  for (const sensor of [rope, ordinary]) await sensor.post([{ value: true }]);
  await server.pass(4 * MINUTE);
  expect(await plant.orders()).toEqual([]);

  await server.restart();
  await server.pass(2 * MINUTE);
  expect(await rope.alertLines()).toEqual(['1440..1445.. peak 1']);
  await server.pass(HOUR);
  const [order, ...others] = await plant.orders();
  expect((await plant.detailOf(order)).trigger).toMatchObject({ value: 1, recordedAt: saidAt });
  expect(others).toEqual([]);
});

test('a rope that is dry at minute 3 has none', async ({ server, plant }) => {
  const rope = await addLeakRope(plant);
  await rope.post([{ value: true }]);
  await server.pass(3 * MINUTE);
  await rope.post([{ value: false }]);
  await server.pass(HOUR);
  expect([await rope.alerts(), await plant.orders()]).toEqual([[], []]);
});

test('a wet spell inside one batch holds as it would have by timer', async ({ plant }) => {
  const rope = await addLeakRope(plant);
  await rope.send('0:1 3:0 10:1 30:0');
  expect(await rope.alertLines()).toEqual(['10..15..30 peak 1']);
  expect(await plant.orders()).toHaveLength(1);
});

test('a backlog sent one reading at a time invents no leak', async ({ server, plant }) => {
  const rope = await addLeakRope(plant);
  await rope.send('0:1');
  await server.pass(2 * SECOND);
  await rope.send('3:0');
  await server.pass(HOUR);
  expect(await rope.alerts()).toEqual([]);
});

test('a closed order is followed by another after the cooldown only if the rope is still wet', async ({
  server,
  plant,
}) => {
  const [wet, dried] = [await addLeakRope(plant, true, 30), await addLeakRope(plant, true, 30)];
  for (const rope of [wet, dried]) await rope.post([{ value: true }]);
  await server.pass(5 * MINUTE);
  for (const order of await plant.orders()) await plant.cancel(order);
  await server.pass(30 * MINUTE - 1);
  await dried.post([{ value: false }]);
  expect(await plant.orders()).toHaveLength(2);

  server.clock.advance(1);
  await Promise.all([server.pass(), server.pass()]);
  await server.pass(HOUR);
  const later = (await plant.orders()).slice(2);
  expect(later).toMatchObject([{ sensorId: wet.id, createdAt: '2027-01-07T09:35:00.000Z' }]);
  expect(await wet.alerts()).toMatchObject([{ endedAt: null, workOrderId: later[0].id }]);
});
