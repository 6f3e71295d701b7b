import { MINUTE } from '@domain/durations';
import { expect, vi } from 'vitest';
import { Scene } from '../../../../dev/rig/scene';
import { bringTo, fireRule, move, test } from '../../../test/crew';

const overviewOf = async person => (await person.get('/overview')).body;

test('a new organisation has zero counts, and its Admin is led through the set-up', async ({
  org,
}) => {
  expect(await overviewOf(org.admin)).toEqual({
    counts: { open: 0, overdue: 0, assignedToMe: 0, activeAlerts: 0, unread: 0 },
    countedEventIds: [],
    alerts: [],
    nextDue: [],
    hasOrders: false,
    nextSetupStep: 'team',
  });
  async function take(step, action) {
    expect((await overviewOf(org.admin)).nextSetupStep).toBe(step);
    return action();
  }
  const team = await take('team', () => org.addTeam());
  await take('site', () => org.addSite());
  await take('asset', () => org.addAsset());
  const { id, externalDeviceId } = await take('sensor', () => org.addSensor());
  await take('rule', () => org.addRule({ sensorId: id }));
  const gateway = await org.addGateway();
  await take('reading', () => gateway.create('/ingest', { externalDeviceId, value: 4 }));
  await take('member', () =>
    org.admin.create(`/teams/${team.id}/members`, { memberId: org.admin.id }),
  );
  await bringTo(org.admin, await org.addOrder(), 'cancelled');
  expect(await overviewOf(org.admin)).toMatchObject({ nextSetupStep: null, hasOrders: true });
});

test('only an Admin is shown a set-up step', async ({ org }) => {
  expect((await overviewOf(await org.addMember('manager'))).nextSetupStep).toBeNull();
});

test('each header count is the length of the list that it opens', async ({ org, crew }) => {
  const { tomas, aiko, teamId, orderFor } = crew;
  const past = { dueAt: '2027-01-07T08:59:59Z' };
  const undated = await orderFor(tomas);
  const dueNow = await bringTo(
    tomas,
    await orderFor(tomas, { dueAt: '2027-01-07T09:00:00Z' }),
    'in_progress',
  );
  const overdue = await bringTo(tomas, await orderFor(tomas, past), 'on_hold');
  await bringTo(tomas, await orderFor(tomas, past), 'completed');
  await bringTo(tomas, await orderFor(tomas, past), 'cancelled');
  await orderFor(aiko, past);
  await fireRule(org, { teamId });

  const { counts, nextDue } = await overviewOf(tomas);
  expect(counts).toEqual({ open: 5, overdue: 2, assignedToMe: 3, activeAlerts: 1, unread: 5 });
  expect(nextDue.map(({ id }) => id)).toEqual([overdue.id, dueNow.id, undated.id]);
  const live = '/work-orders?status=open,in_progress,on_hold';
  for (const [count, path] of Object.entries({
    open: live,
    overdue: '/work-orders?overdue=true',
    assignedToMe: `${live}&assigneeId=${tomas.id}`,
    activeAlerts: '/alerts?active=true',
    unread: '/notifications?unread=true',
  })) {
    expect((await tomas.get(path)).body.items, count).toHaveLength(counts[count]);
  }
});

test('phones that ask at once each get their own counts', async ({ server, org, crew }) => {
  const { tomas, aiko, orderFor } = crew;
  const neighbour = await Scene.create(server, 'Birch Lane');
  await Promise.all([tomas, tomas, aiko].map(person => orderFor(person)));
  expect(
    await Promise.all([tomas, aiko, org.admin, neighbour.admin].map(overviewOf)),
  ).toMatchObject([
    { counts: { open: 3, assignedToMe: 2, unread: 2 } },
    { counts: { open: 3, assignedToMe: 1, unread: 1 } },
    { counts: { open: 3, assignedToMe: 0 } },
    { counts: { open: 0, assignedToMe: 0, unread: 0 } },
  ]);
});

test.for(['overdue', 'assignedToMe'])(
  'a move that arrives just before %s is counted is either in every count and named, or in none',
  async (count, { server, crew: { tomas, orderFor } }) => {
    const order = await orderFor(tomas, { dueAt: '2027-01-07T08:00:00Z' });
    const reader = server.services.store.read.getExecutor();
    const execute = reader.executeQuery.bind(reader);
    const spy = vi.spyOn(reader, 'executeQuery').mockImplementation(async statement => {
      if (statement.sql.includes(`as "${count}"`)) {
        spy.mockRestore();
        await move(tomas, order, 'open', 'cancelled', { deviceAt: '2027-01-07T09:00:00Z' });
      }
      return execute(statement);
    });

    const { counts, countedEventIds } = await overviewOf(tomas);

    const live = 1 - countedEventIds.length;
    expect(counts).toMatchObject({ open: live, overdue: live, assignedToMe: live });
    expect((await overviewOf(tomas)).countedEventIds).toHaveLength(1);
  },
);

test('an active alert stays above a newer one that has ended', async ({ server, org }) => {
  const active = await fireRule(org);
  await server.pass(MINUTE);
  const ended = await fireRule(org);
  await server.pass(MINUTE);
  await ended.report(4);
  expect(await overviewOf(org.admin)).toMatchObject({
    counts: { activeAlerts: 1 },
    alerts: [{ sensorId: active.sensor.id }, { sensorId: ended.sensor.id }],
  });
});
