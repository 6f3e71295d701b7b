import { z } from 'zod';
import { MINUTE } from '../durations';
import { invitationStatuses, memberStatuses, roles } from '../vocabulary';
import { email, growingEnum, id, instant } from './fields';
import { organizationSchema } from './organizations';

export const SIGN_IN_CODE_DIGITS = 8;
export const SIGN_IN_CODE_LIFETIME = 10 * MINUTE;

export const startSignInSchema = z.object({ email });

export const verifySignInSchema = z.object({
  email,
  code: z.string().trim().length(SIGN_IN_CODE_DIGITS),
});
export type VerifySignIn = z.output<typeof verifySignInSchema>;

export const refreshTokenSchema = z.object({ refreshToken: z.string().max(200) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPairSchema>;

export const membershipSchema = z.object({
  id,
  orgId: id,
  authUserId: id.nullable(),
  email: z.string(),
  displayName: z.string(),
  role: growingEnum(roles),
  status: growingEnum(memberStatuses),
  alertMail: z.boolean(),
  createdAt: instant,
  organization: organizationSchema,
});
export type Membership = z.output<typeof membershipSchema>;

/** An invitation as its invitee sees it. */
const receivedInvitationSchema = z.object({
  id,
  orgId: id,
  organizationName: z.string(),
  email: z.string(),
  role: growingEnum(roles),
  teamIds: z.array(id),
  teamNames: z.array(z.string()),
  invitedBy: id,
  invitedByName: z.string(),
  status: growingEnum(invitationStatuses),
  expiresAt: instant,
  sentCount: z.int(),
});
export type ReceivedInvitation = z.output<typeof receivedInvitationSchema>;

export const meSchema = z.object({
  email: z.string(),
  /** Active and deactivated ones. */
  memberships: z.array(membershipSchema),
  /** Each organisation's latest, unless it was answered: pending, expired or revoked. */
  invitations: z.array(receivedInvitationSchema),
  canCreateOrganization: z.boolean(),
  /** False on a server without SMTP, where no alert reaches a closed app. */
  canMail: z.boolean(),
});
export type Me = z.output<typeof meSchema>;
