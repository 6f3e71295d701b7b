import { DAY, MINUTE, SECOND } from '@domain/durations';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { arbitraryDeliveries, NaiveRule } from '../../../../dev/rig/naive-rule';
import { alertLine, timeline } from '../../../../dev/rig/timeline';
import { test } from '../../../test/plant';

const QUIET = 15 * SECOND;

test('a request gives the same result in any order, and again changes nothing', async ({
  server,
  plant,
}) => {
  const sorted = timeline('4 9x11 4 9x3 4 10x12', plant.origin);
  const anyOrder = fc.shuffledSubarray(sorted, { minLength: sorted.length });
  const [shuffled] = fc.sample(anyOrder, { seed: 1, numRuns: 1 });
  for (const readings of [sorted, sorted.toReversed(), shuffled]) {
    const fridge = await plant.addFridge();
    await fridge.post(readings);
    expect(await fridge.post(readings)).toEqual({ accepted: 0, duplicates: 29, rejected: [] });
    await server.pass(QUIET);
    expect(await fridge.alertLines()).toEqual(['1..11..12 peak 9', '17..27.. peak 10']);
  }
  expect(await plant.orders()).toHaveLength(3);
});

test('an excursion that arrives late gets an order that says when it began and ended', async ({
  server,
  org,
  plant,
}) => {
  const site = await org.addSite({ timeZone: 'Europe/Oslo' });
  const asset = await org.addAsset({ siteId: site.id });
  const fridge = await plant.addFridge({}, { assetId: asset.id });
  await fridge.send('0:4 60:4');
  await fridge.send('10:9 15:14 20:9 30:4');
  await server.pass(QUIET - 1);
  expect(await fridge.alerts()).toEqual([]);

  await server.restart();
  await server.pass(1);
  expect(await fridge.alertLines()).toEqual(['10..20..30 peak 14 late']);
  expect((await plant.detailOf((await plant.orders())[0])).description).toBe(
    'Fridge air was above 8 °C from 6 Jan 2027, 10:10 until 6 Jan 2027, 10:30 (Europe/Oslo), reaching 14 °C. These readings arrived late.',
  );
});

test('a half-arrived backfill invents no excursion', async ({ server, plant }) => {
  const fridge = await plant.addFridge();
  for (const line of ['60:4', '10:9 30:9', '40:4', '20:4']) {
    await fridge.send(line);
    await server.pass(10 * SECOND);
  }
  await server.pass(QUIET);
  expect(await fridge.alerts()).toEqual([]);
});

test('a backfill that never pauses is judged after five minutes', async ({ server, plant }) => {
  const fridge = await plant.addFridge();
  await fridge.send('100:4');
  await fridge.send('0:9 10:9');
  for (const step of range(29)) {
    server.clock.advance(10 * SECOND);
    await fridge.send(`${20 + step}:4`);
  }
  await server.pass(10 * SECOND - 1);
  expect(await fridge.alerts()).toEqual([]);
  await server.pass(1);
  expect(await fridge.alertLines()).toEqual(['0..10..20 peak 9 late']);
});

test('on an existing alert late readings change only the peak', async ({ server, plant }) => {
  const fridge = await plant.addFridge();
  await fridge.send('5:9 15:9 40:9');
  await fridge.send('0:9 7:14 8:4 20:4 25:9');
  await server.pass(QUIET);
  await fridge.send('41:10');
  expect(await fridge.alertLines()).toEqual(['5..15.. peak 14']);
  expect(await plant.orders()).toMatchObject([{ status: 'open' }]);
});

test('a late in-range reading restarts a run at once', async ({ plant }) => {
  const fridge = await plant.addFridge();
  for (const line of ['0:12 6:9', '5:4', '10:9 15:9 16:9']) await fridge.send(line);
  expect(await fridge.alertLines()).toEqual(['6..16.. peak 9']);
});

test('a late reading is judged with neighbours that are days away', async ({ server, plant }) => {
  const fridge = await plant.addFridge();
  await fridge.send('-20000:4 -15000:9 -14995:9 0:4');
  await fridge.send('-9000:10');
  await server.pass(QUIET);
  expect(await fridge.alertLines()).toEqual(['-15000..-9000..0 peak 10 late']);
});

test('saving a rule scans no history, yet older readings that arrive count', async ({
  server,
  plant,
}) => {
  const probe = await plant.addProbe();
  await probe.send('30:4 9x20 4 100:4');
  await plant.addRule({ sensorId: probe.id });
  await probe.send('0:4 80:9 90:9');
  await server.pass(QUIET);
  expect(await probe.alertLines()).toEqual(['80..90..100 peak 9 late']);
});

test('late and repeated readings and a restart give the alerts of a naive rescan', async ({
  server,
  plant,
}) => {
  const origin = plant.origin - 30 * DAY;
  const anyCase = fc.record({
    sustain: fc.integer({ min: 0, max: 12 }),
    reportsOnChange: fc.boolean(),
    // Readings that lie hours apart make the server look further for the ends of a run.
    stretch: fc.constantFrom(1, 100),
    deliveries: arbitraryDeliveries(),
  });
  const cases = await Promise.all(
    fc.sample(anyCase, { seed: 20270107, numRuns: 20 }).map(async drawn => {
      const { reportsOnChange } = drawn;
      const sustainMinutes = drawn.sustain * drawn.stretch;
      const fridge = await plant.addFridge({ sustainMinutes }, { reportsOnChange });
      return { ...drawn, fridge, naive: new NaiveRule({ sustainMinutes, reportsOnChange }) };
    }),
  );

  async function deliver({ fridge, naive, deliveries, stretch, reportsOnChange }, step) {
    const drawn = deliveries[step]?.readings ?? [];
    // Ending in range keeps the timer for held values, which the rescan lacks, out of it.
    const closing = { value: 4, recordedAt: (20.5 + step * 5) * MINUTE };
    const readings = [...drawn, ...(reportsOnChange ? [closing] : [])].map(reading => ({
      value: reading.value,
      recordedAt: origin + reading.recordedAt * stretch,
    }));
    const before = naive.stored.length;
    naive.receive(readings);
    expect((await fridge.post(readings)).accepted).toBe(naive.stored.length - before);
  }

  for (const step of range(12)) {
    await Promise.all(cases.map(one => deliver(one, step)));
    if (step === 3) await server.restart();
    if (![1, 4, 5, 8, 11].includes(step)) continue;
    await server.pass(QUIET);
    for (const { naive } of cases) naive.judgeLateReadings();
  }

  const lines = alerts => alerts.map(alert => alertLine(alert, origin));
  for (const { fridge, naive } of cases) {
    expect(lines(await fridge.alerts())).toEqual(lines(naive.alerts));
  }
  const alerted = cases.filter(({ naive }) => naive.alerts.length > 0);
  expect(await plant.orders()).toHaveLength(alerted.length);
  expect(alerted.filter(({ naive }) => naive.alerts.some(a => a.late)).length).toBeGreaterThan(3);
});
