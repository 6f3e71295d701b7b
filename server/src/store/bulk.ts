import { sql, type RawBuilder } from 'kysely';
import type { Db, Row, Tables } from './db';
import { bulkRows, type BulkColumns, type BulkRow } from './dialects/bulk-rows';
import { sendAlong } from './dialects/send-along';

interface Bulk<Table extends keyof Tables, Column extends keyof Row<Table>> {
  table: Table;
  columns: Record<Column, BulkColumns[string]>;
  rows: Pick<Row<Table>, NoInfer<Column>>[];
}

function list(names: string[], phrase: (quoted: string) => string = quoted => quoted) {
  return sql.raw(names.map(name => phrase(`"${name}"`)).join());
}

async function execute(
  db: Db,
  { columns, rows }: { columns: BulkColumns; rows: object[] },
  statement: (source: RawBuilder<unknown>, names: string[]) => RawBuilder<unknown>,
) {
  if (rows.length === 0) return;
  const names = Object.keys(columns);
  const cells = rows.map(row => names.map(name => row[name as keyof object]) as BulkRow);
  await sendAlong(db, statement(bulkRows(db, columns, cells), names).compile(db));
}

/** Inserts any number of rows in one statement. With `replacing`, a row of that key is rewritten. */
export function insertBulk<Table extends keyof Tables, Column extends keyof Row<Table> & string>(
  db: Db,
  { replacing, ...bulk }: Bulk<Table, Column> & { replacing?: NoInfer<Column>[] },
): Promise<void> {
  return execute(db, bulk, (source, names) => {
    const insert = sql`insert into ${sql.table(bulk.table)} (${list(names)}) ${source}`;
    if (!replacing) return insert;
    const others = names.filter(name => !replacing.some(key => key === name));
    return sql`${insert} on conflict (${list(replacing)})
      do update set ${list(others, name => `${name} = excluded.${name}`)}`;
  });
}

/** Gives each row, found by its `id`, its own new values in one statement. */
export function updateBulk<Table extends keyof Tables, Column extends keyof Row<Table> & string>(
  db: Db,
  bulk: Bulk<Table, Column>,
): Promise<void> {
  const table = sql.table(bulk.table);
  return execute(db, bulk, (source, names) => {
    const others = names.filter(name => name !== 'id');
    return sql`update ${table} set ${list(others, name => `${name} = given.${name}`)}
      from (${source}) as given where ${table}.id = given.id`;
  });
}
