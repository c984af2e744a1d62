import { describe, expect, it } from 'vitest';

import {
  createClient,
  createHold,
  FAULT_TEST_OPTIONS,
  RECOVERY_POLL_OPTIONS,
  startCluster,
} from './testing/cluster';
import { hashTestNumber } from '../testing/fixtures';
import { useTestDatabase } from '../testing/testDatabase';

const testDatabase = useTestDatabase();

describe('when PostgreSQL goes away and returns', FAULT_TEST_OPTIONS, () => {
  it('both processes answer 503, then accept the same session again', async () => {
    const cluster = await startCluster(testDatabase);
    const servers = await cluster.startTwoProcesses();
    const token = await cluster.signIn(servers[0], 'RIDER001');
    const getStatuses = () =>
      Promise.all(
        servers.map(async (server) => (await createClient(server, token).get('/vehicles')).status),
      );

    cluster.proxy.interrupt();
    expect(await getStatuses()).toEqual([503, 503]);
    cluster.proxy.resume();

    await expect.poll(getStatuses).toEqual([200, 200]);
  });

  it('the alerts of a job in progress are not lost', async () => {
    const cluster = await startCluster(testDatabase);
    const servers = await cluster.startTwoProcesses();
    const ids = await cluster.startTrackings(servers[0], 6);
    const { fault, release } = createHold();
    cluster.mocks.fcm.faults.alert.push(fault, { status: 503, reason: 'UNAVAILABLE' });
    await cluster.reportApproachingBus(servers[1]);
    await expect.poll(cluster.getVisibleAlertIds).toHaveLength(5);

    // The job can neither queue its retry nor record its own failure.
    cluster.proxy.interrupt();
    release();
    await expect
      .poll(() => servers.map((server) => server.getOutput()).join())
      .toMatch(/Failed to (fail|complete) jobs/);
    cluster.proxy.resume();

    await expect.poll(cluster.getVisibleAlertIds, RECOVERY_POLL_OPTIONS).toEqual(ids);
    expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
  });

  it('a worker pool that has shut down is started again', async () => {
    const cluster = await startCluster(testDatabase);
    const server = await cluster.startProcess();
    await cluster.startTrackings(server, 1);
    const { fault, release } = createHold();
    cluster.mocks.apns.faults.alert.push(fault);
    await cluster.reportApproachingBus(server);
    await expect.poll(cluster.getVisibleAlertIds).toHaveLength(1);
    cluster.proxy.interrupt();
    release();
    await expect.poll(server.getOutput).toContain('Failed to complete jobs');
    cluster.proxy.resume();

    const [id] = await cluster.startTrackings(server, 1);

    await expect.poll(cluster.getVisibleAlertIds).toContain(id);
  });

  it('a confirmation is refused during the outage and kept after its retry', async () => {
    const cluster = await startCluster(testDatabase);
    const [first, second] = await cluster.startTwoProcesses();
    const token = await cluster.signIn(first, 'RIDER001');
    const { id } = await testDatabase.database
      .insertInto('airport_trips')
      .values({
        accreditation_hash: hashTestNumber('RIDER001'),
        date: '2099-01-01',
        time: '10:00',
        pickup_stop_id: 'S1',
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const confirmTrip = async () =>
      (await createClient(first, token).post(`/airport-trip/${id}/confirm`)).status;

    cluster.proxy.interrupt();
    expect(await confirmTrip()).toBe(503);
    cluster.proxy.resume();
    await expect.poll(confirmTrip).toBe(200);
    await first.stop('SIGKILL');

    expect((await createClient(second, token).get('/airport-trip')).body.confirmed).toBe(true);
  });
});
