import { useIsFocused } from '@react-navigation/native';
import { createLiveState, type LiveState } from '@tukki/transit';
import { useMemo } from 'react';

import { useFeed } from './useFeed';
import { useFleet, type FleetOptions, type FleetState } from './useFleet';
import { useNow } from './useNow';

export interface LiveFleetState extends FleetState {
  /** Undefined until the feed has loaded. */
  live: LiveState | undefined;
  /** The instant that `live` was computed for. */
  nowMs: number;
}

/** Returns the live estimates, polling while the calling screen is focused. */
export function useLiveState({ lineIds }: Pick<FleetOptions, 'lineIds'> = {}): LiveFleetState {
  const { timetable } = useFeed();
  const nowMs = useNow();
  const fleet = useFleet({ lineIds, isEnabled: useIsFocused() });
  const { vehicles, segmentTimes } = fleet;
  const live = useMemo(
    () => (timetable ? createLiveState(timetable, { vehicles, segmentTimes, nowMs }) : undefined),
    [timetable, vehicles, segmentTimes, nowMs],
  );
  return { ...fleet, live, nowMs };
}
