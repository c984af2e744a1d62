import { getEventTimeMs, MS_PER_HOUR } from '@tukki/transit';

import type { components } from './api.generated';

export type AirportTrip = components['schemas']['AirportTrip'];

type AirportTripStatus = 'unconfirmed' | 'confirmed' | 'past';

const BANNER_LEAD_MS = 48 * MS_PER_HOUR;
const REMINDER_LEAD_MS = 24 * MS_PER_HOUR;

export function getTripTimeMs({ date, time }: AirportTrip): number {
  return getEventTimeMs(date, time);
}

export function getTripStatus(trip: AirportTrip, nowMs: number): AirportTripStatus {
  if (getTripTimeMs(trip) < nowMs) return 'past';
  return trip.confirmed ? 'confirmed' : 'unconfirmed';
}

export function isConfirmationDue(trip: AirportTrip, nowMs: number): boolean {
  return (
    getTripStatus(trip, nowMs) === 'unconfirmed' && getTripTimeMs(trip) - nowMs < BANNER_LEAD_MS
  );
}

/** Returns null when the trip is confirmed or the time of its reminder has passed. */
export function getReminderTimeMs(trip: AirportTrip, nowMs: number): number | null {
  const reminderTimeMs = getTripTimeMs(trip) - REMINDER_LEAD_MS;
  return !trip.confirmed && reminderTimeMs > nowMs ? reminderTimeMs : null;
}

export function hasSameSchedule(first: AirportTrip, second: AirportTrip): boolean {
  return (
    getTripTimeMs(first) === getTripTimeMs(second) && first.pickupStopId === second.pickupStopId
  );
}
