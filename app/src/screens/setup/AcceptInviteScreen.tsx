import { useTranslation } from 'react-i18next';
import { MailOpenIcon } from '../../components/icons';
import { DetailHeader, EmptyState, OfflineBanner, Screen, ScrollBody } from '../../components/ui';
import { useAccount } from '../../hooks/useSession';
import { useWhenFocused } from '../../hooks/useWhenFocused';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ClosedInvitation } from './components/ClosedInvitation';
import { InvitationForm } from './components/InvitationForm';

/** An invitation to a further organisation. Accepting it switches the app to that one. */
export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>) {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const whenFocused = useWhenFocused();
  const invitation = useAccount()?.invitations.find(({ id }) => id === route.params.id);

  return (
    <Screen>
      <DetailHeader title={t('onboarding.invite.header')} />
      <OfflineBanner />
      <ScrollBody>
        {!invitation ? (
          <EmptyState
            icon={MailOpenIcon}
            title={t('onboarding.invite.answeredTitle')}
            message={t('onboarding.invite.answeredMessage')}
          />
        ) : invitation.status === 'pending' ? (
          <InvitationForm invitation={invitation} onDeclined={() => whenFocused(goBack)} />
        ) : (
          <ClosedInvitation invitation={invitation} onBack={goBack} />
        )}
      </ScrollBody>
    </Screen>
  );
}
