import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { flush } from '../../platform/disk';
import { withSqliteFile } from '../../store/dialects/sqlite';
import { migrate } from '../../store/migrations/migrate';
import { deleteSignInsAndMail } from '../../store/queries/installation';
import { ownFile, verifyFile } from '../../store/sqlite-files';
import { backUp } from './back-up';

/** After a crash the newest commits are in the log alone, so a database is all three files. */
const SUFFIXES = ['-shm', '-wal', ''];

async function moveDatabase(from: string, to: string): Promise<void> {
  for (const suffix of SUFFIXES) {
    if (existsSync(from + suffix)) await rename(from + suffix, to + suffix);
  }
}

async function removeDatabase(file: string): Promise<void> {
  for (const suffix of SUFFIXES) await rm(file + suffix, { force: true });
}

/** Returns where the replaced database was kept, if there was one. */
export function restore(
  backup: string,
  databaseFile: string,
  now: number,
): Promise<string | undefined> {
  const folder = dirname(databaseFile);
  const staged = join(folder, 'restoring.db');
  const kept = join(folder, `replaced-${new Date(now).toISOString().replaceAll(':', '')}.db`);

  return ownFile(databaseFile, async () => {
    try {
      await verifyFile(backup);
      await removeDatabase(staged);
      await backUp(backup, staged);
      await withSqliteFile({ file: staged, readonly: false }, async db => {
        await migrate(db);
        await deleteSignInsAndMail(db);
      });
    } catch (cause) {
      await removeDatabase(staged);
      throw new Error(`${backup} was not restored, and nothing has changed.`, { cause });
    }

    await moveDatabase(databaseFile, kept);
    await moveDatabase(staged, databaseFile);
    await flush(folder);
    return existsSync(kept) ? kept : undefined;
  });
}
