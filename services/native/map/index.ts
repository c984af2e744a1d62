import type { MapService } from '@/services/map';

import { GoogleMapView } from './GoogleMapView';
import { GoogleMarker } from './GoogleMarker';
import { GooglePolyline } from './GooglePolyline';

export const nativeMap: MapService = {
  MapView: GoogleMapView,
  Marker: GoogleMarker,
  Polyline: GooglePolyline,
};
