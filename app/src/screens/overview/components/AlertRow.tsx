import type { Alert } from '@domain/api/alerts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sparkline } from '../../../components/charts';
import { alertLook } from '../../../components/records';
import { IconTile, Pill, SensorValue, Titles, Touchable } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { useTime } from '../../../hooks/useTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../theme';
import { joinFacts } from '../../../utils';

interface Props {
  alert: Alert;
}

/** An alert at a glance. It opens its work order, or else its asset. */
export function AlertRow({ alert }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTime(alert.timeZone);
  const isCramped = useIsCramped();
  const { icon, tone, cause, isAlarm, isOffline } = alertLook(alert);
  const { workOrderId, assetId, lastValue, endedAt } = alert;
  const calmState = isOffline && endedAt === null ? 'offline' : 'normal';

  return (
    <Touchable
      onPress={() =>
        navigation.push(workOrderId ? 'WorkOrderDetail' : 'AssetDetail', {
          id: workOrderId ?? assetId,
        })
      }
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <Titles
        variant="value"
        title={alert.assetName}
        subtitle={joinFacts(cause, time.stamp(alert.startedAt, { midSentence: true }))}
      />
      {!isCramped && (
        <Sparkline
          values={alert.sparkline}
          threshold={alert.threshold}
          state={isAlarm ? 'alarm' : calmState}
        />
      )}
      <View style={styles.state}>
        {isAlarm && lastValue !== null ? (
          <SensorValue color="danger" value={lastValue} unit={alert.unit} />
        ) : (
          <Pill tone="muted" label={t(endedAt === null ? 'alerts.offline' : 'alerts.ended')} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md - 2,
    paddingVertical: spacing.md + 1,
  },
  state: { minWidth: 58, alignItems: 'flex-end' },
});
