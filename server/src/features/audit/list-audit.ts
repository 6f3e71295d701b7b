import type { AuditEntry, AuditQuery } from '@domain/api/audit';
import type { Page } from '@domain/api/paging';
import type { FieldChange } from '@domain/field-changes';
import type { View } from '../../platform/scope';
import { selectAuditPage } from '../../store/queries/audit-entries';

export async function listAudit({ db, orgId }: View, query: AuditQuery): Promise<Page<AuditEntry>> {
  const { items, nextCursor } = await selectAuditPage(db, orgId, query);
  return {
    items: items.map(entry => ({
      ...entry,
      id: entry.sequence,
      changes: JSON.parse(entry.changes) as FieldChange[],
    })),
    nextCursor,
  };
}
