import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { CombinedState } from '@reduxjs/toolkit/query';
import type { Resource } from '@domain/resources';
import type { Services } from '../services/createServices';
import type { CacheState } from './cache/slice';
import type { ConnectionState } from './connection/slice';
import type { QueueState } from './queue/slice';
import type { RestorationState } from './restoration/slice';
import type { SessionState } from './session/slice';

export interface RootState {
  session: SessionState;
  connection: ConnectionState;
  restoration: RestorationState;
  cache: CacheState;
  queue: QueueState;
  api: CombinedState<{}, Resource, 'api'>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export interface AppStore {
  dispatch: AppDispatch;
  getState: () => RootState;
  subscribe: (listener: () => void) => Stop;
}

export type Stop = () => void;

/** Work that goes on outside any screen until it is stopped. */
export type Job = (store: AppStore, services: Services) => Stop;
