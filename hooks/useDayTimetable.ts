import {
  addDays,
  formatClockTime,
  getCurrentServiceDate,
  getDateStartMs,
  getDayTrips,
  groupBy,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type Timetable,
  type Trip,
} from '@tukki/transit';
import { useMemo, useState } from 'react';

import { useNow } from './useNow';

/** Each period starts at an hour of the service date; the latest comes first. */
const PERIODS = [
  { name: 'afterMidnight', startHour: 24 },
  { name: 'evening', startHour: 18 },
  { name: 'afternoon', startHour: 12 },
  { name: 'morning', startHour: 5 },
] as const;

export interface TimetablePeriod {
  name: (typeof PERIODS)[number]['name'] | 'night';
  times: { clockTime: string; status: 'past' | 'next' | 'later' }[];
}

interface DayTimetable {
  /** From the current service date to the last date that the feed covers. */
  dates: string[];
  date: string;
  selectDate: (date: string) => void;
  /** The departures from the first stop on `date`. */
  periods: TimetablePeriod[];
  nowMs: number;
}

function getPeriodName({ startMs, serviceDate }: Trip): TimetablePeriod['name'] {
  const hour = (startMs - getDateStartMs(serviceDate)) / MS_PER_HOUR;
  return PERIODS.find(({ startHour }) => hour >= startHour)?.name ?? 'night';
}

function listDates(timetable: Timetable, firstDate: string): string[] {
  const lastDate = timetable.serviceDays.reduce(
    (latest, { date }) => (date > latest ? date : latest),
    firstDate,
  );
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

export function useDayTimetable(timetable: Timetable, directionId: string): DayTimetable {
  const nowMs = useNow();
  const [selectedDate, selectDate] = useState<string | null>(null);
  const currentDate = getCurrentServiceDate(timetable, directionId, nowMs);
  const dates = useMemo(() => listDates(timetable, currentDate), [timetable, currentDate]);
  const date = selectedDate !== null && dates.includes(selectedDate) ? selectedDate : currentDate;

  const trips = getDayTrips(timetable, directionId, date);
  const hasLeft = ({ startMs }: Trip): boolean => startMs + MS_PER_MINUTE <= nowMs;
  const nextTrip = date === currentDate ? trips.find((trip) => !hasLeft(trip)) : undefined;
  const periods = [...groupBy(trips, getPeriodName)].map(
    ([name, periodTrips]): TimetablePeriod => ({
      name,
      times: periodTrips.map((trip) => ({
        clockTime: formatClockTime(trip.startMs),
        status: hasLeft(trip) ? 'past' : trip === nextTrip ? 'next' : 'later',
      })),
    }),
  );
  return { dates, date, selectDate, periods, nowMs };
}
