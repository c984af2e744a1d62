import {
  createFootpaths,
  findAlternativeJourney,
  findJourneys,
  type Journey,
  type JourneyQuery,
  type Timetable,
} from '@tukki/transit';
import { useMemo } from 'react';

import type { ResolvedEndpoint } from './endpoints';

export type JourneyResults =
  | { kind: 'matches'; journeys: Journey[]; hasMore: boolean }
  | { kind: 'no_match'; alternative: Journey | null }
  | { kind: 'same_endpoint' };

interface EndpointQuery extends Pick<JourneyQuery, 'mode' | 'timeMs' | 'nowMs' | 'live' | 'limit'> {
  from: ResolvedEndpoint | null;
  to: ResolvedEndpoint | null;
}

/** Returns null until both ends are known. */
export function useJourneyResults(
  timetable: Timetable,
  { from, to, ...timeQuery }: EndpointQuery,
): JourneyResults | null {
  const footpaths = useMemo(() => createFootpaths(timetable), [timetable]);
  if (!from || !to) return null;

  const toStopIds = to.stops.map(({ id }) => id);
  const fromStopIds = from.stops.map(({ id }) => id).filter((id) => !toStopIds.includes(id));
  if (fromStopIds.length === 0 && from.stops.length > 0) return { kind: 'same_endpoint' };

  const query = { ...timeQuery, fromStopIds, toStopIds, footpaths };
  const journeys = findJourneys(timetable, query);
  if (journeys.length === 0) {
    return { kind: 'no_match', alternative: findAlternativeJourney(timetable, query) };
  }
  return { kind: 'matches', journeys, hasMore: journeys.length === query.limit };
}
