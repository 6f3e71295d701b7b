import { z } from 'zod';

/** Loose, because some refusals carry more: a 409 on an order adds `current`. */
export const errorSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
