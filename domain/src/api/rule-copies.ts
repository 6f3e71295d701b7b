import { z } from 'zod';
import { category } from './assets';
import { growingEnum, id } from './fields';

export const copyRequestSchema = z
  .object({ category: category.nullish(), siteId: id.nullish(), dryRun: z.boolean().optional() })
  .refine(request => Boolean(request.category) || Boolean(request.siteId), {
    path: ['category'],
    error: 'Choose a category, a site or both',
  });
export type CopyRequest = z.output<typeof copyRequestSchema>;

export const skipReasons = ['other_unit', 'unclear_sensor', 'has_rule', 'no_sensor'] as const;
export type SkipReason = (typeof skipReasons)[number];

const target = z.object({ assetId: id, assetName: z.string(), siteName: z.string() });

export const copyResultSchema = z.object({
  copies: z.array(target.extend({ sensorName: z.string().nullable() })),
  skipped: z.array(target.extend({ reason: growingEnum(skipReasons) })),
});
export type CopyResult = z.output<typeof copyResultSchema>;
