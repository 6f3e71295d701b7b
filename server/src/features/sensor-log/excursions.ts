import type { Trigger } from '@domain/api/work-orders';
import { MINUTE } from '@domain/durations';
import {
  breaches,
  worseValue,
  type Condition,
  type Limit,
  type Reading,
} from '@domain/rules/condition';
import { isExcursion, type JudgedRun } from '@domain/rules/evaluate';
import { sortBy, unionBy } from 'es-toolkit';
import type { Days } from '../../platform/days';
import type { View } from '../../platform/scope';
import { readHistory, selectLatestReadings } from '../../store/queries/reading-history';
import type { Watch } from '../../store/queries/rule-states';
import {
  selectAlertsDuring,
  selectOrdersBeside,
  type LoggedAlert,
  type LoggedOrder,
} from '../../store/queries/sensor-log';
import type { SensorWithState } from '../../store/queries/sensors';
import { replay } from '../rules/backtest-rule';
import type { Period } from '../sensors/period';
import { requireListable } from './entry-limit';

export interface LoggedExcursion extends Limit {
  startedAt: number;
  endedAt: number | null;
  peak: number;
  /** Absent when only the readings show it, as with imported history. */
  orders?: LoggedOrder[];
  /** A change to its rule or sensor ended it, while the readings were still past the limit. */
  wasCutShort?: boolean;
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

async function findInReadings(
  view: View,
  sensor: SensorWithState,
  condition: Condition,
  period: Days,
  alerts: LoggedAlert[],
): Promise<LoggedExcursion[]> {
  const range = await withWholeRuns(view, sensor, condition, period);
  const history = readHistory(view.db, sensor, range);
  const runs = replay(condition, history, Math.min(range.until, view.now));
  const raisedAlert = (run: JudgedRun): boolean =>
    alerts.some(({ firedAt }) => covers(run, { startedAt: firedAt, endedAt: firedAt }));

  const found: LoggedExcursion[] = [];
  for await (const run of joinDisputedRuns(runs, alerts, sensor)) {
    if (!isDuring(run, period) || !(isExcursion(run) || raisedAlert(run))) continue;
    found.push({ ...condition, ...run });
    requireListable(found, 'excursions');
  }
  return found;
}

type Stretch = Pick<LoggedExcursion, 'startedAt' | 'endedAt'>;

function overlap(a: Stretch, b: Stretch): boolean {
  return a.startedAt < (b.endedAt ?? Infinity) && b.startedAt < (a.endedAt ?? Infinity);
}

function covers(outer: Stretch, inner: Stretch): boolean {
  return (
    outer.startedAt <= inner.startedAt && (inner.endedAt ?? Infinity) <= (outer.endedAt ?? Infinity)
  );
}

function isDuring(stretch: Stretch, { since, before }: Days): boolean {
  return overlap(stretch, { startedAt: since, endedAt: before });
}

/** An alert names only its latest order. Those before it are known by their triggering readings. */
async function orderFinder(
  { db }: View,
  sensor: SensorWithState,
  alerts: LoggedAlert[],
): Promise<(alert: LoggedAlert) => LoggedOrder[]> {
  const latestIds = alerts.flatMap(alert => alert.workOrderId ?? []);
  const orders = (await selectOrdersBeside(db, sensor.id, latestIds)).map(order => ({
    ...order,
    at: (JSON.parse(order.trigger) as Trigger).recordedAt,
  }));
  return alert =>
    orders.filter(
      ({ id, ruleId, at }) =>
        id === alert.workOrderId ||
        (ruleId === alert.ruleId && at >= alert.startedAt && at < (alert.endedAt ?? Infinity)),
    );
}

async function wasCutShort(
  { db }: View,
  sensor: SensorWithState,
  { endedAt, ...limit }: LoggedExcursion,
): Promise<boolean> {
  if (endedAt === null) return false;
  const last = await selectLatestReadings(db, sensor, { count: 1, before: endedAt + 1 });
  return last.some(({ value }) => breaches(limit, value));
}

/** A spell may have several alerts: of rules that share its limit, or of one edited during it. */
function oncePerSpell(excursions: LoggedExcursion[]): LoggedExcursion[] {
  const spells = new Map<string, LoggedExcursion>();
  for (const excursion of excursions) {
    const key = [excursion.comparator, excursion.threshold, excursion.startedAt].join();
    const spell = spells.get(key) ?? excursion;
    spell.endedAt &&= excursion.endedAt && Math.max(spell.endedAt, excursion.endedAt);
    spell.peak = worseValue(spell.comparator, spell.peak, excursion.peak);
    spell.orders &&= sortBy(
      unionBy(spell.orders, excursion.orders ?? [], ({ id }) => id),
      ['number'],
    );
    spells.set(key, spell);
  }
  return [...spells.values()];
}

/**
 * The alerts that were raised, under the limits of their day, and what today's rules find in the
 * readings besides.
 */
export async function findExcursions(
  view: View,
  sensor: SensorWithState,
  watches: Watch[],
  period: Days,
): Promise<LoggedExcursion[]> {
  const alerts = await selectAlertsDuring(view.db, sensor.id, period);
  requireListable(alerts, 'excursions');
  const ordersOf = await orderFinder(view, sensor, alerts);
  const withWholeAlerts = {
    ...period,
    since: Math.min(period.since, ...alerts.map(({ startedAt }) => startedAt)),
    before: Math.max(period.before, ...alerts.map(({ endedAt }) => endedAt ?? view.now)),
  };
  const unmatched = new Set(alerts);
  const found: LoggedExcursion[] = [];

  for (const { ruleId, condition } of watches) {
    const ofLimit = alerts.filter(
      alert => alert.comparator === condition.comparator && alert.threshold === condition.threshold,
    );
    for (const run of await findInReadings(view, sensor, condition, withWholeAlerts, ofLimit)) {
      const raised = ofLimit.filter(alert => overlap(alert, run));
      const isListedUnderOldLimit = alerts.some(
        alert => alert.ruleId === ruleId && covers(alert, run),
      );
      if (raised.length === 0 && !isListedUnderOldLimit) found.push(run);

      // The run gives the times: an alert's take no account of readings that came late or by import.
      for (const alert of raised) {
        found.push({ ...run, orders: ordersOf(alert) });
        unmatched.delete(alert);
      }
    }
  }

  const asRaised = oncePerSpell(
    [...unmatched].map(alert => ({ ...alert, orders: ordersOf(alert) })),
  );
  for (const excursion of asRaised)
    excursion.wasCutShort = await wasCutShort(view, sensor, excursion);
  const all = [...asRaised, ...oncePerSpell(found).filter(run => isDuring(run, period))];
  return sortBy(all, ['startedAt']);
}
