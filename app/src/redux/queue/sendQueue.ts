import { identity, uniqBy } from 'es-toolkit';
import { expectApiError, isRefusal } from '../../api/ApiError';
import { backoffDelay } from '../../services/backoff';
import type { QueueItem } from '../../services/queueStorage';
import { selectIsOnline } from '../connection/slice';
import type { AppThunk, Job } from '../types';
import { stopAll, watch } from '../watch';
import { kindOf } from './kinds';
import { selectWaiting } from './selectors';
import { sendItem } from './sendItem';
import { changeQueue } from './thunks';

const EVERY_LANE = '*';

type Sender = 'uploads' | 'changes';

const senderOf = (item: QueueItem): Sender => (kindOf(item).isUpload ? 'uploads' : 'changes');

/**
 * Each of the two senders takes its waiting items one at a time, oldest first.
 * A lane that fails waits while others go on.
 */
export const sendQueue: Job = store => {
  const holds = new Map<string, { failures: number; until: number }>();
  const busy = new Set<Sender>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const heldUntil = (lane: string) => holds.get(lane)?.until ?? 0;
  const dueAt = (item: QueueItem) =>
    Math.max(item.notBefore ?? 0, heldUntil(item.lane), heldUntil(EVERY_LANE));

  function hold(lane: string) {
    const failures = holds.get(lane)?.failures ?? 0;
    holds.set(lane, { failures: failures + 1, until: Date.now() + backoffDelay(failures) });
  }

  async function attempt(sender: Sender, lane: string, step: AppThunk<Promise<void>>) {
    busy.add(sender);
    try {
      await store.dispatch(step);
      holds.delete(lane);
      holds.delete(EVERY_LANE);
    } catch (error) {
      hold(isRefusal(error, 401, 429) ? EVERY_LANE : lane);
      expectApiError(error);
    } finally {
      busy.delete(sender);
      next();
    }
  }

  /** Breaks off if the user takes the item back, for which a slow upload leaves time. */
  function send(item: QueueItem) {
    const controller = new AbortController();
    const stopWatching = watch(
      store,
      ({ queue }) => queue,
      ({ isRead, items }) => {
        if (isRead && !items.some(({ id }) => id === item.id)) {
          controller.abort();
        }
      },
    );
    attempt(senderOf(item), item.lane, sendItem(item, controller.signal)).finally(stopWatching);
  }

  const readAgain = () => attempt('changes', EVERY_LANE, changeQueue(identity));

  function next() {
    clearTimeout(timer);
    const state = store.getState();
    if (isStopped) {
      return;
    }
    if (!state.queue.isRead) {
      if (!busy.has('changes')) {
        timer = setTimeout(readAgain, heldUntil(EVERY_LANE) - Date.now());
      }
      return;
    }
    const heads = uniqBy(selectWaiting(state), item => item.lane).filter(
      item => !busy.has(senderOf(item)),
    );
    if (!selectIsOnline(state) || heads.length === 0) {
      return;
    }
    const due = heads.find(item => dueAt(item) <= Date.now());
    if (due) {
      send(due);
      next();
    } else {
      timer = setTimeout(next, Math.min(...heads.map(dueAt)) - Date.now());
    }
  }

  return stopAll([
    watch(store, state => state.queue, next),
    watch(store, selectIsOnline, next),
    () => {
      isStopped = true;
      clearTimeout(timer);
    },
  ]);
};
