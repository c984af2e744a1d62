import { act } from '@testing-library/react-native';

import { createFakePushGateway, type FakePushGateway } from '@/dev/standIns/pushGateway';
import {
  matchReports,
  parseEventTime,
  type ReportFixture,
} from '@/packages/transit/src/testing/fixtures';
import { ApiError } from '@/services/api/errors';
import { createTestFeed } from '@/testing/feed';
import { advanceTime, setUpTestPhone } from '@/testing/testPhone';

import { feedQuery, getTimetable } from '../../feedQuery';
import { applyFleetPoll } from '../../fleetStore';
import { queryClient } from '../../queryClient';
import { startTracking, type TrackingTarget } from '../actions';
import { startTrackingController } from '../controller';

export const NETWORK_ERROR = new ApiError('network', '/trackings');
export const SERVER_ALERT = { title: 'Alert from the server', body: '' };

/** L1 at S2, which is 3,000 m along the route and where buses are planned at 10:10, 10:30… */
export const TARGET: TrackingTarget = {
  type: 'line',
  lineId: 'L1',
  directionId: 'L1-out',
  vehicleId: null,
  stopId: 'S2',
  stopIndex: 1,
  plannedDepartureAt: null,
};

export function createTripTarget(time: string): Partial<TrackingTarget> {
  return { plannedDepartureAt: new Date(parseEventTime(time)).toISOString() };
}

export function createClientError(status: number, code: string) {
  return new ApiError('client', '/trackings', { status, code });
}

export function advanceTo(time: string) {
  return advanceTime(parseEventTime(time) - Date.now());
}

/** A signed-in phone at 10:00 with notifications allowed, a fake gateway and a running controller. */
export function setUpTrackingPhone({ hasController = true } = {}) {
  const phone = setUpTestPhone();
  let stopController = () => {};

  const trackingPhone = {
    phone,
    get gateway() {
      return phone.services.pushGateway as FakePushGateway;
    },
    async publishFeed(...fixtures: Parameters<typeof createTestFeed>) {
      phone.api.feed = createTestFeed(...fixtures);
      phone.api.feedEtag += '+';
      await act(() => queryClient.fetchQuery({ ...feedQuery, staleTime: 0 }));
    },
    reportPositions(...reports: ReportFixture[]) {
      phone.api.vehicles = matchReports(getTimetable()!, reports);
      act(() => applyFleetPoll(null, { vehicles: phone.api.vehicles, segmentTimes: {} }));
    },
    /** Returns the new tracking's id. */
    async track(target: Partial<TrackingTarget> = {}) {
      const result = await act(async () => startTracking(phone.services, { ...TARGET, ...target }));
      await advanceTime();
      if (result.status !== 'started') throw new Error(`startTracking returned "${result.status}"`);
      return result.id;
    },
    closeApp: () => stopController(),
    async relaunchApp() {
      stopController();
      await phone.restart();
      stopController = startTrackingController(phone.services);
      await advanceTime();
    },
    getAlertTitles: () =>
      phone.services.notifications.store.getState().history.map(({ title }) => title),
    getScheduled: () => phone.services.notifications.store.getState().scheduled,
    getActivities: () => phone.services.liveActivity.store.getState().activities,
    getCalls: (name: string) =>
      trackingPhone.gateway.calls
        .filter(([callName]) => callName === name)
        .map((call) => call.slice(1)),
  };

  beforeEach(async () => {
    const { notifications, liveActivity } = phone.services;
    phone.services.pushGateway = createFakePushGateway(notifications, liveActivity);
    notifications.store.setState({ permission: 'granted' });
    await phone.signIn();
    await trackingPhone.publishFeed();
    if (hasController) stopController = startTrackingController(phone.services);
    await advanceTime();
  });
  afterEach(() => stopController());
  return trackingPhone;
}
