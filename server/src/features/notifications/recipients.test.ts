import { HOUR } from '@domain/durations';
import { mapValues } from 'es-toolkit';
import { expect } from 'vitest';
import { fireRule, inboxOf, move, postEvent, test } from '../../../test/crew';

/** The kinds of notification that each person gets from an action. Those who get none are left out. */
async function whoHears(people, action) {
  const clear = { action: 'deleted', upTo: '2030-01-01T00:00:00Z' };
  await Promise.all(Object.values(people).map(person => person.patch('/notifications', clear)));
  await action();
  const heard = {};
  for (const [name, person] of Object.entries(people)) {
    const kinds = (await inboxOf(person)).map(({ kind }) => kind);
    if (kinds.length > 0) heard[name] = kinds.join();
  }
  return heard;
}

const everyone = (org, { tomas, aiko, nora }) => ({ helen: org.admin, tomas, aiko, nora });
const orderMails = (server, person) =>
  server.mail.sentTo(person.email).filter(({ subject }) => subject.includes('#'));
const comment = { type: 'comment', text: 'Check the fan' };

test('an assignment tells the new and the previous assignee, but never the actor', async ({
  org,
  crew,
}) => {
  const { tomas, aiko, nora, teamId } = crew;
  const order = await crew.orderFor(tomas);
  const assign = (actor, assigneeId) =>
    whoHears(everyone(org, crew), () =>
      postEvent(actor, order, { type: 'assigned', teamId, assigneeId }),
    );
  expect(await assign(nora, aiko.id)).toEqual({ tomas: 'assigned', aiko: 'assigned' });
  expect(await assign(aiko, tomas.id)).toEqual({ tomas: 'assigned' });
  expect(await assign(tomas, null)).toEqual({ nora: 'assigned' });
  expect(await assign(aiko, aiko.id)).toEqual({});
});

test('a move or a comment tells the assignee and the creator, once each', async ({ org, crew }) => {
  const { tomas, aiko, nora, teamId } = crew;
  const hear = action => whoHears(everyone(org, crew), action);
  const order = await crew.orderFor(tomas);
  expect(await hear(() => postEvent(aiko, order, comment))).toEqual({
    helen: 'comment',
    tomas: 'comment',
  });
  expect(await hear(() => move(tomas, order, 'open', 'in_progress'))).toEqual({ helen: 'status' });
  const own = await nora.create('/work-orders', {
    title: 'Mine',
    priority: 'low',
    teamId,
    assigneeId: nora.id,
  });
  expect(await hear(() => postEvent(aiko, own, comment))).toEqual({ nora: 'comment' });
});

test("a sensor order's news goes to its team's Managers, else all Managers, else the Admins", async ({
  org,
  crew,
}) => {
  const { tomas, nora, teamId } = crew;
  const { helen, aiko } = everyone(org, crew);
  const sam = await org.addMember('manager');
  let order;
  const fire = async () => ({ order } = await fireRule(org, { teamId }));
  const write = () => postEvent(tomas, order, comment);
  expect(await whoHears({ helen, tomas, aiko, nora, sam }, fire)).toEqual({
    tomas: 'assigned',
    nora: 'alert',
  });
  expect(await whoHears({ helen, tomas, aiko, nora, sam }, write)).toEqual({ nora: 'comment' });

  await helen.create(`/members/${nora.id}/deactivate`);
  expect(await whoHears({ helen, sam }, write)).toEqual({ sam: 'comment' });
  await helen.create(`/members/${sam.id}/deactivate`);
  expect(await whoHears({ helen }, write)).toEqual({ helen: 'comment' });
});

test('a deactivated creator is told nothing', async ({ org, crew: { nora } }) => {
  const order = await nora.create('/work-orders', { title: 'Hers', priority: 'low' });
  await org.admin.create(`/members/${nora.id}/deactivate`);
  await postEvent(org.admin, order, comment);
  await org.admin.create(`/members/${nora.id}/reactivate`);
  expect(await inboxOf(nora)).toEqual([]);
});

test('high and urgent assignments are mailed too, with the title as text and a link', async ({
  server,
  org,
  crew,
}) => {
  const { tomas, orderFor } = crew;
  const siteId = (await org.addSite({ timeZone: 'Europe/Oslo' })).id;
  const fields = { title: '<b>Pump</b>', siteId, dueAt: '2027-01-07T12:00:00Z' };
  let order;
  for (const priority of ['low', 'medium', 'high', 'urgent'])
    order = await orderFor(tomas, { ...fields, priority });
  await postEvent(org.admin, order, comment);
  await server.pass();
  const mails = orderMails(server, tomas);
  expect(mails.map(({ subject }) => subject)).toEqual([
    'Assigned to you: #3 <b>Pump</b>',
    'Assigned to you: #4 <b>Pump</b>',
  ]);
  expect(mails[1].text).toContain(`${server.url}/open/work-orders/${order.id}`);
  expect(mails[1].text).toContain('7 Jan 2027, 13:00 (Europe/Oslo)');
  expect(mails[1].html).toContain('&lt;b&gt;Pump');
});

test('orders that go back to their team together are mailed if any is pressing', async ({
  server,
  org,
  crew,
}) => {
  const { tomas, aiko, nora, orderFor } = crew;
  for (const member of [aiko, aiko, tomas]) await orderFor(member, { priority: 'low' });
  await orderFor(tomas, { priority: 'urgent', title: 'Vaccine fridge' });
  for (const { id } of [aiko, tomas]) await org.admin.create(`/members/${id}/deactivate`);
  await server.pass();
  const mails = server.mail.sentTo(nora.email).filter(({ subject }) => subject.includes('need'));
  expect(mails).toMatchObject([
    {
      subject: '2 orders need an assignee',
      text: expect.stringContaining('Urgent: #4 Vaccine fridge'),
    },
  ]);
});

test('the mail about a site gone silent links to the alerts', async ({ server, org }) => {
  const gateway = await org.addGateway();
  const sensors = [await org.addSensor(), await org.addSensor()];
  await gateway.create(
    '/ingest',
    sensors.map(({ externalDeviceId }) => ({ externalDeviceId, value: 4 })),
  );
  await server.pass(HOUR);
  const [path] = /\/open\/alerts\/\S+/.exec(server.mail.sentTo(org.admin.email).at(-1).text);
  expect((await server.anonymous.get(path)).body).toContain('wrenchline://alerts/');
});

test('a member who switched alert mails off is notified in the app alone', async ({
  server,
  org,
  crew,
}) => {
  const { tomas, nora, teamId } = crew;
  await nora.patch('/me', { alertMail: false });
  await fireRule(org, { teamId, priority: 'low' });
  await server.pass();
  expect(mapValues({ tomas, nora }, person => orderMails(server, person).length)).toEqual({
    tomas: 1,
    nora: 0,
  });
  expect(await inboxOf(nora)).toMatchObject([{ kind: 'alert' }]);
});
