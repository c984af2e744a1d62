import { writeFile } from 'node:fs/promises';

import { test } from './fixtures';
import type { TestServer } from './testServer';
import demo from '../../dev/network/demo.json';

/** Gives the demo's airport rider another trip, through the operations CLI. */
export async function importAirportTrip(
  server: TestServer,
  date: string,
  time: string,
  stopId: string,
) {
  const path = test.info().outputPath('airport-trips.csv');
  const row = [demo.logins.airportRider, date, time, stopId].join(',');
  await writeFile(path, `accreditation_number,date,time,pickup_stop_id\n${row}\n`);
  await server.runCli('import-airport-trips', path);
}
