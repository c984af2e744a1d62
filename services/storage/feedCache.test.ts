import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomBytes } from 'node:crypto';

import type { FeedSnapshot } from '@/models/feed';
import { createTestFeed } from '@/testing/feed';
import { getStorageKeys, runWithFullDisk } from '@/testing/storage';

import { readFeedCache, writeFeedCache } from './feedCache';

const { signal } = new AbortController();

function createSnapshot(etag: string, noticeText = 'Tour de l’Œuf 🚌'): FeedSnapshot {
  const notice = { id: 'N1', text_fr: noticeText, text_en: '', validUntil: '', lineIds: [] };
  return { feed: { ...createTestFeed(), notices: [notice] }, etag, updatedAtMs: 1000 };
}

it('reads back the feed, with its accents and emoji', async () => {
  await writeFeedCache(createSnapshot('first'), signal);

  expect((await readFeedCache())!.feed.notices[0]!.text_fr).toBe('Tour de l’Œuf 🚌');
});

it('reads back a feed that is large enough to be compressed', async () => {
  const noticeText = 'Œuf 🚌'.repeat(200_000);

  await writeFeedCache(createSnapshot('first', noticeText), signal);

  expect((await readFeedCache())!.feed.notices[0]!.text_fr).toBe(noticeText);
});

it("stores a 7 MB feed within Android's 2 MB per item", async () => {
  const snapshot = createSnapshot('first');
  const serviceDays = Array.from({ length: 40_000 }, (_, index) => ({
    ...snapshot.feed.serviceDays[0]!,
    directionId: `direction-${index}`,
  }));

  await writeFeedCache({ ...snapshot, feed: { ...snapshot.feed, serviceDays } }, signal);

  expect((await AsyncStorage.getItem('tukki.feed'))!.length).toBeLessThan(2_000_000);
});

it('keeps the previous feed when the new one exceeds that limit', async () => {
  await writeFeedCache(createSnapshot('first'), signal);
  const oversized = createSnapshot('second', randomBytes(1_500_000).toString('base64'));

  await writeFeedCache(oversized, signal).catch(() => undefined);

  expect((await readFeedCache())!.etag).toBe('first');
});

it('keeps the previous feed and its time on a full disk', async () => {
  await writeFeedCache(createSnapshot('first'), signal);
  const next = { ...createSnapshot('second'), updatedAtMs: 2000 };

  await runWithFullDisk(() => writeFeedCache(next, signal).catch(() => undefined));

  expect(await readFeedCache()).toMatchObject({ etag: 'first', updatedAtMs: 1000 });
});

it('records the time of a revalidation', async () => {
  await writeFeedCache(createSnapshot('first'), signal);

  await writeFeedCache({ ...createSnapshot('first'), updatedAtMs: 2000 }, signal);

  expect((await readFeedCache())!.updatedAtMs).toBe(2000);
});

it('does not rewrite the feed on a revalidation', async () => {
  await writeFeedCache(createSnapshot('first'), signal);
  jest.mocked(AsyncStorage.setItem).mockClear();

  await writeFeedCache(createSnapshot('first'), signal);

  const writtenKeys = jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key);
  expect(writtenKeys).toEqual(['tukki.feedValidation']);
});

it('writes nothing once its request is aborted', async () => {
  const controller = new AbortController();

  const write = writeFeedCache(createSnapshot('first'), controller.signal);
  controller.abort();
  await write;

  expect(await getStorageKeys()).toEqual([]);
});

it.each([
  ['cut short', (text: string) => text.slice(0, 100)],
  ['missing part of its data', (text: string) => text.slice(0, 100) + text.slice(140)],
  ['at odds with its checksum', (text: string) => text.replace(/"checksum":-?\d+/, '"checksum":1')],
  ['of another version', (text: string) => text.replace('"version":1', '"version":2')],
])('drops a cache that is %s, and nothing else', async (_, corruptText) => {
  await AsyncStorage.setItem('tukki.favourites', '{}');
  await writeFeedCache(createSnapshot('first'), signal);
  await AsyncStorage.setItem(
    'tukki.feed',
    corruptText((await AsyncStorage.getItem('tukki.feed'))!),
  );

  await readFeedCache();

  expect(await getStorageKeys()).toEqual(['tukki.favourites']);
});
