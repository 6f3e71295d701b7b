import { MINUTE } from '@domain/durations';
import { Mutex } from 'es-toolkit';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import { Piscina } from 'piscina';
import type { SqliteReply, SqliteRequest, SqliteResult, SqliteTarget } from './sqlite-messages';

const READER_THREADS = 3;

function toRows({ names, values }: SqliteResult): unknown[] {
  const rows = [];
  for (let place = 0; place < values.length;) {
    const row: Record<string, unknown> = {};
    for (const name of names) row[name] = values[place++];
    rows.push(row);
  }
  return rows;
}

/** Runs statements on worker threads, so neither a disk sync nor a long read stalls requests. */
export class ThreadedSqliteDriver implements Driver, DatabaseConnection {
  readonly #threads: Piscina<SqliteRequest, SqliteReply>;
  /** The writer is lent to one transaction at a time; readers take single statements from anyone. */
  readonly #writerTurn: Mutex | undefined;

  constructor(target: SqliteTarget) {
    this.#writerTurn = target.readonly ? undefined : new Mutex();
    this.#threads = new Piscina({
      filename: new URL('sqlite-thread.js', import.meta.url).href,
      workerData: target,
      minThreads: target.readonly ? 0 : 1,
      maxThreads: target.readonly ? READER_THREADS : 1,
      idleTimeout: 10 * MINUTE,
      recordTiming: false,
    });
  }

  init(): Promise<void> {
    return Promise.resolve();
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    await this.#writerTurn?.acquire();
    return this;
  }

  releaseConnection(): Promise<void> {
    this.#writerTurn?.release();
    return Promise.resolve();
  }

  async beginTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('rollback'));
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const reply = await this.#threads.run({ sql, parameters });
    if ('error' in reply) throw Object.assign(new Error(reply.error.message), reply.error);
    return { rows: toRows(reply) as Row[], numAffectedRows: reply.numAffectedRows };
  }

  streamQuery(): never {
    throw new Error('Read long results page by page instead of streaming them.');
  }

  async destroy(): Promise<void> {
    // Closing the writer folds the write-ahead log back into the database file.
    if (this.#writerTurn) await this.#threads.run('close');
    await this.#threads.close();
  }
}
