import { z } from 'zod';
import { archiving } from './archiving';
import { growingEnum, id, instant, text } from './fields';
import { pageOf } from './paging';

/** The kind of work, which picks the team's icon. */
export const trades = [
  'general',
  'refrigeration',
  'ventilation',
  'heating',
  'plumbing',
  'electrical',
] as const;
export type Trade = (typeof trades)[number];

export const newTeamSchema = z.object({
  id: id.optional(),
  name: text(2, 60),
  description: text(0, 500).optional(),
  trade: z.enum(trades).optional(),
});
export type NewTeam = z.output<typeof newTeamSchema>;

export const teamEditSchema = newTeamSchema.omit({ id: true }).partial().extend(archiving);
export type TeamEdit = z.output<typeof teamEditSchema>;

export const newTeamMemberSchema = z.object({ memberId: id });

export const teamSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  description: z.string(),
  trade: growingEnum(trades),
  archivedAt: instant.nullable(),
  createdAt: instant,
  /** Active members. */
  memberCount: z.int(),
  /** The first few of them. */
  memberNames: z.array(z.string()),
  openOrderCount: z.int(),
});
export type Team = z.output<typeof teamSchema>;

/** The counts cover every team that matches, on this page or another. */
export const teamPageSchema = pageOf(teamSchema).extend({
  counts: z.object({ teams: z.int(), openOrders: z.int() }),
});
export type TeamPage = z.output<typeof teamPageSchema>;
