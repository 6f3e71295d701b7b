import type { SensorDetail } from '@domain/api/sensors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loaded } from '../../api/results';
import { useEditSensor, useSensor } from '../../api/sensors';
import { PencilIcon } from '../../components/icons';
import { ArchivedCard } from '../../components/records';
import {
  firstRangeHours,
  RangeSegments,
  SensorBones,
  SensorCard,
  useLiveSensor,
} from '../../components/sensors';
import {
  DetailHeader,
  IconButton,
  OfflineBanner,
  RowsCard,
  Screen,
  ScrollBody,
  Unloaded,
} from '../../components/ui';
import { useRefreshWith } from '../../hooks/useRefreshWith';
import { useCan } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinFacts } from '../../utils';
import { ImportReadingsRow } from './components/ImportReadingsRow';
import { SensorAdvice } from './components/SensorAdvice';
import { SensorFacts } from './components/SensorFacts';
import { SensorLogRow } from './components/SensorLogRow';
import { SensorRules } from './components/SensorRules';

export function SensorDetailScreen({ route }: ScreenProps<'SensorDetail'>) {
  const { t } = useTranslation();
  const query = useSensor(route.params.id);
  return query.data ? (
    <SensorPage {...query} data={query.data} />
  ) : (
    <Unloaded title={t('sensors.one')} query={query}>
      <SensorBones />
    </Unloaded>
  );
}

function SensorPage({ data, savedAt, refresh }: Loaded<SensorDetail> & { data: SensorDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useCan('manageAssets');
  const [edit] = useEditSensor();
  const [hours, setHours] = useState(firstRangeHours([data]));
  const refreshAll = useRefreshWith(refresh, ['sensors']);
  const sensor = useLiveSensor(data);
  const { id, archivedAt } = sensor;
  const canEdit = canManage && !archivedAt;

  return (
    <Screen>
      <DetailHeader
        title={sensor.name}
        subtitle={joinFacts(sensor.assetName, sensor.siteName)}
        actions={
          canEdit && (
            <IconButton
              icon={PencilIcon}
              label={t('sensors.detail.edit')}
              onPress={() => navigation.navigate('SensorForm', { id })}
            />
          )
        }
      />
      <OfflineBanner savedAt={savedAt} />
      <ScrollBody onRefresh={refreshAll}>
        <ArchivedCard
          archivedAt={archivedAt}
          restore={canManage && (() => edit({ id, archived: false }))}
        />
        {sensor.lastValue !== null && <RangeSegments hours={hours} onChange={setHours} />}
        <SensorCard sensor={sensor} hours={hours} />
        {canEdit && <SensorAdvice sensor={sensor} />}
        <RowsCard>
          <SensorLogRow sensor={sensor} />
          {canEdit && <ImportReadingsRow sensorId={id} />}
        </RowsCard>
        {!archivedAt && <SensorRules sensor={sensor} />}
        <SensorFacts sensor={sensor} />
      </ScrollBody>
    </Screen>
  );
}
