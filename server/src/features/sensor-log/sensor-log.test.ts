import { DAY, HOUR, MINUTE } from '@domain/durations';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { timeline } from '../../../../dev/rig/timeline';
import { move } from '../../../test/crew';
import { test } from '../../../test/plant';
import { refusedFields } from '../../../test/replies';

const pdfium = await PDFiumLibrary.init();

/** A timeline's minute 0 is 09:00 on the usual day. */
async function wordsOfLog(org, sensor, from = '2027-01-06', to = from) {
  const { status, body } = await org.admin.get(
    `/sensors/${sensor.id}/log.pdf?from=${from}&to=${to}`,
  );
  expect(status).toBe(200);
  const pdf = await pdfium.loadDocument(body);
  const pages = [...pdf.pages()].map(page => page.getText());
  pdf.destroy();
  return pages.join(' ').replace(/\s+/g, ' ');
}

function importHistory(org, sensor, readings) {
  const lines = readings.map(
    ({ recordedAt, value }) => `${new Date(recordedAt).toISOString()},${value}`,
  );
  return org.admin.create(
    `/sensors/${sensor.id}/readings/import`,
    ['Time,Value', ...lines].join('\n'),
  );
}

const steady = (since, length, step) =>
  range(0, length, step).map(offset => ({ value: 4, recordedAt: Date.parse(since) + offset }));

test('an excursion has its length, peak, order and note, and accents print', async ({
  org,
  plant,
}) => {
  const fridge = await plant.addFridge({}, { name: 'Kühlraum Łódź Ψυγείο' });
  await fridge.send('3.5 9x11 11.5 9x3 4');
  const [order] = await plant.orders();
  await move(plant.technician, order, 'open', 'in_progress');
  await move(plant.technician, order, 'in_progress', 'completed', { text: 'Joint remplacé' });

  const words = await wordsOfLog(org, fridge);
  expect(words).toContain('6 Jan 2027, 09:01 6 Jan 2027, 09:16 15 min 11.5 °C above 8 °C');
  expect(words).toMatch(
    /#1 Kühlraum Łódź Ψυγείο too warm: 9 Completed 7 Jan 2027.* Joint remplacé/,
  );
  expect(words).toContain('Excursions 1 15 min in all');
  expect(words).toContain('Wed 6 Jan 2027 17 3.5 °C 09:00 11.5 °C 09:12 Excursion 15 min');
});

test('an excursion that outlasts its order keeps the note of each', async ({ org, plant }) => {
  const fridge = await plant.addFridge();
  await fridge.send('9x11');
  await plant.cancel((await plant.orders())[0]);
  await fridge.send('11:9 4');
  await plant.cancel((await plant.orders())[1]);
  await fridge.send('60:9x11 4');

  const words = await wordsOfLog(org, fridge);
  expect(words.match(/above 8 °C|#\d|Door closed/g).join()).toBe(
    'above 8 °C,#1,Door closed,#2,Door closed,above 8 °C,#3',
  );
});

test("the site's days have 23 and 25 hours when its clocks change", async ({ org, plant }) => {
  const site = await org.addSite({ timeZone: 'America/New_York' });
  const probe = await plant.addProbe({ assetId: (await org.addAsset({ siteId: site.id })).id });
  await probe.post([
    ...steady('2026-03-06', 5 * DAY, HOUR),
    ...steady('2026-10-30', 5 * DAY, HOUR),
  ]);
  await probe.post([{ value: -18, recordedAt: '2026-03-07T23:59:00-05:00' }]);

  const spring = await wordsOfLog(org, probe, '2026-03-07', '2026-03-09');
  expect(spring).toMatch(
    /7 Mar 2026 25 -18 °C 23:59.* 8 Mar 2026 23 4 °C.*23 hours Mon 9 Mar 2026 24 /,
  );
  const autumn = await wordsOfLog(org, probe, '2026-10-31', '2026-11-02');
  expect(autumn).toMatch(/31 Oct 2026 24 .* 1 Nov 2026 25 .*25 hours Mon 2 Nov 2026 24 /);
});

test('imported history shows its excursions whole, also across midnight', async ({
  org,
  plant,
}) => {
  const fridge = await plant.addFridge();
  await importHistory(
    org,
    fridge,
    timeline('4 9x5 4 55:12 9x11 4', Date.parse('2026-06-01T23:00Z')),
  );

  for (const day of ['2026-06-01', '2026-06-02']) {
    const words = await wordsOfLog(org, fridge, day);
    expect(words).toContain('Excursions 1 ');
    expect(words).toContain(
      '1 Jun 2026, 23:55 2 Jun 2026, 00:07 12 min 12 °C above 8 °C Found in stored',
    );
  }
  expect(await wordsOfLog(org, fridge, '2026-06-03')).toContain('Excursions None');
});

test('an alert is dated from the imported readings that began it', async ({ org, plant }) => {
  const fridge = await plant.addFridge();
  await fridge.send('30:9x15');
  await importHistory(org, fridge, timeline('4 13x29', plant.origin));
  expect(await wordsOfLog(org, fridge)).toMatch(
    /Excursions 1 .*09:01 Not ended 43 min so far 13 °C/,
  );
});

test("an alert that spans an outage has the spells that the logger's file shows", async ({
  org,
  plant,
}) => {
  const fridge = await plant.addFridge({}, { offlineAfterMinutes: 15 });
  await fridge.send('9x11 1400:4');
  await importHistory(org, fridge, timeline('20:4 60:12 90:12 100:4 200:9 4', plant.origin));
  expect(await wordsOfLog(org, fridge)).toMatch(
    /Excursions 2 1 h in all.* 20 min 9 °C above 8 °C #1 .* 40 min 12 °C above 8 °C #1 /,
  );
  expect(await wordsOfLog(org, fridge, '2027-01-07')).toContain('Excursions None');
});

test('a logger that disagrees with the probe shortens no alert', async ({ org, plant }) => {
  const fridge = await plant.addFridge({}, { offlineAfterMinutes: 15 });
  await fridge.send('9x12 14 9x47 4 9x3 4');
  const logger = range(0.5, 60, 5).map(minute => `${minute}:${minute > 45 ? 8.2 : 7.5}`);
  await importHistory(org, fridge, timeline(logger.join(' '), plant.origin));
  expect(await wordsOfLog(org, fridge)).toMatch(/Excursions 1 .*10:00 1 h 14 °C above 8 °C #1/);
});

test('the spell that raised an alert is listed however short it proves', async ({ org, plant }) => {
  const fridge = await plant.addFridge({}, { offlineAfterMinutes: 15 });
  await fridge.send('9x11 600:4');
  await importHistory(org, fridge, timeline('20:4 60:12 90:12 100:4', plant.origin));
  await org.admin.patch(`/workflow-rules/${fridge.rule.id}`, { sustainMinutes: 30 });
  expect(await wordsOfLog(org, fridge)).toContain('Excursions 2 1 h in all');
});

test('an alert under a laxer limit hides no longer spell past the present one', async ({
  org,
  plant,
}) => {
  const fridge = await plant.addFridge({ threshold: 10 });
  await fridge.send('9 60:11x15 9 300:4');
  await org.admin.patch(`/workflow-rules/${fridge.rule.id}`, { threshold: 8 });
  expect(await wordsOfLog(org, fridge)).toMatch(
    /5 h in all.* 5 h 11 °C above 8 °C Found in.* 15 min 11 °C above 10 °C #1/,
  );
  await org.admin.patch(`/workflow-rules/${fridge.rule.id}`, { threshold: 10.5 });
  expect(await wordsOfLog(org, fridge)).toContain('Excursions 1 15 min in all');
});

test('raising a limit hides no excursion that was alerted', async ({ org, plant }) => {
  const fridge = await plant.addFridge();
  await fridge.send('9x12 4');
  await org.admin.patch(`/workflow-rules/${fridge.rule.id}`, { threshold: 20 });
  expect(await wordsOfLog(org, fridge)).toMatch(
    /Above 20 °C for 10 min.*12 min 9 °C above 8 °C #1/,
  );
});

test('an excursion whose rule was edited halfway counts once', async ({ org, plant }) => {
  const fridge = await plant.addFridge();
  await fridge.send('9x11');
  await org.admin.patch(`/workflow-rules/${fridge.rule.id}`, { sustainMinutes: 5 });
  await fridge.send('11:12x6 4');

  const words = await wordsOfLog(org, fridge);
  expect(words).toMatch(/Excursions 1 .*09:17 17 min 12 °C/);
  expect(words.match(/#\d/g)).toEqual(['#1']);
});

test('two rules with one limit share each excursion', async ({ org, plant }) => {
  const fridge = await plant.addFridge();
  await plant.addRule({ sensorId: fridge.id, sustainMinutes: 20 });
  await importHistory(org, fridge, timeline('9x21 4', plant.origin));
  await fridge.send('60:9x21 4');
  expect((await wordsOfLog(org, fridge)).match(/Excursions \d|Found in|#\d/g).join()).toBe(
    'Excursions 2,Found in,#1,#2',
  );
});

test('an excursion that only the end of its rule ended says so', async ({ org, plant }) => {
  const fridge = await plant.addFridge();
  await fridge.send('1430:9x11');
  await org.admin.patch(`/workflow-rules/${fridge.rule.id}`, { enabled: false });
  expect(await wordsOfLog(org, fridge, '2027-01-07')).toContain(
    '08:50 7 Jan 2027, 09:00 10 min Still past the limit when it was lifted 9 °C',
  );
});

test("gaps are listed, at the ends too, but a logger's slower pace is none", async ({
  org,
  plant,
}) => {
  const probe = await plant.addProbe({ offlineAfterMinutes: 15 });
  await importHistory(org, probe, steady('2027-01-06T02:00Z', 8 * HOUR, 30 * MINUTE));
  await probe.send('60:4x61 180:4x61');
  expect(await wordsOfLog(org, probe)).toContain(
    [
      'From To Length',
      '6 Jan 2027, 00:00 6 Jan 2027, 02:00 2 h',
      '6 Jan 2027, 11:00 6 Jan 2027, 12:00 1 h',
      '6 Jan 2027, 13:00 7 Jan 2027, 00:00 11 h Daily',
    ].join(' '),
  );
});

test('a sensor that reports on change carries its value into silent days', async ({
  org,
  plant,
}) => {
  const probe = await plant.addProbe({ reportsOnChange: true });
  await probe.send('5');
  expect(await wordsOfLog(org, probe, '2027-01-07')).toMatch(
    /Gaps None.*Thu 7 Jan 2027 0 5 °C 00:00/,
  );
});

test('a value is not carried past the offline limit', async ({ server, org, plant }) => {
  const probe = await plant.addProbe({ reportsOnChange: true });
  await probe.send('5');
  await server.pass(2 * DAY);
  expect(await wordsOfLog(org, probe, '2027-01-08')).toMatch(
    /Gaps 1 1 d in all.*Fri 8 Jan 2027 0 – – No readings/,
  );
});

test('a gauge shows the days on which nobody read it', async ({ org }) => {
  const gauge = await org.addSensor({ readByHand: true });
  await org.admin.create(`/sensors/${gauge.id}/readings`, {
    value: 5,
    recordedAt: '2027-01-05T08:00:00Z',
  });
  const words = await wordsOfLog(org, gauge, '2027-01-05', '2027-01-06');
  expect(words).toMatch(/Tue 5 Jan 2027 1 5 °C 08:00.* Wed 6 Jan 2027 0 – – No readings/);
  expect(words).toContain('Device ID None: read by hand');
});

test('the largest numbers, which devices send for a fault, still print', async ({ org, plant }) => {
  const probe = await plant.addProbe();
  await probe.send(`${Number.MAX_VALUE} 4 -${Number.MAX_VALUE}`);
  expect(await wordsOfLog(org, probe)).toContain('Readings 3');
});

test('a sensor with no readings says so', async ({ org, plant }) => {
  expect(await wordsOfLog(org, await plant.addProbe())).toMatch(
    /Gaps 1 .*There are no readings in this period/,
  );
});

test('too many excursions to list are refused, not cut short', async ({ org, plant }) => {
  const fridge = await plant.addFridge({ sustainMinutes: 0 });
  await importHistory(org, fridge, timeline('9 4 '.repeat(2001).trim(), plant.origin - 5 * DAY));
  expect(await refusedFields(org.admin.get(`/sensors/${fridge.id}/log.pdf`))).toEqual(['from']);
});
