import { HOUR } from '@domain/durations';
import { expect } from 'vitest';
import { test as base } from '../../../test/fixtures';
import { lines, upload } from '../../../test/imports';
import { plan, scheduledOrders } from '../../../test/planning';

const test = base.extend({
  meter: async ({ server, org }, use) => {
    const sensor = await org.addSensor({ name: 'Run hours', metric: 'runtime', unit: 'h' });
    const { id: sensorId, externalDeviceId } = sensor;
    const gateway = await org.addGateway();
    await use({
      sensor,
      every500: fields => plan(org, { basis: 'counter', every: 500, sensorId, ...fields }),
      /** Sends the values an hour apart, newest first in one request, then runs the timers. */
      async reads(...values) {
        const readings = values.map(value => {
          server.clock.advance(HOUR);
          return { externalDeviceId, value, recordedAt: server.clock.now() };
        });
        await gateway.create('/ingest', readings.reverse());
        await server.pass();
      },
    });
  },
});

test('an order opens every 500 hours from where the counter stood, and the excess carries over', async ({
  org,
  meter,
}) => {
  await meter.reads(734.6);
  const schedule = await meter.every500();
  await meter.reads(1234.5);
  expect(await schedule.read()).toMatchObject({ counted: 499.9, upcoming: [] });
  expect(await scheduledOrders(org)).toEqual([]);

  await meter.reads(1234.6);
  expect(await schedule.finish()).toMatchObject({
    source: 'schedule',
    assetId: meter.sensor.assetId,
  });
  await meter.reads(1764.6);
  expect(await scheduledOrders(org)).toHaveLength(2);
  expect((await schedule.read()).counted).toBe(30);
});

test('a counter that is reset loses no hours, within one request or across a restart', async ({
  server,
  org,
  meter,
}) => {
  const schedule = await meter.every500();
  await meter.reads(9000, 9200, 0, 150);
  expect((await schedule.read()).counted).toBe(350);
  await server.restart();
  await meter.reads(20, 149);
  expect(await scheduledOrders(org)).toEqual([]);
  await meter.reads(150);
  expect(await scheduledOrders(org)).toHaveLength(1);
});

test('a small dip or a fault value is not taken for a reset', async ({ org, meter }) => {
  await meter.reads(4200);
  const schedule = await meter.every500();
  await meter.reads(4210, 4209.9, 3.4e38);
  await meter.reads(-1);
  await meter.reads(4220);
  expect((await schedule.read()).counted).toBe(20);
  expect(await scheduledOrders(org)).toEqual([]);
});

test('a 0 that a counter sends while it starts up is not taken for a reset', async ({
  server,
  org,
  meter,
}) => {
  await meter.reads(9000);
  const schedule = await meter.every500();
  await meter.reads(9010, 0, 0);
  await server.restart();
  await meter.reads(9012, 0, 9015);
  expect((await schedule.read()).counted).toBe(15);
  expect(await scheduledOrders(org)).toEqual([]);
});

test('a reset that follows a fault value loses no hours', async ({ meter }) => {
  await meter.reads(9000);
  const schedule = await meter.every500();
  await meter.reads(9200, -1, 3.4e38, 0, 30);
  expect((await schedule.read()).counted).toBe(230);
});

test('history imported into a new counter opens no order and misses none', async ({
  server,
  org,
  meter,
}) => {
  const schedule = await meter.every500();
  const file = lines('Time,Value', '2026-01-15 10:00,1000', '2026-12-15 10:00,7000');
  await upload(org.admin, `/sensors/${meter.sensor.id}/readings/import`, file);
  await server.pass();
  await meter.reads(7040);
  expect((await schedule.read()).counted).toBe(40);
  expect([await schedule.opened(), await schedule.missed()]).toEqual([[], []]);
});

test('intervals that pass at once, or behind a live order, are missed', async ({ meter }) => {
  const schedule = await meter.every500();
  await meter.reads(0, 1600);
  expect(await schedule.missed()).toHaveLength(2);
  await meter.reads(2000);
  expect(await schedule.missed()).toHaveLength(3);
  expect(await schedule.opened()).toHaveLength(1);
});

test('hours run before the schedule count, and outlast an edit and a pause', async ({ meter }) => {
  await meter.reads(7000);
  const schedule = await meter.every500({ counted: 320 });
  await meter.reads(7100);
  expect((await schedule.edit({ every: 600, enabled: false })).body.counted).toBe(420);
  await meter.reads(9000);
  expect(await schedule.opened()).toEqual([]);

  await schedule.edit({ enabled: true });
  expect(await schedule.opened()).toHaveLength(1);
  expect(await schedule.missed()).toEqual([]);
});
