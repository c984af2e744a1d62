import { z } from 'zod';

/** A kind of failure. Clients branch on `code`, which never changes. */
export interface ProblemType {
  status: number;
  code: string;
  title: string;
}

export function defineProblem(status: number, code: string, title: string): ProblemType {
  return { status, code, title };
}

export const INVALID_REQUEST = defineProblem(400, 'invalid_request', 'The request is invalid');
export const UNAUTHORIZED = defineProblem(
  401,
  'unauthorized',
  'The bearer token is missing, expired or revoked',
);
export const NOT_FOUND = defineProblem(404, 'not_found', 'The resource does not exist');
export const BODY_TOO_LARGE = defineProblem(413, 'body_too_large', 'The request body is too large');
export const RATE_LIMITED = defineProblem(429, 'rate_limited', 'Too many requests');
export const INTERNAL_ERROR = defineProblem(500, 'internal_error', 'The server failed');
export const DATABASE_UNAVAILABLE = defineProblem(
  503,
  'database_unavailable',
  'The database is unavailable',
);

export const problemSchema = z
  .object({ status: z.int(), code: z.string(), title: z.string(), detail: z.string().optional() })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details' });

/** Thrown by a handler to respond with problem details. */
export class ProblemError extends Error {
  constructor(
    readonly problemType: ProblemType,
    readonly options: { detail?: string; retryAfterSeconds?: number } = {},
  ) {
    super(problemType.title);
  }
}
