import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

test("a record's page hands over to the app, and is the same whether or not the record exists", async ({
  server,
  org,
}) => {
  const records = { 'work-orders': await org.addOrder(), assets: await org.addAsset() };
  const unknownId = randomUUID();
  for (const [path, { id }] of Object.entries(records)) {
    const page = await server.anonymous.get(`/open/${path}/${id}`);
    expect(page.headers.get('content-type')).toContain('text/html');
    expect(page.body).toContain(`href="wrenchline://${path}/${id}"`);
    const other = await server.anonymous.get(`/open/${path}/${unknownId}`);
    expect(other.body).toBe(page.body.replace(id, unknownId));
  }
});

test("the joining page gives the app the server's public address", async ({ server }) => {
  await server.restart({ publicUrl: 'https://quay.example/upkeep' });
  expect((await server.anonymous.get('/open/join?server=https://else.example')).body).toContain(
    'href="wrenchline://join?server=https%3A%2F%2Fquay.example%2Fupkeep"',
  );
});

test("the server's bare address shows the joining page", async ({ server }) => {
  expect((await server.anonymous.get('/')).body).toContain('href="wrenchline://join?server=');
});

test('only an id is put into a link', async ({ server }) => {
  expect((await server.anonymous.get('/open/assets/%22%3E%3Cb%3E')).status).toBe(422);
});

test("a record's page passes its organisation on to the app", async ({ server, org }) => {
  const page = await server.anonymous.get(`/open/assets/${randomUUID()}?org=${org.id}`);
  expect(page.body).toContain(`?org=${org.id}&amp;server=127.0.0.1`);
});
