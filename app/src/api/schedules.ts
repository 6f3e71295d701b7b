import { pageOf } from '@domain/api/paging';
import {
  agendaEntrySchema,
  type AgendaQuery,
  dueTimesSchema,
  type newScheduleSchema,
  occurrenceSchema,
  schedulePageSchema,
  type schedulePatchSchema,
  type ScheduleQuery,
  scheduleSchema,
  type scheduleTimingSchema,
} from '@domain/api/schedules';
import type { Resource } from '@domain/resources';
import type { z } from 'zod';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';
import { defineQuery } from './defineQuery';

const schedulesAndPlaces: Resource[] = ['schedules', 'assets', 'sensors', 'teams'];

export const useSchedules = defineList({
  name: 'schedules',
  request: (query: ScheduleQuery) => ({ path: '/schedules', query }),
  reply: schedulePageSchema,
  shows: schedulesAndPlaces,
});

export const useAgenda = defineList({
  name: 'agenda',
  request: (query: AgendaQuery) => ({ path: '/schedules/agenda', query }),
  reply: pageOf(agendaEntrySchema),
  idOf: entry => entry.workOrderId ?? entry.scheduleId + entry.dueAt,
  shows: ['schedules', 'assets', 'teams', 'workOrders'],
});

export const useSchedule = defineQuery({
  name: 'schedule',
  request: (id: string) => ({ path: `/schedules/${id}` }),
  reply: scheduleSchema,
  shows: schedulesAndPlaces,
});

export const useOccurrences = defineList({
  name: 'occurrences',
  request: (id: string) => ({ path: `/schedules/${id}/occurrences`, query: { limit: 12 } }),
  reply: pageOf(occurrenceSchema),
  shows: ['schedules', 'workOrders'],
});

export const useDueTimes = defineQuery({
  name: 'dueTimes',
  request: ({ id, ...body }: z.input<typeof scheduleTimingSchema> & { id?: string }) => ({
    method: 'POST',
    path: id ? `/schedules/${id}/preview` : '/schedules/preview',
    body,
  }),
  reply: dueTimesSchema,
  shows: ['sites'],
});

export const useCreateSchedule = defineMutation({
  name: 'createSchedule',
  request: (body: z.input<typeof newScheduleSchema>) => ({
    method: 'POST',
    path: '/schedules',
    body,
  }),
  reply: scheduleSchema,
  changes: ['schedules', 'workOrders'],
});

export const useEditSchedule = defineMutation({
  name: 'editSchedule',
  request: ({ id, ...body }: z.input<typeof schedulePatchSchema> & { id: string }) => ({
    method: 'PATCH',
    path: `/schedules/${id}`,
    body,
  }),
  reply: scheduleSchema,
  changes: ['schedules', 'workOrders'],
});
