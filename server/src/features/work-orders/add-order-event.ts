import type { NewOrderEvent, WorkOrderDetail } from '@domain/api/work-orders';
import { type Created, createOnce } from '../../platform/create-once';
import type { MemberChange } from '../../platform/scope';
import { assignWorkOrder } from './assign-work-order';
import { changeStatus } from './change-status';
import {
  type CallersOrder,
  conflictOver,
  describeWorkOrder,
  requireOrder,
} from './describe-work-order';
import { notifyFollowers } from './notify-followers';
import { commented } from './order-messages';
import { addToTimelines } from './timeline';

async function comment(
  change: MemberChange,
  order: CallersOrder,
  event: Extract<NewOrderEvent, { type: 'comment' }>,
): Promise<void> {
  const { caller } = change;
  await addToTimelines(change, caller.id, [{ ...event, workOrderId: order.id }]);
  await notifyFollowers(change, order, commented(order, caller.displayName, event.text));
}

function isOutdated(event: NewOrderEvent, order: CallersOrder): boolean {
  if (event.type === 'comment') return false;
  if (event.type === 'status' && event.fromStatus !== order.status) return true;
  return event.fromAssigneeId !== undefined && event.fromAssigneeId !== order.assigneeId;
}

async function apply(
  change: MemberChange,
  order: CallersOrder,
  event: NewOrderEvent,
): Promise<void> {
  // Before rights, so that someone whose order was taken away hears what happened to it.
  if (isOutdated(event, order)) throw await conflictOver(change, order);
  switch (event.type) {
    case 'status':
      return changeStatus(change, order, event);
    case 'comment':
      return comment(change, order, event);
    case 'assigned':
      return assignWorkOrder(change, order, event);
  }
}

export async function addOrderEvent(
  change: MemberChange,
  orderId: string,
  event: NewOrderEvent,
): Promise<Created<WorkOrderDetail>> {
  const order = await requireOrder(change, orderId);
  return createOnce(change, 'workOrderEvents', event.id, {
    parent: { workOrderId: orderId },
    create: id => apply(change, order, { ...event, id }),
    read: () => describeWorkOrder(change, orderId),
  });
}
