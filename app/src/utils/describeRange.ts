import type { NewStep } from '@domain/api/checklists';
import { i18next } from '../i18n';
import { formatNumber, formatValue } from './numbers';

export function describeRange({
  min = null,
  max = null,
  unit = '',
}: Pick<NewStep, 'min' | 'max' | 'unit'>): string | undefined {
  const { t } = i18next;
  if (max === null) {
    return min === null
      ? undefined
      : t('checklists.order.atLeast', { min: formatValue(min, unit) });
  }
  return min === null
    ? t('checklists.order.atMost', { max: formatValue(max, unit) })
    : t('checklists.order.between', { min: formatNumber(min), max: formatValue(max, unit) });
}
