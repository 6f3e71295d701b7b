import { HOUR } from '@domain/durations';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { bringTo, fireRule, inboxOf, move, reread, test as base } from '../../../test/crew';
import { listed, refusedFields } from '../../../test/replies';

const steps = [
  { label: 'Isolate', kind: 'tick' },
  { label: 'Door seal', kind: 'pass_fail' },
  { label: 'Air', kind: 'number', min: 0, max: 8, unit: '°C' },
  { label: 'Remarks', kind: 'text', required: false },
];

const test = base.extend({
  checklist: async ({ org }, use) =>
    use(await org.admin.create('/checklists', { name: 'Inspection', steps })),
  order: async ({ org, crew, checklist }, use) => {
    const { id: assetId } = await org.addAsset();
    await use(await crew.orderFor(crew.tomas, { assetId, checklistId: checklist.id }));
  },
});

const answer = (person, order, position, value, fields?) =>
  person.post(`/work-orders/${order.id}/answers`, {
    stepId: order.steps[position].id,
    value,
    ...fields,
  });

test('an order keeps its own copy when the list is edited and archived', async ({
  crew: { nora },
  checklist,
  order,
}) => {
  const path = `/checklists/${checklist.id}`;
  const backwards = [{ ...steps[2], min: 9 }];
  expect(await refusedFields(nora.patch(path, { steps: backwards }))).toEqual(['steps.0.max']);
  await nora.patch(path, { name: 'Quick look', steps: [steps[0]], archived: true });

  expect(await reread(nora, order)).toMatchObject({ checklistName: 'Inspection', steps });
  expect(await listed(nora, '/checklists')).toEqual([]);
  expect(await listed(nora, '/checklists?archived=true&q=QUICK')).toEqual(['Quick look']);
  const another = { title: 'Again', priority: 'low', checklistId: checklist.id };
  expect(await refusedFields(nora.post('/work-orders', another))).toEqual(['checklistId']);
});

test("a rule's orders carry its checklist", async ({ org, checklist }) => {
  const { rule, order } = await fireRule(org, { checklistId: checklist.id });
  expect(rule.checklistName).toBe('Inspection');
  expect(order.steps).toMatchObject(steps);
});

test('required steps block Complete, and record who answered and when', async ({
  crew: { tomas },
  order,
}) => {
  const complete = () => move(tomas, order, 'in_progress', 'completed');
  const deviceAt = '2027-01-07T08:59:00.000Z';
  await bringTo(tomas, order, 'in_progress');
  await answer(tomas, order, 0, true);
  await answer(tomas, order, 0, null);
  await answer(tomas, order, 1, true);
  expect((await complete()).body).toMatchObject({
    code: 'checklist_incomplete',
    message: 'Answer the required steps first: “Isolate” and 1 more.',
  });

  await answer(tomas, order, 0, true);
  await answer(tomas, order, 2, 0, { deviceAt });
  const { body } = await complete();
  expect(body.status).toBe('completed');
  expect(body.steps[2]).toMatchObject({
    answer: { value: 0, memberName: 'Tomas Rivera', at: '2027-01-07T09:00:00.000Z', deviceAt },
    followUp: null,
  });
  expect((await answer(tomas, order, 3, 'Late')).body.code).toBe('order_final');
});

test('a failed step opens one linked follow-up, however often it is sent or failed', async ({
  crew: { tomas, nora, teamId },
  order,
}) => {
  const failure = { id: randomUUID(), note: 'Split at the hinge' };
  const replies = await Promise.all([1, 2, 3].map(() => answer(tomas, order, 1, false, failure)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  await answer(tomas, order, 1, true);
  expect((await answer(tomas, order, 1, false, failure)).body.steps[1].answer.value).toBe(true);
  const { followUp } = (await answer(tomas, order, 1, false)).body.steps[1];

  expect(await listed(nora, '/work-orders', 'number')).toEqual([2, 1]);
  expect(await reread(nora, followUp)).toMatchObject({
    title: 'Failed check: Door seal',
    description: expect.stringContaining('Split at the hinge'),
    assetId: order.assetId,
    teamId,
    assigneeId: null,
    followUpOf: { id: order.id, number: 1 },
    steps: [],
  });
  expect(await inboxOf(nora)).toMatchObject([{ targetId: followUp.id }]);
});

test("an answer that waited for signal does not replace someone else's newer one", async ({
  server,
  crew: { tomas, nora },
  order,
}) => {
  const shownAfter = async (value, time) => {
    const { body } = await answer(tomas, order, 2, value, { deviceAt: `2027-01-07T${time}:00Z` });
    return body.steps[2].answer.value;
  };
  await server.pass(2 * HOUR);
  await answer(nora, order, 2, 12);
  await server.pass(2 * HOUR);
  expect(await shownAfter(4, '10:00')).toBe(12);
  expect(await shownAfter(5, '12:00')).toBe(5);
  // His own answers come in order, whatever his clock says.
  expect(await shownAfter(6, '11:30')).toBe(6);
});

test('a number fails only outside its range', async ({ crew: { tomas }, order }) => {
  expect((await answer(tomas, order, 2, 8)).body.steps[2].followUp).toBeNull();
  const { followUp } = (await answer(tomas, order, 2, -0.5)).body.steps[2];
  expect((await reread(tomas, followUp)).description).toContain(
    'It read -0.5 °C, and should be at least 0 °C.',
  );
});

test('an answer must fit its step, and come from whoever has the order', async ({
  crew: { tomas, aiko, orderFor },
  order,
}) => {
  for (const [position, value] of [false, 1, '4', true].entries()) {
    expect(await refusedFields(answer(tomas, order, position, value))).toEqual(['value']);
  }
  expect((await answer(aiko, order, 0, true)).status).toBe(403);
  const hers = { ...(await orderFor(aiko)), steps: order.steps };
  expect(await refusedFields(answer(aiko, hers, 0, true))).toEqual(['stepId']);
});

test("only a Manager changes an order's checklist, and only before it has answers", async ({
  crew: { tomas, nora },
  checklist,
  order,
}) => {
  const attach = (person, version, checklistId) =>
    person.patch(`/work-orders/${order.id}`, { version, checklistId });
  expect((await attach(tomas, 1, null)).status).toBe(403);
  expect((await attach(nora, 1, null)).body).toMatchObject({ checklistName: null, steps: [] });

  const { body } = await attach(nora, 2, checklist.id);
  expect(body.events.at(-1).changes).toEqual([
    { field: 'checklist', from: null, to: 'Inspection' },
  ]);
  await answer(tomas, body, 0, true);
  expect(await refusedFields(attach(nora, 3, null))).toEqual(['checklistId']);
});
