import { Command } from 'commander';

import { readStartTimeMs } from './devClock';
import { openDevEnvironment } from './environment';
import { startFleetSimulator } from './fleet/fleetSimulator';
import { createDevMiddleware } from './middleware';
import { createDevPush } from './push/devPush';
import { seedDemo } from './seed';
import { runEntryPoint } from '../src/common/entryPoint';
import { createLogger } from '../src/common/logger';
import { createContext } from '../src/context';
import { startServer, stopOnSignal } from '../src/server';

const options = new Command()
  .description('Runs the server with the dev database, keys and clock.')
  .option('--no-seed', 'keep the database as it is')
  .option('--no-simulator', 'report no vehicle positions')
  .option('--no-serve', 'exit once the database is ready')
  .parse()
  .opts<{ seed: boolean; simulator: boolean; serve: boolean }>();

await runEntryPoint(async () => {
  const environment = await openDevEnvironment();
  const { config, clock, pool } = environment;
  await clock.set(readStartTimeMs() ?? Date.now());
  if (options.seed) console.log((await seedDemo(environment)).join('\n'));
  if (!options.serve) return pool.end();

  const logger = createLogger(config.LOG_LEVEL);
  const { pushSenders, router: pushRouter } = createDevPush(logger);
  const context = createContext({ ...environment, logger, pushSenders });
  const server = await startServer(context, [...createDevMiddleware(clock), pushRouter]);
  const simulator = options.simulator
    ? [await startFleetSimulator(context, `http://127.0.0.1:${server.port}`)]
    : [];
  stopOnSignal(logger, [...simulator, server]);
  console.log(`API listening on http://localhost:${server.port}`);
});
