import { advanceTime } from '@/testing/testPhone';

import { retryRegistration } from './actions';
import {
  advanceTo,
  createClientError,
  NETWORK_ERROR,
  SERVER_ALERT,
  setUpTrackingPhone,
} from './testing/trackingPhone';
import { findRecord, getRunningRecords } from './trackingStore';

const app = setUpTrackingPhone();

it('leaves the alert to the server once it has accepted the tracking', async () => {
  await app.track();

  await advanceTo('10:09');

  expect(app.getAlertTitles()).toEqual([]);
});

it('has the local alert scheduled while the request is still open', async () => {
  const { startTracking } = app.gateway;
  jest.spyOn(app.gateway, 'startTracking').mockImplementationOnce(async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return startTracking(request);
  });

  await app.track();
  const countDuringRequest = app.getScheduled().length;
  await advanceTime(5000);

  expect([countDuringRequest, app.getScheduled().length]).toEqual([1, 0]);
});

it('tracks locally on a device without a push token', async () => {
  app.phone.services.notifications.store.setState({ pushDevice: null });

  await app.track();
  await advanceTo('10:05');

  expect([app.gateway.calls, app.getAlertTitles()]).toEqual([[], ['L1 arrives in 5 min']]);
});

it('tracks locally, without a retry loop, when the server cannot push', async () => {
  const error = createClientError(422, 'push_unavailable');
  const startTracking = jest.spyOn(app.gateway, 'startTracking').mockRejectedValue(error);

  await app.track();
  await advanceTo('10:05');

  expect(startTracking).toHaveBeenCalledTimes(1);
  expect(app.getAlertTitles()).toEqual(['L1 arrives in 5 min']);
});

it('ends the tracking when the server knows that there is nothing to track', async () => {
  app.gateway.setFailure({ error: createClientError(422, 'nothing_to_track') });

  await app.track();

  expect([getRunningRecords(), app.getScheduled()]).toEqual([[], []]);
});

it('cancels the local alert when Retry hands the tracking over', async () => {
  app.gateway.setFailure({ error: createClientError(429, 'rate_limited') });
  const id = await app.track();
  app.gateway.setFailure(null);

  const isAccepted = await retryRegistration(app.phone.services, id);

  expect([isAccepted, app.getScheduled()]).toEqual([true, []]);
});

it('tells the server of a local alert that fired before Retry', async () => {
  app.gateway.setFailure({ error: NETWORK_ERROR });
  const id = await app.track();
  await advanceTo('10:06');
  app.gateway.setFailure(null);

  await retryRegistration(app.phone.services, id);

  expect(app.gateway.trackingsById.get(id)).toMatchObject({
    state: 'alerted',
    alertedAt: '2026-11-03T10:05:00.000Z',
    plannedDepartureAt: '2026-11-03T10:10:00.000Z',
  });
});

it('tells the server of a local alert that fired during the request', async () => {
  await advanceTo('10:04:58');
  const { startTracking } = app.gateway;
  jest.spyOn(app.gateway, 'startTracking').mockImplementationOnce(async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return startTracking(request);
  });

  const id = await app.track();
  await advanceTime(5000);

  expect(app.gateway.trackingsById.get(id)!.alertedAt).toBe('2026-11-03T10:05:00.000Z');
});

describe('when the server accepts the tracking but its reply is lost', () => {
  let id: string;

  beforeEach(async () => {
    app.gateway.setFailure({ error: NETWORK_ERROR, isReplyLost: true });
    id = await app.track();
  });

  it('repeats the request by itself, with one tracking and one live activity', async () => {
    app.gateway.setFailure(null);

    await advanceTime(20_000);

    expect(findRecord(id)!.registration).toBe('accepted');
    expect([app.gateway.trackingsById.size, app.getActivities().length]).toEqual([1, 1]);
  });

  it('drops the local alert when the server’s comes first', async () => {
    await advanceTo('10:03');
    app.gateway.fireAlert(id, SERVER_ALERT);

    await advanceTo('10:09');

    expect(app.getAlertTitles()).toEqual(['Alert from the server']);
  });

  it('hides the server’s alert when the local one came first', async () => {
    await advanceTo('10:06');

    app.gateway.fireAlert(id, SERVER_ALERT);

    expect(app.getAlertTitles()).toEqual(['L1 arrives in 5 min']);
  });

  it('leaves one notification on screen when both fire with the app closed', async () => {
    app.closeApp();
    await advanceTo('10:06');

    app.gateway.fireAlert(id, SERVER_ALERT);

    expect(app.phone.services.notifications.store.getState().displayed).toHaveLength(1);
  });
});
