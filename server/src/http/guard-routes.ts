import { can } from '@domain/permissions';
import type { FastifyRequest } from 'fastify';
import { identifyCaller } from '../features/accounts/identify-caller';
import { authenticate } from '../features/accounts/sessions';
import { forbidden, unauthenticated } from '../platform/refusal';
import { bearerToken, type Access, type Api } from '../platform/routing';
import { actAs } from '../platform/scope';
import type { Services } from '../platform/services';

async function admit(
  services: Services,
  request: FastifyRequest,
  access: Exclude<Access, 'public' | 'own-credential'>,
): Promise<void> {
  const token = bearerToken(request);
  if (!token) throw unauthenticated();
  const { memberships, ...account } = await authenticate(services, token);
  request.account = account;
  if (access === 'account') return;

  const caller = identifyCaller(memberships, request.headers['x-organization-id']?.toString());
  if (access !== 'member' && !can(caller.role, access)) throw forbidden();
  Object.assign(request, actAs(services, caller));
}

/** Checks each route's `access` before its body is read. A route without one stops the start. */
export function guardRoutes(api: Api, services: Services): void {
  api.decorateRequest('account');
  api.decorateRequest('view');
  api.decorateRequest('change');

  api.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} does not say who may call it.`);
    if (access === 'public' || access === 'own-credential') return;
    route.onRequest = [
      request => admit(services, request, access),
      ...[route.onRequest ?? []].flat(),
    ];
  });
}
