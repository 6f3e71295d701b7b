import type { Db } from '../db';
import {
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
  await table(db, 'workOrders', {
    ...owned,
    number: integer,
    version: integer,
    title: text,
    foldedTitle: text,
    description: text,
    siteId: nullable(reference('sites')),
    assetId: nullable(reference('assets')),
    priority: text,
    status: text,
    teamId: nullable(reference('teams')),
    assigneeId: nullable(reference('members')),
    dueAt: nullable(instant),
    source: text,
    ruleId: nullable(reference('workflowRules')),
    sensorId: nullable(reference('sensors')),
    trigger: nullable(text),
    resolutionNote: nullable(text),
    cancelReason: nullable(text),
    createdBy: nullable(reference('members')),
    createdAt: instant,
    completedAt: nullable(instant),
  }).execute();
  await index(db, 'workOrders', ['orgId', 'number']).unique().execute();

  await table(db, 'workOrderEvents', {
    sequence: serialKey(db),
    ...ownedUnique,
    workOrderId: reference('workOrders'),
    actorId: nullable(reference('members')),
    type: text,
    fromStatus: nullable(text),
    toStatus: nullable(text),
    teamId: nullable(reference('teams')),
    assigneeId: nullable(reference('members')),
    text: nullable(text),
    changes: nullable(text),
    at: instant,
    deviceAt: nullable(instant),
  }).execute();
  await index(db, 'workOrderEvents', ['workOrderId', 'sequence']).execute();
}
