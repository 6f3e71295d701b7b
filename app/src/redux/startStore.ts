import { noop, once } from 'es-toolkit';
import { persistStore } from 'redux-persist';
import { api } from '../api/api';
import { createServices, type Platform } from '../services/createServices';
import { deleteSharedFile } from '../services/sharedFiles';
import { fetchAhead } from './cache/fetchAhead';
import { keepAssetDirectory } from './cache/keepAssetDirectory';
import { saveCache } from './cache/saveCache';
import { monitorConnection } from './connection/monitorConnection';
import { deliverPush } from './live/deliverPush';
import { keepLive } from './live/keepLive';
import { sweepPhotos } from './queue/queuedPhotos';
import { sendQueue } from './queue/sendQueue';
import { restoreScope } from './restoration/thunks';
import { keepAccountFresh } from './session/keepAccountFresh';
import { selectIsSignedIn, selectScope } from './session/selectors';
import { createStore } from './store';
import type { Job, RootState, Stop } from './types';
import { stopAll, watch } from './watch';

const ACCOUNT_JOBS: Job[] = [monitorConnection, keepAccountFresh];
const MEMBER_JOBS: Job[] = [
  saveCache,
  sendQueue,
  sweepPhotos,
  keepLive,
  deliverPush,
  fetchAhead,
  keepAssetDirectory,
];

/** Makes the store, restores it from the phone, and runs its background work until `stop`. */
export function startStore(platform?: Partial<Platform>) {
  const services = createServices(platform);
  const store = createStore(services);
  const stops: Stop[] = [];
  let isStopped = false;

  const runWhile = (holds: (state: RootState) => boolean, jobs: Job[]) =>
    watch(store, holds, isOn => stopAll(isOn ? jobs.map(job => job(store, services)) : []));

  const persistor = persistStore(store, null, () => {
    if (isStopped) {
      return;
    }
    if (services.sessionStorage.isKnownEmpty('persist:session')) {
      // The iOS keychain outlives an uninstall.
      services.auth.signOut().catch(noop);
    }
    stops.push(
      runWhile(selectIsSignedIn, ACCOUNT_JOBS),
      runWhile(state => state.restoration.isDone && selectScope(state) !== null, MEMBER_JOBS),
      watch(store, selectScope, scope => {
        if (scope === null) {
          deleteSharedFile();
        }
        store.dispatch(restoreScope());
        return () => store.dispatch(api.util.resetApiState());
      }),
    );
  });

  function stop() {
    isStopped = true;
    persistor.pause();
    stopAll(stops)();
  }

  return { store, stop };
}

/**
 * Android can close the app's window and open another in the same process. A store for each would
 * overwrite the other's queue and tokens when a late reply arrived.
 */
export const startStoreOnce = once(() => startStore());
