import { formatDateTime, type TrackingEvaluation } from '..';
import {
  createTestTimetable,
  formatDeparture,
  parseEventTime,
  TOMORROW,
} from '../testing/fixtures';
import { createTracking, runTracking } from '../testing/trackingFixtures';

const getAlerts = (evaluations: TrackingEvaluation[]) =>
  evaluations.map(({ shouldAlert }) => shouldAlert);
const getEndReasons = (evaluations: TrackingEvaluation[]) =>
  evaluations.map(({ endReason }) => endReason);
const trackTrip = (time: string) =>
  createTracking({ plannedDepartureAt: formatDateTime(parseEventTime(time)) });
const busTracking = createTracking({ type: 'bus', vehicleId: 'bus-1' });

it('alerts once when the ETA goes 6, 5, 6, 4', () => {
  const evaluations = runTracking(createTracking(), [
    { time: '10:04', eastMeters: 1200 },
    '10:05',
    { time: '10:05:20', eastMeters: 1210 },
    { time: '10:07', eastMeters: 1800 },
  ]);

  expect(getAlerts(evaluations)).toEqual([false, true, false, false]);
});

it('alerts when the ETA jumps from 7 to 3', () => {
  const evaluations = runTracking(createTracking(), [
    { time: '10:03', eastMeters: 900 },
    { time: '10:04', eastMeters: 2100 },
  ]);

  expect(getAlerts(evaluations)).toEqual([false, true]);
});

it('alerts at once when the ETA is already within the lead', () => {
  const evaluations = runTracking(createTracking(), [{ time: '10:07', eastMeters: 2100 }]);

  expect(getAlerts(evaluations)).toEqual([true]);
});

it('alerts for the chosen trip, not for an earlier one', () => {
  const evaluations = runTracking(trackTrip('08:10'), ['07:20', '07:45', '08:05']);

  expect(getAlerts(evaluations)).toEqual([false, false, true]);
});

it('ends without an alert when the tracked bus has passed the stop', () => {
  const [evaluation] = runTracking(busTracking, [{ time: '10:11', eastMeters: 3300 }]);

  expect(evaluation).toMatchObject({ shouldAlert: false, endReason: 'departed' });
});

it('alerts on schedule when the tracked bus goes silent', () => {
  const evaluations = runTracking(busTracking, [{ time: '10:01', eastMeters: 300 }, '10:05']);

  expect(evaluations[1]).toMatchObject({ shouldAlert: true, departure: { source: 'scheduled' } });
});

it('alerts on schedule when the tracked bus moves to another line', () => {
  const steps = [
    { time: '10:01', eastMeters: 300 },
    { time: '10:05', eastMeters: 400, directionId: 'L2-out' },
  ];

  const evaluations = runTracking(busTracking, steps, createTestTimetable([{}, { lineId: 'L2' }]));

  expect(evaluations[1]?.shouldAlert).toBe(true);
  expect(formatDeparture(evaluations[1]!.departure!)).toBe('10:10 scheduled');
});

it('stays with the alerted bus after it departs', () => {
  const evaluations = runTracking(createTracking(), [
    { time: '10:07', eastMeters: 2100 },
    { time: '10:11', eastMeters: 3300 },
  ]);

  expect(evaluations[1]).toMatchObject({ departure: null, tracking: { state: 'alerted' } });
});

it('ends 10 min after the alert', () => {
  const evaluations = runTracking(createTracking(), ['10:05', '10:14:59', '10:15']);

  expect(getEndReasons(evaluations)).toEqual([null, null, 'timeout']);
});

it('ends at the end of service', () => {
  const timetable = createTestTimetable([
    { services: [{}, { date: TOMORROW, firstDeparture: '03:00' }] },
  ]);

  expect(getEndReasons(runTracking(createTracking(), ['22:30'], timetable))).toEqual([
    'end_of_service',
  ]);
});

it('continues through midnight on a line that runs all night', () => {
  const services = [{ lastDeparture: '23:40' }, { date: TOMORROW, firstDeparture: '00:00' }];

  const [evaluation] = runTracking(
    createTracking(),
    ['23:55'],
    createTestTimetable([{ services }]),
  );

  expect(evaluation?.tracking.state).toBe('active');
});

it.each([
  ['trip', { services: [{ firstDeparture: '07:05' }] }],
  ['stop', { stopIds: ['S1', 'S3'] }],
  ['line', { lineId: 'L2' }],
])('ends as removed when an import removes the tracked %s', (_, fixture) => {
  const evaluations = runTracking(trackTrip('10:30'), ['10:00'], createTestTimetable([fixture]));

  expect(getEndReasons(evaluations)).toEqual(['removed']);
});

it('continues when an import moves the tracked stop to another index', () => {
  const fixture = { stopIds: ['S2', 'S3'], services: [{ firstDeparture: '07:10' }] };

  const [evaluation] = runTracking(trackTrip('10:30'), ['10:25'], createTestTimetable([fixture]));

  expect(evaluation?.shouldAlert).toBe(true);
});
