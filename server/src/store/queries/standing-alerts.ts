import type { InferResult, NotNull } from 'kysely';
import type { Db } from '../db';
import { activeAlerts } from './active-alerts';
import { isLiveOrder } from './work-orders';

function standingAlerts(db: Db, orgId?: string) {
  return activeAlerts(db, orgId)
    .innerJoin('sensors', 'sensors.id', 'alerts.sensorId')
    .innerJoin('workflowRules', 'workflowRules.id', 'alerts.ruleId')
    .innerJoin('ruleStates', join =>
      join.onRef('ruleStates.ruleId', '=', 'alerts.ruleId').onRef('sensorKey', '=', 'sensors.key'),
    )
    .selectAll('alerts')
    .select(['run', 'lastFiredAt', 'cooldownMinutes'])
    .$narrowType<{ ruleId: NotNull; peak: NotNull; run: NotNull }>()
    .where('workOrderId', 'is not', null)
    .where('reportsOnChange', '=', 1)
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('workOrders')
            .select('workOrders.ruleId')
            .whereRef('workOrders.ruleId', '=', 'alerts.ruleId')
            .whereRef('workOrders.sensorId', '=', 'alerts.sensorId')
            .where(isLiveOrder),
        ),
      ),
    );
}

/** Active alerts whose order has been closed, of sensors that will say nothing until they change. */
export function selectStandingAlerts(
  db: Db,
  orgId?: string,
): Promise<InferResult<ReturnType<typeof standingAlerts>>> {
  return standingAlerts(db, orgId).execute();
}
