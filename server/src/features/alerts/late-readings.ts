import { HOUR } from '@domain/durations';
import { breaches, type Reading } from '@domain/rules/condition';
import { evaluate, ongoingRun } from '@domain/rules/evaluate';
import {
  BACKFILL_MAX_WAIT,
  BACKFILL_QUIET,
  interruptedAt,
  judgeLateReadings,
} from '@domain/rules/late';
import type { Change } from '../../platform/scope';
import type { Db } from '../../store/db';
import { takeLateTimes } from '../../store/queries/late-readings';
import { selectReadings } from '../../store/queries/readings';
import { selectWatches, type Watch } from '../../store/queries/rule-states';
import { getSensorState } from '../../store/queries/sensor-states';
import { selectAlertsSince } from '../../store/queries/threshold-alerts';
import { Findings } from './findings';
import { recordFindings } from './record-findings';

interface Span {
  since: number;
  until: number;
}

/** Puts stored late readings aside until their sensor is quiet. Only an interruption acts at once. */
export async function deferLateReadings(
  { db, now }: Change,
  findings: Findings,
  watch: Watch,
  late: Reading[],
): Promise<void> {
  watch.lateSince ??= now;
  watch.judgeLateAt = Math.min(now + BACKFILL_QUIET, watch.lateSince + BACKFILL_MAX_WAIT);
  findings.lateArrivals.push({ watch, times: late.map(({ recordedAt }) => recordedAt) });
  findings.changedWatches.add(watch);

  const { condition, run, sensorKey } = watch;
  const since = run && interruptedAt(condition, run, late);
  if (!run || since === null) return;
  const rest = await selectReadings(db, sensorKey, { since, until: run.latest.recordedAt });
  watch.run = ongoingRun(evaluate(condition, null, rest));
}

function spansOf(times: number[]): Span[] {
  const spans: Span[] = [];
  for (const time of times) {
    const last = spans.at(-1);
    if (last && time - last.until <= 2 * HOUR) last.until = time;
    else spans.push({ since: time, until: time });
  }
  return spans;
}

/** Reads a span and ever more around it, until neither end cuts through a run. */
async function readWholeRuns(db: Db, watch: Watch, span: Span, bounds: Span): Promise<Reading[]> {
  const isInRange = ({ value }: Reading): boolean => !breaches(watch.condition, value);
  for (let reach = HOUR; ; reach *= 8) {
    const since = Math.max(span.since - reach, bounds.since);
    const until = Math.min(span.until + reach, bounds.until);
    const stored = await selectReadings(db, watch.sensorKey, { since, until });
    const before = stored.findLastIndex(one => one.recordedAt < span.since && isInRange(one));
    const after = stored.findIndex(one => one.recordedAt >= span.until && isInRange(one));
    if ((before >= 0 || since === bounds.since) && (after >= 0 || until === bounds.until)) {
      return stored.slice(before + 1, after >= 0 ? after + 1 : undefined);
    }
  }
}

async function readAround(db: Db, watch: Watch, lateTimes: number[]): Promise<Reading[]> {
  const { firstReadingAt, lastReadingAt } = await getSensorState(db, watch.sensorKey);
  const unread = { since: firstReadingAt ?? 0, until: lastReadingAt ?? 0 };
  const parts: Reading[][] = [];
  for (const span of spansOf(lateTimes)) {
    if (span.until < unread.since) continue;
    const part = await readWholeRuns(db, watch, span, unread);
    parts.push(part);
    unread.since = (part.at(-1)?.recordedAt ?? span.until) + 1;
  }
  return parts.flat();
}

/** Judges the late readings of those sensors whose wait is over. */
export async function judgeBackfills(change: Change, sensorKeys: number[]): Promise<void> {
  const { db, now } = change;
  const findings = new Findings();
  for (const watch of await selectWatches(db, sensorKeys)) {
    if ((watch.judgeLateAt ?? Infinity) > now) continue;
    const lateTimes = await takeLateTimes(db, watch);
    const stored = await readAround(db, watch, lateTimes);
    const alerts = await selectAlertsSince(db, watch, stored[0]?.recordedAt ?? now);
    const lateCase = { lateTimes, stored, alerts, current: watch.run };
    const { missed, peaks, current } = judgeLateReadings(watch.condition, lateCase);

    for (const run of missed) findings.raise(watch, run, { late: true });
    for (const { id, endedAt } of alerts) {
      const peak = peaks.get(id);
      if (peak !== undefined) findings.progress.push({ id, peak, endedAt });
    }
    Object.assign(watch, { run: current, lateSince: null, judgeLateAt: null });
    findings.changedWatches.add(watch);
  }
  await recordFindings(change, findings);
}
