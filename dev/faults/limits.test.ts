import { MINUTE } from '@domain/durations';
import { countBy, limitAsync, range, withTimeout } from 'es-toolkit';
import { zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect } from 'vitest';
import { isOnPostgres, test } from '../../server/test/fixtures';
import { startMailCatcher } from '../rig/mail-catcher';
import { setUpColdStore } from './cold-store';
import { isFullForm, patiently, report, sized } from './form';
import { residentMegabytes, withMetrics } from './memory';

const MB = 2 ** 20;
const caps = { heapMegabytes: 256, residentMegabytes: 768, timePerStep: 2 * MINUTE };

const refusal = (status, limit) => ({ status, body: { message: expect.stringMatching(limit) } });

/** Sends the start of a body that never ends, so that only a refusal in mid-stream can answer. */
async function sendUnending(client, path, bytes) {
  const headers = { ...(await client.credentials()), 'content-type': 'application/json' };
  const sending = request(client.url + path, { method: 'POST', headers });
  sending.write(Buffer.alloc(bytes, ' '));
  const [response] = await once(sending, 'response');
  return {
    status: response.statusCode,
    body: await json(response).finally(() => sending.destroy()),
  };
}

async function tally(count, call, atOnce = 20) {
  const replies = await Promise.all(range(count).map(limitAsync(call, atOnce)));
  return countBy(replies, ({ status }) => status);
}

async function tryBodies({ org, gateway, deviceIds: [externalDeviceId] }) {
  const sendZipped = body => gateway.send('POST', '/ingest', body, { 'content-encoding': 'gzip' });
  const readings = count => Array(count).fill({ externalDeviceId, value: 4 });
  const team = JSON.stringify({ name: 'Roofers' }).padEnd(MB);

  expect(
    (await org.admin.send('POST', '/teams', team, { 'content-type': 'application/json' })).status,
  ).toBe(201);
  expect(await sendUnending(org.admin, '/teams', MB + 1)).toMatchObject(refusal(413, '1 MB'));
  expect(await sendUnending(gateway, '/ingest', 5 * MB + 1)).toMatchObject(refusal(413, '5 MB'));
  expect(
    await gateway.create('/ingest', JSON.stringify(readings(10_000)).padEnd(5 * MB)),
  ).toMatchObject({ accepted: 10_000 });
  expect(await gateway.post('/ingest', readings(10_001))).toMatchObject(refusal(413, '10,000'));

  const twoGigabytes = Buffer.concat(Array(2000).fill(gzipSync(Buffer.alloc(MB))));
  expect(await sendZipped(twoGigabytes)).toMatchObject(refusal(413, '5 MB'));
  const sixMegabytes = gzipSync(Buffer.alloc(6 * MB));
  expect(await tally(sized(20, 500), () => sendZipped(sixMegabytes), 500)).toEqual({
    413: sized(20, 500),
  });
  const millionsOfObjects = gzipSync(`[${'{},'.repeat(1_700_000)}{}]`);
  expect(await tally(4, () => sendZipped(millionsOfObjects))).toEqual({ 413: 4 });
}

async function tryTexts({ org }) {
  const events = `/work-orders/${(await org.addOrder()).id}/events`;
  for (const event of [
    { type: 'comment' },
    { type: 'status', fromStatus: 'open', toStatus: 'cancelled' },
  ]) {
    const send = length => org.admin.post(events, { ...event, text: 'é'.repeat(length) });
    expect(await send(4001)).toMatchObject(refusal(422, /4,?000/));
    expect((await send(4000)).status).toBeLessThan(300);
  }
}

/** Its index, which states each part's size 24 bytes into its entry, is just over the limit. */
function swollenWorkbook() {
  const file = Buffer.from(zipSync({ 'sheet1.xml': randomBytes(300_000) }));
  file.writeUInt32LE(200 * 2 ** 20 + 1, file.lastIndexOf('PK\x01\x02') + 24);
  return file;
}

async function tryImports({ org }) {
  const sensor = await org.addSensor();

  for (const path of [
    '/imports/assets',
    '/imports/sensors',
    `/sensors/${sensor.id}/readings/import`,
  ]) {
    expect(await sendUnending(org.admin, path, 20 * MB + 1)).toMatchObject(refusal(413, '20 MB'));
    expect(await org.admin.post(path, swollenWorkbook())).toMatchObject(refusal(413, '200 MB'));
  }
  const importAssets = file => org.admin.post('/imports/assets', file);
  expect(await importAssets(`Site,Name${'\nA,B'.repeat(500_001)}`)).toMatchObject(
    refusal(413, '500,000 rows'),
  );
  expect(await importAssets(`Name${',x'.repeat(1000)}\nPump`)).toMatchObject(
    refusal(413, '1000 columns'),
  );
  expect((await importAssets('Site,Name\nMill,Pump'.padEnd(20 * MB))).body).toMatchObject({
    created: 1,
  });
}

async function tryPhotos({ org }) {
  const photos = `/work-orders/${(await org.addOrder()).id}/photos`;
  const picture = (width, height) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } })
      .jpeg({ optimiseCoding: false })
      .toBuffer();
  const largest = Buffer.concat([await picture(8000, 8000)], 10 * MB);
  const small = await picture(40, 30);

  expect(await sendUnending(org.admin, photos, 10 * MB + 1)).toMatchObject(refusal(413, '10 MB'));
  expect(await tally(4, () => org.admin.post(photos, largest))).toEqual({ 201: 4 });
  expect(await tally(47, () => org.admin.post(photos, small))).toEqual({ 201: 46, 422: 1 });
}

/** Setting the scene has already used one sign-in call and one organisation. */
async function tryQuotas({ org: { admin, server } }) {
  const email = number => `person-${number}@plant.example`;
  const signIn = number =>
    server.anonymous.post('/auth/email/verify', { email: email(number), code: '00000000' });
  const invite = number => admin.post('/invitations', { email: email(number), role: 'technician' });
  const found = () => admin.post('/organizations', { name: 'Another', timeZone: 'UTC' });

  expect(await tally(300, signIn)).toEqual({ 422: 299, 429: 1 });
  expect(await tally(501, invite)).toEqual({ 201: 500, 429: 1 });
  expect(await tally(20, found)).toEqual({ 201: 19, 429: 1 });
}

test.runIf(isFullForm || !isOnPostgres)(
  'each limit holds, under a cap on memory and time',
  patiently,
  async ({ installation, onTestFinished }) => {
    const mail = await startMailCatcher();
    onTestFinished(mail.stop);
    await installation.serve({
      ...withMetrics,
      SMTP_URL: mail.url,
      NODE_OPTIONS: `--max-old-space-size=${caps.heapMegabytes}`,
    });
    const coldStore = await setUpColdStore(installation, { sensors: 1 });

    for (const tryLimits of [
      tryBodies,
      tryTexts,
      tryImports,
      tryPhotos,
      ...sized([], [tryQuotas]),
    ]) {
      await withTimeout(() => tryLimits(coldStore), caps.timePerStep);
      const megabytes = await residentMegabytes(installation.url);
      report({ after: tryLimits.name, megabytes });
      expect(megabytes).toBeLessThan(caps.residentMegabytes);
    }
  },
);
