import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import { startLocalServer } from '../../../dev/rig/local-server';
import { test as base, isOnPostgres } from '../../test/fixtures';
import { changeOrganization } from './scope';

const test = base.extend({
  second: async ({ server: { services, clock } }, use) => {
    const { database } = services.settings;
    const second = await startLocalServer({ settings: { database }, clock });
    await use(second);
    await second.stop();
  },
});

function hintsHeardBy({ services }) {
  const heard = [];
  services.hints.on('committed', (_orgId, hints) => heard.push(...hints));
  return heard;
}

describe.runIf(isOnPostgres)('two servers on one PostgreSQL', () => {
  test('a hint of any size reaches each once', async ({ server, second, org }) => {
    const [here, there] = [server, second].map(hintsHeardBy);
    const latest = range(1000).map(value => ({ sensorId: randomUUID(), value, recordedAt: 1 }));
    const readings = { type: 'readings', latest };
    const teams = { type: 'changed', resource: 'teams' };

    await changeOrganization(server.services, org.id, async ({ announce }) => announce(readings));
    await expect.poll(() => there).toEqual([readings]);
    await changeOrganization(second.services, org.id, async ({ announce }) => announce(teams));
    await expect.poll(() => here).toEqual([readings, teams]);
  });

  test('after losing their connections, they tell the apps to refresh', async ({
    server,
    second,
    org,
  }) => {
    const heard = hintsHeardBy(second);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(
      server.services.store.read,
    );
    await expect.poll(() => heard).toContainEqual({ type: 'changed', resource: 'workOrders' });

    // A refresh is for everyone, so this one can only have been relayed.
    await expect
      .poll(
        async () => (await org.admin.patch('/notifications', { ids: [], action: 'read' })) && heard,
      )
      .toContainEqual({ type: 'changed', resource: 'notifications', onlyFor: org.admin.id });
  });

  test('only one runs a timer at a time', async ({ server, second }) => {
    const work = vi.fn();
    const tryOnSecond = () => second.services.store.peers.runUnlessClaimed('sweep', work);
    await server.services.store.peers.runUnlessClaimed('sweep', tryOnSecond);
    expect(work).not.toHaveBeenCalled();
    await tryOnSecond();
    expect(work).toHaveBeenCalledOnce();
  });

  test('they share the limit on sign-in codes', async ({ server, second }) => {
    const replies = await Promise.all(
      range(12).map(count =>
        [server, second][count % 2].anonymous.post('/auth/email/start', { email: 'a@b.example' }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(202), 429, 429]);
  });
});
