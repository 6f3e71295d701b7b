import { DAY } from '@domain/durations';
import { range } from 'es-toolkit';
import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { isOnPostgres, test } from '../../../test/fixtures';
import { withSqliteFile } from '../../store/dialects/sqlite';
import { migrate, migrations } from '../../store/migrations/migrate';
import { readFileMigrations } from '../../store/sqlite-files';
import { backUpDaily } from './automatic-backups';

describe.skipIf(isOnPostgres)('on SQLite', () => {
  test('each day has one backup, and the newest seven are kept', async ({ server }) => {
    const folder = join(server.services.settings.dataDir, 'backups');
    const daily = day => `daily-2027-01-0${day}.db`;
    await mkdir(folder);
    for (const name of [...range(1, 7).map(daily), `${daily(6)}.partial`, 'mine.db']) {
      await writeFile(join(folder, name), '');
    }

    await backUpDaily.run(server.services);
    const todays = await stat(join(folder, daily(7)));
    await backUpDaily.run(server.services);
    expect(await stat(join(folder, daily(7)))).toEqual(todays);

    server.clock.advance(DAY);
    await backUpDaily.run(server.services);
    expect((await readdir(folder)).sort()).toEqual([...range(2, 9).map(daily), 'mine.db']);
  });

  test('an upgrade first backs up the database as it was', async ({ installation }) => {
    const file = join(installation.dataDir, 'wrenchline.db');
    const [newest] = Object.keys(migrations).slice(-1);
    const older = Object.fromEntries(Object.entries(migrations).slice(0, -1));
    await mkdir(installation.dataDir);
    await withSqliteFile({ file, readonly: false }, db => migrate(db, older));

    await installation.serve();
    const backup = join(installation.dataDir, 'backups', `before-${newest}.db`);
    expect((await readFileMigrations(backup)).pending).toEqual([newest]);
    expect((await readFileMigrations(file)).pending).toEqual([]);
  });
});
