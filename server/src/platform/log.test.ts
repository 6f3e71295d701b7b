import { expect, vi } from 'vitest';
import { test } from '../../test/fixtures';
import { insertRow } from '../store/rows';
import { newSecret } from './secrets';

test('a failed request is logged without the row that the database refused', async ({
  server,
  logLines,
}) => {
  const { store } = server.services;
  const refusal = await store
    .write('test', db => insertRow(db, 'signInCodes', { email: 'a@b.example', codeHash: 'c0ffee' }))
    .catch(error => error);
  vi.spyOn(store, 'write').mockRejectedValue(refusal);

  const reply = await server.anonymous.post('/auth/email/start', { email: 'a@b.example' });
  expect(reply).toMatchObject({ status: 500, body: { code: 'internal' } });
  expect(logLines.join()).toContain('expiresAt');
  expect(logLines.join() + JSON.stringify(reply.body)).not.toContain('c0ffee');
});

test('secrets are masked wherever they turn up in a line', ({ server, logLines }) => {
  server.api.log.warn(
    { reason: `Bearer ${newSecret('wla')} via smtp://me:p@ss@mail.example:587` },
    'Reply was already sent in "/ingest?key=abc&value=1"',
  );
  expect(JSON.parse(logLines.at(-1))).toMatchObject({
    reason: 'Bearer [hidden] via smtp://me:[hidden]@mail.example:587',
    msg: 'Reply was already sent in "/ingest?key=[hidden]&value=1"',
  });
});
