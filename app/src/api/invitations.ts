import { invitationSchema, type NewInvitation } from '@domain/api/invitations';
import { defineMutation } from './defineMutation';

export const useInvite = defineMutation({
  name: 'invite',
  request: (body: NewInvitation) => ({ method: 'POST', path: '/invitations', body }),
  reply: invitationSchema,
  changes: ['members'],
});

export const useResendInvitation = defineMutation({
  name: 'resendInvitation',
  request: (id: string) => ({ method: 'POST', path: `/invitations/${id}/resend` }),
  reply: invitationSchema,
  changes: ['members'],
});

export const useRevokeInvitation = defineMutation({
  name: 'revokeInvitation',
  request: (id: string) => ({ method: 'POST', path: `/invitations/${id}/revoke` }),
  reply: invitationSchema,
  changes: ['members'],
});
