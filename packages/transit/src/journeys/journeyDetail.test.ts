import { createJourneyReference, resolveJourney } from './journeyDetail';
import { findJourneys } from './search';
import { formatClockTime } from '../common/time';
import {
  createContext,
  createSingleTrip,
  createTestTimetable,
  parseEventTime,
} from '../testing/fixtures';

const STOPS = { S1: [0], S2: [3000], S3: [6000], S4: [9000] };
const timetable = createTestTimetable(
  [{}, { lineId: 'L2', stopIds: ['S3', 'S4'], services: [createSingleTrip('10:25')] }],
  STOPS,
);

/** Refers to the journey that leaves S1 at 10:00. */
function createReference(toStopId) {
  const timeMs = parseEventTime('09:55');
  const query = { fromStopIds: ['S1'], toStopIds: [toStopId], timeMs, nowMs: timeMs, limit: 1 };
  return createJourneyReference(findJourneys(timetable, { ...query, mode: 'leave_at' })[0]);
}

function resolveAt(toStopId, time, reports = []) {
  const context = createContext(timetable, time, reports);
  return resolveJourney(timetable, createReference(toStopId), context);
}

function formatStopTimes({ legs }) {
  return legs[0].stops.map(({ timeMs }) => formatClockTime(timeMs));
}

const LATE_BUS = [
  { time: '09:59', eastMeters: 0 },
  { time: '10:06', eastMeters: 300 },
];

describe('resolveJourney', () => {
  it('gives the time at each stop of a leg', () => {
    expect(formatStopTimes(resolveAt('S3', '09:55'))).toEqual(['10:00', '10:10', '10:20']);
  });

  it('marks the stops that the bus has passed', () => {
    const { stops } = resolveAt('S3', '10:05').legs[0];

    expect(stops.map(({ isPassed }) => isPassed)).toEqual([true, false, false]);
  });

  it('has no departure once the bus has left the boarding stop', () => {
    expect(resolveAt('S3', '10:05').legs[0].departure).toBeNull();
  });

  it('follows a late bus after it has left the boarding stop', () => {
    expect(formatStopTimes(resolveAt('S3', '10:06', LATE_BUS))).toEqual([
      '10:00',
      '10:15',
      '10:25',
    ]);
  });

  it('gives the time available for a change', () => {
    expect(resolveAt('S4', '09:55')).toMatchObject({ changeMinutes: 5, isChangeAtRisk: false });
  });

  it('flags a change that a delay has cut below three minutes', () => {
    expect(resolveAt('S4', '10:06', LATE_BUS).isChangeAtRisk).toBe(true);
  });

  it.each([
    ['trip', { services: [createSingleTrip('11:00')] }],
    ['line', { lineId: 'L9' }],
    ['stop to get off at', { stopIds: ['S1', 'S2', 'S4'] }],
  ])('returns null when an import has removed the %s', (_, fixture) => {
    const importedTimetable = createTestTimetable([fixture], STOPS);
    const context = createContext(importedTimetable, '09:55');

    expect(resolveJourney(importedTimetable, createReference('S3'), context)).toBeNull();
  });
});
