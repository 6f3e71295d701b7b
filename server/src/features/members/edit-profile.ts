import type { Membership } from '@domain/api/accounts';
import type { ProfileEdit } from '@domain/api/members';
import { changedFields } from '@domain/field-changes';
import { requireOwned } from '../../platform/ownership';
import type { MemberChange } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import { updateRow } from '../../store/rows';
import { describeMembership } from '../organizations/describe-membership';
import { memberName } from '../organizations/member-name';
import { recordMemberChange } from './record-member-change';

export async function editProfile(change: MemberChange, edit: ProfileEdit): Promise<Membership> {
  const { db, caller } = change;
  await updateRow(db, 'members', caller.id, {
    ...(edit.displayName && memberName(caller.email, edit.displayName)),
    alertMail: toFlag(edit.alertMail),
  });
  const before = { displayName: caller.displayName, alertMail: Boolean(caller.alertMail) };
  await recordMemberChange(change, caller, 'changed', changedFields(before, edit));
  return describeMembership(db, await requireOwned(change, 'members', caller.id));
}
