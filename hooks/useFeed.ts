import { useQuery } from '@tanstack/react-query';
import type { Timetable } from '@tukki/transit';
import { useCallback } from 'react';

import type { Feed } from '@/models/feed';
import { feedQuery, getFeedTimetable } from '@/stores/feedQuery';
import { useSessionStore } from '@/stores/sessionStore';

import { useIsOnline } from './useIsOnline';

/** `stale` is cached data while offline or after a failed refresh; `error` is a failure without any. */
export type FeedStatus = 'loading' | 'ready' | 'stale' | 'error';

export interface FeedState {
  feed: Feed | null;
  timetable: Timetable | null;
  /** Server time at which the server last confirmed `feed`. */
  updatedAtMs: number | null;
  status: FeedStatus;
  isRefreshing: boolean;
  /** Resolves to false on failure. */
  refresh: () => Promise<boolean>;
}

export function useFeed(): FeedState {
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  const isOnline = useIsOnline();
  const { data, isError, isFetching, refetch } = useQuery({ ...feedQuery, enabled: isSignedIn });
  const refresh = useCallback(
    async () => (await refetch({ cancelRefetch: false })).isSuccess,
    [refetch],
  );

  if (!data) {
    const status = isError ? 'error' : 'loading';
    return {
      feed: null,
      timetable: null,
      updatedAtMs: null,
      status,
      isRefreshing: isFetching,
      refresh,
    };
  }
  return {
    feed: data.feed,
    timetable: getFeedTimetable(data.feed),
    updatedAtMs: data.updatedAtMs,
    status: isError || !isOnline ? 'stale' : 'ready',
    isRefreshing: isFetching,
    refresh,
  };
}
