import { profileEditSchema } from '@domain/api/members';
import { useTranslation } from 'react-i18next';
import { useEditProfile } from '../../api/settings';
import { UserRoundIcon } from '../../components/icons';
import { FormScreen, FormSection, TextField, useZodForm } from '../../components/ui';
import { useMember } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';

export function ProfileFormScreen() {
  const { t } = useTranslation();
  const { displayName, email, organization } = useMember();
  const { reloadAccount } = useSessionActions();
  const [editProfile] = useEditProfile();
  const form = useZodForm(profileEditSchema, { displayName });

  return (
    <FormScreen
      title={t('settings.profile.title')}
      subtitle={email}
      form={form}
      onSubmit={edit => editProfile(edit).then(() => reloadAccount())}
    >
      <FormSection>
        <TextField
          required
          control={form.control}
          name="displayName"
          label={t('settings.profile.name')}
          hint={t('settings.profile.nameHint', { organization: organization.name })}
          icon={UserRoundIcon}
          autoCapitalize="words"
          autoComplete="name"
        />
      </FormSection>
    </FormScreen>
  );
}
