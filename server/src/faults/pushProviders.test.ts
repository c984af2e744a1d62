import { expect, it } from 'vitest';

import { FAULT_TEST_OPTIONS, RECOVERY_POLL_OPTIONS, startCluster } from './testing/cluster';
import { useTestDatabase } from '../testing/testDatabase';

const testDatabase = useTestDatabase();

it('delivers every alert after 429, 503 and dropped connections', FAULT_TEST_OPTIONS, async () => {
  const cluster = await startCluster(testDatabase);
  const { apns, fcm } = cluster.mocks;
  const [first, second] = await cluster.startTwoProcesses();
  const ids = await cluster.startTrackings(first, 8);
  apns.faults.alert.push(
    { status: 429, reason: 'TooManyRequests' },
    { status: 503, reason: 'ServiceUnavailable' },
    'disconnect',
  );
  fcm.faults.alert.push(
    { status: 429, reason: 'QUOTA_EXCEEDED', retryAfterSeconds: 1 },
    { status: 503, reason: 'UNAVAILABLE', retryAfterSeconds: 2 },
    'disconnect',
  );

  await cluster.reportApproachingBus(second);

  await expect.poll(cluster.getVisibleAlertIds, RECOVERY_POLL_OPTIONS).toEqual(ids);
  expect([...apns.faults.alert, ...fcm.faults.alert]).toEqual([]);
});
