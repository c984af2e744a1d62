/**
 * `client` is a 4xx other than 401 and `server` a 5xx. `invalid_response` is a reply that the API
 * did not write in full, such as a captive portal's page or a truncated body.
 */
type ApiErrorKind =
  'network' | 'timeout' | 'unauthorized' | 'client' | 'server' | 'invalid_response';

interface ApiErrorDetails {
  status?: number;
  code?: string;
  retryAfterSeconds?: number;
}

/** Holds no request data, since that includes the bearer token. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  /** The `code` of the problem details. */
  readonly code: string | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(kind: ApiErrorKind, url: string | undefined, details: ApiErrorDetails = {}) {
    super(`Request to ${url} failed: kind "${kind}", status ${details.status ?? 'none'}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorKind(error: unknown, ...kinds: ApiErrorKind[]): error is ApiError {
  return error instanceof ApiError && kinds.includes(error.kind);
}

/** Returns true when no answer from the API arrived. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorKind(error, 'network', 'timeout', 'invalid_response');
}
