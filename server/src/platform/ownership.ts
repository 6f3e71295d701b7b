import type { Row } from '../store/db';
import { findRow, type OwnedTable } from '../store/rows';
import type { Owned } from '../store/schema/owned';
import { invalid, notFound } from './refusal';
import type { View } from './scope';

async function findOwned<Table extends OwnedTable>(
  view: View,
  table: Table,
  id: string,
): Promise<Row<Table> | undefined> {
  const row = await findRow(view.db, table, id);
  return (row as Owned | undefined)?.orgId === view.orgId ? row : undefined;
}

/** The row that a path names. Another organisation's is as absent as one that never was. */
export async function requireOwned<Table extends OwnedTable>(
  view: View,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const row = await findOwned(view, table, id);
  if (!row) throw notFound();
  return row;
}

/** The row that a field of the body names. */
export async function requireReferenced<Table extends OwnedTable>(
  view: View,
  table: Table,
  id: string,
  field: string,
): Promise<Row<Table>> {
  const row = await findOwned(view, table, id);
  if (!row) throw invalid({ [field]: 'Not found in this organisation' });
  return row;
}
