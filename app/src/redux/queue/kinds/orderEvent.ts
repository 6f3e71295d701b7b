import {
  type WorkOrder,
  type WorkOrderDetail,
  workOrderDetailSchema,
} from '@domain/api/work-orders';
import { useServerOverview } from '../../../api/overview';
import { adoptOrder, orderEventRequest } from '../../../api/workOrders';
import { enumLabel } from '../../../i18n';
import type { QueueItem } from '../../../services/queueStorage';
import { joinFacts } from '../../../utils';
import { defineKind } from '../defineKind';
import { type OrderChange, overlayCounts } from '../orderOverlays';

/** After a conflict the order's status changes are void, but what was typed for them is not. */
function keepOnlyWords(item: QueueItem): QueueItem[] {
  if (!orderEvent.is(item) || item.payload.event.type !== 'status') {
    return [item];
  }
  const { order, event } = item.payload;
  if (!event.text) {
    return [];
  }
  const comment = orderEvent.toItem({ order, event: { type: 'comment', text: event.text } });
  return [{ ...comment, createdAt: item.createdAt }];
}

export const orderLane = (orderId: string): string => `order ${orderId}`;

export const orderSubject = ({ number, title }: Pick<WorkOrder, 'number' | 'title'>): string =>
  joinFacts(`#${number}`, title);

/** A status change or a comment. */
export const orderEvent = defineKind<OrderChange, WorkOrderDetail>({
  name: 'orderEvent',
  lane: ({ order }) => orderLane(order.id),
  request: ({ id, createdAt, payload: { order, event } }) =>
    orderEventRequest(order.id, { ...event, id, deviceAt: createdAt }),
  reply: workOrderDetailSchema,
  changes: ['workOrders'],

  describe: ({ order, event }, t) => ({
    title:
      event.type === 'status'
        ? t('notSent.statusChange', { status: enumLabel('status', event.toStatus) })
        : t('notSent.comment'),
    subject: orderSubject(order),
    text: event.text ?? undefined,
  }),

  onSent: (order, item) => dispatch => {
    dispatch(adoptOrder(order));
    dispatch(
      useServerOverview.patch(overview => {
        overview.counts = overlayCounts(overview, [item], Date.now());
      }),
    );
  },

  asConflict: ({ status, current }) =>
    status === 409
      ? { rewrite: keepOnlyWords, adopt: adoptOrder(workOrderDetailSchema.safeParse(current).data) }
      : undefined,
});
