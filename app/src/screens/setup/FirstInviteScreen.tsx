import type { ReceivedInvitation } from '@domain/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, OptionRow } from '../../components/ui';
import { InvitationForm } from './components/InvitationForm';
import { SetupFrame } from './components/SetupFrame';

interface Props {
  invitations: ReceivedInvitation[];
}

/** Accept Invite, for someone who belongs to no organisation yet. */
export function FirstInviteScreen({ invitations }: Props) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = invitations.find(({ id }) => id === chosenId) ?? invitations[0];

  return (
    <SetupFrame title={t('onboarding.invite.title')} subtitle={t('onboarding.invite.subtitle')}>
      {invitations.length > 1 && (
        <Card>
          {invitations.map(({ id, organizationName }) => (
            <OptionRow
              key={id}
              label={organizationName}
              checked={id === chosen?.id}
              onPress={() => setChosenId(id)}
            />
          ))}
        </Card>
      )}
      {chosen && <InvitationForm invitation={chosen} />}
    </SetupFrame>
  );
}
