import type { Logger } from 'pino';
import { Registry } from 'prom-client';

import type { Clock } from './common/clock';
import type { Config } from './config';
import type { DatabaseConnection } from './database/connection';
import { createSessionStore, type SessionStore } from './features/auth/sessionStore';
import { createFeedStore, type FeedStore } from './features/feed/feedStore';
import type { PushSenders } from './features/push/messages';

/** What an entry point hands in. */
export interface Dependencies extends DatabaseConnection {
  config: Config;
  clock: Clock;
  logger: Logger;
  pushSenders: PushSenders;
}

/** What the routes and background tasks of one process share. */
export interface AppContext extends Dependencies {
  metricsRegistry: Registry;
  feedStore: FeedStore;
  sessionStore: SessionStore;
}

export function createContext(dependencies: Dependencies): AppContext {
  return {
    ...dependencies,
    metricsRegistry: new Registry(),
    feedStore: createFeedStore(dependencies),
    sessionStore: createSessionStore(dependencies),
  };
}
