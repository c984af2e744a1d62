import {
  addSegmentSample,
  estimateSegmentSeconds,
  formatServiceTime,
  getRouteGeometry,
  measureSegments,
  type SegmentTimer,
} from '..';
import { createTestTimetable, encodeShape, matchReports } from '../testing/fixtures';

const timetable = createTestTimetable([{ shape: encodeShape([0, 0], [2100, 0]) }], {
  S1: [0],
  S2: [1100],
  S3: [2100],
});
const route = getRouteGeometry(timetable, timetable.lines[0]!.directions[0]!);

/** Each step is the seconds since 10:00, then the meters east and north. */
function measureDrive(steps: [number, number, number?][]) {
  const reports = steps.map(([seconds, eastMeters, northMeters]) => {
    return { time: formatServiceTime(36_000 + seconds), eastMeters, northMeters };
  });
  const vehicles = reports.map((_, index) => matchReports(timetable, reports.slice(0, index + 1)));
  let timer: SegmentTimer | null = null;
  return vehicles.slice(1).flatMap(([current], index) => {
    const measurement = measureSegments(route, vehicles[index]![0]!, current!, timer);
    timer = measurement.timer;
    return measurement.observations.map(({ segmentIndex, seconds }) => [segmentIndex, seconds]);
  });
}

it('interpolates the travel time of each segment between positions', () => {
  // prettier-ignore
  const observations = measureDrive([[0, 0], [70, 700], [140, 1400], [210, 2100]]);

  expect(observations).toEqual([
    [0, 100],
    [1, 100],
  ]);
});

it('excludes the layover at the first stop', () => {
  // prettier-ignore
  const observations = measureDrive([[0, 0], [100, 0], [170, 700], [240, 1400]]);

  expect(observations).toEqual([[0, 100]]);
});

it('discards a segment with a gap in the positions', () => {
  // prettier-ignore
  expect(measureDrive([[0, 0], [70, 700], [400, 1400]])).toEqual([]);
});

it('discards a segment with a detour', () => {
  // prettier-ignore
  expect(measureDrive([[0, 0], [50, 500], [100, 700, 500], [150, 900], [200, 1400]])).toEqual([]);
});

it('discards a segment on which the bus parks', () => {
  const parkedSteps = [1, 2, 3, 4, 5].map((index): [number, number] => [index * 100, 700]);

  expect(measureDrive([[0, 0], ...parkedSteps, [570, 1400]])).toEqual([]);
});

it('keeps the seven most recent samples', () => {
  expect(addSegmentSample([1, 2, 3, 4, 5, 6, 7], 8)).toEqual([2, 3, 4, 5, 6, 7, 8]);
});

it('ignores an outlier among the samples', () => {
  expect(estimateSegmentSeconds([100, 900, 110, 90, 120])).toBe(110);
});

it('has no estimate without a sample', () => {
  expect(estimateSegmentSeconds([])).toBeNull();
});
