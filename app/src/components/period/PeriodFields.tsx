import type { DayRange } from '@domain/api/day-range';
import { isEqual } from 'es-toolkit';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTime } from '../../hooks/useTime';
import { ChoiceField, DateTimeField, FieldRow } from '../ui';
import { periodPresets } from './presets';

interface Props {
  form: UseFormReturn<DayRange>;
  timeZone?: string;
  onPreset?: () => void;
}

export function PeriodFields({ form: { control, reset }, timeZone, onPreset }: Props) {
  const { t } = useTranslation();
  const presets = Object.values(periodPresets(useTime(timeZone)));
  const chosen = useWatch({ control });
  const choice = useForm({
    values: { preset: presets.findIndex(({ range }) => isEqual(range, chosen)) },
  });

  return (
    <>
      <ChoiceField
        control={choice.control}
        name="preset"
        label={t('period.shortcuts')}
        options={presets.map(({ label }, value) => ({ label, value }))}
        onChosen={index => {
          reset(presets[index]?.range);
          onPreset?.();
        }}
      />
      <FieldRow>
        {(['from', 'to'] as const).map(name => (
          <DateTimeField
            required
            dayOnly
            key={name}
            control={control}
            name={name}
            label={t(`period.${name}`)}
            timeZone={timeZone}
          />
        ))}
      </FieldRow>
    </>
  );
}
