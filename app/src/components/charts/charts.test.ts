import { HOUR } from '@domain/durations';
import { timeFormat } from '../../utils';
import { timeTicks, valueAxis } from './axes';
import { findExcursions, splitAtGaps } from './series';

const series = (...values) => values.map((value, at) => ({ at, value }));

test.each([
  [[3.2, 4.1, 8]],
  [[4, 4]],
  [[0, 0]],
  [[-22, -19, -15]],
  [[0.001, 0.004]],
  [[20, 90000]],
])('the value axis takes in all of %j', values => {
  const { domain, ticks } = valueAxis(values, String);

  expect(domain[0]).toBeLessThanOrEqual(Math.min(...values));
  expect(domain[1]).toBeGreaterThan(Math.max(...values));
  expect(ticks.length).toBeGreaterThan(1);
});

test('the line breaks at each gap, and keeps a lone reading between two', () => {
  const gaps = [
    { from: -5, to: 0 },
    { from: 1, to: 2 },
    { from: 2, to: 3 },
  ];

  const runs = splitAtGaps(series(4, 5, 9, 4, 3), gaps);

  expect(runs.map(run => run.map(point => point.value))).toEqual([[4, 5], [9], [4, 3]]);
});

test('an excursion lasts until the first reading back in range, on either side', () => {
  const limits = [
    { comparator: 'gt', threshold: 8 },
    { comparator: 'lte', threshold: 2 },
  ];

  expect(findExcursions(series(8, 9, 9, 5, 2, 4, 12), limits)).toEqual([
    { from: 1, to: 3 },
    { from: 4, to: 5 },
    { from: 6, to: 6 },
  ]);
});

test('time ticks stay on round hours of the site’s clock when it changes', () => {
  const to = Date.parse('2027-03-14T20:10Z');

  const ticks = timeTicks({ from: to - 24 * HOUR, to }, timeFormat('America/New_York', to));

  expect(ticks.map(tick => tick.label)).toEqual(['18:00', '00:00', '06:00', '12:00']);
});
