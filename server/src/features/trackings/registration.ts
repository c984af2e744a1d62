import {
  canTrackDeparture,
  formatDateTime,
  MAX_ACTIVE_TRACKINGS,
  type Tracking,
} from '@tukki/transit';

import {
  NOTHING_TO_TRACK,
  TRACKING_ID_TAKEN,
  TRACKING_LIMIT_REACHED,
  type TrackingRequest,
} from './schemas';
import type { Snapshot } from './snapshot';
import type { Database } from '../../database/connection';
import { ProblemError, UNAUTHORIZED } from '../../http/problems';
import type { Session } from '../auth/sessionStore';

/** Allows a few phones, and keeps a rider from multiplying the limit by signing in again. */
const MAX_TRACKINGS_PER_ACCREDITATION = 4 * MAX_ACTIVE_TRACKINGS;

interface Registration {
  session: Session;
  request: TrackingRequest;
  snapshot: Snapshot;
}

/** Serialises a rider's registrations, so that concurrent ones cannot pass the limit together. */
async function lockRider(transaction: Database, session: Session): Promise<void> {
  await transaction
    .selectFrom('accreditations')
    .select('accreditation_hash')
    .where('accreditation_hash', '=', session.accreditationHash)
    .forNoKeyUpdate()
    .execute();
  // The session comes from a cache, and may have been deleted since.
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', session.id)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ProblemError(UNAUTHORIZED));
}

async function assertBelowLimit(transaction: Database, session: Session): Promise<void> {
  const rows = await transaction
    .selectFrom('trackings')
    .innerJoin('sessions', 'sessions.id', 'session_id')
    .select('session_id')
    .where('accreditation_hash', '=', session.accreditationHash)
    .execute();
  const sessionCount = rows.filter((row) => row.session_id === session.id).length;
  if (sessionCount >= MAX_ACTIVE_TRACKINGS || rows.length >= MAX_TRACKINGS_PER_ACCREDITATION) {
    throw new ProblemError(TRACKING_LIMIT_REACHED);
  }
}

/** Records an alert that the phone has already shown, so that the server sends none. */
function applyLocalAlert(tracking: Tracking, { request, snapshot }: Registration): Tracking {
  if (!request.alertedAt || tracking.state !== 'active') return tracking;
  const alertedAtMs = Math.min(Date.parse(request.alertedAt), snapshot.nowMs);
  return {
    ...tracking,
    state: 'alerted',
    alertedAt: formatDateTime(alertedAtMs),
    plannedDepartureAt: request.plannedDepartureAt ?? tracking.plannedDepartureAt,
  };
}

function createTracking(registration: Registration): Tracking {
  const { request, snapshot } = registration;
  const { locale, platform, pushToken, liveActivityToken, ...target } = request;
  const started: Tracking = {
    ...target,
    state: 'active',
    startedAt: formatDateTime(snapshot.nowMs),
    plannedDepartureAt: request.plannedDepartureAt ?? null,
    alertedAt: null,
  };
  const tracking = applyLocalAlert(started, registration);

  const { departure, endReason } = snapshot.evaluate(tracking);
  if (endReason) throw new ProblemError(NOTHING_TO_TRACK, { detail: endReason });
  if (departure && !canTrackDeparture(departure, snapshot.nowMs)) {
    throw new ProblemError(NOTHING_TO_TRACK, { detail: 'too_early' });
  }
  return tracking;
}

/** Stores the tracking, which the evaluator then owns. A repeated request updates the same row. */
export async function registerTracking(
  transaction: Database,
  registration: Registration,
): Promise<Tracking> {
  const { session, request, snapshot } = registration;
  await lockRider(transaction, session);
  const stored = await transaction
    .selectFrom('trackings')
    .select(['tracking', 'live_activity_token'])
    .where('id', '=', request.id)
    .where('session_id', '=', session.id)
    .forUpdate()
    .executeTakeFirst();
  if (!stored) await assertBelowLimit(transaction, session);

  const columns = {
    tracking: stored
      ? applyLocalAlert(stored.tracking, registration)
      : createTracking(registration),
    locale: request.locale,
    platform: request.platform,
    push_token: request.pushToken,
    live_activity_token: request.liveActivityToken ?? stored?.live_activity_token ?? null,
    next_update_at: new Date(snapshot.nowMs),
  };
  await transaction
    .insertInto('trackings')
    .values({ id: request.id, session_id: session.id, ...columns })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(columns).where('trackings.session_id', '=', session.id),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new ProblemError(TRACKING_ID_TAKEN));
  return columns.tracking;
}
