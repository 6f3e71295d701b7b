import { organizationEditSchema } from '@domain/api/organizations';
import { useTranslation } from 'react-i18next';
import { useEditOrganization } from '../../api/settings';
import { OrganizationFields, pickedTimeZone } from '../../components/pickers';
import { FormScreen, FormSection, useZodForm } from '../../components/ui';
import { useOrganization } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';

const schema = organizationEditSchema.extend({ timeZone: pickedTimeZone });

export function OrganizationFormScreen() {
  const { t } = useTranslation();
  const { id, name, timeZone } = useOrganization();
  const { reloadAccount } = useSessionActions();
  const [editOrganization] = useEditOrganization();
  const form = useZodForm(schema, { name, timeZone });

  return (
    <FormScreen
      title={t('settings.organization.title')}
      form={form}
      onSubmit={edit => editOrganization({ ...edit, id }).then(() => reloadAccount())}
    >
      <FormSection>
        <OrganizationFields control={form.control} />
      </FormSection>
    </FormScreen>
  );
}
