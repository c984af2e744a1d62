import { beforeEach, describe, expect, it } from 'vitest';

import { writeInputFile, writeTimetable } from './testing/files';
import { createTestCli } from './testing/testCli';
import { insertAccreditations } from '../../testing/fixtures';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
const cli = createTestCli(testDatabase);

const HEADER = 'accreditation_number,date,time,pickup_stop_id';
const TRIP_ROW = 'RIDER001,2026-11-14,16:00,S1';

function writeTrips(...rows: string[]) {
  return writeInputFile([HEADER, ...rows].join('\n'));
}

async function confirmImportedTrip() {
  await cli.apply('import-airport-trips', writeTrips(TRIP_ROW));
  const rider = await (await startTestApp(testDatabase)).signIn('RIDER001');
  const tripId = (await rider.get('/airport-trip')).body.id;
  await rider.post(`/airport-trip/${tripId}/confirm`).expect(200);
  return { tripId, getTrip: () => rider.get('/airport-trip') };
}

beforeEach(async () => {
  await cli.apply('import-timetable', writeTimetable());
  await insertAccreditations(testDatabase.database, ['RIDER001', 'RIDER002', '00123456']);
});

describe('import-airport-trips', () => {
  it('keeps the id and confirmation of an unchanged trip, however it is spelled', async () => {
    const { tripId, getTrip } = await confirmImportedTrip();

    await cli.apply('import-airport-trips', writeTrips('rider001,14/11/2026,4:00 PM,S1'));

    expect((await getTrip()).body).toMatchObject({ id: tripId, confirmed: true });
  });

  it.each([
    ['date', 'RIDER001,2026-11-15,16:00,S1'],
    ['time', 'RIDER001,2026-11-14,17:00,S1'],
    ['stop', 'RIDER001,2026-11-14,16:00,S2'],
  ])('gives a trip a new id and no confirmation when its %s changes', async (_field, row) => {
    const { tripId, getTrip } = await confirmImportedTrip();

    await cli.apply('import-airport-trips', writeTrips(row));

    const { body } = await getTrip();
    expect(body).toMatchObject({ confirmed: false, confirmedAt: null });
    expect(body.id).not.toBe(tripId);
  });

  it('keeps the trip of a rider who is not in the file', async () => {
    const { getTrip } = await confirmImportedTrip();

    await cli.apply('import-airport-trips', writeTrips('RIDER002,2026-11-15,09:00,S2'));

    expect((await getTrip()).body.confirmed).toBe(true);
  });

  it('prints what changed', async () => {
    await confirmImportedTrip();

    const file = writeTrips('RIDER001,2026-11-14,17:00,S1', 'RIDER002,2026-11-15,09:00,S2');

    expect(await cli.apply('import-airport-trips', file)).toEqual([
      'Airport trips: 1 added, 1 changed, 0 unchanged',
      'Confirmations cleared: 1',
    ]);
  });

  it.each([
    ['NOBODY01,2026-11-14,16:00,S1', '"NOBODY01" is not accredited'],
    ['RIDER002,2026-11-14,16:00,S9', 'pickup_stop_id "S9" is not the id of a stop'],
    ['RIDER002,2026-11-14,24:30,S1', 'time "24:30" is after 23:59'],
    ['RIDER001,2026-11-15,16:00,S1', '"RIDER001" is also in row 2'],
  ])('refuses the row %s', async (row, expectedReason) => {
    expect(await cli.getErrors('import-airport-trips', writeTrips(TRIP_ROW, row))).toEqual([
      expect.stringContaining(expectedReason),
    ]);
  });
});

it('keeps a confirmation when the timetable is imported again', async () => {
  const { getTrip } = await confirmImportedTrip();

  await cli.apply('import-timetable', writeTimetable());

  expect((await getTrip()).body.confirmed).toBe(true);
});

it('removes the listed trips', async () => {
  const { getTrip } = await confirmImportedTrip();

  await cli.apply('remove-airport-trips', writeInputFile('accreditation_number\nRIDER001'));

  expect((await getTrip()).status).toBe(204);
});

describe('export-airport-trips', () => {
  it("adds each trip's confirmation", async () => {
    await confirmImportedTrip();
    const file = writeTrips(TRIP_ROW, 'RIDER002,2026-11-15,09:00,S2');
    await cli.apply('import-airport-trips', file);

    expect(await cli.apply('export-airport-trips', file)).toEqual([
      'accreditation_number,date,time,pickup_stop_id,confirmed,confirmed_at',
      'RIDER001,2026-11-14,16:00,S1,true,2026-11-02T10:00:00.000Z',
      'RIDER002,2026-11-15,09:00,S2,false,',
    ]);
  });

  it('shows no confirmation beside a row that is not the stored trip', async () => {
    await confirmImportedTrip();

    const [, row] = await cli.apply(
      'export-airport-trips',
      writeTrips('RIDER001,2026-11-14,18:00,S1'),
    );

    expect(row).toBe('RIDER001,2026-11-14,18:00,S1,,');
  });

  it('keeps formulas and numbers with leading zeros as text', async () => {
    const file = writeInputFile(`${HEADER},team\n00123456,2026-11-14,16:00,S1,=1+1`);
    await cli.apply('import-airport-trips', file);

    const [, row] = await cli.apply('export-airport-trips', file);

    expect(row).toBe(`"'00123456",2026-11-14,16:00,S1,"'=1+1",false,`);
  });

  it('refreshes its own output without adding the columns again', async () => {
    const file = writeTrips('00123456,2026-11-14,16:00,S1');
    await cli.apply('import-airport-trips', file);
    const firstExport = await cli.apply('export-airport-trips', file);

    expect(await cli.apply('export-airport-trips', writeInputFile(firstExport.join('\n')))).toEqual(
      [
        'accreditation_number,date,time,pickup_stop_id,confirmed,confirmed_at',
        "'00123456,2026-11-14,16:00,S1,false,",
      ],
    );
  });
});
