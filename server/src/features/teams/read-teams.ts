import type { ArchivableQuery } from '@domain/api/archiving';
import type { Team, TeamPage } from '@domain/api/teams';
import { groupBy, sum } from 'es-toolkit';
import { requireOwned } from '../../platform/ownership';
import type { View } from '../../platform/scope';
import type { Db, Row } from '../../store/db';
import { selectActiveMemberNames, selectTeamIds, selectTeamPage } from '../../store/queries/teams';
import { selectWorkloads } from '../../store/queries/workloads';

const MOST_MEMBERS_NAMED = 4;

async function teamDescriber(
  db: Db,
  teamIds: string[],
  workloads: Map<string | null, number>,
): Promise<(team: Row<'teams'>) => Team> {
  const membersByTeam = groupBy(await selectActiveMemberNames(db, teamIds), row => row.teamId);
  return team => {
    const members = membersByTeam[team.id] ?? [];
    return {
      ...team,
      memberCount: members.length,
      memberNames: members.slice(0, MOST_MEMBERS_NAMED).map(member => member.displayName),
      openOrderCount: workloads.get(team.id) ?? 0,
    };
  };
}

export async function readTeam(view: View, id: string): Promise<Team> {
  const team = await requireOwned(view, 'teams', id);
  const workloads = await selectWorkloads(view.db, 'teamId', [id]);
  const describe = await teamDescriber(view.db, [id], workloads);
  return describe(team);
}

export async function listTeams({ db, orgId }: View, query: ArchivableQuery): Promise<TeamPage> {
  const { items, nextCursor } = await selectTeamPage(db, orgId, query);
  const matchingIds = await selectTeamIds(db, orgId, query);
  const workloads = await selectWorkloads(db, 'teamId', matchingIds);
  const shownIds = items.map(team => team.id);
  return {
    items: items.map(await teamDescriber(db, shownIds, workloads)),
    nextCursor,
    counts: { teams: matchingIds.length, openOrders: sum([...workloads.values()]) },
  };
}
