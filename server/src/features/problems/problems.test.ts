import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { inboxOf, test } from '../../../test/crew';

const report = (person, assetId, fields?) =>
  person.post(`/assets/${assetId}/problems`, { title: 'Door will not shut', ...fields });

test("a report opens one unassigned order for the asset's team and tells its Managers", async ({
  org,
  crew: { teamId, nora },
}) => {
  const asset = await org.addAsset({ name: 'Walk-in cooler', teamId });
  const passerBy = await org.addMember('technician', { name: 'Sam Whitlock' });
  const id = randomUUID();
  expect(await report(passerBy, asset.id, { id })).toMatchObject({
    status: 201,
    body: { id, teamId, assigneeId: null, siteId: asset.siteId, priority: 'medium' },
  });
  expect(await report(passerBy, asset.id, { id })).toMatchObject({ status: 200, body: { id } });
  expect(await inboxOf(nora)).toMatchObject([
    { targetId: id, body: expect.stringContaining('Sam Whitlock reported this problem with Walk') },
  ]);

  await report(org.admin, asset.id);
  expect(await inboxOf(nora)).toHaveLength(2);
});

test('without a team of its own the asset borrows that of its rule', async ({
  org,
  crew: { teamId, tomas, nora },
}) => {
  const { id: sensorId, assetId } = await org.addSensor();
  expect((await report(tomas, assetId)).body.teamId).toBeNull();
  expect(await inboxOf(nora)).toHaveLength(1);
  await org.addRule({ sensorId, teamId });
  expect((await report(tomas, assetId)).body.teamId).toBe(teamId);
});
