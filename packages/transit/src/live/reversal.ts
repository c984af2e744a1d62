import { getElement } from '../common/arrays';
import { MS_PER_MINUTE } from '../common/time';
import { getAngleDegrees, getDistanceMeters, getHeadingDegrees } from '../geometry/distance';
import { getPointAlongRoute, type RouteGeometry } from '../geometry/route';
import type { PositionReport, VehiclePosition } from '../records';
import { GPS_NOISE_METERS, type RouteProgress } from './routeProgress';

/** Positions that are further apart in time say nothing about the heading. */
const MAX_MOVEMENT_AGE_MS = 2 * MS_PER_MINUTE;
const MIN_REVERSAL_DEGREES = 120;

interface Movement {
  previous: VehiclePosition;
  report: PositionReport;
  /** Where `report` lies on the route. */
  progress: RouteProgress;
  /** True when `progress` was located from the distance of `previous`. */
  isContinuous: boolean;
}

/** True when the bus would start a run past its first stop, other than by wrapping around a loop. */
function startsRunMidRoute(
  route: RouteGeometry,
  { previous, progress, isContinuous }: Movement,
): boolean {
  if (progress.nextStopIndex === 0) return false;
  if (!isContinuous) return true;
  if (previous.offRouteSince) return progress.isRestart || previous.nextStopIndex === 0;
  const backwardMeters = previous.distanceMeters - progress.distanceMeters;
  return progress.isRestart && backwardMeters < getElement(route.stopDistancesMeters, -1) / 2;
}

/**
 * True when the bus drives against `route`, because its tracker changes direction too early or too
 * late, or its position jumps back. Starting a run there would take another bus's trip.
 */
export function isReversing(route: RouteGeometry, movement: Movement): boolean {
  const { previous, report, progress } = movement;
  const elapsedMs = Date.parse(report.timestamp) - Date.parse(previous.timestamp);
  if (elapsedMs > MAX_MOVEMENT_AGE_MS || !startsRunMidRoute(route, movement)) return false;

  const isStationary = getDistanceMeters(previous, report) < GPS_NOISE_METERS;
  if (isStationary) return previous.offRouteSince !== undefined;
  const { headingDegrees } = getPointAlongRoute(route, progress.distanceMeters);
  const angleDegrees = getAngleDegrees(getHeadingDegrees(previous, report), headingDegrees);
  return angleDegrees >= MIN_REVERSAL_DEGREES;
}
