import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { test } from '../../../test/fixtures';

const log = async (org, query = '') => (await org.admin.get(`/audit-entries?${query}`)).body;

test('the log says who changed what, newest first, and holds no key', async ({ org }) => {
  const sensor = await org.addSensor();
  const rule = await org.addRule({ sensorId: sensor.id });
  await org.admin.patch(`/workflow-rules/${rule.id}`, { threshold: 12 });
  const gateway = await org.addGateway();
  await org.admin.delete(`/ingest-keys/${gateway.id}`);
  await org.addMember('technician', { name: 'Nora Lind' });

  const { items } = await log(org);
  expect(items).toMatchObject([
    { subject: 'member', action: 'joined', actorName: 'Nora Lind' },
    { subject: 'member', action: 'invited', actorName: 'Helen Osei' },
    { subject: 'ingest_key', action: 'revoked' },
    { subject: 'ingest_key', action: 'created' },
    { subject: 'rule', action: 'changed', changes: [{ field: 'threshold', from: 8, to: 12 }] },
    { subject: 'rule', action: 'created' },
    { subject: 'sensor', action: 'created', subjectId: sensor.id, at: '2027-01-07T09:00:00.000Z' },
  ]);
  expect(JSON.stringify(items)).not.toContain(gateway.key);
});

test('the log is searched, filtered and paged', async ({ org }) => {
  for (const name of ['Ångström', 'Boiler', 'Chiller']) await org.addSensor({ name });
  await org.addMember('manager', { name: 'Sam Reid' });
  const names = async query => (await log(org, query)).items.map(entry => entry.subjectName);

  expect(await names('q=åNG')).toEqual(['Ångström']);
  expect(await names('action=joined')).toEqual(['Sam Reid']);
  const { nextCursor } = await log(org, 'subject=sensor&q=helen&limit=2');
  expect(await names(`subject=sensor&q=helen&cursor=${nextCursor}`)).toEqual(['Ångström']);
});

test("only an organisation's own Admins read its log", async ({ server, org }) => {
  const manager = await org.addMember('manager');
  expect((await manager.get('/audit-entries')).status).toBe(403);
  expect((await log(await Scene.create(server, 'Birch Hall'))).items).toEqual([]);
});
