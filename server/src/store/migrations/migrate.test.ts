import { sql } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { isOnPostgres, test } from '../../../test/fixtures';
import { withSqliteFile } from '../dialects/sqlite';
import { openStore } from '../store';
import { migrate, migrations } from './migrate';

const upgradeWith = up => db => migrate(db, { ...migrations, '9999-next': { up } });
const addTable = db => sql`create table extra (id integer)`.execute(db);

test('every migration file is registered, and the numbers have no gap or twin', async () => {
  const files = (await readdir(import.meta.dirname)).filter(name => /^\d/.test(name)).sort();
  expect(Object.keys(migrations).map(name => `${name}.ts`)).toEqual(files);
  expect(files.map(name => parseInt(name))).toEqual(files.map((_, place) => place + 1));
});

test('a migration that fails halfway leaves the data as it was', async ({ server, org }) => {
  const { settings, log, store } = server.services;
  const upgrade = upgradeWith(async db => {
    await addTable(db);
    await db.updateTable('organizations').set({ name: 'Spoilt' }).execute();
    throw new Error('halfway');
  });

  await expect(openStore(settings.database, log, upgrade)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('as it was'), cause: { message: 'halfway' } },
  });
  expect((await org.admin.get('/me')).body.memberships[0].organization.name).toBe('Alder Quay');
  await expect(sql`select * from extra`.execute(store.read)).rejects.toThrow('extra');
});

test('a database from a newer release is refused', async ({ server }) => {
  const { settings, log } = server.services;
  await (await openStore(settings.database, log, upgradeWith(addTable))).close();
  await expect(openStore(settings.database, log)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('newer release') },
  });
});

test.skipIf(isOnPostgres)('not a byte of a newer file changes', async ({ installation }) => {
  const file = join(installation.folder, 'wrenchline.db');
  await withSqliteFile({ file, readonly: false }, upgradeWith(addTable));
  const before = await readFile(file);

  const { stderr } = await installation.run(['serve'], { DATA_DIR: '.' });
  expect(stderr).toContain('newer release');
  expect(before.equals(await readFile(file))).toBe(true);
});
