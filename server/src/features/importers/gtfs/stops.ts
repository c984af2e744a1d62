import type { Locale, Stop, Venue } from '@tukki/transit';
import { z } from 'zod';

import type { GtfsFeed, GtfsRow } from './gtfsFeed';
import { allowEmpty, idField, nameField } from '../csv/fields';
import { readInputFile } from '../csv/inputFile';
import { type ParseContext, parseCsv } from '../csv/parseCsv';
import type { ErrorCollector, Located } from '../importErrors';

interface VenueLinks {
  venues: Located<Venue>[];
  venueIdsByStopId: Map<string | undefined, string>;
}

/** Reads the file that links stops, or stations with all their stops, to venues. */
export async function readVenueLinks(
  path: string | undefined,
  feed: GtfsFeed,
  context: ParseContext,
): Promise<VenueLinks> {
  const stopIds = new Set(feed.stops.map((row) => row.stop_id));
  const schema = z.object({
    stop_id: idField.refine((id) => stopIds.has(id), 'is not in stops.txt'),
    venue_id: idField,
    name_fr: allowEmpty(nameField),
    name_en: allowEmpty(nameField),
  });
  const rows = path ? parseCsv(await readInputFile(path), schema, context).rows : [];
  context.errors.checkUnique(rows, 'stop_id', (row) => row.stop_id);

  const venuesById = new Map<string, Located<Venue>>();
  for (const { location, venue_id: id, name_fr = '', name_en = '' } of rows) {
    const venue = venuesById.get(id) ?? { location, id, name_fr, name_en };
    venuesById.set(id, venue);
    for (const [column, name] of [
      ['name_fr', name_fr],
      ['name_en', name_en],
    ] as const) {
      if (!venue[column]) {
        context.errors.addCellError(location, column, name, `is empty in the venue's first row`);
      } else if (name && name !== venue[column]) {
        const reason = `differs from row ${venue.location.rowNumber} of the same venue`;
        context.errors.addCellError(location, column, name, reason);
      }
    }
  }
  return {
    venues: [...venuesById.values()],
    venueIdsByStopId: new Map(rows.map((row) => [row.stop_id, row.venue_id])),
  };
}

function createStopNameTranslator(
  feed: GtfsFeed,
  locale: Locale,
): (stop: GtfsRow<'stops'>) => string | undefined {
  const rows = feed.translations.filter(
    ({ table_name, field_name, language }) =>
      table_name === 'stops' &&
      field_name === 'stop_name' &&
      language.toLowerCase().split('-')[0] === locale,
  );
  const translationsByStopId = new Map(rows.map((row) => [row.record_id, row.translation]));
  const translationsByName = new Map(rows.map((row) => [row.field_value, row.translation]));
  return (stop) => translationsByStopId.get(stop.stop_id) || translationsByName.get(stop.stop_name);
}

/**
 * Returns the stops that a trip calls at or the venues file names. Stations, entrances and disused
 * stops are left out: as a rider's nearest stop they would show no departure.
 */
export function createStops(
  feed: GtfsFeed,
  { venueIdsByStopId }: VenueLinks,
  errors: ErrorCollector,
): Located<Stop>[] {
  const servedStopIds = new Set(feed.stop_times.map((row) => row.stop_id));
  const stationIds = new Set(feed.stops.map((row) => row.parent_station));
  const translateToFrench = createStopNameTranslator(feed, 'fr');
  const translateToEnglish = createStopNameTranslator(feed, 'en');

  return feed.stops.flatMap((row) => {
    const { location, stop_id: id, stop_name: name, stop_lat: lat, stop_lon: lon } = row;
    const isVenueStop = venueIdsByStopId.has(id) && !stationIds.has(id);
    if (!servedStopIds.has(id) && !isVenueStop) return [];
    if (name === undefined || lat === undefined || lon === undefined) {
      errors.addCellError(location, 'stop_id', id, 'needs stop_name, stop_lat and stop_lon');
      return [];
    }
    return {
      location,
      id,
      name_fr: translateToFrench(row) ?? name,
      name_en: translateToEnglish(row) ?? name,
      lat,
      lon,
      venueId: venueIdsByStopId.get(id) ?? venueIdsByStopId.get(row.parent_station) ?? null,
    };
  });
}
