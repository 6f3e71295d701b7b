import { SECOND } from '@domain/durations';
import { unauthenticated } from '../../platform/refusal';
import { bearerToken, type Api } from '../../platform/routing';
import { hashSecret } from '../../platform/secrets';
import type { Services } from '../../platform/services';

/** Times every route that is added after this call. Without a token it does nothing at all. */
export async function publishMetrics(api: Api, services: Services): Promise<void> {
  const { metricsToken } = services.settings;
  if (!metricsToken) return;

  const { Histogram } = await import('prom-client');
  const { createRegistry } = await import('./registry');
  const registry = createRegistry(services);
  const durations = new Histogram({
    name: 'wrenchline_request_duration_seconds',
    help: 'Time taken to answer a request.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  api.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const route = routeOptions.url ?? 'unknown';
    durations.observe({ method, route, status: statusCode }, elapsedTime / SECOND);
    done();
  });

  api.get('/metrics', {
    config: { access: 'own-credential' },
    schema: { summary: 'Metrics for Prometheus, to the bearer of METRICS_TOKEN' },
    handler: async (request, reply) => {
      // Comparing hashes takes no longer for a guess that is nearly right.
      if (hashSecret(bearerToken(request) ?? '') !== hashSecret(metricsToken)) {
        throw unauthenticated('Send METRICS_TOKEN as a bearer token.');
      }
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  });
}
