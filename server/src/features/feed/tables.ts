import type { ColumnType, Generated } from 'kysely';

import type { FaqEntry } from './schemas';

interface OrderedRow {
  id: string;
  /** The position in the imported file, which `/feed` preserves. */
  sort_index: number;
}

interface NamedRow extends OrderedRow {
  name_fr: string;
  name_en: string;
}

/** Any write to these tables renews `feed_revision`, by trigger. */
export interface FeedTables {
  venues: NamedRow;
  stops: NamedRow & { lat: number; lon: number; venue_id: string | null };
  lines: OrderedRow & { name: string; short_name: string; colour: string; is_geolocated: boolean };
  directions: OrderedRow & {
    line_id: string;
    headsign: string;
    stop_ids: string[];
    shape: string | null;
    no_pickup_stop_indexes: Generated<number[]>;
    no_drop_off_stop_indexes: Generated<number[]>;
  };
  /** One `ServiceDay` for each of `dates`. */
  service_bands: {
    direction_id: string;
    /** Read it through `unnest`: pg converts a whole `date[]` to local midnights. */
    dates: ColumnType<never, string[], string[]>;
    first_departure: string;
    last_departure: string;
    headway_min: number;
    stop_offsets_min: number[];
  };
  faq_entries: OrderedRow & FaqEntry;
  notices: OrderedRow & {
    text_fr: string;
    text_en: string;
    valid_until: Date;
    line_ids: Generated<string[]>;
  };
  feed_revision: { revision: string };
}
