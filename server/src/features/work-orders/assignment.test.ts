import { countBy, range } from 'es-toolkit';
import { expect } from 'vitest';
import { bringTo, inboxOf, postEvent, reread, test } from '../../../test/crew';
import { changeOrganization } from '../../platform/scope';
import { dealOrders } from './choose-assignee';
import { openWorkOrders } from './open-work-order';

const assign = (person, order, assignee, fields?) =>
  postEvent(person, order, {
    type: 'assigned',
    teamId: order.teamId,
    assigneeId: assignee?.id ?? null,
    ...fields,
  });

/** Opens orders in one transaction, as a storm of firings does, and names their assignees. */
const deal = (org, policy, count) =>
  changeOrganization(org.server.services, org.id, async change => {
    const choose = dealOrders(change);
    const openings = [];
    for (const place of range(count)) {
      const { assigneeId, rrCursor } = await choose({ rrCursor: 0, ...policy });
      policy.rrCursor = rrCursor;
      const opening = { title: `Job ${place}`, priority: 'low', source: 'sensor' };
      openings.push({ ...opening, teamId: policy.teamId, assigneeId });
    }
    const orders = await openWorkOrders(change, openings);
    return orders.map(order => order.assigneeName?.split(' ')[0] ?? 'nobody');
  });

test('of two who take an order at once, one gets it and the other a conflict', async ({ crew }) => {
  for (const [rivals, fields] of [
    [[crew.tomas, crew.aiko], {}],
    [[crew.tomas, crew.nora], { fromAssigneeId: null }],
  ]) {
    const order = await crew.orderFor(null);
    const replies = await Promise.all(rivals.map(rival => assign(rival, order, rival, fields)));
    const statuses = replies.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([201, 409]);
    expect(replies[statuses.indexOf(409)].body.current.assigneeId).toBe(
      rivals[statuses.indexOf(201)].id,
    );
  }
});

test("a technician takes only their own team's order, and only for themselves", async ({
  org,
  crew,
}) => {
  const outsider = await org.addMember('technician');
  const order = await crew.orderFor(null);
  expect((await assign(outsider, order, outsider)).status).toBe(403);
  expect((await assign(crew.tomas, order, crew.aiko)).status).toBe(403);
});

test('a technician reassigns their own order within its team, and a Manager anywhere', async ({
  org,
  crew,
}) => {
  const { tomas, aiko, nora } = crew;
  const elsewhere = { teamId: (await org.addTeam()).id };
  const order = await crew.orderFor(tomas);
  expect((await assign(tomas, order, null, elsewhere)).status).toBe(403);
  const moved = { ...elsewhere, assigneeId: null, version: order.version };
  expect((await tomas.patch(`/work-orders/${order.id}`, moved)).status).toBe(403);
  expect((await assign(aiko, order, nora)).status).toBe(403);
  expect((await assign(tomas, order, aiko)).body.assigneeId).toBe(aiko.id);
  expect((await assign(nora, order, null, elsewhere)).body).toMatchObject(elsewhere);
});

test('the least loaded member is chosen, counting live orders in every team', async ({
  org,
  crew,
}) => {
  const { teamId, tomas, aiko } = crew;
  const other = await org.addTeam();
  await org.admin.create(`/teams/${other.id}/members`, { memberId: tomas.id });
  await org.addOrder({ teamId: other.id, assigneeId: tomas.id });
  await bringTo(aiko, await crew.orderFor(aiko), 'completed');
  const policy = { teamId, assignMode: 'least_open' };
  expect(await deal(org, policy, 2)).toEqual(['Aiko', 'Nora']);
  expect(countBy(await deal(org, policy, 30), name => name)).toEqual({
    Tomas: 10,
    Aiko: 10,
    Nora: 10,
  });
});

test('the round skips nobody when a member leaves, and a new one goes last', async ({
  org,
  crew,
}) => {
  const { teamId, aiko } = crew;
  const policy = { teamId, assignMode: 'round_robin' };
  expect(await deal(org, policy, 2)).toEqual(['Tomas', 'Aiko']);
  await org.admin.delete(`/teams/${teamId}/members/${aiko.id}`);
  await org.addMember('technician', { name: 'Emil Kovac', teamIds: [teamId] });
  expect(await deal(org, policy, 3)).toEqual(['Nora', 'Emil', 'Tomas']);
  await org.admin.create(`/members/${crew.nora.id}/deactivate`);
  expect(await deal(org, policy, 2)).toEqual(['Emil', 'Tomas']);
});

test("with its fixed member gone an order is the team's, and its Managers hear", async ({
  org,
  crew,
}) => {
  const policy = { teamId: crew.teamId, assignMode: 'fixed', fixedMemberId: crew.aiko.id };
  expect(await deal(org, policy, 1)).toEqual(['Aiko']);
  await org.admin.create(`/members/${crew.aiko.id}/deactivate`);
  expect(await deal(org, policy, 1)).toEqual(['nobody']);
  expect((await inboxOf(crew.nora))[0].title).toBe('#2 needs an assignee');
});

test("a deactivated member's live orders return to the team with one notification", async ({
  org,
  crew,
}) => {
  const { tomas, nora, teamId, orderFor } = crew;
  const live = [await orderFor(tomas), await bringTo(tomas, await orderFor(tomas), 'on_hold')];
  const done = await bringTo(tomas, await orderFor(tomas), 'completed');
  expect((await nora.get(`/members/${tomas.id}`)).body.openOrderCount).toBe(2);
  await org.admin.create(`/members/${tomas.id}/deactivate`);
  await org.admin.create(`/members/${tomas.id}/deactivate`);
  for (const order of live) {
    const after = await reread(nora, order);
    expect(after).toMatchObject({ teamId, assigneeId: null, status: order.status });
    expect(after.events.at(-1)).toMatchObject({
      type: 'assigned',
      assigneeId: null,
      actorId: org.admin.id,
      actorName: 'Helen Osei',
    });
    expect(after.events[1].assigneeName).toBe('Tomas Rivera');
  }
  const history = await reread(nora, done);
  expect([history.assigneeName, history.events.at(-1).actorName]).toEqual([tomas.name, tomas.name]);
  expect(await inboxOf(nora)).toMatchObject([
    { title: '2 orders need an assignee', targetId: teamId },
  ]);
});
