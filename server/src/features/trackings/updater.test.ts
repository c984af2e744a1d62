import { beforeEach, expect, it } from 'vitest';

import { startTrackingHarness, type TrackingHarness } from './testing/trackingHarness';
import { useTestDatabase } from '../../testing/testDatabase';

const testDatabase = useTestDatabase();
let harness: TrackingHarness;

beforeEach(async () => {
  harness = await startTrackingHarness(testDatabase);
});

it('sends the first update at once, to the live activity token', async () => {
  await harness.startTracking();

  await harness.moveBus('10:02:00', 530);

  expect(harness.getMessages('update')).toMatchObject([
    { token: 'bb01', content: { props: { countdownValue: '9', sourceLabel: 'Live' } } },
  ]);
});

it("sends Android's updates to the push token", async () => {
  await harness.startTracking({ platform: 'android', liveActivityToken: null });

  await harness.runAt('10:02:00');

  expect(harness.getMessages('update')).toMatchObject([{ token: 'aa01' }]);
});

it.each([
  ['10:02:29', 1],
  ['10:02:30', 2],
])('by %s has sent %i updates', async (time, expectedCount) => {
  await harness.startTracking();

  await harness.runAt('10:02:00');
  await harness.runAt(time);

  expect(harness.getMessages('update')).toHaveLength(expectedCount);
});

it.each([
  ['10:04:59', 'Live'],
  ['10:05:00', 'Scheduled time'],
])('at %s labels a position of 10:02:00 "%s"', async (time, sourceLabel) => {
  await harness.startTracking();
  await harness.postPosition('10:02:00', 530);

  await harness.runAt(time);

  expect(harness.getLatestProps()).toMatchObject({ sourceLabel });
});

it('goes stale 180 s after the last position', async () => {
  await harness.startTracking();
  await harness.postPosition('10:02:00', 530);

  await harness.runAt('10:02:45');

  expect(harness.getMessages('update')[0]?.content.staleAtMs).toBe(
    Date.parse('2026-11-02T10:05:00Z'),
  );
});

it('stays with the alerted bus: "Arriving", then "Departed"', async () => {
  await harness.startTracking();

  await harness.moveBus('10:06:00', 290);
  await harness.moveBus('10:11:00', 0);
  await harness.moveBus('10:12:00', -60);

  expect(harness.getMessages('update').map(({ content }) => content.props.countdownValue)).toEqual([
    '5',
    'Arriving',
    'Departed',
  ]);
});

it.each([
  ['10:20:00', false],
  ['10:21:00', true],
])('at %s marks the update for a bus of 10:31 urgent: %s', async (time, isUrgent) => {
  await harness.startTracking();

  await harness.runAt(time);

  expect(harness.getMessages('update')).toMatchObject([{ isUrgent }]);
});

it('updates a rotated live activity token at once', async () => {
  const { id } = await harness.startTracking();
  await harness.runAt('10:02:00');

  await harness.rider.patch(`/trackings/${id}`).send({ liveActivityToken: 'bb02' }).expect(204);
  await harness.runAt('10:02:01');

  expect(harness.getMessages('update').map(({ token }) => token)).toEqual(['bb01', 'bb02']);
});

it('deletes a dead live activity token and keeps the push token', async () => {
  await harness.startTracking();
  harness.failures.update = [{ outcome: 'dead_token', reason: 'ExpiredToken' }];

  await harness.runAt('10:02:00');

  expect(await harness.getRows()).toMatchObject([
    { live_activity_token: null, push_token: 'aa01' },
  ]);
});

it.each([
  ['10:02:59', 0],
  ['10:03:00', 1],
])('by %s has sent %i updates after a Retry-After of 60 s', async (time, expectedCount) => {
  await harness.startTracking();
  harness.failures.update = [{ outcome: 'unavailable', reason: 'QUOTA', retryAfterMs: 60_000 }];

  await harness.runAt('10:02:00');
  await harness.runAt(time);

  expect(harness.getMessages('update')).toHaveLength(expectedCount);
});
