import { displayName, newOrganizationSchema } from '@domain/api/organizations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateOrganization } from '../../../api/account';
import { ArrowRightIcon } from '../../../components/icons';
import { OrganizationFields, phoneTimeZone, pickedTimeZone } from '../../../components/pickers';
import { Button, FormSection, useSubmit, useZodForm } from '../../../components/ui';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { newId } from '../../../services/newId';
import { YourNameField } from './YourNameField';

const schema = newOrganizationSchema
  .omit({ id: true })
  .extend({ displayName, timeZone: pickedTimeZone });

export function OrganizationForm() {
  const { t } = useTranslation();
  const { reloadAccount } = useSessionActions();
  const [create] = useCreateOrganization();
  const [id] = useState(newId);
  const form = useZodForm(schema, { name: '', timeZone: phoneTimeZone(), displayName: '' });
  const { submit, isSubmitting } = useSubmit(form, async values => {
    await create({ id, ...values });
    await reloadAccount(id);
  });

  return (
    <>
      <FormSection>
        <OrganizationFields control={form.control} />
        <YourNameField control={form.control} name="displayName" />
      </FormSection>
      <Button
        label={t('onboarding.create.submit')}
        trailingIcon={ArrowRightIcon}
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
