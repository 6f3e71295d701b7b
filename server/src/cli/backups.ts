import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { backUp } from '../features/backup/back-up';
import { restore } from '../features/backup/restore';
import { inMegabytes } from '../platform/disk';
import { readSettings, type Settings } from '../platform/settings';
import { prepareDataDir, refuseRootInOthersFolder, requireDatabaseFile } from './installation';

function sqliteFileOf({ database }: Settings, postgresTool: string): string {
  if (database.kind === 'sqlite') return database.file;
  throw new Error(`DATABASE_URL is set, so the data is in PostgreSQL. Use ${postgresTool}.`);
}

export async function backupCommand(argument: string): Promise<void> {
  const file = sqliteFileOf(readSettings(process.env), 'pg_dump');
  const target = resolve(argument);
  requireDatabaseFile(file);
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new file.`);

  await backUp(file, target);
  console.log(`Backed up to ${target} (${inMegabytes((await stat(target)).size)}), and verified.`);
}

export async function restoreCommand(argument: string): Promise<void> {
  const settings = readSettings(process.env);
  const file = sqliteFileOf(settings, 'pg_restore');
  const backup = resolve(argument);
  if (!existsSync(backup)) throw new Error(`${backup} was not found.`);
  await prepareDataDir(settings.dataDir);
  await refuseRootInOthersFolder(settings.dataDir);

  const kept = await restore(backup, file, Date.now());
  console.log(`Restored ${backup} to ${file}. Everyone has to sign in again.`);
  if (kept) console.log(`The database that it replaced is kept as ${kept}`);
}
