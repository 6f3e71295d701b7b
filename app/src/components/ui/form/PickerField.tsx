import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IconGlyph } from '../../icons';
import type { Option, Options } from '../picker/options';
import { PickerSheet } from '../picker/PickerSheet';
import { PickerBox } from './PickerBox';
import { type FieldProps, useField } from './useField';

interface Props<Choice extends Option> {
  options: Options<Choice>;
  /** Names for values that were not picked here, such as those of the record being edited. */
  known?: readonly (Option | null | undefined)[];
  /** The field holds an array of values rather than one value or null. */
  multiple?: boolean;
  icon?: IconGlyph;
  /** Also names the row that clears the field, when it is not required. */
  placeholder?: string;
  onChosen?: (chosen: Choice[]) => void;
}

export function PickerField<Values extends FieldValues, Output, Choice extends Option>({
  control,
  name,
  options,
  known = [],
  multiple,
  icon,
  onChosen,
  ...box
}: FieldProps<Values, Output> & Props<Choice>) {
  const { t } = useTranslation();
  const { field, error } = useField({ control, name });
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Option[]>([]);

  const named = [...picked, ...known, ...('useSearch' in options ? [] : options)];
  const values: string[] = [field.value || []].flat();
  const chosen = values.map(
    value => named.find(option => option?.value === value) ?? { value, label: '…' },
  );
  const single: Option | undefined = multiple ? undefined : chosen[0];

  function choose(choices: Choice[]) {
    setPicked(choices);
    field.onChange(multiple ? choices.map(choice => choice.value) : (choices[0]?.value ?? null));
    onChosen?.(choices);
  }

  return (
    <>
      <PickerBox
        {...box}
        error={error}
        icon={single?.icon ?? icon}
        text={chosen.map(option => option.label).join(', ')}
        detail={single?.detail}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title={box.label}
        options={options}
        chosen={chosen}
        multiple={multiple}
        noneLabel={box.required ? undefined : (box.placeholder ?? t('common.none'))}
        onChoose={choose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
