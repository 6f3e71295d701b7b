import { idParams } from '@domain/api/fields';
import { problemReportSchema } from '@domain/api/problems';
import { workOrderDetailSchema } from '@domain/api/work-orders';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { reportProblem } from './report-problem';

export const problemRoutes: Routes = api => {
  api.post('/assets/:id/problems', {
    config: { access: 'member' },
    schema: {
      summary: "Report a problem, which opens an unassigned work order for the asset's team",
      params: idParams,
      body: problemReportSchema,
      response: createdResponses(workOrderDetailSchema),
    },
    handler: ({ change, params, body }, reply) =>
      answerCreated(reply, change(reportProblem, params.id, body)),
  });
};
