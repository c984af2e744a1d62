import { beforeEach, describe, expect, it } from 'vitest';

import { createTrackingRequest } from './testing/requests';
import { startTrackingHarness, type TrackingHarness } from './testing/trackingHarness';
import { startTestApp } from '../../testing/testApp';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
let harness: TrackingHarness;

beforeEach(async () => {
  harness = await startTrackingHarness(testDatabase);
});

function postTracking(overrides = {}, client = harness.rider) {
  return client.post('/trackings').send(createTrackingRequest(overrides));
}

describe('POST /trackings', () => {
  const ID = '7b0c3f0e-8f0a-4a53-9d55-0c2f5a1d9e11';

  it('returns the active tracking without its tokens', async () => {
    expect((await postTracking({ id: ID })).body).toEqual({
      id: ID,
      type: 'line',
      lineId: 'L1',
      directionId: 'L1-out',
      vehicleId: null,
      stopId: 'S2',
      stopIndex: 1,
      leadMin: 5,
      state: 'active',
      startedAt: '2026-11-02T10:02:00.000Z',
      plannedDepartureAt: null,
      alertedAt: null,
    });
  });

  it('stores one tracking when the request is sent twice at once', async () => {
    await Promise.all([postTracking({ id: ID }).expect(200), postTracking({ id: ID }).expect(200)]);

    expect(await harness.getRows()).toHaveLength(1);
  });

  it('keeps the alerted state on a repeated request', async () => {
    await postTracking({ id: ID });
    await harness.moveBus('10:06:00', 290);

    expect((await postTracking({ id: ID })).body.state).toBe('alerted');
  });

  it('keeps the live activity token when a repeated request has none', async () => {
    await postTracking({ id: ID });

    await postTracking({ id: ID, liveActivityToken: null });

    expect(await harness.getRows()).toMatchObject([{ live_activity_token: 'bb01' }]);
  });

  it('accepts three of five concurrent trackings', async () => {
    const responses = await Promise.all(Array.from({ length: 5 }, () => postTracking()));

    expect(responses.map(({ body }) => body.code ?? body.state).sort()).toEqual([
      'active',
      'active',
      'active',
      'tracking_limit_reached',
      'tracking_limit_reached',
    ]);
  });

  it('accepts a repeat of the third tracking', async () => {
    await Promise.all([postTracking(), postTracking(), postTracking({ id: ID })]);

    expect((await postTracking({ id: ID })).status).toBe(200);
  });

  it('accepts twelve trackings from one accreditation, however often it signs in', async () => {
    for (let index = 0; index < 13; index++) await postTracking({}, await harness.app.signIn());

    expect(await harness.getRows()).toHaveLength(12);
  });

  it('answers 429 to the 61st request in a minute', async () => {
    for (let index = 0; index < 60; index++) await postTracking({ id: ID }).expect(200);

    expect((await postTracking({ id: ID })).status).toBe(429);
  });

  it('fails with push_unavailable for a platform without credentials', async () => {
    const { ios } = harness.app.context.pushSenders;
    const rider = await (await startTestApp(testDatabase, { pushSenders: { ios } })).signIn();

    const response = await postTracking({ platform: 'android' }, rider);

    expect(response.body).toMatchObject({ status: 422, code: 'push_unavailable' });
  });

  it.each([
    [{ lineId: 'L9' }, 'removed'],
    [{ stopId: 'S3', stopIndex: 2 }, 'removed'],
    [{ plannedDepartureAt: '2026-11-02T10:12:00Z' }, 'removed'],
    [{ plannedDepartureAt: '2026-11-02T09:51:00Z' }, 'departed'],
    [{ plannedDepartureAt: '2026-11-02T21:51:00Z' }, 'too_early'],
  ])('has nothing to track for %j', async (overrides, detail) => {
    const response = await postTracking(overrides);

    expect(response.body).toMatchObject({ status: 422, code: 'nothing_to_track', detail });
  });

  it('answers 401 to a session that was revoked while it was cached', async () => {
    await harness.rider.get('/trackings').expect(200);
    await testDatabase.database.deleteFrom('accreditations').execute();

    expect((await postTracking()).status).toBe(401);
  });
});

it('GET /trackings gives the current state', async () => {
  await harness.startTracking();
  await harness.moveBus('10:06:00', 290);

  expect((await harness.rider.get('/trackings')).body).toMatchObject([
    { state: 'alerted', alertedAt: '2026-11-02T10:06:00.000Z' },
  ]);
});

describe("another rider's tracking", () => {
  let id: string;
  let otherRider: TrackingHarness['rider'];

  beforeEach(async () => {
    ({ id } = await harness.startTracking());
    otherRider = await harness.app.signIn('RIDER002');
  });

  it('is not listed', async () => {
    expect((await otherRider.get('/trackings')).body).toEqual([]);
  });

  it('cannot be replaced', async () => {
    await postTracking({ id, pushToken: 'cc01' }, otherRider).expect(409);

    expect(await harness.getRows()).toMatchObject([{ push_token: 'aa01' }]);
  });

  it('cannot be updated', async () => {
    await otherRider.patch(`/trackings/${id}`).send({ pushToken: 'cc01' }).expect(404);

    expect(await harness.getRows()).toMatchObject([{ push_token: 'aa01' }]);
  });

  it('cannot be stopped', async () => {
    await otherRider.delete(`/trackings/${id}`).expect(204);

    expect(await harness.getRows()).toHaveLength(1);
  });
});
