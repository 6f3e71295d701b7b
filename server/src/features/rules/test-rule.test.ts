import { HOUR, MINUTE } from '@domain/durations';
import { expect } from 'vitest';
import { test } from '../../../test/plant';

const testOf = (org, { rule }, unsaved?) =>
  org.admin.create(`/workflow-rules/${rule.id}/test`, unsaved);

test('a test compares the latest reading only, saved or not, and writes nothing', async ({
  org,
  plant,
}) => {
  const fridge = await plant.addFridge();
  expect(await testOf(org, fridge)).toEqual({ result: 'would not', reading: null, heldBackBy: {} });

  await fridge.send('12 8');
  expect(await testOf(org, fridge)).toMatchObject({
    result: 'would not',
    reading: { value: 8, unit: '°C' },
  });
  const unsaved = { sensorId: fridge.id, comparator: 'gte', threshold: 8, sustainMinutes: 0 };
  for (const verdict of [
    await testOf(org, fridge, unsaved),
    await org.admin.create('/workflow-rules/test', unsaved),
  ]) {
    expect([verdict.result, verdict.heldBackBy]).toEqual(['would trigger', {}]);
  }

  expect((await org.admin.get(`/workflow-rules/${fridge.rule.id}`)).body).toEqual(fridge.rule);
  expect([await plant.orders(), await fridge.alerts()]).toEqual([[], []]);
});

test('a test says what would hold back a real order', async ({ server, org, plant }) => {
  const fridge = await plant.addFridge({ cooldownMinutes: 60 });
  const holds = async (unsaved?) => (await testOf(org, fridge, unsaved)).heldBackBy;

  await fridge.send('9x5');
  expect(await holds()).toEqual({ sustain: { elapsedMinutes: 4, sustainMinutes: 10 } });
  expect(await holds({ threshold: 7, enabled: false })).toEqual({
    switchedOff: true,
    sustain: { elapsedMinutes: 0, sustainMinutes: 10 },
  });

  await fridge.send('10:9');
  const [order] = await plant.orders();
  const cooldownUntil = new Date(server.clock.now() + HOUR).toISOString();
  expect(await holds()).toEqual({
    cooldownUntil,
    liveOrder: { id: order.id, number: order.number },
  });

  await plant.cancel(order);
  expect(await holds()).toEqual({ cooldownUntil });
  server.clock.advance(HOUR);
  expect(await holds()).toEqual({});
});

test('the minutes of a sensor that reports on change run on by themselves', async ({
  server,
  org,
  plant,
}) => {
  const rope = await plant.addFridge({ threshold: 0 }, { reportsOnChange: true });
  await rope.post([{ value: 1 }]);
  server.clock.advance(3 * MINUTE);
  expect((await testOf(org, rope)).heldBackBy.sustain.elapsedMinutes).toBe(3);
});

test('of several sensors, the verdict is that of one that breaches', async ({ org, plant }) => {
  const cold = await plant.addProbe({ name: 'Bottom' });
  const warm = await plant.addProbe({ name: 'Top', assetId: cold.assetId });
  const rule = await plant.addRule({ assetId: cold.assetId, metric: 'temperature' });
  await warm.send('9');
  await cold.send('5:4');
  expect(await testOf(org, { rule })).toMatchObject({
    result: 'would trigger',
    reading: { sensorName: 'Top' },
  });
});
