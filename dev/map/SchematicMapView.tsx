import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAP_COLOURS } from '@/constants/mapColours';
import type { MapBounds, MapViewProps } from '@/services/map';
import { createBounds, getBoundsCenter, getBoundsSize } from '@/services/mapBounds';

import { BaseLayer } from './BaseLayer';
import { type Camera, projectToCoordinates, projectToPlane, SceneContext } from './projection';
import { useCameraGestures } from './useCameraGestures';

const CAMERA_IDLE_DELAY_MS = 120;

interface Size {
  width: number;
  height: number;
}

function fitCamera(bounds: MapBounds, width: number, height: number): Camera {
  const { widthMeters, heightMeters } = getBoundsSize(bounds);
  return {
    ...projectToPlane(getBoundsCenter(bounds)),
    metersPerPoint: Math.max(widthMeters / width, heightMeters / height),
  };
}

function SchematicScene({
  width,
  height,
  bounds,
  padding = { top: 0, bottom: 0 },
  colourScheme,
  isInteractive,
  onViewportChange,
  children,
}: MapViewProps & Size): ReactElement {
  const innerHeight = Math.max(1, height - padding.top - padding.bottom);
  // A gesture overrides the fitted camera until `bounds` changes.
  const [override, setOverride] = useState<{ bounds: MapBounds; camera: Camera } | null>(null);
  const fittedCamera = fitCamera(bounds, width, innerHeight);
  const isGesture = override?.bounds === bounds;
  const { x, y, metersPerPoint } = isGesture ? override.camera : fittedCamera;

  const gestureProps = useCameraGestures((update) =>
    setOverride((previous) => ({
      bounds,
      camera: update(previous?.bounds === bounds ? previous.camera : fittedCamera),
    })),
  );

  const reportViewport = useEffectEvent(() => {
    const center = projectToCoordinates({ x, y });
    const visibleBounds = createBounds(
      center,
      width * metersPerPoint,
      innerHeight * metersPerPoint,
    );
    onViewportChange?.({ bounds: visibleBounds, isGesture });
  });
  useEffect(() => {
    const timer = setTimeout(reportViewport, CAMERA_IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [x, y, metersPerPoint]);

  const scene = useMemo(
    () => ({
      topLeft: {
        x: x - (width / 2) * metersPerPoint,
        y: y - (padding.top + innerHeight / 2) * metersPerPoint,
      },
      metersPerPoint,
      width,
      height,
      colours: MAP_COLOURS[colourScheme],
    }),
    [colourScheme, height, innerHeight, metersPerPoint, padding.top, width, x, y],
  );

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: scene.colours.water }]}
      {...(isInteractive && gestureProps)}
    >
      <SceneContext value={scene}>
        <BaseLayer />
        {children}
      </SceneContext>
    </View>
  );
}

export function SchematicMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab reports no size; its camera is kept.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SchematicScene {...props} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', userSelect: 'none' },
});
