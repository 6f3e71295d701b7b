import type { Alert } from '@domain/api/alerts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClipboardListIcon } from '../../../components/icons';
import { Acknowledgement, alertLook, CardFact, CardFooter } from '../../../components/records';
import { Card, IconTile, Pill, Row, TextLink, Titles, Touchable } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../theme';
import { formatDuration, formatValue, joinFacts } from '../../../utils';

interface Props {
  alert: Alert;
}

export function AlertCard({ alert }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTime(alert.timeZone);
  const { icon, tone, cause } = alertLook(alert);
  const { startedAt, endedAt, peak, workOrderId, workOrderNumber } = alert;
  const isActive = endedAt === null;
  const value = peak ?? alert.lastValue;

  return (
    <Card>
      <Touchable
        onPress={() => navigation.push('AssetDetail', { id: alert.assetId })}
        style={styles.summary}
      >
        <Row gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <Titles
            title={alert.assetName}
            subtitle={joinFacts(alert.sensorName, alert.siteName, alert.late && t('alerts.late'))}
          />
          <Pill
            dot={isActive}
            tone={isActive ? 'danger' : 'muted'}
            label={t(isActive ? 'alerts.active' : 'alerts.ended')}
          />
        </Row>
        <Row wrap align="flex-start">
          <CardFact basis={100} label={t('alerts.began')} value={time.dayTime(startedAt)} />
          <CardFact
            basis={80}
            label={cause}
            value={formatDuration((endedAt ?? time.now) - startedAt)}
          />
          <CardFact
            basis={56}
            label={t(peak === null ? 'alerts.lastValue' : 'alerts.peak')}
            value={value === null ? t('common.none') : formatValue(value, alert.unit)}
          />
        </Row>
      </Touchable>
      <CardFooter>
        {workOrderId !== null && workOrderNumber !== null && (
          <TextLink
            icon={ClipboardListIcon}
            label={t('workOrders.numbered', { number: workOrderNumber })}
            onPress={() => navigation.push('WorkOrderDetail', { id: workOrderId })}
          />
        )}
        <View style={styles.acknowledgement}>
          <Acknowledgement key={alert.id} alert={alert} />
        </View>
      </CardFooter>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  acknowledgement: { flexShrink: 1, marginLeft: 'auto' },
});
