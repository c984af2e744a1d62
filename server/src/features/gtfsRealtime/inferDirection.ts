import {
  type Direction,
  getAngleDegrees,
  getDistanceMeters,
  getHeadingDegrees,
  getPointAlongRoute,
  getRouteGeometry,
  getTripList,
  getTripsBetween,
  GPS_NOISE_METERS,
  locateProgress,
  MS_PER_MINUTE,
  type Timetable,
} from '@tukki/transit';

import type { FeedVehicle } from './fetchVehicles';

const MAX_MOVEMENT_AGE_MS = 2 * MS_PER_MINUTE;
const MAX_HEADING_DIFFERENCE_DEGREES = 90;
const SCHEDULE_TOLERANCE_MS = 20 * MS_PER_MINUTE;

interface DirectionQuery {
  vehicle: FeedVehicle;
  /** The directions of the vehicle's route that its `direction_id`, if any, allows. */
  candidates: Direction[];
  /** The same vehicle in the previous poll. */
  previousVehicle: FeedVehicle | undefined;
  /** The direction to which it was last matched. */
  storedDirectionId: string | undefined;
}

function getVehicleHeading({ vehicle, previousVehicle }: DirectionQuery): number | undefined {
  const hasMoved =
    previousVehicle !== undefined &&
    vehicle.timeMs > previousVehicle.timeMs &&
    vehicle.timeMs - previousVehicle.timeMs <= MAX_MOVEMENT_AGE_MS &&
    getDistanceMeters(previousVehicle, vehicle) >= GPS_NOISE_METERS;
  return (
    vehicle.bearingDegrees ?? (hasMoved ? getHeadingDegrees(previousVehicle, vehicle) : undefined)
  );
}

/**
 * Narrows the candidates of a vehicle without a known trip, by one piece of evidence after another.
 * Returns undefined while several remain: a guess would show a live time for the wrong direction.
 */
export function inferDirection(timetable: Timetable, query: DirectionQuery): Direction | undefined {
  const { vehicle, candidates, storedDirectionId } = query;
  if (candidates.length === 1) return candidates[0];

  const headingDegrees = getVehicleHeading(query);
  const onRouteCandidates = candidates.flatMap((direction) => {
    const route = getRouteGeometry(timetable, direction);
    const progress = locateProgress(route, {
      position: vehicle,
      previous: null,
      hintedStopIndexes: [],
    });
    return progress ? { direction, point: getPointAlongRoute(route, progress.distanceMeters) } : [];
  });

  type Predicate = (candidate: (typeof onRouteCandidates)[number]) => boolean;
  const servesReportedStop: Predicate = ({ direction }) =>
    direction.stopIds.some((stopId) => stopId === vehicle.stopId);
  const matchesHeading: Predicate = ({ point }) =>
    headingDegrees !== undefined &&
    getAngleDegrees(headingDegrees, point.headingDegrees) < MAX_HEADING_DIFFERENCE_DEGREES;
  const isStoredDirection: Predicate = ({ direction }) => direction.id === storedDirectionId;
  const isInService: Predicate = ({ direction }) => {
    const tripList = getTripList(timetable, direction.id);
    const fromMs = vehicle.timeMs - tripList.maxDurationMs - SCHEDULE_TOLERANCE_MS;
    return getTripsBetween(tripList, fromMs, vehicle.timeMs + SCHEDULE_TOLERANCE_MS).length > 0;
  };

  let remaining = onRouteCandidates;
  for (const predicate of [servesReportedStop, matchesHeading, isStoredDirection, isInService]) {
    if (remaining.some(predicate)) remaining = remaining.filter(predicate);
  }
  return remaining.length === 1 ? remaining[0]?.direction : undefined;
}
