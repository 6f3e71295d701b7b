import type { Sensor } from '@domain/api/sensors';
import { HOUR } from '@domain/durations';
import type { Reading } from '@domain/rules/condition';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Row, Text } from '../ui';
import { formatValue, roundLike } from '../../utils';
import { HistoryChart, useHistory } from './HistoryChart';
import { limitsOf } from './sensorState';

interface Props {
  sensor: Sensor;
  hours: number;
  latest: Reading;
}

/** The chart is fetched again once its line has grown by this share of its width. */
const NOTICEABLE_GROWTH = 1 / 1000;

export function SensorHistory({ sensor, hours, latest }: Props) {
  const { t } = useTranslation();
  const history = useHistory(sensor.id, hours);

  const { refresh } = history;
  const growth = Math.floor(latest.recordedAt / (hours * HOUR * NOTICEABLE_GROWTH));
  const fetchedGrowth = useRef(growth);
  useEffect(() => {
    if (fetchedGrowth.current !== growth) {
      fetchedGrowth.current = growth;
      refresh();
    }
  }, [growth, refresh]);

  // These figures count readings, which says little of a sensor that sends one for each change.
  const summary = sensor.reportsOnChange ? undefined : history.data?.summary;
  const values = [latest, ...(history.data?.items ?? [])].map(reading => reading.value);
  const figures =
    summary &&
    ([
      ['lowest', Math.min(summary.lowest, latest.value)],
      ['average', roundLike(summary.average, values)],
      ['highest', Math.max(summary.highest, latest.value)],
    ] as const);

  return (
    <>
      <HistoryChart
        sensor={sensor}
        hours={hours}
        history={history}
        latest={latest}
        thresholds={limitsOf(sensor)}
      />
      {figures && (
        <>
          <Divider />
          <Row align="flex-start">
            {figures.map(([name, value]) => (
              <View accessible key={name} style={styles.figure}>
                <Text variant="caption" color="muted">
                  {t(`sensors.chart.${name}`)}
                </Text>
                <Text variant="cardTitle" align="center">
                  {formatValue(value, sensor.unit)}
                </Text>
              </View>
            ))}
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center' },
});
