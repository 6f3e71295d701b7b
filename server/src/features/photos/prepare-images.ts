import { PHOTO_SIDE, type PhotoSize } from '@domain/api/photos';
import { limitAsync, once } from 'es-toolkit';
import { unacceptable } from '../../platform/refusal';

export type Images = Record<PhotoSize, Uint8Array>;

const MOST_MEGAPIXELS = 64;
const THUMBNAIL_SIDE = 320;

/** Loaded by the first photo, so that a server without any never spends the memory. */
const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // No other decoder, such as SVG's, gets to see an upload.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map(name => `VipsForeignLoad${name}Buffer`) });
  return sharp;
});

function refuseContent(): never {
  throw unacceptable(
    'photo',
    'not_an_image',
    'This file is not a JPEG, PNG or WebP image, or it is damaged.',
  );
}

/** Draws the upload afresh, upright. Only pixels carry over, so its location data is left behind. */
async function redraw(upload: unknown): Promise<Images> {
  if (!Buffer.isBuffer(upload) || upload.length === 0) refuseContent();
  const sharp = await loadSharp();

  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseContent);
  if (header.width * header.height > MOST_MEGAPIXELS * 1e6) {
    throw unacceptable(
      'photo',
      'too_many_pixels',
      `This photo is over the limit of ${MOST_MEGAPIXELS} megapixels.`,
    );
  }

  // Some cameras write JPEGs that decode with a warning, which sharp would refuse by default.
  const full = await sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseContent);
  const thumbnail = await sharp(full).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer();
  return { full, thumbnail };
}

/** One at a time, which bounds memory and leaves Node's few worker threads to other requests. */
export const prepareImages = limitAsync(redraw, 1);
