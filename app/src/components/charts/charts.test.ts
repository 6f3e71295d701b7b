import { HOUR } from '@domain/durations';
import { scaleLinear } from 'd3-scale';
import { timeFormat } from '../../utils';
import { timeTicks, valueAxis } from './axes';
import { placeLabel } from './placeLabel';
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

  const ticks = timeTicks({ from: to - 24 * HOUR, to }, timeFormat('America/New_York', to), 5);

  expect(ticks.map(tick => tick.label)).toEqual(['18:00', '00:00', '06:00', '12:00']);
});

test.each([
  ['over the start', [20, 20, 20, 20, 60], { isAtStart: true, isOver: true }],
  ['over the end', [60, 60, 20, 20, 20], { isAtStart: false, isOver: true }],
  ['under the end', [20, 60, 60, 60, 60], { isAtStart: false, isOver: false }],
])('a threshold’s label keeps clear of the trace, %s of its line', (_, values, expected) => {
  const scales = { x: scaleLinear([0, 4], [0, 300]), y: scaleLinear([0, 100], [100, 0]) };
  const frame = { ...scales, left: 0, right: 300, top: 0, bottom: 100 };
  const { x, y } = placeLabel(frame, [series(...values)], 50, 'Threshold 50 Pa');
  expect({ isAtStart: x === 0, isOver: y < 50 }).toEqual(expected);
});
