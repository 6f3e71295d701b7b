import { createNextState } from '@reduxjs/toolkit';
import type { AppThunk } from '../types';
import { replySaved } from './slice';

/** Edits the saved replies of one endpoint, which keep their age. */
export const patchSavedReplies =
  (endpointName: string, recipe: (draft: unknown) => void): AppThunk =>
  (dispatch, getState) => {
    for (const [key, { data, savedAt }] of Object.entries(getState().cache.entries)) {
      const patched = key.startsWith(`${endpointName} `) ? createNextState(data, recipe) : data;
      if (patched !== data) {
        dispatch(replySaved(key, patched, savedAt));
      }
    }
  };
