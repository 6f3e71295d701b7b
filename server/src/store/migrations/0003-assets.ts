import { sql } from 'kysely';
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

const named = { name: text, foldedName: text };
const archivable = { archivedAt: nullable(instant), createdAt: instant };

export async function up(db: Db): Promise<void> {
  await table(db, 'sites', { ...owned, ...named, timeZone: text, ...archivable }).execute();
  await index(db, 'sites', ['orgId', 'foldedName', 'id']).unique().execute();

  await table(db, 'assets', {
    ...owned,
    ...named,
    siteId: reference('sites'),
    teamId: nullable(reference('teams')),
    category: text,
    foldedCategory: text,
    location: text,
    tag: text,
    foldedTag: text,
    serialNumber: text,
    make: text,
    model: text,
    notes: text,
    searchText: text,
    ...archivable,
  }).execute();
  await index(db, 'assets', ['orgId', 'foldedName', 'id']).execute();
  await index(db, 'assets', ['siteId', 'foldedName', 'id']).execute();
  await index(db, 'assets', ['siteId', 'foldedTag']).execute();

  await table(db, 'sensors', {
    key: serialKey(db),
    ...ownedUnique,
    ...named,
    assetId: reference('assets'),
    externalDeviceId: text,
    foldedDeviceId: text,
    metric: text,
    foldedMetric: text,
    unit: text,
    offlineAfterMinutes: integer,
    reportsOnChange: flag,
    readByHand: flag,
    validMin: nullable(float),
    validMax: nullable(float),
    ...archivable,
  }).execute();
  await index(db, 'sensors', ['assetId']).execute();
  // Archiving a sensor frees its device for another.
  await index(db, 'sensors', ['orgId', 'foldedDeviceId'])
    .unique()
    .where(sql.ref('archivedAt'), 'is', null)
    .execute();

  await table(db, 'heardDevices', {
    orgId: reference('organizations'),
    foldedDeviceId: text,
    externalDeviceId: text,
    keyId: text,
    lastValue: nullable(float),
    lastReadingAt: instant,
    fault: nullable(text),
    unit: nullable(text),
    intervalSeconds: nullable(float),
    recentTimes: text,
    firstHeardAt: instant,
    lastHeardAt: instant,
  })
    .addPrimaryKeyConstraint('heardDevices_key', ['orgId', 'foldedDeviceId'])
    .execute();

  await table(db, 'checklists', { ...owned, ...named, steps: text, ...archivable }).execute();
  await index(db, 'checklists', ['orgId', 'foldedName', 'id']).execute();

  await table(db, 'workflowRules', {
    ...owned,
    sensorId: nullable(reference('sensors')),
    assetId: nullable(reference('assets')),
    metric: nullable(text),
    foldedMetric: nullable(text),
    comparator: text,
    threshold: float,
    sustainMinutes: integer,
    titleTemplate: text,
    priority: text,
    teamId: reference('teams'),
    assignMode: text,
    fixedMemberId: nullable(reference('members')),
    checklistId: nullable(reference('checklists')),
    cooldownMinutes: integer,
    escalateAfterMinutes: nullable(integer),
    enabled: flag,
    lastFiredAt: nullable(instant),
    rrCursor: integer,
    ...archivable,
  }).execute();
  await index(db, 'workflowRules', ['orgId']).execute();
  await index(db, 'workflowRules', ['sensorId']).execute();
  await index(db, 'workflowRules', ['assetId']).execute();
}
