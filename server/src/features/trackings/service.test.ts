import { expect, it, onTestFinished } from 'vitest';

import { startTrackingService } from './service';
import { createApproachReport, createTrackingRequest } from './testing/requests';
import { createTestTimetable, replaceTimetable } from '../../testing/fixtures';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';
import { createApnsSender } from '../push/apnsSender';
import { createFcmSender } from '../push/fcmSender';
import { startPushMocks } from '../push/testing/pushMocks';
import { getTestDateTime } from '../vehicles/testing/positions';

const testDatabase = useTestDatabase();

async function startService() {
  await replaceTimetable(testDatabase.database, createTestTimetable());
  const mocks = await startPushMocks();
  const app = await startTestApp(testDatabase, {
    pushSenders: {
      ios: createApnsSender(mocks.apns.options),
      android: createFcmSender(mocks.fcm.options),
    },
  });
  const service = startTrackingService(app.context);
  onTestFinished(async () => {
    await service.stop();
    await mocks.close();
  });
  return { app, mocks };
}

it('acceptance check 8: Live tracking, with no client connected', async () => {
  const { app, mocks } = await startService();
  const { apns, fcm } = mocks;
  const getPayloads = (mock: typeof apns | typeof fcm, kind: string) =>
    mock.deliveries.filter((delivery) => delivery.kind === kind).map(({ payload }) => payload);
  const getCountdown = () => {
    const contentState = getPayloads(apns, 'update').at(-1)?.['content-state'];
    return contentState && JSON.parse((contentState as { props: string }).props).countdownValue;
  };
  /** The position is stored before the clock moves, so no step sees a silent bus. */
  async function moveBus(time: string, etaSeconds: number) {
    const positions = [createApproachReport(time, etaSeconds)];
    await app.operations.post('/operations/vehicle-positions').send({ positions }).expect(200);
    app.clock.set(getTestDateTime(time));
  }

  app.clock.set(getTestDateTime('10:05:00'));
  await moveBus('10:05:00', 350);
  const rider = await app.signIn();
  for (const platform of ['ios', 'android'] as const) {
    await rider.post('/trackings').send(createTrackingRequest({ platform })).expect(200);
  }
  await expect.poll(getCountdown).toBe('6');
  await expect.poll(() => getPayloads(fcm, 'update')).toHaveLength(1);
  expect([...getPayloads(apns, 'alert'), ...getPayloads(fcm, 'alert')]).toEqual([]);

  await moveBus('10:05:30', 290);
  await expect.poll(getCountdown).toBe('5');
  await expect.poll(() => getPayloads(apns, 'alert')).toHaveLength(1);
  await expect.poll(() => getPayloads(fcm, 'alert')).toHaveLength(1);

  await moveBus('10:06:00', 230);
  await expect.poll(getCountdown).toBe('4');
  await expect
    .poll(() => getPayloads(fcm, 'update').at(-1)?.message)
    .toBe('10:09 at Station · Live');

  app.clock.set(getTestDateTime('10:16:00'));
  await expect.poll(() => getPayloads(apns, 'end')).toHaveLength(1);
  await expect.poll(() => getPayloads(fcm, 'end')).toHaveLength(1);

  expect(getPayloads(apns, 'alert')).toMatchObject([{ alert: { title: 'L1 arrives in 5 min' } }]);
  expect(getPayloads(fcm, 'alert')).toMatchObject([{ title: 'L1 arrives in 5 min' }]);
  expect([...apns.violations, ...fcm.violations]).toEqual([]);
  expect(await testDatabase.database.selectFrom('trackings').execute()).toEqual([]);
});

it('reports a job that no worker takes in tukki_push_queue_delay_seconds', async () => {
  const { app } = await startService();
  await testDatabase.pool.query(
    "SELECT graphile_worker.add_job('unknown', run_at => now() - interval '1000 s')",
  );

  const { text } = await app.operations.get('/metrics');

  expect(text).toMatch(/^tukki_push_queue_delay_seconds 10\d\d/m);
});
