import { DAY, HOUR } from '@domain/durations';
import { expect } from 'vitest';
import { startLocalServer } from '../../../../dev/rig/local-server';
import { inboxOf, move, test } from '../../../test/crew';
import { passUntil, plan, scheduledOrders, WEEK } from '../../../test/planning';

test('a due schedule opens an order with its details and its own copy of the checklist', async ({
  server,
  org,
  crew,
}) => {
  const asset = await org.addAsset();
  const checklist = await org.admin.create('/checklists', {
    name: 'Coils',
    steps: [{ label: 'Brush the fins', kind: 'tick' }],
  });
  const details = {
    title: 'Clean the coils',
    description: 'Isolate first.',
    priority: 'high',
    assetId: asset.id,
    teamId: crew.teamId,
  };
  const schedule = await plan(org, {
    ...details,
    checklistId: checklist.id,
    assignMode: 'fixed',
    fixedMemberId: crew.aiko.id,
  });
  expect(schedule.upcoming).toHaveLength(12);

  await passUntil(server, '2027-01-11T07:59');
  expect(await scheduledOrders(org)).toEqual([]);
  await passUntil(server, '2027-01-11T08:00');
  const order = await schedule.lastOrder();
  expect(order).toMatchObject({
    ...details,
    source: 'schedule',
    siteId: asset.siteId,
    assigneeId: crew.aiko.id,
    dueAt: '2027-01-11T08:00:00.000Z',
  });
  expect(JSON.stringify(order)).toContain('Brush the fins');
  expect(await inboxOf(crew.aiko)).toMatchObject([{ kind: 'assigned', targetId: order.id }]);
});

test('orders go round in turn, to the least busy, or to the Managers when the member has left', async ({
  server,
  org,
  crew: { teamId, tomas, aiko, nora, orderFor },
}) => {
  const inTurn = await plan(org, { teamId, assignMode: 'round_robin' });
  const assignees = [];
  for (const day of [11, 18, 25]) {
    await passUntil(server, `2027-01-${day}T08:00`);
    assignees.push((await inTurn.finish()).assigneeId);
  }
  expect(assignees).toEqual([tomas.id, aiko.id, nora.id]);

  await orderFor(tomas);
  const tomorrow = { teamId, firstDueAt: '2027-01-26T08:00:00Z' };
  const leastBusy = await plan(org, tomorrow);
  const fixed = await plan(org, { ...tomorrow, assignMode: 'fixed', fixedMemberId: aiko.id });
  await org.admin.create(`/members/${aiko.id}/deactivate`);
  await server.pass(DAY);
  expect((await leastBusy.lastOrder()).assigneeId).toBe(nora.id);
  const unassigned = await fixed.lastOrder();
  expect(unassigned.assigneeId).toBeNull();
  expect(await inboxOf(nora)).toContainEqual(expect.objectContaining({ targetId: unassigned.id }));
});

test('an occurrence gets one order across double ticks, a second server and a restart', async ({
  server,
  org,
}) => {
  const schedule = await plan(org, { leadDays: 2 });
  const { database } = server.services.settings;
  const second = await startLocalServer({ settings: { database }, clock: server.clock });
  server.clock.advance(3 * DAY);
  await Promise.all([server, server, second, second].map(each => each.pass())).finally(second.stop);
  await server.restart();
  await server.pass();
  await schedule.finish();
  await server.pass(2 * DAY);

  expect(await scheduledOrders(org)).toHaveLength(1);
  expect(await schedule.missed()).toEqual([]);
});

test('while the last order is live, occurrences are missed and do not pile up', async ({
  server,
  org,
}) => {
  const schedule = await plan(org);
  for (const day of [11, 18, 25]) await passUntil(server, `2027-01-${day}T08:00`);
  await schedule.finish();
  await server.pass(DAY);
  expect(await schedule.missed()).toEqual(['2027-01-18T08:00', '2027-01-25T08:00']);
  expect(await scheduledOrders(org)).toHaveLength(1);

  await server.pass(WEEK);
  expect(await schedule.opened()).toEqual(['2027-01-11T08:00', '2027-02-01T08:00']);
});

test.for(['calendar', 'completion'])(
  'a %s schedule loses no day when a completion waits overnight for signal',
  async (basis, { server, org }) => {
    const schedule = await plan(org, { basis, unit: 'day' });
    for (const time of ['11T08:00', '12T08:30']) await passUntil(server, `2027-01-${time}`);
    const order = await schedule.lastOrder();
    await move(org.admin, order, 'open', 'in_progress', { deviceAt: '2027-01-11T15:00:00Z' });
    await move(org.admin, order, 'in_progress', 'completed', { deviceAt: '2027-01-11T16:00:00Z' });
    await server.pass();
    expect(await schedule.opened()).toEqual(['2027-01-11T08:00', '2027-01-12T08:00']);
    expect(await schedule.missed()).toEqual([]);
    expect(await schedule.next()).toEqual(['2027-01-13T08:00']);
  },
);

test('an occurrence in its lead time waits for the last order, and opens once that is done', async ({
  server,
  org,
}) => {
  const schedule = await plan(org, { leadDays: 3 });
  await passUntil(server, '2027-01-09T08:00');
  await passUntil(server, '2027-01-16T08:00');
  expect(await schedule.opened()).toHaveLength(1);
  await schedule.finish();
  await server.pass();
  expect(await schedule.opened()).toEqual(['2027-01-11T08:00', '2027-01-18T08:00']);
  expect(await schedule.missed()).toEqual([]);
});

test('after downtime the latest occurrence gets an order, and those before it are missed', async ({
  server,
  org,
}) => {
  const schedule = await plan(org);
  server.clock.advance(3 * WEEK);
  await server.restart();
  await server.pass();
  expect(await schedule.missed()).toEqual(['2027-01-11T08:00', '2027-01-18T08:00']);
  expect(await schedule.opened()).toEqual(['2027-01-25T08:00']);
  expect(await schedule.next()).toEqual(['2027-02-01T08:00']);
});

test('a first due time in the past opens one order at once, and misses nothing', async ({
  org,
}) => {
  const schedule = await plan(org, { firstDueAt: '2026-06-01T08:00:00Z' });
  expect(await schedule.opened()).toEqual(['2027-01-04T08:00']);
  expect(await schedule.missed()).toEqual([]);
});

test.for([
  ['calendar', '2027-01-18T08:00'],
  ['completion', '2027-01-16T08:00'],
])('finishing early advances a %s schedule', async ([basis, next], { server, org }) => {
  const schedule = await plan(org, { basis, leadDays: 2 });
  await passUntil(server, '2027-01-09T15:00');
  expect(await schedule.next()).toEqual(['2027-01-11T08:00']);
  await schedule.finish();
  expect(await schedule.next()).toEqual([next]);

  await passUntil(server, '2027-01-12T08:00');
  expect(await schedule.opened()).toHaveLength(1);
  await passUntil(server, next);
  expect(await schedule.opened()).toEqual(['2027-01-11T08:00', next]);
});

test.for(['calendar', 'completion'])(
  'a %s schedule that is finished a whole interval early does not repeat that time',
  async (basis, { server, org }) => {
    const schedule = await plan(org, { basis, unit: 'day', leadDays: 1 });
    await passUntil(server, '2027-01-10T15:00');
    await schedule.finish();
    await server.pass();
    expect(await schedule.opened()).toEqual(['2027-01-11T08:00']);
    expect(await schedule.next()).toEqual(['2027-01-12T08:00']);
  },
);

test('from completion, a cancelled order moves nothing and a reopened one counts from its last', async ({
  server,
  org,
}) => {
  const schedule = await plan(org, { basis: 'completion' });
  await passUntil(server, '2027-01-13T10:00');
  await schedule.finish('cancelled');
  expect(await schedule.next()).toEqual(['2027-01-18T08:00']);

  await passUntil(server, '2027-01-19T10:00');
  const order = await schedule.finish();
  await server.pass(2 * DAY);
  await move(org.admin, order, 'completed', 'open');
  await schedule.finish();
  expect(await schedule.next()).toEqual(['2027-01-28T08:00']);
});

test('two schedules on one asset are independent', async ({ server, org }) => {
  const alike = { assetId: (await org.addAsset()).id, title: 'Service', basis: 'completion' };
  const [first, second] = [await plan(org, alike), await plan(org, alike)];
  await passUntil(server, '2027-01-12T08:00');
  await first.finish();
  await server.pass(WEEK);
  expect(await first.opened()).toEqual(['2027-01-11T08:00', '2027-01-19T08:00']);
  expect(await second.opened()).toEqual(['2027-01-11T08:00']);
  expect(await second.missed()).toEqual(['2027-01-18T08:00']);
});

test('a schedule that is paused or archived, or whose asset is, neither opens nor misses', async ({
  server,
  org,
}) => {
  const { id: assetId } = await org.addAsset();
  const all = [await plan(org), await plan(org), await plan(org, { assetId })];
  const putAway = async away => {
    await all[0].edit({ enabled: !away });
    await all[1].edit({ archived: away });
    await org.admin.patch(`/assets/${assetId}`, { archived: away });
  };
  await putAway(true);
  await server.pass(2 * WEEK);
  await putAway(false);
  await server.pass(HOUR);
  expect(await scheduledOrders(org)).toEqual([]);

  await server.pass(WEEK);
  for (const schedule of all) {
    expect(await schedule.opened()).toEqual(['2027-01-25T08:00']);
    expect(await schedule.missed()).toEqual([]);
  }
});
