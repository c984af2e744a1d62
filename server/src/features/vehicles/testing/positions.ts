import { getDistanceMeters, offsetCoordinates, type PositionReport } from '@tukki/transit';

import { createTestTimetable } from '../../../testing/fixtures';

const [FIRST_STOP, SECOND_STOP] = createTestTimetable().stops;

/** The length of each segment of the test timetable: 3,336 m, or 667 s at 5 m/s. */
export const SEGMENT_METERS = getDistanceMeters(FIRST_STOP!, SECOND_STOP!);

/** Returns the instant of `time`, `HH:MM:SS`, on the test timetable's date. */
export function getTestDateTime(time: string) {
  return `2026-11-02T${time}.000Z`;
}

/** Returns a report of bus B1 on L1-out, `distanceMeters` after S1. */
export function createReport(
  time: string,
  distanceMeters: number,
  overrides: Partial<Record<keyof PositionReport, unknown>> = {},
) {
  return {
    vehicleId: 'B1',
    lineId: 'L1',
    directionId: 'L1-out',
    ...offsetCoordinates(FIRST_STOP!, { northMeters: distanceMeters }),
    timestamp: getTestDateTime(time),
    ...overrides,
  };
}
