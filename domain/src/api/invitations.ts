import { z } from 'zod';
import { invitationStatuses, roles } from '../vocabulary';
import { commaList, email, growingEnum, id, instant, text } from './fields';
import { displayName } from './organizations';
import { pageQuery } from './paging';

export const INVITATION_DAYS = 7;
/** The first send is one of them. */
export const MOST_INVITATION_SENDS = 3;

export const newInvitationSchema = z.object({
  id: id.optional(),
  email,
  role: z.enum(roles),
  teamIds: z.array(id).max(100).optional(),
  /** Shown until the invitee gives their own. */
  displayName: displayName.optional(),
});
export type NewInvitation = z.output<typeof newInvitationSchema>;

export const acceptanceSchema = z.object({ displayName: displayName.optional() });

export const invitationQuery = pageQuery.extend({
  q: text(0, 254).optional(),
  status: commaList(z.enum(invitationStatuses)).optional(),
});
export type InvitationQuery = z.output<typeof invitationQuery>;

export const invitationSchema = z.object({
  id,
  orgId: id,
  /** The member that it stands for, who is removed if it is declined or revoked. */
  memberId: id,
  email: z.string(),
  role: growingEnum(roles),
  teamIds: z.array(id),
  invitedBy: id,
  status: growingEnum(invitationStatuses),
  expiresAt: instant,
  sentCount: z.int(),
  /** False on a server without SMTP, where the invitee has to be told some other way. */
  canMail: z.boolean(),
  createdAt: instant,
});
export type Invitation = z.output<typeof invitationSchema>;
