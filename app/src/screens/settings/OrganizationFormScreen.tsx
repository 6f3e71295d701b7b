import { type OrganizationEdit, organizationEditSchema } from '@domain/api/organizations';
import { useTranslation } from 'react-i18next';
import { useEditOrganization } from '../../api/settings';
import { OrganizationFields, pickedTimeZone } from '../../components/pickers';
import { FormScreen, FormSection, useZodForm } from '../../components/ui';
import { useChangedFields } from '../../hooks/useChangedFields';
import { useOrganization } from '../../hooks/useSession';
import { useSessionActions } from '../../hooks/useSessionActions';

const schema = organizationEditSchema.extend({ timeZone: pickedTimeZone });

export function OrganizationFormScreen() {
  const { t } = useTranslation();
  const { id, name, timeZone } = useOrganization();
  const { reloadAccount } = useSessionActions();
  const [editOrganization] = useEditOrganization();
  const form = useZodForm(schema, { name, timeZone });
  const changedFields = useChangedFields<OrganizationEdit>();

  async function save(values: OrganizationEdit) {
    await editOrganization({ ...changedFields(values, form.formState.defaultValues ?? {}), id });
    await reloadAccount();
  }

  return (
    <FormScreen title={t('settings.organization.title')} form={form} onSubmit={save}>
      <FormSection>
        <OrganizationFields control={form.control} />
      </FormSection>
    </FormScreen>
  );
}
