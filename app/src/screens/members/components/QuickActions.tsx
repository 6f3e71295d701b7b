import type { Member } from '@domain/api/members';
import type { Role } from '@domain/vocabulary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type Option, PickerSheet } from '../../../components/ui';
import { useMember } from '../../../hooks/useSession';
import { joinFacts } from '../../../utils';
import { roleOptions } from '../roleOptions';
import { teamsToJoin } from '../teamsToJoin';
import { useMemberActions } from '../useMemberActions';
import { type MemberAction, MemberMenu } from './MemberMenu';

interface Props {
  member: Member;
  isMenuOpen: boolean;
  onCloseMenu: () => void;
}

/** A member's menu, and the choice or question that follows each of its rows. */
export function QuickActions({ member, isMenuOpen, onCloseMenu }: Props) {
  const { t } = useTranslation();
  const actions = useMemberActions(member);
  const isMe = useMember().id === member.id;
  const [asking, setAsking] = useState<MemberAction>();
  const [myNewRole, setMyNewRole] = useState<Option<Role>>();
  const stopAsking = () => setAsking(undefined);
  const teams = member.teams.map(team => team.name).join(', ');

  function start(action: MemberAction) {
    onCloseMenu();
    if (action === 'resend' || action === 'reactivate') {
      actions[action]();
    } else {
      setAsking(action);
    }
  }

  function confirm(action: 'deactivate' | 'revoke') {
    stopAsking();
    actions[action]();
  }

  function chooseRole([role]: Option<Role>[]) {
    if (role && role.value !== member.role) {
      (isMe ? setMyNewRole : actions.changeRole)(role);
    }
  }

  function stepDown() {
    setMyNewRole(undefined);
    if (myNewRole) {
      actions.changeRole(myNewRole);
    }
  }

  return (
    <>
      <MemberMenu member={member} visible={isMenuOpen} onChoose={start} onClose={onCloseMenu} />
      <PickerSheet
        visible={asking === 'changeRole'}
        title={t('members.actions.changeRole')}
        subtitle={member.displayName}
        options={roleOptions()}
        chosen={roleOptions().filter(option => option.value === member.role)}
        onChoose={chooseRole}
        onClose={stopAsking}
      />
      <PickerSheet
        visible={asking === 'addToTeam'}
        title={t('members.actions.addToTeam')}
        subtitle={joinFacts(member.displayName, teams && t('members.actions.inTeams', { teams }))}
        options={teamsToJoin(member)}
        chosen={[]}
        onChoose={([team]) => team && actions.addToTeam(team)}
        onClose={stopAsking}
      />
      <Dialog
        destructive
        visible={asking === 'deactivate'}
        title={t('members.actions.deactivateTitle', { name: member.displayName })}
        message={t('members.actions.deactivateMessage')}
        confirmLabel={t('members.actions.deactivate')}
        onConfirm={() => confirm('deactivate')}
        onCancel={stopAsking}
      />
      <Dialog
        destructive
        visible={asking === 'revoke'}
        title={t('members.actions.revokeTitle')}
        message={t('members.actions.revokeMessage', { email: member.email })}
        confirmLabel={t('members.actions.revokeConfirm')}
        onConfirm={() => confirm('revoke')}
        onCancel={stopAsking}
      />
      <Dialog
        destructive
        visible={!!myNewRole}
        title={t('members.actions.stepDownTitle')}
        message={t('members.actions.stepDownMessage')}
        confirmLabel={t('members.actions.stepDown')}
        onConfirm={stepDown}
        onCancel={() => setMyNewRole(undefined)}
      />
    </>
  );
}
