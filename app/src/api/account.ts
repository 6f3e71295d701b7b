import { type NewOrganization, organizationSchema } from '@domain/api/organizations';
import { defineMutation } from './defineMutation';

export const useCreateOrganization = defineMutation({
  name: 'createOrganization',
  request: (body: NewOrganization) => ({ method: 'POST', path: '/organizations', body }),
  reply: organizationSchema,
  changes: [],
});

export const useAcceptInvitation = defineMutation({
  name: 'acceptInvitation',
  request: ({ id, ...body }: { id: string; displayName: string }) => ({
    method: 'POST',
    path: `/invitations/${id}/accept`,
    body,
  }),
  changes: [],
});

export const useDeclineInvitation = defineMutation({
  name: 'declineInvitation',
  request: (id: string) => ({ method: 'POST', path: `/invitations/${id}/decline` }),
  changes: [],
});
