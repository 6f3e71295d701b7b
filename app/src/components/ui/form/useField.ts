import { createContext, useContext, useEffect } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

export interface FieldProps<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  required?: boolean;
  disabled?: boolean;
}

/** Lets a field with an error unfold the section around it. */
export const RevealContext = createContext<() => void>(() => {});

const shownFields = new WeakMap<object, Set<string>>();

/** Whether an error of that name would be seen at a field. */
export function isFieldShown(control: object, name: string): boolean {
  return shownFields.get(control)?.has(name) ?? false;
}

export function useField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FieldProps<Values, Output>, 'control' | 'name'>) {
  const { field, fieldState, formState } = useController({ control, name });
  const error = fieldState.error?.message;
  const reveal = useContext(RevealContext);

  useEffect(() => {
    const names = shownFields.get(control) ?? new Set();
    shownFields.set(control, names.add(name));
    return () => void names.delete(name);
  }, [control, name]);

  useEffect(() => {
    if (error) {
      reveal();
    }
  }, [error, formState.submitCount, reveal]);

  return { field, error };
}
