import { type FileReport, readingReportSchema, recordReportSchema } from '@domain/api/imports';
import type { z } from 'zod';
import { IMPORT_TIMEOUT_MS } from '../config/limits';
import { defineMutation } from './defineMutation';
import type { ApiRequest } from './types';

function defineImport<Report extends FileReport>(name: string, reply: z.ZodType<Report>) {
  const request =
    (dryRun: boolean) =>
    ({ query, ...rest }: Pick<ApiRequest, 'path' | 'query' | 'upload'>): ApiRequest => ({
      ...rest,
      method: 'POST',
      query: { ...query, dryRun },
      headers: { 'Content-Type': 'application/octet-stream' },
      timeoutMs: IMPORT_TIMEOUT_MS,
    });

  return {
    report: reply,
    usePreview: defineMutation({
      name: `preview${name}`,
      request: request(true),
      reply,
      changes: [],
    }),
    useCommit: defineMutation({
      name: `import${name}`,
      request: request(false),
      reply,
      changes: ['sites', 'assets', 'sensors', 'alerts'],
    }),
  };
}

export type ImportEndpoint<Report extends FileReport> = ReturnType<typeof defineImport<Report>>;

export const recordImport = defineImport('Records', recordReportSchema);
export const readingImport = defineImport('Readings', readingReportSchema);
