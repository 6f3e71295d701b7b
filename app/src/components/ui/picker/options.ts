import { foldCase } from '@domain/fold-case';
import { once } from 'es-toolkit';
import type { Paged } from '../../../api/results';
import { type EnumName, enumLabel } from '../../../i18n';
import type { IconGlyph } from '../../icons';

/** One thing to choose, in segments, tiles, filters and pickers alike. */
export interface Option<Value = string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconGlyph;
}

type Found<Item> = Pick<Paged<Item>, 'items'> & Partial<Omit<Paged<Item>, 'data'>>;

export interface OptionSearch<Choice extends Option = Option> {
  useSearch: (text: string) => Found<Choice>;
  /** What to do when there is nothing to choose from. */
  emptyMessage?: string;
}

export type Options<Choice extends Option = Option> = readonly Choice[] | OptionSearch<Choice>;

/** Options that a list endpoint searches and pages. Nothing is fetched until the picker opens. */
export function serverOptions<Query, Item, Choice extends Option>(
  useList: (query: Query) => Found<Item>,
  toQuery: (text: string) => NoInfer<Query>,
  toOption: (item: Item) => Choice,
): OptionSearch<Choice> {
  return {
    useSearch(text) {
      const list = useList(toQuery(text));
      return { ...list, items: list.items.map(toOption) };
    },
  };
}

export function localSearch<Choice extends Option>(
  options: readonly Choice[],
): OptionSearch<Choice> {
  const folded = once(() =>
    options.map(({ label, detail = '' }) => foldCase(`${label} ${detail}`)),
  );
  return {
    useSearch(text) {
      const wanted = foldCase(text);
      return { items: options.filter((_, index) => !wanted || folded()[index]?.includes(wanted)) };
    },
  };
}

export function enumOptions<Value extends string>(
  name: EnumName,
  values: readonly Value[],
): Option<Value>[] {
  return values.map(value => ({ value, label: enumLabel(name, value) }));
}

/** The option for an id and a name that a record may or may not have. */
export function knownOption(value?: string | null, label?: string | null): Option | undefined {
  return value && label ? { value, label } : undefined;
}
