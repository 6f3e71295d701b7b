import type { NewRule } from '@domain/api/rules';
import { comparators } from '@domain/vocabulary';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  enumOptions,
  FieldRow,
  FormSection,
  NumberField,
} from '../../../components/ui';
import { ScopeField } from './ScopeField';
import type { Scope } from './useScope';

interface Props {
  form: UseFormReturn<NewRule>;
  scope: Scope;
}

const SYMBOLS = { gt: '>', gte: '≥', lt: '<', lte: '≤' };

export function ConditionSection({ form, scope }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const options = enumOptions('comparator', comparators).map(option => ({
    ...option,
    symbol: SYMBOLS[option.value],
  }));

  return (
    <FormSection title={t('workflows.form.condition')}>
      <ScopeField form={form} scope={scope} />
      <ChoiceField
        required
        control={control}
        name="comparator"
        label={t('workflows.form.comparator')}
        options={options}
      />
      <FieldRow>
        <NumberField
          required
          control={control}
          name="threshold"
          label={t('workflows.form.threshold')}
          suffix={scope.sensors[0]?.unit}
        />
        <NumberField
          required
          whole
          control={control}
          name="sustainMinutes"
          label={t('workflows.form.sustain')}
          suffix={t('common.minutes')}
        />
      </FieldRow>
    </FormSection>
  );
}
