import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { createFleetQuery } from '@/stores/fleetQuery';
import { useFleetStore, type Fleet } from '@/stores/fleetStore';
import { useSessionStore } from '@/stores/sessionStore';

import { useFeed } from './useFeed';

export interface FleetOptions {
  /**
   * One request is sent per line; without it, one for the whole network. It must not depend on the
   * phone's position, which the requests would then reveal.
   */
  lineIds?: readonly string[];
  isEnabled: boolean;
}

interface PollState {
  /** True when the last poll failed. The positions then age into scheduled times. */
  hasFailed: boolean;
  /** Resolves to false on failure. */
  refresh: () => Promise<boolean>;
}

export type FleetState = Fleet & PollState;

function combinePolls(polls: UseQueryResult<null>[]): PollState {
  return {
    hasFailed: polls.some(({ isError }) => isError),
    async refresh() {
      const results = await Promise.all(
        polls.map(({ refetch }) => refetch({ cancelRefetch: false })),
      );
      return results.every(({ isSuccess }) => isSuccess);
    },
  };
}

/** Polls positions every 20 s while `isEnabled` and the app is in front. Callers share each poll. */
export function useFleet({ lineIds, isEnabled }: FleetOptions): FleetState {
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  const { timetable } = useFeed();
  const polledLineIds = lineIds
    ? [...new Set(lineIds)].filter((lineId) => timetable?.linesById.get(lineId)?.isGeolocated)
    : [null];
  const pollState = useQueries({
    queries: polledLineIds.map((lineId) => ({
      ...createFleetQuery(lineId),
      enabled: isEnabled && isSignedIn,
    })),
    combine: combinePolls,
  });
  const vehicles = useFleetStore(
    useShallow((fleet) => fleet.vehicles.filter(({ lineId }) => lineIds?.includes(lineId) ?? true)),
  );
  const segmentTimes = useFleetStore((fleet) => fleet.segmentTimes);
  return { vehicles, segmentTimes, ...pollState };
}
