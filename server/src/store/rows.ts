import { chunk } from 'es-toolkit';
import type { Insertable, Kysely, Updateable } from 'kysely';
import type { Db, Row, Tables } from './db';
import { sendAlong } from './dialects/send-along';
import type { Owned } from './schema/owned';

type TablesWith<Columns> = {
  [Table in keyof Tables]: Tables[Table] extends Columns ? Table : never;
}[keyof Tables];

type TableWithId = TablesWith<{ id: string }>;
export type OwnedTable = TablesWith<Owned>;

// Kysely can't type a query over a generic table, so the signatures below do the checking.
function untyped(db: Db): Kysely<Record<string, Record<string, unknown>>> {
  return db as never;
}

export async function findRow<Table extends TableWithId>(
  db: Db,
  table: Table,
  id: string,
): Promise<Row<Table> | undefined> {
  const name: string = table;
  const row = await untyped(db)
    .selectFrom(name)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row as Row<Table> | undefined;
}

export async function insertRow<Table extends keyof Tables>(
  db: Db,
  table: Table,
  row: Insertable<Tables[Table]>,
): Promise<void> {
  await sendAlong(db, db.insertInto(table).values(row).compile());
}

/** Goes in batches, because both databases limit the parameters of one statement. */
export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  for (const batch of chunk(rows, 500)) {
    await sendAlong(db, db.insertInto(table).values(batch).compile());
  }
}

/** Columns given as `undefined` stay as they are. */
export async function updateRow<Table extends TableWithId>(
  db: Db,
  table: Table,
  id: string,
  columns: Updateable<Tables[Table]>,
): Promise<void> {
  const name: string = table;
  const values: Record<string, unknown> = columns;
  if (Object.values(values).every(value => value === undefined)) return;
  await sendAlong(db, untyped(db).updateTable(name).set(values).where('id', '=', id).compile());
}

export async function deleteRow(db: Db, table: TableWithId, id: string): Promise<void> {
  const name: string = table;
  await untyped(db).deleteFrom(name).where('id', '=', id).execute();
}
