import type { Team } from '@domain/api/teams';
import { requireOwned, requireReferenced } from '../../platform/ownership';
import { invalid, Refusal } from '../../platform/refusal';
import type { MemberChange, View } from '../../platform/scope';
import type { Row } from '../../store/db';
import { deleteInvitationTeam, getInvitationOf } from '../../store/queries/invitations';
import { selectTeamsOfMembers } from '../../store/queries/members';
import { deleteTeamMember, appendTeamMember } from '../../store/queries/teams';
import { insertRow } from '../../store/rows';
import { recordMemberChange } from '../members/record-member-change';
import { returnOrdersToTeam } from '../work-orders/return-orders-to-team';
import { readTeam } from './read-teams';

async function requireUnarchived(view: View, teamId: string): Promise<Row<'teams'>> {
  const team = await requireOwned(view, 'teams', teamId);
  if (team.archivedAt) throw new Refusal(409, 'team_archived', 'Restore this team first.');
  return team;
}

async function isInTeam({ db }: View, memberId: string, teamId: string): Promise<boolean> {
  const teams = await selectTeamsOfMembers(db, [memberId]);
  return teams.some(team => team.id === teamId);
}

/** For an invited member this edits the invitation, and they join when they accept. */
export async function addTeamMember(
  change: MemberChange,
  teamId: string,
  memberId: string,
): Promise<Team> {
  const { db } = change;
  const team = await requireUnarchived(change, teamId);
  const member = await requireReferenced(change, 'members', memberId, 'memberId');
  if (member.status === 'deactivated') throw invalid({ memberId: 'This member is deactivated' });
  if (await isInTeam(change, memberId, teamId)) return readTeam(change, teamId);

  if (member.status === 'invited') {
    const invitation = await getInvitationOf(db, memberId);
    await insertRow(db, 'invitationTeams', { invitationId: invitation.id, teamId });
  } else {
    await appendTeamMember(db, { teamId, memberId });
  }
  await recordMemberChange(change, member, 'changed', [
    { field: 'team', from: null, to: team.name },
  ]);
  return readTeam(change, teamId);
}

export async function removeTeamMember(
  change: MemberChange,
  teamId: string,
  memberId: string,
): Promise<void> {
  const { db } = change;
  const team = await requireUnarchived(change, teamId);
  const member = await requireOwned(change, 'members', memberId);
  if (!(await isInTeam(change, memberId, teamId))) return;

  if (member.status === 'invited') {
    const invitation = await getInvitationOf(db, memberId);
    await deleteInvitationTeam(db, { invitationId: invitation.id, teamId });
  } else {
    await deleteTeamMember(db, { teamId, memberId });
    await returnOrdersToTeam(change, memberId, teamId);
  }
  await recordMemberChange(change, member, 'changed', [
    { field: 'team', from: team.name, to: null },
  ]);
}
