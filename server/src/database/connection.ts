import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Tables } from './tables';

/** A `Transaction<Tables>` is also a `Database`. */
export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  database: Database;
  /** The pool under `database`, for libraries that take one. */
  pool: pg.Pool;
}

const CONNECTION_TIMEOUT_MS = 5000;

/** Socket errors, and the SQLSTATE classes for connections, resources and operator intervention. */
const OUTAGE_CODE_PATTERN = /^(E[A-Z_]{3,}|(08|28|53|57)...|3D000|55000|25006)$/;
/** pg raises these without a code. */
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

// By default pg converts `date` values to local midnight.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);

/** A broken connection rejects its queries and leaves the pool; unhandled, its event is fatal. */
function ignoreConnectionError(): void {}

export function connectDatabase(url: string, poolOptions: pg.PoolConfig = {}): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...poolOptions,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return { database: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }), pool };
}

/** Returns true when `error` means that PostgreSQL cannot serve now, not that a query is wrong. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return (
    (OUTAGE_CODE_PATTERN.test(code) && !code.startsWith('ERR_')) ||
    OUTAGE_MESSAGE_PATTERN.test(message)
  );
}

/** Throws an error that names DATABASE_URL, without its credentials, when no connection opens. */
export async function assertConnectable({ pool }: DatabaseConnection): Promise<void> {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    const { host, port, database } = new pg.Client(pool.options);
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}:${port}/${database} (${message || code}). ` +
        'Check that it is running and that DATABASE_URL is right.',
      { cause: error },
    );
  }
}
