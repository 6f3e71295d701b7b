import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { parseNumber } from '../../../utils';
import { InputBox, type InputOptions } from './InputBox';
import { type FieldProps, useField } from './useField';

interface Props extends InputOptions {
  /** For counts and minutes, which need only digits. */
  whole?: boolean;
}

// The decimal pad of iOS has no minus key.
const SIGNED_DECIMALS = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Holds a number, or null while blank. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  whole,
  ...input
}: FieldProps<Values, Output> & Props) {
  const { field, error } = useField({ control, name });
  const value: number | null = field.value ?? null;
  // "-" and "2," stay as typed for as long as they stand for the form's value.
  const [typed, setTyped] = useState('');
  const text = Object.is(parseNumber(typed), value) ? typed : String(value ?? '');

  return (
    <InputBox
      keyboardType={whole ? 'number-pad' : SIGNED_DECIMALS}
      autoCorrect={false}
      {...input}
      ref={field.ref}
      error={error}
      value={text}
      onChangeText={next => {
        setTyped(next);
        field.onChange(parseNumber(next));
      }}
    />
  );
}
