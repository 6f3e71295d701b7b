import type { Api } from '../platform/routing';

/** Many HTTP clients name a content type on every call, and Fastify refuses one without a body. */
export function allowEmptyBodies(api: Api): void {
  api.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const isEmpty = (headers['content-length'] ?? '0') === '0' && !headers['transfer-encoding'];
    if (isEmpty) headers['content-type'] = undefined;
    done();
  });
}
