import { createLiveState, formatClockTime, getElement, type Timetable } from '@tukki/transit';
import { beforeEach, expect, it } from 'vitest';

import { seedSegmentHistory } from './seedSegmentHistory';
import { REPORT_INTERVAL_MS, simulateDirection, simulateFleet } from './simulateFleet';
import { applyReports, type VehicleState } from '../../src/features/vehicles/applyReports';
import { ingestPositions } from '../../src/features/vehicles/ingest';
import { selectSegmentTimes } from '../../src/features/vehicles/segmentTimes';
import { startTestApp } from '../../src/testing/testApp';
import { useTestDatabase } from '../../src/testing/testDatabase';
import { seedDemo } from '../seed';

const testDatabase = useTestDatabase();
let app: Awaited<ReturnType<typeof startTestApp>>;
let timetable: Timetable;

beforeEach(async () => {
  app = await startTestApp(testDatabase);
  await seedDemo(app.context);
  timetable = await app.context.feedStore.getTimetable();
});

function getReportTimesMs(startTime: string, endTime: string) {
  const startMs = Date.parse(`2026-11-02T${startTime}Z`);
  const length = (Date.parse(`2026-11-02T${endTime}Z`) - startMs) / REPORT_INTERVAL_MS;
  return Array.from({ length }, (_, index) => startMs + index * REPORT_INTERVAL_MS);
}

it('reports only positions that the server accepts', async () => {
  const reports = simulateFleet(timetable, app.clock.getNowMs());

  expect((await ingestPositions(app.context, reports)).rejected).toEqual([]);
});

it('runs the three night lines at 03:15', () => {
  const reports = simulateFleet(timetable, Date.parse('2026-11-02T03:15Z'));

  expect([...new Set(reports.map(({ lineId }) => lineId))]).toEqual(['L7', 'L8', 'L9']);
});

it('drives the loop so that the server matches a bus to each of its trips', () => {
  const direction = timetable.directionsById.get('L7-out')!;
  const vehiclesById = new Map<string, VehicleState>();
  const matchedStarts = new Set<string>();

  for (const timeMs of getReportTimesMs('09:55', '10:59')) {
    const reports = simulateDirection(timetable, direction, timeMs);
    for (const state of applyReports(timetable, [...vehiclesById.values()], reports).vehicles) {
      const { vehicleId, nextStopIndex, tripStartAt } = state.position;
      vehiclesById.set(vehicleId, state);
      if (nextStopIndex > 0) matchedStarts.add(formatClockTime(Date.parse(tripStartAt!)));
    }
  }

  expect([...matchedStarts]).toEqual(['09:45', '10:00', '10:15', '10:30', '10:45']);
});

it('has trackers that drop out for four minutes', () => {
  const direction = timetable.directionsById.get('L7-out')!;
  const lastTimesMs = new Map<string, number>();
  const gapsMs = new Set<number>();

  for (const timeMs of getReportTimesMs('07:00', '19:00')) {
    for (const { vehicleId } of simulateDirection(timetable, direction, timeMs)) {
      gapsMs.add(timeMs - (lastTimesMs.get(vehicleId) ?? timeMs));
      lastTimesMs.set(vehicleId, timeMs);
    }
  }

  expect(gapsMs).toContain(250_000);
});

it('seeds history that predicts the 27 min motorway segment of L3, a little early', async () => {
  await seedSegmentHistory(app.context);
  const direction = timetable.directionsById.get('L3-out')!;
  const nowMs = Date.parse('2026-11-02T06:14Z');
  const { vehicles } = applyReports(timetable, [], simulateDirection(timetable, direction, nowMs));

  const { estimates } = createLiveState(timetable, {
    vehicles: vehicles.map(({ position }) => position),
    segmentTimes: await selectSegmentTimes(testDatabase.database, timetable),
    nowMs,
  }).getDirectionState(direction);

  const arrivalMs = getElement(estimates, 0).arrivalsMs[1]!;
  expect(arrivalMs).toBeGreaterThan(Date.parse('2026-11-02T06:37Z'));
  expect(arrivalMs).toBeLessThan(Date.parse('2026-11-02T06:42Z'));
});
