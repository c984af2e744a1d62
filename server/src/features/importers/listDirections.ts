import type { ImportContext } from './runImport';

/** Lists the ids that trackers report. A GTFS import derives them, so no input file holds them. */
export async function listDirections({
  database,
}: Pick<ImportContext, 'database'>): Promise<string[]> {
  const directions = await database
    .selectFrom('directions')
    .select(['line_id', 'id', 'headsign'])
    .orderBy('sort_index')
    .execute();
  return [
    'lineId\tdirectionId\theadsign',
    ...directions.map(({ line_id, id, headsign }) => [line_id, id, headsign].join('\t')),
  ];
}
