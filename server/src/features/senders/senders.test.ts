import { range } from 'es-toolkit';
import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { setUpRecipe } from '../../../test/recipes';

const NOTHING = { status: 200, body: { accepted: 0, duplicates: 0, rejected: [] } };

test.for(['The Things Stack', 'ChirpStack', 'Telegraf', 'Shelly', 'SenML'])(
  "the manual's example for %s works, zipped too, however the key is passed",
  async (heading, { server, org }) => {
    const { example, promised, stored } = await setUpRecipe(heading, org);
    const { key } = await org.addGateway();
    const [head, body] = example('http').replace('KEY', key).split('\n\n');
    const [requestLine, ...headerLines] = head.split('\n');
    const [method, path] = requestLine.split(' ');
    const headers = Object.fromEntries(headerLines.map(line => line.split(': ')));

    const reply = await server.anonymous.send(method, path, body, headers);
    expect(reply.body).toEqual({ accepted: promised.length, duplicates: 0, rejected: [] });
    expect(await stored()).toMatchObject(promised);

    const keyless = `${path.replace(`key=${key}&`, '')}${path.includes('?') ? '&' : '?'}`;
    for (const [query, credentials, status] of [
      [`key=${key}`, {}, 200],
      ['', { authorization: `Bearer ${key}` }, 200],
      ['', { authorization: `Basic ${btoa(`anyone:${key}`)}` }, 200],
      ['', {}, 401],
    ]) {
      const again = await server.anonymous.send(method, keyless + query, body && gzipSync(body), {
        ...credentials,
        'content-encoding': 'gzip',
      });
      expect(again.status).toBe(status);
      if (status === 200) expect(again.body.accepted + again.body.duplicates).toBe(promised.length);
    }
  },
);

test('events that carry no reading are answered with 200', async ({ org }) => {
  const gateway = await org.addGateway();
  const ttn = { end_device_ids: { dev_eui: 'AA' } };
  const chirpStack = { deviceInfo: { devEui: 'aa' } };
  for (const [route, body] of [
    ['ttn', { ...ttn, join_accept: { session_key_id: 'AQ==' } }],
    ['ttn', { ...ttn, uplink_normalized: { normalized_payload: { air: { temperature: 4 } } } }],
    ['ttn', { ...ttn, uplink_message: { f_port: 2, frm_payload: 'AQ==' } }],
    ['ttn/', { ...ttn, simulated: true, uplink_message: { decoded_payload: { air: 99 } } }],
    ['chirpstack?event=status', { ...chirpStack, batteryLevel: 80 }],
    ['chirpstack?event=up', { ...chirpStack, object: { serial: '0042', air: null } }],
    ['telegraf', { metrics: [] }],
    [
      'senml',
      [
        { bn: 'a:', bv: 5 },
        { n: 'label', vs: '7' },
        { n: 'energy', s: 12 },
      ],
    ],
  ]) {
    expect(await gateway.post(`/ingest/${route}`, body), route).toMatchObject(NOTHING);
  }
  expect(await gateway.get('/ingest/query?id=7&temp=&hum=null&mode=0x10')).toMatchObject(NOTHING);
});

test('a full Telegraf batch with many fields is taken, and harmless to repeat', async ({
  server,
  org,
}) => {
  const gateway = await org.addGateway();
  await org.addSensor({ externalDeviceId: 'ns=2;i=7:register_24' });
  const fields = Object.fromEntries(range(25).map(number => [`register_${number}`, number]));
  const metrics = range(1000).map(age => ({
    name: 'opcua',
    tags: { id: 'ns=2;i=7' },
    fields: { ...fields, Quality: 'OK (0x0)' },
    timestamp: server.clock.now() / 1000 - 10 * age,
  }));
  const send = body => gateway.create('/ingest/telegraf?deviceTag=id', body);

  const first = await send({ metrics });
  expect([first.accepted, first.rejected.length]).toEqual([1000, 10_000]);
  expect((await send({ metrics })).duplicates).toBe(1000);
  for (const perSecond of [1e3, 1e6, 1e9]) {
    const unwrapped = { ...metrics[0], timestamp: metrics[0].timestamp * perSecond };
    expect((await send(unwrapped)).duplicates).toBe(1);
  }
});

test('a Telegraf batch over the limit is refused with the setting to change', async ({ org }) => {
  const gateway = await org.addGateway();
  const batch = gzipSync('{"metrics": []}'.padEnd(5 * 2 ** 20 + 1));
  expect(
    await gateway.send('POST', '/ingest/telegraf', batch, { 'content-encoding': 'gzip' }),
  ).toMatchObject({
    status: 413,
    body: { code: 'too_large', message: expect.stringContaining('metric_batch_size') },
  });
});

test('SenML bases carry forward, small times are relative, and rejections name the record', async ({
  server,
  org,
}) => {
  const gateway = await org.addGateway();
  const { id } = await org.addSensor({ externalDeviceId: 'room:air' });
  const now = server.clock.now();
  const { rejected } = await gateway.create('/ingest/senml', [
    { bn: 'room:', bv: 20, bt: -600, bver: 10, remark: 'ignored' },
    { n: 'air', v: 1 },
    { n: 'air', v: '2' },
    { n: 'air', v: null },
    { n: 'air', v: 2, t: '60' },
    { n: 'air', v: 3, t: 60 },
    { bn: 'room:air', bv: 0, bt: 0, v: 4 },
  ]);
  expect(rejected).toEqual([
    { index: 2, code: 'invalid_value' },
    { index: 3, code: 'invalid_value' },
    { index: 4, code: 'invalid_timestamp' },
  ]);
  const { items } = (await org.admin.get(`/sensors/${id}/readings`)).body;
  expect(
    items.map(({ value, recordedAt }) => [(Date.parse(recordedAt) - now) / 1000, value]),
  ).toEqual([
    [-600, 21],
    [-540, 23],
    [0, 4],
  ]);
});

test('a SenML pack that is not wholly understood stores nothing', async ({ org }) => {
  const gateway = await org.addGateway();
  const { id } = await org.addSensor({ externalDeviceId: 'air' });
  const good = { n: 'air', v: 4 };
  for (const pack of [[good, { bver: 11 }], [good, { scale_: 10 }], good]) {
    expect((await gateway.post('/ingest/senml', pack)).status).toBe(422);
  }
  expect((await org.admin.get(`/sensors/${id}`)).body.lastValue).toBeNull();
});
