import type { Sensor } from '@domain/api/sensors';
import { upperFirst } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useTime } from '../../hooks/useTime';
import { type ColorName, sizes, type Tone } from '../../theme';
import { formatAge, joinFacts } from '../../utils';
import { ChevronRightIcon, HandIcon, Icon } from '../icons';
import { Card, Dot, Row, SensorValue, Text, Touchable } from '../ui';
import { ReadingEntry } from './ReadingEntry';
import { SensorHistory } from './SensorHistory';
import { stateOf, type SensorState } from './sensorState';
import { StateNotice } from './StateNotice';
import { useLiveSensor } from './useLiveSensor';

interface Props {
  sensor: Sensor;
  hours: number;
  onOpen?: () => void;
}

const LOOKS: Record<SensorState['kind'], [dot: Tone, value: ColorName]> = {
  normal: ['success', 'ink'],
  past: ['success', 'danger'],
  fault: ['warning', 'muted'],
  offline: ['muted', 'muted'],
  waiting: ['muted', 'muted'],
  archived: ['muted', 'muted'],
};

export function SensorCard({ sensor: fetched, hours, onOpen }: Props) {
  const sensor = useLiveSensor(fetched);
  const time = useTime(sensor.timeZone);
  const { lastValue, lastReadingAt, unit } = sensor;
  const state = stateOf(sensor);
  const [dot, color] = LOOKS[state.kind];
  const age = lastReadingAt !== null && formatAge(lastReadingAt, time.now);
  const isNamedAfterMetric = sensor.name.toLowerCase() === sensor.metric.toLowerCase();

  const head = (
    <Row style={styles.head}>
      <View style={styles.titles}>
        <Row gap="xxs">
          <Text variant="cardTitle" numberOfLines={2} style={styles.shrink}>
            {sensor.name}
          </Text>
          {onOpen && <Icon icon={ChevronRightIcon} color="muted" size={17} />}
        </Row>
        <Row>
          {sensor.readByHand ? (
            <Icon icon={HandIcon} color="secondary" size={14} />
          ) : (
            <Dot tone={dot} />
          )}
          <Text variant="caption" color="secondary" style={styles.shrink}>
            {upperFirst(isNamedAfterMetric && age ? age : joinFacts(sensor.metric, age))}
          </Text>
        </Row>
      </View>
      {lastValue !== null && (
        <SensorValue size="large" value={lastValue} unit={unit} color={color} />
      )}
    </Row>
  );

  return (
    <Card>
      {onOpen ? <Touchable onPress={onOpen}>{head}</Touchable> : head}
      <StateNotice state={state} unit={unit} time={time} />
      {sensor.readByHand && state.kind !== 'archived' && <ReadingEntry sensor={sensor} />}
      {lastValue !== null && lastReadingAt !== null && (
        <SensorHistory
          key={hours}
          sensor={sensor}
          hours={hours}
          latest={{ value: lastValue, recordedAt: lastReadingAt }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: sizes.target },
  titles: { flex: 1 },
  shrink: { flexShrink: 1 },
});
