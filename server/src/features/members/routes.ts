import { membershipSchema } from '@domain/api/accounts';
import { idParams } from '@domain/api/fields';
import {
  memberPageSchema,
  memberQuery,
  memberSchema,
  profileEditSchema,
  roleChangeSchema,
} from '@domain/api/members';
import type { Routes } from '../../platform/routing';
import { editProfile } from './edit-profile';
import { changeRole, deactivateMember, reactivateMember } from './manage-member';
import { listMembers, readMember } from './read-members';

const oneMember = { params: idParams, response: { 200: memberSchema } };

export const memberRoutes: Routes = api => {
  api.get('/members', {
    config: { access: 'member' },
    schema: {
      summary: 'List members by name',
      querystring: memberQuery,
      response: { 200: memberPageSchema },
    },
    handler: ({ view, query }) => view(listMembers, query),
  });

  api.get('/members/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read a member', ...oneMember },
    handler: ({ view, params }) => view(readMember, params.id),
  });

  api.post('/members/:id/role', {
    config: { access: 'manageMembers' },
    schema: { summary: "Change a member's role", body: roleChangeSchema, ...oneMember },
    handler: ({ change, params, body }) => change(changeRole, params.id, body.role),
  });

  api.post('/members/:id/deactivate', {
    config: { access: 'manageMembers' },
    schema: {
      summary: 'Shut a member out, and return their live orders to the teams',
      ...oneMember,
    },
    handler: ({ change, params }) => change(deactivateMember, params.id),
  });

  api.post('/members/:id/reactivate', {
    config: { access: 'manageMembers' },
    schema: { summary: 'Let a deactivated member back in', ...oneMember },
    handler: ({ change, params }) => change(reactivateMember, params.id),
  });

  api.patch('/me', {
    config: { access: 'member' },
    schema: {
      summary: 'Change my name or my alert mail in one organisation',
      body: profileEditSchema,
      response: { 200: membershipSchema },
    },
    handler: ({ change, body }) => change(editProfile, body),
  });
};
