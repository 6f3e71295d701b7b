import { SECOND } from '@domain/durations';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { inboxOf, test as base } from '../../../test/crew';

const test = base.extend({
  /** Five of Tomas's, a second apart, newest first. */
  five: async ({ server, crew }, use) => {
    for (const place of range(5)) {
      await crew.orderFor(crew.tomas, { title: `Job ${place + 1}` });
      server.clock.advance(SECOND);
    }
    await use(await inboxOf(crew.tomas));
  },
});

const idsOf = notifications => notifications.map(({ id }) => id);
const change = async (person, action, selection) =>
  (await person.patch('/notifications', { action, ...selection })).body;

test('notifications come newest first, in pages that carry the counts', async ({
  crew: { tomas },
  five,
}) => {
  expect(five[0]).toMatchObject({
    kind: 'assigned',
    title: '#5 is now yours',
    body: 'Helen Osei handed you the order “Job 5”.',
    targetType: 'work_order',
    read: false,
  });
  const { nextCursor } = (await tomas.get('/notifications?limit=3')).body;
  expect((await tomas.get(`/notifications?cursor=${nextCursor}`)).body).toEqual({
    items: five.slice(3),
    nextCursor: null,
    total: 5,
    unread: 5,
  });
});

test('marking three read lowers the unread count by three, and can be undone', async ({
  crew: { tomas },
  five,
}) => {
  const ids = idsOf(five);
  expect(await change(tomas, 'read', { ids: ids.slice(0, 3) })).toEqual({ total: 5, unread: 2 });
  expect(await change(tomas, 'unread', { ids: [ids[2]] })).toEqual({ total: 5, unread: 3 });
  expect(idsOf((await tomas.get('/notifications?unread=true')).body.items)).toEqual(ids.slice(2));
});

test("a delete lasts, can be repeated, and never reaches another member's", async ({
  server,
  crew,
  five,
}) => {
  const ids = idsOf(five);
  await change(crew.aiko, 'deleted', { ids });
  await change(crew.aiko, 'read', { upTo: five[0].createdAt });
  await change(crew.tomas, 'deleted', { ids: ids.slice(0, 2) });
  await server.restart();
  expect(await inboxOf(crew.tomas)).toEqual(five.slice(2));
  expect(await change(crew.tomas, 'deleted', { ids: ids.slice(0, 2) })).toEqual({
    total: 3,
    unread: 3,
  });
});

test('select all spares what is newer, unticked or outside the filter', async ({
  crew: { tomas },
  five,
}) => {
  const [newer, newestSeen, unticked, read] = five;
  await change(tomas, 'read', { ids: [read.id] });
  await change(tomas, 'deleted', {
    upTo: newestSeen.createdAt,
    exceptIds: [unticked.id],
    onlyUnread: true,
  });
  expect(idsOf(await inboxOf(tomas))).toEqual(idsOf([newer, unticked, read]));
});

test('a change that selects nothing never means everything', async ({ crew: { tomas }, five }) => {
  expect((await change(tomas, 'deleted', {})).fields).toEqual({ ids: 'Give either ids or upTo' });
  await change(tomas, 'deleted', { ids: [] });
  expect(await inboxOf(tomas)).toEqual(five);
});

test('a push id belongs to the member who registered it last', async ({ server, crew }) => {
  const device = { pushId: 'phone-1', platform: 'android', enabled: true };
  await crew.tomas.create('/device-registrations', device);
  await crew.aiko.create('/device-registrations', { ...device, enabled: false });
  const stored = await server.services.store.read
    .selectFrom('deviceRegistrations')
    .selectAll()
    .execute();
  expect(stored).toEqual([{ ...device, memberId: crew.aiko.id, enabled: 0 }]);
});
