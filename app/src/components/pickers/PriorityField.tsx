import { priorities } from '@domain/vocabulary';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, enumOptions, type FieldProps } from '../ui';

export function PriorityField<Values extends FieldValues, Output>(
  field: Omit<FieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      {...field}
      label={t('workOrders.fields.priority')}
      options={enumOptions('priority', priorities)}
    />
  );
}
