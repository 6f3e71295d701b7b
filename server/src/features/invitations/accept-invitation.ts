import type { Membership } from '@domain/api/accounts';
import { invitationStatusAt } from '@domain/invitation-status';
import { requireOwned } from '../../platform/ownership';
import { selectInvitationTeams } from '../../store/queries/invitations';
import { appendTeamMember } from '../../store/queries/teams';
import { updateRow } from '../../store/rows';
import { recordMemberChange } from '../members/record-member-change';
import { describeMembership } from '../organizations/describe-membership';
import { memberName } from '../organizations/member-name';
import type { InviteeChange } from './as-invitee';
import { requirePending } from './require-pending';

export async function acceptInvitation(
  change: InviteeChange,
  displayName: string | undefined,
): Promise<Membership> {
  const { db, now, account, invitation } = change;
  if (invitation.status === 'accepted') {
    return describeMembership(db, await requireOwned(change, 'members', invitation.memberId));
  }
  requirePending(invitationStatusAt(invitation, now));

  const invited = await requireOwned(change, 'members', invitation.memberId);
  const activation = {
    ...memberName(invited.email, displayName ?? invited.displayName),
    authUserId: account.id,
    status: 'active' as const,
  };
  await updateRow(db, 'members', invited.id, activation);
  await updateRow(db, 'invitations', invitation.id, { status: 'accepted' });
  for (const team of await selectInvitationTeams(db, [invitation.id])) {
    await appendTeamMember(db, { teamId: team.id, memberId: invited.id });
  }

  const member = { ...invited, ...activation };
  await recordMemberChange({ ...change, caller: member }, member, 'joined');
  return describeMembership(db, member);
}
