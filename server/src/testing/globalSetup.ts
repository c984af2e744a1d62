import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase } from './postgres';
import { connectDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrator';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase();
  const connection = connectDatabase(template.url);
  await migrateDatabase(connection);
  await connection.pool.end();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
