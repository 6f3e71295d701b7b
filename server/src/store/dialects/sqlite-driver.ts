import { Semaphore } from 'es-toolkit';
import { CompiledQuery, type Driver } from 'kysely';
import type { SqliteTarget } from './sqlite-messages';
import { SqliteTurn } from './sqlite-turn';
import { SqliteWorker } from './sqlite-worker';

const READER_THREADS = 3;

/** Runs statements on worker threads, so neither a disk sync nor a long read stalls requests. */
export class ThreadedSqliteDriver implements Driver {
  readonly #places: Semaphore;
  readonly #started: SqliteWorker[] = [];
  /** The last to finish goes next, because its caches are the warmest. */
  readonly #idle: SqliteWorker[] = [];
  #isClosed = false;

  constructor(private readonly target: SqliteTarget) {
    this.#places = new Semaphore(target.readonly ? READER_THREADS : 1);
  }

  init(): Promise<void> {
    return Promise.resolve();
  }

  async acquireConnection(): Promise<SqliteTurn> {
    await this.#places.acquire();
    let worker = this.#idle.pop();
    if (!worker || (worker.hasEnded && !this.#isClosed)) {
      worker = new SqliteWorker(this.target);
      this.#started.push(worker);
    }
    return new SqliteTurn(worker);
  }

  releaseConnection({ worker }: SqliteTurn): Promise<void> {
    this.#idle.push(worker);
    this.#places.release();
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
    this.#isClosed = true;
    for (const worker of this.#started) await worker.close();
  }
}
