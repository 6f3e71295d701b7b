import type { SensorGlance } from '@domain/api/assets';
import { isUpperLimit } from '@domain/rules/condition';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sparkline } from '../../../components/charts';
import { TriangleAlertIcon } from '../../../components/icons';
import { stateOf, useLiveSensor } from '../../../components/sensors';
import { IconText, Pill, Row, SensorValue, Text } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { useTime } from '../../../hooks/useTime';
import { spacing } from '../../../theme';

interface Props {
  sensor: SensorGlance;
  timeZone: string;
}

export function SensorGlanceRow({ sensor: fetched, timeZone }: Props) {
  const { t } = useTranslation();
  const time = useTime(timeZone);
  const isCramped = useIsCramped();
  const sensor = useLiveSensor(fetched);
  const state = stateOf(sensor);
  const limit = state.kind === 'past' ? state.limit : undefined;
  const value = limit || state.kind === 'normal' ? sensor.lastValue : null;

  return (
    <Row style={styles.row}>
      <View style={styles.name}>
        <Text numberOfLines={2} style={styles.shrink}>
          {sensor.name}
        </Text>
        {limit && (
          <IconText icon={TriangleAlertIcon} color="danger">
            {t(`sensors.state.${isUpperLimit(limit.comparator) ? 'high' : 'low'}`)}
          </IconText>
        )}
        {state.kind === 'offline' && (
          <Text variant="caption" color="secondary">
            {t('sensors.state.lastSeen', {
              time: time.stamp(state.lastSeenAt, { midSentence: true }),
            })}
          </Text>
        )}
      </View>
      {state.kind === 'waiting' || state.kind === 'archived' ? (
        <Text variant="caption" color="secondary" align="right" style={styles.remark}>
          {t(`sensors.state.${state.kind}`)}
        </Text>
      ) : (
        <>
          {!isCramped && (
            <Sparkline
              values={[...sensor.sparkline.slice(0, -1), sensor.lastValue]}
              threshold={limit?.threshold}
              state={value === null ? 'offline' : limit && 'alarm'}
            />
          )}
          <View style={styles.value}>
            {value !== null && (
              <SensorValue value={value} unit={sensor.unit} color={limit && 'danger'} />
            )}
            {state.kind === 'offline' && <Pill tone="muted" label={t('sensors.state.offline')} />}
            {state.kind === 'fault' && <Pill tone="warning" label={t('sensors.state.fault')} />}
          </View>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 34, paddingVertical: spacing.xs - 1 },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
  remark: { maxWidth: '55%' },
  value: { minWidth: 60, flexDirection: 'row', justifyContent: 'flex-end' },
});
