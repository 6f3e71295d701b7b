import { median, pairs } from 'd3-array';

export interface Point {
  at: number;
  value: number;
}

export interface Span {
  from: number;
  to: number;
}

export interface Threshold {
  comparator: string;
  threshold: number;
}

export const isUpperLimit = ({ comparator }: Threshold) => comparator.startsWith('g');

export function isPast(value: number, limit: Threshold): boolean {
  if (value === limit.threshold) {
    return limit.comparator.endsWith('e');
  }
  return value > limit.threshold === isUpperLimit(limit);
}

const USUAL_STEPS_IN_A_GAP = 5;

/**
 * Cuts a series wherever readings stop for longer than `silence` and far longer than their usual
 * step. The step matters because a thinned month has points hours apart with nothing missing.
 */
export function splitAtGaps(points: readonly Point[], silence: number, until: number) {
  const usualStep = median(pairs(points, (earlier, later) => later.at - earlier.at)) ?? 0;
  const longest = Math.max(silence, usualStep * USUAL_STEPS_IN_A_GAP);
  const runs: Point[][] = [];
  const gaps: Span[] = [];

  let start = 0;
  points.forEach((point, index) => {
    const next = points[index + 1];
    const isGap = (next?.at ?? until) - point.at > longest;
    if (isGap) {
      gaps.push({ from: point.at, to: next?.at ?? until });
    }
    if (isGap || !next) {
      runs.push(points.slice(start, index + 1));
      start = index + 1;
    }
  });
  return { runs, gaps };
}

/** Each stretch from a reading past a threshold to the next one within them all. */
export function findExcursions(run: readonly Point[], thresholds: readonly Threshold[]): Span[] {
  const spans: Span[] = [];
  let open: Span | undefined;
  for (const { at, value } of run) {
    const past = thresholds.some(limit => isPast(value, limit));
    if (open) {
      open.to = at;
    } else if (past) {
      open = { from: at, to: at };
      spans.push(open);
    }
    if (!past) {
      open = undefined;
    }
  }
  return spans;
}
