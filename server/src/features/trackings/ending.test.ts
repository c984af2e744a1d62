import type { TimetableData } from '@tukki/transit';
import { beforeEach, describe, expect, it } from 'vitest';

import { startTrackingHarness, type TrackingHarness } from './testing/trackingHarness';
import { createTestTimetable, replaceTimetable } from '../../testing/fixtures';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
let harness: TrackingHarness;

beforeEach(async () => {
  harness = await startTrackingHarness(testDatabase);
});

const DISMISSAL = { token: 'bb01', final: null };

describe('after the alert', () => {
  it.each([
    ['10:15:59', 1],
    ['10:16:00', 0],
  ])('of 10:06, at %s there is %i row', async (time, expectedCount) => {
    await harness.startTracking();
    await harness.moveBus('10:06:00', 290);

    await harness.runAt(time);

    expect(await harness.getRows()).toHaveLength(expectedCount);
  });

  it('removes the live activity of a bus that has left', async () => {
    await harness.startTracking();
    await harness.moveBus('10:06:00', 290);

    await harness.moveBus('10:16:00', -300);

    expect(harness.getMessages('end')).toMatchObject([DISMISSAL]);
  });

  it('keeps the expected time of a bus that has not come on screen', async () => {
    await harness.startTracking();
    await harness.moveBus('10:06:00', 290);

    await harness.moveBus('10:16:00', 200);

    expect(harness.getMessages('end')[0]?.final).toMatchObject({
      content: { props: { countdownValue: '10:19' } },
      dismissAtMs: Date.parse('2026-11-02T10:24:20Z'),
    });
  });
});

describe('without an alert', () => {
  it('shows "Departed" when the tracked bus is next seen past the stop', async () => {
    await harness.postPosition('10:02:00', 540);
    await harness.startTracking({ type: 'bus', vehicleId: 'B1' });

    await harness.moveBus('10:05:00', -60);

    expect(harness.getMessages('end')[0]?.final?.content.props.countdownValue).toBe('Departed');
  });

  it('shows "Ended" at the end of service', async () => {
    await harness.startTracking();

    await harness.runAt('22:12:00');

    expect(harness.getMessages('end')[0]?.final?.content.props.countdownValue).toBe('Ended');
  });
});

describe('after an import', () => {
  const IMPORTS: Record<string, (timetable: TimetableData) => void> = {
    trip: ({ serviceDays }) => void (serviceDays[0]!.firstDeparture = '10:20'),
    stop({ lines, serviceDays }) {
      lines[0]!.directions[0]!.stopIds = ['S1', 'S3'];
      serviceDays[0]!.stopOffsetsMin = [0, 22];
    },
    line: (timetable) => void Object.assign(timetable, { lines: [], serviceDays: [] }),
  };

  async function importWithout(name: string) {
    const timetable = createTestTimetable();
    IMPORTS[name]!(timetable);
    await replaceTimetable(testDatabase.database, timetable);
  }

  it.each(Object.keys(IMPORTS))('that removes the %s, ends with one notification', async (name) => {
    await harness.startTracking({ plannedDepartureAt: '2026-11-02T10:11:00.000Z' });

    await importWithout(name);
    await harness.runAt('10:03:00');
    await harness.runAt('10:04:00');

    expect(harness.getMessages('removed')).toMatchObject([
      { token: 'aa01', text: { title: 'Your shuttle has changed' } },
    ]);
    expect(harness.getMessages('end')).toMatchObject([DISMISSAL]);
    expect(await harness.getRows()).toEqual([]);
  });

  it('keeps a new tracking while the processes may disagree on the timetable', async () => {
    await harness.startTracking();

    await importWithout('line');
    await harness.runAt('10:02:04');

    expect(await harness.getRows()).toHaveLength(1);
  });

  it('keeps a tracking whose trip is unchanged', async () => {
    await harness.startTracking({ plannedDepartureAt: '2026-11-02T10:11:00.000Z' });

    await replaceTimetable(testDatabase.database, createTestTimetable());
    await harness.runAt('10:06:00');

    expect(harness.getAlertTitles()).toEqual(['L1 arrives in 5 min']);
  });
});

describe('with its session', () => {
  it.each([
    ['sign-out', () => harness.rider.delete('/auth/session').expect(204)],
    ['revocation', () => testDatabase.database.deleteFrom('accreditations').execute()],
    [
      'expiry',
      () => testDatabase.pool.query("UPDATE sessions SET expires_at = '2026-11-02 10:05Z'"),
    ],
  ])('on %s removes the live activity and the row, and sends no alert', async (_, endSession) => {
    await harness.startTracking();

    await endSession();
    await harness.moveBus('10:06:00', 290);

    expect(harness.getMessages('end')).toMatchObject([DISMISSAL]);
    expect(await harness.getRows()).toEqual([]);
    expect(harness.getAlertTitles()).toEqual([]);
  });
});

describe('on Stop', () => {
  it('ends the live activity under its rotated token', async () => {
    const { id } = await harness.startTracking();
    await harness.rider.patch(`/trackings/${id}`).send({ liveActivityToken: 'bb02' });

    await harness.rider.delete(`/trackings/${id}`).expect(204);
    await harness.runJobs();

    expect(harness.getMessages('end')).toMatchObject([{ token: 'bb02', final: null }]);
  });

  it('deletes the row with its tokens', async () => {
    const { id } = await harness.startTracking();

    await harness.rider.delete(`/trackings/${id}`);

    expect(await harness.getRows()).toEqual([]);
  });
});
