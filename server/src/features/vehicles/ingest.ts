import type { PositionReport, Timetable } from '@tukki/transit';

import { applyReports } from './applyReports';
import { lockLines, saveVehicles, selectVehicleStates } from './queries';
import type { IngestResult, Rejection } from './schemas';
import { saveObservations } from './segmentTimes';
import { validateReport } from './validateReport';
import { splitIntoBatches } from '../../common/batches';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';

/** Bounds how long one transaction holds its locks and the event loop. */
const REPORTS_PER_TRANSACTION = 50;

function storeReports(
  database: Database,
  timetable: Timetable,
  reports: PositionReport[],
): Promise<void> {
  const lineIds = reports.map(({ lineId }) => lineId);
  const vehicleIds = reports.map(({ vehicleId }) => vehicleId);
  return database.transaction().execute(async (transaction) => {
    await lockLines(transaction, lineIds);
    const storedVehicles = await selectVehicleStates(transaction, { lineIds, vehicleIds });
    const { vehicles, observations } = applyReports(timetable, storedVehicles, reports);
    await saveVehicles(transaction, vehicles);
    await saveObservations(transaction, timetable, observations);
  });
}

/** Stores the valid rows. One that is older than its vehicle's position is accepted and unused. */
export async function ingestPositions(
  { database, feedStore, clock }: Pick<AppContext, 'database' | 'feedStore' | 'clock'>,
  rows: readonly unknown[],
): Promise<IngestResult> {
  const timetable = await feedStore.getTimetable();
  const reports: PositionReport[] = [];
  const rejected: Rejection[] = [];
  for (const [index, row] of rows.entries()) {
    const result = validateReport(row, timetable, clock.getNowMs());
    if ('code' in result) rejected.push({ index, ...result });
    else reports.push(result);
  }

  reports.sort((first, second) => Date.parse(first.timestamp) - Date.parse(second.timestamp));
  for (const batch of splitIntoBatches(reports, REPORTS_PER_TRANSACTION)) {
    await storeReports(database, timetable, batch);
  }
  return { acceptedCount: reports.length, rejected };
}
