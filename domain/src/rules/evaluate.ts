import { MINUTE } from '../durations';
import { breaches, worseValue, type Condition, type Reading } from './condition';

/** An unbroken series of breaching readings that is still going: all the evaluator remembers. */
export interface Run {
  startedAt: number;
  /** When the condition first held, or null while the run is too short. */
  firedAt: number | null;
  peak: number;
  latest: Reading;
}

export interface JudgedRun extends Run {
  endedAt: number | null;
  /** The first reading of this evaluation at which the condition held: an order's evidence. */
  trigger: Reading | null;
}

/** A run that holds. Each is one alert. */
export type Excursion = JudgedRun & { firedAt: number };

export function isExcursion(run: JudgedRun): run is Excursion {
  return run.firedAt !== null;
}

/** The earliest moment at which the run can hold. */
export function sustainedAt(condition: Condition, run: Run): number {
  return run.startedAt + condition.sustainMinutes * MINUTE;
}

/**
 * Carries `current` through `readings`, which are oldest first and newer than any it has seen, and
 * returns every run on the way, oldest first.
 *
 * `silentUntil` vouches that the sensor said nothing more up to that moment, which lets the last
 * value of a sensor that reports on change count for that long.
 */
export function evaluate(
  condition: Condition,
  current: Run | null,
  readings: Iterable<Reading>,
  silentUntil?: number,
): JudgedRun[] {
  let run: JudgedRun | null = current && { ...current, endedAt: null, trigger: null };
  const runs = run ? [run] : [];

  for (const reading of readings) {
    const { value, recordedAt } = reading;
    if (run) holdLastValue(condition, run, recordedAt);

    if (breaches(condition, value)) {
      if (!run) {
        run = startRun(reading);
        runs.push(run);
      }
      extendRun(condition, run, reading);
    } else if (run) {
      // A timer may have fired the run while this reading was still on its way.
      run.endedAt = Math.max(recordedAt, run.firedAt ?? recordedAt);
      run = null;
    }
  }

  if (run && silentUntil !== undefined) holdLastValue(condition, run, silentUntil);
  return runs;
}

/** The run to remember for the next evaluation. */
export function ongoingRun(runs: JudgedRun[]): Run | null {
  const last = runs.at(-1);
  if (!last || last.endedAt !== null) return null;
  return { startedAt: last.startedAt, firedAt: last.firedAt, peak: last.peak, latest: last.latest };
}

function startRun(reading: Reading): JudgedRun {
  return {
    startedAt: reading.recordedAt,
    firedAt: null,
    peak: reading.value,
    latest: reading,
    endedAt: null,
    trigger: null,
  };
}

function extendRun(condition: Condition, run: JudgedRun, reading: Reading): void {
  run.peak = worseValue(condition.comparator, run.peak, reading.value);
  run.latest = reading;
  if (reading.recordedAt >= sustainedAt(condition, run)) {
    run.firedAt ??= reading.recordedAt;
    run.trigger ??= reading;
  }
}

function holdLastValue(condition: Condition, run: JudgedRun, until: number): void {
  if (condition.reportsOnChange && run.firedAt === null && until >= sustainedAt(condition, run)) {
    run.firedAt = sustainedAt(condition, run);
    run.trigger = run.latest;
  }
}
