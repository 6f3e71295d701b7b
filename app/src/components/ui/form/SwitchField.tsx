import type { FieldValues } from 'react-hook-form';
import { Row } from '../Row';
import { Switch } from '../Switch';
import { Titles } from '../Titles';
import { Field } from './Field';
import { type FieldProps, useField } from './useField';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled,
}: FieldProps<Values, Output>) {
  const { field, error } = useField({ control, name });
  return (
    <Field error={error}>
      <Row gap="md">
        <Titles variant="label" title={label} subtitle={hint} />
        <Switch label={label} value={!!field.value} onChange={field.onChange} disabled={disabled} />
      </Row>
    </Field>
  );
}
