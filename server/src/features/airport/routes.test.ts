import { beforeEach, expect, it } from 'vitest';

import { createTestTimetable, hashTestNumber, replaceTimetable } from '../../testing/fixtures';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const TRIP_ID = '00000000-0000-4000-8000-000000000001';
const CONFIRM_PATH = `/airport-trip/${TRIP_ID}/confirm`;

const testDatabase = useTestDatabase();
let app;
let rider;

beforeEach(async () => {
  await replaceTimetable(testDatabase.database, createTestTimetable());
  app = await startTestApp(testDatabase);
  rider = await app.signIn('RIDER001');
  await testDatabase.database
    .insertInto('airport_trips')
    .values({
      id: TRIP_ID,
      accreditation_hash: hashTestNumber('RIDER001'),
      date: '2026-11-03',
      time: '16:00',
      pickup_stop_id: 'S1',
    })
    .execute();
});

it("serves the rider's trip", async () => {
  expect((await rider.get('/airport-trip')).body).toEqual({
    id: TRIP_ID,
    date: '2026-11-03',
    time: '16:00',
    pickupStopId: 'S1',
    confirmed: false,
    confirmedAt: null,
  });
});

it('responds with 204 to a rider without a trip', async () => {
  const otherRider = await app.signIn('RIDER002');

  expect((await otherRider.get('/airport-trip')).status).toBe(204);
});

it("records a confirmation, which the rider's other sessions see", async () => {
  await rider.post(CONFIRM_PATH).expect(200);

  const otherSession = await app.signIn('RIDER001');

  expect((await otherSession.get('/airport-trip')).body).toMatchObject({
    confirmed: true,
    confirmedAt: '2026-11-02T10:00:00.000Z',
  });
});

it('keeps the first confirmedAt when Confirm is sent twice', async () => {
  await rider.post(CONFIRM_PATH).expect(200);
  app.clock.set('2026-11-02T10:05:00Z');

  expect((await rider.post(CONFIRM_PATH)).body.confirmedAt).toBe('2026-11-02T10:00:00.000Z');
});

it("does not let a rider confirm another's trip", async () => {
  const otherRider = await app.signIn('RIDER002');

  await otherRider.post(CONFIRM_PATH).expect(404);

  expect((await rider.get('/airport-trip')).body.confirmed).toBe(false);
});

it.each(['00000000-0000-4000-8000-000000000002', 'not-a-uuid'])(
  'refuses to confirm the id %s, which is not the current trip',
  async (id) => {
    const response = await rider.post(`/airport-trip/${id}/confirm`);

    expect(response).toMatchObject({ status: 404, body: { code: 'airport_trip_not_found' } });
  },
);
