import { MINUTE } from '@domain/durations';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { publishMetrics } from '../features/metrics/publish-metrics';
import { notFound } from '../platform/refusal';
import type { Api } from '../platform/routing';
import type { Services } from '../platform/services';
import { allowEmptyBodies } from './allow-empty-bodies';
import { answerError } from './answer-errors';
import { drainOnClose } from './drain-on-close';
import { featureRoutes } from './features';
import { guardRoutes } from './guard-routes';
import { ignoreBlankFilters } from './ignore-blank-filters';
import { publishOpenApi } from './publish-openapi';
import { UpgradeOnlyLive } from './upgrade-only-live';

/** The whole API, not yet listening. */
export async function buildApi(services: Services): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const api = Fastify({
    loggerInstance,
    // A line for every reading would drown the log, and a URL may hold an ingest key.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.settings.trustProxy,
    requestTimeout: 5 * MINUTE,
    http: { IncomingMessage: UpgradeOnlyLive },
    exposeHeadRoutes: false,
    // A request that has arrived is served, also during a shutdown.
    return503OnClosing: false,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => Promise.reject(notFound()));
  // A phone would otherwise keep replies on its disk, tokens among them, even after sign-out.
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  allowEmptyBodies(api);
  ignoreBlankFilters(api);
  drainOnClose(api);
  guardRoutes(api, services);
  await publishOpenApi(api);
  await publishMetrics(api, services);

  for (const [feature, addRoutes] of Object.entries(featureRoutes)) {
    await api.register(async (scope: Api) => {
      scope.addHook('onRoute', route => {
        route.schema = { ...route.schema, tags: [feature] };
      });
      await addRoutes(scope, services);
    });
  }
  return api;
}
