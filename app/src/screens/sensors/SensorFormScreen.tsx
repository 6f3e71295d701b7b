import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Asset } from '@domain/api/assets';
import {
  DEFAULT_OFFLINE_MINUTES,
  type NewSensor,
  newSensorSchema,
  type Sensor,
} from '@domain/api/sensors';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsset, useAssets } from '../../api/assets';
import { useAdoptHeardReading } from '../../api/heardDevices';
import { useCreateSensor, useEditSensor, useSensor } from '../../api/sensors';
import { WrenchIcon } from '../../components/icons';
import { assetOptions } from '../../components/pickers';
import { ArchiveButton } from '../../components/records';
import {
  attempt,
  FormScreen,
  FormSection,
  knownOption,
  PickerField,
  SwitchField,
  TextField,
  Unloaded,
} from '../../components/ui';
import { useOnly } from '../../hooks/useOnly';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useSuggested } from '../../hooks/useSuggested';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MetricFields } from './components/MetricFields';
import { SensorOptions } from './components/SensorOptions';

export function SensorFormScreen({ route }: ScreenProps<'SensorForm'>) {
  const { t } = useTranslation();
  const { id, start = {}, wasHeard } = route.params ?? {};
  const sensor = useSensor(id ?? skipToken);
  const asset = useAsset(start.assetId ?? skipToken);
  if (id && !sensor.data) {
    return <Unloaded title={t('sensors.detail.edit')} query={sensor} />;
  }
  return <SensorForm sensor={sensor.data} start={start} asset={asset.data} wasHeard={wasHeard} />;
}

interface Props {
  sensor?: Sensor;
  start: Partial<NewSensor>;
  asset?: Asset;
  wasHeard?: boolean;
}

const BLANK = {
  assetId: '',
  name: '',
  metric: '',
  unit: '',
  readByHand: false,
  externalDeviceId: '',
  offlineAfterMinutes: DEFAULT_OFFLINE_MINUTES,
  reportsOnChange: false,
  validMin: null,
  validMax: null,
};

function SensorForm({ sensor, start, asset, wasHeard }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [create] = useCreateSensor();
  const [edit] = useEditSensor();
  const [adopt] = useAdoptHeardReading();
  const { form, control, save } = useRecordForm({
    schema: newSensorSchema,
    record: sensor,
    blank: { ...BLANK, ...start },
    create,
    edit,
  });
  const readByHand = useWatch({ control, name: 'readByHand' });
  const needsAsset = !sensor && !start.assetId;
  const onlyAsset = useOnly(useAssets, needsAsset);
  useSuggested(form, 'assetId', needsAsset && (onlyAsset?.id ?? ''));

  function showCreated({ id }: Sensor) {
    if (wasHeard) {
      attempt(() => adopt(id));
    }
    navigation.replace('SensorDetail', { id });
  }

  return (
    <FormScreen
      title={t(sensor ? 'sensors.detail.edit' : 'sensors.form.newTitle')}
      subtitle={sensor?.name}
      creating={!sensor}
      form={form}
      onSubmit={save}
      onSaved={sensor ? undefined : showCreated}
    >
      <FormSection>
        <PickerField
          required
          control={control}
          name="assetId"
          label={t('sensors.form.asset')}
          icon={WrenchIcon}
          options={assetOptions}
          known={[
            knownOption(sensor?.assetId, sensor?.assetName),
            knownOption(asset?.id, asset?.name),
            knownOption(onlyAsset?.id, onlyAsset?.name),
          ]}
        />
        <TextField required control={control} name="name" label={t('sensors.form.name')} />
        <MetricFields form={form} hasReadings={!!sensor?.lastReadingAt} />
        {!wasHeard && (
          <SwitchField
            control={control}
            name="readByHand"
            label={t('manualReadings.readByHand')}
            hint={t('manualReadings.readByHandHint')}
          />
        )}
        {!readByHand && (
          <TextField
            required
            control={control}
            name="externalDeviceId"
            label={t('sensors.form.deviceId')}
            hint={t('sensors.form.deviceIdHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </FormSection>
      <SensorOptions control={control} />
      {sensor && (
        <ArchiveButton
          label={t('sensors.form.archive')}
          question={t('archive.question', { name: sensor.name })}
          consequence={t('sensors.form.archiveConsequence')}
          archive={() => edit({ id: sensor.id, archived: true })}
        />
      )}
    </FormScreen>
  );
}
