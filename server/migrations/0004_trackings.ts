import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE trackings (
      id uuid PRIMARY KEY,
      -- Not cascading: the evaluator needs the tokens to remove the live activity, then deletes.
      session_id uuid REFERENCES sessions ON DELETE SET NULL,
      tracking json NOT NULL,
      locale text NOT NULL,
      platform text NOT NULL,
      push_token text,
      live_activity_token text,
      next_update_at timestamptz NOT NULL
    );
    CREATE INDEX ON trackings (session_id);
    CREATE INDEX ON trackings (platform, next_update_at);
  `.execute(database);
}
