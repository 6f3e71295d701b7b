import { sql, type AliasedRawBuilder } from 'kysely';
import type { Db, Row, Tables } from '../db';
import { byDialect } from './by-dialect';

/** A table to select from. SQLite has no statistics here, so it is told which index to use. */
export function throughIndex<Table extends keyof Tables>(
  db: Db,
  table: Table,
  index: string,
): AliasedRawBuilder<Row<Table>, Table> {
  return byDialect(db, {
    sqlite: sql<Row<Table>>`(select * from ${sql.table(table)} indexed by ${sql.id(index)})`,
    postgres: sql<Row<Table>>`${sql.table(table)}`,
  }).as(table);
}
