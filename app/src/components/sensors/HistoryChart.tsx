import type { ReadingsPage, Sensor } from '@domain/api/sensors';
import { HOUR } from '@domain/durations';
import type { Reading } from '@domain/rules/condition';
import { compact } from 'es-toolkit';
import type { ComponentProps } from 'react';
import type { Loaded } from '../../api/results';
import { useReadings } from '../../api/sensors';
import { useNow } from '../../hooks/useTime';
import { CHART_HEIGHTS, SensorChart } from '../charts';
import { Bone, ErrorState, Skeleton } from '../ui';

type Look = Pick<
  ComponentProps<typeof SensorChart>,
  'thresholds' | 'excursions' | 'markers' | 'size'
>;

interface Props extends Look {
  sensor: Sensor;
  hours: number;
  history: Loaded<ReadingsPage>;
  /** Drawn too, when it is newer than `history`. */
  latest?: Reading;
}

const POINTS = 300;

export const useHistory = (sensorId: string, hours: number) =>
  useReadings({ sensorId, hours, points: POINTS });

/** A sensor's last hours, with the states of loading them. */
export function HistoryChart({ sensor, hours, history, latest, ...look }: Props) {
  const now = useNow();
  if (history.error) {
    return <ErrorState compact error={history.error} onRetry={history.refresh} />;
  }
  if (!history.data) {
    return (
      <Skeleton>
        <Bone height={CHART_HEIGHTS[look.size ?? 'full']} />
      </Skeleton>
    );
  }

  const { previous, items, gaps } = history.data;
  const from = now - hours * HOUR;
  const readings: Reading[] = compact([previous, ...items]);
  if (latest && latest.recordedAt > (readings.at(-1)?.recordedAt ?? 0)) {
    readings.push(latest);
  }
  return (
    <SensorChart
      {...look}
      name={sensor.name}
      unit={sensor.unit}
      timeZone={sensor.timeZone}
      stepped={sensor.reportsOnChange}
      readings={readings}
      // A saved copy may begin before the period does.
      gaps={gaps
        ?.filter(gap => gap.to > from)
        .map(gap => ({ ...gap, from: Math.max(from, gap.from) }))}
      from={from}
      to={now}
    />
  );
}
