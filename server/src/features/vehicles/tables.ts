export type VehicleTables = object;
