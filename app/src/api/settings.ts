import { membershipSchema } from '@domain/api/accounts';
import { healthSchema } from '@domain/api/health';
import type { ProfileEdit } from '@domain/api/members';
import { type OrganizationEdit, organizationSchema } from '@domain/api/organizations';
import { defineMutation } from './defineMutation';
import { defineQuery } from './defineQuery';

export const useServerHealth = defineQuery({
  name: 'serverHealth',
  request: () => ({ path: '/health' }),
  reply: healthSchema,
  shows: [],
});

export const useEditProfile = defineMutation({
  name: 'editProfile',
  request: (body: ProfileEdit) => ({ method: 'PATCH', path: '/me', body }),
  reply: membershipSchema,
  changes: ['members', 'teams', 'workOrders'],
});

export const useEditOrganization = defineMutation({
  name: 'editOrganization',
  request: ({ id, ...body }: OrganizationEdit & { id: string }) => ({
    method: 'PATCH',
    path: `/organizations/${id}`,
    body,
  }),
  reply: organizationSchema,
  changes: ['organization'],
});
