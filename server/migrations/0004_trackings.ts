import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE trackings (
      id uuid PRIMARY KEY,
      -- Not cascading: the evaluator needs the tokens to remove the live activity, then deletes.
      session_id uuid REFERENCES sessions ON DELETE SET NULL,
      tracking json NOT NULL,
      -- Equal for trackings that make the same transitions, so that one is evaluated for all.
      evaluation_key text COLLATE "C" NOT NULL
        GENERATED ALWAYS AS (md5((tracking::jsonb - 'id' - 'startedAt')::text)) STORED,
      locale text NOT NULL,
      platform text NOT NULL,
      push_token text,
      live_activity_token text,
      next_update_at timestamptz NOT NULL
    );
    CREATE INDEX ON trackings (session_id);
    CREATE INDEX ON trackings (evaluation_key);
    CREATE INDEX ON trackings (platform, next_update_at);
  `.execute(database);
}
