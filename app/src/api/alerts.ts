import { alertPageSchema, type AlertQuery, alertSchema } from '@domain/api/alerts';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';

export const useAlerts = defineList({
  name: 'alerts',
  request: (query: AlertQuery) => ({ path: '/alerts', query }),
  reply: alertPageSchema,
  shows: ['alerts'],
});

export const useAcknowledgeAlert = defineMutation({
  name: 'acknowledgeAlert',
  request: (id: string) => ({ method: 'POST', path: `/alerts/${id}/acknowledge` }),
  reply: alertSchema,
  changes: ['alerts'],
});
