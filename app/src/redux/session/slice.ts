import type { Me } from '@domain/api/accounts';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Identity } from '../../api/types';

export interface SessionState {
  /** Kept after sign-out, to be offered at the next sign-in. */
  serverUrl: string | null;
  /** `null` when signed out. */
  email: string | null;
  account: Me | null;
  organizationId: string | null;
  /** The server, and not the user, ended the last session. */
  hasExpired: boolean;
  wantsPush: boolean;
  isPushDenied: boolean;
}

const initialState: SessionState = {
  serverUrl: null,
  email: null,
  account: null,
  organizationId: null,
  hasExpired: false,
  wantsPush: true,
  isPushDenied: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<Identity & { account: Me | null }>) => ({
      ...initialState,
      ...payload,
    }),
    accountLoaded(state, { payload }: PayloadAction<{ account: Me; organizationId?: string }>) {
      state.account = copyWithStructuralSharing(original(state)?.account, payload.account);
      state.organizationId = payload.organizationId ?? state.organizationId;
    },
    organizationChosen(state, { payload }: PayloadAction<string>) {
      state.organizationId = payload;
    },
    pushChanged(
      state,
      { payload }: PayloadAction<{ wantsPush?: boolean; isPushDenied?: boolean }>,
    ) {
      Object.assign(state, payload);
    },
    signedOut: ({ serverUrl }, { payload }: PayloadAction<{ hasExpired: boolean }>) => ({
      ...initialState,
      ...payload,
      serverUrl,
    }),
  },
});

export const { signedIn, accountLoaded, organizationChosen, pushChanged, signedOut } =
  sessionSlice.actions;
