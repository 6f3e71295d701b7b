import { MINUTE } from '@domain/durations';
import type { Reading } from '@domain/rules/condition';

/**
 * Readings from one line. `4 9x3 _ 8 20:9` is 4 at minute 0, 9 at minutes 1 to 3, nothing at
 * minute 4, 8 at minute 5 and 9 at minute 20.
 */
export function timeline(line: string, origin = 0): Reading[] {
  const readings: Reading[] = [];
  let minute = 0;
  for (const word of line.split(' ')) {
    const [, at, value, times = '1'] = /^(?:(.+):)?(.+?)(?:x(\d+))?$/.exec(word) ?? [];
    if (at) minute = Number(at);
    for (let i = 0; i < Number(times); i += 1, minute += 1) {
      if (value === '_') continue;
      readings.push({ value: Number(value), recordedAt: origin + minute * MINUTE });
    }
  }
  return readings;
}

interface AlertMoments {
  startedAt: number | string;
  firedAt: number | string;
  endedAt: number | string | null;
  peak: number | null;
  late?: boolean;
}

/** An alert in one line, in minutes: `1..11..14 peak 9` started at 1, fired at 11 and ended at 14. */
export function alertLine(alert: AlertMoments, origin = 0): string {
  const minutes = [alert.startedAt, alert.firedAt, alert.endedAt].map(time =>
    time === null ? '' : (new Date(time).getTime() - origin) / MINUTE,
  );
  return `${minutes.join('..')} peak ${alert.peak}${alert.late ? ' late' : ''}`;
}
