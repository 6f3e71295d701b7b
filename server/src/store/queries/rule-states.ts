import type { Condition } from '@domain/rules/condition';
import { sustainedAt, type Run } from '@domain/rules/evaluate';
import { sql, type SqlBool } from 'kysely';
import { insertBulk } from '../bulk';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import type { DueSensor } from './sensor-states';

/** One enabled rule watching one sensor. */
export interface Watch extends Omit<Row<'ruleStates'>, 'run' | 'sustainedAt'> {
  sensorId: string;
  teamId: string;
  condition: Condition;
  run: Run | null;
  /** Not stored. Closing an order is a change of its own, after which every watch is read anew. */
  knowsLiveOrder: boolean;
}

/** The two ways in which a row of `workflowRules` takes in one of `sensors`. */
export const ruleScopes = [
  sql<boolean>`"workflowRules"."sensorId" = sensors.id`,
  sql<boolean>`("workflowRules"."assetId" = sensors."assetId"
    and "workflowRules"."foldedMetric" = sensors."foldedMetric")`,
];

export const coversSensor = sql<boolean>`(${sql.join(ruleScopes, sql` or `)})`;

const isInForce = sql<SqlBool>`(
  enabled = 1 and "workflowRules"."archivedAt" is null and sensors."archivedAt" is null
)`;

export async function selectWatches(db: Db, sensorKeys: number[]): Promise<Watch[]> {
  if (sensorKeys.length === 0) return [];
  const rows = await db
    .selectFrom('sensors')
    .innerJoin('workflowRules', join => join.on(coversSensor))
    .leftJoin('ruleStates', join =>
      join.onRef('ruleId', '=', 'workflowRules.id').onRef('sensorKey', '=', 'sensors.key'),
    )
    .select(['sensors.key', 'sensors.id as sensorId', 'workflowRules.id as ruleId'])
    .select(['comparator', 'threshold', 'sustainMinutes', 'reportsOnChange'])
    .select(['run', 'activeAlertId', 'lastAlertedAt', 'repeatNotifiedAt'])
    .select(['lateSince', 'judgeLateAt', 'teamId', isInForce.as('isInForce')])
    .where(isAnyOf(db, 'sensors.key', sensorKeys))
    .execute();
  // Filtered here because PostgreSQL, until it has statistics, takes such conditions to match
  // almost nothing, and then tries every rule against every sensor.
  const inForce = rows.filter(row => row.isInForce);
  return inForce.map(row => ({
    sensorKey: row.key,
    sensorId: row.sensorId,
    ruleId: row.ruleId,
    teamId: row.teamId,
    condition: {
      comparator: row.comparator,
      threshold: row.threshold,
      sustainMinutes: row.sustainMinutes,
      reportsOnChange: row.reportsOnChange === 1,
    },
    run: row.run === null ? null : (JSON.parse(row.run) as Run),
    activeAlertId: row.activeAlertId,
    lastAlertedAt: row.lastAlertedAt,
    repeatNotifiedAt: row.repeatNotifiedAt,
    lateSince: row.lateSince,
    judgeLateAt: row.judgeLateAt,
    knowsLiveOrder: false,
  }));
}

export function saveWatches(db: Db, watches: Watch[]): Promise<void> {
  return insertBulk(db, {
    table: 'ruleStates',
    columns: {
      ruleId: 'text',
      sensorKey: 'integer',
      run: 'text',
      sustainedAt: 'bigint',
      activeAlertId: 'text',
      lastAlertedAt: 'bigint',
      repeatNotifiedAt: 'bigint',
      lateSince: 'bigint',
      judgeLateAt: 'bigint',
    },
    rows: watches.map(({ run, ...watch }) => ({
      ...watch,
      run: run && JSON.stringify(run),
      sustainedAt: run?.firedAt === null ? sustainedAt(watch.condition, run) : null,
    })),
    replacing: ['ruleId', 'sensorKey'],
  });
}

/** The rules that remember something of a sensor, whether or not they still watch it. */
export function selectRememberedPairs(
  db: Db,
  sensorKeys: number[],
): Promise<{ ruleId: string; sensorKey: number }[]> {
  return db
    .selectFrom('ruleStates')
    .select(['ruleId', 'sensorKey'])
    .where(isAnyOf(db, 'sensorKey', sensorKeys))
    .execute();
}

/** Forgets a rule's runs and unjudged late readings, for one sensor or for all. */
export async function forgetRuns(db: Db, ruleId: string, sensorKey?: number): Promise<void> {
  for (const table of ['ruleStates', 'lateReadings'] as const) {
    const ofRule = db.deleteFrom(table).where('ruleId', '=', ruleId);
    await (sensorKey === undefined ? ofRule : ofRule.where('sensorKey', '=', sensorKey)).execute();
  }
}

/** Sensors that report on change, quiet since `quietSince`, whose last value has stood long enough. */
export function selectHoldingSensors(
  db: Db,
  { now, quietSince }: { now: number; quietSince: number },
  among?: number[],
): Promise<DueSensor[]> {
  const holding = db
    .selectFrom('ruleStates')
    .innerJoin('sensors', 'key', 'ruleStates.sensorKey')
    .innerJoin('sensorStates', 'sensorStates.sensorKey', 'key')
    .select(['orgId', 'key as sensorKey'])
    .distinct()
    .where('sustainedAt', '<=', now)
    .where('reportsOnChange', '=', 1)
    .where('lastReceivedAt', '<=', quietSince);
  return (among ? holding.where(isAnyOf(db, 'key', among)) : holding).execute();
}
