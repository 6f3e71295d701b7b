import { MINUTE } from '@domain/durations';
import { Mutex } from 'es-toolkit';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import { Piscina } from 'piscina';
import type { Statement } from './send-along';
import type {
  SqliteReply,
  SqliteRequest,
  SqliteResult,
  SqliteStatement,
  SqliteTarget,
} from './sqlite-messages';

const READER_THREADS = 3;
const MOST_STATEMENTS_UNSENT = 16;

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
  readonly #unsent: SqliteStatement[] = [];
  /** Set when a write that was reported done may not have been, so that nothing commits without it. */
  #doomedBy: Error | undefined;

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
    await this.executeQuery({ ...CompiledQuery.raw('begin immediate'), needsNoAnswer: true });
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    this.#unsent.length = 0;
    this.#doomedBy = undefined;
    await this.executeQuery(CompiledQuery.raw('rollback'));
  }

  async executeQuery<Row>({
    sql,
    parameters,
    needsNoAnswer,
  }: Statement): Promise<QueryResult<Row>> {
    if (this.#doomedBy) throw this.#doomedBy;
    const count = this.#unsent.push({ sql, parameters });
    if (needsNoAnswer && count <= MOST_STATEMENTS_UNSENT) return { rows: [] };

    try {
      const reply = await this.#threads.run(this.#unsent.splice(0));
      if ('error' in reply) throw Object.assign(new Error(reply.error.message), reply.error);
      return { rows: toRows(reply) as Row[], numAffectedRows: reply.numAffectedRows };
    } catch (error) {
      if (count > 1) this.#doomedBy = error as Error;
      throw error;
    }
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
