import { newSiteSchema, siteSchema } from '@domain/api/sites';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { createSite } from './create-site';

export const siteRoutes: Routes = api => {
  api.post('/sites', {
    config: { access: 'manageAssets' },
    schema: { summary: 'Add a site', body: newSiteSchema, response: createdResponses(siteSchema) },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createSite, body)),
  });
};
