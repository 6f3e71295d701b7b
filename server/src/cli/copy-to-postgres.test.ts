import { sql } from 'kysely';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { createInstallation } from '../../../dev/rig/installation';
import { Scene } from '../../../dev/rig/scene';
import { isOnPostgres, test } from '../../test/fixtures';
import { copyToPostgres } from '../store/copy-to-postgres';
import { withSqliteFile } from '../store/dialects/sqlite';

describe.runIf(isOnPostgres)('copying into PostgreSQL', () => {
  test('phones and gateways carry on as they were, and a second copy is refused', async ({
    databaseUrl: DATABASE_URL,
    onTestFinished,
  }) => {
    const installation = await createInstallation();
    onTestFinished(installation.remove);
    const copy = () => installation.run(['copy-to-postgres'], { DATABASE_URL });
    const onSqlite = await installation.serve();
    const org = await Scene.create(installation);
    const sensor = await org.addSensor({ name: 'Kühlraum "A", {NULL} \\ 冷' });
    await org.addRule({ sensorId: sensor.id, sustainMinutes: 0 });
    const gateway = await org.addGateway();
    const reading = { externalDeviceId: sensor.externalDeviceId, value: 8.1 + 0.2 };
    await gateway.create('/ingest', reading);

    const paths = ['/work-orders', '/alerts', '/audit-entries', `/sensors/${sensor.id}/readings`];
    const lists = () =>
      Promise.all(paths.map(async path => (await org.admin.get(path)).body.items));
    const before = await lists();
    expect(before.map(items => items.length)).toEqual([1, 1, 3, 1]);

    expect((await copy()).stderr).toContain('already running');
    await onSqlite.stop();
    expect(await copy()).toMatchObject({ exitCode: 0, stderr: '' });
    await installation.serve({ DATABASE_URL });
    expect(await lists()).toEqual(before);

    await org.addSensor();
    expect(await org.addOrder()).toMatchObject({ number: 2 });
    expect(await gateway.create('/ingest', reading)).toMatchObject({ accepted: 1 });
    expect((await copy()).stderr).toContain('already holds');
  });

  test('a table that the copy has never heard of arrives whole, bytes included', async ({
    server: { services },
  }) => {
    const file = join(services.settings.dataDir, 'source.db');
    const select = sql`select id, picture from scans order by id`;
    const { rows } = await withSqliteFile({ file, readonly: false }, async db => {
      await sql`create table scans as
        select value as id, randomblob(900000) as picture from json_each('[1,2,3,4]')`.execute(db);
      return select.execute(db);
    });

    const copied = await services.store.write('test', async db => {
      await sql`create table scans (id integer, picture bytea)`.execute(db);
      await copyToPostgres(file, db);
      return select.execute(db);
    });
    expect(copied.rows.map((row, index) => row.picture.compare(rows[index].picture))).toEqual([
      0, 0, 0, 0,
    ]);
  });
});
