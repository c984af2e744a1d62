import { getElement } from '../common/arrays';
import { formatDateTime, MS_PER_MINUTE, MS_PER_SECOND } from '../common/time';
import type { Direction, PositionReport, TripReference, VehiclePosition } from '../records';
import { isReversing } from './reversal';
import { locateProgress, type RouteProgress } from './routeProgress';
import { matchTrip } from './tripMatching';
import { getRouteGeometry, getTripList, type Timetable } from '../schedule/timetable';
import { findTripByStart } from '../schedule/trips';

/** After this long without an on-route position, a bus is located and matched from scratch. */
const MAX_CONTINUITY_GAP_MS = 30 * MS_PER_MINUTE;

interface VehicleUpdate {
  report: PositionReport;
  /** The direction that `report.directionId` names. */
  direction: Direction;
  /** The vehicle's stored position, older than `report`. */
  previous: VehiclePosition | undefined;
  /** The stored positions of the line's vehicles; it may include `previous`. */
  lineVehicles: readonly VehiclePosition[];
}

/** Returns the time of the last on-route position, to which `distanceMeters` refers. */
export function getProgressTimeMs(vehicle: VehiclePosition): number {
  return Date.parse(vehicle.offRouteSince ?? vehicle.timestamp);
}

/** False once an import has removed the vehicle's direction or moved its next stop to another index. */
export function isMatchCurrent(timetable: Timetable, vehicle: VehiclePosition): boolean {
  const { directionId, nextStopId, nextStopIndex } = vehicle;
  return timetable.directionsById.get(directionId)?.stopIds[nextStopIndex] === nextStopId;
}

/** Returns the trip that `vehicle` completes by leaving its run, else the one it completed before. */
function getCompletedTrip(
  timetable: Timetable,
  vehicle: VehiclePosition,
): TripReference | undefined {
  const { directionId, tripStartAt, nextStopIndex } = vehicle;
  const stopCount = timetable.directionsById.get(directionId)?.stopIds.length;
  return tripStartAt && nextStopIndex + 1 === stopCount && isMatchCurrent(timetable, vehicle)
    ? { directionId, tripStartAt }
    : vehicle.completedTrip;
}

/** `progress` is null off the route. `sameRun` is `update.previous`, unless a new run has begun. */
function locateReport(
  timetable: Timetable,
  { report, direction, previous }: VehicleUpdate,
): { progress: RouteProgress | null; sameRun: VehiclePosition | undefined } {
  const route = getRouteGeometry(timetable, direction);
  const elapsedMs = previous ? Date.parse(report.timestamp) - getProgressTimeMs(previous) : 0;
  const isContinuous =
    previous?.directionId === direction.id &&
    isMatchCurrent(timetable, previous) &&
    elapsedMs <= MAX_CONTINUITY_GAP_MS;
  const progress = locateProgress(route, {
    position: report,
    previous: isContinuous
      ? { distanceMeters: previous.distanceMeters, elapsedSeconds: elapsedMs / MS_PER_SECOND }
      : null,
    hintedStopIndexes: direction.stopIds.flatMap((stopId, index) =>
      stopId === report.nextStopId ? [index] : [],
    ),
  });

  const previousRun = isContinuous ? previous : undefined;
  if (!progress || (previous && isReversing(route, { previous, report, progress, isContinuous }))) {
    return { progress: null, sameRun: previousRun };
  }
  return { progress, sameRun: progress.isRestart ? undefined : previousRun };
}

/** Locates a reported position on its route and matches it to a planned trip. */
export function matchVehicle(timetable: Timetable, update: VehicleUpdate): VehiclePosition {
  const { report, direction, previous } = update;
  const { vehicleId, lineId, directionId, lat, lon, timestamp } = report;
  const { progress, sameRun } = locateReport(timetable, update);

  const completedTrip = sameRun
    ? sameRun.completedTrip
    : previous && getCompletedTrip(timetable, previous);
  const isAtFirstStop = progress?.nextStopIndex === 0;
  const previousStopIndex = isAtFirstStop ? 0 : (sameRun?.nextStopIndex ?? 0);
  const nextStopIndex = Math.max(progress?.nextStopIndex ?? 0, previousStopIndex);
  const distanceMeters = Math.round(progress?.distanceMeters ?? sameRun?.distanceMeters ?? 0);
  const vehicle: VehiclePosition = {
    vehicleId,
    lineId,
    directionId,
    lat,
    lon,
    timestamp,
    nextStopId: getElement(direction.stopIds, nextStopIndex),
    nextStopIndex,
    distanceMeters,
    tripStartAt: sameRun?.tripStartAt ?? null,
    ...(completedTrip && { completedTrip }),
  };
  if (!progress) {
    return { ...vehicle, offRouteSince: sameRun?.offRouteSince ?? sameRun?.timestamp ?? timestamp };
  }

  const tripList = getTripList(timetable, directionId);
  const currentTrip = vehicle.tripStartAt
    ? findTripByStart(tripList, Date.parse(vehicle.tripStartAt))
    : undefined;
  const isTripRemoved = vehicle.tripStartAt !== null && !currentTrip;
  if (previousStopIndex > 0 && !isTripRemoved) return vehicle;

  const vehicles = [
    ...update.lineVehicles.filter((other) => other.vehicleId !== vehicleId),
    { ...vehicle, tripStartAt: null },
  ];
  const route = getRouteGeometry(timetable, direction);
  const timeMs = Date.parse(timestamp);
  const query = { directionId, tripList, route, timeMs, distanceMeters, nextStopIndex, vehicles };
  const { trip, isWaiting } = matchTrip(query, currentTrip);
  return {
    ...vehicle,
    ...(isWaiting && { nextStopId: getElement(direction.stopIds, 0), nextStopIndex: 0 }),
    tripStartAt: trip ? formatDateTime(trip.startMs) : null,
  };
}
