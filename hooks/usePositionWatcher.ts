import { MS_PER_MINUTE, MS_PER_SECOND } from '@tukki/transit';
import { useEffect, useRef } from 'react';

import type { LocationService } from '@/services/location';
import { refreshLocationAccess, setPosition, usePositionStore } from '@/stores/positionStore';
import { useSessionStore } from '@/stores/sessionStore';

import { useIsAppActive } from './useIsAppActive';

/** Android's quick settings switch location on and off without an event. */
const ACCESS_CHECK_INTERVAL_MS = 10 * MS_PER_SECOND;
/** After a longer pause the rider may be elsewhere, so the last position is discarded. */
const MAX_WATCH_PAUSE_MS = MS_PER_MINUTE;

/** Keeps `usePosition` current while a rider is signed in and the app is in front. Never prompts. */
export function usePositionWatcher(location: LocationService): void {
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  const isEnabled = useIsAppActive() && isSignedIn;
  const isGranted = usePositionStore(({ access }) => access === 'granted');
  const pausedAtMsRef = useRef(0);

  useEffect(() => {
    if (!isEnabled) return;
    void refreshLocationAccess(location);
    const timer = setInterval(() => refreshLocationAccess(location), ACCESS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, location]);

  useEffect(() => {
    if (!isEnabled || !isGranted) return;
    if (Date.now() - pausedAtMsRef.current > MAX_WATCH_PAUSE_MS) setPosition(null);
    const stopWatch = location.watchPosition(setPosition);
    return () => {
      stopWatch();
      pausedAtMsRef.current = Date.now();
    };
  }, [isEnabled, isGranted, location]);
}
