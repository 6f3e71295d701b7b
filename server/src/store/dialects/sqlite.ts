import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { Db } from '../db';
import type { Connections } from './connections';
import { noPeers } from './peers';
import { ThreadedSqliteDriver } from './sqlite-driver';
import type { SqliteTarget } from './sqlite-messages';

/** SQLite can roll schema changes back, although Kysely assumes that it can't. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function open(target: SqliteTarget): Db {
  return new Kysely({
    dialect: {
      createDriver: () => new ThreadedSqliteDriver(target),
      createAdapter: () => new TransactionalDdlAdapter(),
      createIntrospector: db => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

export function connectSqlite(file: string): Connections {
  const writers = open({ file, readonly: false });
  // No second connection can reach a database in memory.
  const readers = file === ':memory:' ? writers : open({ file, readonly: true });
  return { writers, readers, peers: noPeers() };
}

/** Gives one job a connection of its own to a file. */
export async function withSqliteFile<Result>(
  target: SqliteTarget,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const db = open(target);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
