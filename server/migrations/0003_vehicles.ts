import { sql, type Kysely } from 'kysely';

/** No foreign keys lead to the timetable, which an import deletes and inserts again. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE vehicles (
      id text PRIMARY KEY,
      line_id text NOT NULL,
      reported_at timestamptz NOT NULL,
      position json NOT NULL,
      segment_timer json
    );
    CREATE INDEX ON vehicles (line_id);

    -- Keyed by stops, not by index, so that the samples survive an import that inserts a stop.
    CREATE TABLE segment_samples (
      direction_id text NOT NULL,
      from_stop_id text NOT NULL,
      to_stop_id text NOT NULL,
      samples_seconds integer[] NOT NULL,
      PRIMARY KEY (direction_id, from_stop_id, to_stop_id)
    );
  `.execute(database);
}
