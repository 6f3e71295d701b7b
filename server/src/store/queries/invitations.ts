import type { InvitationQuery } from '@domain/api/invitations';
import type { Page } from '@domain/api/paging';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { selectPage } from '../paging';
import { containsText } from '../search';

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
    .where('teams.archivedAt', 'is', null)
    .orderBy('teams.foldedName')
    .execute();
}

export function selectPendingInvitations(
  db: Db,
  memberIds: string[],
): Promise<Row<'invitations'>[]> {
  return db
    .selectFrom('invitations')
    .selectAll()
    .where(isAnyOf(db, 'memberId', memberIds))
    .where('status', '=', 'pending')
    .execute();
}

export function getInvitationOf(db: Db, invitedMemberId: string): Promise<Row<'invitations'>> {
  return db
    .selectFrom('invitations')
    .selectAll()
    .where('memberId', '=', invitedMemberId)
    .executeTakeFirstOrThrow();
}

export function selectInvitationPage(
  db: Db,
  orgId: string,
  { q, status: statuses, ...page }: InvitationQuery,
  now: number,
): Promise<Page<Row<'invitations'>>> {
  let query = db.selectFrom('invitations').selectAll().where('orgId', '=', orgId);
  if (q) query = query.where(containsText('email', q));
  if (statuses) {
    query = query.where(is =>
      is.or(
        statuses.map(status =>
          status === 'pending' || status === 'expired'
            ? is('status', '=', 'pending').and('expiresAt', status === 'pending' ? '>' : '<=', now)
            : is('status', '=', status),
        ),
      ),
    );
  }
  return selectPage(
    query,
    {
      keys: [
        { integer: 'createdAt', of: invitation => invitation.createdAt },
        { text: 'id', of: invitation => invitation.id },
      ],
      direction: 'desc',
    },
    page,
  );
}

export async function supersedeInvitations(db: Db, orgId: string, email: string): Promise<void> {
  await db
    .updateTable('invitations')
    .set({ isLatest: 0 })
    .where('email', '=', email)
    .where('orgId', '=', orgId)
    .execute();
}

export async function deleteInvitationTeam(db: Db, row: Row<'invitationTeams'>): Promise<void> {
  await db
    .deleteFrom('invitationTeams')
    .where(is => is.and(row))
    .execute();
}
