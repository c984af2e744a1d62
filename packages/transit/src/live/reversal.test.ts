import {
  createTestTimetable,
  formatDeparture,
  getTestDepartures,
  matchReports,
  type ReportFixture,
} from '../testing/fixtures';

const timetable = createTestTimetable([{}, { id: 'L1-in', stopIds: ['S3', 'S2', 'S1'] }]);

function listAtFirstStop(time: string, reports: ReportFixture[]) {
  return getTestDepartures(timetable, { stopIndex: 0, time, reports }).map(formatDeparture);
}

describe('a bus that drives back with its tracker still on the outbound direction', () => {
  const reports = [
    { time: '10:01', eastMeters: 300 },
    { time: '10:15', eastMeters: 6000 },
    { time: '10:16', eastMeters: 4500 },
    { time: '10:17', eastMeters: 3000 },
    { time: '10:18', eastMeters: 1500 },
    { time: '10:19', eastMeters: 400 },
  ];

  it('leaves the next trip listed', () => {
    expect(listAtFirstStop('10:19', reports)).toEqual(['10:20 scheduled', '10:40 scheduled']);
  });

  it('takes no trip while it halts', () => {
    const listed = listAtFirstStop('10:19:20', [...reports, { time: '10:19:20', eastMeters: 400 }]);

    expect(listed).toEqual(['10:20 scheduled', '10:40 scheduled']);
  });

  it('takes the next trip at the first stop', () => {
    const listed = listAtFirstStop('10:19:40', [...reports, { time: '10:19:40', eastMeters: 0 }]);

    expect(listed).toEqual(['10:20 live', '10:40 scheduled']);
  });
});

it('leaves a trip listed while its bus, already set to it, still drives to the first stop', () => {
  const listed = listAtFirstStop('10:19', [
    { time: '10:18:00', eastMeters: 600, directionId: 'L1-in' },
    { time: '10:18:30', eastMeters: 450 },
    { time: '10:19:00', eastMeters: 300 },
  ]);

  expect(listed).toEqual(['10:20 scheduled', '10:40 scheduled']);
});

it('matches a bus that changes direction past the first stop and drives on', () => {
  const vehicles = matchReports(timetable, [
    { time: '10:21:00', eastMeters: 300, directionId: 'L1-in' },
    { time: '10:21:20', eastMeters: 400 },
  ]);

  expect(vehicles).toMatchObject([{ nextStopId: 'S2', tripStartAt: '2026-11-03T10:20:00.000Z' }]);
});

it('keeps the trip of a late bus through a position that jumps back', () => {
  const vehicles = matchReports(timetable, [
    { time: '10:01:00', eastMeters: 300 },
    { time: '10:24:00', eastMeters: 1500 },
    { time: '10:24:20', eastMeters: 1000 },
    { time: '10:24:40', eastMeters: 1600 },
  ]);

  expect(vehicles).toMatchObject([{ tripStartAt: '2026-11-03T10:00:00.000Z' }]);
});
