import { sql } from 'kysely';
import type { Db } from '../db';
import { byDialect } from '../dialects/by-dialect';
import {
  index,
  instant,
  integer,
  member,
  nullable,
  ownedUnique,
  reference,
  serialKey,
  table,
  text,
} from './ddl';

const ranges = ['status', 'priority', 'source'];

/** Each covers the filters that are less selective than its own. See `work-order-matches.ts`. */
const listIndexes = {
  organization: { key: ['orgId', ...ranges], covers: ['foldedTitle'] },
  team: { key: ['teamId', ...ranges, 'orgId'], covers: [] },
  site: { key: ['siteId', ...ranges, 'orgId'], covers: ['teamId'] },
  assignee: { key: ['assigneeOrNone', ...ranges, 'orgId'], covers: ['siteId', 'teamId'] },
  asset: { key: ['assetId', ...ranges, 'orgId'], covers: [] },
};

const listSorts = { newest: ['number', 'dueOrNever'], due: ['dueOrNever', 'number'] };

// Padded, so that a title's last two letters each start a trigram too.
const addTitle = sql`insert into "workOrderTitles" (rowid, title)
  values (new.key, new."foldedTitle" || '  ')`;

const titleTrigrams = {
  sqlite: [
    sql`create virtual table "workOrderTitles" using fts5(
      title, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1')`,
    sql`create virtual table "workOrderTrigrams" using fts5vocab("workOrderTitles", instance)`,
    sql`create trigger "workOrders_titled" after insert on "workOrders" begin ${addTitle}; end`,
    sql`create trigger "workOrders_retitled" after update of "foldedTitle" on "workOrders"
      begin delete from "workOrderTitles" where rowid = old.key; ${addTitle}; end`,
  ],
  postgres: [
    sql`create extension if not exists pg_trgm`,
    sql`create index "workOrders_titles" on "workOrders"
      using gin ("foldedTitle" gin_trgm_ops) with (gin_pending_list_limit = 128)`,
  ],
};

async function indexOrders(db: Db): Promise<void> {
  const isLive = sql<boolean>`status in ('open', 'in_progress', 'on_hold')`;
  await index(db, 'workOrders', ['orgId', 'number']).unique().execute();
  await index(db, 'workOrders', ['assigneeId', 'status']).where(isLive).execute();
  await index(db, 'workOrders', ['ruleId', 'sensorId']).where(isLive).execute();
  await index(db, 'workOrders', ['orgId', 'escalateAt'])
    .where('escalateAt', 'is not', null)
    .execute();
  for (const [scope, { key, covers }] of Object.entries(listIndexes)) {
    for (const [sort, sortKey] of Object.entries(listSorts)) {
      await db.schema
        .createIndex(`workOrders_${scope}_${sort}`)
        .on('workOrders')
        .columns([...key, ...sortKey, ...covers])
        .execute();
    }
  }
}

const listed = ['status', 'priority', 'source', 'number', 'dueOrNever'];

/** Each index holds all that a report reads, so that a year of orders is summed without the table. */
async function indexForReports(db: Db): Promise<void> {
  await db.schema
    .createIndex('workOrders_opened')
    .on('workOrders')
    .columns(['orgId', 'createdAt', ...listed, 'startedAt'])
    .columns(['assetId', 'ruleId', 'siteId', 'teamId'])
    .execute();
  await db.schema
    .createIndex('workOrders_completed')
    .on('workOrders')
    .columns(['orgId', 'completedAt', ...listed, 'createdAt', 'dueAt', 'timeWorked'])
    .columns(['assigneeOrNone', 'siteId', 'teamId'])
    .where('completedAt', 'is not', null)
    .execute();
}

export async function up(db: Db): Promise<void> {
  await table(db, 'workOrders', {
    key: serialKey(db),
    ...ownedUnique,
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
    assigneeId: nullable(member),
    dueAt: nullable(instant),
    source: text,
    ruleId: nullable(reference('workflowRules')),
    sensorId: nullable(reference('sensors')),
    trigger: nullable(text),
    resolutionNote: nullable(text),
    cancelReason: nullable(text),
    createdBy: nullable(member),
    createdAt: instant,
    completedAt: nullable(instant),
    startedAt: nullable(instant),
    timeWorked: 'bigint not null default 0',
    checklistId: nullable(reference('checklists')),
    checklistName: nullable(text),
    escalateAt: nullable(instant),
    escalateTo: nullable(text),
    assigneeOrNone: `text generated always as (coalesce("assigneeId", 'none')) stored`,
    dueOrNever: `bigint generated always as (coalesce("dueAt", ${Number.MAX_SAFE_INTEGER})) stored`,
  }).execute();
  await indexOrders(db);
  await indexForReports(db);
  for (const statement of byDialect(db, titleTrigrams)) await statement.execute(db);

  await table(db, 'workOrderEvents', {
    sequence: serialKey(db),
    ...ownedUnique,
    workOrderId: reference('workOrders'),
    actorId: nullable(member),
    type: text,
    fromStatus: nullable(text),
    toStatus: nullable(text),
    teamId: nullable(reference('teams')),
    assigneeId: nullable(member),
    text: nullable(text),
    changes: nullable(text),
    at: instant,
    deviceAt: nullable(instant),
  }).execute();
  await index(db, 'workOrderEvents', ['workOrderId', 'sequence']).execute();
  await index(db, 'workOrderEvents', ['actorId', 'type', 'sequence'])
    .where('deviceAt', 'is not', null)
    .execute();
}
