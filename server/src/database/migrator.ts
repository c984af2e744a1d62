import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';

import type { DatabaseConnection } from './connection';
import { MIGRATIONS } from '../../migrations';

function createMigrator({ database }: DatabaseConnection): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
}

/** Applies the pending migrations and returns their names. Safe to run concurrently. */
export async function migrateDatabase(connection: DatabaseConnection): Promise<string[]> {
  const { error, results = [] } = await createMigrator(connection).migrateToLatest();
  if (error) throw error;
  await runWorkerMigrations({ pgPool: connection.pool });
  return results.map(({ migrationName }) => migrationName);
}

export async function getPendingMigrations(connection: DatabaseConnection): Promise<string[]> {
  const migrations = await createMigrator(connection).getMigrations();
  return migrations.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}
