import { type FieldValues, useWatch } from 'react-hook-form';
import { GlobeIcon } from '../icons';
import { type FieldProps, PickerField } from '../ui';
import { timeZoneLabel, timeZoneOptions } from './timeZoneOptions';

export function TimeZoneField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
) {
  // The server also takes names that the list leaves out, such as a zone's former one.
  const value: string = useWatch({ control: props.control, name: props.name });
  return (
    <PickerField
      {...props}
      required
      icon={GlobeIcon}
      options={timeZoneOptions}
      known={[{ value, label: timeZoneLabel(value) }]}
    />
  );
}
