import { HOUR, MINUTE } from '@domain/durations';
import { expect } from 'vitest';
import { test } from '../../../test/plant';

/** Three sensors under one rule, whose cooldown of 30 minutes the first has just started. */
async function coolingDown(org, plant) {
  const { id: assetId } = await org.addAsset();
  const probes = await Promise.all(['A', 'B', 'C'].map(name => plant.addProbe({ assetId, name })));
  const rule = await plant.addRule({
    assetId,
    metric: 'temperature',
    titleTemplate: 'Shelf {sensor}',
    priority: 'high',
    cooldownMinutes: 30,
  });
  await probes[0].send('9x11');
  const titles = async () => (await plant.orders()).map(({ title }) => title);
  return { probes, rule, titles };
}

test('a cooldown delays orders, oldest first and across a restart, but no alert', async ({
  server,
  org,
  plant,
}) => {
  const { probes, titles } = await coolingDown(org, plant);
  await probes[1].send('5:9x11');
  await probes[2].send('2:9x11 4');
  expect(await probes[1].alerts()).toMatchObject([{ workOrderId: null }]);
  expect(await plant.toldTo(plant.manager)).toHaveLength(3);

  await server.restart();
  await server.pass(30 * MINUTE - 1);
  expect(await titles()).toEqual(['Shelf A']);
  await server.pass(1);
  expect(await titles()).toEqual(['Shelf A', 'Shelf C']);
  await server.pass(30 * MINUTE);
  expect(await titles()).toEqual(['Shelf A', 'Shelf C', 'Shelf B']);
  expect(await probes[1].alerts()).toMatchObject([{ workOrderNumber: 3 }]);
  expect(await plant.toldTo(plant.manager)).toHaveLength(5);
});

test('a sensor that keeps firing does not jump the queue', async ({ server, org, plant }) => {
  const { probes, titles } = await coolingDown(org, plant);
  await probes[1].send('5:9x11');
  await plant.cancel((await plant.orders())[0]);
  server.clock.advance(30 * MINUTE);
  await probes[0].send('40:9');
  expect(await titles()).toEqual(['Shelf A', 'Shelf B']);
});

test('the timer opens no order for an acknowledged alert, but a further breach does', async ({
  server,
  org,
  plant,
}) => {
  const { probes, titles } = await coolingDown(org, plant);
  await probes[1].send('9x11');
  await plant.manager.create(`/alerts/${(await probes[1].alerts())[0].id}/acknowledge`);
  await server.pass(HOUR);
  expect(await titles()).toEqual(['Shelf A']);
  await probes[1].send('70:9');
  expect(await titles()).toEqual(['Shelf A', 'Shelf B']);
});

test('a rule that was switched off forgets the orders it owed', async ({ server, org, plant }) => {
  const { probes, rule, titles } = await coolingDown(org, plant);
  await probes[1].send('9x11');
  await org.admin.patch(`/workflow-rules/${rule.id}`, { enabled: false });
  await org.admin.patch(`/workflow-rules/${rule.id}`, { enabled: true });
  await server.pass(HOUR);
  expect(await titles()).toEqual(['Shelf A']);
});

test('new runs join the live order, and notify at most once an hour', async ({ server, plant }) => {
  const fridge = await plant.addFridge({ sustainMinutes: 0, priority: 'high' });
  const kindsTo = async person => (await plant.toldTo(person)).map(({ kind }) => kind);
  await fridge.send('9 4 9 4 9 4');
  await server.restart();
  await server.pass(HOUR - 1);
  await fridge.send('10:9 4');
  expect(await kindsTo(plant.technician)).toEqual(['assigned', 'alert']);

  await server.pass(1);
  await fridge.send('20:9 4');
  expect(await kindsTo(plant.manager)).toEqual(['alert', 'alert', 'alert']);
  expect((await fridge.alerts()).map(alert => alert.workOrderNumber)).toEqual([1, 1, 1, 1, 1]);

  await plant.cancel((await plant.orders())[0]);
  await fridge.send('30:9');
  expect((await plant.toldTo(plant.manager)).at(-1).body).toContain('#2');
});

/** An order, a repeat that is told of, and half an hour later one that is held back. */
async function heldBack(server, plant, rule?) {
  const fridge = await plant.addFridge({ sustainMinutes: 0, priority: 'high', ...rule });
  await fridge.send('9 4 9 4');
  await server.pass(30 * MINUTE);
  await fridge.send('30:9');
  return fridge;
}

const alertsTo = async (plant, person) =>
  (await plant.toldTo(person)).filter(({ kind }) => kind === 'alert');

test('a repeat that was held back and goes on is told of when its hour is up', async ({
  server,
  plant,
}) => {
  const fridge = await heldBack(server, plant);
  await fridge.send('45:14');
  await server.restart();
  for (const wait of [30 * MINUTE - 1, 1]) await server.pass(wait);
  await fridge.send('61:4 9');
  for (const wait of [HOUR - 1, 1, 2 * HOUR]) await server.pass(wait);
  expect(await alertsTo(plant, plant.technician)).toMatchObject([
    { createdAt: '2027-01-07T09:00:00.000Z' },
    { createdAt: '2027-01-07T10:00:00.000Z', body: expect.stringContaining('14 °C. Order #1') },
    { createdAt: '2027-01-07T11:00:00.000Z' },
  ]);
});

test('a held-back repeat is told of during a long cooldown too', async ({ server, plant }) => {
  await heldBack(server, plant, { cooldownMinutes: 1440 });
  await plant.cancel((await plant.orders())[0]);
  await server.pass(30 * MINUTE);
  expect((await alertsTo(plant, plant.manager)).at(-1).body).toContain('cooldown until 8 Jan');
});

test.for(['has ended', 'is acknowledged', 'has opened an order'])(
  'a held-back repeat that %s needs no message',
  async (outcome, { server, plant }) => {
    const fridge = await heldBack(server, plant);
    if (outcome === 'is acknowledged') {
      await plant.manager.create(`/alerts/${(await fridge.alerts()).at(-1).id}/acknowledge`);
    }
    if (outcome === 'has opened an order') await plant.cancel((await plant.orders())[0]);
    await fridge.send(outcome === 'has ended' ? '31:4' : '31:9');

    const before = await plant.toldTo(plant.manager);
    await server.pass(HOUR);
    expect(await plant.toldTo(plant.manager)).toEqual(before);
  },
);

test('of the repeats in a backlog, people hear of the one that goes on', async ({ plant }) => {
  await (await plant.addFridge({ sustainMinutes: 0 })).send('9 4 10 4 11');
  expect((await plant.toldTo(plant.manager)).map(({ title }) => title)).toEqual([
    expect.stringContaining('was above 8 °C'),
    expect.stringContaining('is above 8 °C'),
  ]);
});
