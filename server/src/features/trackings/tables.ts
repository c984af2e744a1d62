import type { Locale, Tracking } from '@tukki/transit';
import type { GeneratedAlways } from 'kysely';

import type { Platform } from '../push/messages';

export interface TrackingRow {
  id: string;
  /** Null once the session has been deleted. */
  session_id: string | null;
  tracking: Tracking;
  locale: Locale;
  platform: Platform;
  /** Null once the provider has reported it dead. */
  push_token: string | null;
  live_activity_token: string | null;
  next_update_at: Date;
}

export interface TrackingTables {
  trackings: TrackingRow & { evaluation_key: GeneratedAlways<string> };
}
