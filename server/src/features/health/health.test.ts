import { range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { test } from '../../../test/fixtures';

test('asking after health causes no write', async ({ server }) => {
  const write = vi.spyOn(server.services.store, 'write');
  const replies = await Promise.all(range(20).map(() => server.anonymous.get('/health')));
  expect(replies[0]).toMatchObject({ status: 200, body: { product: 'wrenchline', status: 'ok' } });
  expect((await fetch(`${server.url}/health`, { method: 'HEAD' })).status).toBe(200);
  expect(write).not.toHaveBeenCalled();
});
