/** Maps a GTFS trip, which GTFS-Realtime names, to the direction that it was imported into. */
export interface GtfsTripRow {
  trip_id: string;
  direction_id: string;
  /** The `direction_id` of trips.txt: 0, 1 or absent. */
  gtfs_direction_id: number | null;
}

export interface GtfsRealtimeTables {
  gtfs_trips: GtfsTripRow;
  /** One row, through which the server processes take turns to poll. */
  gtfs_realtime_poll: { next_poll_at: Date; failure_count: number };
}
