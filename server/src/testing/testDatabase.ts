import { afterAll, beforeAll, beforeEach, inject } from 'vitest';

import { createTemporaryDatabase } from './postgres';
import { connectDatabase, type DatabaseConnection } from '../database/connection';

export interface TestDatabase extends DatabaseConnection {
  name: string;
  url: string;
}

/** DELETE with triggers off is much faster than TRUNCATE on small tables. */
const DELETE_ALL_ROWS = `
  DO $$ DECLARE table_name text; BEGIN
    SET LOCAL session_replication_role = replica;
    FOR table_name IN
      SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
      WHERE schemaname IN ('public', 'graphile_worker') AND tablename !~ 'migration|feed_revision'
    LOOP EXECUTE 'DELETE FROM ' || table_name; END LOOP;
  END $$`;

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
