import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureApiClient } from '@/services/api/client';
import { serverClock } from '@/services/api/serverClock';
import type { AppServices } from '@/services/types';

import { hydrateStores } from './createPersistedStore';
import { restoreFeed } from './feedQuery';
import { sendPendingRevocations } from './pendingRevocations';
import {
  expireSession,
  expireSessionIfDue,
  restoreSession,
  saveClockOffset,
} from './sessionLifecycle';
import { useSessionStore } from './sessionStore';

/** Connects the API client and the query cache to the phone; returns the function that undoes it. */
export function connectServices(services: AppServices): () => void {
  configureApiClient(services.apiUrl, {
    getToken: () => useSessionStore.getState().session?.token,
    onTokenRejected: () => void expireSession(services),
  });

  const checkSessions = (isAvailable: boolean): void => {
    if (!isAvailable) return;
    void expireSessionIfDue(services);
    void sendPendingRevocations(services.secureStorage);
  };
  // iOS reports `inactive` under a system dialog, while the app is still on screen.
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  const unsubscribeFunctions = [
    () => appStateSubscription.remove(),
    services.network.watchConnection((isOnline) => onlineManager.setOnline(isOnline)),
    focusManager.subscribe(checkSessions),
    onlineManager.subscribe(checkSessions),
    serverClock.subscribe(saveClockOffset),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Loads what the first screen needs from storage, without a request. Never rejects. */
export async function restoreAppState(services: AppServices): Promise<void> {
  await hydrateStores();
  // Storage that cannot be read leads to Sign-in, and is left for the next launch.
  await restoreSession(services).catch(() => undefined);
  await restoreFeed();
  await expireSessionIfDue(services);
  void sendPendingRevocations(services.secureStorage);
}
