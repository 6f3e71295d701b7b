import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { bringTo, move, reread } from '../../../test/crew';
import { test } from '../../../test/fixtures';
import { listed, refusedFields } from '../../../test/replies';

test('an edit changes only the fields that it names', async ({ org }) => {
  const team = await org.addTeam({ name: 'Cold' });
  const details = {
    tag: 'CLR-1',
    make: 'Foster',
    model: 'G3',
    serialNumber: 'E5521',
    notes: 'Key at desk',
  };
  const { id } = await org.addAsset({ ...details, teamId: team.id });

  const moved = await org.admin.patch(`/assets/${id}`, { location: 'Cellar' });
  expect(moved.body).toMatchObject({ ...details, location: 'Cellar', teamName: 'Cold' });
  const cleared = await org.admin.patch(`/assets/${id}`, { teamId: null, notes: '' });
  expect(cleared.body).toMatchObject({ location: 'Cellar', teamName: null, notes: '' });
});

test('search finds a name, tag or serial number in any case, and follows an edit', async ({
  org,
}) => {
  const { id } = await org.addAsset({ name: 'Kühlraum', tag: 'CLR-1', serialNumber: 'E5521' });
  await org.addAsset({ name: '50% pump' });
  const found = q => listed(org.admin, `/assets?q=${encodeURIComponent(q)}`);
  for (const q of ['KÜHL', 'clr-1', 'e552']) expect(await found(q)).toEqual(['Kühlraum']);
  expect(await found('%')).toEqual(['50% pump']);

  await org.admin.patch(`/assets/${id}`, { serialNumber: 'F77' });
  expect([await found('e552'), await found('f77')]).toEqual([[], ['Kühlraum']]);
});

test("the directory names the assets in use, those of the caller's teams first", async ({
  server,
  org,
}) => {
  const [own, other] = [await org.addTeam(), await org.addTeam()];
  const technician = await org.addMember('technician', { teamIds: [own.id] });
  await org.addAsset({ name: 'c', teamId: own.id });
  await org.addAsset({ name: 'B' });
  await org.addAsset({ name: 'a', teamId: other.id });
  await org.admin.patch(`/assets/${(await org.addAsset()).id}`, { archived: true });
  await (await Scene.create(server, 'Birch Lane')).addAsset();

  expect((await technician.get('/assets/directory')).body).toMatchObject({
    items: [{ name: 'c' }, { name: 'a' }, { name: 'B' }],
    total: 3,
  });
});

test('a tag belongs to one asset in use at each site', async ({ org }) => {
  const first = await org.addAsset({ tag: 'AHU-1' });
  const twin = { siteId: first.siteId, name: 'Twin', tag: 'ahu-1 ' };
  expect(await refusedFields(org.admin.post('/assets', twin))).toEqual(['tag']);
  await org.addAsset({ ...twin, siteId: (await org.addSite()).id });

  await org.admin.patch(`/assets/${first.id}`, { archived: true });
  await org.addAsset(twin);
  expect(await refusedFields(org.admin.patch(`/assets/${first.id}`, { archived: false }))).toEqual([
    'tag',
  ]);
});

test('assets are filtered, paged, and grouped by site and category', async ({ org }) => {
  const [quay, mill] = await Promise.all(
    ['Quay', 'mill', 'New'].map(name => org.addSite({ name })),
  );
  const team = await org.addTeam();
  await org.addAsset({ siteId: quay.id, name: 'a', category: 'Fridge', teamId: team.id });
  await org.addAsset({ siteId: mill.id, name: 'B', category: 'FRIDGE' });
  await org.addAsset({ siteId: quay.id, name: 'c', category: 'Pump' });
  await org.addAsset({ siteId: mill.id, name: 'D' });
  const names = async query => (await listed(org.admin, `/assets${query}`)).join('');

  expect(await names('?limit=3')).toBe('aBcD');
  expect(await names(`?siteId=${mill.id}`)).toBe('BD');
  expect(await names(`?teamId=${team.id}`)).toBe('a');
  expect(await names('?category=fridge')).toBe('aB');
  expect(await names('/by-site?limit=1')).toBe('BDac');
  expect(await names(`/by-site?exceptSiteId=${mill.id}`)).toBe('ac');
  expect(await listed(org.admin, '/assets/categories?limit=1', 'assetCount')).toEqual([2, 1]);

  const headings = async query => {
    const { summary } = (await org.admin.get(`/assets/by-site?${query}`)).body;
    return summary.sites.map(site => `${site.name} ${site.assetCount}`);
  };
  expect(await headings(`exceptSiteId=${mill.id}`)).toEqual(['mill 2', 'New 0', 'Quay 2']);
  expect(await headings('q=pump')).toEqual(['Quay 1']);
});

test("another organisation's records are neither listed nor accepted in a body", async ({
  server,
  org,
}) => {
  const other = await Scene.create(server, 'Other');
  const rule = await other.addRule({ sensorId: (await other.addSensor()).id });
  const { siteId, teamId, sensorId } = rule;
  const assetId = (await other.addAsset()).id;
  for (const path of ['/sites', '/assets', '/assets/by-site', '/sensors', '/workflow-rules']) {
    expect(await listed(org.admin, path)).toEqual([]);
  }

  const sensor = await org.addSensor();
  const ownRule = `/workflow-rules/${(await org.addRule({ sensorId: sensor.id })).id}`;
  const condition = { sensorId, comparator: 'gt', threshold: 8, sustainMinutes: 0 };
  for (const [method, path, body] of [
    ['PATCH', `/assets/${sensor.assetId}`, { siteId }],
    ['PATCH', `/assets/${sensor.assetId}`, { teamId }],
    ['PATCH', `/sensors/${sensor.id}`, { assetId }],
    ['PATCH', ownRule, { sensorId }],
    ['PATCH', ownRule, { assetId, metric: 'temperature' }],
    ['PATCH', ownRule, { teamId }],
    ['PATCH', ownRule, { fixedMemberId: other.admin.id, assignMode: 'fixed' }],
    ['POST', `${ownRule}/copy`, { siteId }],
    ['POST', '/workflow-rules/test', condition],
    ['POST', '/workflow-rules/backtest', condition],
  ]) {
    expect(await refusedFields(org.admin.send(method, path, body))).toEqual([Object.keys(body)[0]]);
  }
});

test.for(['an edit', 'an import'])(
  'unfinished orders follow an asset that %s moves',
  async (way, { org }) => {
    const { admin } = org;
    const annex = await org.addSite({ name: 'Annex' });
    const { id: assetId, siteName } = await org.addAsset({ name: 'Cooler', tag: 'C-1' });
    const [live, done] = [await org.addOrder({ assetId }), await org.addOrder({ assetId })];
    await bringTo(admin, done, 'completed');

    if (way === 'an edit') await admin.patch(`/assets/${assetId}`, { siteId: annex.id });
    else await admin.create('/imports/assets', 'Site,Name,Tag\nAnnex,Cooler,C-1');

    expect(await listed(admin, `/work-orders?siteId=${annex.id}`, 'id')).toEqual([live.id]);
    expect((await reread(admin, live)).events.at(-1).changes).toEqual([
      { field: 'site', from: siteName, to: 'Annex' },
    ]);
    expect((await move(admin, done, 'completed', 'open')).body.siteName).toBe('Annex');
  },
);
