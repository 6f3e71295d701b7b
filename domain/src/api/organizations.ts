import { z } from 'zod';
import { id, instant, text, timeZone } from './fields';

export const displayName = text(1, 80);

export const newOrganizationSchema = z.object({
  id: id.optional(),
  name: text(1, 80),
  timeZone,
  displayName: displayName.optional(),
});
export type NewOrganization = z.output<typeof newOrganizationSchema>;

export const organizationEditSchema = newOrganizationSchema
  .pick({ name: true, timeZone: true })
  .partial();
export type OrganizationEdit = z.output<typeof organizationEditSchema>;

export const organizationSchema = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  createdAt: instant,
});
export type Organization = z.output<typeof organizationSchema>;
