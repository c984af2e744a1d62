import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { connectDatabase } from './connection';
import { startDatabaseProxy } from '../testing/databaseProxy';
import { startTestApp } from '../testing/testApp';
import { useTestDatabase, waitUntilBlocked } from '../testing/testDatabase';

const testDatabase = useTestDatabase();
let proxy;
let app;
let rider;

beforeEach(async () => {
  proxy = await startDatabaseProxy(testDatabase.url);
  onTestFinished(proxy.close);
  app = await startTestApp(testDatabase, connectDatabase(proxy.url));
  rider = await app.signIn('RIDER001');
});

it.each([
  ['/feed', 503],
  ['/airport-trip', 503],
  ['/health/ready', 503],
  ['/health/live', 200],
])('answers %s with %i during an outage', async (path, status) => {
  proxy.interrupt();

  expect((await rider.get(path)).status).toBe(status);
});

it('asks a rider who signs in during an outage to retry', async () => {
  proxy.interrupt();

  const response = await app.anonymous
    .post('/auth/accreditation')
    .send({ accreditationNumber: 'RIDER001' });

  expect(response).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    body: { code: 'database_unavailable' },
  });
});

it('serves the same session again after the outage', async () => {
  proxy.interrupt();
  await rider.get('/feed').expect(503);

  proxy.resume();

  await expect.poll(async () => (await rider.get('/feed')).status).toBe(200);
});

it('responds with 503 when PostgreSQL terminates a transaction in progress', async () => {
  const lockHolder = await testDatabase.pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN; LOCK TABLE lines');
  const status = rider.get('/feed').then((response) => response.status);
  await waitUntilBlocked(testDatabase.pool);

  await testDatabase.pool.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`);

  expect(await status).toBe(503);
});
