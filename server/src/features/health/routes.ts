import { errorSchema } from '@domain/api/errors';
import { healthSchema } from '@domain/api/health';
import type { Routes } from '../../platform/routing';
import { version } from '../../platform/version';
import { watchWrites } from './watch-writes';

const identity = { product: 'wrenchline', version } as const;

export const healthRoutes: Routes = (api, services) => {
  const writes = watchWrites(services);
  api.addHook('onClose', writes.stop);

  api.get('/health', {
    config: { access: 'public' },
    // Uptime monitors tend to ask with HEAD.
    exposeHeadRoute: true,
    schema: {
      summary: 'Whether the server can write its database and run its timers',
      response: { 200: healthSchema, 503: errorSchema.extend(healthSchema.shape) },
    },
    handler: async (_request, reply) => {
      const message = [
        ...(writes.isWritable() ? [] : ['The database cannot be written.']),
        ...[...services.stalledTimers].map(name => `The timer "${name}" has stalled.`),
      ].join(' ');
      if (!message) return reply.send({ ...identity, status: 'ok' });
      return reply.code(503).send({ ...identity, status: 'failing', code: 'unhealthy', message });
    },
  });
};
