import { idParams } from '@domain/api/fields';
import { pageOf, pageQuery } from '@domain/api/paging';
import {
  agendaEntrySchema,
  agendaQuery,
  dueTimesSchema,
  newScheduleSchema,
  occurrenceSchema,
  schedulePageSchema,
  schedulePatchSchema,
  scheduleQuery,
  scheduleSchema,
  scheduleTimingSchema,
} from '@domain/api/schedules';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { listAgenda } from './list-agenda';
import { previewSchedule } from './preview-schedule';
import { listOccurrences, listSchedules, readSchedule } from './read-schedules';
import { createSchedule, editSchedule } from './save-schedule';

const config = { access: 'manageSchedules' } as const;

export const scheduleRoutes: Routes = api => {
  api.get('/schedules', {
    config,
    schema: {
      summary: 'List schedules by title',
      querystring: scheduleQuery,
      response: { 200: schedulePageSchema },
    },
    handler: ({ view, query }) => view(listSchedules, query),
  });

  api.post('/schedules', {
    config,
    schema: {
      summary: 'Plan work that repeats',
      body: newScheduleSchema,
      response: createdResponses(scheduleSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createSchedule, body)),
  });

  api.get('/schedules/agenda', {
    config,
    schema: {
      summary: 'List the scheduled work of the coming weeks',
      querystring: agendaQuery,
      response: { 200: pageOf(agendaEntrySchema) },
    },
    handler: ({ view, query }) => view(listAgenda, query),
  });

  api.post('/schedules/preview', {
    config,
    schema: {
      summary: 'The due times of an unsaved schedule',
      body: scheduleTimingSchema,
      response: { 200: dueTimesSchema },
    },
    handler: ({ view, body }) => view(previewSchedule, body),
  });

  api.get('/schedules/:id', {
    config,
    schema: { summary: 'Read a schedule', params: idParams, response: { 200: scheduleSchema } },
    handler: ({ view, params }) => view(readSchedule, params.id),
  });

  api.patch('/schedules/:id', {
    config,
    schema: {
      summary: 'Edit, pause, archive or restore a schedule',
      params: idParams,
      body: schedulePatchSchema,
      response: { 200: scheduleSchema },
    },
    handler: ({ change, params, body }) => change(editSchedule, params.id, body),
  });

  api.post('/schedules/:id/preview', {
    config,
    schema: {
      summary: 'The due times that an edit would give',
      params: idParams,
      body: scheduleTimingSchema,
      response: { 200: dueTimesSchema },
    },
    handler: ({ view, params, body }) => view(previewSchedule, body, params.id),
  });

  api.get('/schedules/:id/occurrences', {
    config,
    schema: {
      summary: 'List what a schedule has opened or missed, newest first',
      params: idParams,
      querystring: pageQuery,
      response: { 200: pageOf(occurrenceSchema) },
    },
    handler: ({ view, params, query }) => view(listOccurrences, params.id, query),
  });
};
