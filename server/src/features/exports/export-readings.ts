import type { DayRangeQuery } from '@domain/api/day-range';
import type { Reading } from '@domain/rules/condition';
import { readingHeadings } from '@domain/tables/headings';
import { requireDays } from '../../platform/days';
import type { View } from '../../platform/scope';
import { readHistory } from '../../store/queries/reading-history';
import { requireSensor } from '../sensors/read-sensors';
import type { Table } from './csv';
import { zoneClock } from './zone-clock';

const READINGS_IN_A_BATCH = 2500;

export async function exportReadings(
  view: View,
  sensorId: string,
  query: DayRangeQuery,
): Promise<Table<Reading>> {
  const sensor = await requireSensor(view, sensorId);
  const { since, before } = requireDays(query, sensor.timeZone, view.now);
  const { isoTime } = zoneClock(sensor.timeZone);
  return {
    columns: {
      [readingHeadings.recordedAt]: reading => isoTime(reading.recordedAt),
      [`${readingHeadings.value} (${sensor.unit})`]: reading => reading.value,
    },
    batches: readHistory(view.db, sensor, { since, until: before - 1 }, READINGS_IN_A_BATCH),
  };
}
