import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { ApiError } from '../api/ApiError';
import { STORAGE_LIMITS } from '../config/limits';
import { inTurn } from './inTurn';
import { byteLength, type GuardedStorage } from './storage';

const ANY_QUEUE = /^(unreadable-)?queue:/;

const storedItem = z.object({
  /** Sent along as the client id, which makes sending twice harmless. */
  id: z.string(),
  kind: z.string(),
  /** Items of one lane are sent in order, and hold back no other lane. */
  lane: z.string(),
  payload: z.unknown(),
  createdAt: z.number(),
  /** Until then the item is not sent, and can be undone. */
  notBefore: z.number().optional(),
  /** Why the server would not take the item, which now waits for the user. */
  refusal: z.object({ message: z.string(), isConflict: z.boolean() }).optional(),
});

const storedQueue = z.object({ version: z.literal(1), items: z.array(storedItem) });

export type QueueItem<Payload = unknown> = z.infer<typeof storedItem> & { payload: Payload };

export interface QueueStorage {
  read(scope: string): Promise<QueueItem[]>;
  /** Counts the bytes that other members' queues take, which can't grow while this one is in use. */
  measureOthers(scope: string): Promise<number>;
  /** Resolves with the new items once they are in storage. On a rejection nothing has changed. */
  update(scope: string, change: (items: QueueItem[]) => QueueItem[]): Promise<QueueItem[]>;
}

export function createQueueStorage(storage: GuardedStorage): QueueStorage {
  const run = inTurn();
  const known = new Map<string, QueueItem[]>();
  const keyOf = (scope: string) => `queue:${scope}`;
  let bytesOfOthers = 0;

  async function readStored(key: string): Promise<QueueItem[]> {
    const text = await storage.getItem(key);
    if (text === null) {
      return [];
    }
    const [, queue] = attempt(() => storedQueue.parse(JSON.parse(text)));
    if (!queue) {
      // Set aside rather than overwritten, since it may hold words that someone typed.
      await storage.setItem(`unreadable-${key}`, text);
    }
    return queue?.items ?? [];
  }

  async function load(scope: string): Promise<QueueItem[]> {
    const items = known.get(scope) ?? (await readStored(keyOf(scope)));
    known.set(scope, items);
    return items;
  }

  return {
    read: scope => run(() => load(scope)),

    async measureOthers(scope) {
      bytesOfOthers = await storage.measure(key => ANY_QUEUE.test(key) && key !== keyOf(scope));
      return bytesOfOthers;
    },

    update: (scope, change) =>
      run(async () => {
        const before = await load(scope);
        const items = change(before);
        const text = JSON.stringify({ version: 1, items });
        const { queueBytes, cacheBytes } = STORAGE_LIMITS;
        const room = queueBytes - Math.max(0, bytesOfOthers - cacheBytes);
        if (items.length > before.length && byteLength(text) > room) {
          throw new ApiError('storage', { code: 'queue_full' });
        }
        await (items.length > 0
          ? storage.setItem(keyOf(scope), text)
          : storage.removeItem(keyOf(scope)));
        known.set(scope, items);
        return items;
      }),
  };
}
