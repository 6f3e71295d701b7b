import { once } from 'node:events';
import { readdir, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { Scene } from '../../../dev/rig/scene';
import { isOnPostgres, test } from '../../test/fixtures';
import { freePort } from '../../../dev/rig/free-port';

test('a first start says what to do, and a code from the host lets the first Admin in', async ({
  installation,
}) => {
  const server = await installation.serve();
  const org = await Scene.create(installation);
  expect((await org.admin.get('/me')).body.memberships).toMatchObject([{ role: 'admin' }]);

  const { exitCode, stdout, stderr } = await server.stop();
  expect(exitCode).toBe(0);
  expect(stderr).toContain(`Address: ${installation.url}`);
  expect(stderr).toContain(isOnPostgres ? 'PostgreSQL at 127.0.0.1' : installation.dataDir);
  expect(stderr).toContain('wrenchline sign-in-code');
  expect(stdout.split('\n').map(line => JSON.parse(line).level)).not.toContain('error');
});

test('SIGTERM turns new callers away and finishes the request under way', async ({
  installation,
}) => {
  const server = await installation.serve();
  const email = 'helen@alderquay.example';
  const code = await installation.issueCode(email);
  const underWay = request(`${installation.url}/auth/email/verify`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(underWay, 'continue');

  const stopping = server.stop();
  await expect.poll(() => installation.anonymous.get('/health').catch(() => 'shut')).toBe('shut');
  const [response] = await once(underWay.end(JSON.stringify({ email, code })), 'response');
  expect(response.statusCode).toBe(200);
  expect((await stopping).exitCode).toBe(0);
});

describe.skipIf(isOnPostgres)('on SQLite', () => {
  test('one server owns the data and the port, and only its user can read the files', async ({
    installation,
  }) => {
    const server = await installation.serve();
    const [sameData, samePort] = await Promise.all([
      installation.run(['serve'], { PORT: '0' }),
      installation.run(['serve'], { DATA_DIR: 'other' }),
    ]);
    expect(sameData).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/already running/),
    });
    expect(samePort).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/in use.*PORT/) });

    await server.kill();
    const names = await readdir(installation.dataDir, { recursive: true });
    expect(names).toContain('wrenchline.db-wal');
    for (const name of ['.', ...names]) {
      expect((await stat(join(installation.dataDir, name))).mode & 0o077, name).toBe(0);
    }
  });

  test('an unreachable database is named without its password', async ({ installation }) => {
    const address = `127.0.0.1:${await freePort()}/plant`;
    const { exitCode, stderr } = await installation.run(['serve'], {
      DATABASE_URL: `postgres://wrenchline:hunter2@${address}`,
    });
    expect(exitCode).toBe(1);
    expect(stderr).toContain(`Cannot use PostgreSQL at ${address}, from DATABASE_URL.`);
    expect(stderr).not.toContain('hunter2');
  });

  test('a command in the wrong folder makes no second database', async ({ installation }) => {
    await expect(installation.issueCode('a@b.example')).rejects.toThrow(/No database.*DATA_DIR/);
    expect(await readdir(installation.folder)).toEqual([]);
  });
});
