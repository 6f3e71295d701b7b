import { z } from 'zod';
import { sparklineSchema } from './alerts';
import { archivableQuery, archiving } from './archiving';
import { commaList, id, instant, text } from './fields';
import { pageOf } from './paging';
import { sensorSchema } from './sensors';
import { siteSchema } from './sites';

export const category = text(0, 80);

export const newAssetSchema = z.object({
  id: id.optional(),
  siteId: id,
  name: text(1, 120),
  category: category.optional(),
  location: text(0, 200).optional(),
  tag: text(0, 80).optional(),
  make: text(0, 120).optional(),
  model: text(0, 120).optional(),
  serialNumber: text(0, 120).optional(),
  notes: text(0, 4000).optional(),
  teamId: id.nullish(),
});
export type NewAsset = z.output<typeof newAssetSchema>;

export const unknownAssetDetails = {
  teamId: null,
  category: '',
  location: '',
  tag: '',
  make: '',
  model: '',
  serialNumber: '',
  notes: '',
};

export const assetPatchSchema = newAssetSchema.omit({ id: true }).partial().extend(archiving);
export type AssetPatch = z.output<typeof assetPatchSchema>;

export const assetQuery = archivableQuery.extend({
  siteId: commaList(id).optional(),
  teamId: commaList(id).optional(),
  category: category.optional(),
});
export type AssetQuery = z.output<typeof assetQuery>;

export const assetSchema = z.object({
  id,
  siteId: id,
  siteName: z.string(),
  timeZone: z.string(),
  name: z.string(),
  category: z.string(),
  location: z.string(),
  tag: z.string(),
  make: z.string(),
  model: z.string(),
  serialNumber: z.string(),
  notes: z.string(),
  teamId: id.nullable(),
  teamName: z.string().nullable(),
  archivedAt: instant.nullable(),
});
export type Asset = z.output<typeof assetSchema>;

export const assetDetailSchema = assetSchema.extend({
  openOrderCount: z.int(),
  sensors: z.array(sensorSchema),
});
export type AssetDetail = z.output<typeof assetDetailSchema>;

export const assetsBySiteQuery = assetQuery.extend({
  /** Sites that are folded on screen: still counted, but their assets are not paged through. */
  exceptSiteId: commaList(id).optional(),
});
export type AssetsBySiteQuery = z.output<typeof assetsBySiteQuery>;

const sensorGlanceSchema = sensorSchema
  .pick({
    id: true,
    name: true,
    metric: true,
    unit: true,
    lastValue: true,
    lastReadingAt: true,
    lastReceivedAt: true,
    online: true,
    probeFault: true,
    thresholds: true,
    archivedAt: true,
  })
  .extend({ sparkline: sparklineSchema });
export type SensorGlance = z.output<typeof sensorGlanceSchema>;

const assetGlanceSchema = assetDetailSchema
  .pick({
    id: true,
    siteId: true,
    name: true,
    category: true,
    location: true,
    tag: true,
    timeZone: true,
    openOrderCount: true,
  })
  .extend({ sensors: z.array(sensorGlanceSchema) });
export type AssetGlance = z.output<typeof assetGlanceSchema>;

export const assetsBySiteSchema = pageOf(assetGlanceSchema).extend({
  /** On the first page only, and about every asset that matches. */
  summary: z
    .object({
      sites: z.array(siteSchema.pick({ id: true, name: true, assetCount: true })),
      sensors: z.int(),
      pastThreshold: z.int(),
      offline: z.int(),
    })
    .optional(),
});
export type AssetsBySite = z.output<typeof assetsBySiteSchema>;

/** A phone saves the directory as one reply, and saves none of over 0.5 MB. */
export const ASSET_DIRECTORY_BYTES = 490_000;

export const assetDirectorySchema = z.object({
  /** Those of the caller's teams first, then by name, for as long as they fit. */
  items: z.array(
    assetSchema.pick({ id: true, name: true, siteName: true, location: true, tag: true }),
  ),
  /** Of all assets in use. */
  total: z.int(),
});
export type AssetDirectory = z.output<typeof assetDirectorySchema>;
export type AssetEntry = AssetDirectory['items'][number];

export const categorySchema = z.object({ name: z.string(), assetCount: z.int() });
export type Category = z.output<typeof categorySchema>;
