import { cacheRestored } from '../cache/slice';
import { queueChanged } from '../queue/slice';
import { selectScope } from '../session/selectors';
import type { AppThunk } from '../types';
import { restored } from './slice';

/** Reads what the phone holds for the current member. No read can spoil another. */
export const restoreScope =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { cacheStorage, queueStorage }) => {
    const scope = selectScope(getState());
    const [entries, items, reservedBytes] = await Promise.all([
      cacheStorage.open(scope).catch(() => ({})),
      scope ? queueStorage.read(scope).catch(() => null) : null,
      scope ? queueStorage.measureOthers(scope).catch(() => 0) : 0,
    ]);
    if (scope !== selectScope(getState())) {
      return;
    }
    dispatch(cacheRestored({ entries, reservedBytes }));
    if (items) {
      dispatch(queueChanged(items));
    }
    dispatch(restored());
  };
