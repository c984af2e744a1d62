import { getElement } from '../common/arrays';
import { MS_PER_SECOND } from '../common/time';
import type { RouteGeometry } from '../geometry/route';

/** The speed on every segment that has no measured travel time. */
const DEFAULT_SPEED_MPS = 5;

/** Measured travel time is shortened by both, since an early bus is a missed bus. */
const EARLY_BIAS_FACTOR = 0.9;
const EARLY_BIAS_SECONDS = 18;

export interface EtaQuery {
  /** The time at which the bus is at `distanceMeters`, or leaves it. */
  startMs: number;
  distanceMeters: number;
  nextStopIndex: number;
  /** The direction's entry of `SegmentTimes`. */
  segmentSeconds: readonly (number | null)[] | undefined;
}

/** Returns the estimated arrival at each stop of `route`; null for the stops already passed. */
export function estimateArrivalsMs(route: RouteGeometry, query: EtaQuery): (number | null)[] {
  const { startMs, distanceMeters, nextStopIndex, segmentSeconds } = query;
  let measuredSeconds = 0;
  let unmeasuredMeters = 0;

  return route.stopDistancesMeters.map((stopMeters, stopIndex) => {
    if (stopIndex > 0 && stopMeters > distanceMeters) {
      const previousStopMeters = getElement(route.stopDistancesMeters, stopIndex - 1);
      const remainingMeters = stopMeters - Math.max(previousStopMeters, distanceMeters);
      const seconds = segmentSeconds?.[stopIndex - 1];
      if (seconds == null) unmeasuredMeters += remainingMeters;
      else measuredSeconds += (seconds * remainingMeters) / (stopMeters - previousStopMeters || 1);
    }
    if (stopIndex < nextStopIndex) return null;

    const biasedSeconds = Math.max(0, measuredSeconds * EARLY_BIAS_FACTOR - EARLY_BIAS_SECONDS);
    const totalSeconds = biasedSeconds + unmeasuredMeters / DEFAULT_SPEED_MPS;
    return startMs + Math.round(totalSeconds) * MS_PER_SECOND;
  });
}
