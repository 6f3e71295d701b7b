import type { Sensor } from '@domain/api/sensors';
import { requireOwned } from '../../platform/ownership';
import type { View } from '../../platform/scope';
import { findSensorState } from '../../store/queries/sensors';

export async function readSensor(view: View, id: string): Promise<Sensor> {
  const sensor = await requireOwned(view, 'sensors', id);
  const state = await findSensorState(view.db, sensor.key);
  return {
    ...sensor,
    reportsOnChange: sensor.reportsOnChange === 1,
    lastValue: state?.lastValue ?? null,
    lastReadingAt: state?.lastReadingAt ?? null,
    online: state?.online === 1,
  };
}
