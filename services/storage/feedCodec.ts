import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import type { FeedSnapshot } from '@/models/feed';

/** The fastest level: compression runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;

export interface EncodedFeed {
  /** Deflated JSON in base64. */
  data: string;
  checksum: number;
}

/** FNV-1a. fflate verifies no checksum, and damaged data can inflate to valid JSON with wrong times. */
function computeChecksum(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

export function encodeFeedSnapshot(snapshot: FeedSnapshot): EncodedFeed {
  const bytes = deflateSync(strToU8(JSON.stringify(snapshot)), { level: COMPRESSION_LEVEL });
  const data = btoa(strFromU8(bytes, true));
  return { data, checksum: computeChecksum(data) };
}

/** The inverse of `encodeFeedSnapshot`; throws when `data` is corrupt. */
export function decodeFeedSnapshot({ data, checksum }: EncodedFeed): FeedSnapshot {
  if (computeChecksum(data) !== checksum) {
    throw new Error(`feed data does not match its checksum ${checksum}`);
  }
  return JSON.parse(strFromU8(inflateSync(strToU8(atob(data), true))));
}
