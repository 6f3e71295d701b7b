import type { ReceivedInvitation } from '@domain/api/accounts';
import { useTranslation } from 'react-i18next';
import { BanIcon, ChevronLeftIcon, ClockAlertIcon } from '../../../components/icons';
import { Card, EmptyState } from '../../../components/ui';

interface Props {
  invitation: ReceivedInvitation;
  onBack: () => void;
}

export function ClosedInvitation({ invitation, onBack }: Props) {
  const { t } = useTranslation();
  const reason = invitation.status === 'expired' ? 'expired' : 'revoked';
  return (
    <Card rows>
      <EmptyState
        tone="danger"
        icon={reason === 'expired' ? ClockAlertIcon : BanIcon}
        title={t(`onboarding.invite.${reason}Title`)}
        message={t(`onboarding.invite.${reason}Message`, {
          name: invitation.invitedByName,
          organization: invitation.organizationName,
        })}
        action={{ label: t('common.back'), icon: ChevronLeftIcon, onPress: onBack }}
      />
    </Card>
  );
}
