import { expect, test } from 'vitest';
import { MINUTE } from '../durations';
import { fittingOfflineMinutes, observedInterval } from './cadence';

test('neither an outage nor a burst moves the observed interval', () => {
  expect(observedInterval([900, 0, 20, 21, 41, 61, 920])).toBe(20);
  expect(observedInterval([0, 20])).toBeNull();
});

test.each([
  [1, 15],
  [5, 15],
  [10, 25],
  [20, 50],
  [120, 300],
])('a sensor that reports every %i minutes fits a limit of %i', (interval, limit) => {
  expect(fittingOfflineMinutes(interval * MINUTE)).toBe(limit);
  expect(fittingOfflineMinutes(interval * MINUTE * 1.05, limit)).toBe(limit);
});
