import type { Logger } from 'pino';
import type { Db } from './db';
import { lock } from './dialects/lock';
import { connectPostgres } from './dialects/postgres';
import { connectSqlite } from './dialects/sqlite';
import { migrate } from './migrations/migrate';

export type DatabaseLocation = { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string };

export interface Store {
  /** Sees committed data only, and never waits for a writer. */
  read: Db;
  /** One transaction, taking turns with all others of that lock name. Resolves once on disk. */
  write<Result>(lockName: string, work: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export async function openStore(location: DatabaseLocation, log: Logger): Promise<Store> {
  const { readers, writers } =
    location.kind === 'sqlite'
      ? connectSqlite(location.file)
      : connectPostgres(location.url, error => {
          log.warn({ reason: error.message }, 'A database connection was lost');
        });

  const store: Store = {
    read: readers,
    write: (lockName, work) =>
      writers.transaction().execute(async transaction => {
        await lock(transaction, lockName);
        return work(transaction);
      }),
    async close() {
      for (const db of new Set([readers, writers])) await db.destroy();
    },
  };

  try {
    await migrate(writers);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
