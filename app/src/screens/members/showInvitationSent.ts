import type { Invitation } from '@domain/api/invitations';
import { showToast } from '../../components/ui';
import { i18next } from '../../i18n';

export function showInvitationSent({ canMail, email }: Invitation): void {
  const { t } = i18next;
  showToast(
    canMail
      ? { tone: 'success', title: t('members.invite.sent'), message: email }
      : {
          tone: 'warning',
          title: t('members.invite.notMailed'),
          message: t('members.invite.notMailedMessage', { email }),
        },
  );
}
