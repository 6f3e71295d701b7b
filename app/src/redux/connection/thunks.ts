import { isEqual, noop } from 'es-toolkit';
import type { z } from 'zod';
import { ApiError, expectApiError } from '../../api/ApiError';
import { SESSION_ENDED, sessionEnded } from '../../api/authClient';
import { UNEXPECTED_REPLY } from '../../api/http';
import type { ApiRequest } from '../../api/types';
import { QUICK_PROBE_TIMEOUT_MS } from '../../config/limits';
import { selectCaller } from '../session/selectors';
import { signedOut } from '../session/slice';
import type { AppThunk } from '../types';
import { onlineChanged } from './slice';

const meansOffline = ({ kind, code }: ApiError) =>
  kind === 'unreachable' || (kind === 'not_wrenchline' && code !== UNEXPECTED_REPLY);

const setOnline =
  (isOnline: boolean): AppThunk =>
  (dispatch, getState) => {
    if (getState().connection.isOnline !== isOnline) {
      dispatch(onlineChanged(isOnline));
    }
  };

const noteFailure =
  (error: ApiError): AppThunk =>
  (dispatch, _getState, { auth }) => {
    if (meansOffline(error)) {
      dispatch(setOnline(false));
    } else if (error.code === SESSION_ENDED) {
      dispatch(signedOut({ hasExpired: true }));
      auth.signOut().catch(noop);
    }
  };

/** Calls the server as the current member. Every signed-in call passes through here. */
export const callServer =
  <Reply>(request: ApiRequest, schema: z.ZodType<Reply>): AppThunk<Promise<Reply>> =>
  async (dispatch, getState, { data }) => {
    const caller = selectCaller(getState());
    if (!caller) {
      throw sessionEnded();
    }
    const stillMatters = () =>
      !request.signal?.aborted && isEqual(caller, selectCaller(getState()));
    try {
      const reply = await data.request(caller, request, schema);
      if (stillMatters()) {
        dispatch(setOnline(true));
      }
      return reply;
    } catch (error) {
      if (stillMatters()) {
        dispatch(noteFailure(expectApiError(error)));
      }
      throw error;
    }
  };

export const probeServer =
  (timeoutMs?: number): AppThunk<Promise<void>> =>
  async (dispatch, getState, { auth }) => {
    const { connection, session } = getState();
    if (session.serverUrl) {
      const isOnline = await auth.checkServer(session.serverUrl, timeoutMs).then(
        () => true,
        () => false,
      );
      // A probe that hung must not overrule a call that has got through since.
      if (isOnline || connection === getState().connection) {
        dispatch(setOnline(isOnline));
      }
    }
  };

/** Fails without waiting for a time-out when the phone is offline, unless the server is back. */
export const callIfOnline =
  <Reply>(request: ApiRequest, schema: z.ZodType<Reply>): AppThunk<Promise<Reply>> =>
  async (dispatch, getState) => {
    if (!getState().connection.isOnline) {
      await dispatch(probeServer(QUICK_PROBE_TIMEOUT_MS));
    }
    if (!getState().connection.isOnline) {
      throw new ApiError('unreachable');
    }
    return dispatch(callServer(request, schema));
  };
