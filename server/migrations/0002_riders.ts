import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE accreditations (accreditation_hash text COLLATE "C" PRIMARY KEY);

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      token_hash text COLLATE "C" NOT NULL UNIQUE,
      accreditation_hash text COLLATE "C" NOT NULL REFERENCES accreditations ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (accreditation_hash);

    CREATE TABLE airport_trips (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      accreditation_hash text COLLATE "C" NOT NULL UNIQUE
        REFERENCES accreditations ON DELETE CASCADE,
      date date NOT NULL,
      time text NOT NULL,
      -- Deferred, because a timetable import deletes and inserts the stops in one transaction.
      pickup_stop_id text NOT NULL REFERENCES stops DEFERRABLE INITIALLY DEFERRED,
      confirmed_at timestamptz
    );
    CREATE INDEX ON airport_trips (pickup_stop_id);

    -- rate-limiter-flexible's layout. Unlogged: a database crash may reset the counters.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `.execute(database);
}
