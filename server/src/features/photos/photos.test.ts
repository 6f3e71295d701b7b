import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { bringTo, reread, test } from '../../../test/crew';

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

const upload = (person, order, file, query = '') =>
  person.send('POST', `/work-orders/${order.id}/photos${query}`, file, {
    'content-type': 'image/jpeg',
  });

test('a photo is kept once, upright and shrunk, with a thumbnail and no location', async ({
  crew: { tomas, aiko, orderFor },
}) => {
  const order = await orderFor(tomas);
  const file = await picture(3000, 1500)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 20/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const id = randomUUID();
  expect((await upload(tomas, order, file, `?id=${id}`)).status).toBe(201);
  expect(await upload(tomas, order, file, `?id=${id}`)).toMatchObject({
    status: 200,
    body: { photos: [{ id, memberName: 'Tomas Rivera' }] },
  });

  const served = async query => sharp((await aiko.get(`/photos/${id}${query}`)).body).metadata();
  expect(await sharp(file).metadata()).toHaveProperty('exif');
  expect(await served('')).not.toHaveProperty('exif');
  expect(await served('')).toMatchObject({ format: 'jpeg', width: 1024, height: 2048 });
  expect(await served('?size=thumbnail')).toMatchObject({ width: 320, height: 320 });
});

test('a file is judged by its content, and a refusal says what is wrong', async ({ org }) => {
  const order = await org.addOrder();
  const jpeg = await picture(800, 600).jpeg().toBuffer();
  for (const [file, status, words] of [
    ['Not a picture', 422, 'not a JPEG, PNG or WebP'],
    ['', 422, 'not a JPEG, PNG or WebP'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 422, 'not a JPEG'],
    [jpeg.subarray(0, jpeg.length / 2), 422, 'damaged'],
    [await picture(8100, 8000).jpeg({ optimiseCoding: false }).toBuffer(), 422, '64 megapixels'],
    [Buffer.concat([jpeg], 10 * 2 ** 20 + 1), 413, '10 MB'],
  ]) {
    expect(await upload(org.admin, order, file)).toMatchObject({
      status,
      body: { message: expect.stringContaining(words) },
    });
  }
  for (const format of ['png', 'webp']) {
    await upload(org.admin, order, await picture(40, 30).toFormat(format).toBuffer());
  }
  expect((await reread(org.admin, order)).photos).toHaveLength(2);
});

test('its author or a Manager removes a photo, until the order is finished', async ({
  crew: { tomas, aiko, nora, orderFor },
}) => {
  const order = await orderFor(tomas);
  const file = await picture(40, 30).jpeg().toBuffer();
  await Promise.all([1, 2, 3].map(() => upload(tomas, order, file)));
  const [first, second, third] = (await reread(tomas, order)).photos.map(
    ({ id }) => `/photos/${id}`,
  );

  expect((await aiko.delete(first)).status).toBe(403);
  expect((await tomas.delete(first)).status).toBe(204);
  expect((await tomas.get(first)).status).toBe(404);
  expect((await nora.delete(second)).status).toBe(204);
  await bringTo(tomas, order, 'completed');
  expect((await nora.delete(third)).status).toBe(403);
});

test('a removed photo stays removed when its upload is sent again', async ({ org }) => {
  const [order, id] = [await org.addOrder(), randomUUID()];
  const file = await picture(40, 30).jpeg().toBuffer();
  await upload(org.admin, order, file, `?id=${id}`);
  await org.admin.delete(`/photos/${id}`);
  expect(await upload(org.admin, order, file, `?id=${id}`)).toMatchObject({
    status: 200,
    body: { photos: [] },
  });
});
