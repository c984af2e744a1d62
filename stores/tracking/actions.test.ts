import { parseEventTime } from '@/packages/transit/src/testing/fixtures';
import { advanceTime, setOnline } from '@/testing/testPhone';

import { expireSession, signOut } from '../sessionLifecycle';
import { setLeadMin, setLocale } from '../settingsStore';
import { startTracking, stopTracking } from './actions';
import {
  advanceTo,
  createTripTarget,
  NETWORK_ERROR,
  setUpTrackingPhone,
  TARGET,
} from './testing/trackingPhone';
import { getRunningRecords } from './trackingStore';

const app = setUpTrackingPhone();

describe('startTracking', () => {
  it('registers the target with the lead time, the language and both tokens', async () => {
    setLeadMin(2);
    setLocale('fr');

    const id = await app.track();

    expect(app.getCalls('startTracking')).toEqual([
      [
        {
          ...TARGET,
          id,
          leadMin: 2,
          locale: 'fr',
          alertedAt: null,
          platform: 'ios',
          pushToken: app.phone.services.notifications.store.getState().pushDevice!.pushToken,
          liveActivityToken: app.getActivities()[0]!.token,
        },
      ],
    ]);
  });

  it('starts a live activity that goes stale 180 s after the position', async () => {
    await advanceTo('10:02:10');
    app.reportPositions({ time: '10:02', eastMeters: 600 });

    await app.track();

    expect(app.getActivities()).toMatchObject([
      {
        props: { countdownValue: '8', sourceLabel: 'Live', staleLabel: 'Scheduled time' },
        staleAtMs: parseEventTime('10:05'),
      },
    ]);
  });

  it('makes one tracking and one live activity of a double tap', async () => {
    startTracking(app.phone.services, TARGET);
    startTracking(app.phone.services, TARGET);
    await advanceTime();

    expect([app.gateway.trackingsById.size, app.getActivities().length]).toEqual([1, 1]);
  });

  it('returns the line tracking when its next trip is tracked from a search result', async () => {
    const id = await app.track();

    expect(await app.track(createTripTarget('10:10'))).toBe(id);
  });

  it('refuses a fourth tracking', async () => {
    for (const time of ['10:10', '10:30', '10:50']) await app.track(createTripTarget(time));

    const result = startTracking(app.phone.services, { ...TARGET, ...createTripTarget('11:10') });

    expect(result).toEqual({ status: 'limit_reached' });
  });

  it('refuses a bus that has already passed the stop', async () => {
    await advanceTo('10:09');
    app.reportPositions({ time: '10:09', eastMeters: 3300 });

    const result = startTracking(app.phone.services, {
      ...TARGET,
      type: 'bus',
      vehicleId: 'bus-1',
    });

    expect(result).toEqual({ status: 'no_departure' });
  });

  it('alerts once, at once, when the ETA is 3 and the lead time 5', async () => {
    await advanceTo('10:02');
    app.reportPositions({ time: '10:02', eastMeters: 2100 });

    const id = await app.track();

    expect(app.getAlertTitles()).toEqual(['L1 arrives in 3 min']);
    expect(app.gateway.trackingsById.get(id)!.state).toBe('alerted');
  });
});

describe('stopTracking', () => {
  it('ends the tracking on the server and removes its live activity', async () => {
    const id = await app.track();

    await stopTracking(app.phone.services, id);

    expect([app.gateway.trackingsById.size, app.getActivities().length]).toEqual([0, 0]);
  });

  it('cancels the local alert', async () => {
    app.gateway.setFailure({ error: NETWORK_ERROR });
    const id = await app.track();

    await stopTracking(app.phone.services, id);
    await advanceTo('10:10');

    expect(app.getAlertTitles()).toEqual([]);
  });

  it('ends the tracking on the phone while offline', async () => {
    const id = await app.track();
    app.gateway.setFailure({ error: NETWORK_ERROR });

    await stopTracking(app.phone.services, id);

    expect([getRunningRecords(), app.getActivities()]).toEqual([[], []]);
  });

  it('sends an offline stop when the connection returns, even after a relaunch', async () => {
    const id = await app.track();
    app.gateway.setFailure({ error: NETWORK_ERROR });
    await setOnline(false);
    await stopTracking(app.phone.services, id);
    await app.relaunchApp();

    app.gateway.setFailure(null);
    await setOnline(true);

    expect(app.getCalls('stopTracking')).toEqual([[id]]);
  });

  it('stops a tracking that the server holds although its reply was lost', async () => {
    app.gateway.setFailure({ error: NETWORK_ERROR, isReplyLost: true });
    const id = await app.track();

    await stopTracking(app.phone.services, id);

    expect(app.gateway.trackingsById.size).toBe(0);
  });

  it('ends the live activity of a previous launch', async () => {
    const id = await app.track();
    await app.relaunchApp();

    await stopTracking(app.phone.services, id);

    expect(app.getActivities()).toEqual([]);
  });
});

describe('the end of a session', () => {
  it.each([
    ['sign-out', signOut],
    ['expiry', expireSession],
  ])('%s removes the trackings, their alerts and live activities', async (_name, endSession) => {
    app.gateway.setFailure({ error: NETWORK_ERROR });
    await app.track();

    await endSession(app.phone.services);

    expect([getRunningRecords(), app.getScheduled(), app.getActivities()]).toEqual([[], [], []]);
  });
});
