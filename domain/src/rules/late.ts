import { MINUTE, SECOND } from '../durations';
import type { Comparator } from '../vocabulary';
import { breaches, isUpperLimit, worseValue, type Condition, type Reading } from './condition';
import { evaluate, isExcursion, ongoingRun, type Excursion, type Run } from './evaluate';

/** Late readings are judged once their sensor has sent none for this long… */
export const BACKFILL_QUIET = 15 * SECOND;
/** …or once they have waited this long. */
export const BACKFILL_MAX_WAIT = 5 * MINUTE;

interface Span {
  startedAt: number;
  endedAt: number | null;
}

export interface KnownAlert extends Span {
  id: string;
  comparator: Comparator;
  peak: number;
}

interface LateCase {
  /** When the late readings were recorded, oldest first. */
  lateTimes: number[];
  /** The stored readings, oldest first, of at least the runs that those lie in or end. */
  stored: Reading[];
  /** The alerts of this rule and sensor during `stored`. */
  alerts: KnownAlert[];
  current: Run | null;
}

interface LateVerdict {
  /** Runs that hold and that no alert has reported. */
  missed: Excursion[];
  /** New peaks, by alert id. */
  peaks: Map<string, number>;
  current: Run | null;
}

/**
 * The time of the last late reading that shows the sensor in range during a run that does not hold
 * yet, or null. The run must then start again from the stored readings after that time.
 */
export function interruptedAt(condition: Condition, run: Run, late: Reading[]): number | null {
  if (run.firedAt !== null) return null;
  let at = run.startedAt;
  for (const { value, recordedAt } of late) {
    if (recordedAt > at && !breaches(condition, value)) at = recordedAt;
  }
  return at === run.startedAt ? null : at;
}

/** Judges only the runs that a late reading lies in or ends, so the history between raises nothing. */
export function judgeLateReadings(
  condition: Condition,
  { lateTimes, stored, alerts, current }: LateCase,
): LateVerdict {
  const { comparator } = condition;
  const verdict: LateVerdict = { missed: [], peaks: new Map(), current };
  let next = 0;

  for (const run of evaluate(condition, null, stored)) {
    while ((lateTimes[next] ?? Infinity) < run.startedAt) next += 1;
    if ((lateTimes[next] ?? Infinity) > (run.endedAt ?? run.latest.recordedAt)) continue;

    const reported = alerts.filter(alert => overlaps(run, alert));
    if (reported.length === 0) {
      if (isExcursion(run)) verdict.missed.push(run);
      if (run.endedAt === null) verdict.current = ongoingRun([run]);
    }

    for (const alert of reported) {
      // The rule may have watched the other direction when it raised this alert.
      if (isUpperLimit(alert.comparator) !== isUpperLimit(comparator)) continue;
      const peak = worseValue(comparator, verdict.peaks.get(alert.id) ?? alert.peak, run.peak);
      if (peak === alert.peak) continue;
      verdict.peaks.set(alert.id, peak);
      if (alert.endedAt === null && verdict.current) verdict.current = { ...verdict.current, peak };
    }
  }
  return verdict;
}

function overlaps(run: Span, alert: Span): boolean {
  return (
    run.startedAt <= (alert.endedAt ?? Infinity) && alert.startedAt < (run.endedAt ?? Infinity)
  );
}
