import { z } from 'zod';

import { defineEndpoint } from '../../http/endpoint';
import { DATABASE_UNAVAILABLE } from '../../http/problems';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const HEALTH_ENDPOINTS = {
  getLiveness: defineEndpoint({
    operationId: 'getLiveness',
    summary: 'Check that the process responds',
    method: 'get',
    path: '/health/live',
    credential: 'none',
    response: healthSchema,
  }),
  getReadiness: defineEndpoint({
    operationId: 'getReadiness',
    summary: 'Check that the process reaches its database',
    method: 'get',
    path: '/health/ready',
    credential: 'none',
    response: healthSchema,
    problems: [DATABASE_UNAVAILABLE],
  }),
  getMetrics: defineEndpoint({
    operationId: 'getMetrics',
    summary: "Get the process's metrics in the Prometheus text format",
    method: 'get',
    path: '/metrics',
    credential: 'operations',
    response: z.string(),
    responseContentType: 'text/plain',
  }),
};
