import { organizationEditSchema } from '@domain/api/organizations';
import { useTranslation } from 'react-i18next';
import { useEditOrganization } from '../../api/settings';
import { Building2Icon } from '../../components/icons';
import { TimeZoneField } from '../../components/pickers';
import { FormScreen, FormSection, TextField, useZodForm } from '../../components/ui';
import { useOrganization } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';

export function OrganizationFormScreen() {
  const { t } = useTranslation();
  const { id, name, timeZone } = useOrganization();
  const { reloadAccount } = useSessionActions();
  const [editOrganization] = useEditOrganization();
  const form = useZodForm(organizationEditSchema, { name, timeZone });

  return (
    <FormScreen
      title={t('settings.organization.title')}
      form={form}
      onSubmit={edit => editOrganization({ ...edit, id }).then(() => reloadAccount())}
    >
      <FormSection>
        <TextField
          required
          control={form.control}
          name="name"
          label={t('settings.organization.name')}
          icon={Building2Icon}
          autoCapitalize="words"
        />
        <TimeZoneField
          control={form.control}
          name="timeZone"
          label={t('settings.organization.timeZone')}
          hint={t('settings.organization.timeZoneHint')}
        />
      </FormSection>
    </FormScreen>
  );
}
