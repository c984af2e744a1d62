import type { AirportTrip } from '@/models/airportTrip';

import { useFeed } from '../useFeed';
import { useFormatter } from '../useFormatter';

/** Returns null without a trip, and while its stop is not in the feed. */
export function usePickupStopName(trip: AirportTrip | null): string | null {
  const { getName } = useFormatter();
  const { timetable } = useFeed();
  const stop = trip && timetable?.stopsById.get(trip.pickupStopId);
  return stop ? getName(stop) : null;
}
