import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';

export function selectUnansweredInvitations(
  db: Db,
  email: string,
): Promise<(Row<'invitations'> & { organizationName: string; invitedByName: string })[]> {
  return db
    .selectFrom('invitations')
    .innerJoin('organizations', 'organizations.id', 'invitations.orgId')
    .innerJoin('members', 'members.id', 'invitations.invitedBy')
    .selectAll('invitations')
    .select(['organizations.name as organizationName', 'members.displayName as invitedByName'])
    .where('invitations.email', '=', email)
    .where('invitations.isLatest', '=', 1)
    .where('invitations.status', 'in', ['pending', 'revoked'])
    .orderBy('invitations.createdAt', 'desc')
    .execute();
}

export function selectInvitationTeams(
  db: Db,
  invitationIds: string[],
): Promise<{ invitationId: string; id: string; name: string }[]> {
  return db
    .selectFrom('invitationTeams')
    .innerJoin('teams', 'teams.id', 'invitationTeams.teamId')
    .select(['invitationId', 'teams.id', 'teams.name'])
    .where(isAnyOf(db, 'invitationId', invitationIds))
    .orderBy('teams.foldedName')
    .execute();
}
