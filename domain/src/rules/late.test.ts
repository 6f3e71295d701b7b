import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arbitraryDeliveries, NaiveRule } from '../../../dev/rig/naive-rule';
import { alertLine, timeline } from '../../../dev/rig/timeline';
import { evaluate, isExcursion, ongoingRun } from './evaluate';
import { interruptedAt, judgeLateReadings } from './late';

const warm = { comparator: 'gt', threshold: 8, sustainMinutes: 10, reportsOnChange: false };
const byTime = (a, b) => a.recordedAt - b.recordedAt;
const lines = alerts => alerts.toSorted((a, b) => a.startedAt - b.startedAt).map(a => alertLine(a));

/** Drives the evaluator as a server does, with the run passing through JSON between requests. */
function watch(condition) {
  const stored = [];
  const alerts = [];
  let lateTimes = [];
  let current = null;
  const raise = (run, late) => alerts.push({ ...run, ...condition, id: alerts.length, late });

  return {
    alerts,
    receive(request) {
      const newest = stored.at(-1)?.recordedAt ?? -Infinity;
      const fresh = request.filter(r => stored.every(old => byTime(old, r))).sort(byTime);
      const late = fresh.filter(r => r.recordedAt < newest);
      stored.push(...late);
      stored.sort(byTime);
      lateTimes.push(...late.map(r => r.recordedAt));

      const restartAt = current && interruptedAt(condition, current, late);
      if (restartAt !== null) {
        const rest = stored.filter(r => r.recordedAt > restartAt);
        current = ongoingRun(evaluate(condition, null, rest));
      }

      const inOrder = fresh.slice(late.length);
      stored.push(...inOrder);
      const runs = evaluate(condition, current, inOrder);
      for (const run of runs.filter(isExcursion)) {
        const active = alerts.find(alert => alert.endedAt === null);
        if (active) Object.assign(active, run);
        else raise(run, false);
      }
      current = JSON.parse(JSON.stringify(ongoingRun(runs)));
    },
    judgeLateReadings() {
      lateTimes.sort((a, b) => a - b);
      const verdict = judgeLateReadings(condition, { lateTimes, stored, alerts, current });
      for (const [id, peak] of verdict.peaks) alerts[id].peak = peak;
      for (const run of verdict.missed) raise(run, true);
      current = verdict.current;
      lateTimes = [];
    },
  };
}

test.each([
  ['reveal an excursion that has ended', '0:4 60:4 | 10:9 12 20:9', ['10..20..60 peak 12 late']],
  ['complete the present run', '0:4 10:9 15:9 | 3:9', ['3..15.. peak 9 late']],
  ['hand the run that they completed on', '10:9 15:9 | 3:9 | 16:11 4', ['3..15..17 peak 11 late']],
  ['lengthen a run that does not hold yet', '0:4 10:9 | 3:9 | 13:9', ['3..13.. peak 9']],
  ['raise only the peak of an alert', '0:4 5:9 15:9 20:4 | 2:9 7:14', ['5..15..20 peak 14']],
  ['never end or retract an alert', '0:9 10:9 30:9 | 5:4 20:4', ['0..10.. peak 9']],
  ['never repeat an alert', '0:9 40:9 | 15:4 20:9', ['0..40.. peak 9']],
  [
    'part an earlier excursion from an alert',
    '30:9 40:9 | 0:9 10:9 | 20:4',
    ['0..10..20 peak 9 late', '30..40.. peak 9'],
  ],
  ['restart a run that does not hold yet', '0:9 6:9 8:9 | 5:4 | 10:9 15:9', []],
  ['restart it from the next breach', '0:12 6:9 8:9 | 5:4 | 16:9', ['6..16.. peak 9']],
  ['restart it before the rest of their request', '0:9 6:9 | 5:4 10:9', []],
])('late readings %s', (_, requests, expected) => {
  const sensor = watch(warm);
  for (const request of requests.split(' | ')) {
    sensor.receive(timeline(request));
    sensor.judgeLateReadings();
  }
  expect(lines(sensor.alerts)).toEqual(expected);
});

test('history between two late readings raises nothing', () => {
  const stored = timeline('9 4 9x20 4 9 4');
  const lateTimes = [stored[0].recordedAt, stored.at(-2).recordedAt];
  const verdict = judgeLateReadings(warm, { lateTimes, stored, alerts: [], current: null });
  expect(verdict.missed).toEqual([]);
});

const conditions = fc
  .record({ sustainMinutes: fc.integer({ min: 0, max: 12 }), reportsOnChange: fc.boolean() })
  .map(choices => ({ ...warm, ...choices }));

test('late and repeated readings give the alerts of a naive rescan, and hide no excursion', () => {
  const property = fc.property(conditions, arbitraryDeliveries(), (condition, deliveries) => {
    const [sensor, naive] = [watch(condition), new NaiveRule(condition)];
    for (const model of [sensor, naive]) {
      for (const { readings, thenQuiet } of deliveries) {
        model.receive(readings);
        if (thenQuiet) model.judgeLateReadings();
      }
      model.judgeLateReadings();
    }

    expect(lines(sensor.alerts)).toEqual(lines(naive.alerts));
    for (const run of evaluate(condition, null, naive.stored).filter(isExcursion)) {
      const covers = alert =>
        alert.startedAt < (run.endedAt ?? Infinity) && run.startedAt < (alert.endedAt ?? Infinity);
      expect(sensor.alerts.some(covers)).toBe(true);
    }
  });
  fc.assert(property, { seed: 20270107, numRuns: 2000 });
});

test('in-order readings give the alerts of a back-test, however they are split into requests', () => {
  const property = fc.property(conditions, arbitraryDeliveries(), (condition, deliveries) => {
    const sensor = watch(condition);
    const sent = [];
    for (const { readings } of deliveries) {
      const newer = readings.filter(r => sent.every(old => byTime(r, old) > 0)).sort(byTime);
      sensor.receive(newer);
      sent.push(...newer);
    }
    expect(lines(sensor.alerts)).toEqual(
      lines(evaluate(condition, null, sent).filter(isExcursion)),
    );
  });
  fc.assert(property, { seed: 20270107, numRuns: 500 });
});
