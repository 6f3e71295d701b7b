import { DAY, SECOND } from '@domain/durations';
import { countBy, kebabCase, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../server/test/fixtures';
import { clientOf } from '../rig/sign-in';
import { requestsFor, urlOf } from './bad-requests';
import { badBodies } from './bad-values';
import { setUpColdStore } from './cold-store';
import { draw, patiently, report, sized } from './form';

/** Creates come first and removals last, so that the routes between have something to act on. */
function operationsOf({ paths }) {
  const operations = Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      template,
      method: method.toUpperCase(),
    })),
  );
  return sortBy(operations, [
    ({ method }) => method === 'DELETE',
    ({ template }) => template.includes('{'),
  ]);
}

/** The ids in every list, apart from those whose loss would end the test's own access. */
async function gatherIds(operations, send, spared) {
  const ids = {};
  for (const { method, template } of operations) {
    if (method !== 'GET' || template.includes('{') || template === '/openapi.json') continue;
    const { items = [] } = (await send(template, 'GET', template)).body;
    const usable = items.map(({ id }) => id).filter(id => !spared.includes(id));
    if (usable.length > 0) ids[template] = usable;
  }
  return ids;
}

const knownValues =
  (ids, template, now) =>
  (field, { format, pattern }) => {
    if (format === 'uuid') {
      const noun = kebabCase(field).split('-').at(-2);
      const list = Object.keys(ids).find(path =>
        noun ? path.endsWith(`${noun}s`) : template.startsWith(path),
      );
      return ids[list ?? '/members'];
    }
    if (format === 'date-time')
      return [new Date(now - DAY).toISOString(), new Date(now).toISOString()];
    if (field === 'email') return [`person-${now}@plant.example`];
    if (field === 'timeZone') return ['Europe/Dublin'];
    if (field === 'externalDeviceId') return ['probe-0', `probe-${now}`];
    return pattern ? ['20', '12345678'] : ['temperature', `text ${now % 1e9}`];
  };

test(
  'no route in the OpenAPI document answers a malformed request with 500',
  patiently,
  async ({ server }) => {
    const { org, gateway } = await setUpColdStore(server, { sensors: 2, technicians: 2 });
    const admin = clientOf(server, org.admin.email, org.id);
    const { clock } = server;
    await gateway.create(
      '/ingest',
      [clock.now() - DAY, clock.now()].map(recordedAt => ({
        externalDeviceId: 'probe-0',
        value: 9,
        recordedAt,
      })),
    );

    const replies = [];
    async function send(template, method, url, [type, content] = []) {
      // Time has to pass, or the limit on sign-in calls would answer for their routes.
      clock.advance(SECOND);
      const headers = content === undefined ? {} : { 'content-type': type };
      let reply = await admin.send(method, url, content, headers);
      if (reply.status === 401) reply = await gateway.send(method, url, content, headers);
      replies.push({
        route: `${method} ${template}`,
        status: reply.status,
        sent: `${url} ${content ?? ''}`.slice(0, 400),
      });
      return reply;
    }

    const operations = operationsOf((await admin.get('/openapi.json')).body);
    const gather = () => gatherIds(operations, send, [org.admin.id, gateway.id]);
    let ids = await gather();
    for (const operation of operations) {
      const { template, method } = operation;
      const sources = requestsFor(
        operation,
        knownValues({ ...ids, '/organizations': [org.id] }, template, clock.now()),
      );
      const requests = draw(fc.tuple(...sources), sized(1, 50)).flat();
      for (const parts of requests) {
        await send(template, method, urlOf(template, parts), [
          'application/json',
          JSON.stringify(parts.body),
        ]);
      }
      if (method === 'GET' || method === 'HEAD') continue;
      for (const body of badBodies)
        await send(template, method, urlOf(template, requests[0]), body);
      if (!template.includes('{')) ids = { ...ids, ...(await gather()) };
    }
    // Whatever was let in must not break a timer or a list afterwards.
    await server.pass(DAY);
    await gather();

    expect(replies.filter(({ status }) => status >= 500).slice(0, 20)).toEqual([]);
    const accepting = new Set(
      replies.filter(({ status }) => status < 300).map(({ route }) => route),
    );
    expect(accepting.size).toBeGreaterThan(operations.length / 2);
    report({
      routes: operations.length,
      neverAccepted: operations
        .map(({ method, template }) => `${method} ${template}`)
        .filter(route => !accepting.has(route)),
      statuses: countBy(replies, ({ status }) => status),
    });
  },
);
