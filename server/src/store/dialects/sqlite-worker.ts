import { Worker } from 'node:worker_threads';
import type { SqliteReply, SqliteRequest, SqliteResult, SqliteTarget } from './sqlite-messages';

/** One connection on a thread of its own. A pool library would triple the cost of a round trip. */
export class SqliteWorker {
  readonly #thread: Worker;
  readonly #waiting: ((reply: SqliteReply) => void)[] = [];
  #endedBy: Error | undefined;

  constructor(target: SqliteTarget) {
    this.#thread = new Worker(new URL('sqlite-thread.js', import.meta.url), {
      workerData: target,
      // The thread keeps nothing, and would let 48 MB of garbage gather.
      resourceLimits: { maxYoungGenerationSizeMb: 6 },
    })
      .on('message', (reply: SqliteReply) => {
        this.#waiting.shift()?.(reply);
        if (this.#waiting.length === 0) this.#thread.unref();
      })
      .on('error', error => this.#end(error))
      .on('exit', () => this.#end(new Error('The database has been closed.')));
  }

  get hasEnded(): boolean {
    return this.#endedBy !== undefined;
  }

  #end(error: Error): void {
    this.#endedBy ??= error;
    for (const answer of this.#waiting.splice(0)) answer({ error });
  }

  async run(request: SqliteRequest): Promise<SqliteResult> {
    if (this.#endedBy) throw this.#endedBy;
    this.#thread.postMessage(request);
    this.#thread.ref();
    const reply = await new Promise<SqliteReply>(resolve => this.#waiting.push(resolve));
    if ('error' in reply) throw Object.assign(new Error(reply.error.message), reply.error);
    return reply;
  }

  /** Closing the last connection folds the write-ahead log back into the database file. */
  async close(): Promise<void> {
    if (!this.hasEnded) await this.run('close');
    await this.#thread.terminate();
  }
}
