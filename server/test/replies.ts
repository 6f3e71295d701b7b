import { expect } from 'vitest';

/** One field of every item of a list, through all its pages. */
export async function listed(client, path: string, field = 'name') {
  const url = new URL(path, client.url);
  const values = [];
  for (;;) {
    const { status, body } = await client.get(url.pathname + url.search);
    expect(status, body.message).toBe(200);
    values.push(...body.items.map(item => item[field]));
    if (!body.nextCursor) return values;
    url.searchParams.set('cursor', body.nextCursor);
  }
}

/** The fields that a 422 names. */
export async function refusedFields(request) {
  const { status, body } = await request;
  expect(status).toBe(422);
  return Object.keys(body.fields);
}

export const read = async (client, path) => (await client.get(path)).body;
