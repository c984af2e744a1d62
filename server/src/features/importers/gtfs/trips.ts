import {
  type Coordinates,
  formatServiceTime,
  getDistanceMeters,
  getElement,
  groupBy,
} from '@tukki/transit';

import type { GtfsFeed, GtfsRow } from './gtfsFeed';
import type { ErrorCollector } from '../importErrors';
import { countDepartures, type DepartureSeries } from '../timetable/timetableDraft';

const SERVICE_TYPE_NONE = 1;
const MAX_DEPARTURE_COUNT = 1_000_000;

type StopTime = GtfsRow<'stop_times'>;

export interface GtfsTrip {
  row: GtfsRow<'trips'>;
  stopIds: string[];
  noPickupStopIndexes: number[];
  noDropOffStopIndexes: number[];
  stopOffsetsSeconds: number[];
  /** The trip's one departure, or one series for each of its frequencies. */
  departures: DepartureSeries[];
}

/** Returns each stop's departure time and the last stop's arrival time; undefined where blank. */
function getListedTimes(stopTimes: StopTime[], errors: ErrorCollector): (number | undefined)[] {
  let previousSeconds = 0;
  return stopTimes.map(({ location, arrival_time, departure_time }, index) => {
    const isLast = index === stopTimes.length - 1;
    const column = isLast ? 'arrival_time' : 'departure_time';
    const seconds = isLast ? (arrival_time ?? departure_time) : (departure_time ?? arrival_time);
    if (seconds === undefined && (index === 0 || isLast)) {
      errors.addCellError(location, column, '', 'is empty at the first or last stop of its trip');
    }
    if (seconds !== undefined && seconds < previousSeconds) {
      const reason = 'is before the previous stop; write a time after midnight as 24:00 or later';
      errors.addCellError(location, column, formatServiceTime(seconds), reason);
    }
    previousSeconds = seconds ?? previousSeconds;
    return seconds;
  });
}

/** Fills blank times in proportion to the straight distances between `stops`. */
function interpolateTimes(times: (number | undefined)[], stops: Coordinates[]): number[] {
  const measureMeters = (fromIndex: number, toIndex: number): number =>
    stops
      .slice(fromIndex, toIndex + 1)
      .reduce(
        (sum, stop, index, path) => sum + getDistanceMeters(path[index - 1] ?? stop, stop),
        0,
      );

  return times.map((seconds, index) => {
    if (seconds !== undefined) return seconds;
    const fromIndex = times.findLastIndex((time, other) => other < index && time !== undefined);
    const toIndex = times.findIndex((time, other) => other > index && time !== undefined);
    const [fromSeconds, toSeconds] = [times[fromIndex], times[toIndex]];
    // A blank first or last time is already reported.
    if (fromSeconds === undefined || toSeconds === undefined) return 0;
    const fraction = measureMeters(fromIndex, index) / (measureMeters(fromIndex, toIndex) || 1);
    return Math.round(fromSeconds + fraction * (toSeconds - fromSeconds));
  });
}

function convertFrequency(row: GtfsRow<'frequencies'>, errors: ErrorCollector): DepartureSeries {
  if (row.end_time <= row.start_time) {
    const value = formatServiceTime(row.end_time);
    errors.addCellError(row.location, 'end_time', value, 'is not after start_time');
  }
  return {
    firstDepartureSeconds: row.start_time,
    // end_time is exclusive.
    lastDepartureSeconds: row.end_time - 1,
    headwaySeconds: row.headway_secs,
  };
}

function checkDepartureCount(trips: GtfsTrip[], errors: ErrorCollector): void {
  const departureCount = trips
    .flatMap(({ departures }) => departures)
    .reduce((sum, series) => sum + countDepartures(series), 0);
  if (departureCount <= MAX_DEPARTURE_COUNT) return;
  errors.add(`The feed has ${departureCount} departures, over the limit of ${MAX_DEPARTURE_COUNT}`);
}

/** Returns the trips that have at least two stop times. */
export function getTrips(
  feed: GtfsFeed,
  stopsById: Map<string, Coordinates>,
  errors: ErrorCollector,
): GtfsTrip[] {
  const stopTimesByTripId = groupBy(feed.stop_times, (row) => row.trip_id);
  const frequenciesByTripId = groupBy(feed.frequencies, (row) => row.trip_id);

  const trips = feed.trips.flatMap((row): GtfsTrip[] => {
    const stopTimes = stopTimesByTripId.get(row.trip_id) ?? [];
    if (stopTimes.length < 2) return [];
    stopTimes.sort((first, second) => first.stop_sequence - second.stop_sequence);
    errors.checkUnique(stopTimes, 'stop_sequence', (stopTime) => String(stopTime.stop_sequence));

    const stopIds = stopTimes.map((stopTime) => stopTime.stop_id);
    const stops = stopIds.flatMap((stopId) => stopsById.get(stopId) ?? []);
    const times = interpolateTimes(getListedTimes(stopTimes, errors), stops);
    const startSeconds = getElement(times, 0);
    // No trip picks up at its last stop or drops off at its first, whatever those rows say.
    const listRestrictedIndexes = (
      column: 'pickup_type' | 'drop_off_type',
      endIndex: number,
    ): number[] =>
      stopTimes.flatMap((stopTime, index) =>
        stopTime[column] === SERVICE_TYPE_NONE && index !== endIndex ? index : [],
      );
    const frequencies = frequenciesByTripId.get(row.trip_id);
    return [
      {
        row,
        stopIds,
        noPickupStopIndexes: listRestrictedIndexes('pickup_type', stopIds.length - 1),
        noDropOffStopIndexes: listRestrictedIndexes('drop_off_type', 0),
        stopOffsetsSeconds: times.map((seconds) => seconds - startSeconds),
        departures: frequencies?.map((frequency) => convertFrequency(frequency, errors)) ?? [
          {
            firstDepartureSeconds: startSeconds,
            lastDepartureSeconds: startSeconds,
            headwaySeconds: 0,
          },
        ],
      },
    ];
  });
  checkDepartureCount(trips, errors);
  return trips;
}
