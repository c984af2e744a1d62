import type { Feed, FeedSnapshot } from '@/models/feed';

import { fetchIfModified } from './conditionalGet';
import { ApiError } from './errors';
import { getServerNowMs } from './serverClock';

const FEED_URL = '/feed';
const FEED_COLLECTIONS: (keyof Feed)[] = [
  'lines',
  'stops',
  'venues',
  'serviceDays',
  'faqEntries',
  'notices',
];

/** Returns the current feed, which is the same object as `cached.feed` when it is unchanged. */
export async function fetchFeed(
  cached: FeedSnapshot | undefined,
  signal: AbortSignal,
): Promise<FeedSnapshot> {
  const { body: feed, etag } = await fetchIfModified(
    FEED_URL,
    cached && { body: cached.feed, etag: cached.etag },
    { signal },
  );
  if (!FEED_COLLECTIONS.every((name) => Array.isArray(feed[name]))) {
    throw new ApiError('invalid_response', FEED_URL);
  }
  return { feed, etag, updatedAtMs: getServerNowMs() };
}
