import { type SkipToken, skipToken } from '@reduxjs/toolkit/query/react';

/** The organisation's one record of a kind, while it has no second: a form need not ask which. */
export function useOnly<Item>(
  useList: (query: { limit: number } | SkipToken) => { items: readonly Item[] },
  isWanted: boolean,
): Item | undefined {
  const { items } = useList(isWanted ? { limit: 2 } : skipToken);
  return items.length === 1 ? items[0] : undefined;
}
