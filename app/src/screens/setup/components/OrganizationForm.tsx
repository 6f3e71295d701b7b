import { displayName, newOrganizationSchema } from '@domain/api/organizations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateOrganization } from '../../../api/account';
import { ArrowRightIcon, Building2Icon } from '../../../components/icons';
import { phoneTimeZone, TimeZoneField } from '../../../components/pickers';
import { Button, FormSection, TextField, useSubmit, useZodForm } from '../../../components/ui';
import { useSessionActions } from '../../../hooks/useSessionActions';
import { newId } from '../../../services/newId';
import { YourNameField } from './YourNameField';

const schema = newOrganizationSchema.omit({ id: true }).extend({ displayName });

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
        <TextField
          required
          control={form.control}
          name="name"
          label={t('onboarding.create.name')}
          icon={Building2Icon}
          autoCapitalize="words"
        />
        <TimeZoneField
          control={form.control}
          name="timeZone"
          label={t('onboarding.create.timeZone')}
          hint={t('onboarding.create.timeZoneHint')}
        />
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
