import { MS_PER_SECOND } from '@tukki/transit';
import type { RequestHandler } from 'express';
import { Histogram } from 'prom-client';

import type { AppContext } from '../context';

/** Records each request by operation and status only: a URL or a header could identify a rider. */
export function createRequestObserver({ logger, metricsRegistry }: AppContext): RequestHandler {
  const durationHistogram = new Histogram({
    name: 'tukki_http_request_duration_seconds',
    help: 'Time from the request headers to the end of the response',
    labelNames: ['operation', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
    registers: [metricsRegistry],
  });

  return (_request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const durationMs = performance.now() - startMs;
      const operation: string = response.locals.operationId ?? 'unknown';
      const status = response.statusCode;
      durationHistogram.observe({ operation, status }, durationMs / MS_PER_SECOND);
      logger.debug({ operation, status, durationMs }, 'request completed');
    });
    next();
  };
}
