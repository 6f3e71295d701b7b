import { z } from 'zod';

/** `product` is how the app tells a Wrenchline server from any other address. */
export const healthSchema = z.object({
  product: z.literal('wrenchline'),
  version: z.string(),
  status: z.string(),
});
