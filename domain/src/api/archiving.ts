import { z } from 'zod';
import { text } from './fields';
import { pageQuery } from './paging';

/** In a patch, archives the record or restores it. */
export const archiving = { archived: z.boolean().optional() };

/** A list shows the records in use, or with `archived=true` the others. */
export const archivableQuery = pageQuery.extend({
  q: text(0, 200).optional(),
  archived: z.stringbool().optional(),
});
export type ArchivableQuery = z.output<typeof archivableQuery>;
