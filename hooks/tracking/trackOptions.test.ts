import { formatClockTime, getCallStopId, type Coordinates } from '@tukki/transit';

import {
  createContext,
  createTestTimetable,
  getPoint,
  TOMORROW,
  type ReportFixture,
} from '@/packages/transit/src/testing/fixtures';

import {
  createTarget,
  findReachableAlternative,
  getDirectionOptions,
  type StopOption,
} from './trackOptions';
import type { TrackSetupParams } from './trackSetupParams';

const timetable = createTestTimetable([
  { services: [{}, { date: TOMORROW }] },
  { id: 'L1-in', stopIds: ['S3', 'S2', 'S1'] },
  { lineId: 'L2', stopIds: ['S1', 'S2', 'S1', 'S3'] },
]);
const OUTBOUND = { lineId: 'L1', directionId: 'L1-out' };
const TRIP = { ...OUTBOUND, stopId: 'S2', stopIndex: 1 };
const BUS_REPORTS = [{ time: '10:01', eastMeters: 300 }];

function getOptions(
  params: TrackSetupParams,
  { time = '10:01', position = null as Coordinates | null, reports = [] as ReportFixture[] } = {},
) {
  return getDirectionOptions({
    ...createContext(timetable, time, reports),
    timetable,
    params,
    position,
  });
}

function formatOption({ call, status, departure }: StopOption) {
  const time = departure ? formatClockTime(departure.timeMs) : 'none';
  return `${call.direction.id} ${getCallStopId(call)} ${time} ${status}`;
}

function formatDefaults(...parameters: Parameters<typeof getOptions>) {
  return getOptions(...parameters).map(({ defaultOption }) => formatOption(defaultOption));
}

it('offers each direction of a line at its nearest stop that picks up', () => {
  expect(formatDefaults({ lineId: 'L1' }, { position: getPoint(5900) })).toEqual([
    'L1-out S2 10:10 trackable',
    'L1-in S3 10:20 trackable',
  ]);
});

it('offers the first stop without a position', () => {
  expect(formatDefaults({ lineId: 'L2' })).toEqual(['L2-out S1 10:20 trackable']);
});

it('offers only the directions that leave from the given stop', () => {
  expect(formatDefaults({ stopId: 'S1' }, { position: getPoint(5900) })).toEqual([
    'L1-out S1 10:20 trackable',
    'L2-out S1 10:20 trackable',
  ]);
});

it('tells the two visits of a stop apart by index', () => {
  const [option] = getOptions({ lineId: 'L2', directionId: 'L2-out', stopId: 'S1', stopIndex: 2 });

  expect(option!.defaultOption.call.stopIndex).toBe(2);
});

it('offers a bus at the nearest stop that it has not passed', () => {
  const params = { ...OUTBOUND, vehicleId: 'bus-1' };

  expect(formatDefaults(params, { position: getPoint(0), reports: BUS_REPORTS })).toEqual([
    'L1-out S2 10:10 trackable',
  ]);
});

it('keeps the chosen trip at each stop', () => {
  const [option] = getOptions({ ...TRIP, plannedDepartureAt: '2026-11-03T10:50:00.000Z' });

  expect(option!.stopOptions.map(formatOption)).toEqual([
    'L1-out S1 10:40 trackable',
    'L1-out S2 10:50 trackable',
  ]);
});

it.each([
  ['2026-11-03T09:50:00.000Z', 'L1-out S2 none departed'],
  ['2026-11-03T17:10:00.000Z', 'L1-out S2 17:10 too_early'],
])('does not offer the trip of %s', (plannedDepartureAt, expected) => {
  expect(formatDefaults({ ...TRIP, plannedDepartureAt })).toEqual([expected]);
});

it('gives the next day’s first departure after the end of service', () => {
  expect(formatDefaults(TRIP, { time: '23:00' })[0]).toBe('L1-out S2 07:10 end_of_service');
});

it('offers nothing for a line that has left the timetable', () => {
  expect(getOptions({ lineId: 'L9' })).toEqual([]);
});

describe('createTarget', () => {
  it('binds a bus to its trip, which can be followed without positions', () => {
    const params = { ...OUTBOUND, vehicleId: 'bus-1' };
    const [option] = getOptions(params, { reports: BUS_REPORTS });

    expect(createTarget(option!.defaultOption.departure!, params)).toEqual({
      ...TRIP,
      type: 'bus',
      vehicleId: 'bus-1',
      plannedDepartureAt: '2026-11-03T10:10:00.000Z',
    });
  });

  it('leaves a line free to follow whichever bus comes first', () => {
    const [option] = getOptions(TRIP, { reports: BUS_REPORTS });

    expect(createTarget(option!.defaultOption.departure!, TRIP)).toEqual({
      ...TRIP,
      type: 'line',
      vehicleId: null,
      plannedDepartureAt: null,
    });
  });
});

it.each([
  ['a walk of 4 min', 260, '10:30'],
  ['a rider at the stop', 20, undefined],
  ['a rider too far to walk', 9000, undefined],
])('with 30 s to go, the alternative for %s', (_name, northMeters, expected) => {
  const position = getPoint(3000, northMeters);
  const context = { ...createContext(timetable, '10:09:30'), timetable, params: TRIP, position };

  const departure = findReachableAlternative(
    getDirectionOptions(context)[0]!.defaultOption,
    context,
  );

  expect(departure ? formatClockTime(departure.timeMs) : undefined).toBe(expected);
});
