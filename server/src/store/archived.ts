import { sql, type RawBuilder } from 'kysely';

/** Matches the rows of a table that are not archived or, given `false`, those that are. */
export function inUse(table: string, wanted = true): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(`${table}.archivedAt`)} ${sql.raw(wanted ? 'is' : 'is not')} null`;
}
