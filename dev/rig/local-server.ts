import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino, type Logger } from 'pino';
import { issueHostCode } from '../../server/src/features/accounts/issue-host-code';
import { buildApi } from '../../server/src/http/build-api';
import { featureTimers } from '../../server/src/http/features';
import type { Api } from '../../server/src/platform/routing';
import { openServices, type Services } from '../../server/src/platform/services';
import { readSettings, type Settings } from '../../server/src/platform/settings';
import { ApiClient } from './api-client';
import { startMailCatcher, type MailCatcher } from './mail-catcher';
import { MovableClock } from './movable-clock';
import type { Host } from './sign-in';
import { freePort } from './free-port';

/** The real server in this process, with its mail caught. Its timers run only when asked. */
export interface LocalServer extends Host {
  api: Api;
  services: Services;
  clock: MovableClock;
  mail: MailCatcher;
  /** Moves the clock on, then runs every timer once. */
  pass: (duration?: number) => Promise<void>;
  /** Keeps the database and the address, and forgets everything held in memory. */
  restart: (changedSettings?: Partial<Settings>) => Promise<void>;
  stop: () => Promise<void>;
}

interface LocalServerOptions {
  settings?: Partial<Settings>;
  clock?: MovableClock;
  log?: Logger;
}

export async function startLocalServer({
  settings: overrides,
  clock = new MovableClock(),
  log = pino({ level: 'error' }),
}: LocalServerOptions = {}): Promise<LocalServer> {
  const mail = await startMailCatcher();
  const scratch = await mkdtemp(join(tmpdir(), 'wrenchline-'));
  const port = overrides?.port ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  let settings = {
    ...readSettings({ DATA_DIR: scratch, SMTP_URL: mail.url, PUBLIC_URL: url }),
    ...overrides,
    port,
  };

  async function boot(): Promise<Pick<LocalServer, 'api' | 'services'>> {
    const services = await openServices(settings, log, clock);
    const api = await buildApi(services);
    await api.listen({ host: settings.host, port });
    return { api, services };
  }

  async function shutDown(): Promise<void> {
    await server.api.close();
    await server.services.store.close();
  }

  const server: LocalServer = {
    ...(await boot()),
    url,
    clock,
    mail,
    anonymous: new ApiClient(url),
    issueCode: email => issueHostCode(server.services, email),
    async pass(duration = 0) {
      clock.advance(duration);
      for (const timer of featureTimers) await timer.run(server.services);
    },
    async restart(changedSettings) {
      await shutDown();
      settings = { ...settings, ...changedSettings };
      Object.assign(server, await boot());
    },
    async stop() {
      await shutDown();
      await mail.stop();
      await rm(scratch, { recursive: true });
    },
  };
  return server;
}
