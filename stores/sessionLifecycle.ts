import type { Session } from '@/models/session';
import { createSession } from '@/services/api/auth';
import { getServerNowMs, serverClock } from '@/services/api/serverClock';
import { clearDeviceStorage, createDeviceValue } from '@/services/storage/deviceStorage';
import { createStoredValue, type StoredValue } from '@/services/storage/storedValue';
import type { AppServices } from '@/services/types';

import { clearAirportReminder } from './airportReminder';
import { resetStores } from './createPersistedStore';
import { restoreFeed } from './feedQuery';
import { useFleetStore } from './fleetStore';
import { queueRevocation, sendPendingRevocations } from './pendingRevocations';
import { queryClient } from './queryClient';
import { useSessionStore } from './sessionStore';
import { dismissToast } from './toastStore';
import { clearTrackings } from './tracking/actions';

/** An uninstall removes this marker but, on iOS, not the session in the keychain. */
const storedInstallationMarker = createDeviceValue<true>('installation', 1);
const storedClockOffset = createDeviceValue<number | null>('clockOffset', 1);

/** A sign-in waits for this, so that the previous session's wipe cannot reach the new one. */
let sessionCleanup: Promise<unknown> = Promise.resolve();

function getStoredSession({ secureStorage }: AppServices): StoredValue<Session> {
  return createStoredValue(secureStorage, { name: 'session', version: 1 });
}

/** Keeps the server time right after an offline restart. Nothing is stored while signed out. */
export async function saveClockOffset(): Promise<void> {
  if (!useSessionStore.getState().session) return;
  await storedClockOffset.write(serverClock.getState().offsetMs).catch(() => undefined);
}

/** Removes what belongs to one rider. A step that fails does not keep the others from running. */
async function clearRiderData(services: AppServices): Promise<void> {
  // This also aborts the requests in flight.
  queryClient.clear();
  await Promise.allSettled([
    getStoredSession(services).remove(),
    clearTrackings(services),
    clearAirportReminder(services),
  ]);
  resetStores('session');
  useFleetStore.setState(useFleetStore.getInitialState());
  dismissToast();
}

async function wipeDevice(services: AppServices, token: string): Promise<void> {
  await Promise.all([queueRevocation(services.secureStorage, token), clearRiderData(services)]);
  void sendPendingRevocations(services.secureStorage);
  await clearDeviceStorage();
}

/** Loads the stored session. One left by a previous installation is revoked instead. */
export async function restoreSession(services: AppServices): Promise<void> {
  const [session, isSameInstallation, offsetMs] = await Promise.all([
    getStoredSession(services).read(),
    storedInstallationMarker.read(),
    storedClockOffset.read(),
  ]);
  serverClock.setState({ offsetMs });
  if (session && isSameInstallation) {
    useSessionStore.setState({ session });
    return;
  }
  if (session) await queueRevocation(services.secureStorage, session.token);
  await clearRiderData(services);
}

/** Rejects with `ApiError`. When the session cannot be stored, it lasts until the app closes. */
export async function signIn(services: AppServices, accreditationNumber: string): Promise<void> {
  const session = await createSession(accreditationNumber);
  await sessionCleanup;
  await Promise.allSettled([
    storedInstallationMarker.write(true),
    getStoredSession(services).write(session),
  ]);
  useSessionStore.setState({ session, hasExpired: false });
  await saveClockOffset();
  void sendPendingRevocations(services.secureStorage);
}

/** Returns to Sign-in. Favourites, settings and the cached feed stay. */
export async function expireSession(services: AppServices): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired: true });
  sessionCleanup = clearRiderData(services).then(restoreFeed);
  await sessionCleanup;
}

export async function expireSessionIfDue(services: AppServices): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session && Date.parse(session.expiresAt) <= getServerNowMs()) await expireSession(services);
}

/** Wipes all local data. Only the token remains, until the server has revoked it. */
export async function signOut(services: AppServices): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState({ session: null, hasExpired: false });
  resetStores('device');
  const wipe = wipeDevice(services, session.token);
  sessionCleanup = Promise.allSettled([wipe]);
  await wipe;
}
