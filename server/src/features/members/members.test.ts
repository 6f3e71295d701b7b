import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { read } from '../../../test/replies';

const lastAdmin = { status: 409, body: { code: 'last_admin' } };
const bea = { email: 'bea@quay.example', role: 'admin', displayName: 'Bea Navarro' };

test('members are searched, filtered and paged by name', async ({ org }) => {
  const team = await org.addTeam();
  const teamIds = [team.id];
  await org.addMember('technician', { name: 'aiko Mori', teamIds });
  const colm = await org.addMember('manager', { name: 'Colm Farrow', teamIds });
  await colm.patch('/me', { displayName: 'Colm Ó Faircheallaigh' });
  await org.admin.create(`/members/${colm.id}/deactivate`);
  await org.admin.create('/members', { ...bea, teamIds });
  const found = async query =>
    (await read(org.admin, `/members?${query}`)).items.map(
      member => member.displayName.split(' ')[0],
    );

  const first = await read(org.admin, '/members?limit=2');
  expect(first.counts).toEqual({ active: 2, invited: 1, deactivated: 1 });
  expect(await found(`cursor=${first.nextCursor}`)).toEqual(['Colm', 'Helen']);
  expect(await found('q=ó FAIR')).toEqual(['Colm']);
  expect(await found('q=BEA@')).toEqual(['Bea']);
  expect(await found('role=admin')).toEqual(['Bea', 'Helen']);
  expect(await found(`teamId=${team.id}`)).toEqual(['aiko', 'Bea', 'Colm']);
  expect(await found(`teamId=${team.id}&status=active`)).toEqual(['aiko']);
  expect(await found(`notInTeamId=${team.id}`)).toEqual(['Helen']);
});

test('the last active Admin stays, whoever is invited or deactivated', async ({ org }) => {
  const { admin } = org;
  const former = await org.addMember('admin');
  await admin.create(`/members/${former.id}/deactivate`);
  await admin.create('/invitations', bea);
  expect(await admin.post(`/members/${admin.id}/deactivate`)).toMatchObject(lastAdmin);
  expect(await admin.post(`/members/${admin.id}/role`, { role: 'manager' })).toMatchObject(
    lastAdmin,
  );

  await admin.create(`/members/${former.id}/reactivate`);
  expect((await admin.create(`/members/${admin.id}/role`, { role: 'manager' })).role).toBe(
    'manager',
  );
});

test.for([
  ['role', 'role'],
  ['role', 'deactivate'],
  ['deactivate', 'deactivate'],
])(
  'when two Admins remove each other at once (%s, %s), one remains',
  async ([one, other], { server, org }) => {
    const second = await org.addMember('admin');
    const replies = await Promise.all([
      org.admin.post(`/members/${second.id}/${one}`, { role: 'manager' }),
      second.post(`/members/${org.admin.id}/${other}`, { role: 'manager' }),
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
    const members = await server.services.store.read.selectFrom('members').selectAll().execute();
    expect(
      members.filter(({ role, status }) => role === 'admin' && status === 'active'),
    ).toHaveLength(1);
  },
);

test('a new role, deactivation and reactivation each hold at the next request', async ({ org }) => {
  const team = await org.addTeam();
  const tomas = await org.addMember('technician', { teamIds: [team.id] });
  await org.admin.create(`/members/${tomas.id}/role`, { role: 'manager' });
  expect((await tomas.post('/teams', { name: 'Lifts' })).status).toBe(201);

  await org.admin.create(`/members/${tomas.id}/deactivate`);
  expect(await tomas.get('/teams')).toMatchObject({ status: 403, body: { code: 'not_a_member' } });

  await org.admin.create(`/members/${tomas.id}/reactivate`);
  expect((await read(tomas, `/members/${tomas.id}`)).teams).toMatchObject([{ id: team.id }]);
});

test('an invited member cannot be let in or shut out before accepting', async ({ org }) => {
  const { id } = await org.admin.create('/members', bea);
  for (const action of ['deactivate', 'reactivate']) {
    expect((await org.admin.post(`/members/${id}/${action}`)).body.code).toBe('not_joined');
  }
});

test('a member edits their own name and alert mail, and nothing else', async ({ org }) => {
  const tomas = await org.addMember('technician');
  await tomas.patch('/me', { alertMail: false, role: 'admin' });
  await tomas.patch('/me', { displayName: ' Tom ' });
  expect((await tomas.patch('/me', { displayName: ' ' })).status).toBe(422);
  expect((await read(tomas, '/me')).memberships).toMatchObject([
    { displayName: 'Tom', alertMail: false, role: 'technician' },
  ]);
});

test('an Admin renames the organisation and changes its time zone', async ({ org }) => {
  const path = `/organizations/${org.id}`;
  const edit = { name: 'Alder Wharf', timeZone: 'Europe/Dublin' };
  expect((await org.admin.patch(path, { timeZone: 'Dublin' })).body.fields).toHaveProperty(
    'timeZone',
  );
  expect((await org.admin.patch(path, edit)).body).toMatchObject(edit);
  expect((await read(org.admin, '/me')).memberships[0].organization).toMatchObject(edit);
});

test('changes to members and the organisation are audited and announced', async ({
  server,
  org,
}) => {
  const { id } = await org.addMember('technician');
  const hints = [];
  server.services.hints.on('committed', (_, committed) => hints.push(...committed));
  await org.admin.create(`/members/${id}/role`, { role: 'manager' });
  await org.admin.create(`/members/${id}/role`, { role: 'manager' });
  await org.admin.create(`/members/${id}/deactivate`);
  await org.admin.patch(`/organizations/${org.id}`, { name: 'Alder Wharf' });

  const entries = server.services.store.read.selectFrom('auditEntries').selectAll();
  const log = await entries.where('action', '!=', 'created').orderBy('sequence').execute();
  expect(log.map(({ subject, action }) => `${subject} ${action}`)).toEqual([
    'member invited',
    'member joined',
    'member changed',
    'member deactivated',
    'organization changed',
  ]);
  expect(JSON.parse(log[2].changes)).toEqual([
    { field: 'role', from: 'technician', to: 'manager' },
  ]);
  expect(hints).toContainEqual({ type: 'changed', resource: 'members' });
  expect(hints).toContainEqual({ type: 'changed', resource: 'organization' });
});
