import { createNextState } from '@reduxjs/toolkit';
import type { CacheEntry } from '../../services/cacheStorage';
import type { AppThunk } from '../types';
import { replySaved } from './slice';

const patchedCopies = new WeakSet<CacheEntry>();

export const isPatched = (copy: CacheEntry): boolean => patchedCopies.has(copy);

/** Edits the saved replies of one endpoint, which keep their age. */
export const patchSavedReplies =
  (endpointName: string, recipe: (draft: unknown) => void): AppThunk =>
  (dispatch, getState) => {
    for (const [key, { data, savedAt }] of Object.entries(getState().cache.entries)) {
      const patched = key.startsWith(`${endpointName} `) ? createNextState(data, recipe) : data;
      if (patched !== data) {
        patchedCopies.add(dispatch(replySaved(key, patched, savedAt)).payload.entry);
      }
    }
  };
