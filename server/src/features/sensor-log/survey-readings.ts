import { MINUTE } from '@domain/durations';
import type { Reading } from '@domain/rules/condition';
import { type Span, thinReadings } from '@domain/sensors/thinning';
import { setImmediate } from 'node:timers/promises';
import { type Days, splitDays } from '../../platform/days';
import type { View } from '../../platform/scope';
import { readHistory, selectLatestReadings } from '../../store/queries/reading-history';
import type { SensorWithState } from '../../store/queries/sensors';
import { longestUsualSilence } from '../sensors/list-readings';
import { gapsAmong } from './gaps';

export interface LoggedDay extends Days {
  count: number;
  lowest?: Reading;
  highest?: Reading;
}

export interface Survey {
  days: LoggedDay[];
  gaps: Span[];
  /** The longest wait between readings that is not a gap. */
  silence: number;
  /** Enough readings to draw, the extremes among them. */
  trace: Reading[];
}

const CHART_POINTS = 1500;

function note(day: LoggedDay, reading: Reading): void {
  if (!day.lowest || reading.value < day.lowest.value) day.lowest = reading;
  if (!day.highest || reading.value > day.highest.value) day.highest = reading;
}

/** Goes through the period's readings once, and holds on to few of them. */
export async function surveyReadings(
  view: View,
  sensor: SensorWithState,
  period: Days,
): Promise<Survey> {
  const { since, before } = period;
  const end = Math.min(before, view.now);
  // A sensor that has died looks just like one whose value does not change.
  const hasHeartbeat = sensor.reportsOnChange && !sensor.readByHand;
  const silence = hasHeartbeat
    ? sensor.offlineAfterMinutes * MINUTE
    : await longestUsualSilence(view, sensor, before - 1);
  const [previous] = await selectLatestReadings(view.db, sensor, { count: 1, before: since });
  const days: LoggedDay[] = [];
  const longWaits: Span[] = [];
  let last = previous;

  const heldAt = (recordedAt: number, reading?: Reading): Reading[] =>
    sensor.reportsOnChange && reading && recordedAt - reading.recordedAt <= silence
      ? [{ value: reading.value, recordedAt }]
      : [];

  function waitUntil(to: number): void {
    const from = last?.recordedAt ?? since;
    const isNeverHeard = !last && to === end;
    if (isNeverHeard || to - from > silence) longWaits.push({ from, to });
  }

  async function* readDayByDay(): AsyncGenerator<Reading[]> {
    for (const bounds of splitDays(period, 'day')) {
      const day: LoggedDay = { ...bounds, count: 0 };
      days.push(day);
      for (const held of heldAt(day.since, last)) note(day, held);
      for await (const batch of readHistory(view.db, sensor, { ...day, until: day.before - 1 })) {
        for (const reading of batch) {
          waitUntil(reading.recordedAt);
          note(day, reading);
          last = reading;
        }
        day.count += batch.length;
        yield batch;
      }
      await setImmediate();
    }
    waitUntil(end);
  }

  const thinning = { until: before - 1, points: CHART_POINTS, silence };
  const { readings } = await thinReadings(readDayByDay(), thinning);
  const gaps = gapsAmong(longWaits).map(gap => ({ ...gap, from: Math.max(gap.from, since) }));
  return {
    days,
    gaps: gaps.filter(gap => gap.from < gap.to),
    silence,
    trace: [...heldAt(since, previous), ...readings, ...heldAt(end, last)],
  };
}
