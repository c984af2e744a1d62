import { MS_PER_SECOND } from '@tukki/transit';

import { systemClock } from './common/clock';
import { runEntryPoint } from './common/entryPoint';
import { createLogger } from './common/logger';
import { loadConfig } from './config';
import { createContext } from './context';
import { assertConnectable, connectDatabase } from './database/connection';
import { getPendingMigrations } from './database/migrator';
import { createPushSenders } from './features/push/createSenders';
import { startServer, stopOnSignal } from './server';

/** Below the app's 10 s timeout, so that a rider gets a 503 from a database that hangs. */
const QUERY_TIMEOUT_MS = 8 * MS_PER_SECOND;
/** Retires the connections that a failover has left open but unanswered. */
const CONNECTION_LIFETIME_SECONDS = 120;

await runEntryPoint(async () => {
  const config = loadConfig(process.env);
  const pushSenders = createPushSenders(config);
  const connection = connectDatabase(config.DATABASE_URL, {
    max: config.DATABASE_POOL_SIZE,
    query_timeout: QUERY_TIMEOUT_MS,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
  });
  await assertConnectable(connection);
  const pendingNames = await getPendingMigrations(connection);
  if (pendingNames.length > 0) {
    throw new Error(`Migrations are pending (${pendingNames.join(', ')}). Run "npm run migrate".`);
  }

  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer(
    createContext({ ...connection, config, clock: systemClock, logger, pushSenders }),
  );
  stopOnSignal(logger, [server]);
  logger.info({ port: server.port }, 'listening');
});
