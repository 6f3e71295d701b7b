import { everythingChanged } from '../../api/api';
import { backoffDelay } from '../../services/backoff';
import type { Job, Stop } from '../types';
import { stopAll, watch } from '../watch';
import { selectIsOnline } from './slice';
import { probeServer } from './thunks';

/** A connection lost again sooner than this keeps some of its backoff, so that it cannot spin. */
const STEADY_AFTER_MS = 5_000;
const FAILURES_CARRIED_OVER = 3;

/** While offline, keeps trying the server; once it answers, every screen is brought up to date. */
export const monitorConnection: Job = (store, { connectionCues }) => {
  let failures = 0;
  let returnedAt = 0;

  function probeUntilStopped(): Stop {
    let timer: ReturnType<typeof setTimeout>;
    function schedule() {
      timer = setTimeout(() => {
        store.dispatch(probeServer());
        schedule();
      }, backoffDelay(failures++));
    }

    const isFlapping = Date.now() - returnedAt < STEADY_AFTER_MS;
    failures = isFlapping ? Math.min(failures, FAILURES_CARRIED_OVER) : 0;
    schedule();
    return () => clearTimeout(timer);
  }

  function catchUp() {
    if (failures > 0) {
      returnedAt = Date.now();
      store.dispatch(everythingChanged());
    }
  }

  return stopAll([
    connectionCues(() => store.dispatch(probeServer())),
    watch(store, selectIsOnline, isOnline => (isOnline ? catchUp() : probeUntilStopped())),
  ]);
};
