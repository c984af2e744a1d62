import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { MapPolylineProps } from '@/services/map';

import { formatPath, formatViewBox, useScene } from './projection';

const ROAD_WIDTH_METERS = 30;

export function SchematicPolyline({
  points,
  colour,
  width,
  zIndex,
  isDotted,
}: MapPolylineProps): ReactElement {
  const scene = useScene();
  const path = useMemo(() => formatPath(points), [points]);
  const strokeWidth = width * scene.metersPerPoint;

  const renderStroke = (layerIndex: number, stroke: string, meters: number): ReactElement => (
    <View style={[styles.layer, { zIndex: layerIndex }]} aria-hidden>
      <Svg style={StyleSheet.absoluteFill} viewBox={formatViewBox(scene)}>
        <Path
          d={path}
          fill="none"
          stroke={stroke}
          strokeWidth={meters}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={isDotted ? [0.01, 2.2 * meters] : undefined}
        />
      </Svg>
    </View>
  );

  // The schematic has no real streets, so a route is given a road to run on.
  return (
    <>
      {!isDotted && renderStroke(0, scene.colours.road, ROAD_WIDTH_METERS)}
      {renderStroke(zIndex, colour, strokeWidth)}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
