import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { byDialect } from './by-dialect';

/** `in` for a list of any length, empty too. One parameter keeps it one cached statement. */
export function isAnyOf(
  db: Db,
  column: string,
  values: readonly (string | number)[],
): RawBuilder<boolean> {
  return byDialect(db, {
    sqlite: () =>
      sql<boolean>`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`,
    postgres: () => sql<boolean>`${sql.ref(column)} = any(${values})`,
  })();
}
