import { z } from 'zod';
import { id, instant } from './fields';

export const MAX_PHOTO_BYTES = 10 * 2 ** 20;
export const MOST_PHOTOS = 50;

/** The longer side in pixels, to which both the phone and the server shrink a photo. */
export const PHOTO_SIDE = 2048;

export const newPhotoQuery = z.object({ id: id.optional(), deviceAt: instant.optional() });
export type NewPhoto = z.output<typeof newPhotoQuery>;

export const photoQuery = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type PhotoSize = z.output<typeof photoQuery>['size'];

export const photoSchema = z.object({
  id,
  memberId: id,
  memberName: z.string(),
  at: instant,
  deviceAt: instant.nullable(),
});
export type Photo = z.output<typeof photoSchema>;
