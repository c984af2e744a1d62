import fc from 'fast-check';

import { createFootpaths, findJourneys, formatServiceTime } from '..';
import { findJourneysByBruteForce } from '../testing/bruteForceJourneys';
import { createTestTimetable, parseEventTime, type StopFixtures } from '../testing/fixtures';

const STOP_IDS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];

const formatMinutes = (minutes: number) => formatServiceTime(minutes * 60);
const minuteOfDayArbitrary = fc.integer({ min: 8 * 60, max: 12 * 60 });
const stopIndexesArbitrary = fc.uniqueArray(fc.nat(4), { maxLength: 1 });

/** Bands of one direction have their own ride times, so their trips overtake each other. */
function createServiceArbitrary(stopCount: number) {
  const segmentCount = stopCount - 1;
  return fc
    .record({
      firstMinute: minuteOfDayArbitrary,
      headwayMin: fc.integer({ min: 5, max: 70 }),
      tripCount: fc.integer({ min: 1, max: 5 }),
      segmentsMin: fc.array(fc.integer({ min: 1, max: 30 }), {
        minLength: segmentCount,
        maxLength: segmentCount,
      }),
    })
    .map(({ firstMinute, headwayMin, tripCount, segmentsMin }) => ({
      firstDeparture: formatMinutes(firstMinute),
      lastDeparture: formatMinutes(firstMinute + headwayMin * (tripCount - 1)),
      headwayMin,
      stopOffsetsMin: segmentsMin.reduce((all, minutes) => [...all, all.at(-1)! + minutes], [0]),
    }));
}

const directionArbitrary = fc
  .array(fc.constantFrom(...STOP_IDS), { minLength: 2, maxLength: 5 })
  .chain((stopIds) =>
    fc.record({
      stopIds: fc.constant(stopIds),
      noPickupStopIndexes: stopIndexesArbitrary,
      noDropOffStopIndexes: stopIndexesArbitrary,
      services: fc.array(createServiceArbitrary(stopIds.length), { minLength: 1, maxLength: 2 }),
    }),
  );

const timetableArbitrary = fc
  .record({
    directions: fc.array(directionArbitrary, { minLength: 3, maxLength: 9 }),
    eastMeters: fc.array(fc.nat(3000), { minLength: STOP_IDS.length, maxLength: STOP_IDS.length }),
  })
  .map(({ directions, eastMeters }) =>
    createTestTimetable(
      directions.map((direction, index) => ({ ...direction, lineId: `L${index}` })),
      Object.fromEntries(STOP_IDS.map((id, index) => [id, [eastMeters[index]]])) as StopFixtures,
    ),
  );

const endpointsArbitrary = fc
  .record({
    stopIds: fc.shuffledSubarray(STOP_IDS, { minLength: 2, maxLength: 3 }),
    originCount: fc.integer({ min: 1, max: 2 }),
  })
  .map(({ stopIds, originCount }) => {
    const splitIndex = Math.min(originCount, stopIds.length - 1);
    return { fromStopIds: stopIds.slice(0, splitIndex), toStopIds: stopIds.slice(splitIndex) };
  });

it.each(['leave_at', 'arrive_by'] as const)('equals brute force on random networks: %s', (mode) => {
  let changeCount = 0;
  const property = fc.property(
    timetableArbitrary,
    endpointsArbitrary,
    minuteOfDayArbitrary,
    fc.integer({ min: 1, max: 6 }),
    (timetable, endpoints, minuteOfDay, limit) => {
      const query = {
        ...endpoints,
        mode,
        limit,
        nowMs: parseEventTime('08:30'),
        timeMs: parseEventTime(formatMinutes(minuteOfDay + (mode === 'arrive_by' ? 120 : 0))),
        footpaths: createFootpaths(timetable),
      };

      const journeys = findJourneys(timetable, query).map(({ departureMs, arrivalMs, legs }) => ({
        departureMs,
        arrivalMs,
        legCount: legs.length,
      }));

      expect(journeys).toEqual(findJourneysByBruteForce(timetable, query));
      changeCount += journeys.filter(({ legCount }) => legCount === 2).length;
    },
  );

  fc.assert(property, { seed: 20261103, numRuns: 1500 });

  expect(changeCount).toBeGreaterThan(100);
});
