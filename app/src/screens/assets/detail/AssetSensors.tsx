import type { AssetDetail } from '@domain/api/assets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlusIcon } from '../../../components/icons';
import { firstRangeHours, RangeSegments, SensorCard } from '../../../components/sensors';
import { Button } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  asset: AssetDetail;
  canAdd: boolean;
}

export function AssetSensors({ asset, canAdd }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [hours, setHours] = useState(firstRangeHours(asset.sensors));

  return (
    <>
      {asset.sensors.length > 0 && <RangeSegments hours={hours} onChange={setHours} />}
      {asset.sensors.map(sensor => (
        <SensorCard
          key={sensor.id}
          sensor={sensor}
          hours={hours}
          onOpen={() => navigation.navigate('SensorDetail', { id: sensor.id })}
        />
      ))}
      {canAdd && (
        <Button
          size="small"
          variant="dashed"
          icon={PlusIcon}
          label={t('assets.add.sensor')}
          onPress={() => navigation.navigate('SensorForm', { start: { assetId: asset.id } })}
        />
      )}
    </>
  );
}
