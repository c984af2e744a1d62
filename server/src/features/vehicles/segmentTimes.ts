import {
  addSegmentSample,
  estimateSegmentSeconds,
  getElement,
  groupBy,
  type Direction,
  type SegmentObservation,
  type SegmentTimes,
  type Timetable,
} from '@tukki/transit';

import type { VehicleTables } from './tables';
import type { Database } from '../../database/connection';

type SegmentRow = VehicleTables['segment_samples'];

/** Returns the row of a segment, which has no samples when `rows` lacks it. */
function getSegmentRow(
  rows: readonly SegmentRow[],
  direction: Direction,
  segmentIndex: number,
): SegmentRow {
  const from_stop_id = getElement(direction.stopIds, segmentIndex);
  const to_stop_id = getElement(direction.stopIds, segmentIndex + 1);
  const storedRow = rows.find(
    (row) =>
      row.direction_id === direction.id &&
      row.from_stop_id === from_stop_id &&
      row.to_stop_id === to_stop_id,
  );
  return storedRow ?? { direction_id: direction.id, from_stop_id, to_stop_id, samples_seconds: [] };
}

export async function saveObservations(
  database: Database,
  timetable: Timetable,
  observations: readonly SegmentObservation[],
): Promise<void> {
  if (observations.length === 0) return;
  const rows = await database
    .selectFrom('segment_samples')
    .selectAll()
    .where('direction_id', 'in', [...new Set(observations.map(({ directionId }) => directionId))])
    .execute();

  const changedRows = new Set<SegmentRow>();
  for (const { directionId, segmentIndex, seconds } of observations) {
    const direction = timetable.directionsById.get(directionId);
    if (!direction) throw new RangeError(`directionId "${directionId}" is not in the timetable`);
    const row = getSegmentRow([...changedRows, ...rows], direction, segmentIndex);
    row.samples_seconds = addSegmentSample(row.samples_seconds, seconds);
    changedRows.add(row);
  }

  await database
    .insertInto('segment_samples')
    .values([...changedRows])
    .onConflict((conflict) =>
      conflict
        .columns(['direction_id', 'from_stop_id', 'to_stop_id'])
        .doUpdateSet(({ ref }) => ({ samples_seconds: ref('excluded.samples_seconds') })),
    )
    .execute();
}

/** Directions without any measurement are left out. */
export async function selectSegmentTimes(
  database: Database,
  timetable: Timetable,
): Promise<SegmentTimes> {
  const rows = await database.selectFrom('segment_samples').selectAll().execute();
  const rowsByDirectionId = groupBy(rows, (row) => row.direction_id);
  const entries = [...timetable.directionsById.values()].flatMap((direction) => {
    const directionRows = rowsByDirectionId.get(direction.id);
    if (!directionRows) return [];
    const seconds = direction.stopIds
      .slice(1)
      .map((_, index) => getSegmentRow(directionRows, direction, index))
      .map((row) => estimateSegmentSeconds(row.samples_seconds));
    return [[direction.id, seconds] as const];
  });
  return Object.fromEntries(entries);
}
