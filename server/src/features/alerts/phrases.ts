import type { Limit } from '@domain/rules/condition';
import { formatValue } from '@domain/rules/title';
import type { Comparator } from '@domain/vocabulary';

const comparisons: Record<Comparator, string> = {
  gt: 'above',
  gte: 'at or above',
  lt: 'below',
  lte: 'at or below',
};

export function quantity(value: number, { unit }: { unit: string }): string {
  return `${formatValue(value)} ${unit}`.trimEnd();
}

/** Such as "above 8 °C". */
export function pastLimit({ comparator, threshold }: Limit, sensor: { unit: string }): string {
  return `${comparisons[comparator]} ${quantity(threshold, sensor)}`;
}
