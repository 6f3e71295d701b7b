import { range } from 'es-toolkit';
import { execa } from 'execa';
import { parseEnv } from 'node:util';
import { describe, expect, vi } from 'vitest';
import { findMosquitto, startMosquitto } from '../../../../dev/rig/mosquitto';
import { test as base, isOnPostgres } from '../../../test/fixtures';
import { setUpRecipe } from '../../../test/recipes';
import { openServices } from '../../platform/services';
import { readSettings } from '../../platform/settings';
import { startMqtt } from './listen';
import { freePort } from '../../../../dev/rig/free-port';

const mosquitto = findMosquitto();

const test = base.extend({
  site: async ({ server, org }, use) => {
    const broker = await startMosquitto(mosquitto);
    const gateway = await org.addGateway();
    const env = { MQTT_URL: broker.url, MQTT_TOPICS: 'plant/#', MQTT_INGEST_KEY: gateway.key };
    const stops = [];
    const run = (command, input?) =>
      execa(`${command} -h 127.0.0.1 -p ${broker.port}`, { shell: true, input });
    const subscribing = async action => {
      const before = broker.subscriptions();
      const result = await action();
      await expect.poll(broker.subscriptions).toBeGreaterThan(before);
      return result;
    };
    const start = (changed?, services = server.services) => {
      services.settings.mqtt = readSettings({ ...env, ...changed }).mqtt;
      stops.push(startMqtt(services));
      return stops.at(-1);
    };
    const readings = server.services.store.read.selectFrom('readings').select('value');
    await org.addSensor({ externalDeviceId: 'plant/air' });

    await use({
      broker,
      gateway,
      env,
      run,
      subscribing,
      start,
      listen: changed => subscribing(() => start(changed)),
      publish: (messages, options = '-q 1', topic = 'plant/air') =>
        run(`mosquitto_pub -l -t ${topic} ${options}`, `${messages.join('\n')}\n`),
      values: async () => (await readings.orderBy('recordedAt').execute()).map(row => row.value),
    });
    await Promise.all(stops.map(stop => stop()));
    await broker.remove();
  },
});

describe.runIf(mosquitto)('with a broker', () => {
  test("the manual's messages are read under the manual's topics", async ({ org, site }) => {
    const { example, promised, stored } = await setUpRecipe('MQTT', org);
    await site.listen({ MQTT_TOPICS: parseEnv(example('ini')).MQTT_TOPICS });
    for (const command of example('sh').split('\n')) await site.run(command);
    await expect.poll(stored).toMatchObject(promised);
  });

  test('what is published while the server is away arrives once, in order', async ({ site }) => {
    const stop = await site.listen();
    await site.publish(range(20));
    await stop();
    await site.publish(range(20, 40));
    await site.listen();
    await expect.poll(site.values).toEqual(range(40));
  });

  test('a message is acknowledged only once it is committed', async ({ server, site }) => {
    await site.listen();
    const outage = Object.assign(new Error('The disk is full'), { code: 'SQLITE_FULL' });
    vi.spyOn(server.services.store, 'write').mockRejectedValueOnce(outage);
    await site.subscribing(() => site.publish([1, 2]));
    await expect.poll(site.values).toEqual([1, 2]);
  });

  test('a retained message counts only if it has a time of its own', async ({ org, site }) => {
    await org.addSensor({ externalDeviceId: 'plant/tank:level' });
    await site.publish([1], '-q 1 -r');
    await site.publish(['{"level": 2, "last_seen": 1799308800000}'], '-q 1 -r', 'plant/tank');
    await site.listen();
    await site.publish([3], '-q 1 -r');
    await expect.poll(site.values).toEqual([2, 3]);
  });

  test('an unusable message holds up no other', async ({ site, logLines }) => {
    await site.listen();
    await site.publish(['Online', '{', JSON.stringify(range(10_001)), 4]);
    await expect.poll(site.values).toEqual([4]);
    expect(logLines.join()).toContain('An MQTT message was dropped');
  });

  test('it subscribes again after the broker restarts', async ({ site }) => {
    await site.listen();
    await site.subscribing(site.broker.restart);
    await site.publish(range(1500), '-q 0');
    await expect.poll(site.values).toEqual(range(1500));
  });

  test('a topic taken out of the settings is no longer read', async ({ org, site }) => {
    await org.addSensor({ externalDeviceId: 'yard/air' });
    await (
      await site.listen()
    )();
    await site.listen({ MQTT_TOPICS: 'yard/+' });
    await site.publish([1]);
    await site.publish([2], '-q 1', 'yard/air');
    await expect.poll(site.values).toEqual([2]);
  });

  test('messages wait at the broker for a revoked key to be replaced', async ({
    org,
    site,
    logLines,
  }) => {
    const stop = await site.listen();
    await org.admin.delete(`/ingest-keys/${site.gateway.id}`);
    await site.publish([1]);
    await expect.poll(() => logLines.join()).toContain('MQTT_INGEST_KEY');
    expect(await site.values()).toEqual([]);

    await stop();
    await site.listen({ MQTT_INGEST_KEY: (await org.addGateway()).key });
    await expect.poll(site.values).toEqual([1]);
  });

  test.runIf(isOnPostgres)(
    'of two processes one reads, and the other takes over',
    async ({ server, site }) => {
      const { settings, log, clock } = server.services;
      const second = await openServices(settings, log, clock);
      const stopFirst = await site.listen();
      const stopSecond = site.start({}, second);
      try {
        await site.publish(range(10));
        await expect.poll(site.values).toEqual(range(10));
        expect(site.broker.subscriptions()).toBe(1);

        await stopFirst();
        await site.publish(range(10, 20));
        await expect.poll(site.values).toEqual(range(20));
      } finally {
        await stopSecond();
        await second.store.close();
      }
    },
  );

  test('doctor checks the broker and the key, and the server starts without either', async ({
    server,
    site,
    installation,
  }) => {
    const env = { ...site.env, DATA_DIR: server.services.settings.dataDir };
    const absent = { MQTT_URL: `mqtt://me:hunter2@127.0.0.1:${await freePort()}` };
    const doctor = async changed =>
      (await installation.run(['doctor'], { ...env, ...changed })).stdout;

    expect(await doctor({})).toMatch(/MQTT +ok/);
    expect(await doctor({ MQTT_INGEST_KEY: 'wli_wrong' })).toMatch(/FAILED +MQTT_INGEST_KEY/);
    expect(await doctor(absent)).toMatch(/MQTT +FAILED.*MQTT_URL/);

    const running = await installation.serve({ ...site.env, ...absent });
    const { exitCode, stdout } = await running.stop();
    expect([exitCode, stdout.includes('hunter2')]).toEqual([0, false]);
  });
});

base('a broker needs its topics and a key', () => {
  expect(() => readSettings({ MQTT_URL: 'mqtt://127.0.0.1' })).toThrow(
    'MQTT_TOPICS and MQTT_INGEST_KEY must be set',
  );
});
