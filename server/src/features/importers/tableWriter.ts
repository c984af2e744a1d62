import { type Insertable, sql } from 'kysely';

import { splitIntoBatches } from '../../common/batches';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

const INSERT_BATCH_ROW_COUNT = 2000;
const MAX_LISTED_ID_COUNT = 10;

type OrderedTable = 'venues' | 'stops' | 'lines' | 'directions' | 'faq_entries' | 'notices';

/** By id, a hash of the stored content. */
type ContentHashes = Map<string, string>;

/** Inserts `rows`, which must hold every column. Other properties are ignored. */
export async function insertRows<TTable extends keyof Tables>(
  database: Database,
  table: TTable,
  rows: Required<Insertable<Tables[TTable]>>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, INSERT_BATCH_ROW_COUNT)) {
    await sql`
      INSERT INTO ${sql.table(table)}
      SELECT * FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(batch)})
    `.execute(database);
  }
}

export function addSortIndexes<T>(rows: T[]): (T & { sort_index: number })[] {
  return rows.map((row, index) => ({ ...row, sort_index: index }));
}

export async function selectContentHashes(
  database: Database,
  table: OrderedTable | 'service_bands',
): Promise<ContentHashes> {
  const idColumn = sql.ref(table === 'service_bands' ? 'direction_id' : 'id');
  const { rows } = await sql<{ id: string; hash: string }>`
    SELECT id, md5(string_agg(row_hash, '' ORDER BY row_hash)) AS hash
    FROM (
      SELECT ${idColumn} AS id, md5((to_jsonb(stored) - 'sort_index')::text) AS row_hash
      FROM ${sql.table(table)} AS stored
    ) AS hashed
    GROUP BY id ORDER BY id
  `.execute(database);
  return new Map(rows.map(({ id, hash }) => [id, hash]));
}

export function formatIdList(ids: string[]): string {
  const ellipsis = ids.length > MAX_LISTED_ID_COUNT ? ', …' : '';
  return ids.slice(0, MAX_LISTED_ID_COUNT).join(', ') + ellipsis;
}

/** Returns, for example, `2 added, 1 changed (S4), 0 removed, 27 unchanged`. */
export function describeChanges(before: ContentHashes, after: ContentHashes): string {
  const keptIds = [...after.keys()].filter((id) => before.has(id));
  const changedIds = keptIds.filter((id) => before.get(id) !== after.get(id));
  const removedIds = [...before.keys()].filter((id) => !after.has(id));
  const describeIds = (ids: string[], change: string): string =>
    `${ids.length} ${change}${ids.length > 0 ? ` (${formatIdList(ids)})` : ''}`;
  return [
    `${after.size - keptIds.length} added`,
    describeIds(changedIds, 'changed'),
    describeIds(removedIds, 'removed'),
    `${keptIds.length - changedIds.length} unchanged`,
  ].join(', ');
}
