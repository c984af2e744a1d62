import { formatDateTime, getMinutesUntil, MS_PER_HOUR, MS_PER_MINUTE } from '../common/time';
import type { LiveState } from '../live/liveState';
import {
  createVehicleDeparture,
  getDepartures,
  getTripDeparture,
  isInServiceDay,
  type Departure,
} from '../schedule/departures';
import { canBoard, getTripList, type Schedule, type StopCall } from '../schedule/timetable';
import { findTrip } from '../schedule/trips';

export const MAX_ACTIVE_TRACKINGS = 3;
export const LEAD_MINUTES_OPTIONS = [2, 5, 10] as const;
export const TRACKING_DURATION_AFTER_ALERT_MS = 10 * MS_PER_MINUTE;

/** iOS ends a Live Activity after eight hours; the last hour allows for delays. */
const MAX_TRACKING_HORIZON_MS = 7 * MS_PER_HOUR;

export interface Tracking {
  id: string;
  type: 'bus' | 'line';
  lineId: string;
  directionId: string;
  vehicleId: string | null;
  stopId: string;
  stopIndex: number;
  leadMin: number;
  state: 'active' | 'alerted' | 'ended';
  startedAt: string;
  /** The followed trip's planned time at the tracked stop; null while any trip will do. */
  plannedDepartureAt: string | null;
  alertedAt: string | null;
}

/** `departed` ends a tracking only before its alert; afterwards it runs until `timeout`. */
export type TrackingEndReason = 'timeout' | 'departed' | 'end_of_service' | 'removed';

export interface TrackingEvaluation {
  /** The next state, which the owner stores. It is the same object when nothing changed. */
  tracking: Tracking;
  /** Null when the timetable no longer has the tracked stop. */
  call: StopCall | null;
  /** The followed passage; null once the bus has left, or when there is none. */
  departure: Departure | null;
  /** True on the one evaluation that moves the state from `active` to `alerted`. */
  shouldAlert: boolean;
  /** Set on the one evaluation that moves the state to `ended`. */
  endReason: TrackingEndReason | null;
}

export interface TrackingContext {
  nowMs: number;
  live?: LiveState;
}

export function canTrackDeparture(departure: Departure, nowMs: number): boolean {
  return departure.timeMs - nowMs <= MAX_TRACKING_HORIZON_MS;
}

/** Returns the departure that a line tracking would follow; null after the end of service. */
export function findNextTrackableDeparture(
  schedule: Schedule,
  call: StopCall,
  context: TrackingContext,
): Departure | null {
  const { nowMs } = context;
  const [departure] = getDepartures(schedule, call, { ...context, fromMs: nowMs, limit: 1 });
  return departure && canTrackDeparture(departure, nowMs) && isInServiceDay(departure, nowMs)
    ? departure
    : null;
}

/** Finds the tracked stop. An import may have moved it to another index of the direction. */
function findTrackedCall(schedule: Schedule, tracking: Tracking): StopCall | null {
  const calls = (schedule.callsByStopId.get(tracking.stopId) ?? []).filter(
    (call) =>
      call.line.id === tracking.lineId &&
      call.direction.id === tracking.directionId &&
      canBoard(call),
  );
  return calls.find(({ stopIndex }) => stopIndex === tracking.stopIndex) ?? calls[0] ?? null;
}

/** Returns the passage that `tracking` follows, or the reason why there is none. */
function findFollowedDeparture(
  schedule: Schedule,
  tracking: Tracking,
  call: StopCall,
  context: TrackingContext,
): Departure | Exclude<TrackingEndReason, 'timeout'> {
  if (tracking.plannedDepartureAt) {
    const tripList = getTripList(schedule, call.direction.id);
    const trip = findTrip(tripList, call.stopIndex, Date.parse(tracking.plannedDepartureAt));
    return trip ? (getTripDeparture(schedule, call, trip, context) ?? 'departed') : 'removed';
  }
  const estimate = context.live
    ?.getDirectionState(call.direction)
    .estimates.find(({ vehicle }) => vehicle.vehicleId === tracking.vehicleId);
  if (estimate && (estimate.trip || estimate.isLive)) {
    return createVehicleDeparture(schedule, call, estimate, context.nowMs) ?? 'departed';
  }
  if (tracking.state === 'alerted') return 'departed';
  return findNextTrackableDeparture(schedule, call, context) ?? 'end_of_service';
}

/** Makes `tracking` follow the trip of `departure`, or its bus when it has no trip. */
function bindToDeparture(tracking: Tracking, departure: Departure): Tracking {
  if (tracking.plannedDepartureAt) return tracking;
  if (departure.plannedTimeMs !== null) {
    return { ...tracking, plannedDepartureAt: formatDateTime(departure.plannedTimeMs) };
  }
  const vehicleId = departure.vehicle?.vehicleId ?? null;
  return vehicleId === tracking.vehicleId ? tracking : { ...tracking, vehicleId };
}

/** Returns the state of `tracking` once the alert for `departure` has fired at `alertedAtMs`. */
export function markAlerted(
  tracking: Tracking,
  departure: Departure,
  alertedAtMs: number,
): Tracking {
  return {
    ...bindToDeparture(tracking, departure),
    state: 'alerted',
    alertedAt: formatDateTime(alertedAtMs),
  };
}

/** Advances `tracking` to `context.nowMs`. The app and the server both run this state machine. */
export function evaluateTracking(
  schedule: Schedule,
  tracking: Tracking,
  context: TrackingContext,
): TrackingEvaluation {
  const { nowMs } = context;
  const call = findTrackedCall(schedule, tracking);
  const followed = call ? findFollowedDeparture(schedule, tracking, call, context) : 'removed';
  const departure = typeof followed === 'string' ? null : followed;
  const unchanged = { tracking, call, departure, shouldAlert: false, endReason: null };
  const endTracking = (endReason: TrackingEndReason): TrackingEvaluation => ({
    ...unchanged,
    tracking: { ...tracking, state: 'ended' },
    endReason,
  });

  if (tracking.state === 'ended') return unchanged;
  if (followed === 'removed') return endTracking(followed);
  if (tracking.state === 'alerted') {
    const elapsedMs = nowMs - Date.parse(tracking.alertedAt ?? tracking.startedAt);
    return elapsedMs >= TRACKING_DURATION_AFTER_ALERT_MS ? endTracking('timeout') : unchanged;
  }
  if (typeof followed === 'string') return endTracking(followed);

  if (getMinutesUntil(followed.timeMs, nowMs) <= tracking.leadMin) {
    return { ...unchanged, tracking: markAlerted(tracking, followed, nowMs), shouldAlert: true };
  }
  const isTrackedBus =
    tracking.type === 'bus' && followed.vehicle?.vehicleId === tracking.vehicleId;
  return isTrackedBus ? { ...unchanged, tracking: bindToDeparture(tracking, followed) } : unchanged;
}
