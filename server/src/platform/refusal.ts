/** A request that the server turns down on purpose. It becomes `{code, message, ...details}`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** `retryAfterSeconds` is also sent as the `Retry-After` header. */
    readonly details: { retryAfterSeconds?: number } & Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function unauthenticated(message = 'Sign in to continue.'): Refusal {
  return new Refusal(401, 'unauthenticated', message);
}

export function forbidden(message = 'Your role does not allow this.'): Refusal {
  return new Refusal(403, 'forbidden', message);
}

export function notFound(): Refusal {
  return new Refusal(404, 'not_found', 'Nothing was found at this address.');
}

export function invalid(fields: Record<string, string>, code = 'invalid'): Refusal {
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join('; ');
  return new Refusal(422, code, message, { fields });
}

/** A 422 with a code and a whole sentence of its own, which a form also shows at `field`. */
export function unacceptable(field: string, code: string, message: string): Refusal {
  return new Refusal(422, code, message, { fields: { [field]: message } });
}
