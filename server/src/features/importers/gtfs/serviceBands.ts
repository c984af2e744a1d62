import { getElement, getOrCreate, groupBy } from '@tukki/transit';

import { type DatesByServiceId, type DayType, listDayTypes } from './calendars';
import type { StopPattern } from './stopPatterns';
import type { Located } from '../importErrors';
import {
  type DepartureSeries,
  listDepartureSeconds,
  type ServiceBand,
} from '../timetable/timetableDraft';

/** Splits departure times into runs of equal spacing. Every departure is in exactly one run. */
function compressDepartures(departuresSeconds: number[]): DepartureSeries[] {
  const runs: DepartureSeries[] = [];
  for (const seconds of departuresSeconds.toSorted((first, second) => first - second)) {
    const run = runs.at(-1);
    const gapSeconds = seconds - (run?.lastDepartureSeconds ?? seconds);
    if (run && gapSeconds > 0 && (run.headwaySeconds === 0 || run.headwaySeconds === gapSeconds)) {
      run.headwaySeconds = gapSeconds;
      run.lastDepartureSeconds = seconds;
    } else {
      runs.push({
        firstDepartureSeconds: seconds,
        lastDepartureSeconds: seconds,
        headwaySeconds: 0,
      });
    }
  }
  return runs;
}

/** Merges the trips that share a stop pattern, their ride times and a date into bands. */
export function createServiceBands(
  patterns: StopPattern[],
  datesByServiceId: DatesByServiceId,
): Located<ServiceBand>[] {
  const dayTypeCache = new Map<string, DayType[]>();
  const tripGroups = patterns.flatMap(({ directionId, trips }) =>
    [...groupBy(trips, (trip) => trip.stopOffsetsSeconds.join()).values()].map((group) => ({
      directionId,
      trips: group,
    })),
  );

  return tripGroups.flatMap(({ directionId, trips }) => {
    const { row, stopOffsetsSeconds } = getElement(trips, 0);
    const tripsByServiceId = groupBy(trips, (trip) => trip.row.service_id);
    const serviceIds = [...tripsByServiceId.keys()].sort();
    const dayTypes = getOrCreate(dayTypeCache, serviceIds.join('\n'), () =>
      listDayTypes(serviceIds, datesByServiceId),
    );
    return dayTypes.flatMap((dayType) => {
      const departuresSeconds = dayType.serviceIds
        .flatMap((serviceId) => tripsByServiceId.get(serviceId) ?? [])
        .flatMap((trip) => trip.departures.flatMap(listDepartureSeconds));
      return compressDepartures(departuresSeconds).map((series) => ({
        ...series,
        location: row.location,
        directionId,
        dates: dayType.dates,
        stopOffsetsSeconds,
      }));
    });
  });
}
