import {
  addDays,
  getElement,
  getEventDate,
  groupBy,
  indexById,
  type Direction,
  type Line,
  type Notice,
  type ServiceDay,
  type Stop,
} from '@tukki/transit';
import { sql } from 'kysely';

import type { Feed } from './schemas';
import type { Database } from '../../database/connection';

const PAST_DAY_COUNT = 1;
const FUTURE_DAY_COUNT = 7;

async function selectDirections(database: Database): Promise<Direction[]> {
  const rows = await database.selectFrom('directions').selectAll().orderBy('sort_index').execute();
  return rows.map(({ no_pickup_stop_indexes, no_drop_off_stop_indexes, ...row }) => ({
    id: row.id,
    lineId: row.line_id,
    headsign: row.headsign,
    stopIds: row.stop_ids,
    ...(row.shape && { shape: row.shape }),
    ...(no_pickup_stop_indexes.length > 0 && { noPickupStopIndexes: no_pickup_stop_indexes }),
    ...(no_drop_off_stop_indexes.length > 0 && { noDropOffStopIndexes: no_drop_off_stop_indexes }),
  }));
}

async function selectLines(database: Database, stops: Stop[]): Promise<Line[]> {
  const stopsById = indexById(stops);
  const directionsByLineId = groupBy(await selectDirections(database), ({ lineId }) => lineId);
  const rows = await database
    .selectFrom('lines')
    .select(['id', 'name', 'short_name as shortName', 'colour', 'is_geolocated as isGeolocated'])
    .orderBy('sort_index')
    .execute();
  return rows.map((row) => {
    const directions = directionsByLineId.get(row.id) ?? [];
    const venueIds = directions
      .flatMap(({ stopIds }) => stopIds)
      .flatMap((stopId) => stopsById.get(stopId)?.venueId ?? []);
    return { ...row, directions, venueIds: [...new Set(venueIds)] };
  });
}

/** A band's dates are adjacent in the result, which keeps the repetition within gzip's window. */
async function selectServiceDays(database: Database, today: string): Promise<ServiceDay[]> {
  const { rows } = await sql<Omit<ServiceDay, 'tripDurationMin'>>`
    SELECT date, line_id AS "lineId", direction_id AS "directionId",
      first_departure AS "firstDeparture", last_departure AS "lastDeparture",
      headway_min AS "headwayMin", stop_offsets_min AS "stopOffsetsMin"
    FROM service_bands
    JOIN directions ON directions.id = direction_id
    CROSS JOIN unnest(dates) AS date
    WHERE date BETWEEN ${addDays(today, -PAST_DAY_COUNT)} AND ${addDays(today, FUTURE_DAY_COUNT)}
    ORDER BY sort_index, first_departure, last_departure, headway_min, stop_offsets_min, date
  `.execute(database);
  return rows.map((row) => ({ ...row, tripDurationMin: getElement(row.stopOffsetsMin, -1) }));
}

async function selectNotices(database: Database, nowMs: number): Promise<Notice[]> {
  const rows = await database
    .selectFrom('notices')
    .select(['id', 'text_fr', 'text_en', 'valid_until', 'line_ids as lineIds'])
    .where('valid_until', '>', new Date(nowMs))
    .orderBy('sort_index')
    .execute();
  return rows.map(({ valid_until, ...row }) => ({ ...row, validUntil: valid_until.toISOString() }));
}

/** Reads all tables from one snapshot, so that an import appears whole or not at all. */
export function selectFeed(database: Database, nowMs: number): Promise<Feed> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const stops = await transaction
        .selectFrom('stops')
        .select(['id', 'name_fr', 'name_en', 'lat', 'lon', 'venue_id as venueId'])
        .orderBy('sort_index')
        .execute();
      return {
        lines: await selectLines(transaction, stops),
        stops,
        venues: await transaction
          .selectFrom('venues')
          .select(['id', 'name_fr', 'name_en'])
          .orderBy('sort_index')
          .execute(),
        serviceDays: await selectServiceDays(transaction, getEventDate(nowMs)),
        faqEntries: await transaction
          .selectFrom('faq_entries')
          .select(['id', 'category', 'question_fr', 'question_en', 'answer_fr', 'answer_en'])
          .orderBy('sort_index')
          .execute(),
        notices: await selectNotices(transaction, nowMs),
      };
    });
}

/** Returns a string that changes whenever the result of `selectFeed` may have. */
export async function selectFeedVersion(database: Database, nowMs: number): Promise<string> {
  const validNoticeCount = database
    .selectFrom('notices')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('valid_until', '>', new Date(nowMs));
  const { revision, noticeCount } = await database
    .selectFrom('feed_revision')
    .select(['revision', validNoticeCount.as('noticeCount')])
    .executeTakeFirstOrThrow();
  return [revision, getEventDate(nowMs), noticeCount].join('/');
}
