import type { ReactElement } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';

import type { MapMarkerProps } from '@/services/map';
import { useGlidingPosition } from '@/services/useGlidingPosition';

import { projectToView, useScene } from './projection';

/** Larger than any marker, which is centred in it. */
const FRAME_SIZE = 280;
const POLYLINE_Z_INDEX_LIMIT = 100;

export function SchematicMarker({
  position,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactElement | null {
  const scene = useScene();
  const { x: longitude, y: latitude } = useGlidingPosition(position);
  const point = projectToView(position, scene);
  // Focusing a marker outside the view would scroll the view.
  if (point.x < 0 || point.x > scene.width || point.y < 0 || point.y > scene.height) return null;

  // The projection is linear, so two points define it.
  const unitPoint = projectToView({ lat: position.lat + 1, lon: position.lon + 1 }, scene);
  const translateX = longitude.interpolate({
    inputRange: [position.lon, position.lon + 1],
    outputRange: [point.x, unitPoint.x],
  });
  const translateY = latitude.interpolate({
    inputRange: [position.lat, position.lat + 1],
    outputRange: [point.y, unitPoint.y],
  });

  return (
    <Animated.View
      style={[
        styles.frame,
        { zIndex: POLYLINE_Z_INDEX_LIMIT + zIndex, transform: [{ translateX }, { translateY }] },
      ]}
    >
      {onPress ? (
        <Pressable
          testID="map-marker"
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}
        >
          {children}
        </Pressable>
      ) : (
        <View role="img" aria-label={accessibilityLabel} style={styles.passive}>
          {children}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -FRAME_SIZE / 2,
    top: -FRAME_SIZE / 2,
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
});
