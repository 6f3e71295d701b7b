import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { clientOf } from '../../../../dev/rig/sign-in';
import { test } from '../../../test/fixtures';

const quay = { name: 'Alder Quay', timeZone: 'Europe/Dublin' };
const statuses = async replies => (await Promise.all(replies)).map(({ status }) => status).sort();

test('the founder is the Admin, and a repeated create makes no second organisation', async ({
  server,
}) => {
  const helen = clientOf(server, 'helen@alderquay.example');
  const body = { ...quay, id: randomUUID() };
  expect(
    await statuses([helen.post('/organizations', body), helen.post('/organizations', body)]),
  ).toEqual([200, 201]);
  expect((await helen.get('/me')).body.memberships).toMatchObject([
    {
      role: 'admin',
      status: 'active',
      displayName: 'helen',
      organization: { ...body, createdAt: '2027-01-07T09:00:00.000Z' },
    },
  ]);
});

test("a stranger learns nothing by repeating an organisation's id", async ({ server, org }) => {
  const reply = await clientOf(server, 'x@else.example').post('/organizations', {
    ...quay,
    id: org.id,
  });
  expect(reply).toMatchObject({ status: 422, body: { fields: { id: 'Already in use' } } });
});

test('bad values are refused by field', async ({ org }) => {
  for (const bad of [
    { name: '  ' },
    { name: 'a\0b' },
    { name: '\ud800' },
    { timeZone: 'Mars/Olympus' },
    { timeZone: '+01:00' },
  ]) {
    const reply = await org.admin.post('/organizations', { ...quay, ...bad });
    expect(Object.keys(reply.body.fields)).toEqual(Object.keys(bad));
  }
});

test('an invite-only server takes its first organisation and no more', async ({ server }) => {
  await server.restart({ signup: 'invite-only' });
  const founders = ['a', 'b'].map(name => clientOf(server, `${name}@else.example`));
  expect(await statuses(founders.map(founder => founder.post('/organizations', quay)))).toEqual([
    201, 403,
  ]);
  expect((await founders[0].get('/me')).body.canCreateOrganization).toBe(false);
});

test('a server takes twenty new organisations a day', async ({ server }) => {
  const founder = clientOf(server, 'a@else.example');
  const replies = range(21).map(() => founder.post('/organizations', quay));
  expect(await statuses(replies)).toEqual([...Array(20).fill(201), 429]);
});
