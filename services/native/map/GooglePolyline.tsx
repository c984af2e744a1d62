import { getDistanceMeters, getElement } from '@tukki/transit';
import { type ReactElement, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { MapPolylineProps } from '@/services/map';

const IOS_DOT_COUNT = 12;

/** The Google provider measures a dash pattern in meters on iOS and in pixels on Android. */
function getDotPattern({ points, width }: MapPolylineProps): number[] {
  if (Platform.OS === 'android') return [1, PixelRatio.getPixelSizeForLayoutSize(width)];
  const lengthMeters = getDistanceMeters(getElement(points, 0), getElement(points, -1));
  const dashMeters = Math.max(1, Math.round(lengthMeters / (2 * IOS_DOT_COUNT)));
  return [dashMeters, dashMeters];
}

export function GooglePolyline(props: MapPolylineProps): ReactElement {
  const { points, colour, width, zIndex, isDotted } = props;
  const coordinates = useMemo(
    () => points.map(({ lat, lon }) => ({ latitude: lat, longitude: lon })),
    [points],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={colour}
      strokeWidth={width}
      zIndex={zIndex}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDotted ? getDotPattern(props) : undefined}
    />
  );
}
