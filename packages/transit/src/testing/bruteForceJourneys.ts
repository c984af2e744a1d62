import {
  getBoardingCalls,
  getDepartures,
  getDistanceMeters,
  type Departure,
  type JourneyQuery,
  type Timetable,
} from '..';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;
const DAY_MS = 86_400_000;

interface Ride {
  departure: Departure;
  fromStopId: string;
  toStopId: string;
  toStopIndex: number;
  departureMs: number;
  arrivalMs: number;
}

/** Lists every ride of every trip between any two of its stops. */
function listRides(timetable: Timetable, query: JourneyQuery): Ride[] {
  return timetable.stops
    .flatMap(({ id }) => getBoardingCalls(timetable, id))
    .flatMap((call) => getDepartures(timetable, call, { ...query, fromMs: 0, limit: Infinity }))
    .flatMap((departure) => {
      const { direction, stopIndex, timeMs, rideOffsetsMs } = departure;
      return direction.stopIds
        .map((toStopId, toStopIndex) => ({
          departure,
          fromStopId: direction.stopIds[stopIndex]!,
          toStopId,
          toStopIndex,
          departureMs: timeMs,
          arrivalMs: timeMs + rideOffsetsMs[toStopIndex]! - rideOffsetsMs[stopIndex]!,
        }))
        .slice(stopIndex + 1)
        .filter(({ toStopIndex }) => !direction.noDropOffStopIndexes?.includes(toStopIndex));
    });
}

function canConnect(timetable: Timetable, first: Ride, second: Ride) {
  const { stopsById } = timetable;
  const walkMeters = Math.round(
    getDistanceMeters(stopsById.get(first.toStopId)!, stopsById.get(second.fromStopId)!),
  );
  const readyMs = first.arrivalMs + Math.max(3, Math.ceil(walkMeters / 78)) * MINUTE_MS;
  const waitMs = second.departureMs - readyMs;
  return walkMeters <= 400 && waitMs >= 0 && waitMs <= 2 * HOUR_MS;
}

/** The reference for `findJourneys` on a one-day timetable: it tries every ride and every pair. */
export function findJourneysByBruteForce(timetable: Timetable, query: JourneyQuery) {
  const { fromStopIds, toStopIds, mode, timeMs, nowMs, limit } = query;
  const isLeaveAt = mode === 'leave_at';
  const earliestMs = isLeaveAt ? timeMs : timeMs - (timeMs % DAY_MS);
  const rides = listRides(timetable, query);
  const firstRides = rides.filter(
    (ride) =>
      fromStopIds.includes(ride.fromStopId) && ride.departureMs >= Math.max(earliestMs, nowMs),
  );
  const finalRides = rides.filter(({ toStopId }) => toStopIds.includes(toStopId));

  const directRides = firstRides.filter(({ toStopId }) => toStopIds.includes(toStopId));
  const isPartOf = (inner: Ride, outer: Ride) =>
    inner !== outer &&
    inner.departure.trip === outer.departure.trip &&
    inner.departure.stopIndex >= outer.departure.stopIndex &&
    inner.toStopIndex <= outer.toStopIndex;
  const journeys = directRides
    .filter((ride) => !directRides.some((other) => isPartOf(other, ride)))
    .map(({ departureMs, arrivalMs }) => ({ departureMs, arrivalMs, legCount: 1 }));

  const changes = firstRides
    .filter(({ toStopId }) => !fromStopIds.includes(toStopId))
    .flatMap((first) =>
      finalRides
        .filter(({ fromStopId }) => ![...fromStopIds, ...toStopIds].includes(fromStopId))
        .filter((second) => canConnect(timetable, first, second))
        .map(({ arrivalMs }) => ({ departureMs: first.departureMs, arrivalMs, legCount: 2 })),
    )
    .sort((a, b) => b.departureMs - a.departureMs || a.arrivalMs - b.arrivalMs);
  for (const change of changes) {
    const isDominated = journeys.some(
      (other) => other.departureMs >= change.departureMs && other.arrivalMs <= change.arrivalMs,
    );
    if (!isDominated) journeys.push(change);
  }

  return isLeaveAt
    ? journeys
        .sort((a, b) => a.arrivalMs - b.arrivalMs || b.departureMs - a.departureMs)
        .slice(0, limit)
        .sort((a, b) => a.departureMs - b.departureMs)
    : journeys
        .filter(({ arrivalMs }) => arrivalMs <= timeMs)
        .sort((a, b) => b.departureMs - a.departureMs || a.arrivalMs - b.arrivalMs)
        .slice(0, limit);
}
