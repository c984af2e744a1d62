import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import {
  BODY_TOO_LARGE,
  DATABASE_UNAVAILABLE,
  INTERNAL_ERROR,
  INVALID_REQUEST,
  ProblemError,
} from './problems';
import { isDatabaseOutage } from '../database/connection';

const OUTAGE_RETRY_AFTER_SECONDS = 5;

function convertToProblem(error: Error & { status?: number; limit?: number }): ProblemError {
  if (error instanceof ProblemError) return error;
  // Express and its body parser set `status`. Their messages quote the input, so none is passed on.
  if (error.status === BODY_TOO_LARGE.status) {
    return new ProblemError(BODY_TOO_LARGE, { detail: `The limit is ${error.limit} bytes` });
  }
  if (error.status && error.status < 500) {
    return new ProblemError(INVALID_REQUEST, {
      detail: 'The URL is malformed, or the body is not a JSON object in UTF-8',
    });
  }
  return isDatabaseOutage(error)
    ? new ProblemError(DATABASE_UNAVAILABLE, { retryAfterSeconds: OUTAGE_RETRY_AFTER_SECONDS })
    : new ProblemError(INTERNAL_ERROR);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { problemType, options } = convertToProblem(error);
    if (problemType.status >= 500) {
      // An outage fails every request, and the background tasks already log its cause.
      const level = problemType === DATABASE_UNAVAILABLE ? 'debug' : 'error';
      logger[level]({ err: error, operation: response.locals.operationId }, 'request failed');
    }
    if (options.retryAfterSeconds) response.setHeader('Retry-After', options.retryAfterSeconds);
    if (problemType.status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
    response
      .status(problemType.status)
      .type('application/problem+json')
      .json({ ...problemType, detail: options.detail });
  };
}
