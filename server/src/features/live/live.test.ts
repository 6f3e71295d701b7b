import { LIVE_HEARTBEAT_INTERVAL } from '@domain/api/live';
import { HOUR, SECOND } from '@domain/durations';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { Scene } from '../../../../dev/rig/scene';
import { signIn } from '../../../../dev/rig/sign-in';
import { test } from '../../../test/crew';
import { Phone } from './phone';

async function dial(server) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  const messages = [];
  socket.on('message', data => messages.push(JSON.parse(data)));
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  const all = type => messages.filter(message => message.type === type);
  return {
    socket,
    closeCode,
    all,
    send: message => socket.send(JSON.stringify(message)),
    receives: (type, place = 0) => vi.waitUntil(() => all(type)[place], 10 * SECOND),
  };
}

async function connect(server, person, sensorIds = []) {
  const tokens = await signIn(server, person.email);
  const phone = await dial(server);
  phone.send({ type: 'hello', accessToken: tokens.accessToken });
  phone.send({ type: 'watch', sensorIds });
  await phone.receives('ready');
  return { ...phone, tokens };
}

test('a new order is hinted to its organisation, and its notification sent to the assignee', async ({
  server,
  crew,
}) => {
  const other = await Scene.create(server, 'Birch Mill');
  const [tomas, aiko, stranger] = await Promise.all(
    [crew.tomas, crew.aiko, other.admin].map(person => connect(server, person)),
  );
  const order = await crew.orderFor(crew.tomas);
  expect((await tomas.receives('notification')).notification).toMatchObject({
    targetId: order.id,
    read: false,
  });
  expect((await tomas.receives('changed')).resources).toEqual(['workOrders', 'notifications']);
  expect((await aiko.receives('changed')).resources).toEqual(['workOrders']);

  await other.addTeam();
  expect((await stranger.receives('changed')).resources).toEqual(['teams']);
  expect(aiko.all('notification')).toEqual([]);
});

test("push is addressed to the member's own phones that have it on", async ({ server, crew }) => {
  const register = (person, pushId, enabled = true) =>
    person.create('/device-registrations', { pushId, platform: 'ios', enabled });
  await register(crew.tomas, 'own');
  await register(crew.tomas, 'muted', false);
  await register(crew.tomas, 'handed-on');
  await register(crew.aiko, 'handed-on');
  const phone = await connect(server, crew.tomas);
  await crew.orderFor(crew.tomas);
  expect((await phone.receives('notification')).pushIds).toEqual(['own']);
});

test('a burst of readings reaches only their watchers, as the latest value', async ({
  server,
  org,
}) => {
  const [watched, unwatched] = [randomUUID(), randomUUID()];
  const phone = await connect(server, org.admin, [watched]);
  const stranger = await connect(server, (await Scene.create(server, 'Birch Mill')).admin, [
    watched,
  ]);
  const report = value => {
    const latest = [watched, unwatched].map(sensorId => ({ sensorId, value, recordedAt: value }));
    server.services.hints.emit('committed', org.id, [{ type: 'readings', latest }]);
  };
  report(0);
  await phone.receives('readings');
  range(1, 100).forEach(report);
  expect((await phone.receives('readings', 1)).latest).toMatchObject([
    { sensorId: watched, value: 99 },
  ]);
  expect(stranger.all('readings')).toEqual([]);
});

test('deactivation closes the connection before anything more is sent', async ({
  server,
  org,
  crew,
}) => {
  const phone = await connect(server, crew.tomas);
  await org.admin.create(`/members/${crew.tomas.id}/deactivate`);
  expect(await phone.closeCode).toBe(4403);
  expect(phone.all('changed')).toEqual([]);
});

test('a connection outlasts its access token, but not its sign-in', async ({ server, org }) => {
  const phone = await connect(server, org.admin);
  await server.pass(HOUR);
  await org.addOrder();
  await phone.receives('changed');
  await server.anonymous.create('/auth/sign-out', phone.tokens);
  await org.addOrder();
  expect(await phone.closeCode).toBe(4401);
  expect(phone.all('changed')).toHaveLength(1);
});

test('the heartbeat closes a signed-out phone even when nothing else happens', async ({
  server,
  org,
  onTestFinished,
}) => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  await server.restart();
  const [staying, leaving] = [await connect(server, org.admin), await connect(server, org.admin)];
  await server.anonymous.create('/auth/sign-out', leaving.tokens);
  vi.advanceTimersByTime(LIVE_HEARTBEAT_INTERVAL);
  expect(await leaving.closeCode).toBe(4401);
  await staying.receives('heartbeat');
});

test('a bad first message closes the connection with its reason', async ({ server, org }) => {
  const { accessToken } = await signIn(server, org.admin.email);
  for (const [message, code] of [
    [{ type: 'hello', accessToken: 'wrong' }, 4401],
    [{ type: 'hello', accessToken, organizationId: randomUUID() }, 4403],
    [{ type: 'watch', sensorIds: [] }, 4422],
    ['hello', 4422],
  ]) {
    const phone = await dial(server);
    phone.send(message);
    expect(await phone.closeCode).toBe(code);
  }
});

test('a phone that stops reading is cut off instead of being buffered for', async ({
  onTestFinished,
}) => {
  const listener = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(listener, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${listener.address().port}`);
  onTestFinished(() => {
    client.terminate();
    listener.close();
  });
  const [[socket]] = await Promise.all([once(listener, 'connection'), once(client, 'open')]);
  client.pause();

  const phone = new Phone(socket, randomUUID(), randomUUID());
  while (socket.readyState === WebSocket.OPEN) {
    expect(socket.bufferedAmount).toBeLessThan(400_000);
    phone.send({ type: 'changed', resources: ['x'.repeat(100_000)] });
  }
});

test('a request that offers an HTTP/2 upgrade keeps its body', async ({ server }) => {
  const sending = request(`${server.url}/auth/email/start`, {
    method: 'POST',
    headers: { connection: 'Upgrade', upgrade: 'h2c', 'content-type': 'application/json' },
  }).end(JSON.stringify({ email: 'nora@alderquay.example' }));
  const [reply] = await once(sending, 'response');
  expect(reply.resume().statusCode).toBe(202);
});
