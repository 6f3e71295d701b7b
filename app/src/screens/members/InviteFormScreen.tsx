import { skipToken } from '@reduxjs/toolkit/query/react';
import { INVITATION_DAYS, type NewInvitation, newInvitationSchema } from '@domain/api/invitations';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isRefusal } from '../../api/ApiError';
import { useInvite } from '../../api/invitations';
import { useMembers } from '../../api/members';
import { MailIcon, UserRoundIcon, UsersRoundIcon } from '../../components/icons';
import { teamOptions } from '../../components/pickers';
import {
  ChoiceField,
  Footnote,
  FormScreen,
  FormSection,
  PickerField,
  TextField,
  useZodForm,
} from '../../components/ui';
import { useContentId } from '../../hooks/useContentId';
import { useOrganization } from '../../hooks/useSession';
import { useWhenFocused } from '../../hooks/useWhenFocused';
import { enumLabel } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinFacts } from '../../utils';
import { KnownAddressOffer } from './components/KnownAddressOffer';
import { roleOptions } from './roleOptions';
import { showInvitationSent } from './showInvitationSent';

const formSchema = newInvitationSchema.extend({
  displayName: z
    .string()
    .trim()
    .transform(name => name || undefined)
    .pipe(newInvitationSchema.shape.displayName),
});

export function InviteFormScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const whenFocused = useWhenFocused();
  const organization = useOrganization();
  const [invite] = useInvite();
  const form = useZodForm(formSchema, {
    email: '',
    displayName: '',
    role: 'technician',
    teamIds: [],
  });
  const { control } = form;
  const [email, role] = useWatch({ control, name: ['email', 'role'] });

  const idOf = useContentId();
  const [refusedAddress, setRefusedAddress] = useState<string>();
  const isRefused = refusedAddress === email.trim().toLowerCase();
  const holder = useMembers(
    isRefused ? { q: refusedAddress, status: ['invited', 'deactivated'] } : skipToken,
  ).items.find(member => member.email === refusedAddress);

  // The form is emptied first, so that it closes without asking about its contents.
  const [isSettled, setSettled] = useState(false);
  const { isDirty } = form.formState;
  useEffect(() => {
    if (isSettled && !isDirty) {
      whenFocused(navigation.goBack);
    }
  }, [isSettled, isDirty, navigation, whenFocused]);

  function settle() {
    form.reset();
    setSettled(true);
  }

  async function send(invitation: NewInvitation) {
    try {
      showInvitationSent(await invite({ ...invitation, id: idOf(invitation) }));
    } catch (error) {
      setRefusedAddress(isRefusal(error, 422) ? invitation.email : undefined);
      throw error;
    }
  }

  return (
    <FormScreen
      creating
      title={t('members.invite.title')}
      subtitle={organization.name}
      form={form}
      onSubmit={send}
      submitLabel={t('members.invite.send')}
      footerNote={<Footnote>{t('members.invite.lifetime', { count: INVITATION_DAYS })}</Footnote>}
    >
      <FormSection>
        <TextField
          required
          control={control}
          name="email"
          label={t('members.invite.email')}
          icon={MailIcon}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        {!holder && (
          <TextField
            control={control}
            name="displayName"
            label={t('members.invite.name')}
            hint={t('members.invite.nameHint')}
            icon={UserRoundIcon}
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      </FormSection>
      {holder ? (
        <KnownAddressOffer member={holder} onDone={settle} />
      ) : (
        <FormSection>
          <ChoiceField
            required
            control={control}
            name="role"
            label={t('members.role')}
            hint={joinFacts(enumLabel('role', role), t(`members.roles.${role}`))}
            options={roleOptions()}
          />
          <PickerField
            multiple
            control={control}
            name="teamIds"
            label={t('members.invite.teams')}
            placeholder={t('members.invite.noTeams')}
            icon={UsersRoundIcon}
            options={teamOptions}
          />
        </FormSection>
      )}
    </FormScreen>
  );
}
