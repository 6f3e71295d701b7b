import { omit } from 'es-toolkit';
import { sessionEnded } from '../../api/authClient';
import type { QueueItem } from '../../services/queueStorage';
import { selectScope } from '../session/selectors';
import type { AppThunk } from '../types';
import { queueChanged } from './slice';

/**
 * The one way to change the queue: storage first, and only then the screen.
 * `alongside` runs in the same tick as the screen's change, so nothing flickers between the two.
 */
export const changeQueue =
  (change: (items: QueueItem[]) => QueueItem[], alongside?: AppThunk): AppThunk<Promise<void>> =>
  async (dispatch, getState, { queueStorage }) => {
    const scope = selectScope(getState());
    if (!scope) {
      throw sessionEnded();
    }
    const items = await queueStorage.update(scope, change);
    if (scope === selectScope(getState())) {
      if (alongside) {
        dispatch(alongside);
      }
      dispatch(queueChanged(items));
    }
  };

/** Takes an item out of the queue: it was acknowledged, undone or discarded. */
export const removeItem = (id: string, alongside?: AppThunk) =>
  changeQueue(items => items.filter(item => item.id !== id), alongside);

export const retryItem = (id: string) =>
  changeQueue(items => items.map(item => (item.id === id ? omit(item, ['refusal']) : item)));
