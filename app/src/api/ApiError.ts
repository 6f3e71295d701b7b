/**
 * - `unreachable`: nothing came back from our server, which may still have done the work.
 * - `not_wrenchline`: something else answered, such as a captive portal or another web site.
 * - `storage`: the phone could not read or write its own storage.
 * - `refused`: our server answered with an error.
 */
type FailureKind = 'unreachable' | 'not_wrenchline' | 'storage' | 'refused';

interface FailureDetails {
  status?: number;
  code?: string;
  message?: string;
  fields?: Record<string, string>;
  current?: unknown;
  [extra: string]: unknown;
}

export class ApiError extends Error {
  readonly kind: FailureKind;
  readonly status: number | undefined;
  readonly code: string;
  /** The message for each field that a 422 names. */
  readonly fields: Record<string, string>;
  /** The record as it stands, undecoded, when a 409 carries it. */
  readonly current: unknown;
  /** The whole refusal, for the few that carry more than the above. */
  readonly body: Record<string, unknown>;

  constructor(kind: FailureKind, details: FailureDetails = {}) {
    super(details.message ?? kind);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status;
    this.code = details.code ?? kind;
    this.fields = details.fields ?? {};
    this.current = details.current;
    this.body = details;
  }
}

export function isRefusal(error: unknown, ...statuses: number[]): boolean {
  return (
    error instanceof ApiError &&
    error.kind === 'refused' &&
    statuses.some(status => status === error.status)
  );
}

/** An expired token, a time-out and a rate limit say nothing against the request itself. */
const PASSING_STATUSES = [401, 408, 429];

export const isFinal = ({ kind, status = 500 }: ApiError): boolean =>
  kind === 'refused' && status < 500 && !PASSING_STATUSES.includes(status);

/** For `catch`: passes on a failed call as a value, and lets a programming error through. */
export function expectApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  throw error;
}

export function throwStorageError(): never {
  throw new ApiError('storage');
}
