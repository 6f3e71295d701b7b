import { HOUR } from '@domain/durations';
import { orderSources, orderStatuses, priorities } from '@domain/vocabulary';
import { isOverdue } from '@domain/work-orders/moves';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { test } from '../../../test/crew';
import { insertRows } from '../../store/rows';

const list = async (org, query) =>
  (await org.admin.get(`/work-orders?${new URLSearchParams(query)}`)).body;
const numbersOf = orders => orders.map(({ number }) => number);

async function seed(org, orders) {
  const rows = orders.map((order, place) => ({
    id: randomUUID(),
    orgId: org.id,
    number: place + 1,
    version: 1,
    foldedTitle: order.title,
    description: '',
    priority: 'low',
    source: 'manual',
    createdAt: 0,
    ...order,
  }));
  await org.server.services.store.write('seed', db => insertRows(db, 'workOrders', rows));
  return rows;
}

test('any mix of filters gives what a plain scan gives, over every page', async ({
  server,
  org,
  crew,
}) => {
  const now = server.clock.now();
  const choices = {
    status: orderStatuses,
    priority: priorities,
    source: orderSources,
    teamId: [crew.teamId, (await org.addTeam()).id],
    assigneeId: [crew.tomas.id, crew.aiko.id, null],
    siteId: [(await org.addSite()).id, (await org.addSite()).id],
    assetId: [(await org.addAsset()).id, (await org.addAsset()).id],
  };
  const each = make =>
    Object.fromEntries(
      Object.entries(choices).map(([name, values]) => [name, make(fc.constantFrom(...values))]),
    );
  const anyOrder = fc.record({
    ...each(value => value),
    title: fc.constantFrom('pump leaks', 'fan noise'),
    dueAt: fc.constantFrom(null, now - HOUR, now - 1, now, now + HOUR),
  });
  const orders = await seed(org, fc.sample(anyOrder, { seed: 1, numRuns: 150 }));
  await (await Scene.create(server, 'Birch Mill')).addOrder({ title: 'pump leaks' });

  const anyQuery = fc
    .record({
      ...each(value => fc.array(value, { minLength: 1, maxLength: 4 })),
      overdue: fc.boolean(),
      q: fc.constant('pump'),
      sort: fc.constant('due'),
    })
    .chain(query => fc.subarray(Object.entries(query), { maxLength: 5 }).map(Object.fromEntries));
  const teamAtSites = { teamId: [crew.teamId], siteId: choices.siteId };
  const drawn = fc.sample(anyQuery, { seed: 2, numRuns: 60 });
  for (const query of [teamAtSites, { ...teamAtSites, sort: 'due' }, ...drawn]) {
    const { overdue, q = '', sort, ...lists } = query;
    const expected = sortBy(
      orders.filter(
        order =>
          Object.entries(lists).every(([name, values]) => values.includes(order[name])) &&
          order.title.includes(q) &&
          overdue !== !isOverdue(order, now),
      ),
      sort ? [order => order.dueAt ?? Infinity, 'number'] : [order => -order.number],
    );
    const wire = { ...query, limit: 20 };
    wire.assigneeId &&= wire.assigneeId.map(id => id ?? 'none');
    const pages = [await list(org, wire)];
    while (pages.at(-1).nextCursor)
      pages.push(await list(org, { ...wire, cursor: pages.at(-1).nextCursor }));
    expect(numbersOf(pages.flatMap(page => page.items))).toEqual(numbersOf(expected));
    expect(pages[0]).toMatchObject({
      total: expected.length,
      overdue: expected.filter(order => isOverdue(order, now)).length,
    });
  }
});

test('an order created between two pages repeats and hides nothing', async ({ org }) => {
  await Promise.all(range(4).map(() => org.addOrder()));
  const first = await list(org, { limit: 2 });
  await org.addOrder();
  const second = await list(org, { limit: 2, cursor: first.nextCursor });
  expect([numbersOf([...first.items, ...second.items]), second.nextCursor]).toEqual([
    [4, 3, 2, 1],
    null,
  ]);
});

test('search ignores case in any script, takes % and _ as text, and finds a number', async ({
  org,
}) => {
  for (const title of [
    'ХОЛОДИЛЬНИК течёт',
    'Straße 3',
    'Valve at 50%',
    'AHU_1 belt',
    'AHU-1 fan',
  ]) {
    await org.addOrder({ title });
  }
  const searches = {
    холодильник: [1],
    STRASSE: [2],
    '%': [3],
    u_1: [4],
    '#4': [4],
    3: [3, 2],
    '#99999999999': [],
  };
  for (const [q, numbers] of Object.entries(searches)) {
    expect(numbersOf((await list(org, { q })).items), q).toEqual(numbers);
  }
});

test("search finds nothing through another organisation's titles", async ({ server, org }) => {
  await org.addOrder({ title: 'Pump' });
  await (await Scene.create(server, 'Birch Lane')).addOrder({ title: 'Valve' });
  for (const q of ['v', 'valve']) expect((await list(org, { q })).items, q).toEqual([]);
});

test('in a long history live orders are all counted, and a common word is still found', async ({
  org,
}) => {
  await seed(
    org,
    range(3100).map(place => ({
      title: place % 50 ? 'pump' : 'fan',
      status: place < 1100 ? 'open' : 'completed',
    })),
  );
  expect(await list(org, { status: 'open' })).toMatchObject({ total: 1100, isTotalCapped: false });
  expect(await list(org, { status: 'completed' })).toMatchObject({
    total: 1000,
    isTotalCapped: true,
  });
  expect(await list(org, { q: 'pump', status: 'open', sort: 'due', limit: 2 })).toMatchObject({
    items: [{ number: 2 }, { number: 3 }],
    total: 100,
    isTotalCapped: true,
  });

  const { id } = await org.addOrder({ title: 'Old name' });
  await org.admin.patch(`/work-orders/${id}`, { version: 1, title: 'Ventil "5%" ØST' });
  for (const [q, total] of Object.entries({
    'old name': 0,
    '"5%" øs': 1,
    'v%l': 0,
    ø: 1,
    st: 1,
    ld: 0,
    '%" ø': 1,
    '5%"5': 0,
    'a OR b': 0,
  })) {
    expect((await list(org, { q })).total, q).toBe(total);
  }
});

test('the pages of a common word follow on from the first', async ({ org }) => {
  await seed(
    org,
    range(1, 1951).map(number => ({ title: number % 15 ? 'fan' : 'pump', status: 'open' })),
  );
  const first = await list(org, { q: 'pump', limit: 120 });
  const second = await list(org, { q: 'pump', limit: 120, cursor: first.nextCursor });
  expect(first).toMatchObject({ total: 100, isTotalCapped: true });
  expect(numbersOf([...first.items, ...second.items])).toEqual(range(1950, 0, -15));
  expect(await list(org, { q: 'pump', limit: 130 })).toMatchObject({
    total: 130,
    isTotalCapped: false,
    nextCursor: null,
  });
});

test('a bad filter or cursor is refused by name', async ({ org }) => {
  for (const bad of [
    { status: 'open,done' },
    { teamId: '7' },
    { sort: 'title' },
    { cursor: 'x' },
  ]) {
    expect(Object.keys((await list(org, bad)).fields)[0]).toContain(Object.keys(bad)[0]);
  }
});
