import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { listed, refusedFields } from '../../../test/replies';

async function withRule(org, fields = {}) {
  const sensor = await org.addSensor();
  const rule = await org.addRule({ sensorId: sensor.id, ...fields });
  const create = changed =>
    org.admin.post('/workflow-rules', { ...rule, id: undefined, ...changed });
  const edit = patch => org.admin.patch(`/workflow-rules/${rule.id}`, patch);
  return { sensor, rule, create, edit };
}

test('a rule starts switched on and escalating, and carries the words of its sentence', async ({
  org,
}) => {
  const team = await org.addTeam({ name: 'Cold' });
  const { rule, edit } = await withRule(org, { teamId: team.id });
  expect(rule).toMatchObject({
    enabled: true,
    escalateAfterMinutes: 15,
    lastFiredAt: null,
    sensorName: 'Fridge air',
    unit: '°C',
    teamName: 'Cold',
  });
  for (const patch of [
    { escalateAfterMinutes: 5 },
    { escalateAfterMinutes: null },
    { threshold: 0 },
    { threshold: -18.5 },
    { enabled: false },
  ]) {
    expect((await edit(patch)).body).toEqual(Object.assign(rule, patch));
  }
});

test('a rule of the wrong shape is refused by field', async ({ org }) => {
  const {
    sensor: { assetId },
    create,
  } = await withRule(org);
  for (const bad of [
    { sensorId: null },
    { metric: ' ', sensorId: null, assetId },
    { metric: null, sensorId: null, assetId },
    { comparator: 'eq' },
    { threshold: '8' },
    { sustainMinutes: 1441 },
    { sustainMinutes: 1.5 },
    { cooldownMinutes: -1 },
    { titleTemplate: '{asset} is warm' },
  ]) {
    expect(await refusedFields(create(bad))).toEqual([Object.keys(bad)[0]]);
  }
  expect(await refusedFields(create({ assetId, metric: 'temperature' }))).toEqual(['sensorId']);
});

test('a fixed member is active and in the team, but leaving does not lock the rule', async ({
  org,
}) => {
  const { rule, create, edit } = await withRule(org);
  const sam = await org.addMember('technician', { name: 'Sam', teamIds: [rule.teamId] });
  const fixed = fixedMemberId => ({ assignMode: 'fixed', fixedMemberId });
  expect((await edit(fixed(sam.id))).body.fixedMemberName).toBe('Sam');

  await org.admin.post(`/members/${sam.id}/deactivate`);
  for (const memberId of [null, org.admin.id, sam.id]) {
    expect(await refusedFields(create(fixed(memberId)))).toEqual(['fixedMemberId']);
  }
  expect((await edit({ enabled: false })).body.enabled).toBe(false);
  expect((await edit({ assignMode: 'round_robin' })).body.fixedMemberId).toBeNull();
});

test('a rule on a metric covers it in any letter case, sensors added later included', async ({
  org,
}) => {
  const { sensor, edit } = await withRule(org);
  const { assetId } = sensor;
  expect((await edit({ assetId, metric: ' TEMPERATURE ' })).body).toMatchObject({
    sensorId: null,
    metric: 'TEMPERATURE',
    unit: '°C',
  });
  await org.addSensor({ assetId, name: 'Later', metric: 'Temperature' });
  await org.addSensor({ assetId, name: 'Damp', metric: 'humidity', unit: '%' });
  const uncovered = () => listed(org.admin, '/sensors?uncovered=true&limit=1');
  expect(await uncovered()).toEqual(['Damp']);

  expect((await edit({ sensorId: sensor.id })).body).toMatchObject({ assetId: null, metric: null });
  expect(await uncovered()).toEqual(['Later', 'Damp']);
  await edit({ enabled: false });
  expect((await org.admin.get('/workflow-rules')).body.summary).toEqual({
    total: 1,
    enabled: 0,
    uncoveredSensors: 3,
  });
});

test('units never mix under one rule, whether the rule or the sensor comes first', async ({
  org,
}) => {
  const {
    sensor: { assetId },
    edit,
  } = await withRule(org);
  const fahrenheit = await org.addSensor({ assetId, unit: '°F' });
  const byMetric = { assetId, metric: 'temperature' };
  expect(await refusedFields(edit(byMetric))).toEqual(['metric']);

  await org.admin.patch(`/sensors/${fahrenheit.id}`, { archived: true });
  expect((await edit(byMetric)).status).toBe(200);
  expect(await refusedFields(org.admin.post('/sensors', { ...fahrenheit, id: undefined }))).toEqual(
    ['unit'],
  );
  expect(
    await refusedFields(org.admin.patch(`/sensors/${fahrenheit.id}`, { archived: false })),
  ).toEqual(['unit']);
});

test('rules are searched, paged, archived and restored', async ({ org }) => {
  const { edit } = await withRule(org, { threshold: 1 });
  await org.addRule({ sensorId: (await org.addSensor({ name: 'Sump level' })).id, threshold: 2 });
  const thresholds = query => listed(org.admin, `/workflow-rules?${query}`, 'threshold');
  expect(await thresholds('q=SUMP')).toEqual([2]);

  await edit({ archived: true });
  expect([await thresholds(''), await thresholds('archived=true')]).toEqual([[2], [1]]);
  await edit({ archived: false });
  expect(await thresholds('limit=1')).toEqual([1, 2]);
});
