import { getCurrentServiceDate, getDayTrips, summarizeTrips, type ServiceDay } from '..';
import {
  createSingleTrip,
  createTestTimetable,
  parseEventTime,
  TODAY,
  TOMORROW,
} from '../testing/fixtures';

function summarizeServices(services: Partial<ServiceDay>[]) {
  return summarizeTrips(getDayTrips(createTestTimetable([{ services }]), 'L1-out', TODAY));
}

it('gives the real last departure when the headway does not reach lastDeparture', () => {
  const summary = summarizeServices([{ lastDeparture: '08:00', headwayMin: 25 }]);

  expect(summary?.lastDepartureMs).toBe(parseEventTime('07:50'));
});

it('gives the range of headways over peak and off-peak bands', () => {
  const summary = summarizeServices([
    { lastDeparture: '08:50', headwayMin: 10 },
    { firstDeparture: '09:00', headwayMin: 30 },
  ]);

  expect(summary?.headwayMin).toEqual({ min: 10, max: 30 });
});

it('gives no headway for a single trip', () => {
  expect(summarizeServices([createSingleTrip('09:00', { headwayMin: 0 })])?.headwayMin).toBeNull();
});

it('returns null on a date without service', () => {
  expect(summarizeServices([{ date: TOMORROW }])).toBeNull();
});

it.each([
  ['00:30', TODAY],
  ['01:30', TOMORROW],
])('at %s, with service until 25:00, is on service date %s', (time, expected) => {
  const timetable = createTestTimetable([{ services: [{ lastDeparture: '25:00' }] }]);

  expect(getCurrentServiceDate(timetable, 'L1-out', parseEventTime(time, TOMORROW))).toBe(expected);
});
