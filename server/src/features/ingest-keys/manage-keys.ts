import type { IngestKey, IssuedIngestKey, NewIngestKey } from '@domain/api/ingest';
import type { Page, PageQuery } from '@domain/api/paging';
import { randomUUID } from 'node:crypto';
import { requireOwned } from '../../platform/ownership';
import type { MemberChange, View } from '../../platform/scope';
import { hashSecret, newSecret } from '../../platform/secrets';
import { selectIngestKeys } from '../../store/queries/ingest-keys';
import { insertRow, updateRow } from '../../store/rows';
import { recordAudit } from '../audit/record-audit';

async function report(
  change: MemberChange,
  { id, name }: IngestKey,
  action: 'created' | 'revoked',
): Promise<void> {
  await recordAudit(change, { subject: 'ingest_key', subjectId: id, subjectName: name, action });
  change.announce({ type: 'changed', resource: 'ingestKeys' });
}

export function listIngestKeys({ db, orgId }: View, query: PageQuery): Promise<Page<IngestKey>> {
  return selectIngestKeys(db, orgId, query);
}

export async function issueIngestKey(
  change: MemberChange,
  { name }: NewIngestKey,
): Promise<IssuedIngestKey> {
  const { db, orgId, now } = change;
  const key = newSecret('wli');
  const shown = {
    id: randomUUID(),
    name,
    lastFour: key.slice(-4),
    createdAt: now,
    lastUsedAt: null,
  };
  await insertRow(db, 'ingestKeys', { ...shown, orgId, keyHash: hashSecret(key) });
  await report(change, shown, 'created');
  return { ...shown, key };
}

export async function revokeIngestKey(change: MemberChange, id: string): Promise<void> {
  const key = await requireOwned(change, 'ingestKeys', id);
  if (key.revokedAt !== null) return;
  await updateRow(change.db, 'ingestKeys', id, { revokedAt: change.now });
  await report(change, key, 'revoked');
}
