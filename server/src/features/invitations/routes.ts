import { membershipSchema } from '@domain/api/accounts';
import { idParams } from '@domain/api/fields';
import {
  acceptanceSchema,
  invitationQuery,
  invitationSchema,
  newInvitationSchema,
} from '@domain/api/invitations';
import { memberSchema } from '@domain/api/members';
import { pageOf } from '@domain/api/paging';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { acceptInvitation } from './accept-invitation';
import { changeAsInvitee } from './as-invitee';
import { declineInvitation, revokeInvitation } from './close-invitation';
import { invite, inviteMember } from './invite';
import { listInvitations } from './read-invitations';
import { sendInvitation } from './send-invitation';

const oneInvitation = { params: idParams, response: { 200: invitationSchema } };

export const invitationRoutes: Routes = (api, services) => {
  api.get('/invitations', {
    config: { access: 'manageMembers' },
    schema: {
      summary: 'List invitations, newest first',
      querystring: invitationQuery,
      response: { 200: pageOf(invitationSchema) },
    },
    handler: ({ view, query }) => view(listInvitations, query),
  });

  api.post('/invitations', {
    config: { access: 'manageMembers' },
    schema: {
      summary: 'Invite someone by e-mail',
      body: newInvitationSchema,
      response: createdResponses(invitationSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(invite, body)),
  });

  api.post('/members', {
    config: { access: 'manageMembers' },
    schema: {
      summary: 'Invite someone by e-mail, and answer with the invited member',
      body: newInvitationSchema,
      response: createdResponses(memberSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(inviteMember, body)),
  });

  api.post('/invitations/:id/resend', {
    config: { access: 'manageMembers' },
    schema: { summary: 'Mail an invitation again, with a new expiry', ...oneInvitation },
    handler: ({ change, params }) => change(sendInvitation, params.id),
  });

  api.post('/invitations/:id/revoke', {
    config: { access: 'manageMembers' },
    schema: { summary: 'Revoke an invitation', ...oneInvitation },
    handler: ({ change, params }) => change(revokeInvitation, params.id),
  });

  api.post('/invitations/:id/accept', {
    config: { access: 'account' },
    schema: {
      summary: 'Accept an invitation to my address',
      params: idParams,
      body: acceptanceSchema.nullish(),
      response: { 200: membershipSchema },
    },
    handler: ({ account, params, body }) =>
      changeAsInvitee(services, account, params.id, change =>
        acceptInvitation(change, body?.displayName),
      ),
  });

  api.post('/invitations/:id/decline', {
    config: { access: 'account' },
    schema: { summary: 'Decline an invitation to my address', ...oneInvitation },
    handler: ({ account, params }) =>
      changeAsInvitee(services, account, params.id, declineInvitation),
  });
};
