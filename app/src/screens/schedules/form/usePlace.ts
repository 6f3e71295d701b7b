import { skipToken } from '@reduxjs/toolkit/query/react';
import { useWatch } from 'react-hook-form';
import { useAsset } from '../../../api/assets';
import { useSensor } from '../../../api/sensors';
import { useSite } from '../../../api/sites';
import { knownOption } from '../../../components/ui';
import type { ScheduleForm } from './scheduleForm';

export type Place = ReturnType<typeof usePlace>;

/** What is known of the sensor, asset and site that the form holds. A counter's asset is its sensor's. */
export function usePlace(control: ScheduleForm['control']) {
  const [basis, sensorId, pickedAssetId, siteId] = useWatch({
    control,
    name: ['basis', 'sensorId', 'assetId', 'siteId'],
  });
  const { data: sensor } = useSensor(sensorId && basis === 'counter' ? sensorId : skipToken);
  const assetId = sensor?.assetId ?? pickedAssetId;
  const { data: asset } = useAsset(assetId ?? skipToken);
  const { data: site } = useSite(siteId && !assetId ? siteId : skipToken);
  return {
    isCounter: basis === 'counter',
    hasAsset: !!assetId,
    assetName: asset?.name,
    teamId: asset?.teamId,
    unit: sensor?.unit,
    timeZone: (asset ?? site)?.timeZone,
    known: [sensor, asset, site].map(record => knownOption(record?.id, record?.name)),
  };
}
