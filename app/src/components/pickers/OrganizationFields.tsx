import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Building2Icon } from '../icons';
import { TextField } from '../ui';
import { TimeZoneField } from './TimeZoneField';

export function OrganizationFields<Values extends { name?: string; timeZone?: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        required
        control={control}
        name={'name' as FieldPath<Values>}
        label={t('settings.organization.name')}
        icon={Building2Icon}
        autoCapitalize="words"
      />
      <TimeZoneField
        control={control}
        name={'timeZone' as FieldPath<Values>}
        label={t('settings.organization.timeZone')}
        hint={t('settings.organization.timeZoneHint')}
      />
    </>
  );
}
