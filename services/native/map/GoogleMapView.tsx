import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapBounds, MapViewProps } from '@/services/map';
import { getBoundsCenter } from '@/services/mapBounds';

import { MAP_STYLES } from './mapStyles';

const CAMERA_DURATION_MS = 400;

function convertToRegion(bounds: MapBounds): Region {
  const { lat, lon } = getBoundsCenter(bounds);
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function convertToBounds(region: Region): MapBounds {
  return {
    south: region.latitude - region.latitudeDelta / 2,
    west: region.longitude - region.longitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
  };
}

export function GoogleMapView({
  bounds,
  padding,
  colourScheme,
  isInteractive,
  onViewportChange,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertToRegion(bounds));
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // Android ignores a camera move before the map is ready, and throws before it has a size.
    if (!isReady || !hasSize) return;
    const durationMs = isMotionReduced ? 0 : CAMERA_DURATION_MS;
    mapRef.current?.animateToRegion(convertToRegion(bounds), durationMs);
  }, [bounds, hasSize, isMotionReduced, isReady]);

  // `showsUserLocation` stays off: the map SDK is never asked to locate the phone.
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLES[colourScheme]}
      initialRegion={initialRegion}
      mapPadding={{ top: 0, right: 0, bottom: 0, left: 0, ...padding }}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region, { isGesture = false }) =>
        onViewportChange?.({ bounds: convertToBounds(region), isGesture })
      }
    >
      {children}
    </MapView>
  );
}
