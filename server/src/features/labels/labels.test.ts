import { labelStockNames, labelStocks, MAX_LABELS } from '@domain/api/labels';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { range } from 'es-toolkit';
import jsQR from 'jsqr';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { test } from '../../../test/fixtures';
import { refusedFields } from '../../../test/replies';
import { findRow, insertRows } from '../../store/rows';

const PIXELS_PER_MM = 8;
const pdfium = await PDFiumLibrary.init();

async function print(org, query) {
  const { status, headers, body } = await org.admin.get(`/labels.pdf?${query}`);
  expect([status, headers.get('content-type')]).toEqual([200, 'application/pdf']);
  const pdf = await pdfium.loadDocument(body);
  onTestFinished(() => pdf.destroy());
  return pdf;
}

const wordsOn = (pdf, page = 0) => pdf.getPage(page).getText().replace(/\s+/g, ' ');

/** Decodes what lies within one label, whose corner is given in millimetres. */
async function scan(page, stock, [left, top]) {
  const sheet = await page.render({ scale: (PIXELS_PER_MM * 25.4) / 72, render: 'bitmap' });
  const { width, height } = labelStocks[stock];
  const [x, y, across, down] = [left, top, width, height].map(mm => Math.round(mm * PIXELS_PER_MM));
  const starts = range(y, y + down).map(row => (row * sheet.width + x) * 4);
  const pixels = Buffer.concat(starts.map(start => sheet.data.subarray(start, start + across * 4)));
  return jsQR(pixels, across, down)?.data;
}

const linkTo = (org, asset) =>
  `wrenchline://assets/${asset.id}?org=${org.id}&server=${encodeURIComponent(new URL(org.server.url).host)}`;

async function addCopies({ server: { services } }, asset, count) {
  await services.store.write('copies', async db => {
    const row = await findRow(db, 'assets', asset.id);
    await insertRows(
      db,
      'assets',
      range(count).map(() => ({ ...row, id: randomUUID() })),
    );
  });
}

/** Where the makers' templates put the last label of a sheet. */
const lastCorners = {
  a4_21: [139.3, 243.7],
  a4_8: [106.3, 216.2],
  letter_30: [144.5, 241.3],
  letter_10: [110.3, 215.9],
};

test("on every stock, a printed label decodes to its asset's link", async ({ org }) => {
  const asset = await org.addAsset({
    name: 'W'.repeat(120),
    tag: 'T'.repeat(80),
    location: 'Far away '.repeat(20),
  });
  for (const stock of labelStockNames) {
    const { columns, rows } = labelStocks[stock];
    const pdf = await print(org, `assetId=${asset.id}&stock=${stock}&startAt=${columns * rows}`);
    expect(pdf.getPageCount(), stock).toBe(1);
    expect(await scan(pdf.getPage(0), stock, lastCorners[stock]), stock).toBe(linkTo(org, asset));
  }
});

test('accented, Greek and Cyrillic names are printed', async ({ org }) => {
  const { id: siteId } = await org.addSite({ name: 'Łódź' });
  await org.addAsset({ siteId, name: 'Ψυγείο', tag: 'Ü-14', location: 'Склад' });
  expect(wordsOn(await print(org, ''))).toBe('Ψυγείο Ü-14 Łódź Склад');
});

test('a site or a search prints its own assets in use, and no others', async ({ server, org }) => {
  const { id: siteId } = await org.addSite({ name: 'Mill' });
  await org.addAsset({ siteId, name: 'Pump' });
  await org.addAsset({ siteId, name: 'Boiler' });
  const scrapped = await org.addAsset({ siteId, name: 'Old pump' });
  await org.admin.patch(`/assets/${scrapped.id}`, { archived: true });
  await org.addAsset({ name: 'Kettle' });
  await (await Scene.create(server, 'Mill Lane')).addAsset({ name: 'Their pump' });

  expect(wordsOn(await print(org, `siteId=${siteId}`))).toBe('Boiler Mill Pump Mill');
  expect(wordsOn(await print(org, 'q=PUMP'))).toBe('Pump Mill');
});

test('readings are taken while 2,000 labels are drawn', async ({ org }) => {
  const { assetId, externalDeviceId } = await org.addSensor();
  await addCopies(org, { id: assetId }, 1998);
  const last = await org.addAsset({ name: 'Zone valve' });
  const gateway = await org.addGateway();

  let pdf;
  let readingsTaken = 0;
  const printing = print(org, 'startAt=17').then(printed => (pdf = printed));
  while (!pdf) {
    await Promise.race([printing, gateway.create('/ingest', { externalDeviceId, value: 4 })]);
    readingsTaken += 1;
    if (readingsTaken === 10) await printing;
  }
  expect(readingsTaken).toBe(10);
  expect(pdf.getPageCount()).toBe(96);
  expect(await scan(pdf.getPage(95), 'a4_21', lastCorners.a4_21)).toBe(linkTo(org, last));
});

test('nothing to print, too much, or a start beyond the sheet is refused with the reason', async ({
  org,
}) => {
  const refusal = async () => (await org.admin.get('/labels.pdf')).body.code;
  expect(await refusal()).toBe('no_assets');
  await addCopies(org, await org.addAsset(), MAX_LABELS);
  expect(await refusal()).toBe('too_many_labels');
  expect(await refusedFields(org.admin.get('/labels.pdf'))).toEqual(['siteId']);
  expect(await refusedFields(org.admin.get('/labels.pdf?stock=a4_8&startAt=9'))).toEqual([
    'startAt',
  ]);
  expect(await refusedFields(org.admin.get(`/labels.pdf?assetId=${randomUUID()}`))).toEqual([
    'assetId',
  ]);
});
