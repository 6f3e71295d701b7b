import { MAX_INGEST_READINGS } from '@domain/api/ingest';
import type { Reading } from '@domain/rules/condition';
import { chunk } from 'es-toolkit';
import type { Change } from '../../platform/scope';
import { insertReadings } from '../../store/queries/readings';
import { getSensorState, saveSensorStates } from '../../store/queries/sensor-states';
import { noteReading } from './sensor-state';

/** Stores readings as history: no rule sees them, and they do not bring the sensor online. */
export async function storeHistory(
  { db, now, announce }: Change,
  sensor: { key: number },
  readings: Reading[],
): Promise<{ accepted: number; duplicates: number }> {
  const state = await getSensorState(db, sensor.key);
  let accepted = 0;
  for (const part of chunk(readings, MAX_INGEST_READINGS)) {
    const keyed = part.map(({ value, recordedAt }) => ({
      sensorKey: sensor.key,
      value,
      recordedAt,
    }));
    const stored = await insertReadings(db, keyed, now);
    for (const reading of stored) noteReading(state, reading);
    accepted += stored.length;
  }
  await saveSensorStates(db, [state]);
  announce({ type: 'changed', resource: 'sensors' });
  return { accepted, duplicates: readings.length - accepted };
}
