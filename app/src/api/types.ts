import type { ServerMessage } from '@domain/api/live';
import type { z } from 'zod';

/** Where on the phone a file goes, and the media type that it must have. */
export interface Destination {
  path: string;
  type: string;
}

export interface Answer {
  status: number;
  data: unknown;
}

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Arrays are sent comma-separated, and empty values are left out. */
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Makes a GET write its reply to disk. */
  saveTo?: Destination;
  /** A file to send in place of `body`. Progress runs from 0 to 1. */
  upload?: { content: Blob; onProgress: (share: number) => void };
}

/** Whose sign-in a call is made with. */
export interface Identity {
  serverUrl: string;
  email: string;
}

export interface Caller extends Identity {
  organizationId?: string;
}

/** A mounted hook that shows the reply under `key`. */
export interface Reader {
  key: string | null;
  canWait: () => boolean;
}

/** Every method rejects with an `ApiError`. */
export interface AuthService {
  checkServer(serverUrl: string, timeoutMs?: number): Promise<void>;
  sendCode(identity: Identity): Promise<void>;
  verifyCode(identity: Identity, code: string): Promise<void>;
  /** Runs `call` with the access token, and once more with a fresh one if it is refused with 401. */
  withAccessToken<Result>(
    identity: Identity,
    call: (accessToken: string) => Promise<Result>,
  ): Promise<Result>;
  signOut(): Promise<void>;
}

export interface DataService {
  /** Resolves with the reply as `schema` decodes it, or rejects with an `ApiError`. */
  request<Reply>(caller: Caller, request: ApiRequest, schema: z.ZodType<Reply>): Promise<Reply>;
}

export interface LiveService {
  /** Opens the socket, and settles when it has closed. */
  connect(caller: Caller, signal: AbortSignal): Promise<void>;
  /** These two outlast any one connection, and return how to stop. */
  onMessage(handler: (message: ServerMessage) => void): () => void;
  watchSensors(sensorIds: string[]): () => void;
}
