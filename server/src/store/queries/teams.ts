import type { ArchivableQuery } from '@domain/api/archiving';
import type { Page } from '@domain/api/paging';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';
import { selectPage } from '../paging';
import { containsText } from '../search';

type Place = Pick<Row<'teamMembers'>, 'teamId' | 'memberId'>;

function matchingTeams(db: Db, orgId: string, { q, archived }: ArchivableQuery) {
  const teams = db
    .selectFrom('teams')
    .where('orgId', '=', orgId)
    .where('archivedAt', archived ? 'is not' : 'is', null);
  return q ? teams.where(containsText('foldedName', q)) : teams;
}

export function selectTeamPage(
  db: Db,
  orgId: string,
  query: ArchivableQuery,
): Promise<Page<Row<'teams'>>> {
  return selectPage(
    matchingTeams(db, orgId, query).selectAll(),
    { keys: [{ text: 'foldedName', of: team => team.foldedName }] },
    query,
  );
}

export async function selectTeamIds(
  db: Db,
  orgId: string,
  query: ArchivableQuery,
): Promise<string[]> {
  const teams = await matchingTeams(db, orgId, query).select('id').execute();
  return teams.map(team => team.id);
}

export function findTeamNamed(
  db: Db,
  orgId: string,
  foldedName: string,
): Promise<Row<'teams'> | undefined> {
  return db
    .selectFrom('teams')
    .selectAll()
    .where(is => is.and({ orgId, foldedName }))
    .executeTakeFirst();
}

export function selectActiveMemberNames(
  db: Db,
  teamIds: string[],
): Promise<{ teamId: string; displayName: string }[]> {
  return db
    .selectFrom('teamMembers')
    .innerJoin('members', 'members.id', 'teamMembers.memberId')
    .select(['teamId', 'displayName'])
    .where(isAnyOf(db, 'teamId', teamIds))
    .where('status', '=', 'active')
    .orderBy('roundRobinOrder')
    .execute();
}

export async function hasRules(db: Db, teamId: string): Promise<boolean> {
  const rule = await db
    .selectFrom('workflowRules')
    .select('id')
    .where('teamId', '=', teamId)
    .where('archivedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return Boolean(rule);
}

export async function releaseAssetsOfTeam(db: Db, teamId: string): Promise<void> {
  await db.updateTable('assets').set({ teamId: null }).where('teamId', '=', teamId).execute();
}

/** Puts the member last in the team's round-robin order. */
export async function appendTeamMember(db: Db, place: Place): Promise<void> {
  const { lastRoundRobinOrder } = await db
    .updateTable('teams')
    .set(value => ({ lastRoundRobinOrder: value('lastRoundRobinOrder', '+', 1) }))
    .where('id', '=', place.teamId)
    .returning('lastRoundRobinOrder')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('teamMembers')
    .values({ ...place, roundRobinOrder: lastRoundRobinOrder })
    .execute();
}

export async function deleteTeamMember(db: Db, place: Place): Promise<void> {
  await db
    .deleteFrom('teamMembers')
    .where(is => is.and(place))
    .execute();
}
