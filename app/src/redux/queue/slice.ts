import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueItem } from '../../services/queueStorage';

export interface QueueState {
  /** A mirror of storage, oldest first. */
  items: QueueItem[];
  isRead: boolean;
}

const initialState: QueueState = { items: [], isRead: false };

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueChanged: (_, { payload }: PayloadAction<QueueItem[]>) => ({
      items: payload,
      isRead: true,
    }),
  },
});

export const { queueChanged } = queueSlice.actions;
