import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { test } from '../../../test/fixtures';
import { read } from '../../../test/replies';

const names = page => page.items.map(team => team.name);

test('a name is unique after trimming and case-folding, on a rename too', async ({
  server,
  org,
}) => {
  const street = await org.addTeam({ name: ' Straße Crew ' });
  const other = await org.addTeam();
  const taken = { status: 422, body: { fields: { name: 'Another team has this name' } } };

  expect(street.name).toBe('Straße Crew');
  expect(await org.admin.post('/teams', { name: 'STRASSE CREW  ' })).toMatchObject(taken);
  expect(await org.admin.patch(`/teams/${other.id}`, { name: 'straße crew' })).toMatchObject(taken);
  expect((await org.admin.patch(`/teams/${street.id}`, { name: 'STRASSE crew' })).status).toBe(200);

  const neighbour = await Scene.create(server, 'Birch Hall');
  expect((await neighbour.admin.post('/teams', { name: 'Straße Crew' })).status).toBe(201);
});

test('of simultaneous claims to a name, one wins', async ({ org }) => {
  const team = await org.addTeam();
  const replies = await Promise.all([
    org.admin.post('/teams', { name: 'Lifts' }),
    org.admin.post('/teams', { name: 'LIFTS' }),
    org.admin.patch(`/teams/${team.id}`, { name: 'lifts' }),
  ]);
  expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);
  expect(replies.filter(({ status }) => status === 422)).toHaveLength(2);
});

test('a name has 2 to 60 characters, and a repeated create makes one team', async ({ org }) => {
  const create = async body => (await org.admin.post('/teams', body)).status;
  const team = { id: randomUUID(), name: 'x'.repeat(60) };
  expect(await create({ name: ' x ' })).toBe(422);
  expect(await create({ name: 'x'.repeat(61) })).toBe(422);
  expect([await create(team), await create(team)]).toEqual([201, 200]);
});

test('a team counts its active members and its live orders', async ({ org }) => {
  const { id: teamId } = await org.addTeam();
  await org.addTeam();
  const teamIds = [teamId];
  await org.addMember('technician', { name: 'Tomas Rivera', teamIds });
  const gone = await org.addMember('technician', { teamIds });
  await org.admin.create(`/members/${gone.id}/deactivate`);
  await org.admin.create('/invitations', { email: 'bea@quay.example', role: 'manager', teamIds });
  await org.addOrder({ teamId });
  const dropped = await org.addOrder({ teamId });
  await org.admin.create(`/work-orders/${dropped.id}/events`, {
    type: 'status',
    fromStatus: 'open',
    toStatus: 'cancelled',
    text: 'Not needed',
  });

  expect(await read(org.admin, '/teams')).toMatchObject({
    items: [
      { memberCount: 1, memberNames: ['Tomas Rivera'], openOrderCount: 1 },
      { memberCount: 0, openOrderCount: 0 },
    ],
    counts: { teams: 2, openOrders: 1 },
  });
});

test('teams are searched and paged by name', async ({ org }) => {
  for (const name of ['night crew', 'Day Crew', '100% Crew', 'Lifts']) await org.addTeam({ name });
  const first = await read(org.admin, '/teams?q=CREW&limit=2');
  const second = await read(org.admin, `/teams?q=CREW&limit=2&cursor=${first.nextCursor}`);
  expect([names(first), names(second)]).toEqual([['100% Crew', 'Day Crew'], ['night crew']]);
  expect(first.counts.teams).toBe(3);
  expect(names(await read(org.admin, '/teams?q=%25'))).toEqual(['100% Crew']);
});

test("any Manager manages any team's members, but neither invites nor changes roles", async ({
  org,
}) => {
  const team = await org.addTeam();
  const manager = await org.addMember('manager');
  const tomas = await org.addMember('technician');
  const path = `/teams/${team.id}/members`;

  expect((await tomas.post(path, { memberId: tomas.id })).status).toBe(403);
  await manager.create(path, { memberId: tomas.id });
  expect((await manager.create(path, { memberId: tomas.id })).memberCount).toBe(1);
  expect((await manager.delete(`${path}/${tomas.id}`)).status).toBe(204);
  expect((await read(manager, `/teams/${team.id}`)).memberCount).toBe(0);

  expect((await manager.post(`/members/${tomas.id}/role`, { role: 'manager' })).status).toBe(403);
  const invitation = { email: 'bea@quay.example', role: 'technician' };
  expect((await manager.post('/invitations', invitation)).status).toBe(403);
});

test("neither a deactivated member nor another organisation's can be added", async ({
  server,
  org,
}) => {
  const team = await org.addTeam();
  const gone = await org.addMember('technician');
  await org.admin.create(`/members/${gone.id}/deactivate`);
  const neighbour = await Scene.create(server, 'Birch Hall');
  for (const { id } of [gone, neighbour.admin]) {
    const reply = await org.admin.post(`/teams/${team.id}/members`, { memberId: id });
    expect(reply.body.fields).toHaveProperty('memberId');
  }
});

test('a newcomer goes last in the round-robin order, even after the last member has left', async ({
  server,
  org,
}) => {
  const team = await org.addTeam();
  const join = async () => {
    const { id } = await org.addMember('technician', { teamIds: [team.id] });
    const places = server.services.store.read.selectFrom('teamMembers').selectAll();
    return places.where('memberId', '=', id).executeTakeFirst();
  };
  const leaver = await join();
  await org.admin.delete(`/teams/${team.id}/members/${leaver.memberId}`);
  expect((await join()).roundRobinOrder).toBeGreaterThan(leaver.roundRobinOrder);
});

test("leaving a team returns that team's orders and no others", async ({ org }) => {
  const [left, kept] = [await org.addTeam(), await org.addTeam()];
  const manager = await org.addMember('manager', { teamIds: [left.id] });
  const tomas = await org.addMember('technician', { teamIds: [left.id, kept.id] });
  const returned = await org.addOrder({ teamId: left.id, assigneeId: tomas.id });
  const held = await org.addOrder({ teamId: kept.id, assigneeId: tomas.id });

  await org.admin.delete(`/teams/${left.id}/members/${tomas.id}`);
  expect(await read(tomas, `/work-orders/${returned.id}`)).toMatchObject({
    teamId: left.id,
    assigneeId: null,
  });
  expect((await read(tomas, `/work-orders/${held.id}`)).assigneeId).toBe(tomas.id);
  expect((await read(manager, '/notifications')).items).toMatchObject([{ targetId: returned.id }]);
});

test('a team with live orders, a workflow or an asset cannot be archived', async ({ org }) => {
  const [busy, ruled, keeper] = [await org.addTeam(), await org.addTeam(), await org.addTeam()];
  await org.addAsset({ teamId: keeper.id });
  await org.addOrder({ teamId: busy.id });
  await org.addRule({ sensorId: (await org.addSensor()).id, teamId: ruled.id });
  for (const { id } of [busy, ruled, keeper]) {
    expect((await org.admin.patch(`/teams/${id}`, { archived: true })).body.code).toBe(
      'team_in_use',
    );
  }
});

test('no asset names an archived team', async ({ org }) => {
  const { id: teamId } = await org.addTeam();
  const path = `/assets/${(await org.addAsset({ teamId })).id}`;
  await org.admin.patch(path, { archived: true });
  await org.admin.patch(`/teams/${teamId}`, { archived: true });

  const restored = await org.admin.patch(path, { archived: false });
  expect(restored.body).toMatchObject({ archivedAt: null, teamId: null });
  const { body } = await org.admin.patch(path, { teamId });
  expect(body.fields).toEqual({ teamId: 'This team is archived' });
});

test('an archived team takes no people or work, and is restored with its members', async ({
  org,
}) => {
  const { id: teamId } = await org.addTeam({ name: 'Lifts' });
  const tomas = await org.addMember('technician', { teamIds: [teamId] });
  await org.admin.patch(`/teams/${teamId}`, { archived: true });

  expect(names(await read(tomas, '/teams'))).toEqual([]);
  expect(names(await read(tomas, '/teams?archived=true'))).toEqual(['Lifts']);
  expect((await read(tomas, `/members/${tomas.id}`)).teams).toEqual([]);
  await expect(org.addMember('manager', { teamIds: [teamId] })).rejects.toThrow(/archived/i);
  await expect(org.addOrder({ teamId })).rejects.toThrow(/archived/i);
  await expect(org.addRule({ sensorId: (await org.addSensor()).id, teamId })).rejects.toThrow(
    /archived/i,
  );

  const restored = await org.admin.patch(`/teams/${teamId}`, { archived: false });
  expect(restored.body).toMatchObject({ archivedAt: null, memberCount: 1 });
});
