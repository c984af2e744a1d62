import { getLineDepartures, type Coordinates, type Timetable } from '..';
import { createTestTimetable, getPoint, parseEventTime } from '../testing/fixtures';

function getFirstLineDepartures(timetable: Timetable, position: Coordinates | null) {
  const query = { position, nowMs: parseEventTime('10:02'), limit: 1 };
  return getLineDepartures(timetable, timetable.lines[0]!, query);
}

it('uses the nearest stop of the line when it does not serve the overall nearest', () => {
  const timetable = createTestTimetable([{ stopIds: ['S2', 'S3'] }]);

  expect(getFirstLineDepartures(timetable, getPoint(0))?.stop.id).toBe('S2');
});

it('uses the first stop without a position', () => {
  expect(getFirstLineDepartures(createTestTimetable(), null)?.stop.id).toBe('S1');
});

it('skips a nearer stop at which the line only terminates', () => {
  expect(getFirstLineDepartures(createTestTimetable(), getPoint(6000))?.stop.id).toBe('S2');
});

it('skips a nearer stop of a direction that has no trip left', () => {
  const timetable = createTestTimetable([
    { services: [{ lastDeparture: '08:00' }] },
    { id: 'L1-short', stopIds: ['S2', 'S3'] },
  ]);

  expect(getFirstLineDepartures(timetable, getPoint(0))?.stop.id).toBe('S2');
});
