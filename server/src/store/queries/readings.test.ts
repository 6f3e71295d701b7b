import { DAY, HOUR, MINUTE } from '@domain/durations';
import fc from 'fast-check';
import { expect } from 'vitest';
import { timeline } from '../../../../dev/rig/timeline';
import { test } from '../../../test/fixtures';
import { insertReadings, selectReadings } from './readings';
import { selectSparklines } from './sparklines';

const NOON = Date.parse('2027-01-06T12:00:00Z');

function insert({ services }, sensorKey, readings) {
  const keyed = readings.map(reading => ({ ...reading, sensorKey }));
  return services.store.write('test', db => insertReadings(db, keyed, NOON));
}

test('of two readings for one sensor and instant, the first stays', async ({ server }) => {
  await insert(server, 1, timeline('1 2', NOON));
  const stored = await insert(server, 1, timeline('1:20 2:3 2:30', NOON));
  expect(stored.map(({ value }) => value)).toEqual([3]);
  expect(
    await selectReadings(server.services.store.read, 1, { since: 0, until: NOON + DAY }),
  ).toEqual(timeline('1 2 3', NOON));
});

test("a range holds one sensor's readings, across empty hours and from either end", async ({
  server,
}) => {
  await insert(server, 1, timeline('0:1 59:2 60:3 9000:4 9001:5', NOON));
  await insert(server, 2, timeline('30:7 400:7', NOON));
  const values = async range =>
    (await selectReadings(server.services.store.read, 1, range)).map(({ value }) => value);

  const range = { since: NOON + 59 * MINUTE, until: NOON + 9000 * MINUTE };
  expect(await values(range)).toEqual([2, 3, 4]);
  expect(await values({ ...range, limit: 2 })).toEqual([2, 3]);
  expect(await values({ ...range, limit: 2, newestFirst: true })).toEqual([4, 3]);
  expect(await values({ since: NOON + 30 * DAY, until: NOON + 31 * DAY })).toEqual([]);
});

test('every finite value comes back exactly', async ({ server }) => {
  const finite = { noNaN: true, noDefaultInfinity: true };
  const anyValue = fc.oneof(
    fc.double(finite),
    fc.float(finite),
    fc.integer().map(n => n / 1000),
  );
  const readings = fc
    .sample(anyValue, { seed: 7, numRuns: 6000 })
    .map((value, place) => ({ value: value + 0, recordedAt: NOON + place }));
  await insert(server, 1, readings);
  expect(
    await selectReadings(server.services.store.read, 1, { since: NOON, until: NOON + HOUR }),
  ).toEqual(readings);
});

test('a sparkline breaks only where the sensor was silent for too long', async ({ server }) => {
  await insert(server, 1, timeline('10:1 19:2 60:3 231:4 239:5', NOON));
  const sensor = { sensorKey: 1, offlineAfterMinutes: 15, until: NOON + 235 * MINUTE };
  const lines = await selectSparklines(server.services.store.read, [
    sensor,
    { ...sensor, reportsOnChange: true },
    { ...sensor, sensorKey: 2 },
  ]);
  expect(lines.map(line => line.map(value => value ?? '_').join(''))).toEqual([
    '_222__333______________4',
    '_22222333333333333333334',
    '________________________',
  ]);
});
