import { MOST_INVITATION_SENDS } from '@domain/api/invitations';
import type { Member } from '@domain/api/members';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BanIcon,
  RotateCcwIcon,
  SendIcon,
  ShieldUserIcon,
  UsersRoundIcon,
} from '../../../components/icons';
import { Divided, Divider, MenuRow, Sheet } from '../../../components/ui';
import { enumLabel } from '../../../i18n';
import { MemberSummary } from './MemberSummary';

export type MemberAction =
  'resend' | 'changeRole' | 'addToTeam' | 'revoke' | 'deactivate' | 'reactivate';

interface Props {
  member: Member;
  visible: boolean;
  onChoose: (action: MemberAction) => void;
  onClose: () => void;
}

export function MemberMenu({ member, visible, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { invitation, status } = member;
  const isSpent = !!invitation && invitation.sentCount >= MOST_INVITATION_SENDS;
  const rowFor = (action: MemberAction) => ({
    label: t(`members.actions.${action}`),
    onPress: () => onChoose(action),
  });

  return (
    <Sheet
      visible={visible}
      title={member.displayName}
      header={<MemberSummary member={member} />}
      onClose={onClose}
    >
      <View>
        <Divider />
        <Divided>
          {invitation && (
            <MenuRow
              {...rowFor('resend')}
              icon={SendIcon}
              detail={isSpent ? t('members.actions.noSendsLeft') : undefined}
              value={t('members.actions.sends', {
                count: invitation.sentCount,
                most: MOST_INVITATION_SENDS,
              })}
              disabled={isSpent}
            />
          )}
          <MenuRow
            {...rowFor('changeRole')}
            opens
            icon={ShieldUserIcon}
            value={enumLabel('role', member.role)}
          />
          {status !== 'deactivated' && (
            <MenuRow {...rowFor('addToTeam')} opens icon={UsersRoundIcon} />
          )}
          {status === 'invited' && <MenuRow {...rowFor('revoke')} destructive icon={BanIcon} />}
          {status === 'active' && <MenuRow {...rowFor('deactivate')} destructive icon={BanIcon} />}
          {status === 'deactivated' && <MenuRow {...rowFor('reactivate')} icon={RotateCcwIcon} />}
        </Divided>
      </View>
    </Sheet>
  );
}
