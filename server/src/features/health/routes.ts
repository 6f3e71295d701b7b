import { healthSchema } from '@domain/api/health';
import type { Routes } from '../../platform/routing';
import { version } from '../../platform/version';

export const healthRoutes: Routes = api => {
  api.get('/health', {
    config: { access: 'public' },
    schema: { summary: 'Whether the server is up', response: { 200: healthSchema } },
    handler: () => ({ product: 'wrenchline' as const, version, status: 'ok' }),
  });
};
