import { formatServiceTime, getOrCreate, SECONDS_PER_MINUTE } from '@tukki/transit';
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

function hasDeparture(band: ServiceBand, seconds: number): boolean {
  const elapsedSeconds = seconds - band.firstDepartureSeconds;
  const isInRange = elapsedSeconds >= 0 && seconds <= band.lastDepartureSeconds;
  return isInRange && elapsedSeconds % (band.headwaySeconds || Infinity) === 0;
}

/**
 * Bands written as 07:00-09:00 and 09:00-17:00 mean one departure at 09:00, which stays with the
 * later band. Any other row that starts on a departure of another would list trips twice.
 */
function resolveOverlap(
  earlier: Located<ServiceBand>,
  later: Located<ServiceBand>,
  errors: ErrorCollector,
): void {
  const sharedSeconds = later.firstDepartureSeconds;
  const sharesDate =
    getStartDate(earlier) <= getEndDate(later) && getStartDate(later) <= getEndDate(earlier);
  if (!sharesDate || !hasDeparture(earlier, sharedSeconds)) return;

  const coversDates =
    getStartDate(later) <= getStartDate(earlier) && getEndDate(later) >= getEndDate(earlier);
  const isBoundary = sharedSeconds === earlier.lastDepartureSeconds && countDepartures(earlier) > 1;
  if (coversDates && isBoundary) {
    earlier.lastDepartureSeconds -= earlier.headwaySeconds;
  } else {
    const reason = `is also a departure of row ${earlier.location.rowNumber} on the same dates`;
    errors.addCellError(
      later.location,
      'first_departure',
      formatServiceTime(sharedSeconds),
      reason,
    );
  }
}

function resolveOverlaps(bands: Located<ServiceBand>[], errors: ErrorCollector): void {
  const runningBandsByDirectionId = new Map<string, Set<Located<ServiceBand>>>();
  for (const band of bands.toSorted((a, b) => a.firstDepartureSeconds - b.firstDepartureSeconds)) {
    const runningBands = getOrCreate(runningBandsByDirectionId, band.directionId, () => new Set());
    for (const earlier of runningBands) {
      if (earlier.lastDepartureSeconds < band.firstDepartureSeconds) runningBands.delete(earlier);
      else resolveOverlap(earlier, band, errors);
    }
    runningBands.add(band);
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
  resolveOverlaps(bands, errors);
  return bands;
}
