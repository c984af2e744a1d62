import { systemClock } from './common/clock';
import { runEntryPoint } from './common/entryPoint';
import { loadPartialConfig } from './config';
import { assertConnectable, connectDatabase } from './database/connection';
import { getPendingMigrations } from './database/migrator';
import { type CliEnvironment, runCli } from './features/importers/runCli';

async function openEnvironment(): Promise<CliEnvironment> {
  const config = loadPartialConfig(process.env, ['DATABASE_URL', 'ACCREDITATION_HASH_KEY']);
  const connection = connectDatabase(config.DATABASE_URL);
  await assertConnectable(connection);
  if ((await getPendingMigrations(connection)).length > 0) {
    throw new Error('The database has pending migrations. Run `npm run migrate` first.');
  }
  return { ...connection, config, clock: systemClock };
}

await runEntryPoint(async () => {
  process.exitCode = await runCli(process.argv.slice(2), { openEnvironment, output: console });
});
