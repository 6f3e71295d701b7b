import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAuthClient } from '../api/authClient';
import { createDataClient } from '../api/dataClient';
import { type Send, send } from '../api/http';
import { createLiveClient } from '../api/liveClient';
import type { AuthService, DataService, LiveService, Reader } from '../api/types';
import { STATE_VERSION } from '../redux/migrations';
import { type CacheStorage, createCacheStorage } from './cacheStorage';
import { type ConnectionCues, phoneConnectionCues } from './connectionCues';
import { inTurn, type TaskRunner } from './inTurn';
import { createLivePushChannel, type PushChannel } from './pushChannel';
import { createQueueStorage, type QueueStorage } from './queueStorage';
import { type GuardedStorage, guardStorage, type PhoneStorage } from './storage';
import { encryptedTokenStorage, type TokenStorage } from './tokenStorage';

/** The parts of the phone that the data layer stands on. */
export interface Platform {
  storage: PhoneStorage;
  tokenStorage: TokenStorage;
  network: Send;
  connectionCues: ConnectionCues;
  push: PushChannel;
}

/** What thunks and background jobs are handed. */
export interface Services {
  auth: AuthService;
  data: DataService;
  live: LiveService;
  push: PushChannel;
  sessionStorage: GuardedStorage;
  cacheStorage: CacheStorage;
  queueStorage: QueueStorage;
  connectionCues: ConnectionCues;
  accountLoads: TaskRunner;
  readers: Set<Reader>;
}

export function createServices({
  storage = AsyncStorage,
  tokenStorage = encryptedTokenStorage,
  network = send,
  connectionCues = phoneConnectionCues,
  push,
}: Partial<Platform> = {}): Services {
  const auth = createAuthClient(network, tokenStorage);
  const cacheStorage = createCacheStorage(storage, STATE_VERSION);
  const sessionStorage = guardStorage(storage, cacheStorage.clear);
  const live = createLiveClient(auth);
  return {
    auth,
    data: createDataClient(network, auth),
    live,
    push: push ?? createLivePushChannel(live, sessionStorage),
    sessionStorage,
    cacheStorage,
    queueStorage: createQueueStorage(guardStorage(storage, cacheStorage.clear)),
    connectionCues,
    accountLoads: inTurn(),
    readers: new Set(),
  };
}
