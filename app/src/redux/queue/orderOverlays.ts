import type { Membership } from '@domain/api/accounts';
import type { Overview } from '@domain/api/overview';
import type {
  NewOrderEvent,
  OrderEvent,
  WorkOrder,
  WorkOrderDetail,
  WorkOrderFilter,
  WorkOrderPage,
} from '@domain/api/work-orders';
import { isLive, isOverdue, outcomeOfMove } from '@domain/work-orders/moves';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit';
import type { QueueItem } from '../../services/queueStorage';

export interface OrderChange {
  /** Enough to name the order and to adjust counts, should no copy of it be left on the phone. */
  order: Pick<WorkOrder, 'id' | 'number' | 'title' | 'dueAt'> & { isMine: boolean };
  event: Extract<NewOrderEvent, { type: 'status' | 'comment' }>;
}

type Pending = QueueItem<OrderChange>;

/** A record as the screen shows it, marked if the server has yet to hear of some of it. */
export type Shown<Record> = Record & { isPending?: boolean };
export type ShownOrder = Shown<WorkOrder>;
export type ShownOrderDetail = Shown<Omit<WorkOrderDetail, 'events'>> & {
  events: Shown<OrderEvent>[];
};
export type ShownOverview = Omit<Overview, 'nextDue'> & { nextDue: ShownOrder[] };

const changesOf = (order: WorkOrder, pending: Pending[]) =>
  pending.filter(({ payload }) => payload.order.id === order.id);

// Memoised on the order and each of its own changes, so that a change redraws no other row.
const withChanges = weakMapMemoize((order: WorkOrder, ...changes: Pending[]) =>
  changes.reduce<ShownOrder>(
    (shown, { payload: { event }, createdAt }) => ({
      ...shown,
      ...(event.type === 'status' && outcomeOfMove(event.toStatus, event.text ?? null, createdAt)),
      isPending: true,
    }),
    order,
  ),
);

const overlayRow = (order: WorkOrder, pending: Pending[]): ShownOrder =>
  withChanges(order, ...changesOf(order, pending));

function toEvent({ id, createdAt, payload }: Pending, actor: Membership): Shown<OrderEvent> {
  const { event, order } = payload;
  const move = event.type === 'status' ? event : undefined;
  return {
    id,
    workOrderId: order.id,
    type: event.type,
    actorId: actor.id,
    actorName: actor.displayName,
    fromStatus: move?.fromStatus ?? null,
    toStatus: move?.toStatus ?? null,
    teamId: null,
    teamName: null,
    assigneeId: null,
    assigneeName: null,
    text: event.text ?? null,
    changes: [],
    at: createdAt,
    deviceAt: createdAt,
    isPending: true,
  };
}

export function overlayDetail(
  order: WorkOrderDetail,
  pending: Pending[],
  actor: Membership,
): ShownOrderDetail {
  // A change whose reply was lost is still queued, and already in the timeline.
  const unseen = changesOf(order, pending).filter(
    ({ id }) => !order.events.some(event => event.id === id),
  );
  return unseen.length === 0
    ? order
    : {
        ...order,
        ...overlayRow(order, unseen),
        events: [...order.events, ...unseen.map(item => toEvent(item, actor))],
      };
}

/** `list` holds every loaded row. One that a change has moved out of the filter leaves it. */
export function overlayList(
  list: WorkOrderPage,
  filter: Pick<WorkOrderFilter, 'status' | 'overdue'>,
  pending: Pending[],
  now: number,
) {
  const fits = ({ status }: WorkOrder) =>
    (!filter.status?.length || filter.status.some(wanted => wanted === status)) &&
    (!filter.overdue || isLive(status));
  const items = list.items.map(order => overlayRow(order, pending)).filter(fits);
  const overdueAmong = (orders: WorkOrder[]) =>
    sumBy(orders, order => Number(isOverdue(order, now)));

  return {
    ...list,
    items,
    total: list.total && list.total - list.items.length + items.length,
    overdue:
      list.overdue && Math.max(0, list.overdue - overdueAmong(list.items) + overdueAmong(items)),
  };
}

export function overlayCounts(
  { counts, countedEventIds }: Overview,
  pending: Pending[],
  now: number,
): Overview['counts'] {
  const uncounted = pending.filter(({ id }) => !countedEventIds.includes(id));
  function adjust(count: number, applies: (order: OrderChange['order']) => boolean) {
    const gained = sumBy(uncounted, ({ payload: { order, event } }) =>
      event.type === 'status' && applies(order)
        ? Number(isLive(event.toStatus)) - Number(isLive(event.fromStatus))
        : 0,
    );
    return Math.max(0, count + gained);
  }

  return {
    ...counts,
    open: adjust(counts.open, () => true),
    overdue: adjust(counts.overdue, ({ dueAt }) => isOverdue({ dueAt, status: 'open' }, now)),
    assignedToMe: adjust(counts.assignedToMe, ({ isMine }) => isMine),
  };
}

export function overlayOverview(
  overview: Overview,
  pending: Pending[],
  now: number,
): ShownOverview {
  return {
    ...overview,
    counts: overlayCounts(overview, pending, now),
    nextDue: overview.nextDue
      .map(order => overlayRow(order, pending))
      .filter(({ status }) => isLive(status)),
  };
}
