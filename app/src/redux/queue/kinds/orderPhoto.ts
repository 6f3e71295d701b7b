import { instant } from '@domain/api/fields';
import { type WorkOrderDetail, workOrderDetailSchema } from '@domain/api/work-orders';
import { adoptOrder } from '../../../api/workOrders';
import { PHOTO_UPLOAD_TIMEOUT_MS } from '../../../config/limits';
import { readKeptPhoto } from '../../../services/photoFiles';
import { defineKind } from '../defineKind';

export interface OrderPhoto {
  orderId: string;
  subject: string;
  /** Its name among the kept photos. */
  file: string;
}

/** Apart from the order's own lane, so that an upload that keeps failing holds back no Complete. */
export const photoLane = ({ orderId }: Pick<OrderPhoto, 'orderId'>): string => `photos ${orderId}`;

export const orderPhoto = defineKind<OrderPhoto, WorkOrderDetail>({
  name: 'orderPhoto',
  lane: photoLane,
  isUpload: true,
  request: async ({ id, createdAt, payload: { orderId, file } }) => ({
    method: 'POST',
    path: `/work-orders/${orderId}/photos`,
    query: { id, deviceAt: instant.encode(createdAt) },
    headers: { 'Content-Type': 'application/octet-stream' },
    body: await readKeptPhoto(file),
    timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS,
  }),
  reply: workOrderDetailSchema,
  changes: ['workOrders'],
  describe: ({ subject }, t) => ({ title: t('photos.one'), subject }),
  onSent: adoptOrder,
});
