import {
  type Coordinates,
  findStopCall,
  getPointAlongRoute,
  getRouteGeometry,
  isPositionFresh,
  type StopCall,
  type Timetable,
  type VehiclePosition,
} from '@tukki/transit';

/** A bus as the map draws it. The inherited call is its next stop. */
export interface MapBus extends StopCall {
  vehicleId: string;
  position: Coordinates;
  /** Clockwise from north; null while the bus waits at its first stop or is off its route. */
  headingDegrees: number | null;
}

/** Returns null for a bus that is silent, out of service, or on a line that is not geolocated. */
export function createMapBus(
  timetable: Timetable,
  vehicle: VehiclePosition,
  nowMs: number,
): MapBus | null {
  const { vehicleId, lat, lon, directionId, nextStopIndex, distanceMeters } = vehicle;
  const call = findStopCall(timetable, directionId, nextStopIndex);
  const isWaiting = nextStopIndex === 0;
  const isInService = !isWaiting || vehicle.tripStartAt !== null;
  if (!call?.line.isGeolocated || !isInService || !isPositionFresh(vehicle, nowMs)) return null;

  const route = getRouteGeometry(timetable, call.direction);
  const headingDegrees =
    isWaiting || vehicle.offRouteSince
      ? null
      : Math.round(getPointAlongRoute(route, distanceMeters).headingDegrees);
  return { ...call, vehicleId, position: { lat, lon }, headingDegrees };
}
