import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { omit, sortBy, sumBy } from 'es-toolkit';
import { STORAGE_LIMITS } from '../../config/limits';
import { type CacheEntries, type CacheEntry, toCacheEntry } from '../../services/cacheStorage';

export interface CacheState {
  /** The last good reply to each request. */
  entries: CacheEntries;
  /** What the member needs without signal, which is therefore the last to be evicted. */
  pinnedKeys: string[];
  /** The part of the cache's space that other members' unsent changes take. */
  reservedBytes: number;
}

const initialState: CacheState = { entries: {}, pinnedKeys: [], reservedBytes: 0 };

/** Evicting a little more than is needed spares the next saves the sort. */
const SHARE_KEPT = 0.9;

function withinLimits({ entries, pinnedKeys, reservedBytes }: CacheState): CacheEntries {
  const all = Object.entries(entries);
  const evicted: string[] = [];
  let bytes = sumBy(all, ([, entry]) => entry.bytes);
  const fits = (share: number) =>
    bytes <= share * (STORAGE_LIMITS.cacheBytes - reservedBytes) &&
    all.length - evicted.length <= share * STORAGE_LIMITS.cacheEntries;
  if (fits(1)) {
    return entries;
  }

  const pinned = new Set(pinnedKeys);
  const leastNeededFirst = sortBy(all, [([key]) => pinned.has(key), ([, entry]) => entry.savedAt]);
  for (const [key, entry] of leastNeededFirst) {
    if (fits(SHARE_KEPT)) {
      break;
    }
    evicted.push(key);
    bytes -= entry.bytes;
  }
  return omit(entries, evicted);
}

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    cacheRestored(state, { payload }: PayloadAction<Omit<CacheState, 'pinnedKeys'>>) {
      Object.assign(state, payload);
    },
    replySaved: {
      prepare: (key: string, data: unknown, savedAt: number) => ({
        payload: { key, entry: toCacheEntry(key, data, savedAt) },
      }),
      reducer(draft, { payload }: PayloadAction<{ key: string; entry: CacheEntry }>) {
        const { key, entry } = payload;
        const state = original(draft)!;
        const { entries } = state;
        return {
          ...state,
          entries:
            entry.bytes > STORAGE_LIMITS.cacheEntryBytes
              ? omit(entries, [key])
              : withinLimits({ ...state, entries: { ...entries, [key]: entry } }),
        };
      },
    },
    replyForgotten(state, { payload }: PayloadAction<string>) {
      delete state.entries[payload];
    },
    keysPinned(state, { payload }: PayloadAction<string[]>) {
      state.pinnedKeys = payload;
    },
  },
});

export const { cacheRestored, replySaved, replyForgotten, keysPinned } = cacheSlice.actions;
