import { execa } from 'execa';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { findProgram } from './find-program.ts';
import { freePort } from './free-port.ts';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = { uid: 65_534, gid: 65_534 };

/** For programs that refuse to run as root, as PostgreSQL does. */
export const unprivileged = process.getuid?.() === 0 ? NOBODY : undefined;

interface PostgresCluster {
  url: string;
  /** Runs `pg_ctl` on this cluster. */
  control: (...command: string[]) => Promise<unknown>;
  remove: () => Promise<void>;
}

/** The folder of PostgreSQL's programs. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const initdb = findProgram(
    'initdb',
    'postgresql',
    versions.map(version => join(DEBIAN_VERSIONS, version, 'bin')),
  );
  return initdb && dirname(realpathSync(initdb));
}

/** Starts a throw-away cluster on loopback. */
export async function startPostgres(
  settings: Record<string, string> = {},
): Promise<PostgresCluster> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = join(tmpdir(), `wrenchline-postgres-${randomUUID()}`);
  const port = await freePort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');

  const run = execa({ cwd: tmpdir(), ...unprivileged });
  const control: PostgresCluster['control'] = (...command) =>
    run(join(programs, 'pg_ctl'), [
      '-D',
      folder,
      '-l',
      join(folder, 'log'),
      '-o',
      options,
      ...command,
    ]);
  await run(join(programs, 'initdb'), [
    '-D',
    folder,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  ]);
  await control('start');

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    control,
    async remove() {
      await control('stop', '-m', 'immediate');
      await rm(folder, { recursive: true });
    },
  };
}

export async function createDatabase(
  clusterUrl: string,
  template = 'template1',
): Promise<{ name: string; url: string; drop: () => Promise<void> }> {
  async function administer(statement: string): Promise<void> {
    const client = new pg.Client(clusterUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  const name = `wrenchline_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${template}`);
  return {
    name,
    url: new URL(name, clusterUrl).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
