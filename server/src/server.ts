import { MS_PER_MINUTE, MS_PER_SECOND } from '@tukki/transit';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { collectDefaultMetrics } from 'prom-client';

import { createApp } from './app';
import { startPeriodicTask, type BackgroundTask } from './common/backgroundTask';
import type { AppContext } from './context';
import { startGtfsRealtimePolling } from './features/gtfsRealtime/poller';
import { startTrackingService } from './features/trackings/service';
import { startVehiclePurge } from './features/vehicles/purge';
import { listen, type HttpServer } from './http/httpServer';

const SESSION_CLEANUP_INTERVAL_MS = 10 * MS_PER_MINUTE;
/** Below the 30 s after which orchestrators usually send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25 * MS_PER_SECOND;

/** Starts the HTTP server and the background tasks. `stop` drains both and closes the pool. */
export async function startServer(
  context: AppContext,
  middleware?: RequestHandler[],
): Promise<HttpServer> {
  const { config, logger, pool, sessionStore } = context;
  collectDefaultMetrics({ register: context.metricsRegistry });
  const httpServer = await listen(createApp(context, middleware), config);
  const tasks: BackgroundTask[] = [
    startTrackingService(context),
    startVehiclePurge(context),
    startPeriodicTask({
      name: 'delete expired sessions',
      intervalMs: SESSION_CLEANUP_INTERVAL_MS,
      logger,
      run: sessionStore.deleteExpired,
    }),
  ];
  if (config.GTFS_REALTIME_URL) {
    tasks.push(startGtfsRealtimePolling(context, config.GTFS_REALTIME_URL));
  }

  return {
    port: httpServer.port,
    async stop() {
      await Promise.all([httpServer, ...tasks].map((task) => task.stop()));
      await pool.end();
    },
  };
}

/** On SIGTERM or SIGINT, stops `tasks` in order and exits. */
export function stopOnSignal(logger: Logger, tasks: BackgroundTask[]): void {
  let isStopping = false;

  async function shutDown(signal: NodeJS.Signals): Promise<void> {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'draining');
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    for (const task of tasks) await task.stop();
    process.exit(0);
  }

  process.on('SIGTERM', shutDown).on('SIGINT', shutDown);
}
