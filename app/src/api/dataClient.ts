import type { Send } from './http';
import type { AuthService, DataService } from './types';

export function createDataClient(send: Send, auth: AuthService): DataService {
  return {
    request: (caller, request, schema) =>
      auth.withAccessToken(caller, accessToken => {
        const headers = {
          ...request.headers,
          Authorization: `Bearer ${accessToken}`,
          ...(caller.organizationId && { 'X-Organization-Id': caller.organizationId }),
        };
        return send(caller.serverUrl, { ...request, headers }, schema);
      }),
  };
}
