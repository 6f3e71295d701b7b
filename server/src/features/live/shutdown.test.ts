import { once } from 'node:events';
import { connect } from 'node:net';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

test('a phone that connects during a shutdown does not hold it up', async ({ server }) => {
  const { server: http } = server.api;
  const phone = connect(new URL(server.url).port, '127.0.0.1').resume();
  phone.write('GET /live HTTP/1.1\r\nHost: quay.example\r\n');
  const [socket] = await once(http, 'connection');
  await expect.poll(() => socket.bytesRead).toBeGreaterThan(0);

  const restarting = server.restart();
  await expect.poll(() => http.listening).toBe(false);
  phone.write('Connection: Upgrade\r\nUpgrade: websocket\r\n\r\n');
  await Promise.all([restarting, once(phone, 'close')]);
  expect((await server.anonymous.get('/health')).status).toBe(200);
});
