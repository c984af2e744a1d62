import {
  formatDateTime,
  getElement,
  getPointAlongRoute,
  getRouteGeometry,
  getTripList,
  getTripsBetween,
  locateInterval,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  offsetCoordinates,
  type Direction,
  type PositionReport,
  type RouteGeometry,
  type Timetable,
  type Trip,
} from '@tukki/transit';
import { createHash } from 'node:crypto';

export const REPORT_INTERVAL_MS = 10 * MS_PER_SECOND;

const BOARDING_MS = 3 * MS_PER_MINUTE;
const MAX_DELAY_MS = 150 * MS_PER_SECOND;
const DWELL_MS = 20 * MS_PER_SECOND;
const ALIGHTING_MS = 30 * MS_PER_SECOND;
const GPS_NOISE_METERS = 8;
const DROPOUT_PROBABILITY = 0.1;
const DROPOUT_MS = 4 * MS_PER_MINUTE;

/** Returns a number from 0 to 1 that depends only on `seeds`, so a restart changes no trip. */
function getSeededRandom(...seeds: (string | number)[]): number {
  return createHash('sha256').update(seeds.join()).digest().readUInt32BE() / 2 ** 32;
}

/** Returns the distance `elapsedMs` after departure: the bus dwells before each planned time. */
function getDrivenMeters(route: RouteGeometry, trip: Trip, elapsedMs: number): number {
  const { index, fraction } = locateInterval(trip.stopOffsetsMs, elapsedMs);
  const segmentMs =
    getElement(trip.stopOffsetsMs, index + 1) - getElement(trip.stopOffsetsMs, index);
  const drivingShare = Math.max(0.5, 1 - DWELL_MS / segmentMs);
  const startMeters = getElement(route.stopDistancesMeters, index);
  const lengthMeters = getElement(route.stopDistancesMeters, index + 1) - startMeters;
  return startMeters + lengthMeters * Math.min(1, fraction / drivingShare);
}

/** Returns null while the trip's tracker is off or has dropped out. */
function locateTrip(
  route: RouteGeometry,
  direction: Direction,
  trip: Trip,
  timeMs: number,
): Pick<PositionReport, 'lat' | 'lon'> | null {
  const getRandom = (purpose: string): number =>
    getSeededRandom(direction.id, trip.startMs, purpose);
  const durationMs = getElement(trip.stopOffsetsMs, -1);
  const elapsedMs = timeMs - trip.startMs - MAX_DELAY_MS * getRandom('delay') ** 2;
  const dropoutElapsedMs = elapsedMs - durationMs / 3;
  const hasDroppedOut =
    dropoutElapsedMs >= 0 &&
    dropoutElapsedMs < DROPOUT_MS &&
    getRandom('dropout') < DROPOUT_PROBABILITY;
  if (hasDroppedOut || elapsedMs > durationMs + ALIGHTING_MS) return null;

  const getNoiseMeters = (axis: string): number =>
    GPS_NOISE_METERS * (2 * getRandom(`${axis} ${timeMs}`) - 1);
  return offsetCoordinates(getPointAlongRoute(route, getDrivenMeters(route, trip, elapsedMs)), {
    eastMeters: getNoiseMeters('east'),
    northMeters: getNoiseMeters('north'),
  });
}

/** Returns what the trackers of `direction` report at `timeMs`. Its buses take trips in rotation. */
export function simulateDirection(
  timetable: Timetable,
  direction: Direction,
  timeMs: number,
): PositionReport[] {
  const tripList = getTripList(timetable, direction.id);
  const route = getRouteGeometry(timetable, direction);
  const maxRunMs = MAX_DELAY_MS + tripList.maxDurationMs + ALIGHTING_MS;
  const headwaysMs = (timetable.serviceDaysByDirectionId.get(direction.id) ?? []).map(
    ({ headwayMin }) => Math.max(1, headwayMin) * MS_PER_MINUTE,
  );
  const headwayMs = Math.min(...headwaysMs);
  const busCount = Math.ceil((BOARDING_MS + maxRunMs) / headwayMs);

  return getTripsBetween(tripList, timeMs - maxRunMs, timeMs + BOARDING_MS).flatMap((trip) => {
    const coordinates = locateTrip(route, direction, trip, timeMs);
    if (!coordinates) return [];
    return {
      vehicleId: `${direction.id}-${(Math.floor(trip.startMs / headwayMs) % busCount) + 1}`,
      lineId: direction.lineId,
      directionId: direction.id,
      ...coordinates,
      timestamp: formatDateTime(timeMs),
    };
  });
}

export function getGeolocatedDirections({ lines }: Timetable): Direction[] {
  return lines.filter(({ isGeolocated }) => isGeolocated).flatMap(({ directions }) => directions);
}

export function simulateFleet(timetable: Timetable, timeMs: number): PositionReport[] {
  return getGeolocatedDirections(timetable).flatMap((direction) =>
    simulateDirection(timetable, direction, timeMs),
  );
}
