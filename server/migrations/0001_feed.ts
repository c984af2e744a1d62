import { sql, type Kysely } from 'kysely';

const FEED_TABLES = [
  'venues',
  'stops',
  'lines',
  'directions',
  'service_bands',
  'faq_entries',
  'notices',
];

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE venues (
      id text PRIMARY KEY,
      sort_index integer NOT NULL,
      name_fr text NOT NULL,
      name_en text NOT NULL
    );

    CREATE TABLE stops (
      id text PRIMARY KEY,
      sort_index integer NOT NULL,
      name_fr text NOT NULL,
      name_en text NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      venue_id text REFERENCES venues
    );

    CREATE TABLE lines (
      id text PRIMARY KEY,
      sort_index integer NOT NULL,
      name text NOT NULL,
      short_name text NOT NULL,
      colour text NOT NULL,
      is_geolocated boolean NOT NULL
    );

    CREATE TABLE directions (
      id text PRIMARY KEY,
      sort_index integer NOT NULL,
      line_id text NOT NULL REFERENCES lines ON DELETE CASCADE,
      headsign text NOT NULL,
      stop_ids text[] NOT NULL,
      shape text,
      no_pickup_stop_indexes integer[] NOT NULL DEFAULT '{}',
      no_drop_off_stop_indexes integer[] NOT NULL DEFAULT '{}'
    );
    CREATE INDEX ON directions (line_id);

    CREATE TABLE service_bands (
      direction_id text NOT NULL REFERENCES directions ON DELETE CASCADE,
      dates date[] NOT NULL,
      first_departure text NOT NULL,
      last_departure text NOT NULL,
      headway_min double precision NOT NULL,
      stop_offsets_min double precision[] NOT NULL
    );
    CREATE INDEX ON service_bands (direction_id);

    CREATE TABLE faq_entries (
      id text PRIMARY KEY,
      sort_index integer NOT NULL,
      category text NOT NULL,
      question_fr text NOT NULL,
      question_en text NOT NULL,
      answer_fr text NOT NULL,
      answer_en text NOT NULL
    );

    CREATE TABLE notices (
      id text PRIMARY KEY,
      sort_index integer NOT NULL,
      text_fr text NOT NULL,
      text_en text NOT NULL,
      valid_until timestamptz NOT NULL,
      line_ids text[] NOT NULL DEFAULT '{}'
    );

    -- Random rather than a counter, so that a restored backup cannot repeat a cached revision.
    CREATE TABLE feed_revision (revision uuid NOT NULL);
    INSERT INTO feed_revision VALUES (gen_random_uuid());

    CREATE FUNCTION renew_feed_revision() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE feed_revision SET revision = gen_random_uuid();
      RETURN NULL;
    END $$;
  `.execute(database);

  // The row lock that the trigger takes also serialises concurrent imports.
  for (const table of FEED_TABLES) {
    await sql`
      CREATE TRIGGER renew_feed_revision
      BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON ${sql.table(table)}
      FOR EACH STATEMENT EXECUTE FUNCTION renew_feed_revision()
    `.execute(database);
  }
}
