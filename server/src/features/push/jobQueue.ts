import { getElement, MS_PER_SECOND } from '@tukki/transit';
import {
  Logger as WorkerLogger,
  runTaskList,
  type TaskList,
  type WorkerPool,
} from 'graphile-worker';
import { sql } from 'kysely';
import { Gauge } from 'prom-client';

import { PUSH_TIMEOUT_MS } from './messages';
import { startPeriodicTask, type BackgroundTask } from '../../common/backgroundTask';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';

const CONCURRENCY = 8;
const POLL_INTERVAL_MS = MS_PER_SECOND;
const RESTART_DELAY_MS = MS_PER_SECOND;

/** A job that has been locked for longer belongs to a dead process. */
const LOCK_TIMEOUT_SECONDS = (2 * PUSH_TIMEOUT_MS) / MS_PER_SECOND;
const LOCK_CHECK_INTERVAL_MS = 2 * MS_PER_SECOND;

/** By itself graphile-worker leaves the jobs of a killed process locked for four hours. */
async function unlockAbandonedJobs(database: Database): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - make_interval(secs => ${LOCK_TIMEOUT_SECONDS})
    HAVING count(*) > 0
  `.execute(database);
}

function registerQueueDelayMetric({ database, logger, metricsRegistry }: AppContext): void {
  new Gauge({
    name: 'tukki_push_queue_delay_seconds',
    help: 'Time since the oldest unfinished push job fell due',
    registers: [metricsRegistry],
    async collect() {
      try {
        const { rows } = await sql<{ seconds: number }>`
          SELECT greatest(extract(epoch FROM now() - min(run_at)), 0)::float8 AS seconds
          FROM graphile_worker.jobs
        `.execute(database);
        this.set(getElement(rows, 0).seconds);
      } catch (error) {
        logger.warn({ err: error }, 'metric failed');
      }
    },
  });
}

function startWorkerPool({ pool, logger }: AppContext, taskList: TaskList): WorkerPool {
  // The metadata is dropped, since it holds job payloads with push tokens.
  const workerLogger = new WorkerLogger(() => (level, message) => {
    if (level === 'error') logger.error({ task: 'push queue' }, message);
  });
  const options = {
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    logger: workerLogger,
    // Unbatched, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
  return runTaskList(options, taskList, pool);
}

/** Runs the queued jobs. A worker pool that shuts down in a database outage is started again. */
export function startJobQueue(context: AppContext, taskList: TaskList): BackgroundTask {
  const { database, logger } = context;
  registerQueueDelayMetric(context);
  let workerPool: WorkerPool;
  const supervisor = startPeriodicTask({
    name: 'run push jobs',
    intervalMs: RESTART_DELAY_MS,
    logger,
    run() {
      workerPool = startWorkerPool(context, taskList);
      return workerPool.promise;
    },
  });
  const lockChecker = startPeriodicTask({
    name: 'unlock push jobs',
    intervalMs: LOCK_CHECK_INTERVAL_MS,
    logger,
    run: () => unlockAbandonedJobs(database),
  });

  return {
    async stop() {
      // The supervisor awaits the pool's end and logs its failure.
      await Promise.allSettled([
        supervisor.stop(),
        lockChecker.stop(),
        workerPool.gracefulShutdown(),
      ]);
    },
  };
}
