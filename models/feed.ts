import type { components } from './api.generated';

export type Feed = components['schemas']['Feed'];
export type FaqEntry = Feed['faqEntries'][number];

export interface FeedSnapshot {
  feed: Feed;
  etag: string | null;
  /** Server time at which the server last confirmed `feed`. */
  updatedAtMs: number;
}
