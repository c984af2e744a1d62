import { getElement } from '../common/arrays';
import { formatDateTime, MS_PER_MINUTE, MS_PER_SECOND } from '../common/time';
import type { Direction, PositionReport, TripReference, VehiclePosition } from '../records';
import { locateProgress } from './routeProgress';
import { matchDepartedBus, matchWaitingBus } from './tripMatching';
import { getRouteGeometry, getTripList, type Timetable } from '../schedule/timetable';
import { findTripByStart } from '../schedule/trips';

/** After this long without an on-route position, a bus is located and matched from scratch. */
const MAX_CONTINUITY_GAP_MS = 30 * MS_PER_MINUTE;

export interface VehicleUpdate {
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

/** Returns the trip that `vehicle` completes by leaving its run, else the one it completed before. */
function getCompletedTrip(
  timetable: Timetable,
  vehicle: VehiclePosition,
): TripReference | undefined {
  const { directionId, tripStartAt, nextStopIndex } = vehicle;
  const stopCount = timetable.directionsById.get(directionId)?.stopIds.length;
  return tripStartAt && nextStopIndex + 1 === stopCount
    ? { directionId, tripStartAt }
    : vehicle.completedTrip;
}

/** Locates a reported position on its route and matches it to a planned trip. */
export function matchVehicle(timetable: Timetable, update: VehicleUpdate): VehiclePosition {
  const { report, direction, previous } = update;
  const { vehicleId, lineId, directionId, lat, lon, timestamp } = report;
  const route = getRouteGeometry(timetable, direction);
  const tripList = getTripList(timetable, directionId);
  const timeMs = Date.parse(timestamp);

  const isContinuous =
    previous?.directionId === directionId &&
    previous.nextStopIndex < direction.stopIds.length &&
    timeMs - getProgressTimeMs(previous) <= MAX_CONTINUITY_GAP_MS;
  const progress = locateProgress(route, {
    position: report,
    previous: isContinuous
      ? {
          distanceMeters: previous.distanceMeters,
          elapsedSeconds: (timeMs - getProgressTimeMs(previous)) / MS_PER_SECOND,
        }
      : null,
    hintedStopIndexes: direction.stopIds.flatMap((stopId, index) =>
      stopId === report.nextStopId ? [index] : [],
    ),
  });

  const sameRun = isContinuous && !progress?.isRestart ? previous : undefined;
  const completedTrip = sameRun
    ? sameRun.completedTrip
    : previous && getCompletedTrip(timetable, previous);
  const nextStopIndex = Math.max(progress?.nextStopIndex ?? 0, sameRun?.nextStopIndex ?? 0);
  const vehicle: VehiclePosition = {
    vehicleId,
    lineId,
    directionId,
    lat,
    lon,
    timestamp,
    nextStopId: getElement(direction.stopIds, nextStopIndex),
    nextStopIndex,
    distanceMeters: Math.round(progress?.distanceMeters ?? sameRun?.distanceMeters ?? 0),
    tripStartAt: sameRun?.tripStartAt ?? null,
    ...(completedTrip && { completedTrip }),
  };
  if (!progress) {
    return { ...vehicle, offRouteSince: sameRun?.offRouteSince ?? sameRun?.timestamp ?? timestamp };
  }

  const currentTrip = vehicle.tripStartAt
    ? findTripByStart(tripList, Date.parse(vehicle.tripStartAt))
    : undefined;
  const isTripRemoved = vehicle.tripStartAt !== null && !currentTrip;
  if (sameRun && sameRun.nextStopIndex > 0 && !isTripRemoved) return vehicle;

  const vehicles = [
    ...update.lineVehicles.filter((other) => other.vehicleId !== vehicleId),
    { ...vehicle, tripStartAt: null },
  ];
  const { distanceMeters } = vehicle;
  const query = { directionId, tripList, route, timeMs, distanceMeters, vehicles };
  const trip = nextStopIndex === 0 ? matchWaitingBus(query, currentTrip) : matchDepartedBus(query);
  return { ...vehicle, tripStartAt: trip ? formatDateTime(trip.startMs) : null };
}
