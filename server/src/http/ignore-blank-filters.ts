import { omitBy } from 'es-toolkit';
import type { Api } from '../platform/routing';

/** `?since=&status=` filters nothing. A blank from a device, or in a write, is still an error. */
export function ignoreBlankFilters(api: Api): void {
  api.addHook('onRoute', route => {
    if (route.method !== 'GET' || route.config?.access === 'own-credential') return;
    route.preValidation = [
      (request, _reply, done) => {
        request.query = omitBy(request.query as Record<string, unknown>, value => value === '');
        done();
      },
      ...[route.preValidation ?? []].flat(),
    ];
  });
}
