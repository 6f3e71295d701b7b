import type { LiveValue } from '@domain/api/live';
import { keyBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useAppDispatch } from '../redux/hooks';
import type { AppThunk, Stop } from '../redux/types';
import { stopAll } from '../redux/watch';

const watchValues =
  (sensorIds: string[], onValues: (values: LiveValue[]) => void): AppThunk<Stop> =>
  (_dispatch, _getState, { live }) =>
    stopAll([
      live.watchSensors(sensorIds),
      live.onMessage(message => {
        const latest = message.type === 'readings' ? message.latest : [];
        const wanted = latest.filter(({ sensorId }) => sensorIds.includes(sensorId));
        if (wanted.length > 0) {
          onValues(wanted);
        }
      }),
    ]);

/** The newest value of each of these sensors that has arrived while on screen, by sensor id. */
export function useLiveValues(sensorIds: string[]): Record<string, LiveValue> {
  const dispatch = useAppDispatch();
  const [values, setValues] = useState<Record<string, LiveValue>>({});
  const idList = sensorIds.join();

  useEffect(() => {
    const merge = (latest: LiveValue[]) =>
      setValues(known => ({ ...known, ...keyBy(latest, value => value.sensorId) }));
    return idList ? dispatch(watchValues(idList.split(','), merge)) : undefined;
  }, [dispatch, idList]);

  return values;
}
