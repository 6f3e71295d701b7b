import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { passUntil, plan, scheduledOrders } from '../../../test/planning';
import { listed, refusedFields } from '../../../test/replies';

const timingOf = schedule => pick(schedule, ['basis', 'every', 'unit', 'firstDueAt']);

test('a timing that is incomplete or absurd is refused at its field', async ({ org }) => {
  const schedule = await plan(org);
  for (const [patch, field] of [
    [{ every: 0 }, 'every'],
    [{ every: 101, unit: 'year' }, 'every'],
    [{ unit: null }, 'unit'],
    [{ firstDueAt: null }, 'firstDueAt'],
    [{ firstDueAt: '9000-01-01T00:00:00Z' }, 'firstDueAt'],
    [{ basis: 'counter' }, 'sensorId'],
    [{ assignMode: 'fixed' }, 'fixedMemberId'],
  ]) {
    expect(await refusedFields(schedule.edit(patch))).toEqual([field]);
  }
});

test('a create that is sent again makes one schedule and one order', async ({ org }) => {
  const fields = { id: randomUUID(), title: 'Flush the taps', leadDays: 7 };
  await plan(org, fields);
  await plan(org, fields);
  expect(await listed(org.admin, '/schedules', 'title')).toEqual(['Flush the taps']);
  expect(await scheduledOrders(org)).toEqual(['Flush the taps']);
});

test('the preview gives the times that saving then gives', async ({ server, org }) => {
  const schedule = await plan(org, { basis: 'completion' });
  const preview = async (path, body) =>
    (await org.admin.create(`/schedules${path}/preview`, body)).upcoming;
  expect(await preview('', timingOf(schedule))).toEqual(schedule.upcoming);

  await passUntil(server, '2027-01-13T10:00');
  await schedule.finish();
  const promised = await preview(`/${schedule.id}`, { ...timingOf(schedule), unit: 'month' });
  expect(promised[0]).toBe('2027-02-13T08:00:00.000Z');
  expect((await schedule.edit({ unit: 'month' })).body.upcoming).toEqual(promised);
});

test('moving the hour does not repeat a day that has had its order, and is audited', async ({
  server,
  org,
}) => {
  const schedule = await plan(org);
  await passUntil(server, '2027-01-11T09:00');
  await schedule.finish();
  await schedule.edit({ firstDueAt: '2027-01-11T15:00:00Z' });
  expect(await schedule.next()).toEqual(['2027-01-18T15:00']);
  expect((await org.admin.get('/audit-entries?subject=schedule')).body.items).toMatchObject([
    { action: 'changed', changes: [{ field: 'firstDueAt', to: '2027-01-11T15:00:00.000Z' }] },
    { action: 'created' },
  ]);
});

test('the list is searched by title or asset, and keeps what is archived apart', async ({
  org,
}) => {
  const boiler = await org.addAsset({ name: 'Boiler' });
  await plan(org, { title: 'Service', assetId: boiler.id });
  await plan(org, { title: 'Fire drill', enabled: false });
  const titles = query => listed(org.admin, `/schedules?limit=1&${query}`, 'title');
  expect(await titles('')).toEqual(['Fire drill', 'Service']);
  expect((await org.admin.get('/schedules')).body.summary).toEqual({ total: 2, enabled: 1 });
  expect(await titles('q=DRILL')).toEqual(['Fire drill']);
  expect(await titles('q=boil')).toEqual(['Service']);
  expect(await titles(`siteId=${boiler.siteId}`)).toEqual(['Service']);

  await org.admin.patch(`/assets/${boiler.id}`, { archived: true });
  expect(await titles('archived=true')).toEqual(['Service']);
});

test('a team that a schedule sends orders to cannot be archived', async ({ org }) => {
  const { teamId } = await plan(org);
  expect((await org.admin.patch(`/teams/${teamId}`, { archived: true })).body.code).toBe(
    'team_in_use',
  );
});

test('the agenda merges live orders and coming times, the same in pages of any size', async ({
  org,
}) => {
  await plan(org, { title: 'Overdue', unit: 'year', firstDueAt: '2027-01-05T08:00:00Z' });
  await plan(org, { title: 'Weekly', leadDays: 7 });
  await plan(org, { title: 'Weekly' });
  await plan(org, {
    title: 'Tenth day',
    every: 10,
    unit: 'day',
    firstDueAt: '2027-01-09T08:00:00Z',
  });
  await plan(org, { title: 'Paused', enabled: false });
  await plan(org, { title: 'Far off', firstDueAt: '2027-06-01T08:00:00Z' });

  for (const limit of [1, 2, 50]) {
    expect(await listed(org.admin, `/schedules/agenda?weeks=2&limit=${limit}`, 'title')).toEqual([
      'Overdue',
      'Tenth day',
      'Weekly',
      'Weekly',
      'Weekly',
      'Weekly',
      'Tenth day',
    ]);
  }
  const numbers = await listed(org.admin, '/schedules/agenda', 'orderNumber');
  expect(numbers.filter(Boolean)).toEqual([1, 2]);
});
