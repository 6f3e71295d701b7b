import type { NewSensor } from '@domain/api/sensors';
import { foldCase } from '@domain/fold-case';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, Suggestions, TextField } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';

interface Props {
  form: UseFormReturn<NewSensor>;
  hasReadings: boolean;
}

const USUAL = [
  ['temperature', ['°C', '°F']],
  ['humidity', ['%']],
  ['pressure', ['Pa', 'kPa', 'bar', 'psi']],
  ['co2', ['ppm']],
  ['level', ['cm', '%']],
] as const;

/** Offers usual metrics and then their units, since "°" is hard to find on a phone's keyboard. */
export function MetricFields({ form: { control, setValue }, hasReadings }: Props) {
  const { t } = useTranslation();
  const [metric, unit] = useWatch({ control, name: ['metric', 'unit'] });
  const usual = USUAL.map(([name, units]) => ({ name: t(`sensors.metrics.${name}`), units }));
  const units = usual.find(({ name }) => foldCase(name) === foldCase(metric))?.units ?? [];
  const suggestions = !(metric && unit) && (
    <Suggestions
      words={metric ? units : usual.map(({ name }) => name)}
      onChoose={word =>
        setValue(metric ? 'unit' : 'metric', word, { shouldDirty: true, shouldValidate: true })
      }
    />
  );
  const isUnderMetric = useIsCramped() && !metric;

  return (
    <>
      <FieldRow>
        <TextField required control={control} name="metric" label={t('sensors.form.metric')} />
        {isUnderMetric && suggestions}
        <TextField
          required
          control={control}
          name="unit"
          label={t('sensors.form.unit')}
          disabled={hasReadings}
          hint={hasReadings ? t('sensors.form.unitFixed') : undefined}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldRow>
      {!isUnderMetric && suggestions}
    </>
  );
}
