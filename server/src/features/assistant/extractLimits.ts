import {
  convertMinutesToMs,
  indexById,
  MS_PER_SECOND,
  parseServiceTime,
  type ScheduleStop,
  type ServiceDay,
  type TimetableData,
} from '@tukki/transit';

/** A few service days with a tiny headway would otherwise expand to millions of trips. */
const MAX_TRIP_COUNT = 100_000;
const MAX_RIDE_MINUTES = 48 * 60;

function getTripCount({ firstDeparture, lastDeparture, headwayMin }: ServiceDay): number {
  const spanMs =
    (parseServiceTime(lastDeparture) - parseServiceTime(firstDeparture)) * MS_PER_SECOND;
  return 1 + Math.max(0, Math.floor(spanMs / (convertMinutesToMs(headwayMin) || Infinity)));
}

/** Returns why `extract` cannot be searched, or null when it can. */
export function findExtractError({
  lines,
  stops,
  serviceDays,
}: TimetableData<ScheduleStop>): string | null {
  const stopsById = indexById(stops);
  const directions = lines.flatMap((line) => line.directions);
  const directionsById = indexById(directions);
  if (directionsById.size < directions.length) return 'lines holds two directions with the same id';

  const brokenDirection = directions.find(({ stopIds }) =>
    stopIds.some((id) => !stopsById.has(id)),
  );
  if (brokenDirection)
    return `direction "${brokenDirection.id}" has a stop id that is not in stops`;

  const brokenServiceDay = serviceDays.find(
    ({ directionId, stopOffsetsMin }) =>
      directionsById.get(directionId)?.stopIds.length !== stopOffsetsMin.length ||
      stopOffsetsMin.some((offsetMin) => offsetMin > MAX_RIDE_MINUTES),
  );
  if (brokenServiceDay) {
    return `stopOffsetsMin of direction "${brokenServiceDay.directionId}" needs one offset per stop, of at most ${MAX_RIDE_MINUTES}`;
  }

  const tripCount = serviceDays.reduce((count, serviceDay) => count + getTripCount(serviceDay), 0);
  return tripCount > MAX_TRIP_COUNT
    ? `serviceDays holds ${tripCount} trips; the limit is ${MAX_TRIP_COUNT}`
    : null;
}
