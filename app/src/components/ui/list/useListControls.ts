import { useState } from 'react';
import { useDebounced } from '../../../hooks/useDebounced';
import type { Option, Options } from '../picker/options';

/** One chip above a list. Without `options` it switches on and off, and its value is "true". */
export interface Filter<Key extends string = string> {
  key: Key;
  label: string;
  options?: Options;
  pinned?: readonly Option[];
  multiple?: boolean;
  /** A better name for a set of choices than "first +2", when there is one. */
  describe?: (values: string[]) => string | undefined;
}

export type Chosen<Key extends string> = Partial<Record<Key, readonly Option[]>>;

export interface ListControls<Key extends string = string> {
  /** The search box as typed. */
  text: string;
  setText(text: string): void;
  /** The search to send: trimmed, and settled after typing. */
  q: string;
  chosen: Chosen<Key>;
  choose(key: Key, options: readonly Option[]): void;
  values<Value extends string = string>(key: Key): Value[];
  /** Whether the user's own search or filters could be why the list is empty. */
  isNarrowed: boolean;
  clear(): void;
}

/** The search and filter state of a list, to hand to `ListScreen` and to build its query from. */
export function useListControls<Key extends string = never>(
  initial: Chosen<Key> = {},
): ListControls<Key> {
  const [text, setText] = useState('');
  const [changed, setChanged] = useState<Chosen<Key>>();
  const chosen = changed ?? initial;
  const q = useDebounced(text.trim());

  return {
    text,
    setText,
    q,
    chosen,
    choose: (key, options) => setChanged({ ...chosen, [key]: options }),
    values: <Value extends string>(key: Key) =>
      (chosen[key] ?? []).map(option => option.value as Value),
    isNarrowed: q !== '' || Object.values(changed ?? {}).flat().length > 0,
    clear() {
      setText('');
      setChanged({});
    },
  };
}
