import type pg from 'pg';
import { afterAll, beforeAll, beforeEach, expect, inject } from 'vitest';

import { createTemporaryDatabase } from './postgres';
import { connectDatabase, type DatabaseConnection } from '../database/connection';

export interface TestDatabase extends DatabaseConnection {
  name: string;
  url: string;
}

/** One statement, so that foreign keys are checked at its end. TRUNCATE is much slower. */
const DELETE_ALL_ROWS = `
  DO $$ BEGIN EXECUTE (
    SELECT 'WITH ' || string_agg(
      format('%I AS (DELETE FROM %I.%I)', tablename || '_rows', schemaname, tablename), ', '
    ) || ' SELECT'
    FROM pg_tables
    WHERE schemaname IN ('public', 'graphile_worker') AND tablename !~ 'migration|feed_revision'
  ); END $$`;

/** Gives the test file a migrated database that is emptied before each test. */
export function useTestDatabase(): TestDatabase {
  const testDatabase = {} as TestDatabase;
  let dropDatabase: () => Promise<void>;

  beforeAll(async () => {
    const { name, url, drop } = await createTemporaryDatabase(inject('templateDatabaseName'));
    Object.assign(testDatabase, { name, url }, connectDatabase(url));
    dropDatabase = drop;
  });
  beforeEach(async () => void (await testDatabase.pool.query(DELETE_ALL_ROWS)));
  afterAll(async () => {
    await testDatabase.pool.end();
    await dropDatabase();
  });
  return testDatabase;
}

/** Resolves once some connection to the pool's database waits for a lock. */
export async function waitUntilBlocked(pool: pg.Pool) {
  const query = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(async () => (await pool.query(query)).rowCount).toBeGreaterThan(0);
}
