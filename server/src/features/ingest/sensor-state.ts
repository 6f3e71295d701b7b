import type { Reading } from '@domain/rules/condition';
import { noteCount } from '@domain/sensors/counter';
import type { SensorState } from '../../store/queries/sensor-states';

/** Whatever the order of arrival, the last value is the one that was recorded last. */
export function noteReading(state: SensorState, { value, recordedAt }: Reading): void {
  if (recordedAt < (state.firstReadingAt ?? Infinity)) state.firstReadingAt = recordedAt;
  if (recordedAt > (state.lastReadingAt ?? -Infinity)) {
    noteCount(state, value);
    state.lastValue = value;
    state.lastReadingAt = recordedAt;
  }
  if (recordedAt >= (state.probeFaultAt ?? Infinity)) {
    state.probeFaultValue = null;
    state.probeFaultAt = null;
  }
}

/** A fault shows only while it is the newest thing that the sensor has said. */
export function noteProbeFault(state: SensorState, { value, recordedAt }: Reading): void {
  if (recordedAt <= Math.max(state.lastReadingAt ?? 0, state.probeFaultAt ?? 0)) return;
  state.probeFaultValue = value;
  state.probeFaultAt = recordedAt;
}
