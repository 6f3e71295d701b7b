import { range } from 'es-toolkit';
import { execa } from 'execa';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { isOnPostgres, test } from '../../server/test/fixtures';
import { createInstallation } from '../rig/installation';
import { startPostgres } from '../rig/postgres';
import { setUpColdStore } from './cold-store';
import { databaseOf, findDamage } from './find-damage';
import { patiently, sized } from './form';
import { Traffic } from './traffic';

const DISK_BYTES = 32 * 2 ** 20;

/** Each outage starts under traffic, and returns the function that ends it. */
async function liveThrough(outages, installation, databaseUrl) {
  const server = await installation.serve();
  const traffic = new Traffic(await setUpColdStore(installation, { sensors: 15 }));
  const health = async () => (await installation.anonymous.get('/health')).status;
  const stopTraffic = await traffic.start();
  try {
    for (const begin of outages) {
      await traffic.untilAnswered(200, 60);
      const end = await begin();
      await traffic.untilAnswered(503, 20);
      await expect.poll(health).toBe(503);
      await end();
      await traffic.untilAnswered(200, 20);
      await expect.poll(health).toBe(200);
    }
  } finally {
    await stopTraffic();
  }

  expect((await server.stop()).exitCode).toBe(0);
  expect([...traffic.statuses].filter(status => status >= 300)).toEqual([503]);
  expect(await findDamage(databaseOf(installation, databaseUrl), traffic.acknowledged)).toEqual([]);
}

test.skipIf(isOnPostgres)(
  'a full disk gives 503 until there is room',
  patiently,
  async ({ installation, skip }) => {
    const { dataDir } = installation;
    await mkdir(dataDir);
    const mounting = await execa({
      reject: false,
    })`mount -t tmpfs -o size=${DISK_BYTES} tmpfs ${dataDir}`;
    skip(mounting.failed, 'Mounting a small disk needs root, on Linux.');

    async function fillDisk() {
      const filler = join(dataDir, 'filler');
      await expect(writeFile(filler, Buffer.alloc(DISK_BYTES))).rejects.toThrow('ENOSPC');
      return () => rm(filler);
    }

    const outages = range(sized(1, 10)).map(() => fillDisk);
    await liveThrough(outages, installation).finally(() => execa`umount --lazy ${dataDir}`);
  },
);

test.runIf(isOnPostgres)(
  'a PostgreSQL restart gives 503 until it is back',
  patiently,
  async ({ onTestFinished }) => {
    const cluster = await startPostgres(sized({ fsync: 'off' }, {}));
    const installation = await createInstallation({ databaseUrl: cluster.url });
    onTestFinished(() => installation.remove().then(cluster.remove));

    const stopIn = mode => async () => {
      await cluster.control('stop', '-m', mode);
      return () => cluster.control('start');
    };
    const outages = range(sized(1, 10)).map(turn => stopIn(turn % 2 ? 'fast' : 'immediate'));
    await liveThrough(outages, installation, cluster.url);
  },
);

test.skipIf(isOnPostgres)(
  'a backup made under ingest is whole',
  patiently,
  async ({ installation }) => {
    await installation.serve();
    const traffic = new Traffic(await setUpColdStore(installation, { sensors: sized(15, 100) }));
    const stopTraffic = await traffic.start();
    await traffic.untilAnswered(200, sized(60, 5000));

    const acknowledgedBefore = structuredClone(traffic.acknowledged);
    const file = join(installation.folder, 'backup.db');
    const { exitCode } = await installation.run(['backup', file]).finally(stopTraffic);
    expect(exitCode).toBe(0);
    expect(await findDamage({ kind: 'sqlite', file }, acknowledgedBefore)).toEqual([]);
  },
);
