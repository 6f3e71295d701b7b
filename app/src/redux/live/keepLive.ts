import type { ServerMessage } from '@domain/api/live';
import { resources } from '@domain/resources';
import { api, everythingChanged } from '../../api/api';
import { expectApiError } from '../../api/ApiError';
import { backoffDelay } from '../../services/backoff';
import { liveChanged, selectIsOnline } from '../connection/slice';
import { selectCaller } from '../session/selectors';
import { loadAccount } from '../session/thunks';
import type { Job, Stop } from '../types';
import { stopAll, watch } from '../watch';

/** Holds the socket open while online, and refetches whatever it says has changed. */
export const keepLive: Job = (store, { live, connectionCues }) => {
  const { dispatch } = store;
  const caller = selectCaller(store.getState())!;
  const checkAccount = () => dispatch(loadAccount()).catch(expectApiError);
  let failures = 0;

  function onMessage(message: ServerMessage) {
    if (message.type === 'ready') {
      failures = 0;
      dispatch(liveChanged(true));
      dispatch(everythingChanged());
      checkAccount();
    } else if (message.type === 'changed') {
      const changed = resources.filter(resource => message.resources.includes(resource));
      dispatch(api.util.invalidateTags(changed));
      if (changed.includes('members') || changed.includes('organization')) {
        checkAccount();
      }
    }
  }

  function stayConnected(): Stop {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout>;

    async function connect() {
      await live.connect(caller, controller.signal).catch(expectApiError);
      if (!controller.signal.aborted) {
        timer = setTimeout(connect, backoffDelay(failures++));
        dispatch(liveChanged(false));
        // One call tells a lost network, an ended sign-in and a deactivation apart.
        checkAccount();
      }
    }

    connect();
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }

  function whileOnline(): Stop {
    let disconnect = stayConnected();
    // After a spell in the background or a change of network, the old socket can't be trusted.
    const stopCues = connectionCues(() => {
      disconnect();
      disconnect = stayConnected();
    });
    return stopAll([stopCues, () => disconnect()]);
  }

  return stopAll([
    live.onMessage(onMessage),
    watch(store, selectIsOnline, isOnline => (isOnline ? whileOnline() : undefined)),
  ]);
};
