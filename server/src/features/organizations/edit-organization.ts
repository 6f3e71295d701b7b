import type { Organization, OrganizationEdit } from '@domain/api/organizations';
import { changedFields } from '@domain/field-changes';
import { notFound } from '../../platform/refusal';
import type { MemberChange } from '../../platform/scope';
import { getOrganization } from '../../store/queries/organizations';
import { updateRow } from '../../store/rows';
import { recordAudit } from '../audit/record-audit';

export async function editOrganization(
  change: MemberChange,
  id: string,
  edit: OrganizationEdit,
): Promise<Organization> {
  if (id !== change.orgId) throw notFound();
  const before = await getOrganization(change.db, id);
  await updateRow(change.db, 'organizations', id, edit);
  await recordAudit(change, {
    subject: 'organization',
    subjectId: id,
    subjectName: before.name,
    action: 'changed',
    changes: changedFields(before, edit),
  });
  change.announce({ type: 'changed', resource: 'organization' });
  return { ...before, ...edit };
}
