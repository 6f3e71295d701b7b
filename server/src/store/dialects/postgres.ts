import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from '../db';
import type { Connections } from './connections';

// Our bigints are instants and counts, all far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function openPool(connectionString: string, onError: (error: Error) => void): Db {
  const pool = new pg.Pool({ connectionString, types, max: 8, connectionTimeoutMillis: 10_000 });
  // A connection that breaks between queries would otherwise end the process.
  pool.on('error', onError).on('connect', client => client.on('error', onError));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function connectPostgres(url: string, onError: (error: Error) => void): Connections {
  return { readers: openPool(url, onError), writers: openPool(url, onError) };
}
