import { getDateStartMs, getElement, getOrCreate } from '@tukki/transit';

import type { GtfsFeed } from './gtfsFeed';
import type { ErrorCollector } from '../importErrors';
import { createDateRangeExpander } from '../timetable/dateRanges';

/** In the order of `Date.getUTCDay`. */
const WEEKDAY_COLUMNS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
const EXCEPTION_TYPE_ADDED = 1;

export type DatesByServiceId = Map<string, Set<string>>;

/** The dates on which exactly `serviceIds` run. */
export interface DayType {
  serviceIds: string[];
  dates: string[];
}

export function getServiceDates(feed: GtfsFeed, errors: ErrorCollector): DatesByServiceId {
  const expandDateRange = createDateRangeExpander(errors);
  const datesByServiceId: DatesByServiceId = new Map();
  for (const row of feed.calendar) {
    const dates = expandDateRange(row).filter(
      (date) => row[getElement(WEEKDAY_COLUMNS, new Date(getDateStartMs(date)).getUTCDay())],
    );
    datesByServiceId.set(row.service_id, new Set(dates));
  }
  for (const { service_id, date, exception_type } of feed.calendar_dates) {
    const dates = getOrCreate(datesByServiceId, service_id, () => new Set<string>());
    if (exception_type === EXCEPTION_TYPE_ADDED) dates.add(date);
    else dates.delete(date);
  }
  return datesByServiceId;
}

/** Partitions the dates of `serviceIds`, so that the trips of overlapping services can be merged. */
export function listDayTypes(serviceIds: string[], datesByServiceId: DatesByServiceId): DayType[] {
  const serviceIdsByDate = new Map<string, string[]>();
  for (const serviceId of serviceIds) {
    for (const date of datesByServiceId.get(serviceId) ?? []) {
      getOrCreate(serviceIdsByDate, date, (): string[] => []).push(serviceId);
    }
  }
  const dayTypes = new Map<string, DayType>();
  for (const date of [...serviceIdsByDate.keys()].sort()) {
    const activeIds = serviceIdsByDate.get(date) ?? [];
    const createDayType = (): DayType => ({ serviceIds: activeIds, dates: [] });
    getOrCreate(dayTypes, activeIds.join('\n'), createDayType).dates.push(date);
  }
  return [...dayTypes.values()];
}
