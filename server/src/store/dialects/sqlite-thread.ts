import Database from 'better-sqlite3';
import { attempt } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { parentPort, workerData } from 'node:worker_threads';
import type {
  SqliteReply,
  SqliteRequest,
  SqliteResult,
  SqliteStatement,
  SqliteTarget,
} from './sqlite-messages';

/** SQLite's own default. */
const MOST_PAGES_IN_LOG = 1000;

const { file, readonly } = workerData as SqliteTarget;
let opened: Database.Database | undefined;

function open(): Database.Database {
  const database = new Database(file, { readonly, timeout: 10_000 });
  if (readonly) return database;
  try {
    database.pragma('journal_mode = WAL');
    // With the default, NORMAL, a power cut can take acknowledged commits with it.
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    // Each bulk statement would otherwise copy the pages that it changes to a temporary file.
    database.pragma('temp_store = MEMORY');
    // The log grows for as long as a backup reads, and would otherwise never shrink again.
    database.pragma(`journal_size_limit = ${64 * 2 ** 20}`);
    database.pragma('wal_autocheckpoint = 0');
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

/** Opened by the first statement, so that a failure is that statement's and the next tries anew. */
function connection(): Database.Database {
  return (opened ??= open());
}

const statements = new LRUCache<string, Database.Statement>({
  max: 300,
  // An insert of many rows is long, holds memory to match, and seldom comes again.
  maxSize: 200_000,
  sizeCalculation: (_, sql) => sql.length,
  memoMethod: sql => connection().prepare(sql),
});

const noRows = { names: [], values: [] };

function execute({ sql, parameters }: SqliteStatement): SqliteResult {
  // SQLite rolls back by itself on a full disk, and a second rollback would hide that cause.
  if (sql === 'rollback' && !opened?.inTransaction) return noRows;
  const statement = statements.memo(sql);
  if (!statement.reader) {
    return { ...noRows, numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
  const values = [];
  for (const row of statement.raw().all(parameters)) values.push(...(row as unknown[]));
  return { names: statement.columns().map(column => column.name), values };
}

function answer(request: SqliteRequest): SqliteReply {
  try {
    if (request !== 'close') return request.map(execute).at(-1) ?? noRows;
    opened?.close();
    return noRows;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    return { error: { code, message } };
  }
}

/** Left to SQLite, this would be part of a commit, whose reply would wait for it. */
function checkpointWhenDue(): void {
  const [, pages] = execute({ sql: 'pragma wal_checkpoint(noop)', parameters: [] }).values;
  if (Number(pages) >= MOST_PAGES_IN_LOG) connection().pragma('wal_checkpoint(passive)');
}

parentPort?.on('message', (request: SqliteRequest) => {
  parentPort?.postMessage(answer(request));
  // If it fails, as on a full disk, the log keeps everything until the next try.
  if (!readonly && opened?.open && !opened.inTransaction) attempt(checkpointWhenDue);
});
