import type { FieldChange } from '@domain/field-changes';
import { snakeCase } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { enumLabel } from '../../i18n';

const enumFields = ['role', 'priority', 'comparator', 'assignMode'] as const;

/** Numbers are not rounded, or a small change would look like none. */
function describeValue(field: string, value: FieldChange['to'], t: TFunction): string {
  if (value === null || value === '') {
    return t('common.none');
  }
  if (typeof value === 'boolean') {
    return t(value ? 'audit.on' : 'audit.off');
  }
  if (field.endsWith('Minutes')) {
    return t('audit.minutes', { minutes: value });
  }
  const enumName = enumFields.find(name => name === field);
  return enumName ? enumLabel(enumName, String(value)) : String(value);
}

export function describeChange(
  { field, from, to }: FieldChange,
  t: TFunction,
): Record<keyof FieldChange, string> {
  return {
    field: enumLabel('auditField', snakeCase(field)),
    from: describeValue(field, from, t),
    to: describeValue(field, to, t),
  };
}
