import { sql } from 'kysely';
import { stat } from 'node:fs/promises';
import { expect } from 'vitest';
import { isOnPostgres, test } from '../../test/fixtures';
import { byDialect } from './dialects/by-dialect';
import { planOnce } from './dialects/plan-once';
import { InvalidCursorError, selectPage } from './paging';
import { findRow, insertRow } from './rows';
import { containsText } from './search';

const account = (id, createdAt = 0) => ({ id, email: id, createdAt });

async function accountsWith(server, accounts) {
  const { store } = server.services;
  await store.write('test', db => db.insertInto('accounts').values(accounts).execute());
  return store.read.selectFrom('accounts').selectAll();
}

test('a commit waits for the disk', async ({ server }) => {
  await server.services.store.write('test', async db => {
    const [query, expected] = byDialect(db, {
      sqlite: [sql`pragma synchronous`, { synchronous: 2 }],
      postgres: [sql`show synchronous_commit`, { synchronous_commit: 'on' }],
    });
    expect((await query.execute(db)).rows).toEqual([expected]);
  });
});

test("SQLite's log is folded into the database as it fills", async ({ server, skip }) => {
  const { store, settings } = server.services;
  skip(isOnPostgres);
  await store.write('test', db => sql`create table filler (bytes blob)`.execute(db));
  for (let megabytes = 0; megabytes < 12; megabytes++) {
    await store.write('test', db => sql`insert into filler values (zeroblob(1e6))`.execute(db));
  }
  expect((await stat(`${settings.database.file}-wal`)).size).toBeLessThan(6e6);
});

test('a write that fails is never seen, while it runs or after', async ({ server }) => {
  const { store } = server.services;
  const writing = store.write('test', async db => {
    await insertRow(db, 'accounts', account('a'));
    expect(await findRow(store.read, 'accounts', 'a')).toBeUndefined();
    throw new Error('changed my mind');
  });
  await expect(writing).rejects.toThrow('changed my mind');
  expect(await findRow(store.read, 'accounts', 'a')).toBeUndefined();
});

test('a write that the database refuses takes its transaction with it, even if caught', async ({
  server,
}) => {
  const { store } = server.services;
  const writing = store.write('test', async db => {
    await insertRow(db, 'accounts', account('a'));
    await Promise.allSettled([
      insertRow(db, 'accounts', account('a')),
      findRow(db, 'accounts', 'a'),
    ]);
    await insertRow(db, 'accounts', account('b'));
  });
  await expect(writing).rejects.toThrow();
  await store.write('test', db => insertRow(db, 'accounts', account('c')));
  expect(await store.read.selectFrom('accounts').select('id').execute()).toEqual([{ id: 'c' }]);
});

test('a last write that the database refuses fails the commit with its own error', async ({
  server,
}) => {
  const { store } = server.services;
  const writing = store.write('test', async db => {
    for (const id of ['a', 'a', 'b']) await insertRow(db, 'accounts', account(id));
  });
  await expect(writing).rejects.toThrow(/unique/i);
  expect(await store.read.selectFrom('accounts').select('id').execute()).toEqual([]);
});

test.runIf(isOnPostgres)('only a marked statement keeps its plan', async ({ server }) => {
  await server.services.store.write('test', async db => {
    const byId = db.selectFrom('accounts').select('email as wanted').where('id', '=', 'a');
    for (const query of [byId, byId.modifyEnd(planOnce), byId.modifyEnd(planOnce)])
      await query.execute();
    const { rows } = await sql`select generic_plans + custom_plans as runs
      from pg_prepared_statements where statement like '%wanted%'`.execute(db);
    expect(rows).toEqual([{ runs: 2 }]);
  });
});

test.runIf(isOnPostgres)('writes that wait for one lock hold up no other', async ({ server }) => {
  const { store } = server.services;
  let finishImport;
  const importing = new Promise(resolve => (finishImport = resolve));
  const waiting = Array.from({ length: 20 }, () => store.write('busy', () => importing));

  await store.write('other', db => insertRow(db, 'accounts', account('a'))).finally(finishImport);
  expect(await findRow(store.read, 'accounts', 'a')).toMatchObject({ id: 'a' });
  await Promise.all(waiting);
});

test('a write that outlives its failed transaction does not travel with the next', async ({
  server,
}) => {
  const { store } = server.services;
  let escaped;
  const failing = store.write('test', async db => {
    escaped = db;
    throw new Error('Failed');
  });
  await expect(failing).rejects.toThrow();
  await expect(insertRow(escaped, 'accounts', account('a'))).rejects.toThrow('rolled back');
  await store.write('test', db => insertRow(db, 'accounts', account('b')));
  expect(await store.read.selectFrom('accounts').select('id').execute()).toEqual([{ id: 'b' }]);
});

test('paging visits tied rows once each, and refuses a cursor that it did not make', async ({
  server,
}) => {
  const query = await accountsWith(server, [
    account('a', 5),
    account('b', 5),
    account('c', 5),
    account('d', 1),
  ]);
  const sorting = {
    keys: [
      { integer: 'createdAt', of: row => row.createdAt },
      { text: 'id', of: row => row.id },
    ],
    direction: 'desc',
  };

  const first = await selectPage(query, sorting, { limit: 2 });
  const second = await selectPage(query, sorting, { limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(row => row.id)).toEqual(['c', 'b', 'a', 'd']);
  expect(second.nextCursor).toBeNull();
  for (const cursor of ['nonsense', btoa('["a","a"]')]) {
    await expect(selectPage(query, sorting, { cursor })).rejects.toThrow(InvalidCursorError);
  }
});

test('search takes wildcards as text', async ({ server }) => {
  const query = await accountsWith(
    server,
    ['50% full', 'a_b', 'stop!', 'axb'].map(id => account(id)),
  );
  for (const [words, id] of [
    ['%', '50% full'],
    ['A_B', 'a_b'],
    ['!', 'stop!'],
  ]) {
    expect(await query.where(containsText('email', words)).execute()).toMatchObject([{ id }]);
  }
});

test.skipIf(isOnPostgres)(
  'removing an invitee reads no table that grows with history',
  async ({ server }) => {
    const { rows } = await server.services.store.write('test', db =>
      sql`explain query plan delete from members where id = ''`.execute(db),
    );
    const scanned = rows.flatMap(({ detail }) => /^SCAN (\w+)/.exec(detail)?.[1] ?? []);
    expect(scanned.sort()).toEqual(['invitations', 'outbox', 'schedules', 'workflowRules']);
  },
);
