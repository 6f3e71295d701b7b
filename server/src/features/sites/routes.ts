import { archivableQuery } from '@domain/api/archiving';
import { idParams } from '@domain/api/fields';
import { pageOf } from '@domain/api/paging';
import { newSiteSchema, sitePatchSchema, siteSchema } from '@domain/api/sites';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { createSite } from './create-site';
import { editSite } from './edit-site';
import { listSites, readSite } from './read-sites';

export const siteRoutes: Routes = api => {
  api.get('/sites', {
    config: { access: 'member' },
    schema: {
      summary: 'List sites by name',
      querystring: archivableQuery,
      response: { 200: pageOf(siteSchema) },
    },
    handler: ({ view, query }) => view(listSites, query),
  });

  api.post('/sites', {
    config: { access: 'manageAssets' },
    schema: { summary: 'Add a site', body: newSiteSchema, response: createdResponses(siteSchema) },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createSite, body)),
  });

  api.get('/sites/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read a site', params: idParams, response: { 200: siteSchema } },
    handler: ({ view, params }) => view(readSite, params.id),
  });

  api.patch('/sites/:id', {
    config: { access: 'manageAssets' },
    schema: {
      summary: 'Edit a site, or archive or restore it with its assets',
      params: idParams,
      body: sitePatchSchema,
      response: { 200: siteSchema },
    },
    handler: ({ change, params, body }) => change(editSite, params.id, body),
  });
};
