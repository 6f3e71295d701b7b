import { MINUTE, SECOND } from '@domain/durations';
import { Kysely, PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import type { Db } from '../db';
import type { Connections } from './connections';
import { PipelinedPostgresDriver } from './postgres-driver';
import { PostgresPeers } from './postgres-peers';

// Our bigints are instants and counts, all far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function openPool(config: pg.ClientConfig, onError: (error: Error) => void): Db {
  const pool = new pg.Pool({
    ...config,
    types,
    max: 8,
    pipeline: true,
    // A new connection has to plan every statement again.
    idleTimeoutMillis: 10 * MINUTE,
  });
  // A connection that breaks between queries would otherwise end the process.
  pool.on('error', onError).on('connect', client => client.on('error', onError));
  return new Kysely({
    dialect: {
      createDriver: () => new PipelinedPostgresDriver(pool),
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: db => new PostgresIntrospector(db),
    },
  });
}

export function connectPostgres(url: string, onError: (error: Error) => void): Connections {
  const config: pg.ClientConfig = {
    connectionString: url,
    application_name: 'wrenchline',
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // A process that freezes in mid-change must not keep its organisation's lock from the others.
    idle_in_transaction_session_timeout: MINUTE,
  };
  return {
    readers: openPool(config, onError),
    writers: openPool(config, onError),
    peers: new PostgresPeers(config),
  };
}
