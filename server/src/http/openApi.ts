import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { groupBy } from '@tukki/transit';
import { z } from 'zod';

import type { Endpoint } from './endpoint';
import {
  BODY_TOO_LARGE,
  DATABASE_UNAVAILABLE,
  INVALID_REQUEST,
  problemSchema,
  RATE_LIMITED,
  UNAUTHORIZED,
  type ProblemType,
} from './problems';

type Responses = RouteConfig['responses'];

const SECURITY_SCHEMES = {
  session: 'The token from `POST /auth/accreditation`',
  operations: "The server's `OPERATIONS_API_KEY`",
};

/** Returns the handler's problems and those that the router can raise before it. */
export function getProblemTypes(endpoint: Endpoint): ProblemType[] {
  const {
    params,
    query,
    body,
    credential,
    rateLimit,
    computeMsPerMinute,
    problems = [],
  } = endpoint;
  return [
    ...(params || query || body ? [INVALID_REQUEST] : []),
    ...(credential === 'none' ? [] : [UNAUTHORIZED, DATABASE_UNAVAILABLE]),
    ...(body ? [BODY_TOO_LARGE] : []),
    ...(rateLimit || computeMsPerMinute ? [RATE_LIMITED] : []),
    ...problems,
  ];
}

function describeProblems(endpoint: Endpoint): Responses {
  const responses: Responses = {};
  for (const [status, problemTypes] of groupBy(getProblemTypes(endpoint), (type) => type.status)) {
    responses[status] = {
      description: problemTypes.map(({ code, title }) => `\`${code}\`: ${title}`).join('. '),
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return responses;
}

function describeSuccesses(endpoint: Endpoint): Responses {
  const { response, responseContentType = 'application/json', isConditional } = endpoint;
  const isOptional = response instanceof z.ZodOptional;
  const schema = isOptional ? (response.unwrap() as z.ZodType) : response;
  return {
    ...(schema && { 200: { description: 'OK', content: { [responseContentType]: { schema } } } }),
    ...((!schema || isOptional) && { 204: { description: 'No content' } }),
    ...(isConditional && { 304: { description: '`If-None-Match` holds the current ETag' } }),
  };
}

function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const { operationId, summary, method, path, credential, params, query, body } = endpoint;
  return {
    operationId,
    summary,
    method,
    path,
    security: credential === 'none' ? [] : [{ [credential]: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: { ...describeSuccesses(endpoint), ...describeProblems(endpoint) },
  };
}

export function createOpenApiDocument(endpoints: readonly Endpoint[]): object {
  const generator = new OpenApiGeneratorV31([
    ...Object.entries(SECURITY_SCHEMES).map(([name, description]) => ({
      type: 'component' as const,
      componentType: 'securitySchemes' as const,
      name,
      component: { type: 'http' as const, scheme: 'bearer', description },
    })),
    ...endpoints.map((endpoint) => ({ type: 'route' as const, route: describeEndpoint(endpoint) })),
  ]);
  return generator.generateDocument({ openapi: '3.1.0', info: { title: 'Tukki', version: '1' } });
}
