import { ingestKeySchema, issuedIngestKeySchema, type NewIngestKey } from '@domain/api/ingest';
import { pageOf } from '@domain/api/paging';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';

export const useIngestKeys = defineList({
  name: 'ingestKeys',
  request: () => ({ path: '/ingest-keys' }),
  reply: pageOf(ingestKeySchema),
  shows: ['ingestKeys'],
});

export const useCreateIngestKey = defineMutation({
  name: 'createIngestKey',
  request: (body: NewIngestKey) => ({ method: 'POST', path: '/ingest-keys', body }),
  reply: issuedIngestKeySchema,
  changes: ['ingestKeys'],
});

export const useRevokeIngestKey = defineMutation({
  name: 'revokeIngestKey',
  request: (id: string) => ({ method: 'DELETE', path: `/ingest-keys/${id}` }),
  changes: ['ingestKeys'],
});
