import { randomUUID } from 'node:crypto';
import { findRow, type OwnedTable } from '../store/rows';
import { invalid } from './refusal';
import type { Change } from './scope';

export interface Created<Resource> {
  resource: Resource;
  isReplay: boolean;
}

/** Makes a create harmless to repeat: a client id seen before skips `create` and its checks. */
export async function createOnce<Resource>(
  change: Change,
  table: OwnedTable,
  clientId: string | undefined,
  steps: { create: (id: string) => Promise<unknown>; read: (id: string) => Promise<Resource> },
): Promise<Created<Resource>> {
  const id = clientId ?? randomUUID();
  const existing = clientId ? await findRow(change.db, table, clientId) : undefined;
  if (existing && existing.orgId !== change.orgId) throw invalid({ id: 'Already in use' });
  if (!existing) await steps.create(id);
  return { resource: await steps.read(id), isReplay: Boolean(existing) };
}
