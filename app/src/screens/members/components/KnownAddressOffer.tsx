import type { Member } from '@domain/api/members';
import { useTranslation } from 'react-i18next';
import { RotateCcwIcon, SendIcon } from '../../../components/icons';
import { Button, Card, Text } from '../../../components/ui';
import { describeRoleAndTeams } from '../../../utils';
import { useMemberActions } from '../useMemberActions';
import { MemberSummary } from './MemberSummary';

interface Props {
  /** Invited or deactivated. */
  member: Member;
  onDone: () => void;
}

/** What to do instead of inviting someone a second time. */
export function KnownAddressOffer({ member, onDone }: Props) {
  const { t } = useTranslation();
  const { resend, reactivate, isResending } = useMemberActions(member, onDone);
  return (
    <Card>
      <MemberSummary member={member} />
      <Text variant="meta" color="secondary">
        {t('members.invite.keeps', { place: describeRoleAndTeams(member) })}
      </Text>
      {member.invitation ? (
        <Button
          size="small"
          icon={SendIcon}
          label={t('members.actions.resend')}
          loading={isResending}
          onPress={resend}
        />
      ) : (
        <Button
          size="small"
          icon={RotateCcwIcon}
          label={t('members.actions.reactivate')}
          onPress={reactivate}
        />
      )}
    </Card>
  );
}
