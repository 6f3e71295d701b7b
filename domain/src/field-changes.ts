import { z } from 'zod';

const fieldValue = z.union([z.string(), z.number(), z.boolean(), z.null()]);
type Fields = Partial<Record<string, z.output<typeof fieldValue>>>;

export const fieldChangeSchema = z.object({ field: z.string(), from: fieldValue, to: fieldValue });
export type FieldChange = z.output<typeof fieldChangeSchema>;

/** The fields that `after` sets to something new, for timelines and the audit log. */
export function changedFields(before: Fields, after: Fields): FieldChange[] {
  return Object.entries(after).flatMap(([field, to]) => {
    const from = before[field] ?? null;
    return to === undefined || to === from ? [] : [{ field, from, to }];
  });
}
