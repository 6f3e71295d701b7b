import { skipToken } from '@reduxjs/toolkit/query/react';
import type { AssetDetail } from '@domain/api/assets';
import type { NewRule } from '@domain/api/rules';
import type { Sensor } from '@domain/api/sensors';
import { foldCase } from '@domain/fold-case';
import { type Control, useWatch } from 'react-hook-form';
import { useAsset } from '../../../api/assets';
import { useSensor } from '../../../api/sensors';

export interface Scope {
  asset: AssetDetail | undefined;
  /** Set when the rule covers every sensor of a metric. */
  metric: string | null | undefined;
  sensors: Sensor[];
}

/** What the form's rule covers, as it stands. */
export function useScope(control: Control<NewRule>): Scope {
  const [sensorId, chosenAssetId, metric] = useWatch({
    control,
    name: ['sensorId', 'assetId', 'metric'],
  });
  const { data: sensor } = useSensor(sensorId ?? skipToken);
  const assetId = chosenAssetId ?? sensor?.assetId;
  const { data: asset } = useAsset(assetId ?? skipToken);
  const sensors = metric
    ? asset?.sensors.filter(each => foldCase(each.metric) === foldCase(metric))
    : sensor && [sensor];
  return { asset, metric, sensors: sensors ?? [] };
}
