import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { insertAccreditations } from './testing/fixtures';
import { createTemporaryDatabase } from './testing/postgres';
import { startServerProcess } from './testing/serverProcess';
import { startTestApp } from './testing/testApp';
import { useTestDatabase, waitUntilBlocked } from './testing/testDatabase';

const testDatabase = useTestDatabase();

async function startProcess(databaseUrl: string, options?) {
  const server = await startServerProcess({ DATABASE_URL: databaseUrl }, options);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

async function createEmptyDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  return url;
}

it('exits on an invalid configuration, naming the variable', async () => {
  const start = startServerProcess({ DATABASE_URL: testDatabase.url, TRUST_PROXY: '' });

  await expect(start).rejects.toThrow(
    'exited with 1: Invalid configuration:\n  TRUST_PROXY is required',
  );
});

it('exits when the database does not exist', async () => {
  const { url, drop } = await createTemporaryDatabase();
  await drop();

  await expect(startProcess(url)).rejects.toThrow('exited with 1: Cannot connect to PostgreSQL');
});

it('exits when migrations are pending', async () => {
  await expect(startProcess(await createEmptyDatabase())).rejects.toThrow('Run "npm run migrate"');
});

it('migrates an empty database and serves from the production build', async () => {
  const env = { ...process.env, DATABASE_URL: await createEmptyDatabase() };
  await promisify(execFile)('npm', ['run', 'build']);
  await promisify(execFile)('npm', ['run', 'migrate'], { env });

  const { url } = await startProcess(env.DATABASE_URL, { entryFile: 'dist/main.js' });

  expect((await supertest(url).get('/health/ready')).body).toEqual({ status: 'ok' });
});

it('deletes expired sessions in the background', async () => {
  const app = await startTestApp(testDatabase);
  app.clock.set('2020-01-01T00:00:00Z');
  await app.signIn();

  await startProcess(testDatabase.url);

  await expect.poll(() => testDatabase.database.selectFrom('sessions').execute()).toEqual([]);
});

it('completes a request in progress on SIGTERM, then exits with 0', async () => {
  await insertAccreditations(testDatabase.database, ['RIDER001']);
  const server = await startProcess(testDatabase.url);
  const lockHolder = await testDatabase.pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE rate_limits');
  // `fetch` keeps its connection alive, which must not delay the exit.
  const response = fetch(`${server.url}/auth/accreditation`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ accreditationNumber: 'RIDER001' }),
  });
  await waitUntilBlocked(testDatabase.pool);

  const exitCode = server.stop('SIGTERM');
  await expect.poll(server.getOutput).toContain('draining');
  lockHolder.release(true);

  expect([(await response).status, await exitCode]).toEqual([200, 0]);
});
