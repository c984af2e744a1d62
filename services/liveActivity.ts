import type { FinalContent, LiveActivityContent } from '@tukki/transit';

import type { Unsubscribe } from './notifications';

/** A Live Activity on iOS and an ongoing notification on Android. */
export interface LiveActivityService {
  /** Resolves to the activity's id, or to null when the rider has turned Live Activities off. */
  start: (content: LiveActivityContent) => Promise<string | null>;
  update: (activityId: string, content: LiveActivityContent) => Promise<void>;
  /** Removes the activity, at once unless `finalContent` is given. */
  end: (activityId: string, finalContent?: FinalContent | null) => Promise<void>;
  /** Reports the current push token of each running activity, then every new or rotated one. */
  addTokenListener: (listener: (activityId: string, token: string) => void) => Unsubscribe;
  /** Also reports, once, the last tap that had no listener, such as the one that launched the app. */
  addTappedListener: (listener: (trackingId: string) => void) => Unsubscribe;
}
