import type { ReceivedInvitation } from '@domain/api/accounts';
import { displayName } from '@domain/api/organizations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAcceptInvitation, useDeclineInvitation } from '../../../api/account';
import { isRefusal } from '../../../api/ApiError';
import { Building2Icon, CheckIcon } from '../../../components/icons';
import {
  attempt,
  Button,
  Dialog,
  Divider,
  Fact,
  FactGrid,
  FormSection,
  IconTile,
  Row,
  Titles,
  useSubmit,
  useZodForm,
} from '../../../components/ui';
import { useMemberships } from '../../../hooks/useSession';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { enumLabel } from '../../../i18n';
import { YourNameField } from './YourNameField';

interface Props {
  invitation: ReceivedInvitation;
  onDeclined?: () => void;
}

const schema = z.object({ displayName });

/** An invitation that closed while on screen is no failed save: reloading shows what became of it. */
function unlessClosed(error: unknown) {
  if (!isRefusal(error, 409, 410)) {
    throw error;
  }
}

export function InvitationForm({ invitation, onDeclined }: Props) {
  const { id, orgId, organizationName, invitedByName, role, teamNames } = invitation;
  const { t } = useTranslation();
  const { reloadAccount } = useSessionActions();
  const [accept] = useAcceptInvitation();
  const [decline, { isSaving: isDeclining }] = useDeclineInvitation();
  const [isAsking, setAsking] = useState(false);

  const form = useZodForm(schema, { displayName: useMemberships()[0]?.displayName ?? '' });
  const { submit, isSubmitting } = useSubmit(form, async values => {
    const joined = await accept({ id, ...values }).then(() => orgId, unlessClosed);
    await reloadAccount(joined ?? undefined);
  });

  function confirmDecline() {
    setAsking(false);
    attempt(async () => {
      await decline(id).catch(unlessClosed);
      await reloadAccount();
      onDeclined?.();
    });
  }

  return (
    <>
      <FormSection>
        <Row gap="md">
          <IconTile icon={Building2Icon} size={46} />
          <Titles
            title={organizationName}
            subtitle={t('onboarding.invite.from', { name: invitedByName })}
          />
        </Row>
        <FactGrid>
          <Fact label={t('onboarding.invite.role')}>{enumLabel('role', role)}</Fact>
          <Fact label={t('onboarding.invite.team', { count: teamNames.length })}>
            {teamNames.join(', ')}
          </Fact>
        </FactGrid>
        <Divider />
        <YourNameField control={form.control} name="displayName" />
      </FormSection>
      <Row gap="md" align="stretch">
        <Button
          grow={1}
          variant="glass"
          label={t('onboarding.invite.decline')}
          loading={isDeclining}
          disabled={isSubmitting}
          onPress={() => setAsking(true)}
        />
        <Button
          grow={3}
          icon={CheckIcon}
          label={t('onboarding.invite.accept')}
          loading={isSubmitting}
          disabled={isDeclining}
          onPress={submit}
        />
      </Row>
      <Dialog
        destructive
        visible={isAsking}
        title={t('onboarding.invite.declineTitle')}
        message={t('onboarding.invite.declineMessage', { organization: organizationName })}
        confirmLabel={t('onboarding.invite.declineConfirm')}
        onConfirm={confirmDecline}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
