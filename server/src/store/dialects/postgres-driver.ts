import { CompiledQuery, type Driver } from 'kysely';
import type { Pool } from 'pg';
import { PostgresTurn } from './postgres-turn';

/** Kysely's own driver has every statement planned anew, and waits for the answer to each. */
export class PipelinedPostgresDriver implements Driver {
  constructor(private readonly pool: Pool) {}

  init(): Promise<void> {
    return Promise.resolve();
  }

  async acquireConnection(): Promise<PostgresTurn> {
    return new PostgresTurn(await this.pool.connect());
  }

  releaseConnection(turn: PostgresTurn): Promise<void> {
    turn.release();
    return Promise.resolve();
  }

  /** Waits for its answer, because writes sent after a `begin` that failed would each commit. */
  async beginTransaction(turn: PostgresTurn): Promise<void> {
    await turn.executeQuery(CompiledQuery.raw('begin'));
  }

  async commitTransaction(turn: PostgresTurn): Promise<void> {
    await turn.executeQuery(CompiledQuery.raw('commit'));
  }

  rollbackTransaction(turn: PostgresTurn): Promise<void> {
    return turn.rollBack();
  }

  destroy(): Promise<void> {
    return this.pool.end();
  }
}
