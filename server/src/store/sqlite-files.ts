import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { stat } from 'node:fs/promises';
import { withSqliteFile } from './dialects/sqlite';
import { readMigrationState } from './migrations/migrate';

export function readFileMigrations(file: string): ReturnType<typeof readMigrationState> {
  return withSqliteFile({ file, readonly: true }, readMigrationState);
}

/** One consistent moment of `file`. SQLite's page-by-page backup would restart at every write. */
export async function vacuumInto(file: string, target: string): Promise<void> {
  await withSqliteFile({ file, readonly: true }, db => sql`vacuum into ${target}`.execute(db));
}

/** Reads every page, and fails unless they make a sound database of ours. */
export function verifyFile(file: string): Promise<void> {
  return withSqliteFile({ file, readonly: true }, async db => {
    const { applied } = await readMigrationState(db);
    if (applied.length === 0) throw new Error('It is not a Wrenchline database.');
    // SQLite reads the missing end of a last page as zeros, which may pass for part of a photo.
    const { size } = await stat(file);
    const { rows } = await sql<{ fault: string }>`
      select 'its end is missing' as fault from pragma_page_size where ${size} % page_size > 0
      union all
      select integrity_check from pragma_integrity_check where integrity_check <> 'ok'
      union all
      select 'a row of ' || "table" || ' has lost its parent' from pragma_foreign_key_check
      limit 1`.execute(db);
    if (rows[0]) throw new Error(`It is damaged: ${rows[0].fault}.`);
  });
}

/**
 * Runs `work` as the only owner of a database. Node has no file locks, so SQLite holds one on an
 * empty file beside it, which the system frees however the process ends.
 */
export async function ownFile<Result>(file: string, work: () => Promise<Result>): Promise<Result> {
  const lock = new Database(`${file}.lock`, { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    const isHeld = error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY';
    throw isHeld ? new Error(`Wrenchline is already running on ${file}. Stop it first.`) : error;
  }
  return work().finally(() => lock.close());
}
