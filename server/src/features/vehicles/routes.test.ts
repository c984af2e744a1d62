import { beforeEach, describe, expect, it } from 'vitest';

import { createReport, getTestDateTime } from './testing/positions';
import { createTestTimetable, replaceTimetable } from '../../testing/fixtures';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
let app: Awaited<ReturnType<typeof startTestApp>>;

beforeEach(async () => {
  await replaceTimetable(testDatabase.database, createTestTimetable());
  app = await startTestApp(testDatabase);
  app.clock.set(getTestDateTime('10:01:00'));
});

async function postPositions(positions: unknown[], { operations } = app) {
  return (await operations.post('/operations/vehicle-positions').send({ positions })).body;
}

async function getVehicles(query = '') {
  return (await (await app.signIn()).get(`/vehicles${query}`).expect(200)).body;
}

describe('POST /operations/vehicle-positions', () => {
  it('infers the next stop and the trip', async () => {
    await postPositions([createReport('10:01:00', 300)]);

    expect(await getVehicles()).toEqual([
      {
        vehicleId: 'B1',
        lineId: 'L1',
        directionId: 'L1-out',
        lat: 14.7027,
        lon: -17.2,
        timestamp: '2026-11-02T10:01:00.000Z',
        nextStopId: 'S2',
        nextStopIndex: 1,
        distanceMeters: 300,
        tripStartAt: '2026-11-02T10:00:00.000Z',
      },
    ]);
  });

  it.each([
    [{ lineId: 'L9' }, 'unknown_line', 'lineId "L9" is not in the timetable'],
    [{ directionId: 'L1-up' }, 'unknown_direction', 'directionId "L1-up"'],
    [{ lat: 147.3 }, 'invalid_position', 'lat: '],
    [{ lat: 0, lon: 0 }, 'invalid_position', 'without a GPS fix'],
    [{ timestamp: '2026-11-02 10:01' }, 'invalid_position', 'timestamp: '],
    [{ vehicleId: 'B\u0000' }, 'invalid_position', 'vehicleId: '],
    [{ timestamp: '2026-11-02T10:01:31Z' }, 'future_timestamp', '"2026-11-02T10:01:31Z"'],
  ])('rejects a row with %j by index and keeps the other', async (overrides, code, detail) => {
    const result = await postPositions([
      createReport('10:01:00', 300),
      createReport('10:01:00', 300, { vehicleId: 'B2', ...overrides }),
    ]);

    expect(result).toEqual({
      acceptedCount: 1,
      rejected: [{ index: 1, code, detail: expect.stringContaining(detail) }],
    });
    expect(await getVehicles()).toMatchObject([{ vehicleId: 'B1' }]);
  });

  it('accepts a null nextStopId and a timestamp with an offset', async () => {
    const overrides = { nextStopId: null, timestamp: '2026-11-02T11:00:50+01:00' };

    await postPositions([createReport('10:00:50', 300, overrides)]);

    expect(await getVehicles()).toMatchObject([
      { nextStopId: 'S2', timestamp: '2026-11-02T10:00:50.000Z' },
    ]);
  });

  it('keeps the position of 10:00:40 when that of 10:00:20 arrives later', async () => {
    await postPositions([createReport('10:00:40', 200)]);
    await postPositions([createReport('10:00:20', 100)]);

    expect(await getVehicles()).toMatchObject([{ distanceMeters: 200 }]);
  });

  it('keeps the newest of positions that two servers receive concurrently', async () => {
    const otherApp = await startTestApp(testDatabase, { clock: app.clock });
    const seconds = [30, 59, 10, 50, 20, 40];

    await Promise.all(
      seconds.map((second, index) =>
        postPositions([createReport(`10:00:${second}`, second * 5)], index % 2 ? app : otherApp),
      ),
    );

    expect(await getVehicles()).toMatchObject([{ timestamp: '2026-11-02T10:00:59.000Z' }]);
  });

  it('gives two concurrently reported buses different trips', async () => {
    await Promise.all(
      ['B1', 'B2'].map((vehicleId) =>
        postPositions([createReport('10:01:00', 300, { vehicleId })]),
      ),
    );

    const vehicles: { tripStartAt: string }[] = await getVehicles();

    expect(vehicles.map(({ tripStartAt }) => tripStartAt).sort()).toEqual([
      '2026-11-02T09:40:00.000Z',
      '2026-11-02T10:00:00.000Z',
    ]);
  });
});

describe('GET /vehicles', () => {
  it.each([
    ['L1', 1],
    ['L2', 0],
  ])('filtered by line %s lists %i', async (lineId, expectedCount) => {
    await postPositions([createReport('10:01:00', 300)]);

    expect(await getVehicles(`?lineId=${lineId}`)).toHaveLength(expectedCount);
  });

  it('omits the buses of a line that is not geolocated', async () => {
    const timetable = createTestTimetable();
    timetable.lines[0]!.isGeolocated = false;
    await replaceTimetable(testDatabase.database, timetable);

    await postPositions([createReport('10:01:00', 300)]);

    expect(await getVehicles()).toEqual([]);
  });

  it.each([
    ['10:31:00', 1],
    ['10:34:00', 0],
  ])('at %s lists %i silent bus whose last estimate ends at 10:32', async (time, expectedCount) => {
    app.clock.set(getTestDateTime('10:11:00'));
    await postPositions([createReport('10:11:00', 300)]);

    app.clock.set(getTestDateTime(time));

    expect(await getVehicles()).toHaveLength(expectedCount);
  });

  it.each([
    ['10:21:00', { directionId: 'L1-out', tripStartAt: '2026-11-02T10:00:00.000Z' }],
    ['10:23:00', undefined],
  ])('at %s gives %j as the completed trip, planned to end at 10:22', async (time, expected) => {
    app.clock.set(getTestDateTime(time));
    await postPositions([
      createReport('10:01:00', 300),
      createReport('10:12:00', 6600),
      createReport('10:20:00', 0),
    ]);

    const [vehicle] = await getVehicles();

    expect(vehicle.completedTrip).toEqual(expected);
  });
});

describe('tukki_position_age_seconds', () => {
  it("is the age of the line's newest position", async () => {
    await postPositions([createReport('10:00:15', 100)]);

    const { text } = await app.operations.get('/metrics');

    expect(text).toContain('tukki_position_age_seconds{line_id="L1"} 45\n');
  });

  it('omits a line that is out of service', async () => {
    app.clock.set(getTestDateTime('23:00:00'));

    const { text } = await app.operations.get('/metrics');

    expect(text).not.toContain('line_id="L1"');
  });
});
