import fc from 'fast-check';
import { expect, test } from 'vitest';
import { thinReadings } from './thinning';

const step = fc.record({
  wait: fc.oneof(
    { weight: 20, arbitrary: fc.integer({ min: 1, max: 9 }) },
    fc.integer({ min: 10, max: 900 }),
  ),
  value: fc.integer({ min: -500, max: 500 }),
});

test('a thinned series is short enough, and keeps its ends, extremes and wide gaps', async () => {
  const series = fc.array(step, { minLength: 1, maxLength: 300, size: 'max' });
  const property = fc.asyncProperty(
    series,
    fc.integer({ min: 4, max: 60 }),
    async (steps, points) => {
      let until = 0;
      const all = steps.map(({ wait, value }) => ({ value, recordedAt: (until += wait) }));
      const values = all.map(({ value }) => value);
      const silences = all
        .slice(1)
        .map((reading, index) => ({ from: all[index].recordedAt, to: reading.recordedAt }))
        .filter(({ from, to }) => to - from > 50);

      const batches = [all.slice(0, 7), [], all.slice(7)];
      const { readings, gaps, summary } = await thinReadings(batches, {
        until,
        points,
        silence: 50,
      });

      expect(readings.length).toBeLessThanOrEqual(points);
      expect(readings).toEqual(all.filter(each => all.length <= points || readings.includes(each)));
      expect([readings[0], readings.at(-1)]).toEqual([all[0], all.at(-1)]);
      expect(summary).toEqual({
        count: all.length,
        lowest: Math.min(...values),
        average: expect.any(Number),
        highest: Math.max(...values),
      });
      expect(silences).toEqual(expect.arrayContaining(gaps));
      const wide = silences.filter(({ from, to }) => to - from > (2 * until) / points);
      expect(gaps).toEqual(expect.arrayContaining(wide));
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 200 });
});

test.each([
  ['one reading', [[0, 4]], 4],
  [
    'a burst of readings',
    [
      [0, 4],
      [48, 4],
      [96, 4],
      [98, 10],
      [99, 10],
      [100, 10],
    ],
    4.18,
  ],
  [
    'a long gap',
    [
      [0, 4],
      [50, 4],
      [9000, 8],
    ],
    5,
  ],
])('the average goes by time, given %s', async (_, series, average) => {
  const readings = series.map(([recordedAt, value]) => ({ recordedAt, value }));
  const { summary } = await thinReadings([readings], { until: 9000, points: 60, silence: 50 });
  expect(summary.average).toBeCloseTo(average);
});
