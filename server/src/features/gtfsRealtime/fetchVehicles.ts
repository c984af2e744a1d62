import { type Coordinates, MS_PER_SECOND } from '@tukki/transit';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

const MAX_BODY_BYTES = 5_000_000;

/** A GTFS-Realtime VehiclePosition, with undefined for each absent field. */
export interface FeedVehicle extends Coordinates {
  vehicleId: string;
  timeMs: number;
  bearingDegrees?: number;
  tripId?: string;
  routeId?: string;
  gtfsDirectionId?: number;
  stopId?: string;
}

async function fetchBody(feedUrl: string, timeoutMs: number): Promise<Uint8Array> {
  // fetch refuses a URL with credentials, and its error would put them in the log.
  const url = new URL(feedUrl);
  const credentials = url.username && decodeURIComponent(`${url.username}:${url.password}`);
  url.username = url.password = '';
  const response = await fetch(url, {
    headers: credentials
      ? { authorization: `Basic ${Buffer.from(credentials).toString('base64')}` }
      : {},
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`GTFS_REALTIME_URL answered with status ${response.status}`);
  }

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) {
      throw new Error(`GTFS_REALTIME_URL sent over ${MAX_BODY_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** The bindings give an absent field its default: 0 or the empty string. */
function convertEntity(
  entity: transit_realtime.IFeedEntity,
  header: transit_realtime.IFeedHeader,
): FeedVehicle[] {
  if (!entity.vehicle?.position || entity.isDeleted) return [];
  const { position, trip, vehicle, timestamp, stopId } = entity.vehicle;
  const hasDirectionId = trip && Object.hasOwn(trip, 'directionId');
  return [
    {
      vehicleId: vehicle?.id || entity.id,
      lat: position.latitude,
      lon: position.longitude,
      timeMs: (Number(timestamp) || Number(header.timestamp)) * MS_PER_SECOND,
      // Trackers without a compass report 0.
      bearingDegrees: position.bearing || undefined,
      tripId: trip?.tripId || undefined,
      routeId: trip?.routeId || undefined,
      gtfsDirectionId: hasDirectionId ? Number(trip.directionId) : undefined,
      stopId: stopId || undefined,
    },
  ];
}

/** Throws on a timeout, an error status, an oversized body or one that is not GTFS-Realtime. */
export async function fetchVehicles(url: string, timeoutMs: number): Promise<FeedVehicle[]> {
  const body = await fetchBody(url, timeoutMs);
  const { entity: entities, header } = bindings.transit_realtime.FeedMessage.decode(body);
  return entities.flatMap((entity) => convertEntity(entity, header));
}
