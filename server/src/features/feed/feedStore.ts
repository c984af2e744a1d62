import { createTimetable, MS_PER_SECOND, type Timetable } from '@tukki/transit';

import { selectFeed, selectFeedVersion } from './queries';
import type { Feed } from './schemas';
import { createTimedCache } from '../../common/timedCache';
import type { Dependencies } from '../../context';
import { PreparedBody } from '../../http/preparedBody';

/** The longest that a process serves a replaced feed, apart from the time to load the new one. */
const VERSION_MAX_AGE_MS = MS_PER_SECOND;

interface FeedSnapshot {
  body: PreparedBody<Feed>;
  timetable: Timetable;
}

/** Both methods return the same object until an import, a notice's expiry or midnight. */
export interface FeedStore {
  getBody: () => Promise<PreparedBody<Feed>>;
  getTimetable: () => Promise<Timetable>;
}

export function createFeedStore({ database, clock }: Dependencies): FeedStore {
  const versionCache = createTimedCache<string>({
    clock,
    maxAgeMs: VERSION_MAX_AGE_MS,
    maxEntryCount: 1,
  });
  const snapshotCache = createTimedCache<FeedSnapshot>({
    clock,
    maxAgeMs: Infinity,
    maxEntryCount: 1,
  });

  async function loadSnapshot(): Promise<FeedSnapshot> {
    const feed = await selectFeed(database, clock.getNowMs());
    return { body: new PreparedBody(feed), timetable: createTimetable(feed) };
  }

  async function getSnapshot(): Promise<FeedSnapshot> {
    const version = await versionCache.get('', () => selectFeedVersion(database, clock.getNowMs()));
    return snapshotCache.get(version, loadSnapshot);
  }

  return {
    getBody: async () => (await getSnapshot()).body,
    getTimetable: async () => (await getSnapshot()).timetable,
  };
}
