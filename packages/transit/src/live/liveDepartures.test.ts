import { formatClockTime, getArrivalMs, getMinutesUntil } from '..';
import {
  createTestTimetable,
  encodeShape,
  formatDeparture,
  getTestDepartures,
  parseEventTime,
  type ReportFixture,
} from '../testing/fixtures';

/** S2 is 3,000 m and 10 planned minutes after S1, which is exactly 5 m/s. */
const timetable = createTestTimetable();

function listAtS2(time: string, reports: ReportFixture[], source = timetable) {
  return getTestDepartures(source, { stopIndex: 1, time, reports }).map(formatDeparture);
}

it('estimates 5 min, live, 1,500 m before the stop', () => {
  const reports = [{ time: '10:06', eastMeters: 1500 }];

  const [departure] = getTestDepartures(timetable, { stopIndex: 1, time: '10:06', reports });

  expect(departure?.source).toBe('live');
  expect(getMinutesUntil(departure!.timeMs, parseEventTime('10:06'))).toBe(5);
});

it.each([
  ['10:05:29', '10:09 live'],
  ['10:05:30', '10:10 scheduled'],
])('at %s lists a position of 10:04:00 as %s', (time, expected) => {
  expect(listAtS2(time, [{ time: '10:04', eastMeters: 1500 }])[0]).toBe(expected);
});

it('ignores a fresh position on a line that is not geolocated', () => {
  const scheduledOnly = createTestTimetable([{ isGeolocated: false }]);

  const listed = listAtS2('10:06', [{ time: '10:06', eastMeters: 1500 }], scheduledOnly);

  expect(listed).toEqual(['10:10 scheduled', '10:30 scheduled']);
});

it('lists neither a bus that has passed the stop nor its planned trip', () => {
  const listed = listAtS2('10:09', [{ time: '10:09', eastMeters: 3200, nextStopId: 'S3' }]);

  expect(listed).toEqual(['10:30 scheduled', '10:50 scheduled']);
});

it('lists a trip that runs 10 min late once', () => {
  const listed = listAtS2('10:16', [{ time: '10:16', eastMeters: 1800 }]);

  expect(listed).toEqual(['10:20 live', '10:30 scheduled']);
});

it('keeps a live bus listed as due now while it has not passed the stop', () => {
  expect(listAtS2('10:11', [{ time: '10:10', eastMeters: 2950 }])[0]).toBe('10:11 live');
});

it('estimates the final stop of a loop for a bus past its third stop', () => {
  const loop = createTestTimetable([{ stopIds: ['A', 'B', 'C', 'A'] }], {
    A: [0],
    B: [3000],
    C: [0, 3000],
  });
  const reports = [{ time: '10:25', eastMeters: 0, northMeters: 1500, nextStopId: 'A' }];

  const [arrival] = getTestDepartures(loop, { stopIndex: 3, time: '10:25', reports });

  expect(formatDeparture(arrival!)).toBe('10:30 live');
});

it('predicts no departure from the first stop before the planned time', () => {
  const services = [{ firstDeparture: '10:00' }];
  const shortLine = createTestTimetable([{ services }], { S1: [0], S2: [900], S3: [6000] });
  const reports = [{ time: '09:50', eastMeters: 0, nextStopId: 'S2' }];

  expect(listAtS2('09:50', reports, shortLine)[0]).toBe('10:03 live');
});

it('lists scheduled times for a bus 500 m off its shape', () => {
  const shaped = createTestTimetable([{ shape: encodeShape([0, 0], [6000, 0]) }]);
  const reports = [
    { time: '10:03', eastMeters: 1000 },
    { time: '10:04', eastMeters: 1300, northMeters: 500 },
  ];

  expect(listAtS2('10:04', reports, shaped)).toEqual(['10:10 scheduled', '10:30 scheduled']);
});

it('adds the planned ride time, not 5 m/s, to a live boarding time', () => {
  const motorway = createTestTimetable([{}], { S1: [0], S2: [3000], S3: [15_000] });
  const reports = [{ time: '10:07', eastMeters: 1500 }];

  const [departure] = getTestDepartures(motorway, { stopIndex: 1, time: '10:07', reports });

  expect(formatClockTime(getArrivalMs(departure!, 2))).toBe('10:22');
});

it('does not list a trip that its bus completed early', () => {
  const twoWay = createTestTimetable([{}, { id: 'L1-in', stopIds: ['S3', 'S2', 'S1'] }]);
  const reports = [
    { time: '10:01', eastMeters: 300 },
    { time: '10:07', eastMeters: 6000 },
    { time: '10:08', eastMeters: 6000, directionId: 'L1-in' },
  ];

  expect(listAtS2('10:08', reports, twoWay)[0]).toBe('10:30 scheduled');
});

describe('a bus that leaves 12 min late, with a headway of 20 min', () => {
  const reports = [{ time: '10:12:20', eastMeters: 100 }];

  it('replaces the late trip and leaves the next one listed', () => {
    expect(listAtS2('10:12:20', reports)).toEqual(['10:22 live', '10:30 scheduled']);
  });

  it('stays listed, scheduled and late, when its tracker goes silent', () => {
    const [departure] = getTestDepartures(timetable, { stopIndex: 1, time: '10:20', reports });

    expect([formatDeparture(departure!), departure?.isLate]).toEqual(['10:22 scheduled', true]);
  });

  it('leaves the list once its last estimate has passed', () => {
    expect(listAtS2('10:23', reports)[0]).toBe('10:30 scheduled');
  });
});
