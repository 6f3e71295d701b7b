import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { UserRoundIcon } from '../../../components/icons';
import { TextField, type FieldProps } from '../../../components/ui';

export function YourNameField<Values extends FieldValues, Output>(
  field: Omit<FieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      required
      label={t('onboarding.yourName')}
      hint={t('onboarding.yourNameHint')}
      icon={UserRoundIcon}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
