import { decodePolyline, encodePolyline } from '..';

/** The example of the format's documentation. */
const ENCODED = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';
const POINTS = [
  { lat: 38.5, lon: -120.2 },
  { lat: 40.7, lon: -120.95 },
  { lat: 43.252, lon: -126.453 },
];

it('encodes the reference polyline', () => {
  expect(encodePolyline(POINTS)).toBe(ENCODED);
});

it('decodes the reference polyline', () => {
  expect(decodePolyline(ENCODED)).toEqual(POINTS);
});
