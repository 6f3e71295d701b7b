import { noop } from 'es-toolkit';
import type { DatabaseConnection, QueryResult } from 'kysely';
import type { Statement } from './send-along';
import type { SqliteResult, SqliteStatement } from './sqlite-messages';
import type { SqliteWorker } from './sqlite-worker';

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

/**
 * One transaction, or one lone statement. As on PostgreSQL, nothing runs after a statement that
 * failed, so a write that was sent along can never be missing from a commit.
 */
export class SqliteTurn implements DatabaseConnection {
  readonly #unsent: SqliteStatement[] = [];
  #previous: Promise<unknown> = Promise.resolve();
  #isRolledBack = false;

  constructor(readonly worker: SqliteWorker) {}

  async executeQuery<Row>({
    sql,
    parameters,
    needsNoAnswer,
  }: Statement): Promise<QueryResult<Row>> {
    if (this.#isRolledBack) throw new Error('This transaction has been rolled back.');
    const count = this.#unsent.push({ sql, parameters });
    if (needsNoAnswer && count <= MOST_STATEMENTS_UNSENT) return { rows: [] };

    const statements = this.#unsent.splice(0);
    const running = this.#previous.then(() => this.worker.run(statements));
    this.#previous = running;
    const result = await running;
    return { rows: toRows(result) as Row[], numAffectedRows: result.numAffectedRows };
  }

  async rollBack(): Promise<void> {
    this.#isRolledBack = true;
    await this.#previous.catch(noop);
    await this.worker.run([{ sql: 'rollback', parameters: [] }]);
  }

  streamQuery(): never {
    throw new Error('Read long results page by page instead of streaming them.');
  }
}
