import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { lines, upload } from '../../../test/imports';
import { listed } from '../../../test/replies';

const HEADINGS = 'Asset;Tag;Sensor;Metric;Unit;Device ID;Valid min;Valid max;Reports on change';
const report = async (org, ...rows) =>
  (await upload(org.admin, '/imports/sensors', lines(HEADINGS, ...rows))).body;

test('sensors join their assets by name or tag, and take readings at once', async ({ org }) => {
  await org.addAsset({ name: 'Fridge', tag: 'F1' });
  const gateway = await org.addGateway();
  await gateway.post('/ingest', { externalDeviceId: 'air-1', value: 4 });

  const rows = ['fridge;;Air;temperature;°C;air-1;-40,5;80', ';f1;Door;door;open;door-1;;;Yes'];
  expect(await report(org, ...rows)).toMatchObject({ created: 2 });
  expect(await report(org, ...rows)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  await gateway.create('/ingest', { externalDeviceId: 'air-1', value: 5 });
  expect((await org.admin.get('/sensors')).body.items).toMatchObject([
    { name: 'Air', validMin: -40.5, validMax: 80, offlineAfterMinutes: 15, lastValue: 5 },
    { name: 'Door', assetName: 'Fridge', validMin: null, reportsOnChange: true },
  ]);
  expect(await listed(org.admin, '/audit-entries?subject=sensor', 'subjectName')).toEqual([
    'Door',
    'Air',
  ]);
});

test("moving a sensor is audited, and ends the alert of its old asset's rule", async ({ org }) => {
  const { id: assetId } = await org.addAsset({ name: 'Fridge' });
  await org.addAsset({ name: 'Oven' });
  await org.addSensor({ assetId, name: 'Air', externalDeviceId: 'air-1' });
  await org.addRule({ assetId, metric: 'temperature', sustainMinutes: 0 });
  await (await org.addGateway()).create('/ingest', { externalDeviceId: 'air-1', value: 9 });
  expect(await listed(org.admin, '/alerts?active=true')).toHaveLength(1);

  expect(await report(org, 'Oven;;Air;temperature;°C;air-1')).toMatchObject({ updated: 1 });
  expect(await listed(org.admin, '/alerts?active=true')).toEqual([]);
  expect(await listed(org.admin, '/audit-entries?action=changed', 'changes')).toEqual([
    [{ field: 'asset', from: 'Fridge', to: 'Oven' }],
  ]);
});

test('rows follow the rules of the sensor form', async ({ org }) => {
  const { id: assetId } = await org.addAsset({ name: 'Fridge' });
  await Promise.all([org.addAsset({ name: 'Twin' }), org.addAsset({ name: 'Twin' })]);
  await org.addSensor({ assetId, externalDeviceId: 'air-1' });
  await org.addRule({ assetId, metric: 'temperature' });
  await (await org.addGateway()).create('/ingest', { externalDeviceId: 'air-1', value: 4 });

  const mistakes = {
    'Fridge;;Air;temperature;°F;air-1': 'Its readings are in °C',
    'Fridge;;Air;temperature;°C;AIR-1': 'also on row 2',
    'Fridge;;Core;temperature;°F;a': 'A rule reads every temperature sensor',
    'Fridge;;Damp;humidity;%;b;90;10': 'Must be above the lowest',
    'Fridge;;Damp;humidity;%;c;low': 'Valid Min: Must be a plain number',
    'Fridge;;Damp;humidity;;d': 'Unit: Must not be empty',
    'Fridge;;Damp;humidity;%;e;;;maybe': 'Write yes or no',
    'Oven;;Damp;humidity;%;f': 'No asset has the name Oven',
    'Twin;;Damp;humidity;%;g': 'Several assets have the name Twin',
  };
  const { errors } = await report(org, ...Object.keys(mistakes), 'Fridge;;Fine;door;open;h');
  expect(errors.map(({ message }) => message)).toEqual(
    Object.values(mistakes).map(words => expect.stringContaining(words)),
  );
  expect(await listed(org.admin, '/sensors')).toHaveLength(1);
});
