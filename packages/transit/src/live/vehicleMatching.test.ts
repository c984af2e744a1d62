import type { VehiclePosition } from '..';
import { createTestTimetable, encodeShape, matchReports } from '../testing/fixtures';

const timetable = createTestTimetable();

const getTripStart = ({ tripStartAt }: VehiclePosition) => tripStartAt?.slice(11, 16) ?? null;

it('infers the next stop when the tracker omits it', () => {
  const [vehicle] = matchReports(timetable, [{ time: '10:15', eastMeters: 4500 }]);

  expect(vehicle?.nextStopId).toBe('S3');
});

it.each([
  ['10:12', '10:00'],
  ['10:19', '10:20'],
])('matches a bus that leaves at %s to the trip of %s', (time, expected) => {
  expect(matchReports(timetable, [{ time, eastMeters: 60 }]).map(getTripStart)).toEqual([expected]);
});

it('keeps the match when the bus falls a whole headway behind', () => {
  const vehicles = matchReports(timetable, [
    { time: '10:01', eastMeters: 300 },
    { time: '10:22', eastMeters: 600 },
  ]);

  expect(vehicles.map(getTripStart)).toEqual(['10:00']);
});

it('never matches two departed buses to one trip', () => {
  const vehicles = matchReports(timetable, [
    { time: '10:01', eastMeters: 300 },
    { time: '10:14', eastMeters: 100, vehicleId: 'bus-2' },
  ]);

  expect(vehicles.map(getTripStart)).toEqual(['10:00', '10:20']);
});

it('keeps a waiting bus on its trip after the planned time', () => {
  const vehicles = matchReports(timetable, [
    { time: '09:55', eastMeters: 0 },
    { time: '10:11', eastMeters: 0 },
  ]);

  expect(vehicles.map(getTripStart)).toEqual(['10:00']);
});

it('matches no trip to a bus parked at the first stop outside service hours', () => {
  const vehicles = matchReports(timetable, [{ time: '03:00', eastMeters: 0 }]);

  expect(vehicles.map(getTripStart)).toEqual([null]);
});

it('moves the position of a bus that leaves its shape', () => {
  const shaped = createTestTimetable([{ shape: encodeShape([0, 0], [6000, 0]) }]);

  const [vehicle] = matchReports(shaped, [
    { time: '10:03', eastMeters: 1000 },
    { time: '10:04', eastMeters: 1300, northMeters: 500 },
  ]);

  expect(vehicle?.lat).toBeCloseTo(14.7395, 4);
  expect(vehicle?.offRouteSince).toBe('2026-11-03T10:03:00.000Z');
});

it('ignores a reported next stop that is several stops ahead', () => {
  const stops = { S1: [0], S2: [3000], S3: [6000], S4: [9000] };
  const longLine = createTestTimetable([{ stopIds: ['S1', 'S2', 'S3', 'S4'] }], stops);

  const [vehicle] = matchReports(longLine, [{ time: '10:05', eastMeters: 1500, nextStopId: 'S4' }]);

  expect(vehicle?.nextStopId).toBe('S2');
});

it('keeps the next stop and the trip when an import removes an earlier stop', () => {
  const stops = { S1: [0], S2: [1000], S3: [3000], S4: [6000] };
  const before = createTestTimetable([{ stopIds: ['S1', 'S2', 'S3', 'S4'] }], stops);
  const after = createTestTimetable([{ stopIds: ['S1', 'S3', 'S4'] }], stops);
  const stored = matchReports(before, [{ time: '10:13', eastMeters: 1500 }]);

  const [vehicle] = matchReports(after, [{ time: '10:13:20', eastMeters: 1600 }], stored);

  expect(vehicle).toMatchObject({ nextStopId: 'S3', tripStartAt: '2026-11-03T10:00:00.000Z' });
});

describe('near the first stop', () => {
  it.each([
    ['that was waiting', [{ time: '09:54', eastMeters: 0 }]],
    ['that reports for the first time', []],
  ])('keeps a bus %s there until its trip is due', (_, earlierReports) => {
    const reports = [...earlierReports, { time: '09:58', eastMeters: 90 }];

    expect(matchReports(timetable, reports)).toMatchObject([
      { nextStopId: 'S1', tripStartAt: '2026-11-03T10:00:00.000Z' },
    ]);
  });

  it('returns a late bus to the stop after a GPS error', () => {
    const vehicles = matchReports(timetable, [
      { time: '10:04:00', eastMeters: 0 },
      { time: '10:07:00', eastMeters: 90 },
      { time: '10:07:20', eastMeters: 5 },
    ]);

    expect(vehicles).toMatchObject([{ nextStopId: 'S1', tripStartAt: '2026-11-03T10:00:00.000Z' }]);
  });
});

describe('when outbound and return share a road', () => {
  const shape = encodeShape([0, 0], [3000, 0], [3000, 10], [0, 10]);
  const loop = createTestTimetable([{ stopIds: ['S1', 'S2', 'S1'], shape }]);

  it('keeps an outbound bus on its leg although the other is nearer', () => {
    const [vehicle] = matchReports(loop, [
      { time: '10:03:00', eastMeters: 1000, nextStopId: 'S2' },
      { time: '10:03:20', eastMeters: 1100, northMeters: 12 },
    ]);

    expect(vehicle?.nextStopIndex).toBe(1);
  });

  it('keeps a returning bus on its leg although the other is nearer', () => {
    const [vehicle] = matchReports(loop, [
      { time: '10:10:00', eastMeters: 3000 },
      { time: '10:11:00', eastMeters: 2700 },
      { time: '10:11:20', eastMeters: 2600, northMeters: -3 },
    ]);

    expect(vehicle?.nextStopIndex).toBe(2);
  });

  it('starts the next trip when the bus completes the loop', () => {
    const [vehicle] = matchReports(loop, [
      { time: '10:18', eastMeters: 600, nextStopId: 'S1' },
      { time: '10:20', eastMeters: 10 },
    ]);

    expect([vehicle?.nextStopIndex, getTripStart(vehicle!)]).toEqual([0, '10:20']);
  });
});
