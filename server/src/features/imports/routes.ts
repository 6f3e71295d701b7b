import { idParams } from '@domain/api/fields';
import {
  MAX_IMPORT_BYTES,
  readingImportQuery,
  readingReportSchema,
  recordImportQuery,
  recordKinds,
  recordReportSchema,
} from '@domain/api/imports';
import { acceptFiles, type Routes } from '../../platform/routing';
import { importReadings } from './import-readings';
import { importRecords } from './import-records';
import { requireUnitSettled } from './require-unit-settled';

const description = 'The body is the file itself, CSV or XLSX, under any content type.';

function fileOf({ body }: { body: unknown }): Uint8Array {
  return body instanceof Uint8Array ? body : new Uint8Array();
}

export const importRoutes: Routes = api => {
  acceptFiles(api);

  for (const kind of recordKinds) {
    api.post(`/imports/${kind}`, {
      config: { access: 'manageAssets' },
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary: `Import ${kind} from a file, all or nothing`,
        description,
        querystring: recordImportQuery,
        response: { 200: recordReportSchema },
      },
      handler: request => importRecords(request, kind, fileOf(request), request.query),
    });
  }

  api.post('/sensors/:id/readings/import', {
    config: { access: 'manageAssets' },
    bodyLimit: MAX_IMPORT_BYTES,
    schema: {
      summary: "Import a data logger's file as the history of a sensor",
      description,
      params: idParams,
      querystring: readingImportQuery,
      response: { 200: readingReportSchema },
    },
    handler: request =>
      importReadings(request, request.params.id, fileOf(request), request.query, {
        approve: report => requireUnitSettled(report, request.query),
      }),
  });
};
