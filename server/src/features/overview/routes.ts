import { overviewSchema } from '@domain/api/overview';
import type { Routes } from '../../platform/routing';
import { describeOverview } from './describe-overview';

export const overviewRoutes: Routes = api => {
  api.get('/overview', {
    config: { access: 'member' },
    schema: {
      summary: 'My counts, the latest alerts and my next orders',
      response: { 200: overviewSchema },
    },
    handler: ({ view }) => view(describeOverview),
  });
};
