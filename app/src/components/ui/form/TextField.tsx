import type { FieldValues } from 'react-hook-form';
import { InputBox, type InputOptions } from './InputBox';
import { type FieldProps, useField } from './useField';

/** One line of text, or a text area with `multiline`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<Values, Output> & InputOptions) {
  const { field, error } = useField({ control, name });
  return (
    <InputBox
      {...input}
      ref={field.ref}
      error={error}
      value={field.value ?? ''}
      onChangeText={field.onChange}
    />
  );
}
