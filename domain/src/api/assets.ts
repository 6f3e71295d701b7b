import { z } from 'zod';
import { id, instant, text } from './fields';

export const newAssetSchema = z.object({
  id: id.optional(),
  siteId: id,
  name: text(1, 120),
  category: text(0, 80).optional(),
  location: text(0, 200).optional(),
  tag: text(0, 80).optional(),
  make: text(0, 120).optional(),
  model: text(0, 120).optional(),
  serialNumber: text(0, 120).optional(),
  notes: text(0, 4000).optional(),
  teamId: id.nullish(),
});
export type NewAsset = z.output<typeof newAssetSchema>;

export const assetSchema = z.object({
  id,
  siteId: id,
  name: z.string(),
  category: z.string(),
  location: z.string(),
  tag: z.string(),
  make: z.string(),
  model: z.string(),
  serialNumber: z.string(),
  notes: z.string(),
  teamId: id.nullable(),
  archivedAt: instant.nullable(),
});
export type Asset = z.output<typeof assetSchema>;
