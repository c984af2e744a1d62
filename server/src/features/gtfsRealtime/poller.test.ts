import bindings from 'gtfs-realtime-bindings';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createPoller } from './poller';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';
import { createGtfsTripFiles, writeGtfs } from '../importers/testing/files';
import { createTestCli } from '../importers/testing/testCli';

const testDatabase = useTestDatabase();

const FEED_TIME_SECONDS = Date.parse('2026-11-02T09:59:50Z') / 1000;
const ON_ROAD = { latitude: 14.72, longitude: -17.2 };

function serveVehicle(vehicle: object): RequestListener {
  const body = bindings.transit_realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', timestamp: FEED_TIME_SECONDS },
    entity: [{ id: '1', vehicle: { vehicle: { id: 'BUS1' }, position: ON_ROAD, ...vehicle } }],
  }).finish();
  return (_request, response) => response.end(body);
}

async function startPoller(listener: RequestListener, { timeoutMs = 30_000, userInfo = '' } = {}) {
  const handleRequest = vi.fn(listener);
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const url = `http://${userInfo}127.0.0.1:${(server.address() as AddressInfo).port}`;
  const app = await startTestApp(testDatabase);
  return { app, url, handleRequest, poll: createPoller(app.context, url, timeoutMs) };
}

async function getStoredPositions() {
  const rows = await testDatabase.database.selectFrom('vehicles').select('position').execute();
  return rows.map(({ position }) => position);
}

// Trip NORTH runs from A to C and trip SOUTH back, on the same road.
beforeEach(async () => {
  const directory = writeGtfs({
    ...createGtfsTripFiles({ NORTH: 'A 09:55, C 10:10', SOUTH: 'C 09:55, A 10:10' }),
    'trips.txt': 'trip_id,route_id,service_id,direction_id\nNORTH,R1,MONDAY,0\nSOUTH,R1,MONDAY,1',
  });
  await createTestCli(testDatabase).apply('import-gtfs', directory, '--geolocated-line-ids', 'all');
});

describe('mapping', () => {
  it.each([
    ['trip id', { trip: { tripId: 'SOUTH' } }],
    ['route and direction id', { trip: { tripId: 'ADDED', routeId: 'R1', directionId: 1 } }],
    ['route and bearing', { trip: { routeId: 'R1' }, position: { ...ON_ROAD, bearing: 175 } }],
  ])('finds the direction from the %s', async (_evidence, vehicle) => {
    const { poll } = await startPoller(serveVehicle(vehicle));

    await poll();

    expect(await getStoredPositions()).toMatchObject([
      { vehicleId: 'BUS1', lineId: 'R1', nextStopId: 'A', timestamp: '2026-11-02T09:59:50.000Z' },
    ]);
  });

  it('finds the direction from the movement between two polls', async () => {
    const trip = { routeId: 'R1' };
    const { app, handleRequest, poll } = await startPoller(serveVehicle({ trip }));
    await poll();
    const position = { ...ON_ROAD, latitude: 14.721 };
    handleRequest.mockImplementation(
      serveVehicle({ trip, position, timestamp: FEED_TIME_SECONDS + 10 }),
    );
    app.clock.advance(10_000);

    await poll();

    expect(await getStoredPositions()).toMatchObject([{ nextStopId: 'C' }]);
  });

  it('keeps the direction of a bus that stands still', async () => {
    const { app, handleRequest, poll } = await startPoller(
      serveVehicle({ trip: { tripId: 'SOUTH' } }),
    );
    await poll();
    handleRequest.mockImplementation(
      serveVehicle({ trip: { routeId: 'R1' }, timestamp: FEED_TIME_SECONDS + 10 }),
    );
    app.clock.advance(10_000);

    await poll();

    expect(await getStoredPositions()).toMatchObject([
      { nextStopId: 'A', timestamp: '2026-11-02T10:00:00.000Z' },
    ]);
  });

  it.each([
    ['unmatched', 'no trip', {}],
    ['unmatched', 'an unknown route', { trip: { routeId: 'R9' } }],
    ['unmatched', 'two possible directions', { trip: { routeId: 'R1' } }],
    ['rejected', 'an impossible time', { trip: { tripId: 'NORTH' }, timestamp: 9e15 }],
  ])('counts as %s a vehicle with %s', async (result, _cause, vehicle) => {
    const { app, poll } = await startPoller(serveVehicle(vehicle));

    await poll();

    expect(await app.context.metricsRegistry.metrics()).toContain(
      `tukki_gtfs_realtime_vehicles_total{result="${result}"} 1`,
    );
  });
});

describe('polling', () => {
  it('makes one request for two processes', async () => {
    const { url, handleRequest, poll } = await startPoller(serveVehicle({}));
    const pollInOtherProcess = createPoller((await startTestApp(testDatabase)).context, url);

    await Promise.all([poll(), pollInOtherProcess()]);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('backs off after failures and recovers its interval on success', async () => {
    const requestSeconds: number[] = [];
    let elapsedSeconds = 0;
    const { app, poll } = await startPoller((request, response) => {
      requestSeconds.push(elapsedSeconds);
      if (requestSeconds.length > 4) serveVehicle({})(request, response);
      else response.writeHead(503).end();
    });

    for (; elapsedSeconds <= 190; elapsedSeconds += 10) {
      await poll();
      app.clock.advance(10_000);
    }

    expect(requestSeconds).toEqual([0, 20, 60, 120, 180, 190]);
  });

  it('gives up on a response that never ends', async () => {
    const { app, poll } = await startPoller((_request, response) => response.write('\n'), {
      timeoutMs: 50,
    });

    await poll();

    expect(app.logLines.join()).toContain('timeout');
  });

  it.each([
    ['sent over 5000000 bytes', Buffer.alloc(5_000_001)],
    ['GTFS-Realtime poll failed', '<html>Sign in</html>'],
  ])('logs "%s" for an unusable body', async (expectedMessage, body) => {
    const { app, poll } = await startPoller((_request, response) => response.end(body));

    await poll();

    expect(app.logLines.join()).toContain(expectedMessage);
  });

  it("sends the URL's credentials as basic authentication", async () => {
    const { handleRequest, poll } = await startPoller(serveVehicle({}), { userInfo: 'user:pass@' });

    await poll();

    expect(handleRequest.mock.calls[0]![0].headers.authorization).toBe('Basic dXNlcjpwYXNz');
  });
});
