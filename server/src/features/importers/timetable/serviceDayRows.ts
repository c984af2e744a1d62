import { formatServiceTime, groupBy, SECONDS_PER_MINUTE } from '@tukki/transit';
import { z } from 'zod';

import { createDateField, SECONDS_PER_DAY, serviceTimeField } from '../csv/dateTimeFields';
import {
  allowAbsent,
  allowEmpty,
  createListField,
  createNumberField,
  idField,
} from '../csv/fields';
import type { InputFile } from '../csv/inputFile';
import { parseCsv } from '../csv/parseCsv';
import type { ErrorCollector, Located } from '../importErrors';
import type { ImportContext } from '../runImport';
import { createDateRangeExpander } from './dateRanges';
import { countDepartures, type ServiceBand } from './timetableDraft';

const MINUTES_PER_DAY = 1440;
const MAX_ROWS_PER_DIRECTION = 5000;

const durationSecondsField = createNumberField(0, MINUTES_PER_DAY).transform((minutes) =>
  Math.round(minutes * SECONDS_PER_MINUTE),
);
export const stopOffsetsField = createListField(durationSecondsField);

function getStartDate({ dates }: ServiceBand): string {
  return dates[0] ?? '';
}

function getEndDate({ dates }: ServiceBand): string {
  return dates.at(-1) ?? '';
}

function startsOnDeparture(later: ServiceBand, earlier: ServiceBand): boolean {
  const elapsedSeconds = later.firstDepartureSeconds - earlier.firstDepartureSeconds;
  return (
    later.firstDepartureSeconds <= earlier.lastDepartureSeconds &&
    elapsedSeconds % (earlier.headwaySeconds || Infinity) === 0 &&
    getStartDate(earlier) <= getEndDate(later) &&
    getStartDate(later) <= getEndDate(earlier)
  );
}

/** True when `later` starts with the last departure of `earlier`, on every date of `earlier`. */
function continuesBand(later: ServiceBand, earlier: ServiceBand): boolean {
  return (
    later.firstDepartureSeconds === earlier.lastDepartureSeconds &&
    countDepartures(earlier) > 1 &&
    getStartDate(later) <= getStartDate(earlier) &&
    getEndDate(later) >= getEndDate(earlier)
  );
}

/**
 * Bands written as 07:00-09:00 and 09:00-17:00 mean one departure at 09:00, which stays with the
 * later band. Any other row that starts on a departure of another would list trips twice.
 */
function resolveOverlaps(directionBands: Located<ServiceBand>[], errors: ErrorCollector): void {
  const bands = directionBands.toSorted(
    (a, b) => a.firstDepartureSeconds - b.firstDepartureSeconds,
  );
  for (const [index, later] of bands.entries()) {
    const overlappedBands = bands.slice(0, index).filter((band) => startsOnDeparture(later, band));
    const conflict = overlappedBands.find((earlier) => !continuesBand(later, earlier));
    if (conflict) {
      const value = formatServiceTime(later.firstDepartureSeconds);
      const reason = `is also a departure of row ${conflict.location.rowNumber} on the same dates`;
      errors.addCellError(later.location, 'first_departure', value, reason);
    } else {
      for (const earlier of overlappedBands) earlier.lastDepartureSeconds -= earlier.headwaySeconds;
    }
  }
}

export function parseServiceDays(file: InputFile, context: ImportContext): Located<ServiceBand>[] {
  const { dateOrder, errors } = context;
  const schema = z.object({
    direction_id: idField,
    start_date: createDateField(dateOrder),
    end_date: createDateField(dateOrder),
    first_departure: serviceTimeField,
    last_departure: serviceTimeField,
    headway_min: allowEmpty(durationSecondsField),
    stop_offsets_min: allowAbsent(stopOffsetsField),
  });
  const expandDateRange = createDateRangeExpander(errors);

  const bands = parseCsv(file, schema, context).rows.map((row) => {
    const { location, first_departure: firstSeconds, headway_min: headwaySeconds = 0 } = row;
    const isOvernight = row.last_departure < firstSeconds;
    const lastSeconds = row.last_departure + (isOvernight ? SECONDS_PER_DAY : 0);
    if (lastSeconds < firstSeconds || lastSeconds >= 2 * SECONDS_PER_DAY) {
      const value = formatServiceTime(row.last_departure);
      errors.addCellError(location, 'last_departure', value, 'is before first_departure');
    }
    if (lastSeconds > firstSeconds && headwaySeconds < SECONDS_PER_MINUTE) {
      const value = String(headwaySeconds / SECONDS_PER_MINUTE);
      errors.addCellError(location, 'headway_min', value, 'is under 1 in a row of several trips');
    }
    return {
      location,
      directionId: row.direction_id,
      dates: expandDateRange(row),
      firstDepartureSeconds: firstSeconds,
      lastDepartureSeconds: lastSeconds,
      headwaySeconds,
      stopOffsetsSeconds: row.stop_offsets_min,
    };
  });
  for (const [directionId, directionBands] of groupBy(bands, (band) => band.directionId)) {
    if (directionBands.length <= MAX_ROWS_PER_DIRECTION) resolveOverlaps(directionBands, errors);
    else
      errors.add(
        `${file.fileName}: direction "${directionId}" has over ${MAX_ROWS_PER_DIRECTION} rows`,
      );
  }
  return bands;
}
