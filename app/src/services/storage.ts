import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { sumBy } from 'es-toolkit';
import { ApiError, throwStorageError } from '../api/ApiError';
import { inTurn } from './inTurn';

export type PhoneStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export interface GuardedStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** The space that the matching keys take. */
  measure(matches: (key: string) => boolean): Promise<number>;
  /** The last read of this key succeeded and found nothing. */
  isKnownEmpty(key: string): boolean;
}

export const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/**
 * Storage for what cannot be fetched again. Calls land in the order they were made, failures are
 * reported, and a key whose last read failed is not written, since that would erase what it holds.
 */
export function guardStorage(storage: PhoneStorage, makeRoom: () => Promise<void>): GuardedStorage {
  const run = inTurn();
  const lastRead = new Map<string, 'failed' | 'empty' | 'found'>();

  const write = (key: string, action: () => Promise<void>) =>
    run(async () => {
      if (lastRead.get(key) === 'failed') {
        throw new ApiError('storage');
      }
      await action()
        .catch(() => makeRoom().then(action))
        .catch(throwStorageError);
    });

  return {
    getItem: key =>
      run(async () => {
        lastRead.set(key, 'failed');
        const value = await storage.getItem(key).catch(throwStorageError);
        lastRead.set(key, value === null ? 'empty' : 'found');
        return value;
      }),
    setItem: (key, value) => write(key, () => storage.setItem(key, value)),
    removeItem: key => write(key, () => storage.removeItem(key)),
    measure: matches =>
      run(async () => {
        const keys = (await storage.getAllKeys()).filter(matches);
        const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
        return sumBy(pairs, pair => byteLength(pair.join('')));
      }),
    isKnownEmpty: key => lastRead.get(key) === 'empty',
  };
}
