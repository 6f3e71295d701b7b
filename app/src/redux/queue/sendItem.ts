import { api } from '../../api/api';
import { ApiError, expectApiError, isFinal } from '../../api/ApiError';
import type { QueueItem } from '../../services/queueStorage';
import { callServer } from '../connection/thunks';
import { selectScope } from '../session/selectors';
import type { AppThunk } from '../types';
import { kindOf } from './kinds';
import { changeQueue, removeItem } from './thunks';

function setAside(item: QueueItem, error: ApiError) {
  const conflict = kindOf(item).asConflict?.(error, item);
  const refused = { ...item, refusal: { message: error.message, isConflict: Boolean(conflict) } };

  function rewrite(other: QueueItem): QueueItem[] {
    if (other.id === item.id) {
      return [refused, ...(conflict?.rewrite(other) ?? [])];
    }
    return conflict && other.lane === item.lane && !other.refusal
      ? conflict.rewrite(other)
      : [other];
  }

  return changeQueue(items => items.flatMap(rewrite), conflict?.adopt);
}

/** Resolves once the item is acknowledged or set aside, and rejects if it must be tried again. */
export const sendItem =
  (item: QueueItem, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const scope = selectScope(getState());
    const kind = kindOf(item);
    const send = async () => {
      const request = { ...(await kind.request(item)), signal };
      // Reading a file takes long enough for another member to have taken over.
      return scope === selectScope(getState()) && dispatch(callServer(request, kind.reply));
    };
    const outcome = await send().catch(expectApiError);
    if (scope !== selectScope(getState())) {
      // Its member has left. Sending it again when they return is harmless.
      return;
    }
    if (!(outcome instanceof ApiError)) {
      await dispatch(removeItem(item.id, kind.onSent?.(outcome, item)));
    } else if (isFinal(outcome)) {
      await dispatch(setAside(item, outcome));
    } else {
      throw outcome;
    }
    dispatch(api.util.invalidateTags(kind.changes));
  };
