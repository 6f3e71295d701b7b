import { uniqBy } from 'es-toolkit';
import { expectApiError, isRefusal } from '../../api/ApiError';
import { backoffDelay } from '../../services/backoff';
import type { QueueItem } from '../../services/queueStorage';
import { selectIsOnline } from '../connection/slice';
import type { AppThunk, Job } from '../types';
import { stopAll, watch } from '../watch';
import { selectWaiting } from './selectors';
import { sendItem } from './sendItem';
import { changeQueue } from './thunks';

const EVERY_LANE = '*';

/** Sends waiting items one at a time, oldest first. A lane that fails waits while others go on. */
export const sendQueue: Job = store => {
  const holds = new Map<string, { failures: number; until: number }>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isBusy = false;
  let isStopped = false;

  const heldUntil = (lane: string) => holds.get(lane)?.until ?? 0;
  const dueAt = (item: QueueItem) =>
    Math.max(item.notBefore ?? 0, heldUntil(item.lane), heldUntil(EVERY_LANE));

  function hold(lane: string) {
    const failures = holds.get(lane)?.failures ?? 0;
    holds.set(lane, { failures: failures + 1, until: Date.now() + backoffDelay(failures) });
  }

  async function attempt(lane: string, step: AppThunk<Promise<void>>) {
    isBusy = true;
    try {
      await store.dispatch(step);
      holds.delete(lane);
      holds.delete(EVERY_LANE);
    } catch (error) {
      hold(isRefusal(error, 401, 429) ? EVERY_LANE : lane);
      expectApiError(error);
    } finally {
      isBusy = false;
      next();
    }
  }

  function next() {
    clearTimeout(timer);
    const state = store.getState();
    if (isBusy || isStopped) {
      return;
    }
    if (!state.queue.isRead) {
      const readAgain = changeQueue(items => items);
      timer = setTimeout(() => attempt(EVERY_LANE, readAgain), heldUntil(EVERY_LANE) - Date.now());
      return;
    }
    const heads = uniqBy(selectWaiting(state), item => item.lane);
    if (!selectIsOnline(state) || heads.length === 0) {
      return;
    }
    const due = heads.find(item => dueAt(item) <= Date.now());
    if (due) {
      attempt(due.lane, sendItem(due));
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
