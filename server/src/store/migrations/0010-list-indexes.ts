import { sql } from 'kysely';
import type { Db } from '../db';
import { byDialect } from '../dialects/by-dialect';
import { index } from './ddl';

const listSorts = { newest: ['number', 'dueOrNever'], due: ['dueOrNever', 'number'] };

/** Every one and two letters of a title, which pg_trgm can't look up. */
const titleFragments = {
  sqlite: [],
  postgres: [
    sql`create function "fragmentsOf"(title text) returns text[]
      language sql immutable strict parallel safe
      return array(select substr(title, generate_series(1, length(title) - 1), 2))
        || string_to_array(title, null)`,
    sql`create index "workOrders_fragments" on "workOrders"
      using gin ("fragmentsOf"("foldedTitle" collate "C")) with (gin_pending_list_limit = 128)`,
    sql`analyze "workOrders"`,
  ],
};

export async function up(db: Db): Promise<void> {
  for (const [sort, sortKey] of Object.entries(listSorts)) {
    await db.schema
      .createIndex(`workOrders_teamAtSite_${sort}`)
      .on('workOrders')
      .columns(['siteId', 'teamId', 'status', 'priority', 'source', 'orgId', ...sortKey])
      .execute();
  }
  await db.schema.dropIndex('workOrders_assigneeId_status').execute();
  await index(db, 'workOrders', ['assigneeId', 'dueOrNever', 'number', 'status'])
    .where(sql<boolean>`status in ('open', 'in_progress', 'on_hold')`)
    .execute();
  for (const statement of byDialect(db, titleFragments)) await statement.execute(db);
  await index(db, 'alerts', ['ruleId', 'orgId', 'endedAt']).where('endedAt', 'is', null).execute();
  await db.schema.dropIndex('alerts_sensorId_firedAt').execute();
  await index(db, 'alerts', ['sensorId', 'firedAt', 'id', 'orgId']).execute();
}
