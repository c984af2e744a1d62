import { findAlternativeJourney } from './alternative';
import { formatDateTime } from '../common/time';
import { createTestTimetable, parseEventTime, TODAY, TOMORROW } from '../testing/fixtures';

function findDepartureTime(dates, mode, time) {
  const timetable = createTestTimetable([{ services: dates.map((date) => ({ date })) }]);
  const journey = findAlternativeJourney(timetable, {
    fromStopIds: ['S1'],
    toStopIds: ['S3'],
    mode,
    timeMs: parseEventTime(time),
    nowMs: parseEventTime('05:00'),
    limit: 5,
  });
  return journey && formatDateTime(journey.departureMs);
}

describe('findAlternativeJourney', () => {
  it('offers the first trip of the next day after the last departure', () => {
    expect(findDepartureTime([TODAY, TOMORROW], 'leave_at', '23:00')).toBe(
      '2026-11-04T07:00:00.000Z',
    );
  });

  it('skips days without service', () => {
    expect(findDepartureTime([TODAY, '2026-11-06'], 'leave_at', '23:00')).toBe(
      '2026-11-06T07:00:00.000Z',
    );
  });

  it('offers the first trip of the same day when none arrives in time', () => {
    expect(findDepartureTime([TODAY, TOMORROW], 'arrive_by', '06:00')).toBe(
      '2026-11-03T07:00:00.000Z',
    );
  });

  it('returns null when no later day has service', () => {
    expect(findDepartureTime([TODAY], 'leave_at', '23:00')).toBeNull();
  });
});
