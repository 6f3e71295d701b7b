import { isEqual } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Row } from '../store/db';
import { findRow, type OwnedTable } from '../store/rows';
import { invalid } from './refusal';
import type { Change } from './scope';

export interface Created<Resource> {
  resource: Resource;
  isReplay: boolean;
}

interface Creation<Table extends OwnedTable, Resource> {
  /** What it is created under. The same id under anything else is no repeat, and is refused. */
  parent?: Partial<Row<Table>>;
  create: (id: string) => Promise<unknown>;
  read: (id: string) => Promise<Resource>;
}

/** Makes a create harmless to repeat: a client id seen before skips `create` and its checks. */
export async function createOnce<Table extends OwnedTable, Resource>(
  { db, orgId }: Change,
  table: Table,
  clientId: string | undefined,
  { parent, create, read }: Creation<Table, Resource>,
): Promise<Created<Resource>> {
  const id = clientId ?? randomUUID();
  const existing = clientId ? await findRow(db, table, clientId) : undefined;
  if (!existing) await create(id);
  else if (!isEqual(existing, { ...existing, ...parent, orgId }))
    throw invalid({ id: 'Already in use' });
  return { resource: await read(id), isReplay: Boolean(existing) };
}
