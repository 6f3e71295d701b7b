import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import type { OwnedTable } from '../rows';
import { byDialect } from './by-dialect';

/** Without statistics SQLite expects a handful of rows to match, and passes over better indexes. */
export function isOfOrganization(db: Db, table: OwnedTable, orgId: string): RawBuilder<boolean> {
  const isOwned = sql<boolean>`${sql.id(table, 'orgId')} = ${orgId}`;
  return byDialect(db, { sqlite: sql<boolean>`likely(${isOwned})`, postgres: isOwned });
}
