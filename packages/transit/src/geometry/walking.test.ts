import { findNearestStop, getLeaveInMinutes } from '..';
import { createTestTimetable, getPoint, parseEventTime } from '../testing/fixtures';

const { stops } = createTestTimetable();

it('finds the nearest stop, 260 m and 4 min away', () => {
  const walk = findNearestStop(stops, getPoint(3000, 260));

  expect(walk).toMatchObject({ stop: { id: 'S2' }, distanceMeters: 260, walkingMinutes: 4 });
});

it('gives no walking time far from every stop', () => {
  expect(findNearestStop(stops, getPoint(0, 40_000))?.walkingMinutes).toBeNull();
});

it('rounds the time to leave down', () => {
  expect(getLeaveInMinutes(parseEventTime('10:06:50'), 4, parseEventTime('10:00'))).toBe(2);
});
