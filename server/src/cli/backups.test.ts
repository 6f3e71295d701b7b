import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { Scene } from '../../../dev/rig/scene';
import { clientOf } from '../../../dev/rig/sign-in';
import { isOnPostgres, test } from '../../test/fixtures';
import { withSqliteFile } from '../store/dialects/sqlite';

const rowsOf = (file, table) =>
  withSqliteFile({ file, readonly: true }, db => db.selectFrom(table).selectAll().execute());

describe.skipIf(isOnPostgres)('on SQLite', () => {
  test('a restore brings back the data, without its sign-ins or mail, and keeps what it replaces', async ({
    installation,
    server: { mail },
  }) => {
    mail.isDown = true;
    const server = await installation.serve({ SMTP_URL: mail.url });
    const org = await Scene.create(installation);
    await org.addTeam({ name: 'Before' });
    await org.admin.create('/invitations', { email: 'nora@plant.example', role: 'manager' });
    expect((await installation.run(['backup', 'copy.db'])).stdout).toContain('verified');
    expect(await rowsOf(join(installation.folder, 'copy.db'), 'outbox')).toHaveLength(1);
    await org.addTeam({ name: 'After' });

    expect((await installation.run(['restore', 'copy.db'])).stderr).toContain('already running');
    await server.kill();
    const { stdout } = await installation.run(['restore', 'copy.db']);
    expect(await rowsOf(/kept as (.+)/.exec(stdout)[1], 'teams')).toHaveLength(2);

    await installation.serve();
    expect(await rowsOf(join(installation.dataDir, 'wrenchline.db'), 'outbox')).toEqual([]);
    expect((await org.admin.get('/teams')).status).toBe(401);
    const teams = await clientOf(installation, org.admin.email).get('/teams');
    expect(teams.body.items).toMatchObject([{ name: 'Before' }]);
  });

  test('a backup overwrites nothing, and a bad one is not restored', async ({ installation }) => {
    await (await installation.serve()).stop();
    const file = join(installation.dataDir, 'wrenchline.db');
    const sound = await readFile(file);
    expect((await installation.run(['backup', file])).stderr).toContain('already exists');

    const cutShort = [-8192, -1].map(end => sound.subarray(0, end));
    for (const bad of ['', ...cutShort, Buffer.from(sound).fill(7, 20_480, 24_576)]) {
      await writeFile(join(installation.folder, 'bad.db'), bad);
      expect(await installation.run(['restore', 'bad.db'])).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining('nothing has changed'),
      });
    }
    expect(sound.equals(await readFile(file))).toBe(true);
  });
});

test.runIf(isOnPostgres)('on PostgreSQL, backup points to pg_dump', async ({ installation }) => {
  expect(await installation.run(['backup', 'copy.db'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('pg_dump'),
  });
});
