import type { Days } from '../../platform/days';

export interface Stretch {
  startedAt: number;
  endedAt: number | null;
}

export function overlap(a: Stretch, b: Stretch): boolean {
  return a.startedAt < (b.endedAt ?? Infinity) && b.startedAt < (a.endedAt ?? Infinity);
}

export function covers(outer: Stretch, inner: Stretch): boolean {
  return (
    outer.startedAt <= inner.startedAt && (inner.endedAt ?? Infinity) <= (outer.endedAt ?? Infinity)
  );
}

export function isDuring(stretch: Stretch, { since, before }: Days): boolean {
  return overlap(stretch, { startedAt: since, endedAt: before });
}
