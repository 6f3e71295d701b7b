import type { Trigger, WorkOrderDetail } from '@domain/api/work-orders';
import { HOUR, MINUTE } from '@domain/durations';
import { useTranslation } from 'react-i18next';
import { useReadings } from '../../../api/sensors';
import { CHART_HEIGHTS, SensorChart } from '../../../components/charts';
import { CloudOffIcon } from '../../../components/icons';
import { Bone, IconText, Row, Skeleton, TextLink } from '../../../components/ui';
import { useNow } from '../../../hooks/useTime';

interface Props extends Pick<WorkOrderDetail, 'sensor' | 'timeZone'> {
  sensorId: string;
  trigger: Trigger;
}

const POINTS = 240;

export function TriggerChart({ sensorId, sensor, trigger, timeZone }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  // A sensor that reports seldom needs a wider window to show a course at all.
  const lead = Math.max(2 * HOUR, 4 * (sensor?.offlineAfterMinutes ?? 0) * MINUTE);
  const [since, until] = [trigger.recordedAt - lead, trigger.recordedAt + 2 * lead];
  const readings = useReadings({ sensorId, since, until, points: POINTS });

  if (readings.error) {
    return (
      <Row spread>
        <IconText icon={CloudOffIcon}>{t('workOrders.trigger.noChart')}</IconText>
        <TextLink label={t('common.retry')} onPress={readings.refresh} />
      </Row>
    );
  }
  if (!readings.data) {
    return (
      <Skeleton>
        <Bone height={CHART_HEIGHTS.bare} />
      </Skeleton>
    );
  }
  const { items, previous, gaps } = readings.data;
  return (
    <SensorChart
      size="bare"
      name={trigger.sensorName}
      unit={trigger.unit}
      readings={previous ? [previous, ...items] : items}
      from={since}
      to={Math.min(until, Math.max(now, trigger.recordedAt))}
      thresholds={[trigger]}
      excursions={[]}
      highlight={{ at: trigger.recordedAt, value: trigger.value }}
      gaps={gaps}
      stepped={sensor?.reportsOnChange}
      timeZone={timeZone}
    />
  );
}
