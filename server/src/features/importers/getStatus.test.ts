import { expect, it } from 'vitest';

import { writeInputFile, writeTimetable } from './testing/files';
import { createTestCli } from './testing/testCli';
import { createTestClock, startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
const cli = createTestCli(testDatabase);

async function reportPosition(timestamp: string) {
  const app = await startTestApp(testDatabase);
  const position = { vehicleId: 'B1', lineId: 'L1', directionId: 'L1-out', lat: 14.7, lon: -17.2 };
  await app.operations
    .post('/operations/vehicle-positions')
    .send({ positions: [{ ...position, timestamp }] })
    .expect(200);
}

it('describes an empty database', async () => {
  expect(await cli.apply('get-status')).toEqual([
    'Days covered: none',
    'Lines: 0, of which 0 geolocated',
    'Lines with silent trackers: 0',
    'Accreditations: 0',
    'Unconfirmed airport trips: 0 to come, 0 within 48 h',
  ]);
});

it('prints the days covered', async () => {
  await cli.apply('import-timetable', writeTimetable());

  expect(await cli.apply('get-status')).toContain(
    'Days covered: 30, from 2026-11-01 to 2026-11-30; 29 from today (2026-11-02) on',
  );
});

it('lists a line whose bus last reported 90 s ago', async () => {
  await cli.apply('import-timetable', writeTimetable());
  await reportPosition('2026-11-02T09:58:30Z');

  expect(await cli.apply('get-status')).toContain(
    '  L1: 0 reporting for 1 trip(s) under way; last position: 2026-11-02 09:58',
  );
});

it('does not list a line whose bus reports', async () => {
  await cli.apply('import-timetable', writeTimetable());
  await reportPosition('2026-11-02T09:59:50Z');

  expect(await cli.apply('get-status')).toContain('Lines with silent trackers: 0');
});

it('does not list a line outside its service hours', async () => {
  await cli.apply('import-timetable', writeTimetable());

  const nightCli = createTestCli(testDatabase, createTestClock('2026-11-02T03:00:00Z'));

  expect(await nightCli.apply('get-status')).toContain('Lines with silent trackers: 0');
});

it('counts the unconfirmed airport trips that are still to come', async () => {
  const trips = writeInputFile(`accreditation_number,date,time,pickup_stop_id
RIDER001,2026-11-02,09:00,S1\nRIDER002,2026-11-03,16:00,S1\nRIDER003,2026-11-14,16:00,S1`);
  await cli.apply('import-timetable', writeTimetable());
  await cli.apply('import-accreditations', trips);
  await cli.apply('import-airport-trips', trips);

  expect(await cli.apply('get-status')).toContain(
    'Unconfirmed airport trips: 2 to come, 1 within 48 h',
  );
});
