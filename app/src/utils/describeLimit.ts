import { enumLabel } from '../i18n';
import { formatTyped } from './numbers';

/** Such as "Above 8 °C". */
export const describeLimit = (comparator: string, threshold: number, unit: string): string =>
  `${enumLabel('comparator', comparator)} ${formatTyped(threshold, unit)}`;
