import type { InferResult, NotNull } from 'kysely';
import type { Db } from '../db';

function alertsWithOrders(db: Db) {
  return db
    .selectFrom('alerts')
    .leftJoin('workOrders', 'workOrders.id', 'alerts.workOrderId')
    .leftJoin('members', 'members.id', 'workOrders.assigneeId')
    .select(['alerts.ruleId', 'comparator', 'threshold', 'alerts.startedAt', 'endedAt', 'peak'])
    .select(['number', 'title', 'workOrders.status', 'completedAt'])
    .select(['resolutionNote', 'cancelReason', 'displayName as assigneeName'])
    .where('kind', '=', 'threshold')
    .$narrowType<{ comparator: NotNull; threshold: NotNull; peak: NotNull }>();
}

export type AlertWithOrder = InferResult<ReturnType<typeof alertsWithOrders>>[number];

/** A sensor's threshold alerts that reach into a period, oldest first. */
export function selectAlertsDuring(
  db: Db,
  sensorId: string,
  { since, before }: { since: number; before: number },
): Promise<AlertWithOrder[]> {
  return alertsWithOrders(db)
    .where('alerts.sensorId', '=', sensorId)
    .where('alerts.startedAt', '<', before)
    .where(eb => eb('endedAt', 'is', null).or('endedAt', '>', since))
    .orderBy('alerts.startedAt')
    .execute();
}
