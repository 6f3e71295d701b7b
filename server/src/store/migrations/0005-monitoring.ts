import type { Db } from '../db';
import { flag, float, instant, nullable, owned, reference, table, text } from './ddl';

export async function up(db: Db): Promise<void> {
  await table(db, 'ingestKeys', {
    ...owned,
    name: text,
    keyHash: `${text} unique`,
    createdAt: instant,
    revokedAt: nullable(instant),
  }).execute();

  await table(db, 'sensorStates', {
    sensorKey: 'integer primary key',
    lastValue: float,
    lastReadingAt: instant,
    lastReceivedAt: instant,
    online: flag,
  }).execute();

  await table(db, 'alerts', {
    ...owned,
    kind: text,
    sensorId: reference('sensors'),
    ruleId: nullable(reference('workflowRules')),
    startedAt: instant,
    firedAt: instant,
    endedAt: nullable(instant),
    peak: nullable(float),
    late: flag,
    workOrderId: nullable(reference('workOrders')),
    acknowledgedBy: nullable(reference('members')),
    acknowledgedAt: nullable(instant),
  }).execute();
}
