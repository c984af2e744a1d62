import type { VehiclePosition } from '@tukki/transit';

import { applyFleetPoll, useFleetStore } from './fleetStore';

function createVehicle(vehicleId: string, changes: Partial<VehiclePosition> = {}) {
  return {
    vehicleId,
    lineId: 'L1',
    timestamp: '2026-11-03T10:00:20.000Z',
    distanceMeters: 100,
    ...changes,
  } as VehiclePosition;
}

function applyPoll(lineId: string | null, vehicles: VehiclePosition[]) {
  applyFleetPoll(lineId, { vehicles, segmentTimes: {} });
  return useFleetStore.getState().vehicles;
}

const formatVehicle = ({ vehicleId, lineId }: VehiclePosition) => `${vehicleId} ${lineId}`;

beforeEach(() => useFleetStore.setState(useFleetStore.getInitialState()));

it('keeps the array when nothing has changed, in any order', () => {
  const first = applyPoll(null, [createVehicle('a'), createVehicle('b')]);

  const second = applyPoll(null, [createVehicle('b'), createVehicle('a')]);

  expect(second).toBe(first);
});

it('keeps an unchanged vehicle when another one appears before it', () => {
  const first = applyPoll(null, [createVehicle('b')]);

  const second = applyPoll(null, [createVehicle('a'), createVehicle('b')]);

  expect(second[1]).toBe(first[0]);
});

it("replaces only the polled line's vehicles", () => {
  applyPoll(null, [createVehicle('a'), createVehicle('b', { lineId: 'L2' })]);

  const vehicles = applyPoll('L1', [createVehicle('c')]);

  expect(vehicles.map(formatVehicle)).toEqual(['b L2', 'c L1']);
});

it('lists a vehicle once when it moves to the polled line', () => {
  applyPoll(null, [createVehicle('a')]);

  const vehicles = applyPoll('L2', [createVehicle('a', { lineId: 'L2' })]);

  expect(vehicles.map(formatVehicle)).toEqual(['a L2']);
});

it('keeps the newer position when an older one arrives later', () => {
  applyPoll('L1', [createVehicle('a', { timestamp: '2026-11-03T10:00:40Z', distanceMeters: 200 })]);

  const vehicles = applyPoll(null, [createVehicle('a')]);

  expect(vehicles[0]!.distanceMeters).toBe(200);
});

it("keeps the other lines' segment times on a poll of one line", () => {
  applyFleetPoll(null, { vehicles: [], segmentTimes: { 'L1-out': [60], 'L2-out': [90] } });

  applyFleetPoll('L1', { vehicles: [], segmentTimes: { 'L1-out': [70] } });

  expect(useFleetStore.getState().segmentTimes).toEqual({ 'L1-out': [70], 'L2-out': [90] });
});
