import { getDateStartMs, getEventDate, MS_PER_SECOND } from '@tukki/transit';
import { z } from 'zod';

import { createField, type Field } from './fields';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const SECONDS_PER_DAY = 86_400;
/** The feed starts at yesterday, so a trip must start before the end of its next day. */
const MAX_SERVICE_HOUR = 47;
const MIN_DATE = '1900-01-01';

const TIME_PATTERN =
  /^(\d{1,2})(?::(\d\d)(?::(\d\d)(?:\.0+)?)?|\s?h\s?(\d\d)?|(?=\s?[ap]))\s?(?:([ap])\.?\s?m\.?)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d\d)$/;
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const OFFSET_DATE_TIME_PATTERN = /^(\d{4})-(\d\d)-(\d\d)[T ][\d:.]+ ?(?:Z|UTC|[+-][\d:]+)$/;
const MIDNIGHT_SUFFIX_PATTERN = /[T\s]0?0:00(:00)?$/;

function parseTimeSeconds(text: string): number | undefined {
  const match = TIME_PATTERN.exec(text);
  if (!match) return undefined;
  const clockHours = Number(match[1]);
  const minutes = Number(match[2] ?? match[4] ?? 0);
  const seconds = Number(match[3] ?? 0);
  const meridiem = match[5]?.toLowerCase();
  if (clockHours > (meridiem ? 12 : MAX_SERVICE_HOUR) || minutes > 59 || seconds > 59) {
    return undefined;
  }
  const hours = meridiem ? (clockHours % 12) + (meridiem === 'p' ? 12 : 0) : clockHours;
  return (hours * 60 + minutes) * 60 + seconds;
}

/** Seconds since the start of the service date; it may pass 24:00. */
export const serviceTimeField = createField(
  parseTimeSeconds,
  `is not a time from 00:00 to ${MAX_SERVICE_HOUR}:59, such as 07:00`,
);

export const clockTimeField = serviceTimeField.refine(
  (seconds) => seconds < SECONDS_PER_DAY,
  'is after 23:59',
);

/** Returns `YYYY-MM-DD`, or undefined when the calendar has no such date. */
export function createDate(year = '', month = '', day = ''): string | undefined {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const startMs = getDateStartMs(date);
  const isValid = date >= MIN_DATE && !Number.isNaN(startMs) && getEventDate(startMs) === date;
  return isValid ? date : undefined;
}

/** Returns each distinct date that `text` can mean in one of `dateOrders`. */
function listDateReadings(text: string, dateOrders: readonly DateOrder[]): string[] {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  const [, first, second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  const readings = dateOrders.map((dateOrder) => {
    if (yearFirst) return createDate(yearFirst[1], yearFirst[2], yearFirst[3]);
    return dateOrder === 'dmy' ? createDate(year, second, first) : createDate(year, first, second);
  });
  return [...new Set(readings)].filter((date) => date !== undefined);
}

/** A date as `YYYY-MM-DD`. Without `dateOrder`, a date that has two readings is refused. */
export function createDateField(dateOrder: DateOrder | undefined): Field<string> {
  return z.string().transform((text, context) => {
    const [date, otherDate] = listDateReadings(
      text.replace(MIDNIGHT_SUFFIX_PATTERN, ''),
      dateOrder ? [dateOrder] : DATE_ORDERS,
    );
    if (date && !otherDate) return date;
    if (otherDate) {
      context.addIssue(
        `is ambiguous: pass --date-order dmy for ${date} or --date-order mdy for ${otherDate}`,
      );
    } else if (SERIAL_DATE_PATTERN.test(text)) {
      context.addIssue("is a spreadsheet's day number. Format the column as YYYY-MM-DD and save.");
    } else {
      const alternative = dateOrder ? `, nor one in ${dateOrder} order` : '';
      context.addIssue(`is not a date such as 2026-11-03${alternative}`);
    }
    return z.NEVER;
  });
}

/**
 * An instant: ISO 8601 with an offset, or a date and a time in event time. A date alone means the
 * end of that day.
 */
export function createDeadlineField(dateOrder: DateOrder | undefined): Field<Date> {
  const localDateTime = z.tuple([createDateField(dateOrder), serviceTimeField]);
  return z.string().transform((text, context) => {
    const offsetMatch = OFFSET_DATE_TIME_PATTERN.exec(text);
    const instantMs = offsetMatch && createDate(...offsetMatch.slice(1)) ? Date.parse(text) : NaN;
    if (!Number.isNaN(instantMs)) return new Date(instantMs);

    const [, dateText = text, timeText = '24:00'] = /^([\d/.-]+)[T\s,]+(.+)$/.exec(text) ?? [];
    const { data, error } = localDateTime.safeParse([dateText, timeText]);
    if (data) return new Date(getDateStartMs(data[0]) + data[1] * MS_PER_SECOND);
    for (const { message } of error.issues) context.addIssue(message);
    return z.NEVER;
  });
}
