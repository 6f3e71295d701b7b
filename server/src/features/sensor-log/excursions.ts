import type { Trigger } from '@domain/api/work-orders';
import { breaches, worseValue } from '@domain/rules/condition';
import { sortBy, unionBy } from 'es-toolkit';
import type { Days } from '../../platform/days';
import type { View } from '../../platform/scope';
import { selectLatestReadings } from '../../store/queries/reading-history';
import type { Watch } from '../../store/queries/rule-states';
import {
  selectAlertsDuring,
  selectOrdersBeside,
  type LoggedAlert,
  type LoggedOrder,
} from '../../store/queries/sensor-log';
import type { SensorWithState } from '../../store/queries/sensors';
import { requireListable } from './entry-limit';
import { findInReadings, type Spell } from './find-in-readings';
import { covers, isDuring, overlap } from './stretch';

export interface LoggedExcursion extends Spell {
  /** Absent when only the readings show it, as with imported history. */
  orders?: LoggedOrder[];
  /** A change to its rule or sensor ended it, while the readings were still past the limit. */
  wasCutShort?: boolean;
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
