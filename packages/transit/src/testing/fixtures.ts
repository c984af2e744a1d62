import {
  createLiveState,
  createTimetable,
  encodePolyline,
  findStopCall,
  formatClockTime,
  formatDateTime,
  getDepartures,
  getEventTimeMs,
  matchVehicle,
  offsetCoordinates,
  type Direction,
  type Line,
  type ServiceDay,
  type Timetable,
  type VehiclePosition,
} from '..';

export const TODAY = '2026-11-03';
export const TOMORROW = '2026-11-04';

export function parseEventTime(time: string, date = TODAY) {
  return getEventTimeMs(date, time);
}

export function getPoint(eastMeters: number, northMeters = 0) {
  return offsetCoordinates({ lat: 14.735, lon: -17.195 }, { eastMeters, northMeters });
}

export function encodeShape(...points: [eastMeters: number, northMeters: number][]) {
  return encodePolyline(points.map((point) => getPoint(...point)));
}

export interface LineFixture extends Partial<Direction> {
  isGeolocated?: boolean;
  services?: Partial<ServiceDay>[];
}

/** By stop id, the meters east and north of the origin. */
export type StopFixtures = Record<string, [number, number?]>;

const DEFAULT_STOPS: StopFixtures = { S1: [0], S2: [3000], S3: [6000] };

/** Each fixture is one direction. The default is L1, S1-S2-S3, 07:00 to 22:00 every 20 min. */
export function createTestTimetable(fixtures: LineFixture[] = [{}], stops = DEFAULT_STOPS) {
  const lines: Line[] = [];
  const serviceDays: ServiceDay[] = [];
  for (const { isGeolocated = true, services = [{}], lineId = 'L1', ...rest } of fixtures) {
    const direction = {
      id: `${lineId}-out`,
      lineId,
      headsign: 'Arena',
      stopIds: ['S1', 'S2', 'S3'],
      ...rest,
    };
    const line = lines.find(({ id }) => id === lineId);
    if (line) line.directions.push(direction);
    else {
      const identity = { id: lineId, name: lineId, shortName: lineId, colour: '#0E6B5A' };
      lines.push({ ...identity, directions: [direction], venueIds: [], isGeolocated });
    }
    for (const service of services) {
      const { stopOffsetsMin = direction.stopIds.map((_, index) => index * 10) } = service;
      serviceDays.push({
        lineId,
        directionId: direction.id,
        date: TODAY,
        firstDeparture: '07:00',
        lastDeparture: '22:00',
        headwayMin: 20,
        tripDurationMin: stopOffsetsMin.at(-1)!,
        stopOffsetsMin,
        ...service,
      });
    }
  }
  return createTimetable({
    lines,
    serviceDays,
    venues: [],
    stops: Object.entries(stops).map(([id, offset]) => ({
      id,
      name_fr: `Arrêt ${id}`,
      name_en: `Stop ${id}`,
      venueId: null,
      ...getPoint(...offset),
    })),
  });
}

export function createSingleTrip(time: string, service: Partial<ServiceDay> = {}) {
  return { firstDeparture: time, lastDeparture: time, ...service };
}

export interface ReportFixture {
  time: string;
  eastMeters: number;
  northMeters?: number;
  vehicleId?: string;
  directionId?: string;
  nextStopId?: string;
}

/** Matches `reports` in order, as the server does, and returns each vehicle's last position. */
export function matchReports(
  timetable: Timetable,
  reports: ReportFixture[],
  storedVehicles: VehiclePosition[] = [],
) {
  const vehicles = new Map(storedVehicles.map((vehicle) => [vehicle.vehicleId, vehicle]));
  for (const fixture of reports) {
    const { vehicleId = 'bus-1', directionId = 'L1-out', nextStopId } = fixture;
    const direction = timetable.directionsById.get(directionId)!;
    const report = {
      vehicleId,
      directionId,
      nextStopId,
      lineId: direction.lineId,
      timestamp: formatDateTime(parseEventTime(fixture.time)),
      ...getPoint(fixture.eastMeters, fixture.northMeters),
    };
    const previous = vehicles.get(vehicleId);
    const lineVehicles = [...vehicles.values()];
    vehicles.set(vehicleId, matchVehicle(timetable, { report, direction, previous, lineVehicles }));
  }
  return [...vehicles.values()];
}

export function createContext(timetable: Timetable, time: string, reports: ReportFixture[] = []) {
  const nowMs = parseEventTime(time);
  const vehicles = matchReports(timetable, reports);
  return { nowMs, live: createLiveState(timetable, { vehicles, nowMs }) };
}

/** Returns the next departures of L1-out at `stopIndex`. */
export function getTestDepartures(
  timetable: Timetable,
  query: { stopIndex: number; time: string; reports?: ReportFixture[]; limit?: number },
) {
  const { stopIndex, time, reports, limit = 2 } = query;
  const call = findStopCall(timetable, 'L1-out', stopIndex)!;
  return getDepartures(timetable, call, { ...createContext(timetable, time, reports), limit });
}

export function formatDeparture({ timeMs, source }: { timeMs: number; source: string }) {
  return `${formatClockTime(timeMs)} ${source}`;
}
