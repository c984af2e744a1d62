import { evaluateTracking, formatDateTime, type Timetable, type Tracking } from '..';
import { createContext, createTestTimetable, parseEventTime, type ReportFixture } from './fixtures';

/** A line tracking of L1-out at S2, with a lead of 5 min. */
export function createTracking(overrides: Partial<Tracking> = {}): Tracking {
  return {
    id: 'tracking-1',
    type: 'line',
    lineId: 'L1',
    directionId: 'L1-out',
    vehicleId: null,
    stopId: 'S2',
    stopIndex: 1,
    leadMin: 5,
    state: 'active',
    startedAt: formatDateTime(parseEventTime('10:00')),
    plannedDepartureAt: null,
    alertedAt: null,
    ...overrides,
  };
}

/** A step is a position report, or a time at which none arrives. */
export function runTracking(
  initial: Tracking,
  steps: (ReportFixture | string)[],
  timetable: Timetable = createTestTimetable(),
) {
  const reports: ReportFixture[] = [];
  let tracking = initial;
  return steps.map((step) => {
    if (typeof step !== 'string') reports.push(step);
    const time = typeof step === 'string' ? step : step.time;
    const context = createContext(timetable, time, reports);
    const evaluation = evaluateTracking(timetable, tracking, context);
    tracking = evaluation.tracking;
    return evaluation;
  });
}
