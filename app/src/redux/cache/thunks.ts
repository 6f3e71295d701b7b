import { addListener, createAction, createNextState, removeListener } from '@reduxjs/toolkit';
import type { AppThunk, Stop } from '../types';
import { replySaved } from './slice';

/** Writes a change into a reply, which may have it already. */
export type Patch = (draft: unknown) => void;

const patchMade = createAction<{ endpointName: string; patch: Patch }>('cache/patchMade');

/** Edits the saved replies of one endpoint, which keep their age, and tells its followers. */
export const patchReplies =
  (endpointName: string, patch: Patch): AppThunk =>
  (dispatch, getState) => {
    for (const [key, { data, savedAt }] of Object.entries(getState().cache.entries)) {
      const patched = key.startsWith(`${endpointName} `) ? createNextState(data, patch) : data;
      if (patched !== data) {
        dispatch(replySaved(key, patched, savedAt));
      }
    }
    dispatch(patchMade({ endpointName, patch }));
  };

/** For the replies that are outside the store: those on their way, and pages scrolled past. */
export const followPatches =
  (endpointName: string, onPatch: (patch: Patch) => void): AppThunk<Stop> =>
  dispatch => {
    const listener = {
      actionCreator: patchMade,
      effect({ payload }: ReturnType<typeof patchMade>) {
        if (payload.endpointName === endpointName) {
          onPatch(payload.patch);
        }
      },
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  };
