import type { MapService } from '@/services/map';

import { SchematicMapView } from './SchematicMapView';
import { SchematicMarker } from './SchematicMarker';
import { SchematicPolyline } from './SchematicPolyline';

/** A map that needs no key, network or native module. */
export const schematicMap: MapService = {
  MapView: SchematicMapView,
  Marker: SchematicMarker,
  Polyline: SchematicPolyline,
};
