import { HOUR, MINUTE } from '@domain/durations';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { timeline } from '../../../../dev/rig/timeline';
import { fireRule, inboxOf, move, test } from '../../../test/crew';

const escalationsOf = async person =>
  (await inboxOf(person)).filter(({ topic }) => topic === 'escalated').length;

async function escalationsAfter(duration, org, crew) {
  await org.server.pass(duration);
  return { manager: await escalationsOf(crew.nora), admin: await escalationsOf(org.admin) };
}

test.for([
  [15, {}],
  [5, { escalateAfterMinutes: 5 }],
])(
  'an unanswered order reaches the Managers after %i minutes, and the Admins as long after',
  async ([minutes, rule], { org, crew }) => {
    await fireRule(org, { teamId: crew.teamId, ...rule });
    const after = duration => escalationsAfter(duration, org, crew);
    expect(await after(minutes * MINUTE - 1)).toEqual({ manager: 0, admin: 0 });
    expect(await after(1)).toEqual({ manager: 1, admin: 0 });
    expect(await after(minutes * MINUTE - 1)).toEqual({ manager: 1, admin: 0 });
    expect(await after(1)).toEqual({ manager: 1, admin: 1 });
    expect(await after(HOUR)).toEqual({ manager: 1, admin: 1 });
  },
);

test('only an urgent sensor order that nobody has answered escalates', async ({ org, crew }) => {
  const { teamId, nora } = crew;
  const fire = async rule => (await fireRule(org, { teamId, ...rule })).order;
  await move(nora, await fire(), 'open', 'in_progress');
  await move(nora, await fire(), 'open', 'cancelled');
  await nora.create(`/alerts/${(await fire()).alert.id}/acknowledge`);
  await nora.patch(`/work-orders/${(await fire()).id}`, { version: 1, priority: 'low' });
  await fire({ priority: 'high' });
  await fire({ escalateAfterMinutes: null });
  await crew.orderFor(crew.tomas, { priority: 'urgent' });
  expect(await escalationsAfter(HOUR, org, crew)).toEqual({ manager: 0, admin: 0 });
});

test('a Manager who acknowledges spares the Admins', async ({ server, org, crew }) => {
  const { order } = await fireRule(org, { teamId: crew.teamId });
  server.clock.advance(15 * MINUTE);
  await Promise.all([server.pass(), server.pass()]);
  await crew.nora.create(`/alerts/${order.alert.id}/acknowledge`);
  expect(await escalationsAfter(HOUR, org, crew)).toEqual({ manager: 1, admin: 0 });
});

test('acknowledging an order does not silence the one that follows it', async ({ org, crew }) => {
  const { order, report } = await fireRule(org, { teamId: crew.teamId });
  await crew.tomas.create(`/alerts/${order.alert.id}/acknowledge`);
  await move(crew.nora, order, 'open', 'cancelled');
  await report(9.5);
  expect(await escalationsAfter(15 * MINUTE, org, crew)).toEqual({ manager: 1, admin: 0 });

  await crew.nora.create(`/alerts/${order.alert.id}/acknowledge`);
  expect(await escalationsAfter(HOUR, org, crew)).toEqual({ manager: 1, admin: 0 });
});

test('an acknowledged alert does not silence the order of a later one that it joins', async ({
  server,
  org,
  crew,
}) => {
  const { order, sensor } = await fireRule(org, { teamId: crew.teamId });
  await crew.tomas.create(`/alerts/${order.alert.id}/acknowledge`);
  await move(crew.nora, order, 'open', 'cancelled');
  const backlog = timeline('1:9 4 12', server.clock.now());
  await server.pass(5 * MINUTE);
  const gateway = await org.addGateway();
  await gateway.create(
    '/ingest',
    backlog.map(reading => ({ ...reading, externalDeviceId: sensor.externalDeviceId })),
  );
  expect(await escalationsAfter(15 * MINUTE, org, crew)).toEqual({ manager: 1, admin: 0 });
});

test('further readings leave an order acknowledged', async ({ org, crew }) => {
  const { order, report } = await fireRule(org, { teamId: crew.teamId });
  await crew.tomas.create(`/alerts/${order.alert.id}/acknowledge`);
  await report(9.5);
  expect(await escalationsAfter(HOUR, org, crew)).toEqual({ manager: 0, admin: 0 });
});

test('with every app closed, the assignee gone, mail down and a restart, the alert and its escalation arrive', async ({
  server,
  org,
  crew,
}) => {
  const { teamId, tomas, nora } = crew;
  const { id, externalDeviceId } = await org.addSensor({ offlineAfterMinutes: 120 });
  await org.addRule({
    sensorId: id,
    teamId,
    sustainMinutes: 0,
    assignMode: 'fixed',
    fixedMemberId: tomas.id,
  });
  const gateway = await org.addGateway();
  await org.admin.create(`/members/${tomas.id}/deactivate`);
  await server.pass();
  server.mail.inbox.length = 0;

  server.mail.isDown = true;
  await gateway.create('/ingest', { externalDeviceId, value: 9.1 });
  const arrivals = [];
  for (const minute of range(1, 35)) {
    if (minute === 5 || minute === 20) await server.restart();
    server.mail.isDown = minute <= 10;
    await server.pass(MINUTE);
    arrivals.push(
      ...server.mail.inbox.splice(0).map(({ to, subject }) => [minute, ...to, subject]),
    );
  }
  expect(arrivals).toEqual([
    [11, nora.email, 'Alert: #1 Fridge air too warm: 9.1'],
    [15, nora.email, 'Unanswered: #1 Fridge air too warm: 9.1'],
    [30, org.admin.email, 'Unanswered: #1 Fridge air too warm: 9.1'],
  ]);
});
