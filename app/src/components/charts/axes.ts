import { DAY, HOUR, MINUTE } from '@domain/durations';
import { extent, nice, ticks } from 'd3-array';
import { fromWallClock, type TimeFormat, toWallClock } from '../../utils';
import type { Span } from './series';

export interface Tick {
  value: number;
  label: string;
  /** Drawn in red, for the moment that a chart is about. */
  alarm?: boolean;
}

export interface Axis {
  domain: [number, number];
  /** In order of importance: a label that would overlap an earlier one is left out. */
  ticks: Tick[];
}

/** The range of the values with some room around it, even when they are all the same. */
export function paddedRange(values: readonly number[], room: number): [number, number] {
  const [low = 0, high = 1] = extent(values);
  const pad = (high - low || Math.abs(high) || 1) * room;
  return [low - pad, high + pad];
}

const STEPS = 4;

/** Round ticks that take in every value, and go below zero only when a value does. */
export function valueAxis(values: readonly number[], label: (value: number) => string): Axis {
  const [low, high] = paddedRange(values, 0.08);
  const domain = nice(values.every(value => value >= 0) ? Math.max(0, low) : low, high, STEPS);
  return { domain, ticks: ticks(...domain, STEPS).map(value => ({ value, label: label(value) })) };
}

const TIME_STEPS = [
  ...[1, 5, 15, 30].map(count => count * MINUTE),
  ...[1, 2, 3, 6, 12].map(count => count * HOUR),
  ...[1, 2, 7, 14, 30, 90].map(count => count * DAY),
];

/** Ticks on round hours or days of the zone's own clock. */
export function timeTicks({ from, to }: Span, time: TimeFormat, mostSteps: number): Tick[] {
  const step = TIME_STEPS.find(size => (to - from) / size <= mostSteps) ?? 365 * DAY;
  const first = toWallClock(from, time.timeZone);
  const midnight = first.startOf('day');
  const found: Tick[] = [];
  for (let count = Math.ceil(first.diff(midnight) / step); ; count++) {
    const value = fromWallClock(midnight.add(count * step, 'ms'), time.timeZone);
    if (value > to) {
      return found;
    }
    found.push({ value, label: time.pattern(value, step < DAY ? 'HH:mm' : 'D MMM') });
  }
}
