import { MS_PER_MINUTE, MS_PER_SECOND } from '@tukki/transit';
import { Counter } from 'prom-client';

import { type FeedVehicle, fetchVehicles } from './fetchVehicles';
import { mapVehicles } from './mapVehicles';
import { type BackgroundTask, startPeriodicTask } from '../../common/backgroundTask';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { ingestPositions } from '../vehicles/ingest';

const POLL_INTERVAL_MS = 10 * MS_PER_SECOND;
const REQUEST_TIMEOUT_MS = 8 * MS_PER_SECOND;
/** Under the 90 s after which a position stops being live. */
const MAX_BACKOFF_MS = MS_PER_MINUTE;
/** How long the other processes wait for one that died during its poll. */
const LEASE_MS = 30 * MS_PER_SECOND;
const CLAIM_INTERVAL_MS = MS_PER_SECOND;

/** Takes the lease if a poll is due, and returns the number of consecutive failures so far. */
async function claimPoll(database: Database, nowMs: number): Promise<number | undefined> {
  const leaseEnd = new Date(nowMs + LEASE_MS);
  const row = await database
    .insertInto('gtfs_realtime_poll')
    .values({ next_poll_at: leaseEnd, failure_count: 0 })
    .onConflict((conflict) =>
      conflict
        .constraint('gtfs_realtime_poll_pkey')
        .doUpdateSet({ next_poll_at: leaseEnd })
        .where((builder) =>
          builder.or([
            builder('gtfs_realtime_poll.next_poll_at', '<=', new Date(nowMs)),
            // Further ahead than any backoff: the clock was set back.
            builder('gtfs_realtime_poll.next_poll_at', '>', new Date(nowMs + 2 * MAX_BACKOFF_MS)),
          ]),
        ),
    )
    .returning('failure_count')
    .executeTakeFirst();
  return row?.failure_count;
}

async function scheduleNextPoll(
  database: Database,
  nowMs: number,
  failureCount: number,
): Promise<void> {
  const delayMs = Math.min(POLL_INTERVAL_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  await database
    .updateTable('gtfs_realtime_poll')
    .set({ next_poll_at: new Date(nowMs + delayMs), failure_count: failureCount })
    .execute();
}

/** Returns a function that polls `url` if a poll is due and no other process has claimed it. */
export function createPoller(
  context: AppContext,
  url: string,
  timeoutMs = REQUEST_TIMEOUT_MS,
): () => Promise<void> {
  const { database, feedStore, clock, logger, metricsRegistry } = context;
  const pollCounter = new Counter({
    name: 'tukki_gtfs_realtime_polls_total',
    help: 'GTFS-Realtime polls, by result: success or failure',
    labelNames: ['result'],
    registers: [metricsRegistry],
  });
  const vehicleCounter = new Counter({
    name: 'tukki_gtfs_realtime_vehicles_total',
    help: 'Polled vehicles, by result: accepted, rejected or unmatched',
    labelNames: ['result'],
    registers: [metricsRegistry],
  });
  let previousVehiclesById = new Map<string, FeedVehicle>();

  async function ingestFeed(): Promise<void> {
    const vehicles = await fetchVehicles(url, timeoutMs);
    const timetable = await feedStore.getTimetable();
    const reports = await mapVehicles(database, timetable, vehicles, previousVehiclesById);
    previousVehiclesById = new Map(vehicles.map((vehicle) => [vehicle.vehicleId, vehicle]));
    const { acceptedCount, rejected } = await ingestPositions(context, reports);
    vehicleCounter.inc({ result: 'accepted' }, acceptedCount);
    vehicleCounter.inc({ result: 'rejected' }, rejected.length);
    vehicleCounter.inc({ result: 'unmatched' }, vehicles.length - reports.length);
  }

  return async () => {
    const previousFailureCount = await claimPoll(database, clock.getNowMs());
    if (previousFailureCount === undefined) return;
    let failureCount = 0;
    try {
      await ingestFeed();
    } catch (error) {
      failureCount = previousFailureCount + 1;
      logger.warn({ err: error, failureCount }, 'GTFS-Realtime poll failed');
    }
    pollCounter.inc({ result: failureCount === 0 ? 'success' : 'failure' });
    await scheduleNextPoll(database, clock.getNowMs(), failureCount);
  };
}

export function startGtfsRealtimePolling(context: AppContext, url: string): BackgroundTask {
  return startPeriodicTask({
    name: 'poll GTFS-Realtime',
    intervalMs: CLAIM_INTERVAL_MS,
    logger: context.logger,
    run: createPoller(context, url),
  });
}
