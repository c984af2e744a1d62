import { runEntryPoint } from './common/entryPoint';
import { loadPartialConfig } from './config';
import { assertConnectable, connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrator';

await runEntryPoint(async () => {
  const connection = connectDatabase(loadPartialConfig(process.env, ['DATABASE_URL']).DATABASE_URL);
  await assertConnectable(connection);
  const names = await migrateDatabase(connection);
  await connection.pool.end();
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.');
});
