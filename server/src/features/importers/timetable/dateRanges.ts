import { addDays, getDateStartMs, getDayOffset, getOrCreate } from '@tukki/transit';

import type { ErrorCollector, Located } from '../importErrors';

const MAX_DATE_COUNT = 500_000;

type DateRange = Located<{ start_date: string; end_date: string }>;

/** Returns a function that lists the dates of a range. Equal ranges get the same array. */
export function createDateRangeExpander(errors: ErrorCollector): (range: DateRange) => string[] {
  const datesByRange = new Map<string, string[]>();
  let totalDateCount = 0;

  return ({ start_date: startDate, end_date: endDate, location }) => {
    if (endDate < startDate) {
      errors.addCellError(location, 'end_date', endDate, `is before start_date ${startDate}`);
      return [];
    }
    return getOrCreate(datesByRange, `${startDate}/${endDate}`, () => {
      const dateCount = getDayOffset(getDateStartMs(endDate), getDateStartMs(startDate)) + 1;
      totalDateCount += dateCount;
      if (totalDateCount > MAX_DATE_COUNT) {
        const reason = `takes the date ranges over the limit of ${MAX_DATE_COUNT} days in total`;
        errors.addCellError(location, 'end_date', endDate, reason);
        errors.throwIfAny();
      }
      return Array.from({ length: dateCount }, (_, index) => addDays(startDate, index));
    });
  };
}
