import type { Comparator } from '../vocabulary';

export interface Reading {
  value: number;
  recordedAt: number;
}

export interface Limit {
  comparator: Comparator;
  threshold: number;
}

/** What a rule asks of one sensor. */
export interface Condition extends Limit {
  sustainMinutes: number;
  /** The sensor speaks only when its value changes, so its last value stands until the next. */
  reportsOnChange: boolean;
}

export function breaches({ comparator, threshold }: Limit, value: number): boolean {
  switch (comparator) {
    case 'gt':
      return value > threshold;
    case 'gte':
      return value >= threshold;
    case 'lt':
      return value < threshold;
    case 'lte':
      return value <= threshold;
  }
}

export function isUpperLimit(comparator: Comparator): boolean {
  return comparator === 'gt' || comparator === 'gte';
}

/** Whichever of two values lies further past the threshold. */
export function worseValue(comparator: Comparator, a: number, b: number): number {
  return isUpperLimit(comparator) ? Math.max(a, b) : Math.min(a, b);
}
