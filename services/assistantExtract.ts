import {
  addDays,
  convertMinutesToMs,
  getEventDate,
  getEventTimeMs,
  type ServiceDay,
  type TimetableData,
} from '@tukki/transit';

import type { AssistantReply, TimetableExtract } from '@/models/chat';

/** The server's 512 kB, less room for the longest question. */
const MAX_EXTRACT_BYTES = 508 * 1024;

function getServiceEndMs({ date, lastDeparture, tripDurationMin }: ServiceDay): number {
  return getEventTimeMs(date, lastDeparture) + convertMinutesToMs(tripDurationMin);
}

/**
 * Returns today's and tomorrow's timetable, and yesterday's service that is still running, without
 * coordinates or shapes. It is the same for every rider.
 */
export function createExtract(timetable: TimetableData, nowMs: number): TimetableExtract {
  const today = getEventDate(nowMs);
  const tomorrow = addDays(today, 1);
  return {
    lines: timetable.lines.map((line) => ({
      ...line,
      directions: line.directions.map(({ shape, ...direction }) => direction),
    })),
    stops: timetable.stops.map(({ lat, lon, ...stop }) => stop),
    venues: timetable.venues,
    serviceDays: timetable.serviceDays.filter((serviceDay) =>
      serviceDay.date < today ? getServiceEndMs(serviceDay) >= nowMs : serviceDay.date <= tomorrow,
    ),
  };
}

/** Returns `extract` with only the lines of `lineIds` and their stops. */
function restrictExtract(extract: TimetableExtract, lineIds: readonly string[]): TimetableExtract {
  const lines = extract.lines.filter(({ id }) => lineIds.includes(id));
  const stopIds = new Set(
    lines.flatMap((line) => line.directions.flatMap((direction) => direction.stopIds)),
  );
  return {
    lines,
    stops: extract.stops.filter(({ id }) => stopIds.has(id)),
    venues: extract.venues,
    serviceDays: extract.serviceDays.filter(({ lineId }) => lineIds.includes(lineId)),
  };
}

function fitsRequest(extract: TimetableExtract): boolean {
  return new TextEncoder().encode(JSON.stringify(extract)).length <= MAX_EXTRACT_BYTES;
}

/**
 * Gets a reply through `sendExtract`. A network that is too large for one request is sent without
 * its service days first; the reply then names the lines that the answer needs.
 */
export async function askWithinLimit(
  extract: TimetableExtract,
  sendExtract: (extract: TimetableExtract) => Promise<AssistantReply>,
): Promise<AssistantReply> {
  if (fitsRequest(extract)) return sendExtract(extract);

  const sendIfFitting = async (part: TimetableExtract): Promise<AssistantReply> =>
    fitsRequest(part) ? sendExtract(part) : { answer: null };
  const reply = await sendIfFitting({ ...extract, serviceDays: [] });
  return reply.requiredLineIds
    ? sendIfFitting(restrictExtract(extract, reply.requiredLineIds))
    : reply;
}
