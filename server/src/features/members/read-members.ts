import type { Member, MemberPage, MemberQuery } from '@domain/api/members';
import { invitationStatusAt } from '@domain/invitation-status';
import { groupBy, keyBy } from 'es-toolkit';
import { requireOwned } from '../../platform/ownership';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { selectPendingInvitations } from '../../store/queries/invitations';
import { countMembers, selectMemberPage, selectTeamsOfMembers } from '../../store/queries/members';
import { selectWorkloads } from '../../store/queries/workloads';

async function memberDescriber(
  { db, now }: View,
  memberIds: string[],
): Promise<(member: Row<'members'>) => Member> {
  const teams = groupBy(await selectTeamsOfMembers(db, memberIds), row => row.memberId);
  const invitations = keyBy(await selectPendingInvitations(db, memberIds), row => row.memberId);
  const workloads = await selectWorkloads(db, 'assigneeId', memberIds);
  return member => {
    const invitation = invitations[member.id];
    return {
      ...member,
      teams: teams[member.id] ?? [],
      openOrderCount: workloads.get(member.id) ?? 0,
      invitation: invitation
        ? { ...invitation, status: invitationStatusAt(invitation, now) }
        : null,
    };
  };
}

export async function readMember(view: View, id: string): Promise<Member> {
  const member = await requireOwned(view, 'members', id);
  const describe = await memberDescriber(view, [id]);
  return describe(member);
}

export async function listMembers(view: View, query: MemberQuery): Promise<MemberPage> {
  const { items, nextCursor } = await selectMemberPage(view.db, view.orgId, query);
  const shownIds = items.map(member => member.id);
  return {
    items: items.map(await memberDescriber(view, shownIds)),
    nextCursor,
    counts: await countMembers(view.db, view.orgId, query),
  };
}
