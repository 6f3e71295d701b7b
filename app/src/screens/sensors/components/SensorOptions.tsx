import type { NewSensor } from '@domain/api/sensors';
import { MINUTE } from '@domain/durations';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FieldRow, FormSection, NumberField, SwitchField } from '../../../components/ui';
import { formatDuration, joinFacts } from '../../../utils';

interface Props {
  control: Control<NewSensor>;
}

export function SensorOptions({ control }: Props) {
  const { t } = useTranslation();
  const [minutes, reportsOnChange, readByHand] = useWatch({
    control,
    name: ['offlineAfterMinutes', 'reportsOnChange', 'readByHand'],
  });
  const summary = joinFacts(
    !readByHand &&
      !!minutes &&
      t('sensors.form.offlineSummary', { limit: formatDuration(minutes * MINUTE) }),
    reportsOnChange && t('sensors.form.reportsOnChange'),
  );

  return (
    <FormSection title={t('sensors.form.options')} fold="closed" summary={summary}>
      {!readByHand && (
        <NumberField
          required
          whole
          control={control}
          name="offlineAfterMinutes"
          label={t('sensors.form.offlineAfter')}
          suffix={t('common.minutes')}
          hint={t('sensors.form.offlineHint')}
        />
      )}
      <SwitchField
        control={control}
        name="reportsOnChange"
        label={t('sensors.form.reportsOnChange')}
        hint={t('sensors.form.reportsOnChangeHint')}
      />
      <Field hint={t('sensors.form.validHint')}>
        <FieldRow>
          <NumberField control={control} name="validMin" label={t('sensors.form.validMin')} />
          <NumberField control={control} name="validMax" label={t('sensors.form.validMax')} />
        </FieldRow>
      </Field>
    </FormSection>
  );
}
