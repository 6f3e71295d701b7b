import type { Photo } from '@domain/api/photos';
import type { WorkOrderDetail } from '@domain/api/work-orders';
import { unionBy } from 'es-toolkit';
import { useAppSelector } from '../redux/hooks';
import { orderPhoto } from '../redux/queue/kinds/orderPhoto';
import { keptPath } from '../services/photoFiles';
import { useMember } from './useSession';

/** It has a `path` for as long as only this phone holds it. */
export type ShownPhoto = Photo & { path?: string };

export function useOrderPhotos(order: WorkOrderDetail): ShownPhoto[] {
  const member = useMember();
  const pending = useAppSelector(orderPhoto.selectPending)
    .filter(item => item.payload.orderId === order.id)
    .map(({ id, createdAt, payload }) => ({
      id,
      memberId: member.id,
      memberName: member.displayName,
      at: createdAt,
      deviceAt: null,
      path: keptPath(payload.file),
    }));
  return unionBy<ShownPhoto, string>(order.photos, pending, photo => photo.id);
}
