import { combineReducers, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { noop, pick } from 'es-toolkit';
import { createMigrate, persistReducer } from 'redux-persist';
import { api } from '../api/api';
import type { Services } from '../services/createServices';
import { cacheSlice } from './cache/slice';
import { connectionSlice } from './connection/slice';
import { migrations, STATE_VERSION } from './migrations';
import { queueSlice } from './queue/slice';
import { restorationSlice } from './restoration/slice';
import { selectScope } from './session/selectors';
import { sessionSlice } from './session/slice';

export function createStore(services: Services) {
  const sessionPersistence = {
    key: 'session',
    storage: services.sessionStorage,
    version: STATE_VERSION,
    migrate: createMigrate(migrations),
    // With a time-out, a slow read is followed by writing an empty session over the stored one.
    timeout: 0,
    writeFailHandler: noop,
  };

  const slices = combineReducers({
    session: persistReducer(sessionPersistence, sessionSlice.reducer),
    connection: connectionSlice.reducer,
    restoration: restorationSlice.reducer,
    cache: cacheSlice.reducer,
    queue: queueSlice.reducer,
    api: api.reducer,
  });

  // A member's data leaves in the very step that changes the member, so no screen sees both.
  const reducer: typeof slices = (state, action) => {
    const next = slices(state, action);
    const hasMoved =
      state?.session && selectScope({ session: state.session }) !== selectScope(next);
    return hasMoved ? slices(pick(next, ['session', 'api']), api.util.resetApiState()) : next;
  };

  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Failed queries hold an ApiError, and both checks would walk the whole cache on each action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(createListenerMiddleware().middleware, api.middleware),
  });
}
