import { useEffect } from 'react';
import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

/** Keeps a field at a suggested value, unless that is `false`, until the user changes the field. */
export function useSuggested<Values extends FieldValues, Name extends FieldPath<Values>>(
  { resetField, formState }: UseFormReturn<Values>,
  name: Name,
  value: FieldPathValue<Values, Name> | false,
) {
  const isChanged = name in formState.dirtyFields;
  useEffect(() => {
    if (value !== false && !isChanged) {
      resetField(name, { defaultValue: value });
    }
  }, [isChanged, name, resetField, value]);
}
