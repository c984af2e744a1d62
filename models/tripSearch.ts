import type { JourneyQuery } from '@tukki/transit';

/** One end of a trip. */
export interface Endpoint {
  type: 'stop' | 'venue';
  id: string;
}

export interface RecentSearch {
  /** Null is the nearest stop, so that no stored search reveals where the rider was. */
  from: Endpoint | null;
  to: Endpoint;
}

export interface TripSearch {
  /** Null is the nearest stop. */
  from: Endpoint | null;
  to: Endpoint | null;
  mode: JourneyQuery['mode'];
  /** Null is now. */
  timeMs: number | null;
}
