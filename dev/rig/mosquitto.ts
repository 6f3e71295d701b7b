import { execa } from 'execa';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from './find-program';
import { freePort } from './free-port';

export interface Broker {
  url: string;
  port: number;
  /** How many subscriptions it has confirmed since it was first started. */
  subscriptions: () => number;
  /** Forgets every session. */
  restart: () => Promise<void>;
  remove: () => Promise<void>;
}

export function findMosquitto(): string | undefined {
  return (
    findProgram('mosquitto_pub', 'mosquitto-clients') &&
    findProgram('mosquitto', 'mosquitto', ['/usr/sbin'])
  );
}

/** Starts a throw-away broker on loopback. */
export async function startMosquitto(program: string): Promise<Broker> {
  const port = await freePort();
  const folder = await mkdtemp(join(tmpdir(), 'wrenchline-mosquitto-'));
  const settings = join(folder, 'mosquitto.conf');
  await writeFile(
    settings,
    [
      `listener ${port} 127.0.0.1`,
      'allow_anonymous true',
      'max_queued_messages 1000000',
      ...['error', 'information', 'subscribe'].map(type => `log_type ${type}`),
    ].join('\n'),
  );

  let log = '';
  async function launch(): Promise<() => Promise<unknown>> {
    const child = execa(program, ['-c', settings], { reject: false });
    await new Promise<void>((resolve, reject) => {
      child.stderr.on('data', chunk => {
        log += String(chunk);
        if (String(chunk).includes('running')) resolve();
      });
      void child.then(({ stderr }) => reject(new Error(`Mosquitto did not start: ${stderr}`)));
    });
    return () => {
      child.kill();
      return child;
    };
  }

  let stop = await launch();
  return {
    url: `mqtt://127.0.0.1:${port}`,
    port,
    subscriptions: () => log.match(/^\d+: \S+ [012] /gm)?.length ?? 0,
    async restart() {
      await stop();
      stop = await launch();
    },
    async remove() {
      await stop();
      await rm(folder, { recursive: true });
    },
  };
}
