import { findNearestStop, type Timetable } from '@tukki/transit';
import { useMemo, useState } from 'react';

import { useFeed } from '@/hooks/useFeed';
import { useLiveState } from '@/hooks/useLiveState';
import { usePosition } from '@/hooks/usePosition';
import type { TripSearch } from '@/models/tripSearch';
import { addRecentSearch } from '@/stores/recentSearchesStore';

import { resolveEndpoint, type ResolvedEndpoint } from './endpoints';
import { type JourneyResults, useJourneyResults } from './useJourneyResults';

export const INITIAL_SEARCH: TripSearch = { from: null, to: null, mode: 'leave_at', timeMs: null };
const PAGE_SIZE = 5;

interface TripSearchState {
  search: TripSearch;
  from: ResolvedEndpoint | null;
  to: ResolvedEndpoint | null;
  /** The stop nearest to the rider; null without a position. */
  nearest: ResolvedEndpoint | null;
  /** Null until both ends are known. */
  results: JourneyResults | null;
  nowMs: number;
  hasRevalidationFailed: boolean;
  isRevalidating: boolean;
  updateSearch: (changes: Partial<TripSearch>) => void;
  revalidate: () => Promise<void>;
  showMoreResults: () => void;
}

/** Holds the Departure tab's search. It runs on the phone; the server only revalidates its data. */
export function useTripSearch(timetable: Timetable): TripSearchState {
  const feed = useFeed();
  const fleet = useLiveState();
  const { position } = usePosition();
  const [storedSearch, setStoredSearch] = useState(INITIAL_SEARCH);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isRevalidating, setIsRevalidating] = useState(false);
  const { nowMs } = fleet;

  const hasElapsed = storedSearch.mode === 'leave_at' && (storedSearch.timeMs ?? 0) < nowMs;
  const search = hasElapsed ? { ...storedSearch, timeMs: null } : storedSearch;

  const nearest = useMemo(() => {
    const walk = position && findNearestStop(timetable.stops, position);
    return resolveEndpoint(timetable, walk && { type: 'stop', id: walk.stop.id });
  }, [timetable, position]);
  const from = search.from ? resolveEndpoint(timetable, search.from) : nearest;
  const to = resolveEndpoint(timetable, search.to);

  const hasRevalidationFailed = feed.status === 'stale' || fleet.hasFailed;
  const results = useJourneyResults(timetable, {
    from,
    to,
    mode: search.mode,
    timeMs: search.timeMs ?? nowMs,
    nowMs,
    live: fleet.hasFailed ? undefined : fleet.live,
    limit,
  });

  const revalidate = async (): Promise<void> => {
    setIsRevalidating(true);
    await Promise.all([feed.refresh(), fleet.refresh()]);
    setIsRevalidating(false);
  };

  const updateSearch = (changes: Partial<TripSearch>): void => {
    const nextSearch = { ...search, ...changes };
    setStoredSearch(nextSearch);
    setLimit(PAGE_SIZE);
    // Only the rider's own input decides whether requests are sent, never the position.
    if (!nextSearch.to) return;
    void revalidate();
    if (nextSearch.from ?? nearest) addRecentSearch({ from: nextSearch.from, to: nextSearch.to });
  };

  return {
    search,
    from,
    to,
    nearest,
    results,
    nowMs,
    hasRevalidationFailed,
    isRevalidating,
    updateSearch,
    revalidate,
    showMoreResults: () => setLimit(limit + PAGE_SIZE),
  };
}
