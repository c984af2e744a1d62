import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import type { FeedSnapshot } from '@/models/feed';

/** The fastest level: compression runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;

/** Smaller feeds are stored as they are, since inflating would delay every launch. */
const MAX_UNCOMPRESSED_BYTES = 900_000;

export interface EncodedFeed {
  /** JSON, or deflated JSON in base64. */
  data: string;
  isCompressed: boolean;
  checksum: number;
}

/** FNV-1a. Damaged data can still be valid JSON, with wrong times. */
function computeChecksum(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

export function encodeFeedSnapshot(snapshot: FeedSnapshot): EncodedFeed {
  const json = JSON.stringify(snapshot);
  const bytes = strToU8(json);
  const isCompressed = bytes.length > MAX_UNCOMPRESSED_BYTES;
  const data = isCompressed
    ? btoa(strFromU8(deflateSync(bytes, { level: COMPRESSION_LEVEL }), true))
    : json;
  return { data, isCompressed, checksum: computeChecksum(data) };
}

/** The inverse of `encodeFeedSnapshot`; throws when `data` is corrupt. */
export function decodeFeedSnapshot({ data, isCompressed, checksum }: EncodedFeed): FeedSnapshot {
  if (computeChecksum(data) !== checksum) {
    throw new Error(`feed data does not match its checksum ${checksum}`);
  }
  return JSON.parse(isCompressed ? strFromU8(inflateSync(strToU8(atob(data), true))) : data);
}
