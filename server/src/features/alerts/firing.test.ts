import { HOUR, MINUTE } from '@domain/durations';
import { countBy, range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../test/plant';

const iso = time => new Date(time).toISOString();

test('ten warm minutes open one order for the least busy member, and more open no second', async ({
  server,
  org,
  plant,
}) => {
  await org.addOrder({ teamId: plant.team.id, assigneeId: plant.manager.id });
  const fridge = await plant.addFridge({ assignMode: 'least_open', fixedMemberId: null });
  for (const minute of range(10)) await fridge.send(`${minute}:9`);
  expect(await plant.orders()).toHaveLength(1);

  for (const minute of range(10, 14)) await fridge.send(`${minute}:8.300000001`);
  const [, order, ...others] = await plant.orders();
  expect(others).toEqual([]);
  expect(await plant.detailOf(order)).toMatchObject({
    title: 'Fridge air too warm: 8.3',
    source: 'sensor',
    ruleId: fridge.rule.id,
    sensorId: fridge.id,
    assetId: fridge.assetId,
    assigneeId: plant.technician.id,
    createdAt: iso(server.clock.now()),
    trigger: { value: 8.300000001, unit: '°C', recordedAt: iso(plant.origin + 10 * MINUTE) },
  });
});

test('an order is due by its priority, from server time', async ({ server, plant }) => {
  for (const priority of ['urgent', 'high', 'medium', 'low']) {
    await (await plant.addFridge({ priority })).send('9x11');
  }
  expect((await plant.orders()).map(({ dueAt }) => dueAt)).toEqual(
    [4, 24, 72, 168].map(hours => iso(server.clock.now() + hours * HOUR)),
  );
});

test('a run survives a restart', async ({ server, plant }) => {
  const fridge = await plant.addFridge();
  await fridge.send('9 12 9x6');
  await server.restart();
  await fridge.send('8:9x3');
  expect(await fridge.alertLines()).toEqual(['0..10.. peak 12']);
  expect(await plant.orders()).toHaveLength(1);
});

test('the order keeps its evidence when the sensor is renamed', async ({ org, plant }) => {
  const fridge = await plant.addFridge();
  await fridge.send('9x11');
  await org.admin.patch(`/sensors/${fridge.id}`, { name: 'Spare probe' });
  const [order] = await plant.orders();
  expect((await plant.detailOf(order)).trigger.sensorName).toBe('Fridge air');
});

test('a firing tells the assignee and the Managers once each', async ({ org, plant }) => {
  const asset = await org.addAsset({ name: 'Vaccine fridge' });
  await (await plant.addFridge({}, { assetId: asset.id })).send('9x11');
  expect(await plant.toldTo(plant.technician)).toMatchObject([{ kind: 'assigned' }]);
  expect(await plant.toldTo(plant.manager)).toMatchObject([
    { kind: 'alert', title: 'Vaccine fridge is above 8 °C', targetType: 'work_order' },
  ]);
});

test('an order closed during the breach is followed by another after the cooldown', async ({
  server,
  plant,
}) => {
  const fridge = await plant.addFridge({ cooldownMinutes: 30 });
  await fridge.send('9x11');
  await plant.cancel((await plant.orders())[0]);
  await server.pass(30 * MINUTE - 1);
  await fridge.send('500:9');
  expect(await plant.orders()).toHaveLength(1);

  await server.pass(1);
  await fridge.send('501:9.5');
  const [, second] = await plant.orders();
  expect(second).toMatchObject({ status: 'open', title: 'Fridge air too warm: 9.5' });
  expect(await fridge.alerts()).toMatchObject([{ endedAt: null, workOrderId: second.id }]);
});

test("a rule on an asset's metric covers later sensors, in any letter case", async ({
  org,
  plant,
}) => {
  const { assetId } = await plant.addProbe();
  await plant.addRule({ assetId, metric: ' Temperature ' });
  const later = await plant.addProbe({ assetId, metric: 'TEMPERATURE' });
  const damp = await plant.addProbe({ assetId, metric: 'humidity', unit: '%' });
  const elsewhere = await plant.addProbe();
  for (const probe of [later, damp, elsewhere]) await probe.send('9x11');
  expect((await org.admin.get('/alerts')).body.items).toMatchObject([{ sensorId: later.id }]);
});

test('two rules on one sensor each keep their own run', async ({ plant }) => {
  const fridge = await plant.addFridge();
  await plant.addRule({
    sensorId: fridge.id,
    comparator: 'lte',
    threshold: -0.5,
    sustainMinutes: 0,
  });
  await fridge.send('9x11 -0.5 -3 0');
  expect(await fridge.alertLines()).toEqual(['0..10..11 peak 9', '11..11..13 peak -3']);
  expect(await plant.orders()).toHaveLength(2);
});

test.for(['least_open', 'round_robin'])(
  '30 simultaneous firings by %s give three members 10 each',
  async (assignMode, { org, plant }) => {
    await org.addMember('technician', { teamIds: [plant.team.id] });
    const { id: assetId } = await org.addAsset();
    const probes = await Promise.all(range(30).map(() => plant.addProbe({ assetId })));
    await plant.addRule({ assetId, metric: 'temperature', assignMode, fixedMemberId: null });

    await Promise.all(probes.map(probe => probe.send('0:9 10:9')));
    const orders = await plant.orders();
    expect(Object.values(countBy(orders, order => order.assigneeId))).toEqual([10, 10, 10]);
    expect(orders.map(({ number }) => number)).toEqual(range(1, 31));
  },
);
