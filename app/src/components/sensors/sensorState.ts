import type { Sensor } from '@domain/api/sensors';
import { breaches, type Limit } from '@domain/rules/condition';
import { comparators } from '@domain/vocabulary';
import { minBy } from 'es-toolkit';

export type JudgedSensor = Pick<
  Sensor,
  | 'id'
  | 'lastValue'
  | 'lastReadingAt'
  | 'lastReceivedAt'
  | 'online'
  | 'probeFault'
  | 'thresholds'
  | 'archivedAt'
>;
type Threshold = Sensor['thresholds'][number] & Limit;

export type SensorState =
  | { kind: 'archived' | 'waiting' | 'normal' }
  | { kind: 'fault'; value: number; at: number }
  | { kind: 'offline'; lastSeenAt: number }
  | { kind: 'past'; limit: Threshold };

/** The thresholds that this version of the app can draw and judge. */
export const limitsOf = ({ thresholds }: JudgedSensor): Threshold[] =>
  thresholds.filter((limit): limit is Threshold =>
    comparators.some(known => known === limit.comparator),
  );

/** What most needs saying about a sensor. */
export function stateOf(sensor: JudgedSensor): SensorState {
  const { lastValue, lastReceivedAt, probeFault } = sensor;
  if (sensor.archivedAt !== null) {
    return { kind: 'archived' };
  }
  if (probeFault) {
    return { kind: 'fault', ...probeFault };
  }
  if (lastValue === null || lastReceivedAt === null) {
    return { kind: 'waiting' };
  }
  if (!sensor.online) {
    return { kind: 'offline', lastSeenAt: lastReceivedAt };
  }
  const limit = minBy(
    limitsOf(sensor).filter(each => breaches(each, lastValue)),
    each => each.breachingSince ?? Number.MAX_VALUE,
  );
  return limit ? { kind: 'past', limit } : { kind: 'normal' };
}
