import { guardFormula } from '@domain/tables/formula-guard';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { test } from '../../../test/fixtures';
import { lines, upload, workbook } from '../../../test/imports';
import { outsideFile } from '../../../test/real-series';
import { listed, refusedFields } from '../../../test/replies';

const send = (org, file, query?) => upload(org.admin, '/imports/assets', file, query);
const report = async (...request) => (await send(...request)).body;

async function stored(org, ...fields) {
  const { items } = (await org.admin.get('/assets')).body;
  return items.map(asset => fields.map(field => asset[field]));
}

test.for(['assets', 'assets-from-excel', 'assets-from-atlas'])(
  'the sample %s gives five assets at two sites, and nothing more the second time',
  async (name, { org, skip }) => {
    const file = outsideFile(`import-samples/${name}.csv`, skip);
    expect(await report(org, file)).toMatchObject({ created: 5, updated: 0, unchanged: 0 });
    expect(
      await stored(org, 'siteName', 'name', 'category', 'location', 'tag', 'serialNumber'),
    ).toEqual([
      ['Harbour Clinic', 'Air handler 3', 'HVAC', 'Roof', '000418', 'AH-77/3'],
      ['Harbour Clinic', 'Café ice maker', 'Refrigeration', 'Café', '000419', ''],
      ['Köln Depot', 'Sump pump 2"', 'Plumbing', 'Basement', '000521', '1E10'],
      [
        'Harbour Clinic',
        'Walk-in cooler 1',
        'Refrigeration',
        'Kitchen, level 0',
        '000417',
        '0048812',
      ],
      ['Köln Depot', 'Wärmepumpe Süd', 'Heating', 'Technikraum', '000520', 'WP 2019-04'],
    ]);
    expect(await report(org, file)).toMatchObject({ created: 0, updated: 0, unchanged: 5 });
    expect(await listed(org.admin, '/sites')).toEqual(['Harbour Clinic', 'Köln Depot']);
  },
);

test('the sample with mistakes has both named', async ({ org, skip }) => {
  const file = outsideFile('import-samples/assets-with-mistakes.csv', skip);
  expect((await report(org, file)).errors).toEqual([
    { row: 3, message: 'Name: Must not be empty.' },
    { row: 5, message: 'The tag 000417 is also on row 2.' },
  ]);
});

test('one bad row stops the whole file, and every bad row is named', async ({ org }) => {
  const { status, body } = await send(
    org,
    lines(
      'Register',
      '',
      'Site,Name,Team',
      'Mill,"Boiler\nwith two lines"',
      `Mill,${'x'.repeat(121)}`,
      ',Pump',
      'Mill,Fan,Plumbers',
      'Mill,Lift,,east,wing',
      'Mill,Caf\uFFFD fridge',
      'Mill,Door',
      'MILL,door',
    ),
  );
  expect(status).toBe(422);
  expect(body.errors).toEqual(
    [
      [5, 'at most 120'],
      [6, 'no site'],
      [7, 'No team is called Plumbers'],
      [8, 'more cells'],
      [9, 'garbled'],
      [11, 'repeats row 10'],
    ].map(([row, words]) => ({ row, message: expect.stringContaining(words) })),
  );
  expect(await listed(org.admin, '/sites')).toEqual([]);
});

test('a preview says what would change and writes nothing; the import is audited', async ({
  org,
}) => {
  await send(org, lines('Site,Name,Tag,Make', 'Mill,Pump,P1,Wilo', 'Mill,Fan,F1'));
  const file = lines(
    'Site,Name,Barcode,Make,Cost',
    'Quay,Big pump,P1,,90',
    'mill,Fan,F1',
    'Mill,Lift',
  );

  const preview = await report(org, file, { dryRun: true });
  expect(preview).toMatchObject({ created: 1, updated: 1, unchanged: 1, newSites: ['Quay'] });
  expect(preview.columns.map(({ field }) => field)).toEqual([
    'siteName',
    'name',
    'tag',
    'make',
    null,
  ]);
  expect(preview.examples[0].changes).toEqual([
    { field: 'name', from: 'Pump', to: 'Big pump' },
    { field: 'siteName', from: 'Mill', to: 'Quay' },
  ]);
  expect(await listed(org.admin, '/assets')).toEqual(['Fan', 'Pump']);

  expect(await report(org, file)).toEqual(preview);
  expect(await stored(org, 'siteName', 'name', 'make')).toContainEqual([
    'Quay',
    'Big pump',
    'Wilo',
  ]);
  expect(await listed(org.admin, '/assets?q=BIG')).toEqual(['Big pump']);
  const [changes] = await listed(org.admin, '/audit-entries?action=imported', 'changes');
  expect(changes).toContainEqual({ field: 'assetsChanged', from: null, to: 1 });
});

test('unknown headings and a missing site are asked about', async ({ org, server }) => {
  const file = lines('Anlage;Type', 'Kessel;K-7');
  const columns = '1:name,2:none';
  expect(await refusedFields(send(org, file))).toEqual(['columns']);
  expect(await refusedFields(send(org, file, { columns: '1:constructor' }))).toEqual(['columns']);
  expect(await refusedFields(send(org, file, { columns }))).toEqual(['siteId']);
  const theirs = await (await Scene.create(server, 'Mill Lane')).addSite();
  expect(await refusedFields(send(org, file, { columns, siteId: theirs.id }))).toEqual(['siteId']);

  await send(org, file, { columns, siteId: (await org.addSite({ name: 'Mill' })).id });
  expect(await stored(org, 'siteName', 'name', 'category')).toEqual([['Mill', 'Kessel', '']]);
});

test('without a known tag, a row finds its asset by site and name', async ({ org }) => {
  const headings = 'Site,Name,Location,Tag';
  await send(
    org,
    lines(headings, 'A,Fan,Roof', 'A,Fan,Hall', 'A,Lift', 'A,Pump,,007', 'A,Door,,D1'),
  );

  const again = lines(headings, 'A,Fan,Hall,F2', 'A,Lift,East', 'A,Pump,,7', 'A,Door,,D2');
  expect(await report(org, again)).toMatchObject({ created: 1, updated: 2, unchanged: 1 });
  expect((await stored(org, 'name', 'location', 'tag')).map(String).sort()).toEqual([
    'Door,,D1',
    'Door,,D2',
    'Fan,Hall,F2',
    'Fan,Roof,',
    'Lift,East,',
    'Pump,,007',
  ]);
  const { errors } = await report(org, lines(headings, 'A,Door,Cellar'));
  expect(errors).toEqual([{ row: 2, message: expect.stringContaining('not clear which') }]);
});

test('rows that change different fields keep the rest, and are found by their new text', async ({
  org,
}) => {
  const headings = 'Site,Name,Location,Make,Tag';
  await send(org, lines(headings, 'A,Fan,Roof,Nuaire,T1', 'A,Lift,East,Otis,T2'));
  await send(org, lines(headings, 'A,Fan,Cellar,,T1', 'B,Hoist,,,T2'));

  expect(await stored(org, 'siteName', 'name', 'location', 'make')).toEqual([
    ['A', 'Fan', 'Cellar', 'Nuaire'],
    ['B', 'Hoist', 'East', 'Otis'],
  ]);
  expect(await listed(org.admin, '/assets?q=cellar', 'name')).toEqual(['Fan']);
});

test('what a spreadsheet has spoilt neither doubles an asset nor replaces its fields', async ({
  org,
}) => {
  const file = cells => lines('Site;Name;Tag;Serial Number', `A;Fan;${cells}`);
  await send(org, file('5012345678900;356938035643809'));

  for (const cells of ['5.01235E+12;', ';3,56938E+14']) {
    expect((await report(org, file(cells))).errors).toEqual([
      { row: 2, message: expect.stringContaining('lost digits') },
    ]);
  }
  expect(await report(org, file('#REF!;#N/A'))).toMatchObject({ unchanged: 1 });
  expect(await stored(org, 'tag', 'serialNumber')).toEqual([['5012345678900', '356938035643809']]);
});

test('two existing assets cannot be given one tag', async ({ org }) => {
  await send(org, lines('Site,Name', 'A,Fan', 'A,Lift'));
  expect((await report(org, lines('Site,Name,Tag', 'A,Fan,T1', 'A,Lift,t1'))).errors).toEqual([
    { row: 3, message: 'The tag t1 is also on row 2.' },
  ]);
});

test('whatever the forms allow imports back unchanged', async ({ org }) => {
  const [mill, quay] = [await org.addSite({ name: 'Mill' }), await org.addSite({ name: 'Quay' })];
  const assets = [
    [mill, 'Fan', 'T1'],
    [quay, 'Fan', 'T1'],
    [mill, 'Twin', ''],
    [mill, 'Twin', ''],
    [mill, '=SUM(A1)', '-18'],
    [mill, "'+1\u00a0Cafe\u0301", ''],
  ];
  for (const [site, name, tag] of assets) await org.addAsset({ siteId: site.id, name, tag });
  const rows = assets.map(([site, ...cells]) => [site.name, ...cells].map(guardFormula).join());
  expect(await report(org, lines('Site,Name,Tag', ...rows))).toMatchObject({ unchanged: 6 });
});

test('what has been archived is neither revived nor duplicated', async ({ org }) => {
  const file = lines('Site,Name,Tag', 'Mill,Pump,P1', 'Mill,Fan');
  await send(org, file);
  const [siteId] = await listed(org.admin, '/sites', 'id');
  await org.admin.patch(`/sites/${siteId}`, { archived: true });

  expect(await report(org, file)).toMatchObject({ created: 0, archived: 2, errors: [] });
  expect((await report(org, lines(file, 'Mill,Lift'))).errors).toEqual([
    { row: 4, message: 'The site Mill is archived. Restore it first.' },
  ]);
});

test('a long file sent twice at once is imported once', async ({ org }) => {
  const file = lines('Site,Name,Tag', ...range(2100).map(n => `Site ${n % 3},Pump ${n},P${n}`));
  const reports = await Promise.all([report(org, file), report(org, file)]);
  expect(reports.map(({ created }) => created).sort()).toEqual([0, 2100]);
  expect(await listed(org.admin, '/sites', 'assetCount')).toEqual([700, 700, 700]);
});

test('a workbook is read from the sheet that fits, or the one that is named', async ({ org }) => {
  const file = await workbook({
    Cover: [['Equipment register'], ['Kept by Helen']],
    Plant: [[], ['Site', 'Name', 'Tag', 'Serial'], ['Köln', 'Pump', '0042', 123456789012]],
    Kitchen: [
      ['Site', 'Name'],
      ['Köln', 'Oven'],
    ],
  });
  expect(await report(org, file)).toMatchObject({
    sheet: 'Plant',
    sheets: ['Cover', 'Plant', 'Kitchen'],
    examples: [{ row: 3 }],
  });
  await send(org, file, { sheet: 'Kitchen' });
  expect(await stored(org, 'name', 'tag', 'serialNumber')).toEqual([
    ['Oven', '', ''],
    ['Pump', '0042', '123456789012'],
  ]);
});

test('the content type plays no part', async ({ org }) => {
  for (const type of ['application/json', 'application/x-www-form-urlencoded', 'text/csv']) {
    const reply = await org.admin.send('POST', '/imports/assets', 'Site,Name\nA,B', {
      'content-type': type,
    });
    expect(reply.status, type).toBe(200);
  }
});
