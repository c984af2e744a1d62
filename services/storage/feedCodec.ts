import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import type { FeedSnapshot } from '@/models/feed';

/** The fastest level: compression runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;

/** Returns `snapshot` as deflated JSON in base64. */
export function encodeFeedSnapshot(snapshot: FeedSnapshot): string {
  const bytes = deflateSync(strToU8(JSON.stringify(snapshot)), { level: COMPRESSION_LEVEL });
  return btoa(strFromU8(bytes, true));
}

/** The inverse of `encodeFeedSnapshot`; throws when `text` is corrupt. */
export function decodeFeedSnapshot(text: string): FeedSnapshot {
  return JSON.parse(strFromU8(inflateSync(strToU8(atob(text), true))));
}
