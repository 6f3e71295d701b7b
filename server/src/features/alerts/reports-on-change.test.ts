import { HOUR, MINUTE, SECOND } from '@domain/durations';
import { expect } from 'vitest';
import { test } from '../../../test/plant';

function addLeakRope(plant, reportsOnChange = true) {
  return plant.addFridge(
    { comparator: 'gte', threshold: 1, sustainMinutes: 5 },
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
