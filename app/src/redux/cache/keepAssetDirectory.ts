import { MINUTE } from '@domain/durations';
import { useAssetDirectory } from '../../api/assets';
import { backoffDelay } from '../../services/backoff';
import { selectIsOnline } from '../connection/slice';
import type { Job, RootState } from '../types';
import { stopAll, watch } from '../watch';

/** The app connects at each return to the foreground, which is too often for so large a reply. */
const TRUSTED_FOR_MS = 10 * MINUTE;

/** All phones hear of a change at once, so the larger the directory, the more they spread out. */
const SPREAD_MS_PER_BYTE = 0.05;

const key = useAssetDirectory.keyOf();

export const selectSavedDirectory = (state: RootState) => state.cache.entries[key];

/** Keeps the assets that a problem can be reported on ready for when the signal goes. */
export const keepAssetDirectory: Job = (store, { live }) => {
  const { dispatch, getState } = store;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isOutdated = false;
  let isStopped = false;

  function plan() {
    if (isOutdated && !isStopped && selectIsOnline(getState())) {
      const spread = (selectSavedDirectory(getState())?.bytes ?? 0) * SPREAD_MS_PER_BYTE;
      timer ??= setTimeout(renew, failures > 0 ? backoffDelay(failures) : Math.random() * spread);
    }
  }

  async function renew() {
    isOutdated = false;
    try {
      await dispatch(useAssetDirectory.fetchAhead());
      failures = 0;
    } catch {
      isOutdated = true;
      failures++;
    }
    timer = undefined;
    plan();
  }

  function checkAge() {
    isOutdated ||= (selectSavedDirectory(getState())?.savedAt ?? 0) < Date.now() - TRUSTED_FOR_MS;
    plan();
  }

  return stopAll([
    watch(store, selectIsOnline, checkAge),
    live.onMessage(message => {
      if (message.type === 'ready') {
        checkAge();
      } else if (message.type === 'changed' && message.resources.includes('assets')) {
        isOutdated = true;
        plan();
      }
    }),
    () => {
      isStopped = true;
      clearTimeout(timer);
    },
  ]);
};
