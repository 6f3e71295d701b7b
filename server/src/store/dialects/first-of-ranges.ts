import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { byDialect } from './by-dialect';
import { isAnyOf } from './is-any-of';

/** The wanted values of an index's leading columns. Each combination is one sorted range of it. */
export type Ranges = Record<string, readonly string[]>;

function allOf(conditions: RawBuilder<unknown>[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.join(conditions, sql` and `)}`;
}

export function isInRanges(db: Db, ranges: Ranges): RawBuilder<boolean> {
  return allOf(Object.entries(ranges).map(([column, values]) => isAnyOf(db, column, values)));
}

/**
 * Runs a sorted, limited query over several ranges without reading any of them to its end. SQLite
 * does that by itself; PostgreSQL has to be asked range by range, so sort and limit the result.
 */
export function firstOfRanges<Item>(
  db: Db,
  ranges: Ranges,
  select: (isInRange: RawBuilder<boolean>) => Expression<Item>,
): RawBuilder<Item> {
  return byDialect(db, {
    sqlite: () => sql<Item>`${select(isInRanges(db, ranges))}`,
    postgres: () => {
      const lists = Object.entries(ranges).map(([column, values]) => {
        const value = sql.id(`each_${column}`);
        return {
          source: sql`unnest(${[...new Set(values)]}::text[]) as ${value}`,
          condition: sql`${sql.ref(column)} = ${value}`,
        };
      });
      return sql<Item>`(
        select found.* from ${sql.join(lists.map(list => list.source))},
        lateral ${select(allOf(lists.map(list => list.condition)))} as found
      )`;
    },
  })();
}
