import { HOUR } from '@domain/durations';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Logger } from 'pino';
import { freeBytes, inMegabytes } from '../../platform/disk';
import type { Timer } from '../../platform/timers';
import { readFileMigrations } from '../../store/sqlite-files';
import { backUp } from './back-up';

const DAILY_BACKUPS_KEPT = 7;

function backupFolder(databaseFile: string): string {
  return join(dirname(databaseFile), 'backups');
}

async function backUpAs(name: string, databaseFile: string, log: Logger): Promise<void> {
  const folder = backupFolder(databaseFile);
  await mkdir(folder, { recursive: true });
  // What a backup left behind when the server was killed.
  await removeFiles(folder, names => names.filter(name => name.includes('.db.partial')));

  // A backup that filled the disk would stop the work that it is there to protect.
  const needed = 1.5 * (await stat(databaseFile)).size;
  if ((await freeBytes(folder)) < needed) {
    throw new Error(`A backup needs ${inMegabytes(needed)} of free space in ${folder}.`);
  }
  const file = join(folder, name);
  await backUp(databaseFile, file);
  log.info({ file }, 'A backup was made');
}

async function removeFiles(folder: string, choose: (names: string[]) => string[]): Promise<void> {
  for (const name of choose((await readdir(folder)).sort())) await rm(join(folder, name));
}

export const backUpDaily: Timer = {
  name: 'back up daily',
  every: HOUR,
  async run({ settings: { database }, clock, log }) {
    if (database.kind !== 'sqlite') return;
    const folder = backupFolder(database.file);
    const todays = `daily-${new Date(clock.now()).toISOString().slice(0, 10)}.db`;
    if (existsSync(join(folder, todays))) return;

    await backUpAs(todays, database.file, log);
    await removeFiles(folder, names =>
      names
        .filter(name => /^daily-[\d-]{10}\.db$/.test(name) && name !== todays)
        .slice(0, 1 - DAILY_BACKUPS_KEPT),
    );
  },
};

/** Named for the migration, so that an upgrade that fails at every restart keeps one copy. */
export async function backUpBeforeUpgrade(databaseFile: string, log: Logger): Promise<void> {
  // A rollback journal is left only by a first start that was killed, and only a writer clears it.
  if (!existsSync(databaseFile) || existsSync(`${databaseFile}-journal`)) return;
  const { applied, pending } = await readFileMigrations(databaseFile);
  if (applied[0] && pending[0]) await backUpAs(`before-${pending[0]}.db`, databaseFile, log);
}
