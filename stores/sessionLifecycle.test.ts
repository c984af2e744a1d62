import AsyncStorage from '@react-native-async-storage/async-storage';
import { formatClockTime, MS_PER_DAY, MS_PER_MINUTE } from '@tukki/transit';

import { parseEventTime } from '@/packages/transit/src/testing/fixtures';
import { apiClient } from '@/services/api/client';
import { getServerNowMs } from '@/services/api/serverClock';
import { createProblem } from '@/testing/fakeApi';
import { getStorageKeys, runWithFullDisk } from '@/testing/storage';
import { advanceTime, setAppActive, setOnline, setUpTestPhone } from '@/testing/testPhone';

import { scheduleAirportReminder } from './airportReminder';
import { airportTripQuery, useAirportTripStore } from './airportTripStore';
import { toggleFavourite, useFavouritesStore } from './favouritesStore';
import { feedQuery, getTimetable } from './feedQuery';
import { queryClient } from './queryClient';
import { signOut } from './sessionLifecycle';
import { useSessionStore } from './sessionStore';
import { useSettingsStore } from './settingsStore';
import { startTracking } from './tracking/actions';
import { useTrackingStore } from './tracking/trackingStore';

const phone = setUpTestPhone();

beforeEach(async () => {
  await phone.signIn('AB12CD34');
  await queryClient.fetchQuery(feedQuery);
  toggleFavourite('L1');
});

async function rejectToken() {
  phone.api.routes['GET /vehicles'] = createProblem(401);
  await apiClient.get('/vehicles').catch(() => undefined);
  await advanceTime();
}

async function trackLine() {
  startTracking(phone.services, {
    type: 'line',
    lineId: 'L1',
    directionId: 'L1-out',
    stopId: 'S2',
    stopIndex: 1,
    vehicleId: null,
    plannedDepartureAt: null,
  });
  await advanceTime();
}

/** Leaves the keychain, as iOS does. */
async function reinstallApp() {
  const appKeys = (await getStorageKeys()).filter((key) => key.startsWith('tukki.'));
  await AsyncStorage.multiRemove(appKeys);
  await phone.restart();
}

const getAppKeys = async () => (await getStorageKeys()).filter((key) => key !== 'dev.device');

const getRevokedTokens = () =>
  phone.api.requests
    .filter(({ line }) => line === 'DELETE /auth/session')
    .map(({ headers }) => headers.Authorization);

describe('a restart', () => {
  it('keeps the session', async () => {
    await phone.restart();

    expect(useSessionStore.getState().session?.token).toBe('token-1');
  });

  it("keeps the server's time while offline", async () => {
    phone.api.clockOffsetMs = -4 * MS_PER_MINUTE;
    await apiClient.get('/feed');
    await setOnline(false);

    await phone.restart();

    expect(formatClockTime(getServerNowMs())).toBe('09:56');
  });

  it('keeps the stored session when the keychain fails once', async () => {
    jest.spyOn(phone.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
    await phone.restart();

    await phone.restart();

    expect(useSessionStore.getState().session?.token).toBe('token-1');
  });
});

describe('expiry', () => {
  it('follows a 401', async () => {
    await rejectToken();

    expect(useSessionStore.getState()).toEqual({ session: null, hasExpired: true });
  });

  it('follows a return to the foreground after expiresAt', async () => {
    await setAppActive(false);
    jest.setSystemTime(parseEventTime('10:00') + 30 * MS_PER_DAY);

    await setAppActive(true);

    expect(useSessionStore.getState()).toEqual({ session: null, hasExpired: true });
  });

  it('does not follow a 503', async () => {
    phone.api.routes['GET /vehicles'] = createProblem(503);

    await apiClient.get('/vehicles').catch(() => undefined);

    expect(useSessionStore.getState().session?.token).toBe('token-1');
  });

  it('keeps the favourites for the next number that signs in', async () => {
    await rejectToken();
    await phone.signIn('ZZ99ZZ99');

    await phone.restart();

    expect(useFavouritesStore.getState().favourites).toMatchObject([{ lineId: 'L1' }]);
  });

  it('keeps the cached timetable', async () => {
    await rejectToken();

    expect(getTimetable()?.lines).toHaveLength(1);
  });

  it("leaves none of the first rider's trackings to the next", async () => {
    await trackLine();
    expect(useTrackingStore.getState().records).toHaveLength(1);

    await rejectToken();
    await phone.signIn('ZZ99ZZ99');

    expect(useTrackingStore.getState().records).toEqual([]);
    expect(phone.services.liveActivity.store.getState().activities).toEqual([]);
    expect(phone.services.notifications.store.getState().scheduled).toEqual([]);
  });

  it("leaves neither the first rider's airport trip nor its reminder to the next", async () => {
    phone.api.routes['GET /airport-trip'] = { body: { id: 'trip-1', confirmed: false } };
    await queryClient.fetchQuery(airportTripQuery);
    const text = { title: 'Airport shuttle', body: 'Please confirm' };
    await scheduleAirportReminder(phone.services, text, parseEventTime('16:00'));

    await rejectToken();
    await phone.signIn('ZZ99ZZ99');

    expect(useAirportTripStore.getState().trip).toBeNull();
    expect(phone.services.notifications.store.getState().scheduled).toEqual([]);
  });
});

describe('a reinstall on iOS', () => {
  it('leads to Welcome, not to the old session', async () => {
    await reinstallApp();

    expect(useSessionStore.getState().session).toBeNull();
    expect(useSettingsStore.getState().hasCompletedWelcome).toBe(false);
  });

  it('revokes the old session', async () => {
    await reinstallApp();

    expect(getRevokedTokens()).toEqual(['Bearer token-1']);
  });
});

describe('sign-out', () => {
  it('leaves nothing in storage', async () => {
    phone.api.clockOffsetMs = MS_PER_MINUTE;
    await trackLine();

    await signOut(phone.services);
    await advanceTime();

    expect(await getAppKeys()).toEqual([]);
  });

  it('leaves no favourite or timetable in memory', async () => {
    await signOut(phone.services);

    expect([useFavouritesStore.getState().favourites, getTimetable()]).toEqual([[], null]);
  });

  it('does not store a feed that arrives afterwards', async () => {
    phone.api.routes['GET /feed'] = async () => {
      await signOut(phone.services);
      return { body: phone.api.feed, headers: { etag: '"feed-2"' } };
    };

    void queryClient.prefetchQuery({ ...feedQuery, staleTime: 0 });
    await advanceTime();

    expect(await getAppKeys()).toEqual([]);
  });

  it('wipes and revokes on a full disk too', async () => {
    await runWithFullDisk(() => signOut(phone.services));
    await advanceTime();

    expect(await getAppKeys()).toEqual([]);
    expect(getRevokedTokens()).toEqual(['Bearer token-1']);
  });

  it('leaves only the pending revocation while offline', async () => {
    await setOnline(false);

    await signOut(phone.services);

    expect(await getAppKeys()).toEqual(['dev.keychain.tukki.pendingRevocations']);
  });

  it('sends that revocation when the connection returns, after a restart', async () => {
    await setOnline(false);
    await signOut(phone.services);
    await phone.restart();

    await setOnline(true);

    expect(getRevokedTokens()).toEqual(['Bearer token-1']);
    expect(await getAppKeys()).toEqual([]);
  });

  it("keeps the revocation through a captive portal's 200", async () => {
    phone.api.routes['DELETE /auth/session'] = { body: '<html>Log in</html>' };

    await signOut(phone.services);
    await advanceTime();

    expect(await getAppKeys()).toEqual(['dev.keychain.tukki.pendingRevocations']);
  });

  it("drops a revocation that gets a 401, and keeps the next rider's session", async () => {
    phone.api.routes['DELETE /auth/session'] = 'network_error';
    await signOut(phone.services);
    await advanceTime();
    phone.api.routes['DELETE /auth/session'] = createProblem(401);

    await phone.signIn('ZZ99ZZ99');
    await advanceTime();

    expect(useSessionStore.getState().session?.token).toBe('token-2');
    expect(await getAppKeys()).not.toContain('dev.keychain.tukki.pendingRevocations');
  });
});
