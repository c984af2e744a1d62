import {
  findMinimum,
  findTripIndex,
  getCountdown,
  getCurrentServiceDate,
  getDayTrips,
  getEventDate,
  getTripList,
  MS_PER_MINUTE,
  summarizeTrips,
  type Departure,
  type Direction,
  type Line,
  type ServiceSummary,
  type Timetable,
  type Trip,
} from '@tukki/transit';

type LineService =
  | { kind: 'upcoming' | 'running' | 'continuous'; summary: ServiceSummary }
  | { kind: 'ended'; nextDepartureMs: number | null };

export function getTodayTrips(timetable: Timetable, directionId: string, nowMs: number): Trip[] {
  return getDayTrips(timetable, directionId, getCurrentServiceDate(timetable, directionId, nowMs));
}

/** Keeps an outbound and a return direction in feed order; orders more of them busiest first. */
export function sortDirections(timetable: Timetable, line: Line): Direction[] {
  if (line.directions.length <= 2) return line.directions;
  const countTrips = ({ id }: Direction): number => getTripList(timetable, id).trips.length;
  return [...line.directions].sort((first, second) => countTrips(second) - countTrips(first));
}

function findNextStartMs(timetable: Timetable, directionId: string, fromMs: number): number {
  const tripList = getTripList(timetable, directionId);
  return tripList.trips[findTripIndex(tripList, fromMs)]?.startMs ?? Infinity;
}

/** Describes the line by its first direction that still has a departure today. */
export function getLineService(timetable: Timetable, line: Line, nowMs: number): LineService {
  for (const { id } of sortDirections(timetable, line)) {
    const summary = summarizeTrips(getTodayTrips(timetable, id, nowMs));
    if (!summary || summary.lastDepartureMs < nowMs) continue;

    const { firstDepartureMs, lastDepartureMs, headwayMin } = summary;
    const overnightGapMs = findNextStartMs(timetable, id, lastDepartureMs + 1) - lastDepartureMs;
    const isContinuous = overnightGapMs <= (headwayMin?.max ?? 0) * MS_PER_MINUTE;
    if (isContinuous) return { kind: 'continuous', summary };
    return { kind: nowMs < firstDepartureMs ? 'upcoming' : 'running', summary };
  }
  const startsMs = line.directions.map(({ id }) => findNextStartMs(timetable, id, nowMs));
  return { kind: 'ended', nextDepartureMs: findMinimum(startsMs, (startMs) => startMs) ?? null };
}

/** True when `departure` belongs to a later day's service and is an hour or more away. */
export function isAfterToday({ timeMs, trip }: Departure, nowMs: number): boolean {
  const isLaterService = trip !== null && trip.serviceDate > getEventDate(nowMs);
  return isLaterService && getCountdown(timeMs, nowMs).kind === 'clock';
}
