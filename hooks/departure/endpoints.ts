import {
  getDistanceMeters,
  getLocalizedName,
  groupBy,
  type Locale,
  type Stop,
  type Timetable,
  type Venue,
} from '@tukki/transit';

import { MAX_PLATFORM_DISTANCE_METERS } from '@/constants/stops';
import type { Endpoint } from '@/models/tripSearch';

export interface ResolvedEndpoint {
  endpoint: Endpoint;
  record: Stop | Venue;
  stops: Stop[];
}

function isSameStation(first: Stop, second: Stop): boolean {
  return (
    first.name_fr === second.name_fr &&
    getDistanceMeters(first, second) <= MAX_PLATFORM_DISTANCE_METERS
  );
}

function resolveStop(stop: Stop, candidates: readonly Stop[]): ResolvedEndpoint {
  const stops = candidates.filter((other) => isSameStation(stop, other));
  return { endpoint: { type: 'stop', id: stop.id }, record: stop, stops };
}

function resolveVenue(venue: Venue, timetable: Timetable): ResolvedEndpoint {
  const stops = timetable.stops.filter(({ venueId }) => venueId === venue.id);
  return { endpoint: { type: 'venue', id: venue.id }, record: venue, stops };
}

/** Returns null for an endpoint that has left the timetable. */
export function resolveEndpoint(
  timetable: Timetable,
  endpoint: Endpoint | null,
): ResolvedEndpoint | null {
  const stop = endpoint?.type === 'stop' && timetable.stopsById.get(endpoint.id);
  if (stop) return resolveStop(stop, timetable.stops);
  const venue = endpoint?.type === 'venue' && timetable.venuesById.get(endpoint.id);
  return venue ? resolveVenue(venue, timetable) : null;
}

/** Returns each venue that has a stop. */
export function getVenueEndpoints(timetable: Timetable): ResolvedEndpoint[] {
  return timetable.venues
    .map((venue) => resolveVenue(venue, timetable))
    .filter(({ stops }) => stops.length > 0);
}

/** Returns each stop, with the platforms of one station as one endpoint. */
export function getStopEndpoints(timetable: Timetable): ResolvedEndpoint[] {
  return [...groupBy(timetable.stops, (stop) => stop.name_fr).values()].flatMap((sameNameStops) => {
    const endpoints: ResolvedEndpoint[] = [];
    for (const stop of sameNameStops) {
      const isListed = endpoints.some(({ stops }) => stops.includes(stop));
      if (!isListed) endpoints.push(resolveStop(stop, sameNameStops));
    }
    return endpoints;
  });
}

export function sortEndpoints(endpoints: ResolvedEndpoint[], locale: Locale): ResolvedEndpoint[] {
  const { compare } = new Intl.Collator(locale);
  return [...endpoints].sort((first, second) =>
    compare(getLocalizedName(first.record, locale), getLocalizedName(second.record, locale)),
  );
}
