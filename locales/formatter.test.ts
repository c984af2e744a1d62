import { parseEventTime } from '@/packages/transit/src/testing/fixtures';

import { createFormatter } from './formatter';

const english = createFormatter('en');
const french = createFormatter('fr');
const NOW_MS = parseEventTime('22:00');

it.each([
  [260, '260 m'],
  [1000, '1 km'],
  [1449, '1.4 km'],
  [32_400, '32 km'],
])('formats %i meters as "%s"', (meters, expected) => {
  expect(english.formatDistance(meters)).toBe(expected);
});

it('uses a decimal comma and a no-break space in French', () => {
  expect(french.formatDistance(1449)).toBe('1,4\u00a0km');
});

it.each([
  [50, '50 min'],
  [60, '1 h'],
  [61, '1 h 01'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(english.formatDuration(minutes)).toBe(expected);
});

it.each([
  [{ min: 20, max: 20 }, '20 min'],
  [{ min: 6, max: 12 }, '6–12 min'],
  [{ min: 30, max: 120 }, '30 min–2 h'],
])('formats the range %j as "%s"', (range, expected) => {
  expect(english.formatDurationRange(range)).toBe(expected);
});

it.each([
  ['2026-11-02', 'yesterday 23:30'],
  ['2026-11-03', '23:30'],
  ['2026-11-04', 'tomorrow 23:30'],
  ['2026-11-07', 'Sat 7, 23:30'],
])('formats 23:30 on %s as "%s" in event time', (date, expected) => {
  expect(english.formatDayTime(parseEventTime('23:30', date), NOW_MS)).toBe(expected);
});

it('writes the first of the month as an ordinal in French', () => {
  expect(french.formatDate(parseEventTime('23:30', '2026-11-01'))).toBe('dimanche 1er novembre');
});
