import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { timeline } from '../../../../dev/rig/timeline';
import { test } from '../../../test/plant';
import { openServices } from '../../platform/services';
import { ingest } from './ingest';

function readingsOf({ externalDeviceId }, line, origin) {
  return timeline(line, origin).map(reading => ({ ...reading, externalDeviceId }));
}

/** Makes the database refuse rows that fail the check, as an unforeseen fault would. */
function refuseUnless({ services }, table, check) {
  const statement = `alter table ${table} add column fault integer check (${check})`;
  return services.store.write('test', db => sql.raw(statement).execute(db));
}

test('requests that wait together share a commit, and each gets its own tally', async ({
  server,
  org,
  plant,
}) => {
  const probe = await plant.addProbe();
  let commits = 0;
  server.services.hints.on('committed', () => (commits += 1));
  const results = await Promise.all(
    ['4 4', '1:5 5 5', '0:6'].map(line =>
      ingest(server.services, { orgId: org.id }, readingsOf(probe, line, plant.origin)),
    ),
  );
  expect(results).toMatchObject([
    { accepted: 2, duplicates: 0 },
    { accepted: 2, duplicates: 1 },
    { accepted: 0, duplicates: 1 },
  ]);
  expect(commits).toBe(1);
});

test("one request's failure does not fail its neighbours", async ({ server, org, plant }) => {
  const fridge = await plant.addFridge();
  await refuseUnless(server, 'readings', 'value <> 666');
  const outcomes = await Promise.allSettled(
    ['0:9', '5:666', '10:9'].map(line =>
      ingest(server.services, { orgId: org.id }, readingsOf(fridge, line, plant.origin)),
    ),
  );
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await fridge.alertLines()).toEqual(['0..10.. peak 9']);
});

test('a reading and all that it causes commit together or not at all', async ({
  server,
  org,
  plant,
}) => {
  const fridge = await plant.addFridge({ cooldownMinutes: 60 });
  await fridge.send('0:9');
  await refuseUnless(server, 'notifications', "body not like '%666%'");

  const reply = await plant.gateway.post('/ingest', readingsOf(fridge, '10:666', plant.origin));
  expect(reply.status).toBe(500);
  expect([await fridge.alerts(), await plant.orders()]).toEqual([[], []]);
  expect((await org.admin.get(`/workflow-rules/${fridge.rule.id}`)).body.lastFiredAt).toBeNull();

  expect(await fridge.send('10:9')).toMatchObject({ accepted: 1 });
  expect(await fridge.alertLines()).toEqual(['0..10.. peak 9']);
  expect(await plant.orders()).toMatchObject([{ number: 1 }]);
});

test('when too much waits to be written, senders are asked to come back', async ({
  server,
  org,
  plant,
}) => {
  let release;
  await new Promise(locked => {
    void server.services.store.write(`organization:${org.id}`, () => {
      locked();
      return new Promise(resolve => (release = resolve));
    });
  });
  const flood = range(10).map(() =>
    ingest(server.services, { orgId: org.id }, Array(10_000).fill({})),
  );

  const reply = await plant.gateway.post('/ingest', []);
  release();
  await Promise.all(flood);
  expect([reply.status, reply.headers.get('retry-after')]).toEqual([503, '2']);
  expect((await plant.gateway.post('/ingest', [])).status).toBe(200);
});

test('two servers on one database see one run and open one order', async ({
  server,
  org,
  plant,
}) => {
  const fridge = await plant.addFridge();
  const { settings, log, clock } = server.services;
  const both = [server.services, await openServices(settings, log, clock)];
  const send = (line, turn) =>
    ingest(both[turn % 2], { orgId: org.id }, readingsOf(fridge, line, plant.origin));

  try {
    for (const [turn, line] of ['0:9', '5:4', '10:9', '15:11'].entries()) await send(line, turn);
    await Promise.all(range(6).map(turn => send('20:9', turn)));
    await send('21:4', 0);
    await send('22:9', 1);
  } finally {
    await both[1].store.close();
  }
  expect(await fridge.alertLines()).toEqual(['10..20..21 peak 11']);
  expect(await plant.orders()).toHaveLength(1);
});
