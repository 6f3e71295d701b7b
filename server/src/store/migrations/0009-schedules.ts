import type { Db } from '../db';
import {
  flag,
  float,
  index,
  instant,
  integer,
  nullable,
  owned,
  ownedUnique,
  reference,
  serialKey,
  table,
  text,
} from './ddl';

export async function up(db: Db): Promise<void> {
  await table(db, 'schedules', {
    ...owned,
    title: text,
    foldedTitle: text,
    description: text,
    sensorId: nullable(reference('sensors')),
    assetId: nullable(reference('assets')),
    siteId: nullable(reference('sites')),
    priority: text,
    teamId: reference('teams'),
    assignMode: text,
    fixedMemberId: nullable(reference('members')),
    rrCursor: integer,
    checklistId: nullable(reference('checklists')),
    basis: text,
    every: integer,
    unit: nullable(text),
    firstDueAt: nullable(instant),
    leadDays: integer,
    enabled: flag,
    turn: integer,
    restartedAt: nullable(instant),
    followedCompletionAt: nullable(instant),
    nextDueAt: nullable(instant),
    wakeAt: nullable(instant),
    wakeSensorKey: nullable(integer),
    wakeAtTotal: nullable(float),
    counted: float,
    baseline: nullable(float),
    lastDueAt: nullable(instant),
    lastOrderId: nullable(reference('workOrders')),
    archivedAt: nullable(instant),
    createdAt: instant,
  }).execute();
  await index(db, 'schedules', ['orgId', 'foldedTitle', 'id']).execute();
  await index(db, 'schedules', ['lastOrderId']).execute();
  await index(db, 'schedules', ['wakeAt']).execute();
  await index(db, 'schedules', ['wakeSensorKey', 'wakeAtTotal'])
    .where('wakeSensorKey', 'is not', null)
    .execute();

  await table(db, 'scheduleOccurrences', {
    sequence: serialKey(db),
    ...ownedUnique,
    scheduleId: reference('schedules'),
    dueAt: instant,
    outcome: text,
    workOrderId: nullable(reference('workOrders')),
  }).execute();
  await index(db, 'scheduleOccurrences', ['scheduleId', 'sequence']).execute();
  await index(db, 'scheduleOccurrences', ['orgId', 'dueAt']).execute();
  await index(db, 'scheduleOccurrences', ['workOrderId', 'dueAt']).execute();
}
