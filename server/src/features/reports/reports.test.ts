import { expect } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { fireRule, move, test } from '../../../test/crew';
import { passUntil, plan } from '../../../test/planning';
import { listed } from '../../../test/replies';

const WEEK = 'from=2027-01-11&to=2027-01-17';

/**
 * | # | What              | Who   | Opened     | Started  | Completed  | Due        |
 * | 1 | Manual, no asset  | Aiko  | 7th 09:00  |          |            |            |
 * | 2 | Manual, boiler    | Tomas | 10th 23:00 | at once  | 11th 01:00 | 11th 01:00 |
 * | 3 | Manual, boiler    | Tomas | 11th 08:00 | + 30 min | 11th 09:00 | 11th 08:59 |
 * | 4 | Manual, boiler    | Aiko  | 12th 08:00 | + 90 min | 12th 11:00 |            |
 * | 5 | Manual, boiler    |       | 12th 11:00 |          | cancelled  |            |
 * | 6 | Sensor, fridge    |       | 12th 11:00 |          |            | 12th 15:00 |
 * | 7 | Manual, boiler    | Aiko  | 14th 08:00 |          |            |            |
 * | 8 | Scheduled, boiler | Tomas | 14th 08:00 | + 60 min | 14th 09:00 | 14th 08:00 |
 * | 9 | Scheduled, boiler | Tomas | 15th 08:00 |          |            | 15th 08:00 |
 *
 * The schedule's turn on the 16th is missed. It is now the 17th, whose turn is too recent to count.
 */
async function playWeek(server, org, { tomas, aiko, teamId, orderFor }) {
  const site = await org.addSite({ name: 'Laundry' });
  const { id: assetId } = await org.addAsset({ name: 'Boiler', siteId: site.id });
  const at = time => passUntil(server, `2027-01-${time}`);
  async function work(order, start, end) {
    await at(start);
    await move(org.admin, order, 'open', 'in_progress');
    await at(end);
    await move(org.admin, order, 'in_progress', 'completed');
  }

  await orderFor(aiko);
  await at('10T23:00');
  await work(
    await orderFor(tomas, { assetId, dueAt: '2027-01-11T01:00:00Z' }),
    '10T23:00',
    '11T01:00',
  );
  await at('11T08:00');
  await work(
    await orderFor(tomas, { assetId, dueAt: '2027-01-11T08:59:00Z' }),
    '11T08:30',
    '11T09:00',
  );
  await at('12T08:00');
  await work(await orderFor(aiko, { assetId }), '12T09:30', '12T11:00');
  await move(org.admin, await orderFor(null, { assetId }), 'open', 'cancelled');
  await fireRule(org);
  await at('14T08:00');
  await orderFor(aiko, { assetId });
  const daily = await plan(org, {
    assetId,
    teamId,
    assignMode: 'fixed',
    fixedMemberId: tomas.id,
    every: 1,
    unit: 'day',
    leadDays: 0,
    firstDueAt: '2027-01-14T08:00:00Z',
  });
  await at('14T08:00');
  await at('14T09:00');
  await daily.finish();
  for (const time of ['15T08:00', '16T13:00', '17T10:00']) await at(time);
  return { site };
}

const reportOf = async (client, query) => (await client.get(`/reports?${query}`)).body;

/** Puts in place of each figure's query the numbers of the orders that it lists. */
async function withOrders(client, value) {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return Promise.all(value.map(item => withOrders(client, item)));
  if ('query' in value) {
    const orders = (
      await listed(client, `/work-orders?limit=2&${value.query}`, 'number')
    ).reverse();
    expect(orders, value.query).toHaveLength(value.count);
    return { ...value, orders };
  }
  return Object.fromEntries(await withOrders(client, Object.entries(value)));
}

const of = (...orders) => ({ orders });

test('each figure of a week is as worked out, and lists the orders behind it', async ({
  server,
  org,
  crew,
}) => {
  await playWeek(server, org, crew);
  await (await Scene.create(server, 'Mill Lane')).addOrder();
  const report = await withOrders(crew.nora, await reportOf(crew.nora, WEEK));

  expect(report.parts.map(part => part.opened.orders)).toEqual([
    [3],
    [4, 5, 6],
    [],
    [7, 8],
    [9],
    [],
    [],
  ]);
  expect(report.parts.map(part => part.completed.orders)).toEqual([
    [2, 3],
    [4],
    [],
    [8],
    [],
    [],
    [],
  ]);
  expect(report).toMatchObject({
    opened: of(3, 4, 5, 6, 7, 8, 9),
    completed: of(2, 3, 4, 8),
    backlog: [of(), of(6, 7, 9), of(1), of(), of()],
    punctuality: { rate: 1 / 3, onTime: of(2), late: of(3, 8) },
    compliance: { rate: 1 / 3, kept: of(8), notKept: of(9), missed: 1 },
    planning: { rate: 2 / 7, planned: of(8, 9), reactive: of(3, 4, 5, 6, 7) },
    timeToStart: { minutes: (30 + 90) / 2, ...of(3, 4) },
    timeToRepair: { minutes: (120 + 60 + 180) / 3, ...of(2, 3, 4) },
    timeBetweenFailures: { minutes: (1440 + 2880) / 2, ...of(3, 4, 6, 7) },
    members: [
      { name: 'Tomas Rivera', unfinished: of(9), completed: of(2, 3, 8), minutesWorked: 120 + 30 },
      { name: 'Aiko Mori', unfinished: of(1, 7), completed: of(4), minutesWorked: 90 },
    ],
    assets: [
      { name: 'Boiler', siteName: 'Laundry', minutesBetween: 2160, ...of(3, 4, 7) },
      { minutesBetween: null, ...of(6) },
    ],
    rules: [{ subject: 'Fridge air', comparator: 'gt', threshold: 8, unit: '°C', ...of(6) }],
  });
});

test('a site or a team narrows every figure and its list', async ({ server, org, crew }) => {
  const { site } = await playWeek(server, org, crew);
  const narrowedTo = async place =>
    withOrders(org.admin, await reportOf(org.admin, `${WEEK}&${place}`));

  for (const place of [`siteId=${site.id}`, `teamId=${crew.teamId}`]) {
    expect(await narrowedTo(place)).toMatchObject({
      opened: of(3, 4, 5, 7, 8, 9),
      compliance: { rate: 1 / 3, missed: 1 },
      rules: [],
    });
  }
  for (const place of [
    `siteId=${(await org.addSite()).id}`,
    `teamId=${(await org.addTeam()).id}`,
  ]) {
    expect(await narrowedTo(place)).toMatchObject({
      opened: of(),
      completed: of(),
      punctuality: { rate: null },
      compliance: { rate: null, missed: 0 },
      timeToRepair: { minutes: null },
      timeBetweenFailures: { minutes: null },
      members: [],
    });
  }
});

test("days are the site's when one is chosen, and else the organisation's", async ({ org }) => {
  const site = await org.addSite({ timeZone: 'Pacific/Honolulu' });
  await org.addOrder({ siteId: site.id });
  const sixth = 'from=2027-01-06&to=2027-01-06';
  expect((await reportOf(org.admin, sixth)).opened.count).toBe(0);
  expect((await reportOf(org.admin, `${sixth}&siteId=${site.id}`)).opened.count).toBe(1);
});

test('an order moves to the next age on the instant', async ({ server, org }) => {
  await org.addOrder();
  const ages = async () => (await reportOf(org.admin, '')).backlog.map(band => band.count);
  await passUntil(server, '2027-01-08T08:59:59.999');
  expect(await ages()).toEqual([1, 0, 0, 0, 0]);
  await passUntil(server, '2027-01-08T09:00');
  expect(await ages()).toEqual([0, 1, 0, 0, 0]);
});

test('longer periods are cut into weeks, months and years of the calendar', async ({ org }) => {
  for (const [query, count, second] of [
    ['', 30, { from: '2026-12-10', to: '2026-12-10' }],
    ['from=2026-11-04', 10, { from: '2026-11-09', to: '2026-11-15' }],
    ['from=2026-01-08&to=2030-01-01', 13, { from: '2026-02-01', to: '2026-02-28' }],
    ['from=2020-06-01', 8, { from: '2021-01-01', to: '2021-12-31' }],
  ]) {
    const { parts } = await reportOf(org.admin, query);
    expect([parts.length, parts[1], parts.at(-1).to]).toMatchObject([count, second, '2027-01-07']);
  }
});
