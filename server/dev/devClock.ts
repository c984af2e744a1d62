import { sql } from 'kysely';
import { z } from 'zod';

import type { Clock } from '../src/common/clock';
import type { Database } from '../src/database/connection';

/** Runs at normal speed, at an offset from the system clock. */
export interface DevClock extends Clock {
  /** Also stores the offset, from which `npm run dev:cli` takes its clock. */
  set: (nowMs: number) => Promise<void>;
}

/** Accepts `2024-11-04T10:00`, which is in event time, and full ISO 8601 datetimes. */
export const devTimeSchema = z.union([
  z.iso.datetime({ offset: true }).transform(Date.parse),
  z.iso.datetime({ local: true }).transform((dateTime) => Date.parse(`${dateTime}Z`)),
]);

export function readStartTimeMs(): number | undefined {
  const startTime = process.env.DEV_START_TIME;
  if (!startTime) return undefined;
  const result = devTimeSchema.safeParse(startTime);
  if (result.success) return result.data;
  throw new Error(`DEV_START_TIME "${startTime}" must be a datetime such as 2024-11-04T10:00`);
}

/** Starts at DEV_START_TIME if that is set, else at the stored offset. */
export async function loadDevClock(database: Database): Promise<DevClock> {
  await sql`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.clock AS SELECT 0::double precision AS offset_ms
  `.execute(database);
  const { rows } = await sql<{ offset_ms: number }>`SELECT * FROM dev.clock`.execute(database);
  const startTimeMs = readStartTimeMs();
  let offsetMs = startTimeMs === undefined ? (rows[0]?.offset_ms ?? 0) : startTimeMs - Date.now();

  return {
    getNowMs: () => Date.now() + offsetMs,
    async set(nowMs) {
      offsetMs = nowMs - Date.now();
      await sql`UPDATE dev.clock SET offset_ms = ${offsetMs}`.execute(database);
    },
  };
}
