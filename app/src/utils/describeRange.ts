import type { NewStep } from '@domain/api/checklists';
import { i18next } from '../i18n';
import { formatTyped } from './numbers';

export function describeRange({
  min = null,
  max = null,
  unit = '',
}: Pick<NewStep, 'min' | 'max' | 'unit'>): string | undefined {
  const { t } = i18next;
  if (max === null) {
    return min === null
      ? undefined
      : t('checklists.order.atLeast', { min: formatTyped(min, unit) });
  }
  return min === null
    ? t('checklists.order.atMost', { max: formatTyped(max, unit) })
    : t('checklists.order.between', { min: formatTyped(min), max: formatTyped(max, unit) });
}
