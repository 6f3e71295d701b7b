import type { Invitation, InvitationQuery } from '@domain/api/invitations';
import type { Page } from '@domain/api/paging';
import { invitationStatusAt } from '@domain/invitation-status';
import { groupBy } from 'es-toolkit';
import { requireOwned } from '../../platform/ownership';
import type { View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { selectInvitationPage, selectInvitationTeams } from '../../store/queries/invitations';

async function invitationDescriber(
  { db, now, settings }: View,
  invitationIds: string[],
): Promise<(invitation: Row<'invitations'>) => Invitation> {
  const teams = groupBy(await selectInvitationTeams(db, invitationIds), row => row.invitationId);
  return invitation => ({
    ...invitation,
    status: invitationStatusAt(invitation, now),
    teamIds: teams[invitation.id]?.map(team => team.id) ?? [],
    canMail: Boolean(settings.smtpUrl),
  });
}

export async function readInvitation(view: View, id: string): Promise<Invitation> {
  const invitation = await requireOwned(view, 'invitations', id);
  const describe = await invitationDescriber(view, [id]);
  return describe(invitation);
}

export async function listInvitations(
  view: View,
  query: InvitationQuery,
): Promise<Page<Invitation>> {
  const { items, nextCursor } = await selectInvitationPage(view.db, view.orgId, query, view.now);
  const shownIds = items.map(invitation => invitation.id);
  return { items: items.map(await invitationDescriber(view, shownIds)), nextCursor };
}
