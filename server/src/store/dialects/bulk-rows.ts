import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { byDialect } from './by-dialect';

type ColumnType = 'smallint' | 'integer' | 'bigint' | 'float8' | 'text';
export type BulkColumns = Record<string, ColumnType>;
export type BulkRow = readonly (string | number | null)[];

/**
 * A `select` that yields `rows`, whose cells are in the order of `columns`. However many there are,
 * it is one cached statement and one round trip.
 */
export function bulkRows<Row>(db: Db, columns: BulkColumns, rows: BulkRow[]): RawBuilder<Row> {
  const names = Object.keys(columns).map(name => `"${name}"`);
  return byDialect(db, {
    sqlite() {
      const cells = sql.raw(names.map((name, at) => `value ->> ${at} as ${name}`).join());
      // Without a `where`, SQLite would read a following `on conflict` as part of a join.
      return sql<Row>`select ${cells} from jsonb_each(${JSON.stringify(rows)}) where true`;
    },
    postgres() {
      const arrays = Object.values(columns).map(
        (type, at) => sql`${rows.map(row => row[at])}::${sql.raw(type)}[]`,
      );
      return sql<Row>`select * from unnest(${sql.join(arrays)}) as bulk(${sql.raw(names.join())})`;
    },
  })();
}
