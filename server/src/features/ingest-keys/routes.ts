import { idParams } from '@domain/api/fields';
import { ingestKeySchema, issuedIngestKeySchema, newIngestKeySchema } from '@domain/api/ingest';
import { pageOf, pageQuery } from '@domain/api/paging';
import { z } from 'zod';
import { answerCreated, answerNothing, type Routes } from '../../platform/routing';
import { issueIngestKey, listIngestKeys, revokeIngestKey } from './manage-keys';

export const ingestKeyRoutes: Routes = api => {
  api.get('/ingest-keys', {
    config: { access: 'manageIngestKeys' },
    schema: {
      summary: 'List the ingest keys that are valid',
      querystring: pageQuery,
      response: { 200: pageOf(ingestKeySchema) },
    },
    handler: ({ view, query }) => view(listIngestKeys, query),
  });

  api.post('/ingest-keys', {
    config: { access: 'manageIngestKeys' },
    schema: {
      summary: 'Make an ingest key, which is shown only this once',
      body: newIngestKeySchema,
      response: { 200: ingestKeySchema, 201: issuedIngestKeySchema },
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(issueIngestKey, body)),
  });

  api.delete('/ingest-keys/:id', {
    config: { access: 'manageIngestKeys' },
    schema: { summary: 'Revoke an ingest key', params: idParams, response: { 204: z.undefined() } },
    handler: ({ change, params }, reply) =>
      answerNothing(reply, change(revokeIngestKey, params.id)),
  });
};
