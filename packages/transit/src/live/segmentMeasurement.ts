import { getElement } from '../common/arrays';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../common/time';
import type { RouteGeometry } from '../geometry/route';
import type { VehiclePosition } from '../records';
import { STOP_RADIUS_METERS } from './routeProgress';

/** A segment's travel time is estimated from this many most recent observations. */
const SEGMENT_SAMPLE_COUNT = 7;

/** A longer gap between two positions discards the segment being timed. */
const MAX_REPORT_GAP_MS = 2 * MS_PER_MINUTE;
/** A bus that advances less than `STOP_RADIUS_METERS` in this time is parked. */
const MAX_STATIONARY_MS = 5 * MS_PER_MINUTE;
const MAX_PLAUSIBLE_SPEED_MPS = 40;

/** The segment that a vehicle is being timed on. Store it with the vehicle, as JSON. */
export interface SegmentTimer {
  segmentIndex: number;
  startMs: number;
  /** The last time and distance at which the bus had advanced by `STOP_RADIUS_METERS`. */
  movedAtMs: number;
  movedAtMeters: number;
}

export interface SegmentObservation {
  directionId: string;
  /** The segment from this stop index to the next. */
  segmentIndex: number;
  seconds: number;
}

export interface SegmentMeasurement {
  timer: SegmentTimer | null;
  observations: SegmentObservation[];
}

/**
 * A segment is timed from the approach to its first stop to the approach to the next, so it
 * includes one dwell. The first is timed from the departure, so it excludes the layover.
 */
function getTimingPointMeters(route: RouteGeometry, stopIndex: number): number {
  const departureMeters = getElement(route.stopDistancesMeters, 0) + STOP_RADIUS_METERS;
  const approachMeters = getElement(route.stopDistancesMeters, stopIndex) - STOP_RADIUS_METERS;
  return Math.max(departureMeters, approachMeters);
}

/** Times the segments completed between two consecutive positions; `route` is that of `previous`. */
export function measureSegments(
  route: RouteGeometry,
  previous: VehiclePosition,
  current: VehiclePosition,
  previousTimer: SegmentTimer | null,
): SegmentMeasurement {
  const previousMs = Date.parse(previous.timestamp);
  const currentMs = Date.parse(current.timestamp);
  const elapsedMs = currentMs - previousMs;
  // A bus that starts a new run has driven the rest of the previous one, if that is plausible.
  const isNewRun =
    current.directionId !== previous.directionId ||
    current.distanceMeters < previous.distanceMeters;
  const currentMeters =
    current.distanceMeters + (isNewRun ? getElement(route.stopDistancesMeters, -1) : 0);
  const advanceMeters = currentMeters - previous.distanceMeters;

  const isUsable =
    !previous.offRouteSince &&
    !current.offRouteSince &&
    elapsedMs <= MAX_REPORT_GAP_MS &&
    advanceMeters <= (MAX_PLAUSIBLE_SPEED_MPS * elapsedMs) / MS_PER_SECOND;
  if (!isUsable) return { timer: null, observations: [] };

  const isParked = previousTimer && previousMs - previousTimer.movedAtMs > MAX_STATIONARY_MS;
  let timer = isParked ? null : previousTimer;
  const observations: SegmentObservation[] = [];
  const lastStopIndex = route.stopDistancesMeters.length - 1;
  for (let stopIndex = 0; stopIndex <= lastStopIndex; stopIndex++) {
    const pointMeters = getTimingPointMeters(route, stopIndex);
    if (pointMeters <= previous.distanceMeters || pointMeters > currentMeters) continue;
    const crossingMs =
      previousMs + (elapsedMs * (pointMeters - previous.distanceMeters)) / advanceMeters;
    if (timer?.segmentIndex === stopIndex - 1) {
      const seconds = Math.round((crossingMs - timer.startMs) / MS_PER_SECOND);
      observations.push({
        directionId: previous.directionId,
        segmentIndex: stopIndex - 1,
        seconds,
      });
    }
    timer = {
      segmentIndex: stopIndex,
      startMs: crossingMs,
      movedAtMs: crossingMs,
      movedAtMeters: pointMeters,
    };
  }

  if (!timer || isNewRun) return { timer: null, observations };
  const hasMoved = currentMeters - timer.movedAtMeters >= STOP_RADIUS_METERS;
  return {
    timer: hasMoved ? { ...timer, movedAtMs: currentMs, movedAtMeters: currentMeters } : timer,
    observations,
  };
}

/** Appends `seconds` to a segment's samples, oldest first, and drops the ones no longer used. */
export function addSegmentSample(samplesSeconds: readonly number[], seconds: number): number[] {
  return [...samplesSeconds, seconds].slice(-SEGMENT_SAMPLE_COUNT);
}

/** Returns the mean of the middle half of `samplesSeconds`, or null when there are none. */
export function estimateSegmentSeconds(samplesSeconds: readonly number[]): number | null {
  if (samplesSeconds.length === 0) return null;
  const trimCount = Math.floor((samplesSeconds.length + 1) / 4);
  const middleSamples = [...samplesSeconds]
    .sort((first, second) => first - second)
    .slice(trimCount, samplesSeconds.length - trimCount);
  return Math.round(middleSamples.reduce((sum, seconds) => sum + seconds) / middleSamples.length);
}
