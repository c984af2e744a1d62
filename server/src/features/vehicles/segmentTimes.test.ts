import { formatServiceTime, parseServiceTime } from '@tukki/transit';
import { beforeEach, expect, it } from 'vitest';

import { createReport, getTestDateTime } from './testing/positions';
import { createTestTimetable, replaceTimetable } from '../../testing/fixtures';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
let app: Awaited<ReturnType<typeof startTestApp>>;
let rider: Awaited<ReturnType<typeof app.signIn>>;

beforeEach(async () => {
  await replaceTimetable(testDatabase.database, createTestTimetable());
  app = await startTestApp(testDatabase);
  app.clock.set(getTestDateTime('12:00:00'));
  rider = await app.signIn();
});

/** Drives a bus from S1 to just past S2, with one request every 60 s. */
async function driveFirstSegment(startTime: string, speedMps: number) {
  for (let minute = 0; (minute - 1) * 60 * speedMps < 3400; minute++) {
    const time = `${formatServiceTime(parseServiceTime(startTime) + minute * 60)}:00`;
    const positions = [createReport(time, minute * 60 * speedMps, { vehicleId: startTime })];
    await app.operations.post('/operations/vehicle-positions').send({ positions }).expect(200);
  }
  app.clock.advance(5000);
}

it('is empty before any measurement', async () => {
  expect((await rider.get('/segment-times')).body).toEqual({});
});

it('measures a segment across requests and leaves the next one null', async () => {
  await driveFirstSegment('10:00', 15);

  expect((await rider.get('/segment-times?lineId=L1')).body).toEqual({ 'L1-out': [216, null] });
});

it('serves the median of several trips', async () => {
  await driveFirstSegment('10:00', 10);
  await driveFirstSegment('10:20', 15);
  await driveFirstSegment('10:40', 20);

  expect((await rider.get('/segment-times')).body).toEqual({ 'L1-out': [216, null] });
});

it('omits the directions of other lines', async () => {
  await driveFirstSegment('10:00', 15);

  expect((await rider.get('/segment-times?lineId=L2')).body).toEqual({});
});

it('keeps a measurement with its stops when an import inserts a stop before them', async () => {
  await driveFirstSegment('10:00', 15);
  const timetable = createTestTimetable();
  timetable.stops.push({ ...timetable.stops[0]!, id: 'S0', lat: 14.69 });
  timetable.lines[0]!.directions[0]!.stopIds.unshift('S0');
  timetable.serviceDays[0]!.stopOffsetsMin = [0, 4, 15, 26];

  await replaceTimetable(testDatabase.database, timetable);

  expect((await rider.get('/segment-times')).body).toEqual({ 'L1-out': [null, 216, null] });
});

it('answers 304 while the times are unchanged', async () => {
  const { headers } = await rider.get('/segment-times');
  app.clock.advance(60_000);

  const response = await rider.get('/segment-times').set('If-None-Match', headers.etag!);

  expect(response.status).toBe(304);
});

it('leaves the ETag of /feed unchanged', async () => {
  const { headers } = await rider.get('/feed');
  await driveFirstSegment('10:00', 15);

  const response = await rider.get('/feed').set('If-None-Match', headers.etag!);

  expect(response.status).toBe(304);
});
