import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { lines, upload } from '../../../test/imports';
import { outsideFile } from '../../../test/real-series';
import { listed } from '../../../test/replies';

async function logger(org, fields = {}) {
  const { id } = await org.addSensor(fields);
  const history = `/sensors/${id}/readings?since=2000-01-01T00:00:00Z&limit=10000`;
  return {
    id,
    send: async (file, query?) =>
      (await upload(org.admin, `/sensors/${id}/readings/import`, file, query)).body,
    stored: field => listed(org.admin, history, field),
    async firings(condition) {
      const period = { since: '2000-01-01T00:00:00Z', until: '2027-01-01T00:00:00Z' };
      const trial = await org.admin.create('/workflow-rules/backtest', {
        sensorId: id,
        ...condition,
        ...period,
      });
      return trial.alerts.map(({ firedAt }) => firedAt.slice(0, 16));
    },
  };
}

test('a Fridge-tag report gives the alarms that the logger raised', async ({ org, skip }) => {
  const { send, firings } = await logger(org);
  expect(await send(outsideFile('sensor-data/fridge-tag.txt', skip))).toMatchObject({
    accepted: 10_653,
    skipped: 0,
  });
  const fired = await firings({ comparator: 'gt', threshold: 8, sustainMinutes: 60 });
  expect(fired).toHaveLength(20);
  expect(fired).toEqual(expect.arrayContaining(['2022-05-03T10:36', '2022-06-07T14:56']));
});

test('a machine whose clock stepped back repeats twelve times', async ({ org, skip }) => {
  const { send, firings } = await logger(org);
  const file = outsideFile('sensor-data/nab-machine-temperature.csv', skip);
  expect(await send(file)).toMatchObject({ accepted: 22_683, duplicates: 12 });
  const fired = await firings({ comparator: 'lt', threshold: 50, sustainMinutes: 30 });
  expect([fired.length, fired[0], fired.at(-1)]).toEqual([
    7,
    '2013-12-10T10:20',
    '2014-02-07T21:45',
  ]);
});

test('a HOBO export needs its date order, and brings its own offset', async ({ org, skip }) => {
  const { send } = await logger(org, { unit: '°F' });
  const file = outsideFile('sensor-data/hobo.csv', skip);
  expect((await send(file, { column: 'Temp' })).fields).toEqual({
    dateOrder: 'Is 10/09/16 2016-09-10 (dmy) or 2016-10-09 (mdy)?',
  });
  expect(await send(file, { column: 'Temp', dateOrder: 'mdy', timeZone: 'UTC' })).toMatchObject({
    accepted: 165,
    skipped: 2,
    unitMismatch: null,
    summary: { first: { value: 69.771, recordedAt: '2016-10-09T05:00:00.000Z' } },
  });
});

test('a second Aranet4 download adds only what is new', async ({ org, skip }) => {
  const { send } = await logger(org, { unit: 'ppm' });
  const download = name =>
    send(outsideFile(`sensor-data/aranet4-${name}.csv`, skip), { column: 'Carbon dioxide' });
  expect(await download('first')).toMatchObject({ accepted: 415, duplicates: 0, skipped: 1 });
  expect(await download('second')).toMatchObject({ accepted: 78, duplicates: 415, skipped: 1 });
});

test('a Lascar file is read despite its ragged rows', async ({ org, skip }) => {
  const { send } = await logger(org);
  const file = outsideFile('sensor-data/lascar.txt', skip);
  expect(await send(file, { column: 'Celsius' })).toMatchObject({
    accepted: 476,
    column: 'Celsius(°C)',
  });
});

test("imported readings are history in the site's zone, and raise nothing", async ({
  org,
  server,
}) => {
  const site = await org.addSite({ timeZone: 'Europe/Berlin' });
  const asset = await org.addAsset({ siteId: site.id });
  const { id, send, stored } = await logger(org, { assetId: asset.id, validMax: 80 });
  await org.addRule({ sensorId: id, sustainMinutes: 0 });

  const file = lines('Time,Value', '2027-01-07 09:55,12', '2027-01-07 09:56,327.67');
  expect(await send(file)).toMatchObject({
    accepted: 1,
    probeFaults: 1,
    timeZone: 'Europe/Berlin',
  });
  await server.pass(20 * 60_000);
  expect(await stored('recordedAt')).toEqual(['2027-01-07T08:55:00.000Z']);
  expect(await listed(org.admin, '/alerts')).toEqual([]);
  expect(await listed(org.admin, '/audit-entries?action=imported', 'subjectId')).toEqual([id]);
});

test('a preview counts as the import will, across its commits', async ({ org }) => {
  const { send, stored } = await logger(org);
  const rows = range(5000).map(n => `${new Date(Date.UTC(2026, 0, 1, 0, n)).toISOString()},${n}`);
  await send(lines('Time,Value', ...rows.slice(3900, 4100)));

  const preview = await send(lines('Time,Value', ...rows), { dryRun: true });
  expect(preview).toMatchObject({ accepted: 4800, duplicates: 200 });
  expect(await stored('value')).toHaveLength(200);
  expect(await send(lines('Time,Value', ...rows))).toEqual(preview);
  expect(await stored('value')).toEqual(range(5000));
});

test('a file in another unit is stored only once the caller has said how', async ({ org }) => {
  const { send, stored } = await logger(org, { unit: 'deg C' });
  const file = (heading, day) => lines(`Time,${heading}`, `2026-05-0${day} 10:00,41`);
  expect(await send(file('Temp (°F)', 1), { dryRun: true })).toMatchObject({
    accepted: 1,
    unitMismatch: { file: '°F', canConvert: true },
  });
  expect((await send(file('Temp (°F)', 1))).fields.convert).toContain('The file is in °F');
  expect((await send(file('Humidity (%)', 1), { convert: true })).code).toBe('needs_answer');
  expect(await stored('value')).toEqual([]);

  await send(file('Temp (°F)', 1), { convert: true });
  await send(file('Temp (°F)', 2), { convert: false });
  expect(await stored('value')).toEqual([5, 41]);
});

test.for(['C', 'degC', '℃', 'Cel', 'Grad'])(
  'a sensor in "%s" takes a file in °C with no question',
  async (unit, { org }) => {
    const { send } = await logger(org, { unit });
    expect((await send(lines('Time,Temp (°C)', '2026-05-01 10:00,4'))).accepted).toBe(1);
  },
);

test('a bad row, or an archived sensor, stores nothing', async ({ org }) => {
  const { id, send, stored } = await logger(org);
  const good = lines('Time,Value', '2026-05-01 10:00,4');
  expect((await send(lines(good, '2031-05-01 10:00,5'))).errors).toMatchObject([{ row: 3 }]);
  await org.admin.patch(`/sensors/${id}`, { archived: true });
  expect((await send(good)).message).toContain('archived');
  expect(await stored('value')).toEqual([]);
});
