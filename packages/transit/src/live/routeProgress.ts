import { findMinimum, findPartitionIndex, getElement } from '../common/arrays';
import { getDistanceMeters } from '../geometry/distance';
import { projectOntoEdges, type RouteGeometry } from '../geometry/route';
import type { Coordinates } from '../records';

/** Within this distance along the route, a bus is at a stop. */
export const STOP_RADIUS_METERS = 50;
export const GPS_NOISE_METERS = 30;

const LAYOVER_RADIUS_METERS = 150;
const MAX_SHAPE_OFFSET_METERS = 150;
const MIN_STRAIGHT_ROUTE_TOLERANCE_METERS = 500;
const MAX_SPEED_MPS = 35;

/** Costs are in meters of offset from the route. */
const COST_PER_METER_ADVANCED = 0.1;
const TIE_BREAK_COST_PER_METER = 0.001;
const STOP_HINT_MISMATCH_COST = 100;
/** Bounds the cost of a jump, so that a bus located on the wrong leg recovers. */
const MAX_JUMP_COST = 300;

export interface ProgressQuery {
  position: Coordinates;
  previous: { distanceMeters: number; elapsedSeconds: number } | null;
  /** Indexes of the stop that the tracker reports as next; empty when it reports none. */
  hintedStopIndexes: readonly number[];
}

export interface RouteProgress {
  distanceMeters: number;
  nextStopIndex: number;
  /** True when the bus has started the route again since the previous position. */
  isRestart: boolean;
}

function getMaxOffsetMeters({ hasShape, stopDistancesMeters }: RouteGeometry): number {
  if (hasShape) return MAX_SHAPE_OFFSET_METERS;
  // The road between two stops strays from the straight segment in proportion to its length.
  const halfLengths = stopDistancesMeters.map(
    (distance, index) => (distance - (stopDistancesMeters[index - 1] ?? distance)) / 2,
  );
  return Math.max(MIN_STRAIGHT_ROUTE_TOLERANCE_METERS, ...halfLengths);
}

/** A loop is complete at its last stop, or at the second position in a row in its layover area. */
function hasCompletedLoop(
  { points, stopDistancesMeters }: RouteGeometry,
  distanceMeters: number,
  previousDistanceMeters: number,
): boolean {
  const endMeters = getElement(stopDistancesMeters, -1);
  const isAtEnd =
    endMeters - distanceMeters <= STOP_RADIUS_METERS ||
    endMeters - previousDistanceMeters <= LAYOVER_RADIUS_METERS;
  return (
    isAtEnd &&
    endMeters > 2 * LAYOVER_RADIUS_METERS &&
    getDistanceMeters(getElement(points, 0), getElement(points, -1)) <= LAYOVER_RADIUS_METERS
  );
}

function getNextStopIndex({ stopDistancesMeters }: RouteGeometry, distanceMeters: number): number {
  const index = findPartitionIndex(
    stopDistancesMeters,
    (stopDistance) => stopDistance + STOP_RADIUS_METERS >= distanceMeters,
  );
  return Math.min(index, stopDistancesMeters.length - 1);
}

/** True near enough to the first stop for a parking bay or a GPS error to explain the distance. */
export function isInLayoverArea(route: RouteGeometry, distanceMeters: number): boolean {
  return (
    distanceMeters - getElement(route.stopDistancesMeters, 0) <= LAYOVER_RADIUS_METERS &&
    getNextStopIndex(route, distanceMeters) <= 1
  );
}

function getAdvanceCost(advanceMeters: number, elapsedSeconds: number): number {
  const excessMeters = Math.max(0, advanceMeters - MAX_SPEED_MPS * elapsedSeconds);
  const cost = Math.min(MAX_JUMP_COST, COST_PER_METER_ADVANCED * advanceMeters + excessMeters);
  return cost + TIE_BREAK_COST_PER_METER * advanceMeters;
}

/** Rates the move to `distanceMeters`: forwards, backwards as noise, or a new start of the route. */
function rateMove(
  route: RouteGeometry,
  previous: ProgressQuery['previous'],
  distanceMeters: number,
): { distanceMeters: number; isRestart: boolean; cost: number } {
  if (!previous) {
    return { distanceMeters, isRestart: false, cost: TIE_BREAK_COST_PER_METER * distanceMeters };
  }
  const advanceMeters = distanceMeters - previous.distanceMeters;
  if (advanceMeters >= 0) {
    const cost = getAdvanceCost(advanceMeters, previous.elapsedSeconds);
    return { distanceMeters, isRestart: false, cost };
  }
  const noiseCost = Math.max(0, -advanceMeters - GPS_NOISE_METERS);
  const lengthMeters = getElement(route.pointDistancesMeters, -1);
  const restartCost = getAdvanceCost(lengthMeters + advanceMeters, previous.elapsedSeconds);
  if (noiseCost > restartCost) return { distanceMeters, isRestart: true, cost: restartCost };

  // Noise moves no bus backwards, except one that is found at its first stop again.
  const hasReturned =
    getNextStopIndex(route, distanceMeters) === 0 &&
    getNextStopIndex(route, previous.distanceMeters) > 0;
  return {
    distanceMeters: hasReturned ? distanceMeters : previous.distanceMeters,
    isRestart: false,
    cost: noiseCost,
  };
}

/** Locates a bus along `route`, preferring continuity with `previous`; null when it is off it. */
export function locateProgress(route: RouteGeometry, query: ProgressQuery): RouteProgress | null {
  const { position, previous, hintedStopIndexes } = query;
  const maxOffsetMeters = getMaxOffsetMeters(route);
  const candidates = projectOntoEdges(route, position)
    .filter(({ offsetMeters }) => offsetMeters <= maxOffsetMeters)
    .map(({ distanceMeters, offsetMeters }) => {
      const move = rateMove(route, previous, distanceMeters);
      const nextStopIndex = getNextStopIndex(route, move.distanceMeters);
      // At a stop, a tracker may name that stop or the one after it.
      const laterStopIndex = getNextStopIndex(route, move.distanceMeters + 2 * STOP_RADIUS_METERS);
      const isHinted = hintedStopIndexes.some(
        (index) => index >= nextStopIndex && index <= laterStopIndex,
      );
      const cost = offsetMeters + move.cost + (isHinted ? 0 : STOP_HINT_MISMATCH_COST);
      return { ...move, nextStopIndex, cost };
    });
  const best = findMinimum(candidates, ({ cost }) => cost);
  if (!best) return null;

  const { distanceMeters, nextStopIndex, isRestart } = best;
  if (!isRestart && hasCompletedLoop(route, distanceMeters, previous?.distanceMeters ?? 0)) {
    return { distanceMeters: 0, nextStopIndex: 0, isRestart: previous !== null };
  }
  // A tracker names the second stop while the bus still waits at the first.
  if (nextStopIndex === 0) return { distanceMeters, nextStopIndex, isRestart };
  const hintedIndex = findMinimum(hintedStopIndexes, (index) => Math.abs(index - nextStopIndex));
  // A hint further ahead is a tracker's error, and would hide the bus from the stops in between.
  const isHintAhead = hintedIndex === nextStopIndex + 1;
  return { distanceMeters, nextStopIndex: isHintAhead ? hintedIndex : nextStopIndex, isRestart };
}
