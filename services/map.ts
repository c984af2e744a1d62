import type { Coordinates } from '@tukki/transit';
import type { ComponentType, ReactElement, ReactNode } from 'react';

/** In degrees. */
export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapViewport {
  /** The visible area inside the padding. */
  bounds: MapBounds;
  /** True when the rider moved the camera. */
  isGesture: boolean;
}

export interface MapViewProps {
  /** The camera fits each new object, so memoize it. */
  bounds: MapBounds;
  /** Points that other views cover. The provider's logo stays clear of them. */
  padding?: { top: number; bottom: number };
  colourScheme: 'light' | 'dark';
  isInteractive: boolean;
  /** Called when the camera comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Markers and polylines of the same `MapService`. */
  children: ReactNode;
}

export interface MapMarkerProps {
  /** The marker is centred on it, and glides to each new value. */
  position: Coordinates;
  /** Markers are always above polylines. */
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Rasterized on the phone: it cannot animate or draw outside its own frame. */
  children: ReactElement;
}

export interface MapPolylineProps {
  points: readonly Coordinates[];
  colour: string;
  width: number;
  zIndex: number;
  isDotted?: boolean;
}

/** The components that draw a north-up map. `MapView` fills its parent. */
export interface MapService {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
}
