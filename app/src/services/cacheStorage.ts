import { MINUTE } from '@domain/durations';
import { attempt, isEqual, omit, partition } from 'es-toolkit';
import { z } from 'zod';
import { inTurn } from './inTurn';
import { byteLength, type PhoneStorage } from './storage';

export interface CacheEntry {
  data: unknown;
  savedAt: number;
  bytes: number;
}

export type CacheEntries = Record<string, CacheEntry>;

export interface CacheStorage {
  /** Reads one scope's entries, and removes those of every other. */
  open(scope: string | null): Promise<CacheEntries>;
  /** Writes only the entries that have changed. Does nothing unless `scope` is the open one. */
  save(scope: string | null, entries: CacheEntries): Promise<void>;
  /** Frees all of the space that the cache takes. */
  clear(): Promise<void>;
}

const PREFIX = 'cache:';

/** Covers the scope in the storage key and the envelope around the data. */
const OVERHEAD_BYTES = 200;

const storedEntry = z.object({ data: z.looseObject({}), savedAt: z.number(), bytes: z.number() });

export function toCacheEntry(key: string, data: unknown, savedAt: number): CacheEntry {
  return { data, savedAt, bytes: byteLength(key + JSON.stringify(data)) + OVERHEAD_BYTES };
}

/** Most live updates leave a given reply as it was, and its age is shown in whole minutes. */
const isWorthWriting = (entry: CacheEntry, stored: CacheEntry | undefined) =>
  !stored ||
  Math.abs(entry.savedAt - stored.savedAt) >= MINUTE ||
  !isEqual(entry.data, stored.data);

/** Keeps each reply under a key of its own, so that a corrupt one costs only itself. */
export function createCacheStorage(storage: PhoneStorage, version: number): CacheStorage {
  const run = inTurn();
  const prefixOf = (scope: string | null) => `${PREFIX}${version}:${scope}:`;
  const allKeys = async () => (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));
  let openScope: string | null = null;
  let written: CacheEntries = {};
  let compared: CacheEntries = {};
  let newest: CacheEntries = {};

  async function remove(keys: string[]) {
    if (keys.length > 0) {
      await storage.multiRemove(keys);
    }
  }

  return {
    open: scope =>
      run(async () => {
        openScope = scope;
        written = compared = {};
        const prefix = prefixOf(scope);
        const [own, others] = partition(await allKeys(), key => key.startsWith(prefix));
        await remove(others);

        const entries: CacheEntries = {};
        for (const [key, text] of own.length > 0 ? await storage.multiGet(own) : []) {
          const [, entry] = attempt(() => storedEntry.parse(JSON.parse(text ?? '')));
          if (entry) {
            entries[key.slice(prefix.length)] = entry;
          }
        }
        written = entries;
        return entries;
      }),

    save(scope, entries) {
      newest = entries;
      return run(async () => {
        if (scope !== openScope || entries !== newest) {
          return;
        }
        const prefix = prefixOf(scope);
        const gone = Object.keys(written).filter(key => !(key in entries));
        const changed = Object.entries(entries).filter(
          ([key, entry]) => compared[key] !== entry && isWorthWriting(entry, written[key]),
        );
        await remove(gone.map(key => prefix + key));
        if (changed.length > 0) {
          await storage.multiSet(
            changed.map(([key, entry]) => [prefix + key, JSON.stringify(entry)]),
          );
        }
        written = { ...omit(written, gone), ...Object.fromEntries(changed) };
        compared = entries;
      });
    },

    // Out of turn, so that the queue never waits behind a slow write of the cache.
    clear: async () => remove(await allKeys()),
  };
}
