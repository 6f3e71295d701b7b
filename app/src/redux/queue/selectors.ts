import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';

const selectItems = (state: RootState) => state.queue.items;

export const selectWaiting = createSelector(selectItems, items =>
  items.filter(item => !item.refusal),
);

export const selectNotSent = createSelector(selectItems, items =>
  items.filter(item => item.refusal),
);
