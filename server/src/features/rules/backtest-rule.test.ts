import { DAY, MINUTE, SECOND } from '@domain/durations';
import { comparators } from '@domain/vocabulary';
import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { alertLine } from '../../../../dev/rig/timeline';
import { test } from '../../../test/plant';

const aboveEight = { comparator: 'gt', threshold: 8, sustainMinutes: 2 };

async function backtest(org, plant, request) {
  const { alerts, total } = await org.admin.create('/workflow-rules/backtest', {
    ...aboveEight,
    ...request,
  });
  return { total, lines: alerts.map(alert => alertLine(alert, plant.origin)) };
}

test('a back-test gives the alerts that live ingest gave', async ({ server, org, plant }) => {
  const trial = fc.record({
    condition: fc.record({
      comparator: fc.constantFrom(...comparators),
      sustainMinutes: fc.constantFrom(0, 3, 10),
    }),
    reportsOnChange: fc.boolean(),
    perRequest: fc.integer({ min: 4, max: 40 }),
    steps: fc.array(
      fc.record({
        wait: fc.oneof(
          { weight: 15, arbitrary: fc.integer({ min: 1, max: 6 }) },
          fc.constant(15 * 1440),
        ),
        value: fc.constantFrom(3, 7.5, 8, 8.5, 12),
      }),
      { minLength: 10, maxLength: 40 },
    ),
  });
  const since = plant.origin - 700 * DAY;
  const tried = [];
  for (const { condition, reportsOnChange, perRequest, steps } of fc.sample(trial, {
    seed: 6,
    numRuns: 24,
  })) {
    const fridge = await plant.addFridge(condition, { reportsOnChange });
    let time = since;
    const readings = steps.map(({ wait, value }) => ({
      value,
      recordedAt: (time += wait * MINUTE),
    }));
    for (const request of chunk(readings, perRequest)) await fridge.post(request);
    tried.push({ fridge, request: { ...condition, sensorId: fridge.id, since: new Date(since) } });
  }
  await server.pass(MINUTE);

  let alerts = 0;
  for (const { fridge, request } of tried) {
    const { lines, total } = await backtest(org, plant, request);
    expect(lines).toEqual(await fridge.alertLines());
    alerts += total;
  }
  expect(alerts).toBeGreaterThan(tried.length);
});

test('a back-test covers thirty days of every sensor in scope, and writes nothing', async ({
  org,
  plant,
}) => {
  const top = await plant.addProbe();
  const bottom = await plant.addProbe({ assetId: top.assetId });
  await top.send('-50000:9x5 4 0:9x3 4 20:11x3');
  await bottom.send('10:10x4 4');

  const scope = { assetId: top.assetId, metric: 'Temperature' };
  const lines = ['0..2..3 peak 9', '10..12..14 peak 10', '20..22.. peak 11'];
  expect(await backtest(org, plant, scope)).toEqual({ total: 3, lines });
  expect(await backtest(org, plant, { ...scope, limit: 2 })).toEqual({
    total: 3,
    lines: lines.slice(1),
  });
  expect([await plant.orders(), await top.alerts()]).toEqual([[], []]);
});

test('a run of more readings than are read at once is one alert', async ({ org, plant }) => {
  const probe = await plant.addProbe();
  const readings = range(10_201).map(second => ({
    value: { 5: 14, 10_200: 4 }[second] ?? 9,
    recordedAt: plant.origin + second * SECOND,
  }));
  for (const request of chunk(readings, 10_000)) await probe.post(request);
  expect((await backtest(org, plant, { sensorId: probe.id })).lines).toEqual(['0..2..170 peak 14']);
});
