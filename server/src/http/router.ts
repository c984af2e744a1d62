import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import { promisify } from 'node:util';
import type { z } from 'zod';

import { createComputeBudget } from './computeBudget';
import type { Endpoint, Route } from './endpoint';
import { PreparedBody } from './preparedBody';
import { INVALID_REQUEST, ProblemError } from './problems';
import { createRateLimiter } from './rateLimiter';
import type { AppContext } from '../context';
import { authenticateRequest } from '../features/auth/authentication';

const DEFAULT_MAX_BODY_BYTES = 8192;
const MAX_REPORTED_ISSUE_COUNT = 5;

function parseInput(name: 'params' | 'query' | 'body', schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const detail = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${[name, ...path].join('.')}: ${message}`)
    .join('; ');
  throw new ProblemError(INVALID_REQUEST, { detail });
}

async function sendResult(
  endpoint: Endpoint,
  result: unknown,
  request: Request,
  response: Response,
): Promise<void> {
  if (result === undefined) return void response.status(204).end();
  const body = result instanceof PreparedBody ? result : new PreparedBody(result);
  if (endpoint.isConditional) {
    response.setHeader('ETag', body.etag);
    // Not `request.fresh`, which is false with the `Cache-Control: no-cache` that fetch adds.
    const isUnchanged = request.headers['if-none-match']?.includes(body.etag);
    if (isUnchanged) return void response.status(304).end();
  }
  await body.send(request, response);
}

function createRequestHandler(context: AppContext, { endpoint, handle }: Route): RequestHandler {
  const {
    operationId,
    rateLimit,
    computeMsPerMinute,
    maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
  } = endpoint;
  const rateLimiter = rateLimit && createRateLimiter(context.pool, operationId, rateLimit);
  const runWithinBudget =
    computeMsPerMinute && createComputeBudget(context.clock, computeMsPerMinute);
  const readBody = promisify(express.json({ limit: maxBodyBytes }));

  return async (request, response) => {
    response.locals.operationId = operationId;
    // The credential and the rate limit come first, so that a refused body is never parsed.
    const session = await authenticateRequest(context, endpoint.credential, request);
    if (rateLimiter && session) await rateLimiter.consume(session.accreditationHash);
    if (endpoint.body) await readBody(request, response);

    const callHandler = (): unknown =>
      handle({
        params: endpoint.params && parseInput('params', endpoint.params, request.params),
        query: endpoint.query && parseInput('query', endpoint.query, request.query),
        body: endpoint.body && parseInput('body', endpoint.body, request.body),
        session,
        getClientAddress: () => request.ip,
      });
    const result = await (runWithinBudget && session
      ? runWithinBudget(session.accreditationHash, callHandler)
      : callHandler());
    await sendResult(endpoint, result, request, response);
  };
}

export function registerRoutes(app: Express, context: AppContext, routes: Route[]): void {
  for (const route of routes) {
    const { method, path } = route.endpoint;
    app[method](path.replace(/\{(\w+)\}/g, ':$1'), createRequestHandler(context, route));
  }
}
