import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n } from '@/locales';
import { isConfirmationDue } from '@/models/airportTrip';
import { setUpTestPhone } from '@/testing/testPhone';

import { useAirportTripStore } from './airportTripStore';
import { toggleFavourite, useFavouritesStore } from './favouritesStore';
import { getSearchKey, useRecentSearchesStore } from './recentSearchesStore';
import { useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';
import { getRunningRecords, isServerOwned } from './tracking/trackingStore';

/** What riders' phones hold. Do not edit these: every later release has to open them. */
const VERSION_1_VALUES = {
  'dev.keychain.tukki.session': {
    accreditationNumber: 'AB12CD34',
    token: 'stored-token',
    expiresAt: '2026-12-01T10:00:00.000Z',
  },
  'tukki.installation': true,
  'tukki.settings': { locale: 'fr', leadMin: 10, hasCompletedWelcome: true },
  'tukki.favourites': {
    favourites: [
      { lineId: 'L1', addedAt: '2026-11-01T10:00:00.000Z' },
      { lineId: 'L2', addedAt: '2026-11-02T10:00:00.000Z' },
    ],
  },
  'tukki.recentSearches': { searches: [{ from: null, to: { type: 'venue', id: 'arena' } }] },
  'tukki.airportTrip': {
    trip: {
      id: 'trip-1',
      date: '2026-11-04',
      time: '16:00',
      pickupStopId: 'S1',
      confirmed: false,
      confirmedAt: null,
    },
    updatedAtMs: 1_793_700_000_000,
    change: null,
  },
  'tukki.trackings': {
    records: [
      {
        tracking: {
          id: 'tracking-1',
          type: 'line',
          lineId: 'L1',
          directionId: 'L1-out',
          vehicleId: null,
          stopId: 'S2',
          stopIndex: 1,
          leadMin: 5,
          state: 'active',
          startedAt: '2026-11-03T09:58:00.000Z',
          plannedDepartureAt: '2026-11-03T10:10:00.000Z',
          alertedAt: null,
        },
        registration: 'accepted',
        scheduledAlert: null,
        alertSource: null,
        activityId: 'activity-1',
        sentTokens: { pushToken: 'ab12' },
        endReason: null,
      },
    ],
    pendingStopIds: [],
  },
};

const phone = setUpTestPhone();

beforeEach(async () => {
  for (const [key, value] of Object.entries(VERSION_1_VALUES)) {
    await AsyncStorage.setItem(key, JSON.stringify({ version: 1, value }));
  }
  await phone.restart();
});

it('opens a version 1 session', () => {
  expect(useSessionStore.getState().session?.token).toBe('stored-token');
});

it('opens version 1 settings', () => {
  const { leadMin, hasCompletedWelcome } = useSettingsStore.getState();

  expect([i18n.language, leadMin, hasCompletedWelcome]).toEqual(['fr', 10, true]);
});

it('opens version 1 favourites', () => {
  toggleFavourite('L1');

  expect(useFavouritesStore.getState().favourites).toMatchObject([{ lineId: 'L2' }]);
});

it('opens version 1 recent searches', () => {
  expect(useRecentSearchesStore.getState().searches.map(getSearchKey)).toEqual([
    '[null,null,"venue","arena"]',
  ]);
});

it('opens a version 1 airport trip', () => {
  expect(isConfirmationDue(useAirportTripStore.getState().trip!, Date.now())).toBe(true);
});

it('opens version 1 trackings', () => {
  expect(getRunningRecords().filter(isServerOwned)).toMatchObject([
    { tracking: { id: 'tracking-1' } },
  ]);
});
