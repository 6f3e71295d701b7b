import type { Member } from '@domain/api/members';
import type { Role } from '@domain/vocabulary';
import { useTranslation } from 'react-i18next';
import { useResendInvitation, useRevokeInvitation } from '../../api/invitations';
import { useChangeRole, useDeactivateMember, useReactivateMember } from '../../api/members';
import { useAddTeamMember } from '../../api/teams';
import { attempt, type Option, showToast } from '../../components/ui';
import { useMember } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useUnlessBusy } from '../../hooks/useUnlessBusy';
import { showInvitationSent } from './showInvitationSent';

/** What an Admin can do to a member. Each action reports its own success or failure. */
export function useMemberActions(
  { id, displayName: name, invitation }: Member,
  onDone?: () => void,
) {
  const { t } = useTranslation();
  const isMe = useMember().id === id;
  const { reloadAccount } = useSessionActions();
  const [changeRole] = useChangeRole();
  const [addTeamMember] = useAddTeamMember();
  const [deactivate] = useDeactivateMember();
  const [reactivate] = useReactivateMember();
  const [resend, { isSaving: isResending }] = useResendInvitation();
  const [revoke] = useRevokeInvitation();
  const unlessBusy = useUnlessBusy();

  const run = (save: () => Promise<unknown>, success?: string) =>
    attempt(async () => {
      await save();
      if (success) {
        showToast({ tone: 'success', title: success });
      }
      onDone?.();
      if (isMe) {
        await reloadAccount();
      }
    });

  return {
    isResending,
    changeRole: (role: Option<Role>) =>
      run(
        () => changeRole({ id, role: role.value }),
        t('members.actions.roleChanged', { name, role: role.label }),
      ),
    addToTeam: (team: Option) =>
      run(
        () => addTeamMember({ teamId: team.value, memberId: id }),
        t('teams.detail.added', { name, team: team.label }),
      ),
    deactivate: () => run(() => deactivate(id)),
    reactivate: () => run(() => reactivate(id), t('members.actions.reactivated', { name })),
    resend: () =>
      invitation && unlessBusy(() => run(() => resend(invitation.id).then(showInvitationSent))),
    revoke: () => invitation && run(() => revoke(invitation.id)),
  };
}
