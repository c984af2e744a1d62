import { queryOptions } from '@tanstack/react-query';
import { createTimetable, MS_PER_MINUTE, type Timetable } from '@tukki/transit';

import type { Feed, FeedSnapshot } from '@/models/feed';
import { hasErrorKind } from '@/services/api/errors';
import { fetchFeed } from '@/services/api/feed';
import { readFeedCache, writeFeedCache } from '@/services/storage/feedCache';

import { queryClient } from './queryClient';

const FEED_QUERY_KEY = ['feed'];
const REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;
const FAILED_REFRESH_INTERVAL_MS = MS_PER_MINUTE;

function getFeedSnapshot(): FeedSnapshot | undefined {
  return queryClient.getQueryData(FEED_QUERY_KEY);
}

export const feedQuery = queryOptions({
  queryKey: FEED_QUERY_KEY,
  async queryFn({ signal }) {
    const snapshot = await fetchFeed(getFeedSnapshot(), signal);
    // The feed is still shown when it cannot be stored, and the next refresh tries again.
    await writeFeedCache(snapshot, signal).catch(() => undefined);
    return snapshot;
  },
  staleTime: REFRESH_INTERVAL_MS,
  gcTime: Infinity,
  refetchInterval: ({ state: { error } }) =>
    error && !hasErrorKind(error, 'client') ? FAILED_REFRESH_INTERVAL_MS : REFRESH_INTERVAL_MS,
  refetchOnReconnect: 'always',
  // After a failure, opening a screen or mounting a row does not send the request again.
  refetchOnMount: ({ state }) => state.error === null,
  retryOnMount: false,
  // A 304 already keeps the identity of `feed`.
  structuralSharing: false,
});

/** Loads the cached feed as stale data, so that it shows at once and is refreshed. */
export async function restoreFeed(): Promise<void> {
  const snapshot = await readFeedCache();
  if (snapshot) queryClient.setQueryData(feedQuery.queryKey, snapshot, { updatedAt: 0 });
}

const timetablesByFeed = new WeakMap<Feed, Timetable>();

/** Returns the one `Timetable` of `feed`, so that every caller shares its trip and route caches. */
export function getFeedTimetable(feed: Feed): Timetable {
  const timetable = timetablesByFeed.get(feed) ?? createTimetable(feed);
  timetablesByFeed.set(feed, timetable);
  return timetable;
}

export function getTimetable(): Timetable | null {
  const snapshot = getFeedSnapshot();
  return snapshot ? getFeedTimetable(snapshot.feed) : null;
}
