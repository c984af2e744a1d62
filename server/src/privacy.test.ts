import { createHash } from 'node:crypto';
import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { connectDatabase } from './database/connection';
import { ENDPOINTS } from './endpoints';
import { startDatabaseProxy } from './testing/databaseProxy';
import { createTestTimetable, replaceTimetable } from './testing/fixtures';
import {
  ACCEPTING_PUSH_SENDERS,
  getSamplePath,
  SAMPLE_BODIES,
  SAMPLE_SECRETS,
} from './testing/sampleRequests';
import { startTestApp } from './testing/testApp';
import { useTestDatabase } from './testing/testDatabase';
import { TEST_ENVIRONMENT } from './testing/testEnvironment';

const CLIENT_ADDRESS = '198.51.100.77';
const MISTYPED_NUMBER = 'ZQ7SECRET8';
const { accreditationNumber, question, pushToken, liveActivityToken } = SAMPLE_SECRETS;

const testDatabase = useTestDatabase();
let app;
let rider;

/** Sends each endpoint its valid body, the same inside an array, and the same truncated. */
async function callEndpoints() {
  for (const endpoint of ENDPOINTS.filter(({ method }) => method !== 'delete')) {
    const client = endpoint.credential === 'operations' ? app.operations : rider;
    const json = JSON.stringify(SAMPLE_BODIES[endpoint.operationId] ?? {});
    for (const body of [json, `[${json}]`, json.slice(0, -1)]) {
      await client[endpoint.method](getSamplePath(endpoint)).type('json').send(body);
    }
  }
  await rider.post('/auth/accreditation').send({ accreditationNumber: MISTYPED_NUMBER });
  await rider.get(`/${accreditationNumber}?token=${rider.token}`);
}

/** Returns every row of every table, the job queue's included. */
async function dumpDatabase() {
  const { rows } = await testDatabase.pool.query(`
    SELECT string_agg(
      query_to_xml(format('TABLE %I.%I', schemaname, tablename), false, false, '')::text, ''
    ) AS dump
    FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  return rows[0].dump;
}

function findSecrets(text: string, additionalSecrets: string[] = []) {
  const secrets = [
    accreditationNumber,
    MISTYPED_NUMBER,
    ...(['hex', 'base64url'] as const).map((encoding) =>
      createHash('sha256').update(accreditationNumber).digest(encoding),
    ),
    rider.token,
    question,
    CLIENT_ADDRESS,
    TEST_ENVIRONMENT.OPERATIONS_API_KEY,
    TEST_ENVIRONMENT.ACCREDITATION_HASH_KEY,
    ...additionalSecrets,
  ];
  return secrets.filter((secret) => text.includes(secret));
}

beforeEach(async () => {
  await replaceTimetable(testDatabase.database, createTestTimetable());
  const proxy = await startDatabaseProxy(testDatabase.url);
  onTestFinished(proxy.close);
  app = await startTestApp(testDatabase, {
    ...connectDatabase(proxy.url),
    environment: { TRUST_PROXY: '1' },
    pushSenders: ACCEPTING_PUSH_SENDERS,
  });
  rider = (await app.signIn(accreditationNumber)).set('X-Forwarded-For', CLIENT_ADDRESS);

  await callEndpoints();
  proxy.interrupt();
  await callEndpoints();
  proxy.resume();
});

it('logs no number, token, question or address', async () => {
  // This failure's `detail` quotes the rejected row, with its push tokens.
  await testDatabase.pool.query(
    'ALTER TABLE trackings ADD CONSTRAINT always_fails CHECK (false) NOT VALID',
  );
  await callEndpoints();
  await testDatabase.pool.query('ALTER TABLE trackings DROP CONSTRAINT always_fails');

  const logs = app.logLines.join('');
  expect(logs).toContain('always_fails');
  expect(findSecrets(logs, [pushToken, liveActivityToken])).toEqual([]);
});

it('exposes no number, token, question or address in metrics', async () => {
  const { text } = await app.operations.get('/metrics');

  expect(text).toContain('operation="askAssistant"');
  expect(findSecrets(text, [pushToken, liveActivityToken])).toEqual([]);
});

it('stores no number, session token, question or address', async () => {
  const dump = await dumpDatabase();

  expect(dump).toContain('<key>signIn:');
  expect(findSecrets(dump)).toEqual([]);
});
