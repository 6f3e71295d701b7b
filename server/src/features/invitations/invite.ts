import type { Invitation, NewInvitation } from '@domain/api/invitations';
import type { Member } from '@domain/api/members';
import { changedFields } from '@domain/field-changes';
import { uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { requireWorkingTeam } from '../../platform/archiving';
import { type Created, createOnce } from '../../platform/create-once';
import { invalid } from '../../platform/refusal';
import type { MemberChange, View } from '../../platform/scope';
import { supersedeInvitations } from '../../store/queries/invitations';
import { findMemberByEmail } from '../../store/queries/members';
import { insertRow } from '../../store/rows';
import { readMember } from '../members/read-members';
import { recordMemberChange } from '../members/record-member-change';
import { memberName } from '../organizations/member-name';
import { readInvitation } from './read-invitations';
import { sendInvitation } from './send-invitation';

const takenAddresses = {
  active: ['already_member', 'This person is already a member'],
  invited: ['already_invited', 'This person has already been invited'],
  deactivated: ['member_deactivated', 'This person is a deactivated member'],
} as const;

async function requireNewAddress({ db, orgId }: View, email: string): Promise<void> {
  const member = await findMemberByEmail(db, orgId, email);
  if (!member) return;
  const [code, problem] = takenAddresses[member.status];
  throw invalid({ email: problem }, code);
}

export function invite(
  change: MemberChange,
  { id: clientId, email, role, teamIds = [], displayName }: NewInvitation,
): Promise<Created<Invitation>> {
  const { db, orgId, caller, now } = change;
  return createOnce(change, 'invitations', clientId, {
    async create(id) {
      await requireNewAddress(change, email);
      const offer = { orgId, email, role, createdAt: now };
      const member = { id: randomUUID(), ...memberName(email, displayName) };
      await insertRow(db, 'members', { ...offer, ...member, status: 'invited' });

      await supersedeInvitations(db, orgId, email);
      await insertRow(db, 'invitations', {
        ...offer,
        id,
        memberId: member.id,
        invitedBy: caller.id,
        status: 'pending',
        expiresAt: now,
        sentCount: 0,
        isLatest: 1,
      });
      for (const teamId of uniq(teamIds)) {
        await requireWorkingTeam(change, teamId, 'teamIds');
        await insertRow(db, 'invitationTeams', { invitationId: id, teamId });
      }

      await sendInvitation(change, id);
      await recordMemberChange(change, member, 'invited', changedFields({}, { email, role }));
    },
    read: id => readInvitation(change, id),
  });
}

export async function inviteMember(
  change: MemberChange,
  invitation: NewInvitation,
): Promise<Created<Member>> {
  const { resource, isReplay } = await invite(change, invitation);
  return { resource: await readMember(change, resource.memberId), isReplay };
}
