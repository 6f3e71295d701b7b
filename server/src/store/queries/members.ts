import type { MemberQuery } from '@domain/api/members';
import type { Page } from '@domain/api/paging';
import type { MemberStatus } from '@domain/vocabulary';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { selectPage } from '../paging';
import { containsText } from '../search';

/** The places in teams that members hold, and those that pending invitations promise. */
function places(db: Db) {
  const promised = db
    .selectFrom('invitationTeams')
    .innerJoin('invitations', 'invitations.id', 'invitationTeams.invitationId')
    .select(eb => ['memberId', 'teamId', eb.lit<number | null>(null).as('roundRobinOrder')])
    .where('invitations.status', '=', 'pending');
  const held = db.selectFrom('teamMembers').select(['memberId', 'teamId', 'roundRobinOrder']);
  return db.selectFrom(promised.unionAll(held).as('places'));
}

function placedIn(db: Db, teamIds: string[]) {
  return places(db)
    .select('memberId')
    .where(isAnyOf(db, 'teamId', teamIds));
}

function matchingMembers(
  db: Db,
  orgId: string,
  { q, status, role, teamId, notInTeamId }: MemberQuery,
) {
  let query = db.selectFrom('members').where('orgId', '=', orgId);
  if (q)
    query = query.where(is => is.or([containsText('foldedName', q), containsText('email', q)]));
  if (status) query = query.where(isAnyOf(db, 'status', status));
  if (role) query = query.where(isAnyOf(db, 'role', role));
  if (teamId) query = query.where('id', 'in', placedIn(db, teamId));
  if (notInTeamId) query = query.where('id', 'not in', placedIn(db, [notInTeamId]));
  return query;
}

export function selectMemberPage(
  db: Db,
  orgId: string,
  query: MemberQuery,
): Promise<Page<Row<'members'>>> {
  return selectPage(
    matchingMembers(db, orgId, query).selectAll(),
    {
      keys: [
        { text: 'foldedName', of: member => member.foldedName },
        { text: 'id', of: member => member.id },
      ],
    },
    query,
  );
}

export async function countMembers(
  db: Db,
  orgId: string,
  query: MemberQuery,
): Promise<Record<MemberStatus, number>> {
  const rows = await matchingMembers(db, orgId, query)
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  const counts = { active: 0, invited: 0, deactivated: 0 };
  for (const { status, count } of rows) counts[status] = count;
  return counts;
}

export function findMemberByEmail(
  db: Db,
  orgId: string,
  email: string,
): Promise<Row<'members'> | undefined> {
  return db
    .selectFrom('members')
    .selectAll()
    .where(is => is.and({ orgId, email }))
    .executeTakeFirst();
}

export function selectTeamsOfMembers(
  db: Db,
  memberIds: string[],
): Promise<{ memberId: string; id: string; name: string; roundRobinOrder: number | null }[]> {
  return places(db)
    .innerJoin('teams', 'teams.id', 'places.teamId')
    .select(['memberId', 'teams.id', 'teams.name', 'roundRobinOrder'])
    .where(isAnyOf(db, 'memberId', memberIds))
    .where('teams.archivedAt', 'is', null)
    .orderBy('teams.foldedName')
    .execute();
}
