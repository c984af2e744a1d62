import { formatClockTime, getEventDate } from '@tukki/transit';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { devTimeSchema } from './devClock';
import { openDevEnvironment } from './environment';
import { createTemporaryDatabase, runAdminQuery } from '../src/testing/postgres';

beforeEach(async () => {
  const { name, url, drop } = await createTemporaryDatabase();
  await drop();
  onTestFinished(async () => void (await runAdminQuery(`DROP DATABASE IF EXISTS ${name} (FORCE)`)));
  vi.stubEnv('DATABASE_URL', url).stubEnv('DEV_START_TIME', '');
});
afterEach(() => void vi.unstubAllEnvs());

async function openEnvironment() {
  const environment = await openDevEnvironment();
  onTestFinished(() => environment.pool.end());
  return environment;
}

it('creates and migrates a missing database', async () => {
  const { database } = await openEnvironment();

  expect(await database.selectFrom('lines').selectAll().execute()).toEqual([]);
});

it('starts the clock at DEV_START_TIME', async () => {
  vi.stubEnv('DEV_START_TIME', '2024-11-04T10:00');

  const { clock } = await openEnvironment();

  expect(getEventDate(clock.getNowMs())).toBe('2024-11-04');
});

it("gives a second process the first one's clock", async () => {
  await (await openEnvironment()).clock.set(Date.parse('2024-11-04T10:00:00Z'));

  const { clock } = await openEnvironment();

  expect(getEventDate(clock.getNowMs())).toBe('2024-11-04');
});

it('names an invalid DEV_START_TIME', async () => {
  vi.stubEnv('DEV_START_TIME', 'tomorrow');

  await expect(openEnvironment()).rejects.toThrow('DEV_START_TIME "tomorrow" must be a datetime');
});

it.each(['2024-11-04T10:00', '2024-11-04T10:00:00.000Z', '2024-11-04T11:00:00+01:00'])(
  'reads %s as 10:00 in event time',
  (dateTime) => {
    expect(formatClockTime(devTimeSchema.parse(dateTime))).toBe('10:00');
  },
);
