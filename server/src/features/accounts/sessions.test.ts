import { DAY, MINUTE } from '@domain/durations';
import { expect } from 'vitest';
import { withBearer } from '../../../../dev/rig/api-client';
import { signIn } from '../../../../dev/rig/sign-in';
import { test } from '../../../test/fixtures';

const email = 'tomas@alderquay.example';

const refresh = (server, { refreshToken }) =>
  server.anonymous.post('/auth/refresh', { refreshToken });
const statusWith = async (server, { accessToken }) =>
  (await withBearer(server.url, accessToken).get('/me')).status;

test('an access token lasts 15 minutes, and a refresh gives a new one', async ({ server }) => {
  const first = await signIn(server, email);
  await server.pass(15 * MINUTE - 1);
  expect(await statusWith(server, first)).toBe(200);
  await server.pass(1);
  expect(await statusWith(server, first)).toBe(401);
  expect(await statusWith(server, (await refresh(server, first)).body)).toBe(200);
});

test('a refresh whose reply was lost can be repeated', async ({ server }) => {
  const first = await signIn(server, email);
  await refresh(server, first);
  const { body: second } = await refresh(server, first);
  expect(await statusWith(server, second)).toBe(200);
  expect((await refresh(server, second)).status).toBe(200);
});

test('reusing a refresh token after its successor ends the session', async ({ server }) => {
  const first = await signIn(server, email);
  const { body: second } = await refresh(server, first);
  await statusWith(server, second);

  expect((await refresh(server, first)).status).toBe(401);
  expect(await statusWith(server, second)).toBe(401);
  expect((await refresh(server, second)).status).toBe(401);
});

test('a session ends after 30 idle days, and not while it is used', async ({ server }) => {
  const [used, idle] = [await signIn(server, email), await signIn(server, email)];
  await server.pass(29 * DAY);
  const { body: renewed } = await refresh(server, used);
  await server.pass(DAY);
  expect((await refresh(server, idle)).status).toBe(401);
  await server.pass(28 * DAY);
  expect((await refresh(server, renewed)).status).toBe(200);
});

test('signing out ends that session and no other', async ({ server }) => {
  const [phone, tablet] = [await signIn(server, email), await signIn(server, email)];
  expect((await server.anonymous.post('/auth/sign-out', phone)).status).toBe(204);
  expect(await statusWith(server, phone)).toBe(401);
  expect(await statusWith(server, tablet)).toBe(200);
});
