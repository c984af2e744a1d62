import { useQuery } from '@tanstack/react-query';

import type { AirportTrip } from '@/models/airportTrip';
import {
  airportTripQuery,
  useAirportTripStore,
  type AirportTripChange,
} from '@/stores/airportTripStore';

import type { FeedStatus } from '../useFeed';
import { useIsOnline } from '../useIsOnline';

interface AirportTripView {
  trip: AirportTrip | null;
  change: AirportTripChange | null;
  updatedAtMs: number | null;
  status: FeedStatus;
  isRefreshing: boolean;
  /** Resolves to false on failure. */
  refresh: () => Promise<boolean>;
}

/** Returns the stored trip at once, and refreshes it on mount. */
export function useAirportTrip(): AirportTripView {
  const state = useAirportTripStore();
  const isOnline = useIsOnline();
  const { isError, isFetching, refetch } = useQuery(airportTripQuery);
  const statusWithoutTrip = isError ? 'error' : 'loading';
  const statusWithTrip = isError || !isOnline ? 'stale' : 'ready';
  return {
    ...state,
    status: state.updatedAtMs === null ? statusWithoutTrip : statusWithTrip,
    isRefreshing: isFetching,
    refresh: async () => (await refetch({ cancelRefetch: false })).isSuccess,
  };
}
