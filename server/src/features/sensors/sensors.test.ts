import { HOUR, MINUTE } from '@domain/durations';
import { expect } from 'vitest';
import { test } from '../../../test/plant';
import { listed, refusedFields } from '../../../test/replies';

test('a device has one sensor in use, in any letter case and under a race', async ({ org }) => {
  const first = await org.addSensor({ externalDeviceId: 'A84041:Temp' });
  const twin = () =>
    org.admin.post('/sensors', { ...first, id: undefined, externalDeviceId: 'a84041:temp' });
  const archive = archived => org.admin.patch(`/assets/${first.assetId}`, { archived });
  expect(await refusedFields(twin())).toEqual(['externalDeviceId']);
  expect(await listed(org.admin, '/sensors?q=a840', 'id')).toEqual([first.id]);

  await org.admin.patch(`/sensors/${first.id}`, { archived: true });
  const racing = await Promise.all([twin(), twin()]);
  expect(racing.map(reply => reply.status).sort()).toEqual([201, 422]);

  org.server.clock.advance(MINUTE);
  await archive(true);
  await org.addSensor({ externalDeviceId: 'a84041:TEMP' });
  expect(await refusedFields(archive(false))).toEqual(['externalDeviceId']);
  expect(await listed(org.admin, '/assets?archived=true', 'id')).toEqual([first.assetId]);
});

test('the unit can change only until there are readings', async ({ org, plant }) => {
  const probe = await plant.addProbe();
  const edit = patch => org.admin.patch(`/sensors/${probe.id}`, patch);
  expect((await edit({ unit: '°F' })).body.unit).toBe('°F');
  await probe.send('40');
  expect(await refusedFields(edit({ unit: '°C' }))).toEqual(['unit']);
  expect((await edit({ unit: '°F', name: 'Cabinet' })).body.name).toBe('Cabinet');
});

test('a value outside the valid range shows as a probe fault until a valid one', async ({
  org,
  plant,
}) => {
  const probe = await plant.addProbe({ validMin: -40, validMax: 85 });
  const upsideDown = org.admin.patch(`/sensors/${probe.id}`, { validMin: 90 });
  expect(await refusedFields(upsideDown)).toEqual(['validMax']);

  await probe.send('4 327.67');
  expect(await probe.read()).toMatchObject({ lastValue: 4, probeFault: { value: 327.67 } });
  await probe.send('2:5');
  expect(await probe.read()).toMatchObject({ lastValue: 5, probeFault: null });
});

test('a sensor that reports hourly is offered an offline limit that fits', async ({
  org,
  plant,
}) => {
  const probe = await plant.addProbe({ offlineAfterMinutes: undefined });
  expect(probe).toMatchObject({
    offlineAfterMinutes: 15,
    lastReceivedAt: null,
    suggestedOfflineMinutes: null,
  });
  await probe.send('0:4 60:4 120:4 600:4 660:4');
  expect(await probe.read()).toMatchObject({
    observedIntervalSeconds: 3600,
    suggestedOfflineMinutes: 150,
  });
  const { body } = await org.admin.patch(`/sensors/${probe.id}`, { offlineAfterMinutes: 150 });
  expect(body.suggestedOfflineMinutes).toBeNull();
});

test('a technician gets the values, thresholds and counts that the asset screens show', async ({
  server,
  plant,
}) => {
  const silent = await plant.addFridge({ comparator: 'lt' }, { offlineAfterMinutes: 15 });
  const atLimit = await plant.addFridge();
  const warm = await plant.addFridge({ comparator: 'gte' });
  await plant.addProbe();
  await silent.send('4');
  await atLimit.send('8');
  await warm.send('4 9x10 8');
  await server.pass();
  for (let waited = 0; waited < HOUR / 3; waited += MINUTE) await server.pass(MINUTE);

  const { items, summary } = (await plant.technician.get('/assets/by-site')).body;
  expect(summary).toMatchObject({ sensors: 4, pastThreshold: 1, offline: 1 });
  const breachingSince = new Date(plant.origin + MINUTE).toISOString();
  const shown = {
    openOrderCount: 1,
    sensors: [
      { lastValue: 8, unit: '°C', online: true, thresholds: [{ threshold: 8, breachingSince }] },
    ],
  };
  const row = items.find(asset => asset.id === warm.assetId);
  expect(row).toMatchObject(shown);
  expect(row.sensors[0].sparkline.slice(-2)).toEqual([9, 8]);
  expect((await plant.technician.get(`/assets/${warm.assetId}`)).body).toMatchObject(shown);
});

test('changes to sensors and rules are announced, and audited by name', async ({ server, org }) => {
  const sensor = await org.addSensor({ assetId: (await org.addAsset({ name: 'Cooler' })).id });
  const [day, night] = await Promise.all(['Day', 'Night'].map(name => org.addTeam({ name })));
  const rule = await org.addRule({ sensorId: sensor.id, teamId: day.id });
  const hints = [];
  server.services.hints.on('committed', (_, committed) => hints.push(...committed));

  await org.admin.patch(`/sensors/${sensor.id}`, { name: sensor.name, reportsOnChange: true });
  await org.admin.patch(`/workflow-rules/${rule.id}`, { threshold: 8 });
  await org.admin.patch(`/workflow-rules/${rule.id}`, { threshold: 9, teamId: night.id });
  await org.admin.patch(`/assets/${sensor.assetId}`, { archived: true });

  const { items } = (await org.admin.get('/audit-entries?subject=rule,sensor')).body;
  expect(items.reverse()).toMatchObject([
    { action: 'created', subjectName: 'Fridge air' },
    { action: 'created', subjectName: 'Cooler · Fridge air' },
    { changes: [{ field: 'reportsOnChange', from: false, to: true }] },
    {
      changes: [
        { field: 'team', from: 'Day', to: 'Night' },
        { field: 'threshold', from: 8, to: 9 },
      ],
    },
    { action: 'archived', subjectId: sensor.id },
  ]);
  expect(hints.map(hint => hint.resource)).toEqual(
    expect.arrayContaining(['sensors', 'rules', 'assets']),
  );
});
