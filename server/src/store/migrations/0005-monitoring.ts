import { sql } from 'kysely';
import type { Db } from '../db';
import { byDialect } from '../dialects/by-dialect';
import {
  flag,
  float,
  index,
  instant,
  integer,
  member,
  nullable,
  owned,
  reference,
  table,
  text,
} from './ddl';

function clusteredTable(db: Db, name: string, key: Record<string, string>, rest: typeof key) {
  return table(db, name, { ...key, ...rest })
    .addPrimaryKeyConstraint(`${name}_key`, Object.keys(key))
    .modifyEnd(byDialect(db, { sqlite: sql`without rowid`, postgres: sql`` }));
}

export async function up(db: Db): Promise<void> {
  await table(db, 'ingestKeys', {
    ...owned,
    name: text,
    keyHash: `${text} unique`,
    lastFour: text,
    createdAt: instant,
    lastUsedAt: nullable(instant),
    revokedAt: nullable(instant),
  }).execute();
  await index(db, 'ingestKeys', ['orgId']).execute();

  // Sensors are never deleted, so the tables that readings write skip the cost of a foreign key.
  await clusteredTable(
    db,
    'readings',
    { hour: integer, sensorKey: integer, recordedAt: instant },
    { value: float, receivedAt: instant },
  ).execute();

  await table(db, 'sensorStates', {
    sensorKey: 'integer primary key',
    firstReadingAt: nullable(instant),
    lastValue: nullable(float),
    lastCount: `${float} default 0`,
    lostByResets: `${float} default 0`,
    lastReadingAt: nullable(instant),
    lastReceivedAt: nullable(instant),
    online: flag,
    probeFaultValue: nullable(float),
    probeFaultAt: nullable(instant),
  })
    // Spare room lets PostgreSQL rewrite a row within its page, leaving the index alone.
    .modifyEnd(byDialect(db, { sqlite: sql``, postgres: sql`with (fillfactor = 40)` }))
    .execute();

  await clusteredTable(
    db,
    'ruleStates',
    { ruleId: text, sensorKey: integer },
    {
      run: nullable(text),
      sustainedAt: nullable(instant),
      activeAlertId: nullable(text),
      lastAlertedAt: nullable(instant),
      repeatNotifiedAt: nullable(instant),
      lateSince: nullable(instant),
      judgeLateAt: nullable(instant),
    },
  ).execute();
  await index(db, 'ruleStates', ['sustainedAt']).where('sustainedAt', 'is not', null).execute();
  await index(db, 'ruleStates', ['judgeLateAt']).where('judgeLateAt', 'is not', null).execute();

  await table(db, 'lateReadings', { ruleId: text, sensorKey: integer, times: text }).execute();
  await index(db, 'lateReadings', ['ruleId', 'sensorKey']).execute();

  await table(db, 'alerts', {
    ...owned,
    kind: text,
    sensorId: reference('sensors'),
    ruleId: nullable(reference('workflowRules')),
    comparator: nullable(text),
    threshold: nullable(float),
    startedAt: instant,
    firedAt: instant,
    endedAt: nullable(instant),
    peak: nullable(float),
    late: flag,
    waitingTrigger: nullable(text),
    workOrderId: nullable(reference('workOrders')),
    offlineNotifiedAt: nullable(instant),
    acknowledgedBy: nullable(member),
    acknowledgedAt: nullable(instant),
  }).execute();
  await index(db, 'alerts', ['orgId', 'firedAt', 'id']).execute();
  await index(db, 'alerts', ['orgId', 'endedAt', 'firedAt', 'id']).execute();
  await index(db, 'alerts', ['orgId', 'kind', 'firedAt', 'id']).execute();
  await index(db, 'alerts', ['sensorId', 'firedAt']).execute();
  await index(db, 'alerts', ['workOrderId']).execute();
  await index(db, 'alerts', ['ruleId']).where('waitingTrigger', 'is not', null).execute();

  await clusteredTable(
    db,
    'offlineNotices',
    { siteId: reference('sites'), memberId: member },
    { notificationId: text, sensorCount: integer, sentAt: instant },
  ).execute();
}
