import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { listed, refusedFields } from '../../../test/replies';

async function addFridge(org, name, sensors = [{}], fields = {}) {
  const asset = await org.addAsset({ name, category: 'Fridge', ...fields });
  const added = [];
  for (const sensor of sensors) added.push(await org.addSensor({ assetId: asset.id, ...sensor }));
  return added[0];
}

async function copy(org, rule, request) {
  const { copies, skipped } = await org.admin.create(`/workflow-rules/${rule.id}/copy`, request);
  return [...copies, ...skipped].map(to => `${to.assetName}: ${to.reason ?? to.sensorName}`);
}

test('the preview says what each asset gets, the copy does that, and a repeat adds nothing', async ({
  org,
}) => {
  const rule = await org.addRule({ sensorId: (await addFridge(org, 'a')).id, cooldownMinutes: 45 });
  await addFridge(org, 'b', [{ name: 'Cabinet', metric: 'Temperature' }]);
  await addFridge(org, 'c', [{ name: 'Coil' }, {}]);
  await addFridge(org, 'd', [{ name: 'Coil' }, { name: 'Door' }]);
  await addFridge(org, 'e', [{ unit: '°F' }]);
  await addFridge(org, 'f', [{ metric: 'humidity' }]);
  await addFridge(org, 'g', [{}], { category: 'Freezer' });
  const ruled = () => listed(org.admin, '/workflow-rules', 'assetName');

  const preview = await copy(org, rule, { category: 'fridge', dryRun: true });
  expect(preview).toEqual([
    'b: Cabinet',
    'c: Fridge air',
    'd: unclear_sensor',
    'e: other_unit',
    'f: no_sensor',
  ]);
  expect(await ruled()).toEqual(['a']);

  expect(await copy(org, rule, { category: 'fridge' })).toEqual(preview);
  expect(await copy(org, rule, { category: 'fridge' })).toContain('b: has_rule');
  expect(await ruled()).toEqual(['a', 'b', 'c']);

  await org.admin.patch(`/workflow-rules/${rule.id}`, { cooldownMinutes: 0 });
  expect(await listed(org.admin, '/workflow-rules', 'cooldownMinutes')).toEqual([0, 45, 45]);
});

test("a rule on one of an asset's several probes goes only to probes of that name", async ({
  org,
}) => {
  const coil = await addFridge(org, 'a', [{ name: 'Coil' }, {}]);
  await addFridge(org, 'b');
  const rule = await org.addRule({ sensorId: coil.id });
  expect(await copy(org, rule, { category: 'Fridge' })).toEqual(['b: unclear_sensor']);
});

test('a rule on a metric is copied as one, within the chosen site', async ({ org }) => {
  const { assetId } = await addFridge(org, 'a');
  const rule = await org.addRule({ assetId, metric: 'temperature' });
  await addFridge(org, 'b', [{}, { name: 'Top shelf' }], { category: '' });
  await addFridge(org, 'elsewhere', [{}], { siteId: (await org.addSite()).id });

  expect(await refusedFields(org.admin.post(`/workflow-rules/${rule.id}/copy`, {}))).toEqual([
    'category',
  ]);
  await copy(org, rule, { siteId: rule.siteId });
  expect(await listed(org.admin, '/sensors?uncovered=true', 'assetName')).toEqual(['elsewhere']);
});
