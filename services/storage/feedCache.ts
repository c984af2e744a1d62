import type { FeedSnapshot } from '@/models/feed';

import { createDeviceValue } from './deviceStorage';
import { decodeFeedSnapshot, encodeFeedSnapshot, type EncodedFeed } from './feedCodec';

/** Android's AsyncStorage accepts a value above 2 MB, and then cannot read it. */
const MAX_ENCODED_LENGTH = 1_900_000;
const CACHE_VERSION = 1;

/** The whole snapshot is one item, so that it is replaced atomically. */
const storedSnapshot = createDeviceValue<EncodedFeed>('feed', CACHE_VERSION);
/** The latest confirmation of the stored snapshot, so that a 304 does not rewrite it. */
const storedValidation = createDeviceValue<Omit<FeedSnapshot, 'feed'>>(
  'feedValidation',
  CACHE_VERSION,
);

/** Returns the cached feed. A cache that cannot be read is removed. */
export async function readFeedCache(): Promise<FeedSnapshot | null> {
  try {
    const [encoded, validation] = await Promise.all([
      storedSnapshot.read(),
      storedValidation.read(),
    ]);
    if (encoded) {
      const snapshot = decodeFeedSnapshot(encoded);
      return validation?.etag === snapshot.etag ? { ...snapshot, ...validation } : snapshot;
    }
  } catch {
    // Falls through to the removal.
  }
  await Promise.allSettled([storedSnapshot.remove(), storedValidation.remove()]);
  return null;
}

/** Rejects, and leaves the previous cache in place, when `snapshot` cannot be stored. */
export async function writeFeedCache(snapshot: FeedSnapshot, signal: AbortSignal): Promise<void> {
  const { etag, updatedAtMs } = snapshot;
  const validation = await storedValidation.read();
  if (signal.aborted) return;
  if (etag === null || validation?.etag !== etag) {
    const encoded = encodeFeedSnapshot(snapshot);
    const { length } = encoded.data;
    if (length > MAX_ENCODED_LENGTH) {
      throw new RangeError(`encoded feed length ${length} exceeds ${MAX_ENCODED_LENGTH}`);
    }
    await storedSnapshot.write(encoded);
  }
  if (!signal.aborted) await storedValidation.write({ etag, updatedAtMs });
}
