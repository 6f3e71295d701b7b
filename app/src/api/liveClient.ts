import {
  type ClientMessage,
  LIVE_HEARTBEAT_INTERVAL,
  LIVE_PATH,
  liveCloseCodes,
  MAX_WATCHED_SENSORS,
  type ServerMessage,
  serverMessageSchema,
} from '@domain/api/live';
import { attempt, noop, uniq } from 'es-toolkit';
import { ApiError } from './ApiError';
import type { AuthService, Caller, LiveService } from './types';

/** A socket whose network has gone can stay "open" for minutes, so silence is what gives it away. */
const LONGEST_SILENCE_MS = 2 * LIVE_HEARTBEAT_INTERVAL;

const say = (socket: WebSocket, message: ClientMessage) => socket.send(JSON.stringify(message));

export function createLiveClient(auth: AuthService): LiveService {
  const handlers = new Set<(message: ServerMessage) => void>();
  const watchers = new Set<{ sensorIds: string[] }>();
  let readySocket: WebSocket | undefined;

  function sendWatched() {
    if (readySocket) {
      // The latest watcher is the screen on top, so it is the last to lose out.
      const wanted = uniq([...watchers].reverse().flatMap(({ sensorIds }) => sensorIds));
      say(readySocket, { type: 'watch', sensorIds: wanted.slice(0, MAX_WATCHED_SENSORS) });
    }
  }

  const listen = (
    { serverUrl, organizationId }: Caller,
    accessToken: string,
    signal: AbortSignal,
  ) =>
    new Promise<number | undefined>(resolve => {
      const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
      const hangUp = () => end(undefined);
      let watchdog = setTimeout(hangUp, LONGEST_SILENCE_MS);

      function end(closeCode: number | undefined) {
        clearTimeout(watchdog);
        signal.removeEventListener('abort', hangUp);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.onerror = noop;
        socket.close();
        readySocket = readySocket === socket ? undefined : readySocket;
        resolve(closeCode);
      }

      signal.addEventListener('abort', hangUp);
      socket.onerror = hangUp;
      socket.onclose = ({ code }) => end(code);
      socket.onopen = () => say(socket, { type: 'hello', accessToken, organizationId });
      socket.onmessage = ({ data }) => {
        clearTimeout(watchdog);
        watchdog = setTimeout(hangUp, LONGEST_SILENCE_MS);
        // A message that only a newer app would understand is passed over.
        const [, message] = attempt(() => serverMessageSchema.parse(JSON.parse(data)));
        if (message?.type === 'ready') {
          readySocket = socket;
          sendWatched();
        }
        if (message) {
          handlers.forEach(handler => handler(message));
        }
      };
    });

  return {
    connect: (caller, signal) =>
      auth.withAccessToken(caller, async accessToken => {
        const closeCode = signal.aborted ? undefined : await listen(caller, accessToken, signal);
        if (closeCode === liveCloseCodes.unauthenticated) {
          throw new ApiError('refused', { status: 401 });
        }
      }),

    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },

    watchSensors(sensorIds) {
      const watcher = { sensorIds };
      watchers.add(watcher);
      sendWatched();
      return () => {
        watchers.delete(watcher);
        sendWatched();
      };
    },
  };
}
