import { queryOptions } from '@tanstack/react-query';

import { getTripStatus, hasSameSchedule, type AirportTrip } from '@/models/airportTrip';
import { fetchAirportTrip, postAirportTripConfirmation } from '@/services/api/airport';
import { getServerNowMs } from '@/services/api/serverClock';

import { createPersistedStore } from './createPersistedStore';
import { queryClient } from './queryClient';
import { useSessionStore } from './sessionStore';

export interface AirportTripChange {
  previousTrip: AirportTrip;
  /** True once the Airport Shuttle screen has shown the change. */
  isSeen: boolean;
}

interface AirportTripState {
  trip: AirportTrip | null;
  /** Server time of the last reply; null before the first, when `trip` is unknown. */
  updatedAtMs: number | null;
  /** Kept until the rider confirms the changed trip. */
  change: AirportTripChange | null;
}

export const useAirportTripStore = createPersistedStore<AirportTripState>({
  name: 'airportTrip',
  version: 1,
  scope: 'session',
  initialState: { trip: null, updatedAtMs: null, change: null },
});

function getChange(
  state: AirportTripState,
  trip: AirportTrip | null,
  nowMs: number,
): AirportTripChange | null {
  if (trip?.confirmed) return null;
  if (trip?.id === state.trip?.id) return state.change;
  // After two changes in a row, the rider needs the difference from the trip that they last saw.
  const previousTrip = state.change?.isSeen === false ? state.change.previousTrip : state.trip;
  if (!previousTrip || getTripStatus(previousTrip, nowMs) === 'past') return null;
  return trip && hasSameSchedule(trip, previousTrip) ? null : { previousTrip, isSeen: false };
}

function receiveTrip(trip: AirportTrip | null): void {
  const nowMs = getServerNowMs();
  useAirportTripStore.setState((state) => ({
    trip,
    updatedAtMs: nowMs,
    change: getChange(state, trip, nowMs),
  }));
}

/** Holds the state of the request; the trip itself goes to `useAirportTripStore`. */
export const airportTripQuery = queryOptions({
  queryKey: ['airportTrip'],
  async queryFn({ signal }) {
    receiveTrip(await fetchAirportTrip(signal));
    return null;
  },
  refetchOnWindowFocus: false,
});

/** Rejects with `ApiError`. The trip is confirmed on the phone only by the server's reply. */
export async function confirmAirportTrip(tripId: string): Promise<void> {
  const { session } = useSessionStore.getState();
  const trip = await postAirportTripConfirmation(tripId);
  if (useSessionStore.getState().session !== session) return;
  // A refresh that started earlier would bring the unconfirmed trip back.
  void queryClient.cancelQueries(airportTripQuery);
  receiveTrip(trip);
}

export function markChangeSeen(): void {
  const { change } = useAirportTripStore.getState();
  if (change?.isSeen === false)
    useAirportTripStore.setState({ change: { ...change, isSeen: true } });
}
