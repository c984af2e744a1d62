import { sql } from 'kysely';

import { HEALTH_ENDPOINTS } from './schemas';
import type { AppContext } from '../../context';
import { createRoute, type Route } from '../../http/endpoint';
import { PreparedBody } from '../../http/preparedBody';

const HEALTHY = { status: 'ok' } as const;

export function createHealthRoutes({ database, metricsRegistry }: AppContext): Route[] {
  return [
    createRoute(HEALTH_ENDPOINTS.getLiveness, () => HEALTHY),
    createRoute(HEALTH_ENDPOINTS.getReadiness, async () => {
      await sql`SELECT 1`.execute(database);
      return HEALTHY;
    }),
    createRoute(
      HEALTH_ENDPOINTS.getMetrics,
      async () => new PreparedBody(await metricsRegistry.metrics(), metricsRegistry.contentType),
    ),
  ];
}
