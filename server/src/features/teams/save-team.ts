import type { NewTeam, Team, TeamEdit } from '@domain/api/teams';
import { foldCase } from '@domain/fold-case';
import { archivedColumn, archiveMove } from '../../platform/archiving';
import { type Created, createOnce } from '../../platform/create-once';
import { invalid, Refusal } from '../../platform/refusal';
import type { Change, View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { selectAssetPage } from '../../store/queries/assets';
import { hasSchedules } from '../../store/queries/schedules';
import { findTeamNamed, hasRules, releaseAssetsOfTeam } from '../../store/queries/teams';
import { insertRow, updateRow } from '../../store/rows';
import { readTeam } from './read-teams';

async function uniqueName(
  { db, orgId }: View,
  teamId: string,
  name: string,
): Promise<Pick<Row<'teams'>, 'name' | 'foldedName'>> {
  const foldedName = foldCase(name);
  const holder = await findTeamNamed(db, orgId, foldedName);
  if (holder && holder.id !== teamId) {
    throw invalid({
      name: holder.archivedAt ? 'An archived team has this name' : 'Another team has this name',
    });
  }
  return { name, foldedName };
}

async function requireIdle({ db, orgId }: View, team: Team): Promise<void> {
  if (team.openOrderCount > 0) {
    throw new Refusal(409, 'team_in_use', "Finish or reassign this team's open orders first.");
  }
  if (await hasRules(db, team.id)) {
    throw new Refusal(409, 'team_in_use', 'A workflow sends orders to this team. Change it first.');
  }
  if (await hasSchedules(db, orgId, team.id)) {
    throw new Refusal(409, 'team_in_use', 'A schedule sends orders to this team. Change it first.');
  }
  const [asset] = (await selectAssetPage(db, team.orgId, { teamId: [team.id], limit: 1 })).items;
  if (asset) {
    const problem = `This team looks after ${asset.name}. Give its assets another team first.`;
    throw new Refusal(409, 'team_in_use', problem);
  }
}

export function createTeam(
  change: Change,
  { id: clientId, name, description = '', trade = 'general' }: NewTeam,
): Promise<Created<Team>> {
  return createOnce(change, 'teams', clientId, {
    async create(id) {
      await insertRow(change.db, 'teams', {
        id,
        orgId: change.orgId,
        ...(await uniqueName(change, id, name)),
        description,
        trade,
        createdAt: change.now,
      });
      change.announce({ type: 'changed', resource: 'teams' });
    },
    read: id => readTeam(change, id),
  });
}

export async function editTeam(
  change: Change,
  id: string,
  { name, archived, ...details }: TeamEdit,
): Promise<Team> {
  const team = await readTeam(change, id);
  const move = archiveMove(team, archived);
  if (move === 'archived') {
    await requireIdle(change, team);
    // Only archived assets are left, and they must not come back naming this team.
    await releaseAssetsOfTeam(change.db, id);
  }
  await updateRow(change.db, 'teams', id, {
    ...details,
    ...(name && (await uniqueName(change, id, name))),
    ...(move && archivedColumn(change, move)),
  });
  change.announce({ type: 'changed', resource: 'teams' });
  change.announce({ type: 'changed', resource: 'members' });
  return readTeam(change, id);
}
