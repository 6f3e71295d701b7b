import { archivableQuery } from '@domain/api/archiving';
import {
  checklistPatchSchema,
  checklistSchema,
  newAnswerSchema,
  newChecklistSchema,
} from '@domain/api/checklists';
import { idParams } from '@domain/api/fields';
import { pageOf } from '@domain/api/paging';
import { workOrderDetailSchema } from '@domain/api/work-orders';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { answerStep } from './answer-step';
import { listChecklists, readChecklist } from './read-checklists';
import { createChecklist, editChecklist } from './save-checklist';

export const checklistRoutes: Routes = api => {
  api.get('/checklists', {
    config: { access: 'member' },
    schema: {
      summary: 'List checklists by name',
      querystring: archivableQuery,
      response: { 200: pageOf(checklistSchema) },
    },
    handler: ({ view, query }) => view(listChecklists, query),
  });

  api.post('/checklists', {
    config: { access: 'manageChecklists' },
    schema: {
      summary: 'Create a checklist',
      body: newChecklistSchema,
      response: createdResponses(checklistSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createChecklist, body)),
  });

  api.get('/checklists/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read a checklist', params: idParams, response: { 200: checklistSchema } },
    handler: ({ view, params }) => view(readChecklist, params.id),
  });

  api.patch('/checklists/:id', {
    config: { access: 'manageChecklists' },
    schema: {
      summary: 'Edit, archive or restore a checklist. Orders keep the copy that they have',
      params: idParams,
      body: checklistPatchSchema,
      response: { 200: checklistSchema },
    },
    handler: ({ change, params, body }) => change(editChecklist, params.id, body),
  });

  api.post('/work-orders/:id/answers', {
    config: { access: 'member' },
    schema: {
      summary: "Answer a step of a work order's checklist",
      params: idParams,
      body: newAnswerSchema,
      response: createdResponses(workOrderDetailSchema),
    },
    handler: ({ change, params, body }, reply) =>
      answerCreated(reply, change(answerStep, params.id, body)),
  });
};
