import { groupBy, MS_PER_MINUTE, MS_PER_SECOND } from '@tukki/transit';
import type { TaskList } from 'graphile-worker';
import { sql } from 'kysely';

import { createAlertPushes, type Push } from './pushes';
import type { ServiceContext } from './serviceContext';
import { readSnapshot } from './snapshot';
import { splitIntoBatches } from '../../common/batches';
import type { Database } from '../../database/connection';

/** A job sends its items in parallel, and after a crash all of them are sent again. */
const ITEMS_PER_JOB = 25;
const MAX_ATTEMPT_COUNT = 15;
const MAX_BACKOFF_MS = MS_PER_MINUTE;
const BACKOFF_JITTER = 0.2;

/** An alert is composed when it is sent, from the tracking's id. An ended tracking has no row. */
interface JobItems {
  send_alerts: string;
  send_pushes: Push;
}

/** Lowest first, so that a wave of ended trackings does not delay an alert. */
const JOB_PRIORITIES = { send_alerts: 0, send_pushes: 1 };

interface JobPayload<TItem> {
  items: TItem[];
  failedAttemptCount: number;
}

/** Queues `items` in the transaction of `database`, so that they commit with the state change. */
export async function enqueueItems<TName extends keyof JobItems>(
  database: Database,
  name: TName,
  items: JobItems[TName][],
  { failedAttemptCount, delayMs } = { failedAttemptCount: 0, delayMs: 0 },
): Promise<void> {
  for (const batch of splitIntoBatches(items, ITEMS_PER_JOB)) {
    const payload = { items: batch, failedAttemptCount };
    await sql`
      SELECT graphile_worker.add_job(
        ${name}, ${JSON.stringify(payload)}, priority => ${JOB_PRIORITIES[name]},
        run_at => now() + make_interval(secs => ${delayMs / MS_PER_SECOND})
      )
    `.execute(database);
  }
}

/** Doubles with each attempt, and is never shorter than the provider's `retryAfterMs`. */
function getRetryDelayMs(retryAfterMs: number, failedAttemptCount: number): number {
  const backoffMs = Math.min(MAX_BACKOFF_MS, retryAfterMs * 2 ** (failedAttemptCount - 1));
  return Math.max(retryAfterMs, backoffMs) * (1 + BACKOFF_JITTER * Math.random());
}

/** A failed item gets a new job, since the queue's own retry cannot obey Retry-After. */
async function sendWithRetry<TName extends keyof JobItems>(
  { database, sendPush, logger }: ServiceContext,
  job: { name: TName; failedAttemptCount: number },
  pushes: Push[],
  getItem: (push: Push) => JobItems[TName],
): Promise<void> {
  const results = await Promise.all(
    pushes.map(async (push) => ({ push, ...(await sendPush(push)) })),
  );
  const failures = results.filter((result) => result.outcome === 'unavailable');
  if (failures.length === 0) return;

  const failedAttemptCount = job.failedAttemptCount + 1;
  if (failedAttemptCount === MAX_ATTEMPT_COUNT) {
    logger.error({ job: job.name, pushCount: failures.length }, 'pushes abandoned');
    return;
  }
  for (const [retryAfterMs, group] of groupBy(failures, (failure) => failure.retryAfterMs)) {
    const delayMs = getRetryDelayMs(retryAfterMs, failedAttemptCount);
    const items = group.map(({ push }) => getItem(push));
    await enqueueItems(database, job.name, items, { failedAttemptCount, delayMs });
  }
}

async function composeAlerts(context: ServiceContext, trackingIds: string[]): Promise<Push[]> {
  const rows = await context.database
    .selectFrom('trackings')
    .selectAll()
    .where('id', 'in', trackingIds)
    .where('session_id', 'is not', null)
    .execute();
  const snapshot = await readSnapshot(context);
  return rows.flatMap((row) => createAlertPushes(row, snapshot));
}

export function createTaskList(context: ServiceContext): TaskList {
  return {
    async send_alerts(payload) {
      const { items, failedAttemptCount } = payload as JobPayload<string>;
      const job = { name: 'send_alerts', failedAttemptCount } as const;
      const pushes = await composeAlerts(context, items);
      await sendWithRetry(context, job, pushes, ({ message }) => message.trackingId);
    },
    async send_pushes(payload) {
      const { items, failedAttemptCount } = payload as JobPayload<Push>;
      const job = { name: 'send_pushes', failedAttemptCount } as const;
      await sendWithRetry(context, job, items, (push) => push);
    },
  };
}
