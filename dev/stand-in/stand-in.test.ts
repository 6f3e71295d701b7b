import { test as base, expect } from 'vitest';
import { ApiClient } from '../rig/api-client';
import { startStandIn } from './stand-in';

const test = base.extend({
  server: async ({}, use) => {
    const server = await startStandIn();
    await use(server);
    await server.stop();
  },
  phone: ({ server }, use) => use(new ApiClient(server.address)),
});

const email = 'nora@example.com';
const askForCode = phone => phone.post('/auth/email/start', { email });

test('passes a request on, and keeps the mail that it causes', async ({ server, phone }) => {
  expect((await askForCode(phone)).status).toBe(202);
  expect(server.codeSentTo(email)).toMatch(/^\d{8}$/);
  expect(server.requests).toEqual(['POST /auth/email/start']);
});

test.for([
  ['fail', 500],
  ['conflict', 409],
  ['captive-portal', 200],
])('%s answers in place of the server', async ([kind, status], { server, phone }) => {
  server.faults.add(kind);
  expect((await askForCode(phone)).status).toBe(status);
  expect(server.mail.inbox).toEqual([]);
});

test.for([
  ['offline', 0],
  ['drop-reply', 1],
])('%s breaks the connection after %i mails', async ([kind, mails], { server, phone }) => {
  server.faults.add(kind);
  await expect(askForCode(phone)).rejects.toThrow();
  expect(server.mail.inbox).toHaveLength(mails);
});

test('a delayed request reaches the server once the faults are cleared', async ({
  server,
  phone,
}) => {
  server.faults.add('delay', { on: /^POST/ });
  const reply = askForCode(phone);
  await expect.poll(() => server.requests).toHaveLength(1);
  await phone.get('/health');
  expect(server.mail.inbox).toEqual([]);

  server.faults.clear();
  expect((await reply).status).toBe(202);
});

test('a fault spares other requests, and ends after its turns', async ({ server, phone }) => {
  server.faults.add('fail', { on: /^POST/, times: 1, status: 503 });
  expect((await phone.get('/health')).status).toBe(200);
  expect((await askForCode(phone)).status).toBe(503);
  expect((await askForCode(phone)).status).toBe(202);
});
