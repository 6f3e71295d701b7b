import { MINUTE } from '@domain/durations';
import {
  breaches,
  worseValue,
  type Condition,
  type Limit,
  type Reading,
} from '@domain/rules/condition';
import { isExcursion, type JudgedRun } from '@domain/rules/evaluate';
import type { Days } from '../../platform/days';
import type { View } from '../../platform/scope';
import { readHistory, selectLatestReadings } from '../../store/queries/reading-history';
import type { LoggedAlert } from '../../store/queries/sensor-log';
import type { SensorWithState } from '../../store/queries/sensors';
import { replay } from '../rules/backtest-rule';
import type { Period } from '../sensors/period';
import { requireListable } from './entry-limit';
import { covers, isDuring, type Stretch } from './stretch';

export interface Spell extends Limit, Stretch {
  peak: number;
}

const SEARCH_STEP = 500;

/** Widens the period to a reading within the limit on each side, so that no run is cut short. */
async function withWholeRuns(
  { db }: View,
  sensor: SensorWithState,
  limit: Limit,
  period: Days,
): Promise<Period> {
  const isWithin = ({ value }: Reading): boolean => !breaches(limit, value);

  async function lastWithin(before: number): Promise<number> {
    const earlier = await selectLatestReadings(db, sensor, { count: SEARCH_STEP, before });
    const oldest = earlier.at(-1);
    if (!oldest) return before;
    return earlier.find(isWithin)?.recordedAt ?? lastWithin(oldest.recordedAt);
  }

  const since = await lastWithin(period.since);
  const afterwards = { since: period.before, until: Infinity };
  for await (const later of readHistory(db, sensor, afterwards, SEARCH_STEP)) {
    const within = later.find(isWithin);
    if (within) return { since, until: within.recordedAt };
  }
  return { since, until: Infinity };
}

/**
 * Every live reading during an alert was past the limit. So unless the probe had fallen silent, a
 * recovery in it is a logger's second opinion, which must not cut it into pieces too short to list.
 */
async function* joinDisputedRuns(
  batches: AsyncIterable<JudgedRun[]>,
  alerts: LoggedAlert[],
  { offlineAfterMinutes }: SensorWithState,
): AsyncGenerator<JudgedRun> {
  const alertDisputing = (startedAt: number, endedAt: number): LoggedAlert | undefined =>
    endedAt - startedAt <= offlineAfterMinutes * MINUTE
      ? alerts.find(alert => covers(alert, { startedAt, endedAt }))
      : undefined;

  let spell: JudgedRun | undefined;
  for await (const runs of batches) {
    for (const run of runs) {
      const alert = spell?.endedAt && alertDisputing(spell.endedAt, run.startedAt);
      if (spell && alert) {
        spell.firedAt ??= run.startedAt;
        spell.endedAt = run.endedAt;
        spell.peak = worseValue(alert.comparator, spell.peak, run.peak);
      } else {
        if (spell) yield spell;
        spell = run;
      }
    }
  }
  if (spell) yield spell;
}

export async function findInReadings(
  view: View,
  sensor: SensorWithState,
  condition: Condition,
  period: Days,
  alerts: LoggedAlert[],
): Promise<Spell[]> {
  const range = await withWholeRuns(view, sensor, condition, period);
  const history = readHistory(view.db, sensor, range);
  const runs = replay(condition, history, Math.min(range.until, view.now));
  const raisedAlert = (run: JudgedRun): boolean =>
    alerts.some(({ firedAt }) => covers(run, { startedAt: firedAt, endedAt: firedAt }));

  const found: Spell[] = [];
  for await (const run of joinDisputedRuns(runs, alerts, sensor)) {
    if (!isDuring(run, period) || !(isExcursion(run) || raisedAlert(run))) continue;
    found.push({ ...condition, ...run });
    requireListable(found, 'excursions');
  }
  return found;
}
