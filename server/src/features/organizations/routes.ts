import { idParams } from '@domain/api/fields';
import {
  newOrganizationSchema,
  organizationEditSchema,
  organizationSchema,
} from '@domain/api/organizations';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { createOrganization } from './create-organization';
import { editOrganization } from './edit-organization';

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

  api.patch('/organizations/:id', {
    config: { access: 'manageOrganization' },
    schema: {
      summary: "Change my organisation's name or time zone",
      params: idParams,
      body: organizationEditSchema,
      response: { 200: organizationSchema },
    },
    handler: ({ change, params, body }) => change(editOrganization, params.id, body),
  });
};
