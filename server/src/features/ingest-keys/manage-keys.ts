import type { IngestKey, IssuedIngestKey, NewIngestKey } from '@domain/api/ingest';
import type { Page, PageQuery } from '@domain/api/paging';
import { createOnce, type Created } from '../../platform/create-once';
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

/** Only its hash is kept, so a repeat is answered without the key itself. */
export async function issueIngestKey(
  change: MemberChange,
  { id: clientId, name }: NewIngestKey,
): Promise<Created<IngestKey | IssuedIngestKey>> {
  const { db, orgId, now } = change;
  const key = newSecret('wli');
  const { resource, isReplay } = await createOnce(change, 'ingestKeys', clientId, {
    async create(id) {
      const shown = { id, name, lastFour: key.slice(-4), createdAt: now, lastUsedAt: null };
      await insertRow(db, 'ingestKeys', { ...shown, orgId, keyHash: hashSecret(key) });
      await report(change, shown, 'created');
    },
    read: id => requireOwned(change, 'ingestKeys', id),
  });
  return { resource: isReplay ? resource : { ...resource, key }, isReplay };
}

export async function revokeIngestKey(change: MemberChange, id: string): Promise<void> {
  const key = await requireOwned(change, 'ingestKeys', id);
  if (key.revokedAt !== null) return;
  await updateRow(change.db, 'ingestKeys', id, { revokedAt: change.now });
  await report(change, key, 'revoked');
}
