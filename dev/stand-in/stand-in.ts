import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { pino } from 'pino';
import { featureTimers } from '../../server/src/http/features';
import { startTimers } from '../../server/src/platform/timers';
import { startLocalServer, type LocalServer } from '../rig/local-server';
import { latestSignInCode } from '../rig/mail-catcher';
import { createFaultyProxy, type FaultyProxy } from './faulty-proxy';
import { freePort } from '../rig/free-port';

const host = '127.0.0.1';

export type Pages = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const noPages: Pages = (_request, _response, next) => next();

/** A local server that the app reaches through a proxy, which can be told to misbehave. */
export interface StandIn extends LocalServer, Pick<FaultyProxy, 'faults' | 'requests'> {
  /** The address to give the app. Faults apply here, and never at `url`. */
  address: string;
  /** Answers ahead of the API, and whatever the faults. */
  pages: Pages;
  codeSentTo: (email: string) => string | undefined;
  /** From now on the timers run by themselves, as in production. */
  runTimers: () => void;
}

/** `wantedPort` is taken if it is free. */
export async function startStandIn(wantedPort?: number): Promise<StandIn> {
  const port = await freePort(wantedPort);
  const address = `http://${host}:${port}`;
  const front = createServer().listen(port, host);
  await once(front, 'listening');

  const log = pino({ level: 'error' });
  const server = await startLocalServer({
    log,
    settings: { database: { kind: 'sqlite', file: ':memory:' }, publicUrl: address },
  });
  const { faults, requests, onRequest, onUpgrade } = createFaultyProxy(server.url);
  const sockets = new Set<Socket>();
  front
    .on('request', (request, response) =>
      standIn.pages(request, response, () => onRequest(request, response)),
    )
    .on('upgrade', onUpgrade)
    .on('connection', socket => sockets.add(socket.on('close', () => sockets.delete(socket))));

  const stopServer = server.stop;
  let stopTimers: (() => Promise<void>) | undefined;

  const standIn: StandIn = Object.assign(server, {
    pages: noPages,
    address,
    faults,
    requests,
    codeSentTo: (email: string) => latestSignInCode(server.mail.sentTo(email)),
    runTimers() {
      stopTimers = startTimers(server.services, featureTimers);
    },
    async stop() {
      // Requests that are cut off here go on to find the database closed.
      log.level = 'silent';
      front.close();
      for (const socket of sockets) socket.destroy();
      await stopTimers?.();
      await stopServer();
    },
  });
  return standIn;
}
