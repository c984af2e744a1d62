import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { insertAccreditations } from './fixtures';
import type { TestDatabase } from './testDatabase';
import { TEST_ENVIRONMENT } from './testEnvironment';
import { createApp } from '../app';
import { createLogger } from '../common/logger';
import { loadConfig } from '../config';
import { createContext, type Dependencies } from '../context';
import { listen } from '../http/httpServer';

/** Returns a clock that moves only when told to. Caches expire by it too. */
export function createTestClock(now = '2026-11-02T10:00:00Z') {
  let nowMs = Date.parse(now);
  return {
    getNowMs: () => nowMs,
    set: (dateTime: string) => void (nowMs = Date.parse(dateTime)),
    advance: (durationMs: number) => void (nowMs += durationMs),
  };
}

interface TestAppOptions extends Partial<Omit<Dependencies, 'clock'>> {
  environment?: NodeJS.ProcessEnv;
  clock?: ReturnType<typeof createTestClock>;
}

/** Serves the app on loopback until the current test ends, without its background tasks. */
export async function startTestApp(testDatabase: TestDatabase, options: TestAppOptions = {}) {
  const { database, pool, url } = testDatabase;
  const { environment, clock = createTestClock(), ...overrides } = options;
  const config = loadConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: url, ...environment });
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => void logLines.push(line) });
  const context = createContext({
    config,
    database,
    pool,
    clock,
    logger,
    pushSenders: {},
    ...overrides,
  });

  const server = await listen(createApp(context), config);
  onTestFinished(server.stop);
  const serverUrl = `http://${config.HOST}:${server.port}`;
  const createClient = (token: string) =>
    supertest.agent(serverUrl).auth(token, { type: 'bearer' });

  return {
    context,
    clock,
    logLines,
    createClient,
    anonymous: supertest(serverUrl),
    operations: createClient(config.OPERATIONS_API_KEY),
    /** Accredits the number, and returns a client that sends its session token. */
    async signIn(accreditationNumber = 'RIDER001') {
      await insertAccreditations(database, [accreditationNumber]);
      const response = await supertest(serverUrl)
        .post('/auth/accreditation')
        .send({ accreditationNumber })
        .expect(200);
      const token: string = response.body.token;
      return Object.assign(createClient(token), { token });
    },
  };
}
