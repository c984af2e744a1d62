import { getElement, MS_PER_SECOND, type Tracking } from '@tukki/transit';
import { sql, type RawBuilder } from 'kysely';

import { enqueueItems } from './jobs';
import { createDismissalPushes, createEndPushes, type Push } from './pushes';
import type { ServiceContext } from './serviceContext';
import { readSnapshot, type Snapshot } from './snapshot';
import { splitIntoBatches } from '../../common/batches';
import type { Database } from '../../database/connection';

/** Rows are processed without yielding, so this bounds the delay to requests. */
const BATCH_SIZE = 250;

/** The process that accepted a tracking may have seen a new timetable before this one. */
const TIMETABLE_PROPAGATION_MS = 5 * MS_PER_SECOND;

function hasValidSession(nowMs: number): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM sessions WHERE id = session_id AND expires_at > ${new Date(nowMs)})`;
}

/** Evaluates one tracking for each `evaluation_key`, and returns the keys that change. */
async function findChangingKeys(database: Database, { evaluate }: Snapshot): Promise<string[]> {
  const pageQuery = database
    .selectFrom('trackings')
    .distinctOn('evaluation_key')
    .select(['evaluation_key as key', 'tracking'])
    .orderBy('evaluation_key')
    .limit(BATCH_SIZE);

  const keys: string[] = [];
  let page = await pageQuery.execute();
  while (page.length > 0) {
    for (const { key, tracking } of page) {
      if (evaluate(tracking).tracking !== tracking) keys.push(key);
    }
    page = await pageQuery.where('evaluation_key', '>', getElement(page, -1).key).execute();
  }
  return keys;
}

async function findChangingIds(database: Database, snapshot: Snapshot): Promise<string[]> {
  const keys = await findChangingKeys(database, snapshot);
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM trackings WHERE evaluation_key = ANY(${keys})
    UNION
    SELECT id FROM trackings WHERE NOT ${hasValidSession(snapshot.nowMs)}
  `.execute(database);
  return rows.map(({ id }) => id);
}

/** Also makes their live activities due for an update. */
async function saveTrackings(
  database: Database,
  trackings: Tracking[],
  nowMs: number,
): Promise<void> {
  await sql`
    UPDATE trackings SET tracking = changed, next_update_at = ${new Date(nowMs)}
    FROM json_array_elements(${JSON.stringify(trackings)}) AS changed
    WHERE id = (changed->>'id')::uuid
  `.execute(database);
}

/**
 * Evaluates each tracking under a row lock, so that only one process makes each transition.
 * The new state and its pushes commit together.
 */
async function applyChanges(
  transaction: Database,
  ids: string[],
  snapshot: Snapshot,
): Promise<void> {
  const { evaluate, nowMs } = snapshot;
  const rows = await transaction
    .selectFrom('trackings')
    .selectAll()
    .select(hasValidSession(nowMs).as('hasSession'))
    .where('id', 'in', ids)
    .forUpdate()
    .skipLocked()
    .execute();

  const changedTrackings: Tracking[] = [];
  const alertedIds: string[] = [];
  const endedIds: string[] = [];
  const endPushes: Push[] = [];
  for (const row of rows) {
    const { tracking, shouldAlert, endReason } = evaluate(row.tracking);
    const isRecent = nowMs - Date.parse(tracking.startedAt) < TIMETABLE_PROPAGATION_MS;
    if (!row.hasSession) {
      endedIds.push(row.id);
      endPushes.push(...createDismissalPushes(row));
    } else if (endReason === 'removed' && isRecent) {
      continue;
    } else if (endReason) {
      endedIds.push(row.id);
      endPushes.push(...createEndPushes(row, snapshot));
    } else if (tracking !== row.tracking) {
      changedTrackings.push(tracking);
      if (shouldAlert) alertedIds.push(row.id);
    }
  }

  await saveTrackings(transaction, changedTrackings, nowMs);
  await sql`DELETE FROM trackings WHERE id = ANY(${endedIds})`.execute(transaction);
  await enqueueItems(transaction, 'send_alerts', alertedIds);
  await enqueueItems(transaction, 'send_pushes', endPushes);
}

/** Advances every tracking once. All processes do so, and none has to take over from another. */
export async function evaluateAllTrackings(context: ServiceContext): Promise<void> {
  const { database } = context;
  const snapshot = await readSnapshot(context);
  for (const ids of splitIntoBatches(await findChangingIds(database, snapshot), BATCH_SIZE)) {
    await database.transaction().execute((transaction) => applyChanges(transaction, ids, snapshot));
  }
}
