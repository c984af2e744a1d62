import { replaceEqualDeep } from '@tanstack/react-query';
import type { SegmentTimes, VehiclePosition } from '@tukki/transit';
import { create } from 'zustand';

export interface Fleet {
  /** Ordered by `vehicleId`. */
  vehicles: VehiclePosition[];
  segmentTimes: SegmentTimes;
}

/** The result of every poll, merged, so that all screens show the same minute for a bus. */
export const useFleetStore = create<Fleet>(() => ({ vehicles: [], segmentTimes: {} }));

function mergeVehicles(
  knownVehicles: VehiclePosition[],
  polledVehicles: VehiclePosition[],
  lineId: string | null,
): VehiclePosition[] {
  const knownById = new Map(knownVehicles.map((vehicle) => [vehicle.vehicleId, vehicle]));
  const mergedById = new Map(
    [...knownById].filter(([, vehicle]) => lineId !== null && vehicle.lineId !== lineId),
  );
  for (const polled of polledVehicles) {
    const known = knownById.get(polled.vehicleId);
    const isOutdated = known && Date.parse(known.timestamp) > Date.parse(polled.timestamp);
    mergedById.set(polled.vehicleId, isOutdated ? known : replaceEqualDeep(known, polled));
  }

  const merged = [...mergedById.values()].sort((first, second) =>
    first.vehicleId < second.vehicleId ? -1 : 1,
  );
  const isUnchanged =
    merged.length === knownVehicles.length &&
    merged.every((vehicle, index) => vehicle === knownVehicles[index]);
  return isUnchanged ? knownVehicles : merged;
}

/**
 * Replaces the vehicles of `lineId`, or of every line when it is null. Whatever is unchanged keeps
 * its object identity, so memoised rows and markers do not render again.
 */
export function applyFleetPoll(lineId: string | null, polled: Fleet): void {
  useFleetStore.setState(({ vehicles, segmentTimes }) => ({
    vehicles: mergeVehicles(vehicles, polled.vehicles, lineId),
    segmentTimes: replaceEqualDeep(segmentTimes, {
      ...(lineId !== null && segmentTimes),
      ...polled.segmentTimes,
    }),
  }));
}
