import { breaches, type Limit } from '@domain/rules/condition';

export interface Point {
  at: number;
  value: number;
}

export interface Span {
  from: number;
  to: number;
}

export const isPastAny = (limits: readonly Limit[], value: number) =>
  limits.some(limit => breaches(limit, value));

/** The unbroken stretches of a line. Points and gaps are both oldest first. */
export function splitAtGaps(points: readonly Point[], gaps: readonly Span[]): Point[][] {
  const runs: Point[][] = [];
  let gapsPassed = 0;
  for (const point of points) {
    while (point.at > (gaps[gapsPassed]?.from ?? Infinity)) {
      gapsPassed++;
    }
    (runs[gapsPassed] ??= []).push(point);
  }
  return runs.filter(Boolean);
}

/** Each stretch from a reading past a threshold to the next one within them all. */
export function findExcursions(run: readonly Point[], limits: readonly Limit[]): Span[] {
  const spans: Span[] = [];
  let open: Span | undefined;
  for (const { at, value } of run) {
    if (open) {
      open.to = at;
    }
    if (!isPastAny(limits, value)) {
      open = undefined;
    } else if (!open) {
      open = { from: at, to: at };
      spans.push(open);
    }
  }
  return spans;
}
