import { expect } from 'vitest';
import { bringTo, fireRule, test } from '../../test/crew';

test.for([undefined, 'application/json', 'application/x-www-form-urlencoded'])(
  'a call that needs no body works without one, under the content type %s',
  async (type, { org }) => {
    const { rule, order } = await fireRule(org);
    const gateway = await org.addGateway();
    const statusOf = async (method, path) =>
      (await org.admin.send(method, path, undefined, type && { 'content-type': type })).status;

    expect(await statusOf('POST', `/workflow-rules/${rule.id}/test`)).toBe(200);
    expect(await statusOf('POST', `/alerts/${order.alert.id}/acknowledge`)).toBe(200);
    expect(await statusOf('DELETE', `/ingest-keys/${gateway.id}`)).toBe(204);
    expect(await statusOf('POST', '/teams')).toBe(422);
  },
);

test('a listed order has its words and the id of its reading', async ({ org }) => {
  const { sensor, order } = await fireRule(org);
  await bringTo(org.admin, order, 'completed');
  const [reading] = (await org.admin.get(`/sensors/${sensor.id}/readings`)).body.items;

  expect(order.readingId).toBe(reading.id);
  expect((await org.admin.get('/work-orders')).body.items).toMatchObject([
    {
      description: 'Fridge air went above 8 °C on 7 Jan 2027, 09:00 (UTC) and reached 9.1 °C.',
      resolutionNote: 'A note',
      cancelReason: null,
      readingId: reading.id,
    },
  ]);
});

test("a member's teams give their place in the round", async ({ org, crew }) => {
  const { teamId } = crew;
  const zoe = { email: 'zoe@quay.example', role: 'technician', teamIds: [teamId] };
  await org.admin.create('/members', zoe);
  const { items } = (await org.admin.get(`/members?teamId=${teamId}`)).body;
  expect(items.map(({ displayName, teams }) => [displayName, teams[0].roundRobinOrder])).toEqual([
    ['Aiko Mori', 2],
    ['Nora Lind', 3],
    ['Tomas Rivera', 1],
    ['zoe', null],
  ]);
});

test('a blank filter is no filter', async ({ org }) => {
  const { sensor } = await fireRule(org);
  for (const path of [`/sensors/${sensor.id}/readings?since=`, '/work-orders?status=&cursor=']) {
    expect((await org.admin.get(path)).body.items).toHaveLength(1);
  }
});
