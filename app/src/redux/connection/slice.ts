import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../session/slice';

export interface ConnectionState {
  /** Our server answered the last call. Whether the phone has internet is beside the point. */
  isOnline: boolean;
  /** The socket that brings changes as they happen is open. */
  isLive: boolean;
}

const initialState: ConnectionState = { isOnline: true, isLive: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    onlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
      state.isLive &&= payload;
    },
    liveChanged(state, { payload }: PayloadAction<boolean>) {
      state.isLive = payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { onlineChanged, liveChanged } = connectionSlice.actions;

export const selectIsOnline = (state: { connection: ConnectionState }) => state.connection.isOnline;
