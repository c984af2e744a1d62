import { sql } from 'kysely';

import type { Database } from '../src/database/connection';
import { ImportError } from '../src/features/importers/importErrors';

/** Changes with any import, but not when a rider signs in, tracks or confirms. */
const IMPORTED_DATA_FINGERPRINT = sql`md5(concat(
  (SELECT revision FROM feed_revision),
  (SELECT string_agg(accreditation_hash, '' ORDER BY accreditation_hash) FROM accreditations),
  (SELECT string_agg(id::text, '' ORDER BY id) FROM airport_trips)
))`;

/** Throws unless the database is empty or holds exactly what the last seeding imported. */
export async function checkDatabaseIsSeedable(database: Database): Promise<void> {
  await sql`CREATE TABLE IF NOT EXISTS dev_seed (fingerprint text NOT NULL)`.execute(database);
  const { rows } = await sql<{ isSeedable: boolean }>`
    SELECT EXISTS (SELECT FROM dev_seed WHERE fingerprint = ${IMPORTED_DATA_FINGERPRINT})
      OR NOT EXISTS (
        SELECT FROM stops UNION ALL SELECT FROM venues UNION ALL SELECT FROM faq_entries
        UNION ALL SELECT FROM notices UNION ALL SELECT FROM accreditations
      ) AS "isSeedable"
  `.execute(database);
  if (rows[0]?.isSeedable) return;
  throw new ImportError([
    'The database holds data that the demo seed did not write, so it was left as it is.',
    'Run `npm run dev -- --no-seed` to use that data, or set DATABASE_URL to another database.',
  ]);
}

export async function recordSeededData(database: Database): Promise<void> {
  await sql`DELETE FROM dev_seed`.execute(database);
  await sql`INSERT INTO dev_seed SELECT ${IMPORTED_DATA_FINGERPRINT}`.execute(database);
}
