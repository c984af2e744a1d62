import {
  getRouteGeometry,
  matchVehicle,
  measureSegments,
  type PositionReport,
  type SegmentMeasurement,
  type SegmentObservation,
  type SegmentTimer,
  type Timetable,
  type VehiclePosition,
} from '@tukki/transit';

export interface VehicleState {
  position: VehiclePosition;
  timer: SegmentTimer | null;
}

export interface FleetChange {
  /** The new state of each vehicle that had a newer report. */
  vehicles: VehicleState[];
  observations: SegmentObservation[];
}

function measureMove(
  timetable: Timetable,
  previous: VehicleState | undefined,
  position: VehiclePosition,
): SegmentMeasurement {
  const direction = previous && timetable.directionsById.get(previous.position.directionId);
  if (!direction) return { timer: null, observations: [] };
  const route = getRouteGeometry(timetable, direction);
  return measureSegments(route, previous.position, position, previous.timer);
}

/** Matches and measures `reports`, which are in time order. One that is not newer is skipped. */
export function applyReports(
  timetable: Timetable,
  storedVehicles: readonly VehicleState[],
  reports: readonly PositionReport[],
): FleetChange {
  const vehiclesById = new Map(storedVehicles.map((state) => [state.position.vehicleId, state]));
  const changedVehiclesById = new Map<string, VehicleState>();
  const observations: SegmentObservation[] = [];

  for (const report of reports) {
    const direction = timetable.directionsById.get(report.directionId);
    const previous = vehiclesById.get(report.vehicleId);
    const previousMs = previous ? Date.parse(previous.position.timestamp) : -Infinity;
    if (!direction || Date.parse(report.timestamp) <= previousMs) continue;

    const position = matchVehicle(timetable, {
      report,
      direction,
      previous: previous?.position,
      lineVehicles: [...vehiclesById.values()]
        .map((state) => state.position)
        .filter(({ lineId }) => lineId === report.lineId),
    });
    const measurement = measureMove(timetable, previous, position);
    const state = { position, timer: measurement.timer };
    vehiclesById.set(report.vehicleId, state);
    changedVehiclesById.set(report.vehicleId, state);
    observations.push(...measurement.observations);
  }
  return { vehicles: [...changedVehiclesById.values()], observations };
}
