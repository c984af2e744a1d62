import { getElement, MS_PER_SECOND, type Tracking } from '@tukki/transit';
import { sql, type RawBuilder } from 'kysely';

import { enqueueItems } from './jobs';
import { createDismissalPushes, createEndPushes, type Push } from './pushes';
import type { ServiceContext } from './serviceContext';
import { readSnapshot, type Snapshot } from './snapshot';
import type { Database } from '../../database/connection';

/** A page is evaluated without yielding, so its size bounds the delay to requests. */
const PAGE_SIZE = 500;

/** The process that accepted a tracking may have seen a new timetable before this one. */
const TIMETABLE_PROPAGATION_MS = 5 * MS_PER_SECOND;

interface Candidate {
  tracking: Tracking;
  hasSession: boolean;
}

function hasValidSession(nowMs: number): RawBuilder<boolean> {
  return sql`coalesce((SELECT expires_at FROM sessions WHERE id = session_id) > ${new Date(nowMs)}, false)`;
}

function needsChange({ tracking, hasSession }: Candidate, { evaluate, nowMs }: Snapshot): boolean {
  if (!hasSession) return true;
  const evaluation = evaluate(tracking);
  const isRecent = nowMs - Date.parse(tracking.startedAt) < TIMETABLE_PROPAGATION_MS;
  return evaluation.tracking !== tracking && !(evaluation.endReason === 'removed' && isRecent);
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
 * Evaluates the trackings again under a row lock, so that only one process makes each transition.
 * The new state and its pushes commit together.
 */
async function applyChanges(
  transaction: Database,
  ids: string[],
  snapshot: Snapshot,
): Promise<void> {
  const rows = await transaction
    .selectFrom('trackings')
    .selectAll()
    .select(hasValidSession(snapshot.nowMs).as('hasSession'))
    .where('id', 'in', ids)
    .forUpdate()
    .skipLocked()
    .execute();

  const changedTrackings: Tracking[] = [];
  const alertedIds: string[] = [];
  const endedIds: string[] = [];
  const endPushes: Push[] = [];
  for (const row of rows.filter((candidate) => needsChange(candidate, snapshot))) {
    const { tracking, shouldAlert, endReason } = snapshot.evaluate(row.tracking);
    if (endReason || !row.hasSession) {
      endedIds.push(row.id);
      endPushes.push(
        ...(row.hasSession ? createEndPushes(row, snapshot) : createDismissalPushes(row)),
      );
    } else {
      changedTrackings.push(tracking);
      if (shouldAlert) alertedIds.push(row.id);
    }
  }

  await saveTrackings(transaction, changedTrackings, snapshot.nowMs);
  await transaction
    .deleteFrom('trackings')
    .where(sql<boolean>`id = ANY(${endedIds})`)
    .execute();
  await enqueueItems(transaction, 'send_alerts', alertedIds);
  await enqueueItems(transaction, 'send_pushes', endPushes);
}

/** Advances every tracking once. All processes do so, and none has to take over from another. */
export async function evaluateAllTrackings(context: ServiceContext): Promise<void> {
  const { database, clock } = context;
  const pageQuery = database
    .selectFrom('trackings')
    .select(['tracking', hasValidSession(clock.getNowMs()).as('hasSession')])
    .orderBy('id')
    .limit(PAGE_SIZE);

  let page = await pageQuery.execute();
  if (page.length === 0) return;
  const snapshot = await readSnapshot(context);
  while (page.length > 0) {
    const ids = page
      .filter((candidate) => needsChange(candidate, snapshot))
      .map(({ tracking }) => tracking.id);
    if (ids.length > 0) {
      await database
        .transaction()
        .execute((transaction) => applyChanges(transaction, ids, snapshot));
    }
    page = await pageQuery.where('id', '>', getElement(page, -1).tracking.id).execute();
  }
}
