import type { NewRule, RuleScope } from '@domain/api/rules';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { metricIcon } from '../../../components/icons';
import { sensorOptions } from '../../../components/pickers';
import { PickerBox, PickerSheet, Row, Switch, Titles, useField } from '../../../components/ui';
import { useHeld } from '../../../hooks/useHeld';
import type { Scope } from './useScope';

interface Props {
  form: UseFormReturn<NewRule>;
  scope: Scope;
}

const NAMES = ['sensorId', 'assetId', 'metric'] as const;

/** A sensor, which a switch widens to all the sensors of its metric on its asset. */
export function ScopeField({ form, scope }: Props) {
  const { t } = useTranslation();
  const { control } = form;
  const [open, setOpen] = useState(false);
  const { field, error } = useField({ control, name: 'sensorId' });
  const assetError = useField({ control, name: 'assetId' }).error;
  const metricError = useField({ control, name: 'metric' }).error;

  const lastPickedId = useHeld(field.value ?? undefined);
  const sensor = scope.sensors.find(({ id }) => id === lastPickedId) ?? scope.sensors[0];
  const metric = scope.metric ?? sensor?.metric ?? '';
  const wholeMetric = t('workflows.form.wholeMetric', { metric });
  const sensorName = sensor?.name ?? (field.value ? '…' : '');

  function choose(chosen: RuleScope) {
    NAMES.forEach(name => form.setValue(name, chosen[name] ?? null, { shouldDirty: true }));
    form.clearErrors(NAMES);
  }

  return (
    <>
      <PickerBox
        required
        label={t('workflows.form.sensor')}
        error={error ?? assetError ?? metricError}
        icon={metricIcon(metric)}
        text={scope.metric ? wholeMetric : sensorName}
        detail={sensor?.assetName ?? scope.asset?.name}
        onPress={() => setOpen(true)}
      />
      {sensor && (
        <Row gap="md">
          <Titles
            variant="label"
            title={wholeMetric}
            subtitle={t('workflows.form.wholeMetricHint')}
          />
          <Switch
            label={wholeMetric}
            value={!!scope.metric}
            onChange={all =>
              choose(all ? { assetId: sensor.assetId, metric } : { sensorId: sensor.id })
            }
          />
        </Row>
      )}
      <PickerSheet
        visible={open}
        title={t('workflows.form.sensor')}
        options={sensorOptions}
        chosen={scope.sensors.map(({ id, name }) => ({ value: id, label: name }))}
        onChoose={([option]) => choose({ sensorId: option?.value })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
