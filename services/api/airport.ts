import { HttpStatusCode } from 'axios';

import type { AirportTrip } from '@/models/airportTrip';

import { apiClient } from './client';

/** Resolves to null when the rider has no trip. */
export async function fetchAirportTrip(signal: AbortSignal): Promise<AirportTrip | null> {
  const { status, data } = await apiClient.get<AirportTrip>('/airport-trip', { signal });
  return status === HttpStatusCode.NoContent ? null : data;
}

export async function postAirportTripConfirmation(tripId: string): Promise<AirportTrip> {
  const { data } = await apiClient.post<AirportTrip>(
    `/airport-trip/${encodeURIComponent(tripId)}/confirm`,
  );
  return data;
}
