import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { ZipFile } from 'yazl';

import { useTestDatabase } from '../../../testing/testDatabase';
import { createGtfsTripFiles, GTFS_FILES, writeGtfs, writeInputFile } from '../testing/files';
import { createTestCli } from '../testing/testCli';

const cli = createTestCli(useTestDatabase());

function createZip(files: Record<string, string>, directoryPrefix = '') {
  const zip = new ZipFile();
  for (const [name, text] of Object.entries(files)) {
    zip.addBuffer(Buffer.from(text), directoryPrefix + name);
  }
  zip.end();
  return buffer(zip.outputStream);
}

/** Overwrites the uncompressed size of the last entry in the central directory. */
function declareLastEntrySize(zip: Buffer, byteCount: number) {
  zip.writeUInt32LE(byteCount, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

describe('zip files', () => {
  it.each(['', 'feed/'])('imports a zip with its files under "%s"', async (directoryPrefix) => {
    const path = writeInputFile(await createZip(GTFS_FILES, directoryPrefix));

    expect(await cli.apply('import-gtfs', path)).toContain('Trips: 1 of 1 imported');
  });

  it('refuses a zip that expands beyond the limit', async () => {
    const path = writeInputFile(declareLastEntrySize(await createZip(GTFS_FILES), 900_000_000));

    expect(await cli.getErrors('import-gtfs', path)).toEqual([
      expect.stringContaining('uncompressed: 901 MB is over the limit of 50 MB'),
    ]);
  });

  it('refuses an entry that expands beyond its declared size', async () => {
    const path = writeInputFile(declareLastEntrySize(await createZip(GTFS_FILES), 10));

    expect(await cli.getErrors('import-gtfs', path)).toEqual([
      expect.stringContaining('too many bytes in the stream'),
    ]);
  });

  it('refuses a file that is not a zip', async () => {
    expect(await cli.getErrors('import-gtfs', writeInputFile('<html>'))).toEqual([
      expect.stringContaining('is not a readable zip file'),
    ]);
  });
});

describe('time zones', () => {
  const writeAgency = (timeZone: string) =>
    writeGtfs({ 'agency.txt': `agency_timezone\n${timeZone}` });

  it.each(['America/New_York', 'Europe/London', 'Dakar'])('refuses %s', async (timeZone) => {
    expect(await cli.getErrors('import-gtfs', writeAgency(timeZone))).toEqual([
      expect.stringContaining('pass --assume-event-time-zone'),
    ]);
  });

  it('keeps the times as written with --assume-event-time-zone', async () => {
    await cli.apply('import-gtfs', writeAgency('America/New_York'), '--assume-event-time-zone');

    expect((await cli.getFeed()).serviceDays).toMatchObject([{ firstDeparture: '07:00' }]);
  });
});

it.each([
  ['stops.txt is missing or empty', { 'stops.txt': '' }],
  ['row 3: stop_id "Z" is not in stops.txt', createGtfsTripFiles({ T1: 'A 07:00, Z 07:10' })],
  ['"00:10" is before the previous stop', createGtfsTripFiles({ T1: 'A 23:50, B 00:10' })],
  ['is empty at the first or last stop', createGtfsTripFiles({ T1: 'A 07:00, B' })],
  ['service_id "X" is not in calendar', { 'trips.txt': 'trip_id,route_id,service_id\nT1,R1,X' }],
  [
    'over the limit of 1000000',
    {
      'frequencies.txt': `trip_id,start_time,end_time,headway_secs${'\nT1,0:00,24:00,1'.repeat(12)}`,
    },
  ],
])('reports: %s', async (expectedReason, files) => {
  expect(await cli.getErrors('import-gtfs', writeGtfs(files))).toEqual([
    expect.stringContaining(expectedReason),
  ]);
});

it('refuses a geolocated line id that is not a route', async () => {
  expect(await cli.getErrors('import-gtfs', writeGtfs(), '--geolocated-line-ids', 'R1,R9')).toEqual(
    ['--geolocated-line-ids: "R9" is not a route_id in routes.txt'],
  );
});

it('names a trip that it leaves out', async () => {
  const directory = writeGtfs(createGtfsTripFiles({ T1: 'A 07:00, C 07:15', T2: 'A 08:00' }));

  expect(await cli.apply('import-gtfs', directory)).toContain(
    'Left out, trips that run on no date or have under two stops: 1 (T2)',
  );
});
