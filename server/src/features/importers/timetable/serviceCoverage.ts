import { addDays } from '@tukki/transit';
import { sql } from 'kysely';

import type { Database } from '../../../database/connection';
import { formatIdList } from '../tableWriter';

/** Returns every date on which the stored timetable has a trip, in ascending order. */
export async function selectServiceDates(database: Database): Promise<string[]> {
  const { rows } = await sql<{ date: string }>`
    SELECT DISTINCT unnest(dates) AS date
    FROM (SELECT DISTINCT dates FROM service_bands) AS calendars
    ORDER BY date
  `.execute(database);
  return rows.map(({ date }) => date);
}

export function describeCoverage(serviceDates: string[], today: string): string[] {
  if (serviceDates.length === 0) return ['Days covered: none'];
  const comingDates = serviceDates.filter((date) => date >= today);
  const gaps = comingDates.flatMap((date, index) => {
    const previousDate = comingDates[index - 1];
    const [start, end] = [previousDate ? addDays(previousDate, 1) : today, addDays(date, -1)];
    if (start > end) return [];
    return start === end ? start : `${start} to ${end}`;
  });
  return [
    `Days covered: ${serviceDates.length}, from ${serviceDates[0]} to ${serviceDates.at(-1)}; ` +
      `${comingDates.length} from today (${today}) on`,
    ...(gaps.length > 0 ? [`Coming days without service: ${formatIdList(gaps)}`] : []),
  ];
}
