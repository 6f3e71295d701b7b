import type { SkipToken } from '@reduxjs/toolkit/query/react';
import type { WorkOrder, WorkOrderPage } from '@domain/api/work-orders';
import type { OrderStatus } from '@domain/vocabulary';
import { pick } from 'es-toolkit';
import { useMemo } from 'react';
import { useServerOverview } from '../api/overview';
import type { Loaded, Paged } from '../api/results';
import { type OrdersQuery, useServerOrder, useServerOrders } from '../api/workOrders';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { orderEvent, orderLane } from '../redux/queue/kinds/orderEvent';
import {
  type OrderChange,
  overlayDetail,
  overlayList,
  overlayOverview,
  type ShownOrder,
  type ShownOrderDetail,
  type ShownOverview,
} from '../redux/queue/orderOverlays';
import { selectWaiting } from '../redux/queue/selectors';
import { changeQueue } from '../redux/queue/thunks';
import type { QueueItem } from '../services/queueStorage';
import { useMember } from './useSession';

export type { Shown, ShownOrder } from '../redux/queue/orderOverlays';

const usePending = () => useAppSelector(orderEvent.selectPending);

export function useOverview(): Loaded<ShownOverview> {
  const { data, ...query } = useServerOverview();
  const pending = usePending();
  const shown = useMemo(() => data && overlayOverview(data, pending, Date.now()), [data, pending]);
  return { ...query, data: shown };
}

export function useWorkOrders(filter: OrdersQuery): Paged<ShownOrder, WorkOrderPage> {
  const { data, items, ...query } = useServerOrders(filter);
  const { status, overdue } = filter;
  const pending = usePending();
  const shown = useMemo(
    () => data && overlayList({ ...data, items }, { status, overdue }, pending, Date.now()),
    [data, items, overdue, pending, status],
  );
  return { ...query, data: shown, items: shown?.items ?? items };
}

export function useWorkOrder(id: string | SkipToken): Loaded<ShownOrderDetail> {
  const { data, ...query } = useServerOrder(id);
  const member = useMember();
  const pending = usePending();
  const shown = useMemo(
    () => data && overlayDetail(data, pending, member),
    [data, member, pending],
  );
  return { ...query, data: shown };
}

/**
 * An edit or a handover is not queued, so it must wait for what is: by going first, it could take
 * away the member's right to make those changes.
 */
export const useHasUnsentChanges = (order: WorkOrder | undefined): boolean =>
  useAppSelector(
    state => !!order && selectWaiting(state).some(({ lane }) => lane === orderLane(order.id)),
  );

/** Changes to an order as it is shown. Each resolves once it is stored on the phone. */
export function useOrderChanges(order: WorkOrder) {
  const dispatch = useAppDispatch();
  const isMine = order.assigneeId === useMember().id;
  const isConflict = ({ lane, refusal }: QueueItem) =>
    lane === orderLane(order.id) && refusal?.isConflict === true;

  const enqueue = (event: OrderChange['event']) =>
    dispatch(
      orderEvent.enqueue({
        order: { ...pick(order, ['id', 'number', 'title', 'dueAt']), isMine },
        event,
      }),
    );

  return {
    changeStatus: (toStatus: OrderStatus, text?: string) =>
      enqueue({
        type: 'status',
        // No move is offered from a status that this version doesn't know.
        fromStatus: order.status as OrderStatus,
        fromAssigneeId: order.assigneeId,
        toStatus,
        text,
      }),
    addComment: (text: string) => enqueue({ type: 'comment', text }),
    hasConflict: useAppSelector(state => state.queue.items.some(isConflict)),
    dismissConflict: () => dispatch(changeQueue(items => items.filter(item => !isConflict(item)))),
  };
}
