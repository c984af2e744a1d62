import { MS_PER_SECOND } from '@tukki/transit';
import { sql } from 'kysely';

import { enqueueItems } from './jobs';
import { createDismissalPushes } from './pushes';
import { registerTracking } from './registration';
import { PUSH_UNAVAILABLE, TRACKING_ENDPOINTS } from './schemas';
import { readSnapshot, type Snapshot } from './snapshot';
import { createTimedCache } from '../../common/timedCache';
import type { AppContext } from '../../context';
import { createRoute, type Route } from '../../http/endpoint';
import { NOT_FOUND, ProblemError } from '../../http/problems';
import { createFleetReader } from '../vehicles/fleetReader';

const SNAPSHOT_MAX_AGE_MS = MS_PER_SECOND;

export function createTrackingRoutes(context: AppContext): Route[] {
  const { database, clock, pushSenders } = context;
  const readFleet = createFleetReader(context);
  const snapshotCache = createTimedCache<Snapshot>({
    clock,
    maxAgeMs: SNAPSHOT_MAX_AGE_MS,
    maxEntryCount: 1,
  });

  return [
    createRoute(TRACKING_ENDPOINTS.startTracking, async ({ session, body }) => {
      if (!pushSenders[body.platform]) throw new ProblemError(PUSH_UNAVAILABLE);
      const snapshot = await snapshotCache.get('', () => readSnapshot({ clock, readFleet }));
      return database
        .transaction()
        .execute((transaction) =>
          registerTracking(transaction, { session, request: body, snapshot }),
        );
    }),

    createRoute(TRACKING_ENDPOINTS.getTrackings, async ({ session }) => {
      const rows = await database
        .selectFrom('trackings')
        .select('tracking')
        .where('session_id', '=', session.id)
        .orderBy(sql`tracking->>'startedAt'`)
        .execute();
      return rows.map(({ tracking }) => tracking);
    }),

    createRoute(TRACKING_ENDPOINTS.updateTracking, async ({ session, params, body }) => {
      await database
        .updateTable('trackings')
        .set({
          push_token: body.pushToken,
          live_activity_token: body.liveActivityToken,
          next_update_at: new Date(clock.getNowMs()),
        })
        .where('id', '=', params.id)
        .where('session_id', '=', session.id)
        .returning('id')
        .executeTakeFirstOrThrow(() => new ProblemError(NOT_FOUND));
    }),

    createRoute(TRACKING_ENDPOINTS.stopTracking, ({ session, params }) =>
      database.transaction().execute(async (transaction) => {
        const rows = await transaction
          .deleteFrom('trackings')
          .where('id', '=', params.id)
          .where('session_id', '=', session.id)
          .returningAll()
          .execute();
        // An update that was under way may restore the notification that the phone has removed.
        await enqueueItems(transaction, 'send_pushes', rows.flatMap(createDismissalPushes));
      }),
    ),
  ];
}
