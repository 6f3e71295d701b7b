import { expectApiError } from '../../api/ApiError';
import { selectIsOnline } from '../connection/slice';
import type { Job } from '../types';
import { stopAll, watch } from '../watch';
import { loadAccount } from './thunks';

/** Picks up a new role, a deactivation or an invitation at launch and on every return. */
export const keepAccountFresh: Job = (store, { connectionCues }) => {
  function reload() {
    if (selectIsOnline(store.getState())) {
      store.dispatch(loadAccount()).catch(expectApiError);
    }
  }
  return stopAll([watch(store, selectIsOnline, reload), connectionCues(reload)]);
};
