import { expectApiError } from '../../api/ApiError';
import type { Job } from '../types';
import { watch } from '../watch';
import { loadAccount } from './thunks';

/** Picks up a new role, a deactivation or an invitation at launch and on every reconnection. */
export const keepAccountFresh: Job = store =>
  watch(
    store,
    state => state.connection.isOnline,
    isOnline => {
      if (isOnline) {
        store.dispatch(loadAccount()).catch(expectApiError);
      }
    },
  );
