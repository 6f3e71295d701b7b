import type { LiveValue } from '@domain/api/live';
import { useEffect, useState } from 'react';
import { useAppDispatch } from '../redux/hooks';
import type { AppThunk, Stop } from '../redux/types';
import { stopAll } from '../redux/watch';

const watchValue =
  (sensorId: string, onValue: (value: LiveValue) => void): AppThunk<Stop> =>
  (_dispatch, _getState, { live }) =>
    stopAll([
      live.watchSensors([sensorId]),
      live.onMessage(message => {
        if (message.type === 'readings') {
          message.latest
            .filter(value => value.sensorId === sensorId)
            .forEach(value => onValue(value));
        }
      }),
    ]);

/** The reading that last arrived while the sensor was on screen, if it is newer than `since`. */
export function useLiveValue(
  sensorId: string | null,
  since?: number | null,
): LiveValue | undefined {
  const dispatch = useAppDispatch();
  const [value, setValue] = useState<LiveValue>();
  useEffect(
    () => (sensorId ? dispatch(watchValue(sensorId, setValue)) : undefined),
    [dispatch, sensorId],
  );
  // A list reuses its rows, so the value may be that of the sensor shown before.
  return value?.sensorId === sensorId && value.recordedAt > (since ?? 0) ? value : undefined;
}
