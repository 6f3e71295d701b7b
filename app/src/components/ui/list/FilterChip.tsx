import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';
import type { Option } from '../picker/options';
import { PickerSheet } from '../picker/PickerSheet';
import type { Filter } from './useListControls';

interface Props {
  filter: Filter;
  chosen: readonly Option[];
  onChoose: (options: Option[]) => void;
}

export function FilterChip({ filter, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { label, options, pinned, multiple, describe } = filter;
  const [first = '', ...rest] = chosen.map(option => option.label);

  if (!options) {
    return (
      <Chip
        label={label}
        selected={!!first}
        onPress={() => onChoose(first ? [] : [{ value: 'true', label }])}
      />
    );
  }

  const value =
    describe?.(chosen.map(option => option.value)) ??
    (rest.length > 0 ? t('kit.list.andMore', { first, count: rest.length }) : first);
  return (
    <>
      <Chip
        opens
        label={first ? t('kit.list.chip', { name: label, value }) : label}
        selected={!!first}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={open}
        title={label}
        options={options}
        pinned={pinned}
        chosen={chosen}
        multiple={multiple}
        noneLabel={t('kit.list.any')}
        onChoose={onChoose}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
