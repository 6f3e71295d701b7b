import { expect, test } from 'vitest';
import { shareReads } from './share-reads';

function setUp() {
  const reads = [];
  const read = shareReads(
    view => new Promise((resolve, reject) => reads.push({ ...view, resolve, reject })),
  );
  const db = {};
  return { reads, ask: (now, view?) => read({ db, orgId: 'a', now, ...view }) };
}

test('those who ask during a read share the next one, at the latest of their times', async () => {
  const { reads, ask } = setUp();
  const answers = [ask(1), ask(2), ask(3)];
  expect(reads).toHaveLength(1);
  reads[0].resolve('before');
  await expect.poll(() => reads).toMatchObject([{ now: 1 }, { now: 3 }]);
  reads[1].resolve('after');
  expect(await Promise.all(answers)).toEqual(['before', 'after', 'after']);

  void ask(4);
  expect(reads).toHaveLength(3);
});

test('a failure is not passed on to those who wait for the next read', async () => {
  const { reads, ask } = setUp();
  const [first, second] = [ask(1), ask(2)];
  reads[0].reject(new Error('Lost'));
  await expect(first).rejects.toThrow('Lost');
  await expect.poll(() => reads).toHaveLength(2);
  reads[1].resolve('found');
  expect(await second).toBe('found');
});

test('nothing is shared between organisations or between databases', () => {
  const { reads, ask } = setUp();
  for (const view of [{}, { orgId: 'b' }, { db: {} }]) void ask(1, view);
  expect(reads).toHaveLength(3);
});
