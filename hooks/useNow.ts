import { focusManager } from '@tanstack/react-query';
import { MS_PER_SECOND } from '@tukki/transit';
import { useSyncExternalStore } from 'react';

import { getServerNowMs, serverClock } from '@/services/api/serverClock';

const TICK_INTERVAL_MS = 5 * MS_PER_SECOND;

const listeners = new Set<() => void>();
let stopTicker: (() => void) | undefined;

/** Ticks on multiples of the interval in server time, so that a minute changes when it should. */
function startTicker(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(notifyListeners, TICK_INTERVAL_MS - (getServerNowMs() % TICK_INTERVAL_MS));
  };
  const notifyListeners = (): void => {
    listeners.forEach((listener) => listener());
    scheduleTick();
  };
  const unsubscribeFromClock = serverClock.subscribe(notifyListeners);
  const unsubscribeFromFocus = focusManager.subscribe(notifyListeners);
  scheduleTick();
  return () => {
    clearTimeout(timer);
    unsubscribeFromClock();
    unsubscribeFromFocus();
  };
}

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) stopTicker = startTicker();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicker?.();
  };
}

function getCurrentSecondMs(): number {
  return Math.floor(getServerNowMs() / MS_PER_SECOND) * MS_PER_SECOND;
}

/** Returns the server's time in whole seconds, and renders again at least every 5 s. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToTicks, getCurrentSecondMs);
}
