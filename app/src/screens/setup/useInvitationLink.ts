import { useTranslation } from 'react-i18next';
import { showFailure, showToast } from '../../components/ui';
import { useJoinLink } from '../../hooks/useJoinLink';
import { useServerUrl } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';

/** Follows an invitation's link for someone who is already signed in. */
export function useInvitationLink(onFound: (invitationId: string) => void) {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const { reloadAccount } = useSessionActions();

  async function findInvitation() {
    try {
      const { email, invitations } = await reloadAccount();
      const invitation = invitations.find(({ status }) => status === 'pending') ?? invitations[0];
      if (invitation) {
        onFound(invitation.id);
      } else {
        showToast({
          tone: 'brand',
          title: t('signIn.join.noneTitle', { email }),
          message: t('signIn.join.noneMessage'),
        });
      }
    } catch (error) {
      showFailure(error, findInvitation, t('onboarding.waiting.checkFailed'));
    }
  }

  useJoinLink(server => {
    if (server === serverUrl) {
      findInvitation();
    } else {
      showToast({
        tone: 'warning',
        title: t('signIn.join.elsewhereTitle'),
        message: t('signIn.join.elsewhereMessage', { server }),
      });
    }
  });
}
