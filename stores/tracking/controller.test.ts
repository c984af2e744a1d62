import { playHaptic } from '@/services/haptics';
import { advanceTime, setAppActive } from '@/testing/testPhone';

import { useToastStore } from '../toastStore';
import { stopTracking } from './actions';
import {
  advanceTo,
  createTripTarget,
  NETWORK_ERROR,
  SERVER_ALERT,
  setUpTrackingPhone,
} from './testing/trackingPhone';
import { findRecord, getRunningRecords } from './trackingStore';

jest.mock('@/services/haptics');

const app = setUpTrackingPhone();

beforeEach(() => jest.mocked(playHaptic).mockClear());

describe('the alert of a tracking that the server owns', () => {
  it('is displayed once when the app and the server both see ETA 5', async () => {
    const id = await app.track();
    await advanceTo('10:05');
    app.reportPositions({ time: '10:05', eastMeters: 1500 });
    await advanceTime(20_000);

    app.gateway.fireAlert(id, SERVER_ALERT);
    await advanceTime(20_000);

    expect(app.getAlertTitles()).toEqual(['Alert from the server']);
  });

  it('is not displayed again on a redelivery', async () => {
    const id = await app.track();

    app.gateway.fireAlert(id, SERVER_ALERT);
    app.gateway.fireAlert(id, SERVER_ALERT);

    expect(app.getAlertTitles()).toEqual(['Alert from the server']);
  });

  it('is not displayed after an offline Stop', async () => {
    const id = await app.track();
    app.gateway.setFailure({ error: NETWORK_ERROR });
    await stopTracking(app.phone.services, id);

    app.gateway.fireAlert(id, SERVER_ALERT);

    expect(app.getAlertTitles()).toEqual([]);
  });

  it('plays one haptic', async () => {
    const id = await app.track();

    app.gateway.fireAlert(id, SERVER_ALERT);
    await advanceTime(60_000);

    expect(jest.mocked(playHaptic).mock.calls).toEqual([['warning']]);
  });

  it('plays no haptic when the app opens minutes after it', async () => {
    const id = await app.track();
    app.closeApp();
    app.gateway.fireAlert(id, SERVER_ALERT);
    await advanceTo('10:03');

    await app.relaunchApp();

    expect([findRecord(id)!.tracking.state, jest.mocked(playHaptic).mock.calls]).toEqual([
      'alerted',
      [],
    ]);
  });

  it('is a toast when notifications are off', async () => {
    app.phone.services.notifications.store.setState({ permission: 'blocked' });
    const id = await app.track(createTripTarget('10:10'));
    await advanceTo('10:05');

    app.gateway.fireAlert(id, SERVER_ALERT);
    await advanceTime(20_000);

    expect(useToastStore.getState().toast?.message).toBe(
      'L1 arrives in 5 min. Head to Stop S2. Scheduled at 10:10.',
    );
  });
});

describe('the state of a tracking that the server owns', () => {
  it('survives a relaunch', async () => {
    const id = await app.track();

    await app.relaunchApp();

    expect(getRunningRecords()).toMatchObject([{ tracking: { id }, registration: 'accepted' }]);
  });

  it('is not requested while nothing is expected to change', async () => {
    await app.track();

    await advanceTo('10:04');

    expect(app.getCalls('listTrackings')).toEqual([]);
  });

  it('is ended on return to the app when the server has ended it', async () => {
    const id = await app.track();
    await setAppActive(false);
    app.gateway.trackingsById.delete(id);

    await setAppActive(true);

    expect(getRunningRecords()).toEqual([]);
  });

  it('is not ended by an offline phone that cannot know of a late bus', async () => {
    await app.track(createTripTarget('10:10'));
    app.gateway.setFailure({ error: NETWORK_ERROR });

    await advanceTo('10:20');

    expect(getRunningRecords()).toHaveLength(1);
  });

  it('is ended 10 min after the alert, even offline', async () => {
    const id = await app.track();
    await advanceTo('10:05');
    app.gateway.fireAlert(id, SERVER_ALERT);
    await advanceTime();
    app.gateway.setFailure({ error: NETWORK_ERROR });

    await advanceTo('10:15');

    expect(findRecord(id)!.endReason).toBe('timeout');
  });

  it('is ended by the server’s notice of a removed trip', async () => {
    const id = await app.track();

    const data = { kind: 'removed', trackingId: id } as const;
    app.phone.services.notifications.receive({ id, title: 'Removed', body: '', data });

    expect([findRecord(id)!.endReason, app.getAlertTitles()]).toEqual(['removed', ['Removed']]);
  });

  it('keeps the live activity content that the server pushed', async () => {
    const id = await app.track();
    const { props, staleAtMs } = app.getActivities()[0]!;

    app.gateway.fireUpdate(id, { props: { ...props, countdownValue: '7' }, staleAtMs });
    await advanceTime(60_000);

    expect(app.getActivities()).toMatchObject([{ props: { countdownValue: '7' } }]);
  });

  it('stops a tracking that only the server knows', async () => {
    const id = await app.track();
    const tracking = app.gateway.trackingsById.get(id)!;
    app.gateway.trackingsById.set('orphan', { ...tracking, id: 'orphan' });

    await app.relaunchApp();

    expect(app.getCalls('stopTracking')).toEqual([['orphan']]);
  });
});

describe('rotated tokens', () => {
  it('sends a live activity token that rotated while the app was closed', async () => {
    const id = await app.track();
    app.closeApp();
    app.phone.services.liveActivity.change(findRecord(id)!.activityId!, { token: 'rotated' });

    await app.relaunchApp();

    expect(app.getCalls('updateTokens')).toEqual([[id, { liveActivityToken: 'rotated' }]]);
  });

  it('sends a device token that rotated while the app was closed', async () => {
    const id = await app.track();
    app.closeApp();
    const pushDevice = { platform: 'ios', pushToken: 'rotated' } as const;
    app.phone.services.notifications.store.setState({ pushDevice });

    await app.relaunchApp();

    expect(app.getCalls('updateTokens')).toEqual([[id, { pushToken: 'rotated' }]]);
  });

  it('sends a token that rotated offline once the server can be reached', async () => {
    const id = await app.track();
    app.gateway.setFailure({ error: NETWORK_ERROR });
    app.phone.services.liveActivity.change(findRecord(id)!.activityId!, { token: 'rotated' });
    await advanceTime();

    app.gateway.setFailure(null);
    await advanceTime(60_000);

    expect(app.getCalls('updateTokens')).toEqual([[id, { liveActivityToken: 'rotated' }]]);
  });
});
