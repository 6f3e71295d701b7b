import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MOST_WITHOUT_SEARCH } from '../../../config/limits';
import { Button } from '../Button';
import { OptionRow } from '../OptionRow';
import { Sheet } from '../overlay/Sheet';
import { localSearch, type Option, type Options } from './options';
import { SearchedOptions } from './SearchedOptions';

interface Props<Choice extends Option> {
  visible: boolean;
  title: string;
  subtitle?: string;
  options: Options<Choice>;
  /** Offered first, such as "Me". */
  pinned?: readonly Choice[];
  chosen: readonly Option[];
  multiple?: boolean;
  /** Names the row that clears a single choice. */
  noneLabel?: string;
  onChoose: (chosen: Choice[]) => void;
  onClose: () => void;
}

/** A single choice closes at once; a multiple one waits for Apply. */
export function PickerSheet<Choice extends Option>({
  visible,
  title,
  subtitle,
  options,
  pinned = [],
  chosen,
  multiple,
  noneLabel,
  onChoose,
  onClose,
}: Props<Choice>) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Choice[] | null>(null);
  const ticked = draft ?? (chosen as Choice[]);

  function close() {
    setDraft(null);
    onClose();
  }
  function finish(choices: Choice[]) {
    close();
    onChoose(choices);
  }

  function renderOption(option: Choice) {
    const others = ticked.filter(({ value }) => value !== option.value);
    const checked = others.length < ticked.length;
    return (
      <OptionRow
        key={option.value}
        label={option.label}
        detail={option.detail}
        icon={option.icon}
        checked={checked}
        multiple={multiple}
        onPress={() =>
          multiple ? setDraft(checked ? others : [...others, option]) : finish([option])
        }
      />
    );
  }

  const lead = (
    <>
      {!multiple && !!noneLabel && (
        <OptionRow label={noneLabel} checked={ticked.length === 0} onPress={() => finish([])} />
      )}
      {pinned.map(renderOption)}
    </>
  );
  const isShort = !('useSearch' in options) && options.length <= MOST_WITHOUT_SEARCH;

  return (
    <Sheet
      visible={visible}
      title={title}
      subtitle={subtitle}
      tall={!isShort}
      onClose={close}
      footer={
        multiple && (
          <>
            <Button grow={1} variant="quiet" label={t('common.reset')} onPress={() => finish([])} />
            <Button grow={1} label={t('common.apply')} onPress={() => finish(ticked)} />
          </>
        )
      }
    >
      {isShort ? (
        <View>
          {lead}
          {options.map(renderOption)}
        </View>
      ) : (
        <SearchedOptions
          source={'useSearch' in options ? options : localSearch(options)}
          lead={lead}
          renderOption={renderOption}
        />
      )}
    </Sheet>
  );
}
