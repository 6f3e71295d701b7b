import { DEFAULT_OFFLINE_MINUTES, LONGEST_OFFLINE_MINUTES } from '../api/sensors';
import { MINUTE } from '../durations';

/** One lost report is forgiven, with room for the next to run late. */
const INTERVALS_OF_SILENCE = 2.5;
const ROUND_TO_MINUTES = 5;

/** The usual wait between readings. As a median, it is moved by neither an outage nor a burst. */
export function observedInterval(times: readonly number[]): number | null {
  const sorted = [...times].sort((a, b) => a - b);
  const waits = sorted.slice(1).map((time, index) => time - (sorted[index] ?? time));
  if (waits.length < 2) return null;
  return waits.sort((a, b) => a - b)[Math.floor((waits.length - 1) / 2)] ?? null;
}

/** The given offline limit if it outlasts one lost report, or else a longer one that does. */
export function fittingOfflineMinutes(
  interval: number | null,
  limit = DEFAULT_OFFLINE_MINUTES,
): number {
  if (interval === null || limit * MINUTE > 2 * interval) return limit;
  const steps = Math.ceil((interval * INTERVALS_OF_SILENCE) / MINUTE / ROUND_TO_MINUTES);
  return Math.min(steps * ROUND_TO_MINUTES, LONGEST_OFFLINE_MINUTES);
}
