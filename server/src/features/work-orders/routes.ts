import { idParams } from '@domain/api/fields';
import {
  newOrderEventSchema,
  newWorkOrderSchema,
  wholeOrderPageSchema,
  workOrderDetailSchema,
  workOrderEditSchema,
  workOrderQuery,
} from '@domain/api/work-orders';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { addOrderEvent } from './add-order-event';
import { createWorkOrder } from './create-work-order';
import { describeWorkOrder } from './describe-work-order';
import { editWorkOrder } from './edit-work-order';
import { listWorkOrders } from './list-work-orders';

export const workOrderRoutes: Routes = api => {
  api.get('/work-orders', {
    config: { access: 'member' },
    schema: {
      summary: 'List work orders',
      querystring: workOrderQuery,
      response: { 200: wholeOrderPageSchema },
    },
    handler: ({ view, query }) => view(listWorkOrders, query),
  });

  api.post('/work-orders', {
    config: { access: 'manageOrders' },
    schema: {
      summary: 'Create a work order',
      body: newWorkOrderSchema,
      response: createdResponses(workOrderDetailSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createWorkOrder, body)),
  });

  api.get('/work-orders/:id', {
    config: { access: 'member' },
    schema: {
      summary: 'A work order with its timeline',
      params: idParams,
      response: { 200: workOrderDetailSchema },
    },
    handler: ({ view, params }) => view(describeWorkOrder, params.id),
  });

  api.patch('/work-orders/:id', {
    config: { access: 'member' },
    schema: {
      summary: 'Edit a work order',
      params: idParams,
      body: workOrderEditSchema,
      response: { 200: workOrderDetailSchema },
    },
    handler: ({ change, params, body }) => change(editWorkOrder, params.id, body),
  });

  api.post('/work-orders/:id/events', {
    config: { access: 'member' },
    schema: {
      summary: "Change a work order's status, comment on it or assign it",
      params: idParams,
      body: newOrderEventSchema,
      response: createdResponses(workOrderDetailSchema),
    },
    handler: ({ change, params, body }, reply) =>
      answerCreated(reply, change(addOrderEvent, params.id, body)),
  });
};
