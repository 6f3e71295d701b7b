import { describe, expect, test } from 'vitest';
import { alertLine, timeline } from '../../../dev/rig/timeline';
import { MINUTE } from '../durations';
import { evaluate, isExcursion, ongoingRun } from './evaluate';

const warm = { comparator: 'gt', threshold: 8, sustainMinutes: 10, reportsOnChange: false };
const wet = { comparator: 'gte', threshold: 1, sustainMinutes: 5, reportsOnChange: true };

const alertsOf = (condition, line, untilMinute = 1000) =>
  evaluate(condition, null, timeline(line), untilMinute * MINUTE)
    .filter(isExcursion)
    .map(run => alertLine(run));

describe('above 8 for 10 minutes', () => {
  test.each([
    ['one reading is not enough', '9', []],
    ['nine minutes are not enough', '9x10', []],
    ['the tenth minute fires', '9x11', ['0..10.. peak 9']],
    ['a reading at the threshold restarts the run', '0:9 5:8 6:9 15:9', []],
    ['the restarted run needs its own ten minutes', '0:9 5:8 6:9 15:9 16:9', ['6..16.. peak 9']],
    ['time before the first breach does not count', '0:4 20:9', []],
    ['a gap does not end a run', '0:4 20:9 40:9', ['20..40.. peak 9']],
    ['one run is one alert, however long', '4 9x20 12 9x20 4', ['1..11..42 peak 12']],
    ['the peak may come before the firing', '15 9x10', ['0..10.. peak 15']],
    ['each run is its own alert', '9x11 4 10x11', ['0..10..11 peak 9', '12..22.. peak 10']],
  ])('%s', (_, line, expected) => {
    expect(alertsOf(warm, line)).toEqual(expected);
  });
});

test.each([
  ['gt', ['2..2..3 peak 1']],
  ['gte', ['1..1..3 peak 1']],
  ['lt', ['0..0..1 peak -1', '3..3.. peak -2.5']],
  ['lte', ['0..0..2 peak -1', '3..3.. peak -2.5']],
])('with no sustain time a single reading decides "%s 0"', (comparator, expected) => {
  const condition = { ...warm, comparator, threshold: 0, sustainMinutes: 0 };
  expect(alertsOf(condition, '-1 0 1 -2.5 -1')).toEqual(expected);
});

test('a run that already holds is triggered again by its next reading, not by its end', () => {
  const held = ongoingRun(evaluate(warm, null, timeline('9x11')));
  expect(evaluate(warm, held, timeline('11:10 11'))[0].trigger).toEqual(timeline('11:10')[0]);
  expect(evaluate(warm, held, timeline('11:4'))[0].trigger).toBeNull();
});

describe('a sensor that reports on change', () => {
  test.each([
    ['holds in silence', '1', 5, ['0..5.. peak 1']],
    ['does not hold early', '1', 4, []],
    ['does not hold when it dries sooner', '0:1 3:0', 60, []],
    ['holds when it dries at the very moment', '0:1 5:0', 60, ['0..5..5 peak 1']],
    ['fires at the sustain time, not at the next reading', '0:1 30:1', 30, ['0..5.. peak 1']],
    ['has held by the time that it dries', '0:1 30:0', 30, ['0..5..30 peak 1']],
  ])('%s', (_, line, until, expected) => {
    expect(alertsOf(wet, line, until)).toEqual(expected);
  });

  test('is triggered by the value that it was holding', () => {
    expect(evaluate(wet, null, timeline('0:1 2:3 30:2'))[0].trigger).toEqual(timeline('2:3')[0]);
  });

  test('never ends before it fired, when the dry reading was delayed on its way', () => {
    const fired = ongoingRun(evaluate(wet, null, timeline('1'), 6 * MINUTE));
    expect(alertLine(evaluate(wet, fired, timeline('3:0'))[0])).toBe('0..5..5 peak 1');
  });
});
