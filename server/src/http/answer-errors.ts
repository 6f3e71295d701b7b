import { SECOND } from '@domain/durations';
import { throttle } from 'es-toolkit';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { invalid, Refusal } from '../platform/refusal';
import { isOutage } from '../store/dialects/is-outage';
import { InvalidCursorError } from '../store/paging';

const MOST_FIELDS_NAMED = 20;

// An outage fails every request alike, and the log may share the disk that is full.
const logOutage = throttle(
  ({ log }: FastifyRequest, err: Error) => log.error({ err }, 'The database is unavailable'),
  SECOND,
  { edges: ['leading'] },
);

function invalidFields({ validation = [], validationContext = 'body' }: FastifyError): Refusal {
  const fields: Record<string, string> = {};
  for (const { instancePath, message = 'Invalid' } of validation.slice(0, MOST_FIELDS_NAMED)) {
    fields[instancePath.slice(1).replaceAll('/', '.') || validationContext] ??= message;
  }
  return invalid(fields);
}

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  const { statusCode = 500, validation, message } = error;
  if (validation) return invalidFields(error);
  if (error instanceof Refusal) return error;
  if (error instanceof InvalidCursorError) return invalid({ cursor: 'Not a cursor of this list' });
  if (statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 2 ** 20;
    return new Refusal(413, 'too_large', `The body is over the limit of ${megabytes} MB.`);
  }
  if (statusCode < 500) return new Refusal(statusCode, 'bad_request', message);
  if (isOutage(error)) {
    logOutage(request, error);
    return new Refusal(
      503,
      'storage_unavailable',
      'The server cannot use its database at the moment. Try again shortly.',
      { retryAfterSeconds: 5 },
    );
  }

  // The route's pattern is logged in place of the URL, which may hold an ingest key.
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  return new Refusal(500, 'internal', 'The server could not finish this request.');
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, details } = toRefusal(error, request);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.code(status).send({ code, message, ...details });
}
