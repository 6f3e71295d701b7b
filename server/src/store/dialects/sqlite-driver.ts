import { MINUTE } from '@domain/durations';
import { Mutex } from 'es-toolkit';
import { CompiledQuery, type Driver } from 'kysely';
import { Piscina } from 'piscina';
import type { SqliteReply, SqliteRequest, SqliteTarget } from './sqlite-messages';
import { SqliteTurn } from './sqlite-turn';

const READER_THREADS = 3;

/** Runs statements on worker threads, so neither a disk sync nor a long read stalls requests. */
export class ThreadedSqliteDriver implements Driver {
  readonly #threads: Piscina<SqliteRequest, SqliteReply>;
  /** The writer is lent to one transaction at a time; readers take single statements from anyone. */
  readonly #writerLock: Mutex | undefined;

  constructor(target: SqliteTarget) {
    this.#writerLock = target.readonly ? undefined : new Mutex();
    this.#threads = new Piscina({
      filename: new URL('sqlite-thread.js', import.meta.url).href,
      workerData: target,
      minThreads: target.readonly ? 0 : 1,
      maxThreads: target.readonly ? READER_THREADS : 1,
      idleTimeout: 10 * MINUTE,
      recordTiming: false,
      // These threads keep nothing, and would each let 48 MB of garbage gather.
      resourceLimits: { maxYoungGenerationSizeMb: 6 },
    });
  }

  init(): Promise<void> {
    return Promise.resolve();
  }

  async acquireConnection(): Promise<SqliteTurn> {
    await this.#writerLock?.acquire();
    return new SqliteTurn(async statements => {
      const reply = await this.#threads.run(statements);
      if ('error' in reply) throw Object.assign(new Error(reply.error.message), reply.error);
      return reply;
    });
  }

  releaseConnection(): Promise<void> {
    this.#writerLock?.release();
    return Promise.resolve();
  }

  async beginTransaction(turn: SqliteTurn): Promise<void> {
    await turn.executeQuery({ ...CompiledQuery.raw('begin immediate'), needsNoAnswer: true });
  }

  async commitTransaction(turn: SqliteTurn): Promise<void> {
    await turn.executeQuery(CompiledQuery.raw('commit'));
  }

  rollbackTransaction(turn: SqliteTurn): Promise<void> {
    return turn.rollBack();
  }

  async destroy(): Promise<void> {
    // Closing the writer folds the write-ahead log back into the database file.
    if (this.#writerLock) await this.#threads.run('close');
    await this.#threads.close();
  }
}
