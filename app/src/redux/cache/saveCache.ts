import { noop } from 'es-toolkit';
import { selectScope } from '../session/selectors';
import type { Job } from '../types';
import { watch } from '../watch';

/** Mirrors the cache to storage. What one write fails to save, the next one carries. */
export const saveCache: Job = (store, { cacheStorage }) => {
  const scope = selectScope(store.getState());
  return watch(
    store,
    state => state.cache.entries,
    entries => {
      cacheStorage.save(scope, entries).catch(noop);
    },
  );
};
