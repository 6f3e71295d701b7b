import { instant } from '@domain/api/fields';
import {
  type NewOrderEvent,
  type NewWorkOrder,
  newWorkOrderSchema,
  workOrderDetailSchema,
  type WorkOrderEdit,
  workOrderEditSchema,
  workOrderPageSchema,
  type WorkOrderQuery,
} from '@domain/api/work-orders';
import { z } from 'zod';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';
import { defineQuery } from './defineQuery';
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
});

export const useAssignWorkOrder = defineMutation({
  name: 'assignWorkOrder',
  request: ({ orderId, ...assignment }: Assignment & { orderId: string }) =>
    orderEventRequest(orderId, { type: 'assigned', ...assignment }),
  reply: workOrderDetailSchema,
  changes: ['workOrders'],
});
