import type { InferResult, NotNull } from 'kysely';
import type { Db } from '../db';
import { isAnyOf } from '../dialects/is-any-of';

function thresholdAlerts(db: Db) {
  return db
    .selectFrom('alerts')
    .select(['ruleId', 'comparator', 'threshold', 'peak', 'workOrderId'])
    .select(['startedAt', 'firedAt', 'endedAt'])
    .where('kind', '=', 'threshold')
    .$narrowType<{ comparator: NotNull; threshold: NotNull; peak: NotNull }>();
}

export type LoggedAlert = InferResult<ReturnType<typeof thresholdAlerts>>[number];

/** A sensor's threshold alerts that reach into a period, oldest first. */
export function selectAlertsDuring(
  db: Db,
  sensorId: string,
  { since, before }: { since: number; before: number },
): Promise<LoggedAlert[]> {
  return thresholdAlerts(db)
    .where('sensorId', '=', sensorId)
    .where('startedAt', '<', before)
    .where(eb => eb('endedAt', 'is', null).or('endedAt', '>', since))
    .orderBy('startedAt')
    .execute();
}

function sensorOrders(db: Db, sensorId: string) {
  return db
    .selectFrom('workOrders')
    .leftJoin('members', 'members.id', 'assigneeId')
    .select(['workOrders.id', 'ruleId', 'trigger', 'number', 'title', 'workOrders.status'])
    .select(['completedAt', 'resolutionNote', 'cancelReason', 'displayName as assigneeName'])
    .where('sensorId', '=', sensorId)
    .$narrowType<{ trigger: NotNull }>();
}

export type LoggedOrder = InferResult<ReturnType<typeof sensorOrders>>[number];

/** Oldest first. No index leads from a sensor to its orders, so they are found by their assets. */
export function selectOrdersBeside(
  db: Db,
  sensorId: string,
  orderIds: string[],
): Promise<LoggedOrder[]> {
  const assetIds = db
    .selectFrom('workOrders')
    .select('assetId')
    .where(isAnyOf(db, 'id', orderIds));
  return sensorOrders(db, sensorId).where('assetId', 'in', assetIds).orderBy('number').execute();
}
