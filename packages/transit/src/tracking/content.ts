import { getTextColour } from '../common/colour';
import { getLocalizedName } from '../common/text';
import { formatClockTime, getCountdown, getMinutesUntil, MS_PER_MINUTE } from '../common/time';
import type { Locale } from '../records';
import { TRACKING_MESSAGES } from './messages';
import type { Tracking, TrackingEvaluation } from './stateMachine';
import type { Departure } from '../schedule/departures';
import { getCallStopId, getStop, type Schedule, type StopCall } from '../schedule/timetable';

/** The name under which the iOS layout is registered, and which APNs payloads address. */
export const LIVE_ACTIVITY_NAME = 'ShuttleTracking';

/**
 * The live activity falls back to the scheduled time after this long without live data. Pass it as
 * `maxAgeMs` of the `LiveState` from which its content is evaluated.
 */
export const LIVE_ACTIVITY_MAX_AGE_MS = 3 * MS_PER_MINUTE;

export const ANDROID_CHANNEL_IDS = { alerts: 'alerts', tracking: 'tracking' } as const;

/** The progress bar covers at least this much time before the arrival. */
const MIN_PROGRESS_SPAN_MS = 15 * MS_PER_MINUTE;

const FINAL_CONTENT_DURATION_MS = 5 * MS_PER_MINUTE;

/** What the Live Activity layout takes. Text is localised, since the layout cannot translate. */
export interface LiveActivityProps {
  trackingId: string;
  lineShortName: string;
  lineColour: string;
  lineTextColour: string;
  headsignLabel: string;
  stopName: string;
  /** A number of minutes, a clock time, "Arriving" or "Departed". */
  countdownValue: string;
  /** Empty unless `countdownValue` is a number of minutes. */
  countdownUnit: string;
  sourceLabel: string;
  isLive: boolean;
  /** From 0 to 1; null hides the progress bar. */
  progress: number | null;
  /** Replace the countdown and `sourceLabel` once the content is stale. */
  staleValue: string;
  staleLabel: string;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface LiveActivityContent {
  props: LiveActivityProps;
  staleAtMs: number;
  /** Android's ongoing notification. It cannot change by itself, so it states a clock time. */
  ongoingText: NotificationText;
}

export interface FinalContent {
  content: LiveActivityContent;
  dismissAtMs: number;
}

export interface ContentContext {
  schedule: Schedule;
  locale: Locale;
  nowMs: number;
}

/** Android's ongoing notification needs an identifier apart from the alert's, the tracking id. */
export function getOngoingNotificationId(trackingId: string): string {
  return `${trackingId}:ongoing`;
}

function getStopName(call: StopCall, { schedule, locale }: ContentContext): string {
  return getLocalizedName(getStop(schedule, getCallStopId(call)), locale);
}

/** Returns how far the wait has advanced, from 0 to 1. */
export function getTrackingProgress(
  tracking: Tracking,
  departure: Departure,
  nowMs: number,
): number {
  const spanMs = Math.max(MIN_PROGRESS_SPAN_MS, departure.timeMs - Date.parse(tracking.startedAt));
  return Math.min(1, Math.max(0, 1 - (departure.timeMs - nowMs) / spanMs));
}

export function getAlertText(departure: Departure, context: ContentContext): NotificationText {
  const messages = TRACKING_MESSAGES[context.locale];
  const minutes = getMinutesUntil(departure.timeMs, context.nowMs);
  return {
    title: messages.formatAlertTitle(departure.line.shortName, minutes),
    body: messages.formatAlertBody(
      getStopName(departure, context),
      formatClockTime(departure.timeMs),
      departure.source === 'live',
    ),
  };
}

/** Returns the notification for a tracking that ends with reason `removed`. */
export function getRemovedText(locale: Locale): NotificationText {
  const { removedTitle, removedBody } = TRACKING_MESSAGES[locale];
  return { title: removedTitle, body: removedBody };
}

/** Returns null when the tracked stop has left the timetable. */
export function getLiveActivityContent(
  { tracking, call, departure, endReason }: TrackingEvaluation,
  context: ContentContext,
): LiveActivityContent | null {
  if (!call) return null;
  const { locale, nowMs } = context;
  const messages = TRACKING_MESSAGES[locale];
  const { line, direction } = call;
  const stopName = getStopName(call, context);
  const headsignLabel = messages.formatHeadsign(direction.headsign);
  const title = `${line.shortName} · ${headsignLabel}`;
  const identity = {
    trackingId: tracking.id,
    lineShortName: line.shortName,
    lineColour: line.colour,
    lineTextColour: getTextColour(line.colour),
    headsignLabel,
    stopName,
  };

  if (!departure) {
    const hasNoBus = endReason === 'removed' || endReason === 'end_of_service';
    const status = hasNoBus ? messages.ended : messages.departed;
    return {
      props: {
        ...identity,
        countdownValue: status,
        countdownUnit: '',
        sourceLabel: '',
        isLive: false,
        progress: null,
        staleValue: status,
        staleLabel: '',
      },
      staleAtMs: nowMs + LIVE_ACTIVITY_MAX_AGE_MS,
      ongoingText: { title, body: `${status} · ${stopName}` },
    };
  }

  const liveVehicle = departure.source === 'live' ? departure.vehicle : null;
  const clockTime = formatClockTime(departure.timeMs);
  const sourceLabel = liveVehicle ? messages.live : messages.scheduled;
  // No update follows the last content, so a countdown would freeze.
  const isCountingDown = liveVehicle !== null && tracking.state !== 'ended';
  const countdown = isCountingDown ? getCountdown(departure.timeMs, nowMs) : null;
  const minutes = countdown?.kind === 'minutes' ? String(countdown.minutes) : null;
  const { plannedTimeMs } = departure;
  const staleTimeMs =
    plannedTimeMs !== null && plannedTimeMs >= nowMs ? plannedTimeMs : departure.timeMs;
  return {
    props: {
      ...identity,
      countdownValue: minutes ?? (countdown?.kind === 'now' ? messages.arriving : clockTime),
      countdownUnit: minutes === null ? '' : messages.minuteUnit,
      sourceLabel,
      isLive: liveVehicle !== null,
      progress: isCountingDown ? getTrackingProgress(tracking, departure, nowMs) : null,
      staleValue: formatClockTime(staleTimeMs),
      staleLabel: messages.scheduled,
    },
    staleAtMs: (liveVehicle ? Date.parse(liveVehicle.timestamp) : nowMs) + LIVE_ACTIVITY_MAX_AGE_MS,
    ongoingText: {
      title,
      body: `${messages.formatStopTime(stopName, clockTime)} · ${sourceLabel}`,
    },
  };
}

/**
 * Returns what stays on screen after a tracking ends: the time of a bus that is still expected, or
 * the reason why no alert came. Returns null when the live activity is removed at once.
 */
export function getFinalContent(
  evaluation: TrackingEvaluation,
  context: ContentContext,
): FinalContent | null {
  const { departure, endReason } = evaluation;
  if (!endReason || endReason === 'removed' || (endReason === 'timeout' && !departure)) return null;
  const content = getLiveActivityContent(evaluation, context);
  const dismissAtMs = (departure?.timeMs ?? context.nowMs) + FINAL_CONTENT_DURATION_MS;
  return content && { content, dismissAtMs };
}
