import type { Membership } from '@domain/api/accounts';
import { invitationStatusAt } from '@domain/invitation-status';
import { requireOwned } from '../../platform/ownership';
import type { MemberChange } from '../../platform/scope';
import { selectInvitationTeams } from '../../store/queries/invitations';
import { appendTeamMember } from '../../store/queries/teams';
import { updateRow } from '../../store/rows';
import { recordMemberChange } from '../members/record-member-change';
import { notify } from '../notifications/notify';
import { activeAdmins } from '../notifications/recipients';
import { describeMembership } from '../organizations/describe-membership';
import { memberName } from '../organizations/member-name';
import type { InviteeChange } from './as-invitee';
import { requirePending } from './require-pending';

async function tellInviter(change: MemberChange, inviterId: string): Promise<void> {
  const { id, displayName, email } = change.caller;
  const inviter = await requireOwned(change, 'members', inviterId);
  await notify(change, inviter.status === 'active' ? [inviterId] : await activeAdmins(change), {
    kind: 'invite_accepted',
    title: `${displayName} has joined`,
    body: `The invitation to ${email} was accepted.`,
    targetType: 'member',
    targetId: id,
  });
}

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
  const asMember = { ...change, caller: member };
  await recordMemberChange(asMember, member, 'joined');
  await tellInviter(asMember, invitation.invitedBy);
  return describeMembership(db, member);
}
