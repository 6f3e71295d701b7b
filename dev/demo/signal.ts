import { DAY, HOUR, MINUTE } from '@domain/durations';
import { clamp, round } from 'es-toolkit';

/** A fault pulls the value to `level`. Its times count back from the present, as all the demo's do. */
interface Excursion {
  from: number;
  until?: number;
  level: number;
}

export interface Signal {
  usual: number;
  swing: number;
  /** For a counter, which stands at `usual` in the present. */
  risePerHour?: number;
  decimals?: number;
  excursions?: Excursion[];
  silences?: { from: number; until?: number }[];
}

const RAMP = 30 * MINUTE;

function ease(elapsed: number): number {
  const part = clamp(elapsed / RAMP, 0, 1);
  return part * part * (3 - 2 * part);
}

/** What the sensor read that long ago, or nothing while it was silent. */
export function valueOf(signal: Signal, ago: number): number | undefined {
  const { usual, swing, risePerHour = 0, decimals = 1, excursions = [], silences = [] } = signal;
  if (silences.some(({ from, until = -Infinity }) => ago < from && ago > until)) return undefined;

  const wave = (period: number): number => Math.sin((2 * Math.PI * ago) / period);
  const drift =
    swing *
    (0.45 * wave(DAY) + 0.3 * wave(2.3 * HOUR) + 0.2 * wave(4.1 * DAY) + 0.05 * wave(37 * MINUTE));

  const value = excursions.reduce((before, { from, until = -Infinity, level }) => {
    const pull = ease(from - ago) - ease(until - ago);
    return before + pull * (level + drift / 2 - before);
  }, usual + drift);
  return round(value - (risePerHour * ago) / HOUR, decimals);
}
