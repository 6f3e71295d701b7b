import { MINUTE } from '@domain/durations';
import { orderStatuses } from '@domain/vocabulary';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { bringTo, inboxOf, move, postEvent, reread, test } from '../../../test/crew';

// Columns: to open, in_progress, on_hold, completed, cancelled.
const answers = reopen => ({
  open: [422, 201, 422, 422, 201],
  in_progress: [422, 422, 201, 201, 201],
  on_hold: [422, 201, 422, 422, 201],
  completed: [reopen, 422, 422, 422, 422],
  cancelled: [reopen, 422, 422, 422, 422],
});
const allForbidden = Object.fromEntries(orderStatuses.map(from => [from, Array(5).fill(403)]));

test.for([
  ['an Admin', 'admin', answers(201)],
  ['a Manager', 'nora', answers(403)],
  ['the assignee', 'tomas', answers(403)],
  ['another technician', 'aiko', allForbidden],
])('all 25 status pairs answer %s by the rules', async ([, who, expected], { org, crew }) => {
  const actual = {};
  for (const from of orderStatuses) {
    actual[from] = [];
    let order;
    for (const to of orderStatuses) {
      if (order?.status !== from) {
        order = await bringTo(org.admin, await crew.orderFor(crew.tomas), from);
      }
      const reply = await move(crew[who] ?? org.admin, order, from, to);
      actual[from].push(reply.status);
      order = await reread(org.admin, order);
      expect(order.status).toBe(reply.status === 201 ? to : from);
    }
  }
  expect(actual).toEqual(expected);
});

test('completing needs a note and cancelling a reason', async ({ crew: { tomas, orderFor } }) => {
  const order = await bringTo(tomas, await orderFor(tomas), 'in_progress');
  for (const to of ['completed', 'cancelled']) {
    for (const text of [undefined, null, ' \n ', 'x'.repeat(4001)]) {
      const reply = await move(tomas, order, 'in_progress', to, { text });
      expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, ['text']]);
    }
  }
});

test('reopening clears the ending, and the timeline keeps it', async ({ org, crew }) => {
  const cleared = { status: 'open', resolutionNote: null, cancelReason: null, completedAt: null };
  for (const ending of [
    { status: 'completed', resolutionNote: 'A note', completedAt: '2027-01-07T09:00:00.000Z' },
    { status: 'cancelled', cancelReason: 'A note' },
  ]) {
    const order = await bringTo(crew.tomas, await crew.orderFor(crew.tomas), ending.status);
    expect(order).toMatchObject({ ...cleared, ...ending });
    const { body } = await move(org.admin, order, ending.status, 'open', { text: undefined });
    expect(body).toMatchObject(cleared);
    expect(body.events.slice(-2)).toMatchObject([
      { toStatus: ending.status, text: 'A note', actorName: 'Tomas Rivera' },
      { fromStatus: ending.status, toStatus: 'open', text: null },
    ]);
  }
});

test('a reopened order goes back to its team if the assignee has gone', async ({ org, crew }) => {
  const order = await bringTo(crew.tomas, await crew.orderFor(crew.tomas), 'completed');
  await org.admin.create(`/members/${crew.tomas.id}/deactivate`);
  const { body } = await move(org.admin, order, 'completed', 'open');
  expect(body).toMatchObject({ status: 'open', teamId: crew.teamId, assigneeId: null });
  expect(await inboxOf(crew.nora)).toMatchObject([{ title: '#1 needs an assignee' }]);
});

test('a reopened order goes to the Managers if its team is archived', async ({ org, crew }) => {
  const order = await bringTo(crew.tomas, await crew.orderFor(crew.tomas), 'completed');
  await org.admin.patch(`/teams/${crew.teamId}`, { archived: true });
  const { body } = await move(org.admin, order, 'completed', 'open');
  expect(body).toMatchObject({ status: 'open', teamId: null, assigneeId: null });
  expect(await inboxOf(crew.nora)).toMatchObject([{ title: '#1 needs an assignee' }]);
});

test('a replayed event changes nothing, even after the order has moved on', async ({
  org,
  crew,
}) => {
  const { tomas, aiko, teamId } = crew;
  const order = await crew.orderFor(tomas);
  const events = [
    { type: 'status', fromStatus: 'open', fromAssigneeId: tomas.id, toStatus: 'in_progress' },
    { type: 'comment', text: 'Fan has seized' },
    { type: 'assigned', teamId, assigneeId: aiko.id },
  ].map(event => ({ ...event, id: randomUUID() }));
  const statuses = [];
  for (const event of [...events, ...events]) {
    statuses.push((await postEvent(tomas, order, event)).status);
  }
  expect(statuses).toEqual([201, 201, 201, 200, 200, 200]);
  expect((await reread(tomas, order)).events.slice(2)).toMatchObject(
    events.map(({ id }) => ({ id })),
  );
  expect((await inboxOf(org.admin)).filter(({ targetId }) => targetId === order.id)).toHaveLength(
    2,
  );
  expect(await inboxOf(aiko)).toHaveLength(1);
});

test("the id of another order's event is no replay", async ({ org }) => {
  const comment = { id: randomUUID(), type: 'comment', text: 'Hello' };
  await postEvent(org.admin, await org.addOrder(), comment);
  const reply = await postEvent(org.admin, await org.addOrder(), comment);
  expect(reply.body.fields).toEqual({ id: 'Already in use' });
});

test('a move made from an older status is a conflict that carries the order', async ({ crew }) => {
  const order = await bringTo(crew.nora, await crew.orderFor(crew.tomas), 'cancelled');
  const reply = await move(crew.tomas, order, 'open', 'in_progress');
  expect(reply.status).toBe(409);
  expect(reply.body).toEqual({
    code: 'conflict',
    message: 'Changed by someone else',
    current: await reread(crew.tomas, order),
  });
});

test('someone whose order was reassigned meets a conflict before a lack of rights', async ({
  crew,
}) => {
  const { tomas, aiko, nora, teamId } = crew;
  const order = await crew.orderFor(tomas);
  await postEvent(nora, order, { type: 'assigned', teamId, assigneeId: aiko.id });
  const reply = await move(tomas, order, 'open', 'in_progress', { fromAssigneeId: tomas.id });
  expect(reply).toMatchObject({ status: 409, body: { current: { assigneeName: 'Aiko Mori' } } });
});

test("the server's time orders the timeline, and the phone's is kept", async ({ server, org }) => {
  const order = await org.addOrder();
  await server.pass(MINUTE);
  await move(org.admin, order, 'open', 'in_progress', { deviceAt: '2027-01-07T08:30:00+01:00' });
  expect((await reread(org.admin, order)).events).toMatchObject([
    { type: 'created', at: '2027-01-07T09:00:00.000Z', deviceAt: null },
    { type: 'status', at: '2027-01-07T09:01:00.000Z', deviceAt: '2027-01-07T07:30:00.000Z' },
  ]);
});
