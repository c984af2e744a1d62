import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAirportReminder } from '@/hooks/airport/useAirportReminder';
import { useFeed } from '@/hooks/useFeed';
import { airportTripQuery } from '@/stores/airportTripStore';

/** Refreshes the trip with the feed and schedules its reminder. Mount it once while signed in. */
export function AirportController(): null {
  const { updatedAtMs } = useFeed();
  const { refetch } = useQuery(airportTripQuery);

  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [refetch, updatedAtMs]);
  useAirportReminder();

  return null;
}
