import type { Invitation } from '@domain/api/invitations';
import { invitationStatusAt } from '@domain/invitation-status';
import { requireOwned } from '../../platform/ownership';
import type { Change, MemberChange } from '../../platform/scope';
import type { Row } from '../../store/db';
import { deleteRow, updateRow } from '../../store/rows';
import { recordMemberChange } from '../members/record-member-change';
import type { InviteeChange } from './as-invitee';
import { readInvitation } from './read-invitations';
import { requirePending } from './require-pending';

async function close(
  { db }: Change,
  { id, memberId }: Row<'invitations'>,
  status: 'declined' | 'revoked',
): Promise<void> {
  await updateRow(db, 'invitations', id, { status });
  await deleteRow(db, 'members', memberId);
}

export async function declineInvitation(change: InviteeChange): Promise<Invitation> {
  const { invitation, now } = change;
  if (invitation.status !== 'declined') {
    requirePending(invitationStatusAt(invitation, now));
    await close(change, invitation, 'declined');
    change.announce({ type: 'changed', resource: 'members' });
  }
  return readInvitation(change, invitation.id);
}

/** An expired invitation can be revoked too, which is how its row leaves the member list. */
export async function revokeInvitation(change: MemberChange, id: string): Promise<Invitation> {
  const invitation = await requireOwned(change, 'invitations', id);
  if (invitation.status !== 'revoked') {
    requirePending(invitation.status);
    const member = await requireOwned(change, 'members', invitation.memberId);
    await close(change, invitation, 'revoked');
    await recordMemberChange(change, member, 'revoked');
  }
  return readInvitation(change, id);
}
