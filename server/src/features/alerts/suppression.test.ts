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
