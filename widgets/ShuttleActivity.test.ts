import {
  evaluateTracking,
  getLiveActivityContent,
  type Locale,
  type Tracking,
} from '@tukki/transit';
import { createLiveActivity } from 'expo-widgets';

import { createContext, createTestTimetable } from '@/packages/transit/src/testing/fixtures';
import { createApnsPayload } from '@/server/src/features/push/apnsPayload';

import './ShuttleActivity';
import { renderLayout } from './testing/renderLayout';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const [registeredName, layoutSource] = jest.mocked(createLiveActivity).mock.calls[0]!;

const TRACKING: Tracking = {
  id: 't1',
  type: 'line',
  lineId: 'L1',
  directionId: 'L1-out',
  vehicleId: null,
  stopId: 'S2',
  stopIndex: 1,
  leadMin: 2,
  state: 'active',
  startedAt: '2026-11-03T09:50:00.000Z',
  plannedDepartureAt: null,
  alertedAt: null,
};
const RECIPIENT = { token: 'token', trackingId: 't1' };

/** Returns the `content-state` that the server sends at 10:05 for a bus 1,500 m before the stop. */
function getServerContentState({ locale = 'en' as Locale, isGeolocated = true } = {}) {
  const schedule = createTestTimetable([{ isGeolocated }]);
  const context = createContext(schedule, '10:05', [{ time: '10:05', eastMeters: 1500 }]);
  const evaluation = evaluateTracking(schedule, TRACKING, context);
  const content = getLiveActivityContent(evaluation, { ...context, schedule, locale })!;
  const message = { ...RECIPIENT, kind: 'update', content, isUrgent: true } as const;
  return createApnsPayload(message, context.nowMs).aps['content-state'] as {
    name: string;
    props: string;
  };
}

it('is registered under the name that the server’s payload addresses', () => {
  expect([getServerContentState().name, registeredName]).toEqual([
    'ShuttleTracking',
    'ShuttleTracking',
  ]);
});

it('draws the server’s payload on the lock screen and in every Dynamic Island region', () => {
  const regions = renderLayout(String(layoutSource), getServerContentState().props);

  expect(regions).toEqual({
    banner: ['L1', 'To Arena', 'Stop S2', '5', 'min', 'Live', 0.75],
    bannerSmall: ['L1', '5', 'min', 'Live'],
    compactLeading: ['L1'],
    compactTrailing: ['5 min'],
    minimal: ['5′'],
    expandedLeading: ['L1'],
    expandedCenter: ['To Arena', 'Stop S2'],
    expandedTrailing: ['5', 'min', 'Live'],
    expandedBottom: [0.75],
  });
});

it('falls back to the scheduled time once the content is stale', () => {
  const regions = renderLayout(String(layoutSource), getServerContentState().props, true);

  expect(regions).toMatchObject({
    banner: ['L1', 'To Arena', 'Stop S2', '10:10', 'Scheduled time'],
    compactTrailing: ['10:10'],
    minimal: ['10:10'],
  });
});

it('draws a line without positions in the rider’s language, without a progress bar', () => {
  const { props } = getServerContentState({ locale: 'fr', isGeolocated: false });

  expect(renderLayout(String(layoutSource), props).banner).toEqual([
    'L1',
    'Vers Arena',
    'Arrêt S2',
    '10:10',
    'Horaire prévu',
  ]);
});

it('takes the blank content with which the server removes the activity', () => {
  const { aps } = createApnsPayload({ ...RECIPIENT, kind: 'end', final: null }, 0);
  const { props } = aps['content-state'] as { props: string };

  expect(renderLayout(String(layoutSource), props).banner).toEqual(['', '', '', '', '']);
});
