import { expect, vi } from 'vitest';
import { Scene } from '../../../dev/rig/scene';
import { test } from '../../test/fixtures';
import { updateRow } from '../store/rows';
import { changeEachOrganization, startTimers } from './timers';

test('health fails while a timer keeps failing, and still names the product', async ({
  server,
}) => {
  const run = vi.fn().mockRejectedValue(new Error('stuck'));
  const stop = startTimers(server.services, [{ name: 'sweep', every: 20, run }], 200);
  const health = () => server.anonymous.get('/health');

  await expect.poll(health).toMatchObject({
    status: 503,
    body: { product: 'wrenchline', status: 'failing', message: 'The timer "sweep" has stalled.' },
  });
  run.mockResolvedValue(undefined);
  await expect.poll(health).toMatchObject({ status: 200, body: { status: 'ok' } });
  await stop();
});

test("one organisation's failure does not cost the next its turn", async ({ server, org }) => {
  const other = await Scene.create(server, 'Birch Hall');
  const work = changeEachOrganization(
    server.services,
    [{ orgId: org.id }, { orgId: other.id }],
    async ({ db, orgId }) => {
      await updateRow(db, 'organizations', orgId, { name: 'Visited' });
      if (orgId === org.id) throw new Error('bad row');
    },
  );

  await expect(work).rejects.toThrow(org.id);
  const names = server.services.store.read.selectFrom('organizations').select('name');
  expect(await names.orderBy('name').execute()).toEqual([
    { name: 'Alder Quay' },
    { name: 'Visited' },
  ]);
});

test('a batch that fails does not hold up the batches behind it', async ({ server, org }) => {
  const due = [1, 2, 3].map(number => ({ orgId: org.id, number }));
  const work = vi.fn().mockRejectedValueOnce(new Error('bad row'));

  await expect(changeEachOrganization(server.services, due, work, 2)).rejects.toThrow(org.id);
  expect(work.mock.calls.map(([, batch]) => batch)).toEqual([due.slice(0, 2), due.slice(2)]);
});
