import { expect } from 'vitest';
import { Scene } from '../../../dev/rig/scene';
import { clientOf } from '../../../dev/rig/sign-in';
import { test } from '../../test/fixtures';
import { collectionOfField, furnish, routesByAccess, validBodies } from '../../test/route-table';

const { gateway, account, technician, manager, admin } = routesByAccess;
const memberRoutes = [...technician, ...manager, ...admin];

function call(client, route, ids, { body = validBodies(ids)[route]?.[0] ?? {}, query = '' } = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/([\w-]+)\/\{(\w+)\}/g, (_, collection, parameter) => {
    const id = ids[collectionOfField[parameter] ?? collection];
    expect(id, `an id for ${route}`).toBeDefined();
    return `${collection}/${id}`;
  });
  return client.send(method, path + query, ['GET', 'DELETE'].includes(method) ? undefined : body);
}

async function expectStatus(status, client, routes, ids) {
  for (const route of routes) {
    expect.soft((await call(client, route, ids)).status, route).toBe(status);
  }
}

async function servedRoutes(server) {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      route: `${method.toUpperCase()} ${path}`,
      operation,
    })),
  );
}

async function neighbours(server, org) {
  const theirs = await furnish(await Scene.create(server, 'Mill Lane'));
  return { ours: (await furnish(org)).ids, theirs: theirs.ids };
}

test('the route table has every route, and a body for each that refers to a record', async ({
  server,
}) => {
  const served = await servedRoutes(server);
  expect(served.map(({ route }) => route).sort()).toEqual(
    Object.values(routesByAccess).flat().sort(),
  );

  const refersToRecord = new RegExp(`"(${Object.keys(collectionOfField).join('|')})"`);
  for (const { route, operation } of served) {
    if (refersToRecord.test(JSON.stringify(operation.requestBody))) {
      expect.soft(validBodies({})[route], route).toBeDefined();
    }
  }
});

test('each route takes only its own kind of credential', async ({ server, org }) => {
  const { ids, gateway: keyHolder } = await furnish(org);
  await expectStatus(401, server.anonymous, [...gateway, ...account, ...memberRoutes], ids);
  await expectStatus(401, keyHolder, [...account, ...memberRoutes], ids);
  await expectStatus(401, org.admin, gateway, ids);
});

test('outsiders, invitees and deactivated members reach nothing', async ({ server, org }) => {
  const { ids, technician: leaver } = await furnish(org);
  await org.admin.create(`/members/${leaver.id}/deactivate`);
  const { admin: outsider } = await Scene.create(server, 'Mill Lane');

  for (const email of [outsider.email, 'bea@invited.example', leaver.email]) {
    await expectStatus(403, clientOf(server, email, org.id), memberRoutes, ids);
  }
});

test.for([
  ['technician', technician, [...manager, ...admin]],
  ['manager', [...technician, ...manager], admin],
  ['admin', memberRoutes, []],
])('the %s role reaches its routes and no others', async ([role, allowed, refused], { org }) => {
  const { ids, technician: assignee } = await furnish(org);
  const member = role === 'technician' ? assignee : await org.addMember(role);

  await expectStatus(403, member, refused, ids);
  for (const route of allowed) {
    expect.soft((await call(member, route, ids)).status, route).not.toBeOneOf([401, 403, 404, 500]);
  }
});

test("another organisation's id in a path is not found", async ({ server, org }) => {
  const { ours, theirs } = await neighbours(server, org);
  for (const route of [...account, ...memberRoutes].filter(name => name.includes('{'))) {
    const reply = await call(org.admin, route, theirs, { body: validBodies(ours)[route]?.[0] });
    expect.soft(reply.status, route).toBe(404);
  }
});

test("another organisation's id in a body is refused at its field", async ({ server, org }) => {
  const { ours, theirs } = await neighbours(server, org);
  for (const [route, bodies] of Object.entries(validBodies(ours))) {
    for (const [index, body] of bodies.entries()) {
      for (const field of Object.keys(collectionOfField).filter(name => body[name])) {
        const foreign = { ...body, [field]: validBodies(theirs)[route][index][field] };
        const reply = await call(org.admin, route, ours, { body: foreign });
        expect
          .soft(reply, `${route} ${field}`)
          .toMatchObject({ status: 422, body: { fields: { [field]: expect.any(String) } } });
      }
      expect.soft((await call(org.admin, route, ours, { body })).status, route).toBeLessThan(300);
    }
  }
});

test("no list shows another organisation's records, even when filtered by them", async ({
  server,
  org,
}) => {
  const { ours, theirs } = await neighbours(server, org);
  const anyOfTheirs = new RegExp(Object.values(theirs).join('|'));

  for (const { route, operation } of await servedRoutes(server)) {
    if (!route.startsWith('GET') || !memberRoutes.includes(route)) continue;
    const filters = (operation.parameters ?? []).filter(({ name }) => name in collectionOfField);
    for (const query of [
      '',
      ...filters.map(({ name }) => `?${name}=${theirs[collectionOfField[name]]}`),
    ]) {
      const { body } = await call(org.admin, route, ours, { query });
      expect.soft(JSON.stringify(body), route + query).not.toMatch(anyOfTheirs);
    }
  }
});

test('no phone or proxy may keep a reply', async ({ server, org }) => {
  const replies = [
    await org.admin.get('/me'),
    await server.anonymous.get('/me'),
    await server.anonymous.send('POST', '/auth/email/start', { email: org.admin.email }),
  ];
  for (const { headers } of replies) expect(headers.get('cache-control')).toBe('no-store');
});
