import { noop } from 'es-toolkit';
import { execa, type Result, type ResultPromise } from 'execa';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { systemClock } from '../../server/src/platform/clock';
import { ApiClient } from './api-client';
import type { Host } from './sign-in';
import { freePort } from './free-port';

type Environment = Record<string, string | undefined>;
type Outcome = Result<{ reject: false }>;

const BUILT_COMMAND = [process.execPath, resolve(import.meta.dirname, '../../dist/wrenchline.js')];

export interface ServerProcess {
  url: string;
  pid: number;
  /** SIGTERM, unless told otherwise. Resolves once the process has gone. */
  stop: (signal?: NodeJS.Signals) => Promise<Outcome>;
  kill: () => Promise<Outcome>;
}

/** The `wrenchline` command in a folder of its own, run as a host would run it. */
export interface Installation extends Host {
  folder: string;
  dataDir: string;
  /** Runs a command to its end. A failure comes back as an exit code. */
  run: (commandLine: string[], env?: Environment) => Promise<Outcome>;
  /** Resolves once it answers. It listens at `url`, unless given a `PORT` of its own. */
  serve: (env?: Environment) => Promise<ServerProcess>;
  remove: () => Promise<void>;
}

interface InstallationOptions {
  databaseUrl?: string;
  env?: Environment;
  /** By default the checkout's build, which the caller must have made. */
  command?: string[];
}

export async function createInstallation({
  databaseUrl,
  env: sharedEnv,
  command: [program = '', ...programArguments] = BUILT_COMMAND,
}: InstallationOptions = {}): Promise<Installation> {
  const folder = await mkdtemp(join(tmpdir(), 'wrenchline-'));
  const PORT = String(await freePort());
  const urlOf = (port = PORT): string => `http://127.0.0.1:${port}`;
  const running = new Set<ServerProcess>();

  const start = (commandLine: string[], env?: Environment): ResultPromise<{ reject: false }> =>
    execa(program, [...programArguments, ...commandLine], {
      cwd: folder,
      // The developer's own DATABASE_URL or SMTP_URL must never reach a test.
      extendEnv: false,
      env: { PATH: process.env.PATH, PORT, DATABASE_URL: databaseUrl, ...sharedEnv, ...env },
      reject: false,
      forceKillAfterDelay: false,
    });

  async function serve(env?: Environment): Promise<ServerProcess> {
    const child = start(['serve'], env);
    const server: ServerProcess = {
      url: urlOf(env?.PORT),
      pid: child.pid ?? NaN,
      async stop(signal = 'SIGTERM') {
        running.delete(server);
        child.kill(signal);
        return child;
      },
      kill: () => server.stop('SIGKILL'),
    };
    running.add(server);

    const isReady = new Promise<true>(resolve => {
      child.stdout.on('data', chunk => String(chunk).includes('is ready') && resolve(true));
    });
    if (await Promise.race([isReady, child.then(noop)])) return server;
    throw new Error(`The server did not start: ${(await child).stderr}`);
  }

  return {
    folder,
    dataDir: join(folder, 'data'),
    url: urlOf(),
    clock: systemClock,
    anonymous: new ApiClient(urlOf()),
    run: start,
    serve,
    async issueCode(email) {
      const { failed, stdout, stderr } = await start(['sign-in-code', email]);
      if (failed) throw new Error(stderr);
      return stdout;
    },
    async remove() {
      await Promise.all([...running].map(server => server.kill()));
      await rm(folder, { recursive: true });
    },
  };
}
