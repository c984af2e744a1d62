import { beforeEach, describe, expect, it } from 'vitest';

import { startTrackingHarness, type TrackingHarness } from './testing/trackingHarness';
import { createTestTimetable, replaceTimetable } from '../../testing/fixtures';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
let harness: TrackingHarness;

beforeEach(async () => {
  harness = await startTrackingHarness(testDatabase);
});

describe('with a lead of 5 min', () => {
  it('does not alert at ETA 6', async () => {
    await harness.startTracking();

    await harness.moveBus('10:05:00', 305);

    expect(harness.getAlertTitles()).toEqual([]);
  });

  it('alerts once for ETA 6, 5, 6, 4 with a server restart in between', async () => {
    await harness.startTracking();

    await harness.moveBus('10:05:00', 330);
    await harness.runAt('10:05:40');
    await harness.restartServer();
    await harness.moveBus('10:05:50', 330);
    await harness.moveBus('10:07:30', 230);

    expect(harness.getAlertTitles()).toEqual(['L1 arrives in 5 min']);
  });

  it('alerts once when the ETA jumps from 7 to 3', async () => {
    await harness.startTracking();

    await harness.moveBus('10:04:00', 410);
    await harness.moveBus('10:05:00', 170);

    expect(harness.getAlertTitles()).toEqual(['L1 arrives in 3 min']);
  });

  it('alerts at once when the ETA is 3 at the start', async () => {
    await harness.postPosition('10:08:00', 170);
    await harness.startTracking();

    await harness.runAt('10:08:00');

    expect(harness.getAlertTitles()).toEqual(['L1 arrives in 3 min']);
  });

  it('alerts once when several evaluators see ETA 5 together', async () => {
    await harness.startTracking();
    await harness.postPosition('10:06:00', 290);

    await Promise.all(Array.from({ length: 4 }, harness.evaluateTrackings));
    await harness.runJobs();

    expect(harness.getAlertTitles()).toEqual(['L1 arrives in 5 min']);
  });

  it("writes the alert in the rider's language", async () => {
    await harness.startTracking({ locale: 'fr' });

    await harness.moveBus('10:06:00', 290);

    expect(harness.getMessages('alert')).toMatchObject([
      { token: 'aa01', text: { body: 'Rejoignez l’arrêt Gare. Passage estimé à 10:10.' } },
    ]);
  });

  it('alerts by the measured travel time of the segment', async () => {
    await testDatabase.database
      .insertInto('segment_samples')
      .values({
        direction_id: 'L1-out',
        from_stop_id: 'S1',
        to_stop_id: 'S2',
        samples_seconds: [222],
      })
      .execute();
    await harness.startTracking();

    await harness.moveBus('10:02:00', 600);

    expect(harness.getAlertTitles()).toEqual(['L1 arrives in 3 min']);
  });
});

describe('after the phone has alerted by itself', () => {
  const LOCAL_ALERT = {
    alertedAt: '2026-11-02T10:06:00.000Z',
    plannedDepartureAt: '2026-11-02T10:11:00.000Z',
  };

  it('sends no alert when Retry registers the tracking', async () => {
    await harness.postPosition('10:07:00', 230);

    await harness.startTracking(LOCAL_ALERT);
    await harness.runAt('10:07:00');

    expect(harness.getAlertTitles()).toEqual([]);
  });

  it('sends no alert when the reply to the first request was lost', async () => {
    const { id } = await harness.startTracking();
    await harness.moveBus('10:06:00', 400);

    await harness.startTracking({ id, ...LOCAL_ALERT });
    await harness.moveBus('10:08:00', 280);

    expect(harness.getAlertTitles()).toEqual([]);
  });
});

describe('the followed bus', () => {
  it('is the tracked trip of 10:51, not that of 10:11 or 10:31', async () => {
    await harness.startTracking({ plannedDepartureAt: '2026-11-02T10:51:00.000Z' });

    await harness.moveBus('10:07:00', 230);
    await harness.runAt('10:27:00');
    await harness.runAt('10:46:00');

    expect(harness.getMessages('alert')).toMatchObject([
      { text: { body: 'Head to Station. Scheduled at 10:51.' } },
    ]);
  });

  it('is not one that has passed the stop early', async () => {
    await harness.postPosition('10:08:00', -60);
    await harness.startTracking();

    await harness.runAt('10:08:00');

    expect(harness.getAlertTitles()).toEqual([]);
  });

  it('is replaced by its scheduled trip when it goes silent', async () => {
    await harness.postPosition('10:02:00', 540);
    await harness.startTracking({ type: 'bus', vehicleId: 'B1' });

    await harness.runAt('10:06:00');

    expect(harness.getMessages('alert')).toMatchObject([
      { text: { body: 'Head to Station. Scheduled at 10:11.' } },
    ]);
  });

  it('is replaced by its scheduled trip when it moves to another line', async () => {
    const timetable = createTestTimetable();
    const directions = [{ id: 'L2-out', lineId: 'L2', headsign: 'Arena', stopIds: ['S1', 'S3'] }];
    timetable.lines.push({ ...timetable.lines[0]!, id: 'L2', directions });
    await replaceTimetable(testDatabase.database, timetable);
    await harness.postPosition('10:02:00', 540);
    await harness.startTracking({ type: 'bus', vehicleId: 'B1' });
    await harness.runAt('10:02:00');

    await harness.moveBus('10:06:00', 100, { lineId: 'L2', directionId: 'L2-out' });

    expect(harness.getMessages('alert')).toMatchObject([
      { text: { body: 'Head to Station. Scheduled at 10:11.' } },
    ]);
  });
});

describe('delivery', () => {
  it('drops a queued alert once the bus has left', async () => {
    await harness.startTracking();
    await harness.postPosition('10:06:00', 290);
    await harness.evaluateTrackings();

    await harness.moveBus('10:12:00', -60);

    expect(harness.getAlertTitles()).toEqual([]);
  });

  it('gives a delayed alert the current ETA', async () => {
    await harness.startTracking();
    await harness.postPosition('10:06:00', 290);
    await harness.evaluateTrackings();

    await harness.moveBus('10:09:00', 110);

    expect(harness.getAlertTitles()).toEqual(['L1 arrives in 2 min']);
  });

  it('drops a queued alert after Stop', async () => {
    const { id } = await harness.startTracking();
    await harness.postPosition('10:06:00', 290);
    await harness.evaluateTrackings();

    await harness.rider.delete(`/trackings/${id}`);
    await harness.runJobs();

    expect(harness.getAlertTitles()).toEqual([]);
  });

  it('leaves the tracking active when its alert cannot be queued', async () => {
    const { pool } = testDatabase;
    await harness.startTracking();
    await harness.postPosition('10:06:00', 290);

    await pool.query('ALTER SCHEMA graphile_worker RENAME TO missing');
    await expect(harness.evaluateTrackings()).rejects.toThrow('graphile_worker');
    await pool.query('ALTER SCHEMA missing RENAME TO graphile_worker');

    expect(await harness.getRows()).toMatchObject([{ tracking: { state: 'active' } }]);
  });

  it('retries only the alert that failed', async () => {
    const requests = [await harness.startTracking(), await harness.startTracking()];
    harness.failures.alert = [{ outcome: 'unavailable', reason: 'Shutdown', retryAfterMs: 0 }];

    await harness.moveBus('10:06:00', 290);

    const alertedIds = harness.getMessages('alert').map(({ trackingId }) => trackingId);
    expect(alertedIds.sort()).toEqual(requests.map(({ id }) => id).sort());
  });

  it('does not retry before Retry-After has passed', async () => {
    await harness.startTracking();
    harness.failures.alert = [{ outcome: 'unavailable', reason: 'QUOTA', retryAfterMs: 600_000 }];

    await harness.moveBus('10:06:00', 290);

    const { rows } = await testDatabase.pool.query(
      "SELECT run_at >= created_at + interval '600 s' AS is_delayed FROM graphile_worker.jobs",
    );
    expect(rows).toEqual([{ is_delayed: true }]);
  });

  it('counts a failure in tukki_pushes_total', async () => {
    await harness.startTracking();
    harness.failures.alert = [{ outcome: 'rejected', reason: 'BadTopic' }];

    await harness.moveBus('10:06:00', 290);

    expect((await harness.app.operations.get('/metrics')).text).toContain(
      'tukki_pushes_total{platform="ios",kind="alert",outcome="rejected"} 1\n',
    );
  });
});
