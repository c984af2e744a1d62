import Papa from 'papaparse';

import { isSameTrip, readAirportTrips } from './airportTrips';
import { getColumnKey } from './csv/parseCsv';
import type { ImportContext } from './runImport';

const ADDED_COLUMNS = ['confirmed', 'confirmed_at'];
const BYTE_ORDER_MARK = '\uFEFF';

/** A formula, or digits that a spreadsheet would change: a leading zero, 12 or more, or `12E345`. */
const UNSAFE_CELL_PATTERN = /^(\s*[=+\-@]|[\t\r]|(0\d+|\d{12,}|\d+E\d+)$)/i;

/**
 * Returns the file with each trip's confirmation. The added cells are empty where the row is not
 * the rider's stored trip, since a confirmation would then be for another time or stop.
 */
export async function exportAirportTrips(path: string, context: ImportContext): Promise<string[]> {
  const { delimiter, headerCells, rows } = await readAirportTrips(path, context);
  context.errors.throwIfAny();

  const addedKeys = ADDED_COLUMNS.map(getColumnKey);
  const keptIndexes = headerCells.flatMap((cell, index) =>
    addedKeys.includes(getColumnKey(cell)) ? [] : index,
  );
  const getKeptCells = (cells: string[]): string[] =>
    keptIndexes.map((index) => cells[index] ?? '');
  const records = rows.map((row) => {
    const trip = row.storedTrip && isSameTrip(row, row.storedTrip) ? row.storedTrip : undefined;
    const confirmed = trip ? String(trip.confirmed_at !== null) : '';
    return [...getKeptCells(row.cells), confirmed, trip?.confirmed_at?.toISOString() ?? ''];
  });
  const csv = Papa.unparse([[...getKeptCells(headerCells), ...ADDED_COLUMNS], ...records], {
    delimiter,
    newline: '\n',
    escapeFormulae: UNSAFE_CELL_PATTERN,
  });
  // Excel reads accents correctly only after a byte-order mark.
  return [/\P{ASCII}/u.test(csv) ? BYTE_ORDER_MARK + csv : csv];
}
