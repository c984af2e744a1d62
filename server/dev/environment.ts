import { sql } from 'kysely';
import pg from 'pg';

import { loadDevClock, type DevClock } from './devClock';
import { DEV_VARIABLES } from './settings';
import { loadConfig, type Config } from '../src/config';
import {
  assertConnectable,
  connectDatabase,
  type DatabaseConnection,
} from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrator';

interface DevEnvironment extends DatabaseConnection {
  config: Config;
  clock: DevClock;
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { database: name = '' } = new pg.Client(databaseUrl);
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = 'postgres';
  const connection = connectDatabase(maintenanceUrl.href);
  const { database, pool } = connection;
  await assertConnectable(connection);
  const { rowCount } = await pool.query('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await sql`CREATE DATABASE ${sql.id(name)}`.execute(database);
  await pool.end();
}

/** Creates and migrates the dev database as needed. The caller ends `pool`. */
export async function openDevEnvironment(): Promise<DevEnvironment> {
  const config = loadConfig({ ...DEV_VARIABLES, ...process.env });
  await createDatabaseIfMissing(config.DATABASE_URL);
  const connection = connectDatabase(config.DATABASE_URL, { max: config.DATABASE_POOL_SIZE });
  await migrateDatabase(connection);
  return { ...connection, config, clock: await loadDevClock(connection.database) };
}
