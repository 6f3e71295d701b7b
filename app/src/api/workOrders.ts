import { instant } from '@domain/api/fields';
import {
  type NewOrderEvent,
  type NewWorkOrder,
  newWorkOrderSchema,
  type WorkOrder,
  type WorkOrderDetail,
  workOrderDetailSchema,
  type WorkOrderEdit,
  workOrderEditSchema,
  workOrderPageSchema,
  type WorkOrderQuery,
  workOrderSchema,
} from '@domain/api/work-orders';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { AppThunk } from '../redux/types';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';
import { defineQuery } from './defineQuery';
import { useServerOverview } from './overview';
import type { ApiRequest } from './types';

type Assignment = Omit<Extract<NewOrderEvent, { type: 'assigned' }>, 'type'>;

/** Unchecked, so that a queued event with a fault reaches the server and comes back as "Not sent". */
export const orderEventRequest = (orderId: string, event: NewOrderEvent): ApiRequest => ({
  method: 'POST',
  path: `/work-orders/${orderId}/events`,
  body: { ...event, deviceAt: event.deviceAt && instant.encode(event.deviceAt) },
});

/** `within` is a query string from the server, such as a report gives with each figure. */
export type OrdersQuery = WorkOrderQuery & { within?: string };

export const ordersRequest = (path: string, { within, ...query }: OrdersQuery) => ({
  path: within ? `${path}?${within}` : path,
  query,
});

/** As the server last said. Screens use `hooks/useWorkOrders`, which adds pending changes. */
export const useServerOrders = defineList({
  name: 'workOrders',
  request: (query: OrdersQuery) => ordersRequest('/work-orders', query),
  reply: workOrderPageSchema,
  shows: ['workOrders'],
});

export const useServerOrder = defineQuery({
  name: 'workOrder',
  request: (id: string) => ({ path: `/work-orders/${id}` }),
  reply: workOrderDetailSchema,
  shows: ['workOrders', 'alerts'],
});

/** The next change is made from these copies, and the signal may be gone before they are fetched. */
export const adoptOrder =
  (order: WorkOrderDetail | undefined): AppThunk =>
  dispatch => {
    if (!order) {
      return;
    }
    const row = pick(order, workOrderSchema.keyof().options);
    const overwrite = (copies: WorkOrder[], fields: WorkOrder) =>
      copies
        .filter(copy => copy.id === order.id && copy.version <= order.version)
        .forEach(copy => Object.assign(copy, fields));

    dispatch(useServerOrder.patch(detail => overwrite([detail], order)));
    dispatch(useServerOrders.patch(page => overwrite(page.items, row)));
    dispatch(useServerOverview.patch(overview => overwrite(overview.nextDue, row)));
  };

export const useCreateWorkOrder = defineMutation({
  name: 'createWorkOrder',
  request: (order: NewWorkOrder) => ({
    method: 'POST',
    path: '/work-orders',
    body: z.encode(newWorkOrderSchema, order),
  }),
  reply: workOrderDetailSchema,
  changes: ['workOrders'],
});

export const useEditWorkOrder = defineMutation({
  name: 'editWorkOrder',
  request: ({ id, ...edit }: WorkOrderEdit & { id: string }) => ({
    method: 'PATCH',
    path: `/work-orders/${id}`,
    body: z.encode(workOrderEditSchema, edit),
  }),
  reply: workOrderDetailSchema,
  changes: ['workOrders'],
  onSaved: adoptOrder,
});

export const useAssignWorkOrder = defineMutation({
  name: 'assignWorkOrder',
  request: ({ orderId, ...assignment }: Assignment & { orderId: string }) =>
    orderEventRequest(orderId, { type: 'assigned', ...assignment }),
  reply: workOrderDetailSchema,
  changes: ['workOrders'],
  onSaved: adoptOrder,
});
