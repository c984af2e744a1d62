import { addDays, formatClockTime, getEventDate, MS_PER_HOUR } from '@tukki/transit';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { checkDatabaseIsSeedable, recordSeededData } from './seedGuard';
import demo from '../../dev/network/demo.json';
import type { Dependencies } from '../src/context';
import { importAccreditations } from '../src/features/importers/accreditations';
import { importAirportTrips } from '../src/features/importers/airportTrips';
import { importFaq, importNotices } from '../src/features/importers/content';
import { runImport } from '../src/features/importers/runImport';
import { importTimetable } from '../src/features/importers/timetable/importTimetable';

const NETWORK_DIRECTORY = fileURLToPath(new URL('../../dev/network', import.meta.url));
const PAST_DAY_COUNT = 2;
const FUTURE_DAY_COUNT = 30;
const AIRPORT_TRIP_DELAY_MS = 30 * MS_PER_HOUR;

/** Writes the demo's files, dated around `nowMs`, as operations would hand them in. */
async function writeDemoFiles(outputDirectory: string, nowMs: number): Promise<void> {
  const today = getEventDate(nowMs);
  for (const fileName of await readdir(NETWORK_DIRECTORY)) {
    const template = await readFile(join(NETWORK_DIRECTORY, fileName), 'utf8');
    const text = template
      .replaceAll('{startDate}', addDays(today, -PAST_DAY_COUNT))
      .replaceAll('{endDate}', addDays(today, FUTURE_DAY_COUNT));
    await writeFile(join(outputDirectory, fileName), text);
  }
  await writeFile(
    join(outputDirectory, 'accreditations.csv'),
    ['accreditation_number', ...Object.values(demo.logins)].join('\n'),
  );
  const tripMs = nowMs + AIRPORT_TRIP_DELAY_MS;
  await writeFile(
    join(outputDirectory, 'airport_trips.csv'),
    'accreditation_number,date,time,pickup_stop_id\n' +
      `${demo.logins.airportRider},${getEventDate(tripMs)},${formatClockTime(tripMs)},S1`,
  );
}

/**
 * Imports the demo network in one transaction and returns the test logins, as lines to print.
 * Throws `ImportError` when the database holds data from another source.
 */
export async function seedDemo({
  database,
  clock,
  config,
}: Pick<Dependencies, 'database' | 'clock' | 'config'>): Promise<string[]> {
  const nowMs = clock.getNowMs();
  const accreditationHashKey = config.ACCREDITATION_HASH_KEY;
  const directory = await mkdtemp(join(tmpdir(), 'tukki-demo-'));
  try {
    await writeDemoFiles(directory, nowMs);
    const options = { database, nowMs, accreditationHashKey, reportProgress: () => undefined };
    await runImport(options, async (context) => {
      await checkDatabaseIsSeedable(context.database);
      await context.database.deleteFrom('airport_trips').execute();
      await importTimetable(directory, context);
      await importFaq(join(directory, 'faq.csv'), context);
      await importNotices(join(directory, 'notices.csv'), context);
      await importAccreditations(join(directory, 'accreditations.csv'), context);
      await importAirportTrips(join(directory, 'airport_trips.csv'), context);
      await recordSeededData(context.database);
    });
  } finally {
    await rm(directory, { recursive: true });
  }
  const { rider, secondRider, airportRider } = demo.logins;
  return [`Test logins: ${rider}, ${secondRider}, ${airportRider} (airport trip in 30 h)`];
}
