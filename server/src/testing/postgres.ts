import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';

function getDatabaseUrl(name: string) {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export async function runAdminQuery(text: string) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(text);
  } finally {
    await client.end();
  }
}

/** Creates a uniquely named copy of `templateName` on the server at DATABASE_URL. */
export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `tukki_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: async () => void (await runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
