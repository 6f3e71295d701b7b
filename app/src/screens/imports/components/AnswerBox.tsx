import { useState } from 'react';
import { type Option, type Options, PickerBox, PickerSheet } from '../../../components/ui';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  options: Options;
  value: string | null | undefined;
  onChoose: (value: string | undefined) => void;
}

/** A picker whose choice takes effect at once, outside any form. */
export function AnswerBox({ options, value, onChoose, ...box }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const [picked, setPicked] = useState<Option>();
  const chosen = value ? [{ value, label: picked?.value === value ? picked.label : value }] : [];

  return (
    <>
      <PickerBox {...box} text={chosen[0]?.label} onPress={() => setIsOpen(true)} />
      <PickerSheet
        visible={isOpen}
        title={box.label}
        options={options}
        chosen={chosen}
        onChoose={([option]) => {
          setPicked(option);
          onChoose(option?.value);
        }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
