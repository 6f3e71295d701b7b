import { type Me, meSchema } from '@domain/api/accounts';
import { noop } from 'es-toolkit';
import type { Identity } from '../../api/types';
import { callServer } from '../connection/thunks';
import { changeQueue } from '../queue/thunks';
import type { AppThunk } from '../types';
import { selectMember } from './selectors';
import { accountLoaded, signedIn, signedOut } from './slice';

const ME = { path: '/me' };

export const checkServer =
  (serverUrl: string): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { auth }) =>
    auth.checkServer(serverUrl);

export const sendCode =
  (identity: Identity): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { auth }) =>
    auth.sendCode(identity);

export const signIn =
  (identity: Identity, code: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { auth, data }) => {
    await auth.verifyCode(identity, code);
    // The code is spent by now, so a failure here leaves the account for Setup to load.
    const account = await data.request(identity, ME, meSchema).catch(() => null);
    dispatch(signedIn({ ...identity, account }));
  };

/** Reloads memberships and invitations, and moves to `organizationId` if one is given. */
export const loadAccount =
  (organizationId?: string): AppThunk<Promise<Me>> =>
  (dispatch, getState, { accountLoads }) => {
    const { serverUrl, email } = getState().session;
    // In turn, or an older reply could take away a membership that a newer one had brought.
    return accountLoads(async () => {
      const account = await dispatch(callServer(ME, meSchema));
      const { session } = getState();
      if (session.serverUrl === serverUrl && session.email === email) {
        // Naming the one in use keeps the app there when an earlier membership comes back.
        const inUse = selectMember({ session })?.orgId;
        dispatch(accountLoaded({ account, organizationId: organizationId ?? inUse }));
      }
      return account;
    });
  };

export const signOut =
  (unsentChanges: 'keep' | 'discard'): AppThunk<Promise<void>> =>
  async (dispatch, getState, { auth }) => {
    if (unsentChanges === 'discard' && selectMember(getState())) {
      await dispatch(changeQueue(() => []));
    }
    dispatch(signedOut({ hasExpired: false }));
    await auth.signOut().catch(noop);
  };
