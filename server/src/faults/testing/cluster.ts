import {
  formatDateTime,
  formatServiceTime,
  getDateStartMs,
  getEventDate,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '@tukki/transit';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';

import type { Delivery } from '../../features/push/testing/mockState';
import { startPushMocks } from '../../features/push/testing/pushMocks';
import {
  createApproachReport,
  createTrackingRequest,
} from '../../features/trackings/testing/requests';
import { startDatabaseProxy } from '../../testing/databaseProxy';
import {
  createTestTimetable,
  insertAccreditations,
  replaceTimetable,
} from '../../testing/fixtures';
import { startServerProcess } from '../../testing/serverProcess';
import type { TestDatabase } from '../../testing/testDatabase';
import { TEST_ENVIRONMENT } from '../../testing/testEnvironment';

/** Covers the 20 s after which the jobs of a dead process are taken over. */
export const RECOVERY_POLL_OPTIONS = { timeout: 90_000 };
export const FAULT_TEST_OPTIONS = { timeout: 180_000 };

/** Returns the test timetable with a single trip, which left S1 a minute ago in real time. */
export function createCurrentTimetable() {
  const timetable = createTestTimetable();
  const startMs = Date.now() - MS_PER_MINUTE;
  const date = getEventDate(startMs);
  const time = formatServiceTime(Math.floor((startMs - getDateStartMs(date)) / MS_PER_SECOND));
  Object.assign(timetable.serviceDays[0]!, { date, firstDeparture: time, lastDeparture: time });
  return timetable;
}

/** Returns a fault that delays a push's reply until `release`. */
export function createHold() {
  let release = () => {};
  const hold = new Promise<void>((resolve) => (release = resolve));
  return { fault: { hold }, release };
}

export function createClient(server: { url: string }, token: string) {
  return supertest.agent(server.url).auth(token, { type: 'bearer' });
}

/** Prepares the push mocks and a database proxy for the production processes of one test. */
export async function startCluster({ database, pool, url }: TestDatabase) {
  await replaceTimetable(database, createCurrentTimetable());
  const mocks = await startPushMocks();
  const proxy = await startDatabaseProxy(url);
  onTestFinished(async () => {
    proxy.close();
    await mocks.close();
  });

  async function startProcess() {
    const server = await startServerProcess({ DATABASE_URL: proxy.url, ...mocks.environment });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  }

  async function signIn(server: { url: string }, accreditationNumber: string): Promise<string> {
    await insertAccreditations(database, [accreditationNumber]);
    const request = supertest(server.url).post('/auth/accreditation');
    return (await request.send({ accreditationNumber }).expect(200)).body.token;
  }

  const getDeliveries = (kind: Delivery['kind']) =>
    [...mocks.apns.deliveries, ...mocks.fcm.deliveries].filter((item) => item.kind === kind);

  return {
    mocks,
    proxy,
    startProcess,
    signIn,
    getDeliveries,
    startTwoProcesses: () => Promise.all([startProcess(), startProcess()]),
    /** Returns the sorted tracking ids of the deliveries of `kind`, with any repeats. */
    getDeliveredIds: (kind: Delivery['kind']) =>
      getDeliveries(kind)
        .map(({ trackingId }) => trackingId)
        .sort(),
    /** Returns the sorted identifiers of the alerts on screen, where a repeat replaces the first. */
    getVisibleAlertIds: () =>
      [...new Set(getDeliveries('alert').map(({ identifier }) => identifier))].sort(),
    /** Starts a tracking for each of `riderCount` riders, alternately on iOS and Android. */
    async startTrackings(server: { url: string }, riderCount: number) {
      const ids: string[] = [];
      for (let index = 0; index < riderCount; index++) {
        const client = createClient(server, await signIn(server, `RIDER${100 + index}`));
        const request = createTrackingRequest({ platform: index % 2 ? 'android' : 'ios' });
        await client.post('/trackings').send(request).expect(200);
        ids.push(request.id);
      }
      return ids.sort();
    },
    async reportApproachingBus(server: { url: string }) {
      const positions = [createApproachReport('', 280, { timestamp: formatDateTime(Date.now()) })];
      await createClient(server, TEST_ENVIRONMENT.OPERATIONS_API_KEY)
        .post('/operations/vehicle-positions')
        .send({ positions })
        .expect(200, { acceptedCount: 1, rejected: [] });
    },
    async waitUntilQueueEmpty() {
      const getJobs = async () => (await pool.query('SELECT id FROM graphile_worker.jobs')).rows;
      await expect.poll(getJobs, RECOVERY_POLL_OPTIONS).toEqual([]);
    },
  };
}
