import type { KnownAlert } from '@domain/rules/late';
import { liveStatuses } from '@domain/vocabulary';
import type { NotNull } from 'kysely';
import { updateBulk } from '../bulk';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { sendAlong } from '../dialects/send-along';
import { lookUp } from '../look-up';
import type { Watch } from './rule-states';
import { isLiveOrder } from './work-orders';

export type AlertProgress = Pick<Row<'alerts'>, 'id' | 'peak' | 'endedAt'>;

export function updateAlertProgress(db: Db, rows: AlertProgress[]): Promise<void> {
  return updateBulk(db, {
    table: 'alerts',
    columns: { id: 'text', peak: 'float8', endedAt: 'bigint' },
    rows,
  });
}

export function linkAlerts(db: Db, links: { id: string; workOrderId: string }[]): Promise<void> {
  return updateBulk(db, {
    table: 'alerts',
    columns: { id: 'text', workOrderId: 'text', waitingTrigger: 'text' },
    rows: links.map(link => ({ ...link, waitingTrigger: null })),
  });
}

/** An acknowledgement answers for the order that the alert had then, and not for the next one. */
export async function renewAlertsOfClosedOrders(db: Db, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const renewal = db
    .updateTable('alerts')
    .set({ acknowledgedBy: null, acknowledgedAt: null })
    .where(isAnyOf(db, 'id', ids))
    .where(lookUp('workOrders.status', 'alerts.workOrderId'), 'not in', liveStatuses);
  await sendAlong(db, renewal.compile());
}

/** The alerts of one rule and sensor that had not ended before `since`. */
export function selectAlertsSince(db: Db, watch: Watch, since: number): Promise<KnownAlert[]> {
  return db
    .selectFrom('alerts')
    .select(['id', 'comparator', 'startedAt', 'endedAt', 'peak'])
    .$narrowType<{ comparator: NotNull; peak: NotNull }>()
    .where('sensorId', '=', watch.sensorId)
    .where('ruleId', '=', watch.ruleId)
    .where(eb => eb('endedAt', 'is', null).or('endedAt', '>=', since))
    .execute();
}

function waitingAlerts(db: Db) {
  return db.selectFrom('alerts').where('waitingTrigger', 'is not', null);
}

/** Oldest first. */
export function selectWaitingAlerts(
  db: Db,
  ruleIds: string[],
): Promise<(Row<'alerts'> & { ruleId: string; peak: number; waitingTrigger: string })[]> {
  return waitingAlerts(db)
    .selectAll()
    .$narrowType<{ ruleId: NotNull; peak: NotNull; waitingTrigger: NotNull }>()
    .where(isAnyOf(db, 'ruleId', ruleIds))
    .orderBy('firedAt')
    .orderBy('sensorId')
    .execute();
}

export function selectRulesWithWaitingAlerts(db: Db): Promise<Row<'workflowRules'>[]> {
  return db
    .selectFrom('workflowRules')
    .selectAll()
    .where('id', 'in', waitingAlerts(db).select('ruleId'))
    .execute();
}

export type RuleOrder = Pick<Row<'workOrders'>, 'id' | 'ruleId' | 'sensorId' | 'assigneeId'>;

/** Oldest first. */
export function selectLiveOrdersOfRules(
  db: Db,
  ruleIds: string[],
): Promise<(RuleOrder & { number: number })[]> {
  return db
    .selectFrom('workOrders')
    .select(['id', 'number', 'ruleId', 'sensorId', 'assigneeId'])
    .where(isAnyOf(db, 'ruleId', ruleIds))
    .where(isLiveOrder)
    .orderBy('number')
    .execute();
}

export function saveFirings(db: Db, rules: Row<'workflowRules'>[]): Promise<void> {
  return updateBulk(db, {
    table: 'workflowRules',
    columns: { id: 'text', lastFiredAt: 'bigint', rrCursor: 'integer' },
    rows: rules,
  });
}

export function selectRulesById(db: Db, ids: string[]): Promise<Row<'workflowRules'>[]> {
  return db
    .selectFrom('workflowRules')
    .selectAll()
    .where(isAnyOf(db, 'id', ids))
    .execute();
}
