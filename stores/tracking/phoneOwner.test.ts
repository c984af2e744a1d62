import { createSingleTrip, parseEventTime } from '@/packages/transit/src/testing/fixtures';
import { serverClock } from '@/services/api/serverClock';
import { advanceTime } from '@/testing/testPhone';

import {
  advanceTo,
  createTripTarget,
  NETWORK_ERROR,
  setUpTrackingPhone,
} from './testing/trackingPhone';
import { findRecord, getRunningRecords } from './trackingStore';

const app = setUpTrackingPhone();

beforeEach(() => app.gateway.setFailure({ error: NETWORK_ERROR }));

it('schedules the alert leadMin before the planned time, under the id of the tracking', async () => {
  const id = await app.track();

  expect(app.getScheduled()).toEqual([
    {
      id,
      title: 'L1 arrives in 5 min',
      body: 'Head to Stop S2. Scheduled at 10:10.',
      data: { kind: 'local_alert', trackingId: id },
      delayMs: 300_000,
    },
  ]);
});

it('schedules by the server’s clock when the phone’s is 4 min fast', async () => {
  serverClock.setState({ offsetMs: -240_000 });

  await app.track();

  expect(app.getScheduled()).toMatchObject([{ delayMs: 540_000 }]);
});

it('labels the live activity as scheduled although the position is fresh', async () => {
  await advanceTo('10:01');
  app.reportPositions({ time: '10:01', eastMeters: 300 });

  await app.track();

  expect(app.getActivities()).toMatchObject([
    { props: { countdownValue: '10:10', sourceLabel: 'Scheduled time' } },
  ]);
});

it('alerts once with the app open', async () => {
  await app.track();

  await advanceTo('10:40');

  expect(app.getAlertTitles()).toEqual(['L1 arrives in 5 min']);
});

it('does not alert for the next bus after alerting with the app closed', async () => {
  await app.track();
  app.closeApp();
  await advanceTo('10:12');

  await app.relaunchApp();
  await advanceTo('10:40');

  expect(app.getAlertTitles()).toEqual(['L1 arrives in 5 min']);
});

it('alerts for the chosen trip, not for an earlier one', async () => {
  await app.track(createTripTarget('10:50'));

  expect(app.getScheduled()).toMatchObject([{ delayMs: 2_700_000 }]);
});

it('alerts for the following trip when the next planned bus has passed early', async () => {
  await advanceTo('10:07');
  app.reportPositions({ time: '10:01', eastMeters: 300 }, { time: '10:07', eastMeters: 3300 });

  await app.track();

  expect(app.getScheduled()).toMatchObject([{ body: 'Head to Stop S2. Scheduled at 10:30.' }]);
});

it('still alerts when the tracked bus disappears', async () => {
  await advanceTo('10:01');
  app.reportPositions({ time: '10:01', eastMeters: 300 });
  await app.track({ type: 'bus', vehicleId: 'bus-1', ...createTripTarget('10:10') });

  app.reportPositions();
  await advanceTo('10:05');

  expect(app.getAlertTitles()).toEqual(['L1 arrives in 5 min']);
});

it('moves the alert of a line tracking when the timetable changes', async () => {
  await app.track();

  await app.publishFeed([{ services: [createSingleTrip('10:05')] }]);
  await advanceTime(20_000);

  expect(app.getScheduled()).toMatchObject([{ body: 'Head to Stop S2. Scheduled at 10:15.' }]);
});

it('ends with one notification when an import removes the tracked trip', async () => {
  await app.track(createTripTarget('10:10'));

  await app.publishFeed([{ services: [createSingleTrip('12:00')] }]);
  await advanceTo('10:15');

  expect(app.getAlertTitles()).toEqual(['Your shuttle has changed']);
  expect(getRunningRecords()).toEqual([]);
});

it('ends 10 min after the alert and removes the live activity', async () => {
  const id = await app.track();

  await advanceTo('10:15');

  expect([findRecord(id)!.endReason, app.getActivities()]).toEqual(['timeout', []]);
});

it('keeps the expected time on screen when it ends before a late bus', async () => {
  await app.track();
  await advanceTo('10:14:30');
  app.reportPositions({ time: '10:00', eastMeters: 200 }, { time: '10:14:30', eastMeters: 1350 });

  await advanceTo('10:15');

  expect(app.getActivities()).toMatchObject([
    { props: { countdownValue: '10:20' }, dismissAtMs: parseEventTime('10:25') },
  ]);
});

it('schedules the alert again after the system refused it', async () => {
  jest.spyOn(app.phone.services.notifications, 'schedule').mockRejectedValueOnce(new Error());
  await app.track();

  await advanceTo('10:05');

  expect(app.getAlertTitles()).toEqual(['L1 arrives in 5 min']);
});
