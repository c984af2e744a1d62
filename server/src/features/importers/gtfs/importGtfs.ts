import { getElement, indexById, MS_PER_DAY } from '@tukki/transit';

import { getServiceDates } from './calendars';
import { type GtfsFeed, readGtfsFeed } from './gtfsFeed';
import { createServiceBands } from './serviceBands';
import { createDirections, groupStopPatterns } from './stopPatterns';
import { createStops, readVenueLinks } from './stops';
import { getTrips } from './trips';
import type { ErrorCollector, Located } from '../importErrors';
import type { ImportContext } from '../runImport';
import { formatIdList } from '../tableWriter';
import { publishTimetable } from '../timetable/publishTimetable';
import type { LineDraft } from '../timetable/timetableDraft';

/** For routes without route_color, whose GTFS default of white is invisible on the map. */
const DEFAULT_COLOURS = ['#0E6B5A', '#C8402B', '#1D5FC2', '#7A3EB1', '#B02E6B', '#8A4B1F'];
const WEEKS_PER_YEAR = 52;

export interface GtfsOptions {
  assumeEventTimeZone?: boolean;
  /** Route ids separated by commas or vertical bars, or `all`. */
  geolocatedLineIds?: string;
  venuesFile?: string;
}

function isUtcAllYear(timeZone: string, nowMs: number): boolean {
  const formatWeeklyTimes = (zone: string): string => {
    const formatter = new Intl.DateTimeFormat('en', { timeZone: zone, timeStyle: 'short' });
    return Array.from({ length: WEEKS_PER_YEAR }, (_, weekIndex) =>
      formatter.format(nowMs + weekIndex * 7 * MS_PER_DAY),
    ).join();
  };
  try {
    return formatWeeklyTimes(timeZone) === formatWeeklyTimes('UTC');
  } catch {
    // Intl throws on a name that is not a time zone.
    return false;
  }
}

function checkTimeZones(feed: GtfsFeed, { errors, nowMs }: ImportContext): void {
  for (const { location, agency_timezone: timeZone } of feed.agency) {
    if (isUtcAllYear(timeZone, nowMs)) continue;
    const reason =
      'is not UTC+0 all year, as Africa/Dakar is. ' +
      'If its times are meant as event time, pass --assume-event-time-zone.';
    errors.addCellError(location, 'agency_timezone', timeZone, reason);
  }
}

function createLines(
  feed: GtfsFeed,
  { geolocatedLineIds = '' }: GtfsOptions,
  errors: ErrorCollector,
): Located<LineDraft>[] {
  const routeIds = feed.routes.map((row) => row.route_id);
  const geolocatedIds =
    geolocatedLineIds === 'all' ? routeIds : geolocatedLineIds.split(/\s*[,|]\s*/).filter(Boolean);
  for (const id of geolocatedIds.filter((id) => !routeIds.includes(id))) {
    errors.add(`--geolocated-line-ids: "${id}" is not a route_id in routes.txt`);
  }
  const lastSortOrder = Number.MAX_SAFE_INTEGER;
  return feed.routes
    .toSorted(
      (a, b) => (a.route_sort_order ?? lastSortOrder) - (b.route_sort_order ?? lastSortOrder),
    )
    .map((row, index) => ({
      location: row.location,
      id: row.route_id,
      name: row.route_long_name ?? row.route_short_name ?? row.route_id,
      shortName: row.route_short_name ?? row.route_id,
      colour: row.route_color ?? getElement(DEFAULT_COLOURS, index % DEFAULT_COLOURS.length),
      isGeolocated: geolocatedIds.includes(row.route_id),
    }));
}

function describeOmissions(idsByLabel: Record<string, string[]>): string[] {
  return Object.entries(idsByLabel)
    .filter(([, ids]) => ids.length > 0)
    .map(([label, ids]) => `Left out, ${label}: ${ids.length} (${formatIdList(ids)})`);
}

export async function importGtfs(
  path: string,
  context: ImportContext,
  options: GtfsOptions = {},
): Promise<string[]> {
  const { errors, reportProgress } = context;
  const feed = await readGtfsFeed(path, context);
  if (!options.assumeEventTimeZone) checkTimeZones(feed, context);
  const lines = createLines(feed, options, errors);
  const datesByServiceId = getServiceDates(feed, errors);
  const venueLinks = await readVenueLinks(options.venuesFile, feed, context);
  const stops = createStops(feed, venueLinks, errors);
  const stopsById = indexById(stops);
  const trips = getTrips(feed, stopsById, errors).filter(
    ({ row }) => datesByServiceId.get(row.service_id)?.size,
  );
  errors.throwIfAny();

  reportProgress(`Grouping ${trips.length} trips`);
  const patterns = groupStopPatterns(trips, datesByServiceId);
  const { directions, unusableShapeIds } = createDirections(patterns, feed, stopsById);
  const servedLineIds = new Set(directions.map(({ lineId }) => lineId));
  const summary = await publishTimetable(
    {
      venues: venueLinks.venues,
      stops,
      lines: lines.filter(({ id }) => servedLineIds.has(id)),
      directions,
      serviceBands: createServiceBands(patterns, datesByServiceId),
      gtfsTrips: patterns.flatMap(({ directionId, trips: patternTrips }) =>
        patternTrips.map(({ row }) => ({
          trip_id: row.trip_id,
          direction_id: directionId,
          gtfs_direction_id: row.direction_id ?? null,
        })),
      ),
      invalidRowIds: new Set(),
    },
    context,
  );

  const importedTripRows = new Set(trips.map(({ row }) => row));
  return [
    `Trips: ${trips.length} of ${feed.trips.length} imported`,
    ...summary,
    `Geolocated lines: ${formatIdList(lines.filter((line) => line.isGeolocated).map(({ id }) => id)) || 'none'}`,
    ...describeOmissions({
      'trips that run on no date or have under two stops': feed.trips
        .filter((row) => !importedTripRows.has(row))
        .map((row) => row.trip_id),
      'routes without trips': lines.map(({ id }) => id).filter((id) => !servedLineIds.has(id)),
      'stations and unserved stops': feed.stops
        .map((row) => row.stop_id)
        .filter((id) => !stopsById.has(id)),
      'shapes that are missing or do not pass their stops': unusableShapeIds,
    }),
  ];
}
