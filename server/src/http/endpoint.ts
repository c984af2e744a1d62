import type { z } from 'zod';

import type { PreparedBody } from './preparedBody';
import type { ProblemType } from './problems';
import type { RateLimit } from './rateLimiter';
import type { Session } from '../features/auth/sessionStore';

/** The one declaration from which both request validation and the OpenAPI document derive. */
export interface Endpoint {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/trackings/{id}`. */
  path: string;
  credential: 'none' | 'session' | 'operations';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  maxBodyBytes?: number;
  /** Counted per accreditation, so that signing in again does not reset it. */
  rateLimit?: RateLimit;
  /** Per accreditation and process, the time for validation and a synchronous handler. */
  computeMsPerMinute?: number;
  /** The body of a 200. A handler that returns undefined responds with 204. */
  response?: z.ZodType;
  responseContentType?: 'text/plain';
  /** The response carries an ETag, and `If-None-Match` gives a 304. */
  isConditional?: boolean;
  /** The problems that the handler throws. */
  problems?: readonly ProblemType[];
}

type Parsed<TSchema> = TSchema extends z.ZodType ? z.output<TSchema> : undefined;

interface HandlerInput<TEndpoint extends Endpoint> {
  params: Parsed<TEndpoint['params']>;
  query: Parsed<TEndpoint['query']>;
  body: Parsed<TEndpoint['body']>;
  session: TEndpoint['credential'] extends 'session' ? Session : undefined;
  getClientAddress: () => string | undefined;
}

type ResponseBody<TSchema> = Parsed<TSchema> | PreparedBody<Parsed<TSchema>>;

type HandlerResult<TSchema> = TSchema extends z.ZodType
  ? ResponseBody<TSchema> | Promise<ResponseBody<TSchema>>
  : Promise<void>;

export interface Route {
  endpoint: Endpoint;
  handle: (input: Record<keyof HandlerInput<Endpoint>, unknown>) => unknown;
}

export function defineEndpoint<const TEndpoint extends Endpoint>(endpoint: TEndpoint): TEndpoint {
  return endpoint;
}

export function createRoute<TEndpoint extends Endpoint>(
  endpoint: TEndpoint,
  handle: (input: HandlerInput<TEndpoint>) => HandlerResult<TEndpoint['response']>,
): Route {
  return { endpoint, handle: handle as Route['handle'] };
}
