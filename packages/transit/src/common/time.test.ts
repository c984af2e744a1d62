import {
  formatClockTime,
  formatServiceTime,
  getCountdown,
  getEventDate,
  parseServiceTime,
} from '..';
import { parseEventTime, TOMORROW } from '../testing/fixtures';

describe('on a device set to Tokyo', () => {
  const timeMs = Date.parse('2026-11-03T22:00:00Z');

  it('runs with a local time that differs from event time', () => {
    expect(new Date(timeMs).getHours()).toBe(7);
  });

  it('formats the clock time of Dakar', () => {
    expect(formatClockTime(timeMs)).toBe('22:00');
  });

  it('returns the date of Dakar', () => {
    expect(getEventDate(timeMs)).toBe('2026-11-03');
  });
});

it.each([
  ['07:00', 25_200],
  ['25:10:24', 90_624],
])('converts service time %s to and from %d seconds', (time, seconds) => {
  expect([parseServiceTime(time), formatServiceTime(seconds)]).toEqual([seconds, time]);
});

describe('getCountdown', () => {
  const nowMs = parseEventTime('10:00');

  it.each([
    ['an elapsed time', -30_000, { kind: 'now' }],
    ['one second', 1000, { kind: 'minutes', minutes: 1 }],
    ['five minutes and a fraction of a second', 300_400, { kind: 'minutes', minutes: 5 }],
    ['five minutes and a second', 301_000, { kind: 'minutes', minutes: 6 }],
    ['an hour', 3_600_000, { kind: 'clock', clockTime: '11:00', dayOffset: 0 }],
  ])('describes %s', (_, remainingMs, expected) => {
    expect(getCountdown(nowMs + remainingMs, nowMs)).toEqual(expected);
  });

  it('gives the day offset of a time tomorrow', () => {
    const countdown = getCountdown(parseEventTime('07:00', TOMORROW), nowMs);

    expect(countdown).toEqual({ kind: 'clock', clockTime: '07:00', dayOffset: 1 });
  });
});
