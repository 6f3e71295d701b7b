import type { Resource } from '@domain/resources';
import { createSelector } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { z } from 'zod';
import type { ApiError } from '../../api/ApiError';
import type { ApiRequest } from '../../api/types';
import { newId } from '../../services/newId';
import type { QueueItem } from '../../services/queueStorage';
import type { AppThunk } from '../types';
import { selectWaiting } from './selectors';
import { changeQueue } from './thunks';

interface Conflict {
  /** What each waiting item of the lane becomes: itself, other items, or none. */
  rewrite(waiting: QueueItem): QueueItem[];
  /** Puts the server's version of the record on screen. */
  adopt: AppThunk;
}

/** One kind of change that can wait for a connection. List a new kind in `kinds/index.ts`. */
export interface QueueKind<Payload = unknown, Reply = unknown> {
  /** Stored with each item, so it can never change. */
  name: string;
  lane(payload: Payload): string;
  /** Sending it can take minutes on a weak signal, so the other kinds go past it. */
  isUpload?: boolean;
  request(item: QueueItem<Payload>): ApiRequest | Promise<ApiRequest>;
  /** Only a reply that passes this is an acknowledgement. */
  reply: z.ZodType<Reply>;
  changes: Resource[];
  /** For the "Not sent" list. `text` is whatever the user typed. */
  describe(payload: Payload, t: TFunction): { title: string; subject?: string; text?: string };
  /** Writes the change into the copies that the phone holds, as its overlay comes off. */
  onSent?(reply: Reply, item: QueueItem<Payload>): AppThunk;
  /** Says how to go on, if this refusal means that someone else changed the record first. */
  asConflict?(error: ApiError, item: QueueItem<Payload>): Conflict | undefined;
}

export function defineKind<Payload, Reply>(kind: QueueKind<Payload, Reply>) {
  const is = (item: QueueItem): item is QueueItem<Payload> => item.kind === kind.name;

  const toItem = (payload: Payload): QueueItem<Payload> => ({
    id: newId(),
    kind: kind.name,
    lane: kind.lane(payload),
    payload,
    createdAt: Date.now(),
  });

  /** Resolves with the item's id once it is in storage. `removeItem` undoes it. */
  const enqueue =
    (payload: Payload, options?: Pick<QueueItem, 'notBefore'>): AppThunk<Promise<string>> =>
    async dispatch => {
      const item = { ...toItem(payload), ...options };
      await dispatch(changeQueue(items => [...items, item]));
      return item.id;
    };

  /** This kind's unsent items, oldest first, to lay over what the server last said. */
  const selectPending = createSelector(selectWaiting, items => items.filter(is));

  return { ...kind, is, toItem, enqueue, selectPending };
}
