import {
  formatClockTime,
  getEventDate,
  getEventTimeMs,
  getTripList,
  getTripsBetween,
  createTimetable,
  getPlannedTimeMs,
  groupBy,
  type Line,
  LIVE_POSITION_MAX_AGE_MS,
  MS_PER_HOUR,
  type Timetable,
} from '@tukki/transit';

import type { ImportContext } from './runImport';
import { describeCoverage, selectServiceDates } from './timetable/serviceCoverage';
import { selectFeed } from '../feed/queries';

const AIRPORT_REMINDER_HOURS = 48;

type StatusContext = Pick<ImportContext, 'database' | 'nowMs'>;

function countRunningTrips(timetable: Timetable, line: Line, nowMs: number): number {
  return line.directions
    .map(({ id }) => getTripList(timetable, id))
    .flatMap((tripList) => getTripsBetween(tripList, nowMs - tripList.maxDurationMs, nowMs))
    .filter((trip) => getPlannedTimeMs(trip, -1) > nowMs).length;
}

/** Lists the geolocated lines that have fewer reporting buses than trips planned to be under way. */
async function describeTrackers({ database, nowMs }: StatusContext): Promise<string[]> {
  const timetable = createTimetable(await selectFeed(database, nowMs));
  const vehicles = await database
    .selectFrom('vehicles')
    .select(['line_id', 'reported_at'])
    .execute();
  const vehiclesByLineId = groupBy(vehicles, (vehicle) => vehicle.line_id);
  const geolocatedLines = timetable.lines.filter(({ isGeolocated }) => isGeolocated);

  const silentLines = geolocatedLines.flatMap((line) => {
    const reportTimesMs = (vehiclesByLineId.get(line.id) ?? []).map((vehicle) =>
      vehicle.reported_at.getTime(),
    );
    const liveCount = reportTimesMs.filter(
      (timeMs) => nowMs - timeMs < LIVE_POSITION_MAX_AGE_MS,
    ).length;
    const tripCount = countRunningTrips(timetable, line, nowMs);
    if (liveCount >= tripCount) return [];
    const lastMs = Math.max(...reportTimesMs);
    const lastReport =
      reportTimesMs.length > 0 ? `${getEventDate(lastMs)} ${formatClockTime(lastMs)}` : 'none';
    return `  ${line.id}: ${liveCount} reporting for ${tripCount} trip(s) under way; last position: ${lastReport}`;
  });
  return [
    `Lines: ${timetable.lines.length}, of which ${geolocatedLines.length} geolocated`,
    `Lines with silent trackers: ${silentLines.length}`,
    ...silentLines,
  ];
}

async function describeRiders({ database, nowMs }: StatusContext): Promise<string[]> {
  const { accreditationCount } = await database
    .selectFrom('accreditations')
    .select(({ fn }) => fn.countAll().as('accreditationCount'))
    .executeTakeFirstOrThrow();
  const trips = await database
    .selectFrom('airport_trips')
    .select(['date', 'time'])
    .where('confirmed_at', 'is', null)
    .execute();
  const hoursUntilTrips = trips
    .map(({ date, time }) => (getEventTimeMs(date, time) - nowMs) / MS_PER_HOUR)
    .filter((hours) => hours >= 0);
  const imminentCount = hoursUntilTrips.filter((hours) => hours < AIRPORT_REMINDER_HOURS).length;
  return [
    `Accreditations: ${accreditationCount}`,
    `Unconfirmed airport trips: ${hoursUntilTrips.length} to come, ` +
      `${imminentCount} within ${AIRPORT_REMINDER_HOURS} h`,
  ];
}

export async function getStatus(context: StatusContext): Promise<string[]> {
  return [
    ...describeCoverage(await selectServiceDates(context.database), getEventDate(context.nowMs)),
    ...(await describeTrackers(context)),
    ...(await describeRiders(context)),
  ];
}
