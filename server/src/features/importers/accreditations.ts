import { sql } from 'kysely';
import { z } from 'zod';

import { accreditationNumberField } from './csv/fields';
import { readInputFile } from './csv/inputFile';
import { parseCsv } from './csv/parseCsv';
import type { Located } from './importErrors';
import type { ImportContext } from './runImport';
import { hashWithKey } from '../auth/hashing';

export const accreditationSchema = z.object({ accreditation_number: accreditationNumberField });

type AccreditationRow = Located<z.output<typeof accreditationSchema>>;

export function addHashes<TRow extends AccreditationRow>(
  rows: TRow[],
  { accreditationHashKey }: ImportContext,
): (TRow & { hash: string })[] {
  return rows.map((row) => ({
    ...row,
    hash: hashWithKey(row.accreditation_number, accreditationHashKey),
  }));
}

/** Returns the file's distinct numbers by their hashes. */
async function readAccreditations(
  path: string,
  context: ImportContext,
): Promise<Map<string, AccreditationRow>> {
  const { rows } = parseCsv(await readInputFile(path), accreditationSchema, context);
  context.errors.throwIfAny();
  context.reportProgress(`Hashing ${rows.length} accreditation numbers`);
  return new Map(addHashes(rows, context).map((row) => [row.hash, row]));
}

export async function importAccreditations(
  path: string,
  context: ImportContext,
): Promise<string[]> {
  const hashes = [...(await readAccreditations(path, context)).keys()];
  context.reportProgress(`Writing ${hashes.length} accreditations`);
  const { numAffectedRows } = await sql`
    INSERT INTO accreditations SELECT unnest(${hashes}::text[]) ON CONFLICT DO NOTHING
  `.execute(context.database);
  const addedCount = Number(numAffectedRows);
  return [`Accreditations: ${addedCount} added, ${hashes.length - addedCount} unchanged`];
}

/**
 * Deletes the rows of `table` for the numbers in the file. A number without a row is no error, so
 * that a growing list can be run again, but it is listed: it may be a typing error.
 */
export async function deleteListedRiders(
  table: 'accreditations' | 'airport_trips',
  path: string,
  context: ImportContext,
): Promise<{ deletedCount: number; notFoundLines: string[] }> {
  const rowsByHash = await readAccreditations(path, context);
  const deletedRows = await context.database
    .deleteFrom(table)
    .where('accreditation_hash', '=', sql<string>`ANY(${[...rowsByHash.keys()]})`)
    .returning('accreditation_hash')
    .execute();
  for (const row of deletedRows) rowsByHash.delete(row.accreditation_hash);
  return {
    deletedCount: deletedRows.length,
    notFoundLines: [...rowsByHash.values()].map(
      ({ location, accreditation_number }) =>
        `Not found: ${accreditation_number} (row ${location.rowNumber})`,
    ),
  };
}

export async function revokeAccreditations(
  path: string,
  context: ImportContext,
): Promise<string[]> {
  const { deletedCount, notFoundLines } = await deleteListedRiders('accreditations', path, context);
  return [`Accreditations: ${deletedCount} revoked`, ...notFoundLines];
}
