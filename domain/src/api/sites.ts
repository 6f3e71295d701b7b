import { z } from 'zod';
import { archiving } from './archiving';
import { id, instant, text, timeZone } from './fields';

export const newSiteSchema = z.object({
  id: id.optional(),
  name: text(1, 80),
  timeZone: timeZone.optional(),
});
export type NewSite = z.output<typeof newSiteSchema>;

export const sitePatchSchema = newSiteSchema.omit({ id: true }).partial().extend(archiving);
export type SitePatch = z.output<typeof sitePatchSchema>;

export const siteSchema = z.object({
  id,
  orgId: id,
  name: z.string(),
  timeZone: z.string(),
  assetCount: z.int(),
  archivedAt: instant.nullable(),
});
export type Site = z.output<typeof siteSchema>;
