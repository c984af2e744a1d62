import { addDays, type ScheduleStop, type TimetableData } from '@tukki/transit';

export interface LineFixture {
  id: string;
  shortName?: string;
  name: string;
  /** Stop id and minutes from the first stop, in order. */
  stops: [stopId: string, offsetMin: number][];
  /** First departure, last departure and headway in minutes, from each end. */
  bands: [first: string, last: string, headwayMin: number][];
  /** By default the line also runs in reverse, with the same bands. */
  isOneWay?: boolean;
}

export interface NetworkFixture {
  today: string;
  venues: [id: string, name_fr: string, name_en: string][];
  stops: [id: string, name_fr: string, name_en: string, venueId?: string][];
  lines: LineFixture[];
}

/** Builds an extract with the same service yesterday, today and tomorrow. Headsigns are English. */
export function createExtract(network: NetworkFixture): TimetableData<ScheduleStop> {
  const stops = network.stops.map(([id, name_fr, name_en, venueId]) => ({
    id,
    name_fr,
    name_en,
    venueId: venueId ?? null,
  }));
  const dates = [-1, 0, 1].map((dayCount) => addDays(network.today, dayCount));
  const serviceDays: TimetableData['serviceDays'] = [];

  const lines = network.lines.map((line) => {
    const tripDurationMin = line.stops.at(-1)![1];
    const reversed = line.stops
      .toReversed()
      .map(([stopId, offsetMin]) => [stopId, tripDurationMin - offsetMin] as const);
    const directions = (line.isOneWay ? [line.stops] : [line.stops, reversed]).map(
      (calls, index) => {
        const ids = { lineId: line.id, directionId: `${line.id}-${index === 0 ? 'out' : 'in'}` };
        const stopOffsetsMin = calls.map(([, offsetMin]) => offsetMin);
        for (const date of dates) {
          for (const [firstDeparture, lastDeparture, headwayMin] of line.bands) {
            serviceDays.push({
              ...ids,
              date,
              firstDeparture,
              lastDeparture,
              headwayMin,
              tripDurationMin,
              stopOffsetsMin,
            });
          }
        }
        const stopIds = calls.map(([stopId]) => stopId);
        const headsign = stops.find(({ id }) => id === stopIds.at(-1))!.name_en;
        return { id: ids.directionId, lineId: line.id, headsign, stopIds };
      },
    );
    const { id, name, shortName = id } = line;
    return {
      id,
      name,
      shortName,
      colour: '#0E6B5A',
      directions,
      venueIds: [],
      isGeolocated: false,
    };
  });
  const venues = network.venues.map(([id, name_fr, name_en]) => ({ id, name_fr, name_en }));
  return { lines, stops, venues, serviceDays };
}
