import type { Logger } from 'pino';
import type { Db } from './db';
import type { Connections } from './dialects/connections';
import { lock } from './dialects/lock';
import { isOutage } from './dialects/is-outage';
import type { Peers } from './dialects/peers';
import { connectSqlite } from './dialects/sqlite';
import { limitByName } from './limit-by-name';
import { migrate } from './migrations/migrate';

export type DatabaseLocation = { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string };

export interface Store {
  /** Sees committed data only, and never waits for a writer. */
  read: Db;
  /** One transaction, taking turns with all others of that lock name. Resolves once on disk. */
  write<Result>(lockName: string, work: (db: Db) => Promise<Result>): Promise<Result>;
  /** How many writes an outage has turned down since the store was opened. */
  failedWrites: number;
  peers: Peers;
  close(): Promise<void>;
}

/** Without the password. */
export function describeLocation(location: DatabaseLocation): string {
  if (location.kind === 'sqlite') return location.file;
  if (!URL.canParse(location.url)) return 'PostgreSQL';
  const { host, pathname } = new URL(location.url);
  return `PostgreSQL at ${host}${pathname}`;
}

export function unusable(location: DatabaseLocation, cause: unknown): Error {
  const setting = location.kind === 'sqlite' ? 'DATA_DIR' : 'DATABASE_URL';
  return new Error(`Cannot use ${describeLocation(location)}, from ${setting}.`, { cause });
}

async function connect(location: DatabaseLocation, log: Logger): Promise<Connections> {
  if (location.kind === 'sqlite') return connectSqlite(location.file);
  // A server on SQLite spends no memory on the other driver.
  const { connectPostgres } = await import('./dialects/postgres');
  return connectPostgres(location.url, error => {
    log.warn({ reason: error.message }, 'A database connection was lost');
  });
}

export async function openStore(
  location: DatabaseLocation,
  log: Logger,
  prepare: (db: Db) => Promise<void> = migrate,
): Promise<Store> {
  const { readers, writers, peers } = await connect(location, log);
  // One writes while the next gets ready. More would only take the connections of other locks.
  const inTurn = limitByName(2);

  const store: Store = {
    read: readers,
    async write(lockName, work) {
      try {
        return await inTurn(lockName, () =>
          writers.transaction().execute(async transaction => {
            await lock(transaction, lockName);
            return work(transaction);
          }),
        );
      } catch (error) {
        if (isOutage(error)) store.failedWrites += 1;
        throw error;
      }
    },
    failedWrites: 0,
    peers,
    async close() {
      await peers.leave();
      for (const db of new Set([readers, writers])) await db.destroy();
    },
  };

  try {
    await peers.join();
    await prepare(writers);
  } catch (error) {
    await store.close();
    throw unusable(location, error);
  }
  return store;
}
