import { inject, test as base } from 'vitest';
import { createInstallation, type Installation } from '../../dev/rig/installation';
import { type LocalServer, startLocalServer } from '../../dev/rig/local-server';
import { MovableClock } from '../../dev/rig/movable-clock';
import { createDatabase } from '../../dev/rig/postgres';
import { Scene } from '../../dev/rig/scene';
import { createLog } from '../src/platform/log';

const START = Date.parse('2027-01-07T09:00:00Z');

const postgres = inject('postgres');

export const isOnPostgres = Boolean(postgres);

interface Fixtures {
  /** A PostgreSQL database with empty tables, or nothing in the run on SQLite. */
  databaseUrl: string | undefined;
  logLines: string[];
  server: LocalServer;
  org: Scene;
  /** The built command, on that same kind of database. */
  installation: Installation;
}

/** Each test gets its own server and database, and a clock that stands still until it is moved. */
export const test = base.extend<Fixtures>({
  databaseUrl: async ({}, use) => {
    const database = postgres && (await createDatabase(postgres.url, postgres.migrated));
    await use(database?.url);
    await database?.drop();
  },
  logLines: async ({ onTestFailed }, use) => {
    const lines = [];
    onTestFailed(() => console.error(lines.join('')));
    await use(lines);
  },
  server: async ({ databaseUrl, logLines }, use) => {
    const server = await startLocalServer({
      settings: databaseUrl && { database: { kind: 'postgres', url: databaseUrl } },
      clock: new MovableClock(() => START),
      log: createLog({ write: line => logLines.push(line) }),
    });
    await use(server);
    await server.stop();
  },
  installation: async ({ databaseUrl }, use) => {
    const installation = await createInstallation({ databaseUrl });
    await use(installation);
    await installation.remove();
  },
  org: async ({ server }, use) => use(await Scene.create(server)),
});
