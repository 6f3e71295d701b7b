import type { Photo, PhotoSize } from '@domain/api/photos';
import type { Db } from '../db';
import { planOnce } from '../dialects/plan-once';

export function selectPhotos(db: Db, workOrderId: string): Promise<Photo[]> {
  return db
    .selectFrom('photos')
    .innerJoin('photoImages', 'photoImages.id', 'photos.id')
    .innerJoin('members', 'members.id', 'memberId')
    .selectAll('photos')
    .select('displayName as memberName')
    .where('workOrderId', '=', workOrderId)
    .orderBy('at')
    .orderBy('photos.id')
    .modifyEnd(planOnce)
    .execute();
}

export async function findImage(
  db: Db,
  orgId: string,
  photoId: string,
  size: PhotoSize,
): Promise<Uint8Array | undefined> {
  const image = await db
    .selectFrom('photos')
    .innerJoin('photoImages', 'photoImages.id', 'photos.id')
    .select(eb => eb.ref(size).as('bytes'))
    .where('photos.id', '=', photoId)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return image?.bytes;
}
