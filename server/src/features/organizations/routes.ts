import { newOrganizationSchema, organizationSchema } from '@domain/api/organizations';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { createOrganization } from './create-organization';

export const organizationRoutes: Routes = (api, services) => {
  api.post('/organizations', {
    config: { access: 'account' },
    schema: {
      summary: 'Create an organisation, with me as its Admin',
      body: newOrganizationSchema,
      response: createdResponses(organizationSchema),
    },
    handler: ({ account, body }, reply) =>
      answerCreated(reply, createOrganization(services, account, body)),
  });
};
