import { MOST_PHOTOS, type NewPhoto, type PhotoSize } from '@domain/api/photos';
import type { WorkOrderDetail } from '@domain/api/work-orders';
import { canRemovePhoto } from '@domain/work-orders/rights';
import { type Created, createOnce } from '../../platform/create-once';
import { requireOwned } from '../../platform/ownership';
import { forbidden, notFound, unacceptable } from '../../platform/refusal';
import type { MemberChange, View } from '../../platform/scope';
import { findImage, selectPhotos } from '../../store/queries/photos';
import { deleteRow, insertRow } from '../../store/rows';
import { describeWorkOrder, requireOrder } from '../work-orders/describe-work-order';
import type { Images } from './prepare-images';

/** As with a comment, any member may add one to any order. */
export async function addPhoto(
  change: MemberChange,
  workOrderId: string,
  photo: NewPhoto,
  images: Images,
): Promise<Created<WorkOrderDetail>> {
  const { db, orgId, caller, now } = change;
  await requireOrder(change, workOrderId);
  return createOnce(change, 'photos', photo.id, {
    parent: { workOrderId },
    async create(id) {
      if ((await selectPhotos(db, workOrderId)).length >= MOST_PHOTOS) {
        throw unacceptable(
          'photo',
          'too_many_photos',
          `An order holds ${MOST_PHOTOS} photos at most.`,
        );
      }
      await insertRow(db, 'photos', {
        ...photo,
        id,
        orgId,
        workOrderId,
        memberId: caller.id,
        at: now,
      });
      await insertRow(db, 'photoImages', { ...images, id });
      change.announce({ type: 'changed', resource: 'workOrders' });
    },
    read: () => describeWorkOrder(change, workOrderId),
  });
}

export async function readImage(view: View, id: string, size: PhotoSize): Promise<Uint8Array> {
  const image = await findImage(view.db, view.orgId, id, size);
  if (!image) throw notFound();
  return image;
}

export async function removePhoto(change: MemberChange, id: string): Promise<void> {
  const photo = await requireOwned(change, 'photos', id);
  if (!canRemovePhoto(change.caller, await requireOrder(change, photo.workOrderId), photo)) {
    throw forbidden(
      'Only its author or a Manager can remove a photo, until the order is finished.',
    );
  }
  // Its id stays taken, or a phone that repeats the upload would bring the photo back.
  await deleteRow(change.db, 'photoImages', id);
  change.announce({ type: 'changed', resource: 'workOrders' });
}
