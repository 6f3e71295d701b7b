import type { Me, ReceivedInvitation } from '@domain/api/accounts';
import { invitationStatusAt } from '@domain/invitation-status';
import type { Account } from '../../platform/scope';
import type { Services } from '../../platform/services';
import type { Db } from '../../store/db';
import { selectMemberships } from '../../store/queries/accounts';
import {
  selectInvitationTeams,
  selectUnansweredInvitations,
} from '../../store/queries/invitations';
import { describeMembership } from '../organizations/describe-membership';
import { isSignupOpen } from '../organizations/create-organization';

async function receivedInvitations(
  db: Db,
  email: string,
  now: number,
): Promise<ReceivedInvitation[]> {
  const invitations = await selectUnansweredInvitations(db, email);
  const allTeams = await selectInvitationTeams(
    db,
    invitations.map(({ id }) => id),
  );
  return invitations.map(invitation => {
    const teams = allTeams.filter(team => team.invitationId === invitation.id);
    return {
      ...invitation,
      status: invitationStatusAt(invitation, now),
      teamIds: teams.map(team => team.id),
      teamNames: teams.map(team => team.name),
    };
  });
}

export async function describeAccount(
  { store, clock, settings }: Services,
  { id, email }: Account,
): Promise<Me> {
  const db = store.read;
  const members = await selectMemberships(db, id);
  return {
    email,
    memberships: await Promise.all(members.map(member => describeMembership(db, member))),
    invitations: await receivedInvitations(db, email, clock.now()),
    canCreateOrganization: await isSignupOpen(db, settings),
    canMail: Boolean(settings.smtpUrl),
  };
}
