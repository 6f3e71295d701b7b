import { MINUTE } from '@domain/durations';
import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { test } from '../../../test/plant';

test('one bad reading never fails its batch', async ({ server, plant }) => {
  const { externalDeviceId } = await plant.addProbe();
  const now = server.clock.now();
  const reply = await plant.gateway.post('/ingest', [
    { externalDeviceId, value: 4, recordedAt: now + 5 * MINUTE },
    { externalDeviceId, value: 4, recordedAt: now + 5 * MINUTE + 1 },
    { externalDeviceId, value: 4, recordedAt: '2027-01-07T08:00:00' },
    { externalDeviceId, value: null },
    { externalDeviceId: 'nobody', value: 4 },
    { externalDeviceId: 'a\0b', value: 4 },
    { externalDeviceId: '\ud800', value: 4 },
    null,
    { externalDeviceId, value: '5' },
  ]);
  expect(reply).toMatchObject({ status: 200, body: { accepted: 2, duplicates: 0 } });
  expect(reply.body.rejected).toEqual([
    { index: 1, code: 'future_timestamp' },
    { index: 2, code: 'invalid_timestamp' },
    { index: 3, code: 'invalid_value' },
    ...[4, 5, 6, 7].map(index => ({ index, code: 'unknown_device' })),
  ]);
});

test('a lone reading that is rejected is a 422 that names the field', async ({ plant }) => {
  const { externalDeviceId } = await plant.addProbe();
  expect(await plant.gateway.post('/ingest', { externalDeviceId, value: '' })).toMatchObject({
    status: 422,
    body: { code: 'invalid_value', fields: { value: expect.any(String) } },
  });
});

test('the first reading of an instant stays, and the last value never goes back', async ({
  plant,
}) => {
  const probe = await plant.addProbe();
  expect(await probe.send('5:1 5:2 3:7')).toMatchObject({ accepted: 2, duplicates: 1 });
  expect(await probe.send('5:3 3:3 4:3')).toMatchObject({ accepted: 1, duplicates: 2 });
  expect(await probe.read()).toMatchObject({
    lastValue: 1,
    lastReadingAt: new Date(plant.origin + 5 * MINUTE).toISOString(),
    online: true,
  });
});

test('a reading with no time takes the next free millisecond from its receipt', async ({
  server,
  plant,
}) => {
  const probe = await plant.addProbe();
  const now = server.clock.now();
  await probe.post([{ value: 0 }, { value: 2 }, { value: 1, recordedAt: now + 1 }]);
  await probe.post([{ value: 4, recordedAt: now + 4 }]);
  expect(await probe.post([{ value: 3 }, { value: 5 }])).toMatchObject({ accepted: 2 });

  const { read } = server.services.store;
  expect(await read.selectFrom('readings').selectAll().orderBy('value').execute()).toMatchObject(
    [0, 1, 2, 3, 4, 5].map(value => ({ value, recordedAt: now + value, receivedAt: now })),
  );
});

test("a device's fields are separate sensors, matched in any letter case", async ({ plant }) => {
  const warmth = await plant.addProbe({ externalDeviceId: 'Kühl-00AA:TempC' });
  const damp = await plant.addProbe({ externalDeviceId: 'Kühl-00AA:Hum' });
  await plant.gateway.post('/ingest', [
    { externalDeviceId: 'KÜHL-00aa:tempc', value: 4 },
    { externalDeviceId: 'kühl-00AA:HUM', value: 60 },
  ]);
  expect([(await warmth.read()).lastValue, (await damp.read()).lastValue]).toEqual([4, 60]);
});

test('a sensor is heard as soon as it is added, and no longer once archived', async ({
  org,
  plant,
}) => {
  const send = () => plant.gateway.post('/ingest', { externalDeviceId: 'new', value: 4 });
  expect((await send()).status).toBe(422);
  const { id } = await plant.addProbe({ externalDeviceId: 'new' });
  expect((await send()).status).toBe(200);
  await org.admin.patch(`/sensors/${id}`, { archived: true });
  expect((await send()).body.code).toBe('unknown_device');
});

test('a value outside the valid range is a probe fault until a newer valid one', async ({
  server,
  plant,
}) => {
  const fridge = await plant.addFridge({ sustainMinutes: 0 }, { validMin: -40, validMax: 125 });
  const state = server.services.store.read.selectFrom('sensorStates').selectAll();

  expect((await fridge.send('0:-40 1:-127 5:327.67')).rejected).toEqual([
    { index: 1, code: 'invalid_value' },
    { index: 2, code: 'invalid_value' },
  ]);
  await fridge.send('3:4');
  expect(await state.execute()).toMatchObject([{ lastValue: 4, probeFaultValue: 327.67 }]);
  expect(await fridge.alerts()).toEqual([]);

  await fridge.send('7:5 6:327.67');
  expect(await state.execute()).toMatchObject([{ lastValue: 5, probeFaultValue: null }]);
});

test('a body may be gzipped, mislabelled or led by a byte order mark', async ({ plant }) => {
  const { externalDeviceId } = await plant.addProbe();
  const json = JSON.stringify([{ externalDeviceId, value: 4 }]);
  for (const [body, headers] of [
    [gzipSync(json), { 'content-encoding': 'gzip', 'content-type': 'application/json' }],
    [json, { 'content-type': 'application/x-www-form-urlencoded' }],
    [Buffer.from(json), {}],
    [`\uFEFF${json}`, {}],
  ]) {
    expect((await plant.gateway.send('POST', '/ingest', body, headers)).body.accepted).toBe(1);
  }
});

test('a request past a limit, or unreadable, is refused with the cause', async ({ plant }) => {
  const probe = await plant.addProbe();
  const refusal = async (body, encoding = 'identity') => {
    const headers = { 'content-encoding': encoding };
    const reply = await plant.gateway.send('POST', '/ingest', body, headers);
    return `${reply.status} ${reply.body.message}`;
  };

  expect(await refusal(Array(10_001).fill({}))).toMatch(/^413 .*10,000 readings/);
  expect(await refusal(gzipSync(' '.repeat(6e6)), 'gzip')).toMatch(/^413 .*5 MB/);
  expect(await refusal('[]', 'gzip')).toMatch(/^400 .*gzip/);
  expect(await refusal('[]', 'br')).toMatch(/^415 .*gzip/);
  expect(await refusal('[{')).toMatch(/^400 .*JSON/);

  const padded = { value: 4, note: 'x'.repeat(200) };
  expect((await probe.post(Array(10_000).fill(padded))).accepted).toBe(10_000);
});

test("phones are hinted each sensor's newest value, and no late one", async ({ server, plant }) => {
  const probe = await plant.addProbe();
  const hints = [];
  server.services.hints.on('committed', (_, committed) => hints.push(...committed));
  await probe.send('2:5 1:4');
  await probe.send('0:3');
  expect(hints.flatMap(hint => hint.latest ?? [])).toEqual([
    { sensorId: probe.id, value: 5, recordedAt: plant.origin + 2 * MINUTE },
  ]);
});
