import { DAY } from '@domain/durations';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { clientOf } from '../../../../dev/rig/sign-in';
import { test as base } from '../../../test/fixtures';
import { read } from '../../../test/replies';

const email = 'bea@quay.example';
const offer = { email, role: 'technician' };

const refusal = (status, code) => ({ status, body: { code } });

/** Bea has been invited to one team, under an address typed in capitals. */
const test = base.extend({
  team: async ({ org }, use) => use(await org.addTeam({ name: 'Refrigeration' })),
  invitation: async ({ org, team }, use) =>
    use(
      await org.admin.create('/invitations', {
        ...offer,
        email: ' Bea@QUAY.example',
        teamIds: [team.id, team.id],
      }),
    ),
  path: ({ invitation }, use) => use(`/invitations/${invitation.id}`),
  bea: ({ server }, use) => use(clientOf(server, email)),
});

test('inviting makes an invited member who is in no team yet, and mails them', async ({
  server,
  org,
  team,
  invitation,
}) => {
  expect(invitation).toMatchObject({
    email,
    status: 'pending',
    sentCount: 1,
    teamIds: [team.id],
    expiresAt: '2027-01-14T09:00:00.000Z',
  });
  expect(await read(org.admin, `/members/${invitation.memberId}`)).toMatchObject({
    status: 'invited',
    authUserId: null,
    invitation: { id: invitation.id },
  });
  expect((await read(org.admin, `/teams/${team.id}`)).memberCount).toBe(0);

  await server.pass();
  const [mail] = server.mail.sentTo(email);
  expect(mail.subject).toBe('Join Alder Quay on Wrenchline');
  expect(mail.text).toContain(`Server address: ${server.url}`);
  expect(mail.html).toContain(`href="${server.url}/open/join"`);
});

test('accepting, however often, joins the teams and tells the inviter once', async ({
  org,
  team,
  invitation,
  path,
  bea,
}) => {
  const replies = await Promise.all(
    range(3).map(() => bea.create(`${path}/accept`, { displayName: 'Bea Navarro' })),
  );
  for (const member of replies) {
    expect(member).toMatchObject({
      id: invitation.memberId,
      status: 'active',
      role: 'technician',
      displayName: 'Bea Navarro',
    });
  }
  expect((await read(bea, `/teams/${team.id}`)).memberCount).toBe(1);
  expect((await read(bea, '/me')).invitations).toEqual([]);
  expect((await read(org.admin, '/notifications')).items).toMatchObject([
    { kind: 'invite_accepted', title: 'Bea Navarro has joined', targetId: invitation.memberId },
  ]);
});

test('when the inviter has gone, every Admin hears of the acceptance', async ({
  org,
  path,
  bea,
}) => {
  const others = [await org.addMember('admin'), await org.addMember('admin')];
  await others[0].create(`/members/${org.admin.id}/deactivate`);
  await bea.create(`${path}/accept`);
  for (const admin of others) {
    expect((await read(admin, '/notifications')).items).toMatchObject([
      { title: 'bea has joined' },
    ]);
  }
});

test('only the invited address can answer', async ({ server, org, path }) => {
  for (const client of [org.admin, clientOf(server, 'else@quay.example')]) {
    expect((await client.post(`${path}/accept`)).status).toBe(404);
    expect((await client.post(`${path}/decline`)).status).toBe(404);
  }
});

test('after seven days an invitation admits nobody, until it is sent again', async ({
  server,
  org,
  path,
  bea,
}) => {
  server.clock.advance(7 * DAY - 1);
  expect((await read(org.admin, '/invitations?status=expired')).items).toEqual([]);
  server.clock.advance(1);
  expect((await read(org.admin, '/invitations?status=expired')).items).toHaveLength(1);
  expect(await bea.post(`${path}/accept`)).toMatchObject(refusal(410, 'invitation_expired'));
  expect(await read(bea, '/me')).toMatchObject({
    memberships: [],
    invitations: [{ status: 'expired' }],
  });

  expect(await org.admin.create(`${path}/resend`)).toMatchObject({
    status: 'pending',
    expiresAt: '2027-01-21T09:00:00.000Z',
  });
  expect((await bea.create(`${path}/accept`)).status).toBe('active');
});

test('three sends include the first, however many are asked for at once', async ({
  server,
  org,
  path,
}) => {
  const replies = await Promise.all(range(4).map(() => org.admin.post(`${path}/resend`)));
  expect(replies.filter(({ body }) => body.code === 'send_limit')).toHaveLength(2);
  await server.pass();
  expect(server.mail.sentTo(email)).toHaveLength(3);
});

test('declining removes the member, and is final', async ({ org, path, bea }) => {
  await bea.create(`${path}/decline`);
  expect((await bea.create(`${path}/decline`)).status).toBe('declined');
  expect((await read(org.admin, '/members')).items).toHaveLength(1);
  const declined = refusal(409, 'invitation_declined');
  expect(await bea.post(`${path}/accept`)).toMatchObject(declined);
  expect(await org.admin.post(`${path}/resend`)).toMatchObject(declined);
  expect(await org.admin.post(`${path}/revoke`)).toMatchObject(declined);
});

test('revoking removes the member, and a new invitation takes the place of the old', async ({
  org,
  path,
  bea,
}) => {
  await org.admin.create(`${path}/revoke`);
  expect((await read(org.admin, '/members')).items).toHaveLength(1);
  expect((await read(bea, '/me')).invitations).toMatchObject([{ status: 'revoked' }]);

  const { id } = await org.admin.create('/invitations', offer);
  await org.admin.create(`${path}/revoke`);
  expect(await bea.post(`${path}/accept`)).toMatchObject(refusal(410, 'invitation_revoked'));
  expect((await read(bea, '/me')).invitations).toMatchObject([{ id, status: 'pending' }]);
  expect((await read(org.admin, '/members')).counts.invited).toBe(1);
});

test.for([
  ['accept', 'revoke', 'decline'],
  ['revoke', 'decline', 'accept'],
])('of %s, %s and %s at once, one happens', async (actions, { org, path, bea }) => {
  await bea.get('/me');
  const replies = await Promise.all(
    actions.map(action => (action === 'revoke' ? org.admin : bea).post(`${path}/${action}`)),
  );
  const done = actions.filter((_, index) => replies[index].status === 200);
  expect(done).toHaveLength(1);
  expect(replies.filter(({ status }) => [409, 410].includes(status))).toHaveLength(2);
  expect((await read(org.admin, '/members')).counts).toMatchObject({
    invited: 0,
    active: done[0] === 'accept' ? 2 : 1,
  });
});

test("changing an invited member's role and teams edits the invitation", async ({
  org,
  team,
  invitation: { memberId },
  path,
  bea,
}) => {
  const lifts = await org.addTeam({ name: 'Lifts' });
  await org.admin.create(`/members/${memberId}/role`, { role: 'manager' });
  expect((await org.admin.create(`/teams/${lifts.id}/members`, { memberId })).memberCount).toBe(0);
  await org.admin.delete(`/teams/${team.id}/members/${memberId}`);
  expect((await read(bea, '/me')).invitations).toMatchObject([
    { role: 'manager', teamNames: ['Lifts'] },
  ]);

  await bea.create(`${path}/accept`);
  expect(await read(bea, `/members/${memberId}`)).toMatchObject({
    role: 'manager',
    teams: [{ name: 'Lifts' }],
    invitation: null,
  });
});

test('an address that is invited, active or deactivated is refused, each in its own way', async ({
  org,
  invitation,
  path,
  bea,
}) => {
  const inviteAgain = () => org.admin.post('/invitations', { ...offer, email: 'BEA@quay.example' });
  expect(await inviteAgain()).toMatchObject(refusal(422, 'already_invited'));
  await bea.create(`${path}/accept`);
  expect(await inviteAgain()).toMatchObject(refusal(422, 'already_member'));
  await org.admin.create(`/members/${invitation.memberId}/deactivate`);
  expect(await inviteAgain()).toMatchObject(refusal(422, 'member_deactivated'));
  expect((await bea.create(`${path}/accept`)).status).toBe('deactivated');
});

test('simultaneous and repeated invitations make one member and one mail', async ({
  server,
  org,
}) => {
  const bodies = range(3).map(() => ({ ...offer, id: randomUUID() }));
  const inviteAll = async () =>
    (await Promise.all(bodies.map(body => org.admin.post('/members', body))))
      .map(({ status }) => status)
      .sort();
  expect(await inviteAll()).toEqual([201, 422, 422]);
  expect(await inviteAll()).toEqual([200, 422, 422]);
  await server.pass();
  expect(server.mail.sentTo(email)).toHaveLength(1);
});

test("a bad address or another organisation's team leaves nothing behind", async ({
  server,
  org,
}) => {
  const foreign = await (await Scene.create(server, 'Birch Hall')).addTeam();
  for (const bad of [{ email: 'bea' }, { role: 'owner' }, { teamIds: [foreign.id] }]) {
    const reply = await org.admin.post('/invitations', { ...offer, ...bad });
    expect(Object.keys(reply.body.fields)).toEqual(Object.keys(bad));
  }
  expect((await read(org.admin, '/members')).items).toHaveLength(1);
});

test('one account joins a second organisation, with a role in each', async ({ server, org }) => {
  const birch = await Scene.create(server, 'Birch Hall');
  const { id } = await birch.admin.create('/invitations', { ...offer, email: org.admin.email });
  await org.admin.create(`/invitations/${id}/accept`);
  const createTeamIn = ({ id: orgId }) =>
    clientOf(server, org.admin.email, orgId).post('/teams', { name: 'Lifts' });
  expect((await createTeamIn(org)).status).toBe(201);
  expect((await createTeamIn(birch)).status).toBe(403);
});

test('an invitation works without SMTP, and says that no mail went', async ({
  server,
  org,
  bea,
}) => {
  await server.restart({ smtpUrl: undefined });
  const { id, canMail } = await org.admin.create('/invitations', offer);
  expect(canMail).toBe(false);
  expect((await bea.create(`/invitations/${id}/accept`)).status).toBe('active');
});

test('a server sends 500 invitation mails a day', async ({ server, org, path }) => {
  const use = { key: 'invitation-mails', expiresAt: server.clock.now() + DAY };
  const uses = range(499).map(() => ({ ...use, id: randomUUID() }));
  await server.services.store.write('test', db =>
    db.insertInto('quotaUses').values(uses).execute(),
  );
  expect(await org.admin.post(`${path}/resend`)).toMatchObject(refusal(429, 'rate_limited'));
  server.clock.advance(DAY);
  expect((await org.admin.create(`${path}/resend`)).sentCount).toBe(2);
});
