import { formatDateTime, MS_PER_SECOND, type PositionReport, type Timetable } from '@tukki/transit';

import { positionReportSchema, type Rejection } from './schemas';

/** A tracker's clock may be this far ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 30 * MS_PER_SECOND;

/** Five decimals resolve about one meter; more only lengthen the responses. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/** Returns the normalised report, or why `row` is rejected. */
export function validateReport(
  row: unknown,
  timetable: Timetable,
  nowMs: number,
): PositionReport | Omit<Rejection, 'index'> {
  const { data, error } = positionReportSchema.safeParse(row);
  if (error) {
    const issues = error.issues.map(
      ({ path, message }) => `${path.join('.') || 'row'}: ${message}`,
    );
    return { code: 'invalid_position', detail: issues.join('; ') };
  }

  const { lineId, directionId, lat, lon, timestamp } = data;
  const timeMs = Date.parse(timestamp);
  if (lat === 0 && lon === 0) {
    return { code: 'invalid_position', detail: 'lat 0, lon 0 is a tracker without a GPS fix' };
  }
  if (!timetable.linesById.has(lineId)) {
    return { code: 'unknown_line', detail: `lineId "${lineId}" is not in the timetable` };
  }
  if (timetable.directionsById.get(directionId)?.lineId !== lineId) {
    const detail = `directionId "${directionId}" is not a direction of line "${lineId}"`;
    return { code: 'unknown_direction', detail };
  }
  if (timeMs > nowMs + MAX_CLOCK_SKEW_MS) {
    const detail = `timestamp "${timestamp}" is after the server's time, ${formatDateTime(nowMs)}`;
    return { code: 'future_timestamp', detail };
  }
  return {
    ...data,
    nextStopId: data.nextStopId ?? undefined,
    lat: roundCoordinate(lat),
    lon: roundCoordinate(lon),
    timestamp: formatDateTime(timeMs),
  };
}
