import Database from 'better-sqlite3';
import { sumBy, unzip } from 'es-toolkit';
import { sql, type ColumnMetadata, type TableMetadata } from 'kysely';
import type { Db } from './db';

const BATCH_BYTES = 2 ** 21;

type Source = Database.Database;

function selectValues<Value>(source: Source, query: string, ...parameters: string[]) {
  return source
    .prepare<string[], Value>(query)
    .pluck()
    .all(...parameters);
}

/** Search indexes and generated columns exist on one side only, and look after themselves. */
function sharedTables(source: Source, targetTables: TableMetadata[]) {
  return targetTables
    .map(table => {
      const names = selectValues(source, 'select name from pragma_table_info(?)', table.name);
      return { ...table, columns: table.columns.filter(({ name }) => names.includes(name)) };
    })
    .filter(table => !table.isView && table.columns.length > 0);
}

function parentsFirst(source: Source, tables: TableMetadata[]) {
  const unvisited = new Map(tables.map(table => [table.name, table]));
  function visit(name: string): TableMetadata[] {
    const table = unvisited.get(name);
    if (!table) return [];
    unvisited.delete(name);
    const query = 'select "table" from pragma_foreign_key_list(?)';
    return [...selectValues<string>(source, query, name).flatMap(visit), table];
  }
  return tables.flatMap(({ name }) => visit(name));
}

/** Bounded by size, so that photos need no more memory than readings. */
function* readBatches(source: Source, { name, columns }: TableMetadata) {
  const list = columns.map(column => `"${column.name}"`).join(', ');
  const rows = source.prepare<[], unknown[]>(`select ${list} from "${name}"`).raw();
  const batch: unknown[][] = [];
  let bytes = 0;
  for (const row of rows.iterate()) {
    batch.push(row);
    bytes += sumBy(row, value => 8 + ((value as { length?: number } | null)?.length ?? 0));
    if (bytes < BATCH_BYTES) continue;
    yield batch.splice(0);
    bytes = 0;
  }
  if (batch.length > 0) yield batch;
}

async function copyRows(source: Source, target: Db, table: TableMetadata) {
  let count = 0;
  for (const batch of readBatches(source, table)) {
    const values = unzip(batch);
    const arrays = table.columns.map(
      ({ dataType }, position) => sql`${values[position]}::${sql.id(dataType)}[]`,
    );
    const { numAffectedRows } = await sql`
      insert into ${sql.id(table.name)} (${sql.join(table.columns.map(({ name }) => sql.id(name)))})
      select * from unnest(${sql.join(arrays)})`.execute(target);
    count += Number(numAffectedRows);
  }
  const [expected] = selectValues(source, `select count(*) from "${table.name}"`);
  if (count !== expected) throw new Error(`Some rows of ${table.name} did not arrive.`);
  return count;
}

async function continueSequence(source: Source, target: Db, table: string, key: ColumnMetadata) {
  const [last] = selectValues(source, 'select seq from sqlite_sequence where name = ?', table);
  if (!last) return;
  const sequence = sql`pg_get_serial_sequence(quote_ident(${table}), ${key.name})`;
  await sql`select setval(${sequence}, ${last})`.execute(target);
}

/**
 * Replaces the contents of the PostgreSQL transaction `target`, and returns how many rows it took.
 * Tables and columns come from the two databases themselves, so a new table needs no code here.
 */
export async function copyToPostgres(file: string, target: Db): Promise<number> {
  const { schema } = await target
    .selectNoFrom(sql<string>`current_schema()`.as('schema'))
    .executeTakeFirstOrThrow();
  const targetTables = (await target.introspection.getTables()).filter(
    table => table.schema === schema,
  );
  const source = new Database(file, { readonly: true });
  try {
    const tables = parentsFirst(source, sharedTables(source, targetTables));
    // Counting years of readings on this side may leave the other waiting.
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(target);
    await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(target);
    let count = 0;
    for (const table of tables) {
      count += await copyRows(source, target, table);
      const key = table.columns.find(column => column.isAutoIncrementing);
      if (key) await continueSequence(source, target, table.name, key);
    }
    return count;
  } finally {
    source.close();
  }
}
