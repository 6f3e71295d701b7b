import type { Member } from '@domain/api/members';
import { changedFields } from '@domain/field-changes';
import type { Role } from '@domain/vocabulary';
import { requireOwned } from '../../platform/ownership';
import { Refusal } from '../../platform/refusal';
import type { MemberChange, View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { getInvitationOf } from '../../store/queries/invitations';
import { countMembers } from '../../store/queries/members';
import { deleteMailFor } from '../../store/queries/outbox';
import { updateRow } from '../../store/rows';
import { returnOrdersToTeam } from '../work-orders/return-orders-to-team';
import { readMember } from './read-members';
import { recordMemberChange } from './record-member-change';

async function refuseIfLastAdmin({ db, orgId }: View, member: Row<'members'>): Promise<void> {
  if (member.role !== 'admin' || member.status !== 'active') return;
  const admins = await countMembers(db, orgId, { role: ['admin'] });
  if (admins.active === 1) {
    throw new Refusal(
      409,
      'last_admin',
      'An organisation needs one active Admin. Make someone else an Admin first.',
    );
  }
}

/** Otherwise Reactivate would let in someone who never accepted. */
async function requireJoined(view: View, id: string): Promise<Row<'members'>> {
  const member = await requireOwned(view, 'members', id);
  if (member.status === 'invited') {
    throw new Refusal(409, 'not_joined', 'This person has not accepted their invitation yet.');
  }
  return member;
}

export async function changeRole(change: MemberChange, id: string, role: Role): Promise<Member> {
  const { db } = change;
  const member = await requireOwned(change, 'members', id);
  if (role !== member.role) {
    await refuseIfLastAdmin(change, member);
    await updateRow(db, 'members', id, { role });
    if (member.status === 'invited') {
      await updateRow(db, 'invitations', (await getInvitationOf(db, id)).id, { role });
    }
    await recordMemberChange(change, member, 'changed', changedFields(member, { role }));
  }
  return readMember(change, id);
}

export async function deactivateMember(change: MemberChange, id: string): Promise<Member> {
  const member = await requireJoined(change, id);
  if (member.status === 'active') {
    await refuseIfLastAdmin(change, member);
    await updateRow(change.db, 'members', id, { status: 'deactivated' });
    await deleteMailFor(change.db, id);
    await returnOrdersToTeam(change, id);
    await recordMemberChange(change, member, 'deactivated');
  }
  return readMember(change, id);
}

export async function reactivateMember(change: MemberChange, id: string): Promise<Member> {
  const member = await requireJoined(change, id);
  if (member.status === 'deactivated') {
    await updateRow(change.db, 'members', id, { status: 'active' });
    await recordMemberChange(change, member, 'reactivated');
  }
  return readMember(change, id);
}
