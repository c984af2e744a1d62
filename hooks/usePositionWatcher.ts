import { MS_PER_MINUTE } from '@tukki/transit';
import { useEffect, useRef } from 'react';

import type { LocationService } from '@/services/location';
import { refreshLocationAccess, setPosition, usePositionStore } from '@/stores/positionStore';
import { useSessionStore } from '@/stores/sessionStore';

import { useIsAppActive } from './useIsAppActive';

/** After a longer pause the rider may be elsewhere, so the last position is discarded. */
const MAX_WATCH_PAUSE_MS = MS_PER_MINUTE;

/** Keeps `usePosition` current while a rider is signed in and the app is in front. Never prompts. */
export function usePositionWatcher(location: LocationService): void {
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  const isEnabled = useIsAppActive() && isSignedIn;
  const isGranted = usePositionStore(({ access }) => access === 'granted');
  const pausedAtMsRef = useRef(0);

  // The rider may have changed the phone's settings while the app was in the background.
  useEffect(() => {
    if (isEnabled) void refreshLocationAccess(location);
  }, [isEnabled, location]);

  useEffect(() => {
    if (!isEnabled || !isGranted) return;
    if (Date.now() - pausedAtMsRef.current > MAX_WATCH_PAUSE_MS) setPosition(null);
    const stopWatch = location.watchPosition(
      setPosition,
      () => void refreshLocationAccess(location),
    );
    return () => {
      stopWatch();
      pausedAtMsRef.current = Date.now();
    };
  }, [isEnabled, isGranted, location]);
}
