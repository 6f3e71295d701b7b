import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { Scene } from '../../../dev/rig/scene';
import { test } from '../../test/fixtures';
import { listed } from '../../test/replies';

test('assets, sensors and readings are imported beside a running server', async ({
  installation,
}) => {
  await installation.serve();
  const org = await Scene.create(installation);
  async function run(kind, text, ...options) {
    await writeFile(join(installation.folder, 'file.csv'), text);
    const { exitCode, stdout, stderr } = await installation.run([
      'import',
      kind,
      'file.csv',
      ...options,
    ]);
    return exitCode === 0 ? stdout : `Failed: ${stderr}`;
  }

  expect(await run('assets', 'Site,Name\nMill,Fridge\nMill,')).toMatch(/^Failed.*Row 3: Name/s);
  expect(await run('assets', 'Site,Name\nMill,Fridge')).toContain('1 created');
  expect(
    await run('sensors', 'Asset,Name,Metric,Unit,Device ID\nFridge,Air,temperature,°C,a1'),
  ).toContain('1 created');

  const log = ['readings', 'Time,°F\n2024-03-14 10:00,41', '--sensor', 'a1'];
  expect(await run(...log)).toMatch(/^Failed.*--convert/s);
  await Scene.create(installation, 'Mill Lane');
  expect(await run(...log, '--convert')).toMatch(/^Failed.*--as helen@mill-lane/s);
  expect(await run(...log, '--convert', '--as', org.admin.email)).toContain('1 accepted');
  expect(await listed(org.admin, '/sensors', 'lastValue')).toEqual([5]);
});

test('a missing file is named in plain words', async ({ installation }) => {
  const { stderr } = await installation.run(['import', 'assets', 'missing.csv']);
  expect(stderr).toMatch(/^There is no file or folder at .+missing\.csv/);
});
