import { createSlice } from '@reduxjs/toolkit';

export interface RestorationState {
  /** The session, and its member's cache and queue, have been read from storage. */
  isDone: boolean;
}

const initialState: RestorationState = { isDone: false };

export const restorationSlice = createSlice({
  name: 'restoration',
  initialState,
  reducers: {
    restored: () => ({ isDone: true }),
  },
});

export const { restored } = restorationSlice.actions;
