import { noop } from 'es-toolkit';
import type { DatabaseConnection, QueryResult } from 'kysely';
import { hash } from 'node:crypto';
import type { PoolClient } from 'pg';
import { isPlannedOnce } from './plan-once';
import type { Statement } from './send-along';

const MOST_STATEMENTS_UNANSWERED = 16;

/** One transaction, or one lone statement. Once a statement fails, all later ones give its error. */
export class PostgresTurn implements DatabaseConnection {
  #previous = Promise.resolve();
  #unanswered = 0;
  #hasFailed = false;
  #isRolledBack = false;

  constructor(private readonly client: PoolClient) {}

  async executeQuery<Row>({
    sql: text,
    parameters,
    needsNoAnswer,
  }: Statement): Promise<QueryResult<Row>> {
    // A late write would commit by itself. A late select is how a migration frees its lock.
    if (this.#isRolledBack && !text.startsWith('select')) {
      throw new Error('This transaction has been rolled back.');
    }
    const name = isPlannedOnce(text) ? hash('sha256', text, 'base64url') : undefined;
    const running = this.client.query({ name, text, values: [...parameters] });
    running.catch(noop);
    const answered = this.#previous.then(() => running);
    this.#previous = answered.then(noop);
    this.#previous.catch(() => (this.#hasFailed = true));
    if (needsNoAnswer && ++this.#unanswered <= MOST_STATEMENTS_UNANSWERED) return { rows: [] };

    this.#unanswered = 0;
    const { rows, rowCount } = await answered;
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  async rollBack(): Promise<void> {
    this.#isRolledBack = true;
    // Ending the connection rolls back too, and leaves the first error to be reported.
    await this.client.query('rollback').catch(() => (this.#hasFailed = true));
  }

  /** After a failure the connection is ended, since its plans may no longer fit the tables. */
  release(): void {
    this.client.release(this.#hasFailed);
  }

  streamQuery(): never {
    throw new Error('Read long results page by page instead of streaming them.');
  }
}
