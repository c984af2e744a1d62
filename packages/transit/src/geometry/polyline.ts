import type { Coordinates } from '../records';

/** The Encoded Polyline Algorithm Format at precision 5. */

const PRECISION_FACTOR = 1e5;
const ASCII_OFFSET = 63;
const CHUNK_BIT_COUNT = 5;
const CHUNK_MASK = 0x1f;
const CONTINUATION_BIT = 0x20;

function encodeDelta(delta: number): string {
  let remainder = delta < 0 ? ~(delta << 1) : delta << 1;
  let encoded = '';
  while (remainder >= CONTINUATION_BIT) {
    encoded += String.fromCharCode((CONTINUATION_BIT | (remainder & CHUNK_MASK)) + ASCII_OFFSET);
    remainder >>= CHUNK_BIT_COUNT;
  }
  return encoded + String.fromCharCode(remainder + ASCII_OFFSET);
}

export function encodePolyline(points: readonly Coordinates[]): string {
  let previous = { lat: 0, lon: 0 };
  let encoded = '';
  for (const point of points) {
    const lat = Math.round(point.lat * PRECISION_FACTOR);
    const lon = Math.round(point.lon * PRECISION_FACTOR);
    encoded += encodeDelta(lat - previous.lat) + encodeDelta(lon - previous.lon);
    previous = { lat, lon };
  }
  return encoded;
}

export function decodePolyline(encoded: string): Coordinates[] {
  let characterIndex = 0;
  const readDelta = (): number => {
    let value = 0;
    let chunk = CONTINUATION_BIT;
    for (let shift = 0; chunk >= CONTINUATION_BIT; shift += CHUNK_BIT_COUNT) {
      chunk = encoded.charCodeAt(characterIndex++) - ASCII_OFFSET;
      value |= (chunk & CHUNK_MASK) << shift;
    }
    return value & 1 ? ~(value >> 1) : value >> 1;
  };

  const points: Coordinates[] = [];
  let lat = 0;
  let lon = 0;
  while (characterIndex < encoded.length) {
    lat += readDelta();
    lon += readDelta();
    points.push({ lat: lat / PRECISION_FACTOR, lon: lon / PRECISION_FACTOR });
  }
  return points;
}
