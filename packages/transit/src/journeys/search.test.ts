import {
  createFootpaths,
  findJourneys,
  formatClockTime,
  type JourneyQuery,
  type Timetable,
} from '..';
import {
  createContext,
  createSingleTrip,
  createTestTimetable,
  parseEventTime,
  TOMORROW,
  type LineFixture,
} from '../testing/fixtures';

function searchJourneys(timetable: Timetable, time: string, query: Partial<JourneyQuery> = {}) {
  const journeys = findJourneys(timetable, {
    fromStopIds: ['S1'],
    toStopIds: ['S3'],
    mode: 'leave_at',
    timeMs: parseEventTime(time),
    nowMs: parseEventTime('06:00'),
    footpaths: createFootpaths(timetable),
    limit: 2,
    ...query,
  });
  return journeys.map(({ departureMs, arrivalMs, legs }) => {
    const lineIds = legs.map(({ departure }) => departure.line.id).join('+');
    return `${formatClockTime(departureMs)}-${formatClockTime(arrivalMs)} ${lineIds}`;
  });
}

/** One trip of 10 min per segment, unless `stopOffsetsMin` is given. */
function createLine(lineId: string, stopIds: string[], time: string, stopOffsetsMin?: number[]) {
  const service = createSingleTrip(time, stopOffsetsMin && { stopOffsetsMin });
  return { lineId, stopIds, services: [service] } satisfies LineFixture;
}

it('lists direct trips from the requested time', () => {
  expect(searchJourneys(createTestTimetable(), '10:00')).toEqual([
    '10:00-10:20 L1',
    '10:20-10:40 L1',
  ]);
});

it('lists the latest trips that arrive by the requested time', () => {
  expect(searchJourneys(createTestTimetable(), '10:30', { mode: 'arrive_by' })).toEqual([
    '10:00-10:20 L1',
    '09:40-10:00 L1',
  ]);
});

it('lists no trip that has already left', () => {
  const query = { mode: 'arrive_by', nowMs: parseEventTime('10:05') } as const;

  expect(searchJourneys(createTestTimetable(), '10:30', query)).toEqual([]);
});

it('lists nothing from the next service day', () => {
  const timetable = createTestTimetable([{ services: [{}, { date: TOMORROW }] }]);

  expect(searchJourneys(timetable, '22:30')).toEqual([]);
});

it('boards a late bus at its live time', () => {
  const timetable = createTestTimetable();
  const context = createContext(timetable, '10:16', [{ time: '10:16', eastMeters: 1800 }]);

  const journeys = searchJourneys(timetable, '10:16', { ...context, fromStopIds: ['S2'] });

  expect(journeys).toEqual(['10:20-10:30 L1', '10:30-10:40 L1']);
});

it.each([
  ['10:13', ['10:00-10:23 L1+L2']],
  ['10:12', []],
])('requires 3 min to change, for a connection at %s', (connectionTime, expected) => {
  const timetable = createTestTimetable([
    createLine('L1', ['S1', 'S2'], '10:00'),
    createLine('L2', ['S2', 'S3'], connectionTime),
  ]);

  expect(searchJourneys(timetable, '10:00')).toEqual(expected);
});

it.each([
  ['10:15', ['10:00-10:25 L1+L2']],
  ['10:14', []],
])('requires 5 min to change with a walk of 350 m, at %s', (connectionTime, expected) => {
  const timetable = createTestTimetable(
    [createLine('L1', ['S1', 'S2'], '10:00'), createLine('L2', ['S4', 'S3'], connectionTime)],
    { S1: [0], S2: [3000], S3: [6000], S4: [3350] },
  );

  expect(searchJourneys(timetable, '10:00')).toEqual(expected);
});

it.each([
  [60, ['10:00-10:25 L1+L2', '10:00-11:00 L3']],
  [25, ['10:00-10:25 L3']],
])('offers a change only when it beats a direct trip of %d min', (directMinutes, expected) => {
  const timetable = createTestTimetable([
    createLine('L1', ['S1', 'S2'], '10:00'),
    createLine('L2', ['S2', 'S3'], '10:15'),
    createLine('L3', ['S1', 'S3'], '10:00', [0, directMinutes]),
  ]);

  expect(searchJourneys(timetable, '10:00')).toEqual(expected);
});
