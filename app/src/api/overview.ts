import { overviewSchema } from '@domain/api/overview';
import { defineQuery } from './defineQuery';

/** As the server last said. Screens use `hooks/useWorkOrders`, which adds pending changes. */
export const useServerOverview = defineQuery({
  name: 'overview',
  request: () => ({ path: '/overview' }),
  reply: overviewSchema,
  // Beyond the first three, these decide an Admin's next setup step.
  shows: [
    'workOrders',
    'alerts',
    'notifications',
    'teams',
    'members',
    'sites',
    'assets',
    'sensors',
    'rules',
  ],
});
