import { findMinimum, getElement, getOrCreate, normalizeSearchText } from '@tukki/transit';
import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import type { z } from 'zod';

import type { ErrorCollector, Located, RowLocation } from '../importErrors';
import type { InputFile } from './inputFile';

/** The first wins a tie, so that a decimal comma does not split a file of one column. */
const DELIMITERS = [';', '\t', ','];
const MAX_HEADER_ROW_NUMBER = 50;
const PROGRESS_INTERVAL_ROWS = 50_000;

export interface ParseContext {
  errors: ErrorCollector;
  reportProgress: (message: string) => void;
}

export type CsvRow<T> = Located<T> & { cells: string[] };

export interface CsvTable<T> {
  delimiter: string;
  headerCells: string[];
  /** The valid rows. The others are reported to `ParseContext.errors`. */
  rows: CsvRow<T>[];
  /** The first column of the schema, for each invalid row: a reference to it is no new error. */
  invalidRowIds: string[];
}

interface Header {
  delimiter: string;
  rowNumber: number;
  cells: string[];
  keys: string[];
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** Makes `Name FR`, `name-fr` and `name_fr` equal. */
export function getColumnKey(columnName: string): string {
  return normalizeSearchText(columnName).replaceAll(' ', '');
}

/** Returns the row, and the delimiter, that name most of `columns`. Rows above it are titles. */
function findHeader(text: string, columns: string[]): Header | undefined {
  const columnKeys = columns.map(getColumnKey);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map(
      (cells, index) => ({ delimiter, rowNumber: index + 1, cells, keys: cells.map(getColumnKey) }),
    ),
  );
  const countMissing = ({ keys }: Header): number =>
    columnKeys.filter((key) => !keys.includes(key)).length;
  const minMissingCount = Math.min(...candidates.map(countMissing));
  return findMinimum(
    candidates.filter((candidate) => countMissing(candidate) === minMissingCount),
    ({ cells }) => -cells.length,
  );
}

function listHeaderErrors(header: Header, schema: z.ZodObject): string[] {
  return Object.entries(schema.shape).flatMap(([column, field]) => {
    const columnKey = getColumnKey(column);
    const count = header.keys.filter((key) => key === columnKey).length;
    if (count > 1) return [`column ${column} appears ${count} times`];
    const isRequired = !field.safeParse(undefined).success;
    return count === 0 && isRequired ? [`column ${column} is missing`] : [];
  });
}

/** Returns a function that gives a row's values, or reports its errors and gives undefined. */
function createRowParser(
  header: Header,
  schema: z.ZodObject,
  errors: ErrorCollector,
): (cells: string[], location: RowLocation) => object | undefined {
  const columns = Object.entries(schema.shape)
    .map(([name, field]) => ({
      name,
      field,
      index: header.keys.indexOf(getColumnKey(name)),
      // Timetables repeat few distinct ids and times over many rows.
      resultsByText: new Map<string, z.ZodSafeParseResult<unknown>>(),
    }))
    .filter(({ index }) => index >= 0);

  return (cells, location) => {
    if (!cells.slice(header.cells.length).every(isBlank)) {
      errors.addRowError(
        location,
        `has ${cells.length} cells but the header has ${header.cells.length}. ` +
          `Put quotes around a value that contains ${JSON.stringify(header.delimiter)}.`,
      );
      return undefined;
    }
    const row: Record<string, unknown> = { location, cells };
    let isValid = true;
    for (const { name, field, index, resultsByText } of columns) {
      const text = cells[index]?.trim() ?? '';
      const result = getOrCreate(resultsByText, text, () => field.safeParse(text));
      row[name] = result.data;
      isValid &&= result.success;
      for (const { path, message } of result.error?.issues ?? []) {
        const reason = typeof path[0] === 'number' ? `item ${path[0] + 1} ${message}` : message;
        errors.addCellError(location, name, text, reason);
      }
    }
    return isValid ? row : undefined;
  };
}

/** Parses a table whose columns are the keys of `schema`. Every import reads through it. */
export function parseCsv<TSchema extends z.ZodObject>(
  { fileName, bytes }: InputFile,
  schema: TSchema,
  context: ParseContext,
): CsvTable<z.output<TSchema>> {
  const errors: ErrorCollector = context.errors;
  if (!isUtf8(bytes) || bytes.includes(0)) {
    errors.throwWith(`${fileName}: the file is not UTF-8 text. Save it as "CSV UTF-8".`);
  }
  const text = new TextDecoder()
    .decode(bytes)
    .replace(/\r+\n?/g, '\n')
    .normalize();

  const columns = Object.keys(schema.shape);
  const header = findHeader(text, columns);
  if (!header) errors.throwWith(`${fileName}: the file is empty; expected ${columns.join(', ')}`);
  const headerErrors = listHeaderErrors(header, schema);
  if (headerErrors.length > 0) errors.throwWith(`${fileName}: ${headerErrors.join('; ')}`);

  const parseRow = createRowParser(header, schema, errors);
  const idIndex = header.keys.indexOf(getColumnKey(getElement(columns, 0)));
  const rows: CsvRow<z.output<TSchema>>[] = [];
  const invalidRowIds: string[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step: ({ data: cells, errors: [quoteError] }) => {
      const location = { fileName, rowNumber: ++rowNumber };
      if (rowNumber <= header.rowNumber || cells.every(isBlank)) return;
      if (quoteError) return errors.addRowError(location, quoteError.message);
      const row = parseRow(cells, location);
      if (row) rows.push(row as CsvRow<z.output<TSchema>>);
      else invalidRowIds.push(cells[idIndex]?.trim() ?? '');
      if (rowNumber % PROGRESS_INTERVAL_ROWS === 0) {
        context.reportProgress(`${fileName}: read ${rowNumber} rows`);
      }
    },
  });
  return { delimiter: header.delimiter, headerCells: header.cells, rows, invalidRowIds };
}
