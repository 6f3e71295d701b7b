import { pick } from 'es-toolkit';
import { createProxyServer } from 'httpxy';
import { once } from 'node:events';
import { request as send, type IncomingMessage, type ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { ApiClient } from '../rig/api-client';
import { FaultSwitch, type Fault, type FaultKind } from './faults';

export interface FaultyProxy {
  faults: FaultSwitch;
  /** Every request so far, as lines such as `GET /teams?q=a`. */
  requests: string[];
  onRequest: (request: IncomingMessage, response: ServerResponse) => void;
  onUpgrade: (request: IncomingMessage, socket: Socket, head: Buffer) => void;
}

type Answer = (request: IncomingMessage, response: ServerResponse, fault: Fault) => unknown;

function answerJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/** The network between a phone and the server at `target`, which a test can spoil. */
export function createFaultyProxy(target: string): FaultyProxy {
  const proxy = createProxyServer({ target });
  const faults = new FaultSwitch().setMaxListeners(0);
  const requests: string[] = [];

  // The proxy passes on an orderly end of a WebSocket, but leaves its own half open after a cut.
  proxy.on('proxyReqWs', (onward, _request, socket) =>
    onward.once('socket', toServer => socket.once('close', () => toServer.destroy())),
  );

  const answers: Record<FaultKind, Answer> = {
    async delay(request, response) {
      await once(faults, 'cleared');
      await proxy.web(request, response);
    },
    fail: (_request, response, { status }) =>
      answerJson(response, status, { code: 'failed', message: 'The stand-in was told to fail.' }),
    async conflict({ url = '', headers }, response) {
      const order = /^\/work-orders\/[\w-]+/.exec(url)?.[0];
      const credentials = pick(headers as Record<string, string>, [
        'authorization',
        'x-organization-id',
      ]);
      const reply = order ? await new ApiClient(target, () => credentials).get(order) : undefined;
      answerJson(response, 409, {
        code: 'conflict',
        message: 'Changed by someone else',
        current: reply?.body as unknown,
      });
    },
    async 'drop-reply'(request) {
      const { url: path, method, headers } = request;
      const sent = request.pipe(send(target, { path, method, headers }));
      await once(sent, 'response');
      sent.destroy();
      request.socket.destroy();
    },
    'captive-portal': (_request, response) =>
      response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Guest Wi-Fi</h1>'),
    offline: request => request.socket.destroy(),
  };

  function record({ method = '', url = '' }: IncomingMessage): string {
    const line = `${method} ${url}`;
    requests.push(line);
    return line;
  }

  return {
    faults,
    requests,
    onRequest(request, response) {
      const fault = faults.take(record(request));
      // A browser quietly repeats a request that broke on a reused connection, hiding the fault.
      request.headers.connection = 'close';
      response.shouldKeepAlive = false;
      const answered = fault
        ? answers[fault.kind](request, response, fault)
        : proxy.web(request, response);
      Promise.resolve(answered).catch(() => response.destroy());
    },
    onUpgrade(request, socket, head) {
      const line = record(request);
      if (faults.take(line)) {
        socket.destroy();
        return;
      }
      const breakWhenOffline = ({ kind, on }: Fault): void => {
        if (kind === 'offline' && on.test(line)) socket.destroy();
      };
      faults.on('added', breakWhenOffline);
      socket.on('close', () => faults.off('added', breakWhenOffline));
      proxy.ws(request, socket, {}, head).catch(() => socket.destroy());
    },
  };
}
