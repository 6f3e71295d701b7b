import type { AuditQuery } from '@domain/api/audit';
import type { Page } from '@domain/api/paging';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { selectPage } from '../paging';
import { containsText } from '../search';

export function selectAuditPage(
  db: Db,
  orgId: string,
  { subject, action, q, ...page }: AuditQuery,
): Promise<Page<Row<'auditEntries'> & { actorName: string }>> {
  let entries = db
    .selectFrom('auditEntries')
    .innerJoin('members', 'members.id', 'auditEntries.actorId')
    .selectAll('auditEntries')
    .select('members.displayName as actorName')
    .where('auditEntries.orgId', '=', orgId);
  if (subject) entries = entries.where(isAnyOf(db, 'subject', subject));
  if (action) entries = entries.where(isAnyOf(db, 'action', action));
  if (q) {
    entries = entries.where(eb =>
      eb.or([containsText('foldedSubjectName', q), containsText('members.foldedName', q)]),
    );
  }
  return selectPage(
    entries,
    { keys: [{ integer: 'sequence', of: entry => entry.sequence }], direction: 'desc' },
    page,
  );
}
