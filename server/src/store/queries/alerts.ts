import type { AlertQuery } from '@domain/api/alerts';
import type { Page } from '@domain/api/paging';
import { sql, type InferResult, type RawBuilder } from 'kysely';
import { countOf } from '../counts';
import type { Db } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { isOfOrganization } from '../dialects/is-of-organization';
import { lookUp } from '../look-up';
import { selectPage } from '../paging';

type AlertFilter = Pick<AlertQuery, 'active' | 'sensorId' | 'kind'> & {
  id?: string;
  ruleId?: string;
};

/** Only a single value lets the column's index give the alerts in order. */
function isOneOf(db: Db, column: string, values: string[]) {
  return values.length === 1
    ? sql<boolean>`${sql.ref(column)} = ${values[0]}`
    : isAnyOf(db, column, values);
}

function matching(db: Db, orgId: string, { id, ruleId, active, sensorId, kind }: AlertFilter) {
  let alerts = db.selectFrom('alerts').where(isOfOrganization(db, 'alerts', orgId));
  if (id) alerts = alerts.where('alerts.id', '=', id);
  if (ruleId) alerts = alerts.where('alerts.ruleId', '=', ruleId);
  if (active !== undefined) alerts = alerts.where('endedAt', active ? 'is' : 'is not', null);
  if (sensorId) alerts = alerts.where(isOneOf(db, 'alerts.sensorId', sensorId));
  if (kind) alerts = alerts.where(isOneOf(db, 'alerts.kind', kind));
  return alerts;
}

function described(alerts: ReturnType<typeof matching>) {
  return alerts
    .innerJoin('sensors', 'sensors.id', 'alerts.sensorId')
    .innerJoin('assets', 'assets.id', 'sensors.assetId')
    .leftJoin('sensorStates', 'sensorStates.sensorKey', 'sensors.key')
    .selectAll('alerts')
    .select(['sensors.key as sensorKey', 'sensors.name as sensorName', 'metric', 'sensors.unit'])
    .select(['offlineAfterMinutes', 'reportsOnChange', 'lastValue', 'lastReadingAt'])
    .select(['sensors.assetId', 'assets.name as assetName', 'assets.siteId'])
    .select([
      lookUp('sites.name', 'assets.siteId').as('siteName'),
      lookUp('sites.timeZone', 'assets.siteId').as('timeZone'),
      lookUp('workOrders.number', 'alerts.workOrderId').as('workOrderNumber'),
      lookUp('members.displayName', 'alerts.acknowledgedBy').as('acknowledgedByName'),
    ]);
}

type DescribedAlert = InferResult<ReturnType<typeof described>>[number];

export function selectAlerts(
  db: Db,
  orgId: string,
  query: AlertQuery & AlertFilter,
): Promise<Page<DescribedAlert>> {
  return selectPage(
    described(matching(db, orgId, query)),
    {
      keys: [
        { integer: 'alerts.firedAt', of: alert => alert.firedAt },
        { text: 'alerts.id', of: alert => alert.id },
      ],
      direction: 'desc',
    },
    query,
  );
}

export function alertCount(
  db: Db,
  orgId: string,
  filter: AlertFilter,
  atMost?: number,
): RawBuilder<number> {
  return countOf(matching(db, orgId, filter).select('firedAt'), atMost);
}

/** Ends the matching active alerts. A device's clock may run ahead, and none ends before it fired. */
export async function endAlerts(
  db: Db,
  orgId: string,
  filter: AlertFilter,
  now: number,
): Promise<void> {
  await db
    .updateTable('alerts')
    .set({ endedAt: sql`case when "firedAt" > ${now} then "firedAt" else ${now} end` })
    .where('id', 'in', matching(db, orgId, { ...filter, active: true }).select('alerts.id'))
    .execute();
}

/** The rule's alerts, of one sensor or of all, no longer wait for an order. */
export async function stopWaiting(db: Db, ruleId: string, sensorId?: string): Promise<void> {
  const ofRule = db
    .updateTable('alerts')
    .set({ waitingTrigger: null })
    .where('ruleId', '=', ruleId)
    .where('waitingTrigger', 'is not', null);
  await (sensorId ? ofRule.where('sensorId', '=', sensorId) : ofRule).execute();
}
