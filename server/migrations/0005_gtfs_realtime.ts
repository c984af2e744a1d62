import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE gtfs_trips (
      trip_id text PRIMARY KEY,
      direction_id text NOT NULL REFERENCES directions ON DELETE CASCADE,
      gtfs_direction_id integer
    );
    CREATE INDEX ON gtfs_trips (direction_id);

    CREATE TABLE gtfs_realtime_poll (
      is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
      next_poll_at timestamptz NOT NULL,
      failure_count integer NOT NULL
    );
  `.execute(database);
}
