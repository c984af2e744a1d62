import { LIVE_ACTIVITY_MAX_AGE_MS, MS_PER_SECOND } from '@tukki/transit';
import { sql } from 'kysely';

import { ACTIVITY_TOKEN_COLUMNS, createUpdatePushes, type Push } from './pushes';
import type { ServiceContext } from './serviceContext';
import { readSnapshot } from './snapshot';
import type { TrackingRow } from './tables';
import type { Platform } from '../push/messages';

/** A failed update is not retried: the next one still comes within the promised 60 s. */
const UPDATE_INTERVAL_MS = 30 * MS_PER_SECOND;

/** Updates that fall due together are spread over several batches. */
const BATCH_SIZE = 60;
const MAX_PENDING_COUNT = 300;

export interface Updater {
  /** Starts the next batch of due updates without waiting for the provider. */
  sendBatch: () => Promise<void>;
  waitForPending: () => Promise<unknown>;
}

/** Moving `next_update_at` claims the rows, so processes share the work. */
async function claimDueRows(
  { database, clock }: ServiceContext,
  platform: Platform,
): Promise<TrackingRow[]> {
  const nowMs = clock.getNowMs();
  const { rows } = await sql<TrackingRow>`
    WITH due AS MATERIALIZED (
      SELECT id FROM trackings
      WHERE platform = ${platform} AND next_update_at <= ${new Date(nowMs)}
        AND session_id IS NOT NULL AND ${sql.ref(ACTIVITY_TOKEN_COLUMNS[platform])} IS NOT NULL
      ORDER BY next_update_at LIMIT ${BATCH_SIZE}
      FOR UPDATE SKIP LOCKED
    )
    UPDATE trackings SET next_update_at = ${new Date(nowMs + UPDATE_INTERVAL_MS)}
    WHERE id = ANY(ARRAY(SELECT id FROM due))
    RETURNING *
  `.execute(database);
  return rows;
}

async function sendUpdate(
  { database, clock, sendPush }: ServiceContext,
  push: Push,
): Promise<void> {
  const result = await sendPush(push);
  if (result.outcome !== 'unavailable' || result.retryAfterMs <= UPDATE_INTERVAL_MS) return;
  await database
    .updateTable('trackings')
    .set({ next_update_at: new Date(clock.getNowMs() + result.retryAfterMs) })
    .where('id', '=', push.message.trackingId)
    .execute();
}

/** Each platform has its own updater, so that a stalled provider does not hold up the other. */
export function createUpdater(context: ServiceContext, platform: Platform): Updater {
  const pendingUpdates = new Set<Promise<unknown>>();

  return {
    async sendBatch() {
      if (pendingUpdates.size >= MAX_PENDING_COUNT) return;
      const rows = await claimDueRows(context, platform);
      if (rows.length === 0) return;
      const snapshot = await readSnapshot(context, LIVE_ACTIVITY_MAX_AGE_MS);
      for (const push of rows.flatMap((row) => createUpdatePushes(row, snapshot))) {
        const update = sendUpdate(context, push)
          .catch((error) => context.logger.error({ err: error }, 'update failed'))
          .finally(() => pendingUpdates.delete(update));
        pendingUpdates.add(update);
      }
    },
    waitForPending: () => Promise.all(pendingUpdates),
  };
}
