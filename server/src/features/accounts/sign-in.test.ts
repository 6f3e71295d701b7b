import { DAY, HOUR, MINUTE } from '@domain/durations';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { withBearer } from '../../../../dev/rig/api-client';
import { latestSignInCode } from '../../../../dev/rig/mail-catcher';
import { test } from '../../../test/fixtures';
import { issueHostCode } from './issue-host-code';

const email = 'nora@alderquay.example';
const WRONG = 'xxxxxxxx';

const start = (server, address = email) =>
  server.anonymous.post('/auth/email/start', { email: address });
const verify = (server, code, address = email) =>
  server.anonymous.post('/auth/email/verify', { email: address, code });
const guess = (server, times) => Promise.all(range(times).map(() => verify(server, WRONG)));

async function mailedCode(server, address = email) {
  expect((await start(server, address)).status).toBe(202);
  return latestSignInCode(server.mail.sentTo(email));
}

test('a mailed code signs in once, however the address is typed', async ({ server }) => {
  const code = await mailedCode(server, ' Nora@AlderQuay.example ');
  expect(code).toMatch(/^\d{8}$/);

  const { body: tokens } = await verify(server, code);
  const me = await withBearer(server.url, tokens.accessToken).get('/me');
  expect(me.body).toMatchObject({ email, memberships: [], invitations: [] });
  expect((await verify(server, code)).body.code).toBe('wrong_code');
});

test('codes and tokens reach neither the database nor the log', async ({ server, logLines }) => {
  const rowsOf = table => server.services.store.read.selectFrom(table).selectAll().execute();
  const code = await mailedCode(server);
  const codes = await rowsOf('signInCodes');
  const { body: tokens } = await verify(server, code);

  const kept = JSON.stringify([codes, await rowsOf('tokenPairs'), logLines]);
  expect(codes).toHaveLength(1);
  for (const secret of [code, tokens.accessToken, tokens.refreshToken])
    expect(kept).not.toContain(secret);
});

test.for([
  [10 * MINUTE - 1, 200],
  [10 * MINUTE, 422],
])('a code that is %i ms old answers %i', async ([age, status], { server }) => {
  const code = await mailedCode(server);
  server.clock.advance(age);
  expect((await verify(server, code)).status).toBe(status);
});

test.for([
  [4, 200],
  [5, 422],
])(
  'after %i simultaneous wrong tries the right code answers %i',
  async ([tries, status], { server }) => {
    const code = await mailedCode(server);
    await guess(server, tries);
    expect((await verify(server, code)).status).toBe(status);
  },
);

test('an address gets ten codes an hour, across a restart', async ({ server }) => {
  await Promise.all(range(10).map(() => mailedCode(server)));
  await server.restart();

  const refused = await start(server);
  expect(refused.status).toBe(429);
  expect(refused.headers.get('retry-after')).toBe('3600');
  await server.pass(HOUR);
  expect((await start(server)).status).toBe(202);
});

test('twenty wrong tries lock an address for a day', async ({ server }) => {
  await guess(server, 20);
  expect((await verify(server, await mailedCode(server))).status).toBe(429);
  await server.pass(DAY);
  expect((await verify(server, await mailedCode(server))).status).toBe(200);
});

test("the host's code lifts a lock-out", async ({ server }) => {
  await guess(server, 20);
  expect((await verify(server, await issueHostCode(server.services, email))).status).toBe(200);
});

test('one IP address gets 300 sign-in calls a minute', async ({ server }) => {
  for (const person of range(300)) {
    expect((await verify(server, WRONG, `p${person}@shift.example`)).status).toBe(422);
  }
  expect((await start(server)).body.message).toContain('300 sign-in calls a minute');
});

test('a server without mail says so', async ({ server }) => {
  await server.restart({ smtpUrl: undefined });
  expect(await start(server)).toMatchObject({ status: 503, body: { code: 'mail_not_configured' } });
});

test('asking for codes through a mail outage locks nobody out', async ({ server }) => {
  server.mail.isDown = true;
  const replies = await Promise.all(range(10).map(() => start(server)));
  expect(replies[0]).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });

  server.mail.isDown = false;
  expect((await verify(server, await mailedCode(server))).status).toBe(200);
});

test('a code that could not be mailed leaves the earlier one good', async ({ server }) => {
  const code = await issueHostCode(server.services, email);
  server.mail.isDown = true;
  expect((await start(server)).status).toBe(503);
  expect((await verify(server, code)).status).toBe(200);
});

test.for(['nora', 'nora@host', 'a@b.example\r\nBcc: c@d.example', 'a@b.example, c@d.example'])(
  '%j is refused as an address',
  async (address, { server }) => {
    expect(await start(server, address)).toMatchObject({
      status: 422,
      body: { fields: { email: expect.any(String) } },
    });
  },
);
