import { describe, expect, it } from 'vitest';

import {
  createHold,
  FAULT_TEST_OPTIONS,
  RECOVERY_POLL_OPTIONS,
  startCluster,
} from './testing/cluster';
import { useTestDatabase } from '../testing/testDatabase';

const testDatabase = useTestDatabase();

describe('with two server processes', FAULT_TEST_OPTIONS, () => {
  it('sends each of 60 alerts exactly once', async () => {
    const cluster = await startCluster(testDatabase);
    const [first, second] = await cluster.startTwoProcesses();
    const ids = await cluster.startTrackings(first, 60);

    await cluster.reportApproachingBus(second);

    await expect.poll(cluster.getVisibleAlertIds).toEqual(ids);
    await cluster.waitUntilQueueEmpty();
    expect(cluster.getDeliveredIds('alert')).toEqual(ids);
  });

  it('takes over from one that is killed mid-alert, and each rider sees one alert', async () => {
    const cluster = await startCluster(testDatabase);
    const first = await cluster.startProcess();
    const ids = await cluster.startTrackings(first, 6);
    // One alert is delivered but not acknowledged, and one is not delivered.
    cluster.mocks.apns.faults.alert.push(createHold().fault);
    cluster.mocks.fcm.faults.alert.push('disconnect');
    await cluster.reportApproachingBus(first);
    await expect.poll(cluster.getVisibleAlertIds).toHaveLength(5);

    await Promise.all([first.stop('SIGKILL'), cluster.startProcess()]);

    await expect.poll(cluster.getVisibleAlertIds, RECOVERY_POLL_OPTIONS).toEqual(ids);
    await cluster.waitUntilQueueEmpty();
  });

  it('finishes a job in progress on SIGTERM, so the other does not repeat it', async () => {
    const cluster = await startCluster(testDatabase);
    const first = await cluster.startProcess();
    const ids = await cluster.startTrackings(first, 2);
    const { fault, release } = createHold();
    cluster.mocks.fcm.faults.alert.push(fault);
    await cluster.reportApproachingBus(first);
    await expect.poll(cluster.getVisibleAlertIds).toEqual(ids);

    const exitCode = first.stop('SIGTERM');
    await expect.poll(first.getOutput).toContain('draining');
    release();

    expect(await exitCode).toBe(0);
    await cluster.startProcess();
    await cluster.waitUntilQueueEmpty();
    expect(cluster.getDeliveredIds('alert')).toEqual(ids);
  });
});
