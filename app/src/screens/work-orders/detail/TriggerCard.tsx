import type { WorkOrderDetail } from '@domain/api/work-orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CircleCheckIcon, HistoryIcon, TriangleAlertIcon } from '../../../components/icons';
import { Acknowledgement, CardFooter } from '../../../components/records';
import { Card, IconText, Row, SensorValue, Titles } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { spacing } from '../../../theme';
import { formatAge, formatValue, joinFacts } from '../../../utils';
import { TriggerChart } from './TriggerChart';
import { useSensorNow } from './useSensorNow';

interface Props {
  order: WorkOrderDetail;
}

/** The reading that opened the order, what came before and after it, and how things stand. */
export function TriggerCard({ order }: Props) {
  const { t } = useTranslation();
  const time = useTime(order.timeZone);
  const sensor = useSensorNow(order);
  const { trigger, sensorId, alert } = order;
  if (!trigger) {
    return null;
  }
  const moment = (at: number) => time.dayTime(at, { midSentence: true });
  const { lastValue = null, lastReadingAt = null, isBreaching } = sensor ?? {};

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Titles
          variant="value"
          title={t('workOrders.trigger.title')}
          subtitle={joinFacts(trigger.sensorName, moment(trigger.recordedAt))}
        />
        <SensorValue size="large" color="danger" value={trigger.value} unit={trigger.unit} />
      </Row>
      {sensorId !== null && (
        <TriggerChart
          sensorId={sensorId}
          sensor={sensor}
          trigger={trigger}
          timeZone={order.timeZone}
        />
      )}
      {alert && alert.endedAt !== null && (
        <IconText icon={HistoryIcon}>
          {joinFacts(
            t('workOrders.trigger.excursion', {
              from: moment(alert.startedAt),
              to: moment(alert.endedAt),
            }),
            alert.late && t('alerts.late'),
          )}
        </IconText>
      )}
      <CardFooter>
        {lastValue !== null && lastReadingAt !== null && (
          <IconText
            icon={isBreaching ? TriangleAlertIcon : CircleCheckIcon}
            color={isBreaching ? 'danger' : 'success'}
          >
            {joinFacts(
              t('workOrders.trigger.latest', { value: formatValue(lastValue, trigger.unit) }),
              formatAge(lastReadingAt, time.now),
            )}
          </IconText>
        )}
        {alert && <Acknowledgement alert={alert} />}
      </CardFooter>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
