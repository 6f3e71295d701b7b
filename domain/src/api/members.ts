import { z } from 'zod';
import { memberStatuses, roles } from '../vocabulary';
import { membershipSchema } from './accounts';
import { commaList, id, text } from './fields';
import { invitationSchema } from './invitations';
import { displayName } from './organizations';
import { pageOf, pageQuery } from './paging';

export const memberQuery = pageQuery.extend({
  /** Part of a name or an address. */
  q: text(0, 254).optional(),
  status: commaList(z.enum(memberStatuses)).optional(),
  role: commaList(z.enum(roles)).optional(),
  teamId: commaList(id).optional(),
  notInTeamId: id.optional(),
});
export type MemberQuery = z.output<typeof memberQuery>;

export const roleChangeSchema = z.object({ role: z.enum(roles) });

export const profileEditSchema = z.object({ displayName, alertMail: z.boolean() }).partial();
export type ProfileEdit = z.output<typeof profileEditSchema>;

export const memberSchema = membershipSchema.omit({ organization: true, alertMail: true }).extend({
  /** For an invited member, the teams that accepting will join, with no place in the round yet. */
  teams: z.array(z.object({ id, name: z.string(), roundRobinOrder: z.int().nullable() })),
  openOrderCount: z.int(),
  /** Set while the member is invited. */
  invitation: invitationSchema
    .pick({ id: true, status: true, expiresAt: true, sentCount: true })
    .nullable(),
});
export type Member = z.output<typeof memberSchema>;

/** The counts cover every member that matches, on this page or another. */
export const memberPageSchema = pageOf(memberSchema).extend({
  counts: z.object({ active: z.int(), invited: z.int(), deactivated: z.int() }),
});
export type MemberPage = z.output<typeof memberPageSchema>;
