import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createFcmSender } from './fcmSender';
import type { PushSender } from './messages';
import { startFcmMock } from './testing/fcmMock';
import { ALERT, CONTENT, END, NOW_MS, UPDATE } from './testing/messages';

let mock: Awaited<ReturnType<typeof startFcmMock>>;
let sender: PushSender;

beforeEach(async () => {
  mock = await startFcmMock();
  sender = createFcmSender(mock.options);
});

afterEach(() => mock.close());

describe('requests', () => {
  it('sends an alert on the alerts channel, tagged with the tracking id', async () => {
    await sender.send(ALERT, NOW_MS);

    expect(mock.deliveries[0]?.payload).toEqual({
      title: 'L1 arrives in 5 min',
      message: 'Head to Village.',
      tag: 'tracking-1',
      channelId: 'alerts',
      body: '{"trackingId":"tracking-1","kind":"alert"}',
    });
  });

  it('stores an alert until it expires, at high priority', async () => {
    await sender.send(ALERT, NOW_MS);

    expect(mock.deliveries[0]?.options).toEqual({ priority: 'high', ttl: '300s' });
  });

  it('sends an update as a sticky notification that expires at once', async () => {
    await sender.send(UPDATE, NOW_MS);

    expect(mock.deliveries[0]).toMatchObject({
      options: { ttl: '0s' },
      payload: {
        message: '10:05 at Village · Live',
        tag: 'tracking-1:ongoing',
        channelId: 'tracking',
        sticky: 'true',
      },
    });
  });

  it('sends an end without visible text', async () => {
    await sender.send(END, NOW_MS);

    expect(mock.deliveries[0]?.payload).toEqual({
      body: '{"trackingId":"tracking-1","kind":"end"}',
    });
  });

  it('replaces the sticky notification with dismissible final content', async () => {
    await sender.send({ ...END, final: { content: CONTENT, dismissAtMs: NOW_MS } }, NOW_MS);

    expect(mock.deliveries[0]?.payload).toEqual({
      title: 'L1 · To Arena',
      message: '10:05 at Village · Live',
      tag: 'tracking-1:ongoing',
      channelId: 'tracking',
      color: '#0B7A4B',
      body: '{"trackingId":"tracking-1","kind":"final"}',
    });
  });
});

describe('failures', () => {
  it.each([
    [404, 'UNREGISTERED', { outcome: 'dead_token' }],
    [400, 'INVALID_ARGUMENT', { outcome: 'rejected' }],
    [403, 'SENDER_ID_MISMATCH', { outcome: 'rejected' }],
    [429, 'QUOTA_EXCEEDED', { outcome: 'unavailable', retryAfterMs: 60_000 }],
    [503, 'UNAVAILABLE', { outcome: 'unavailable', retryAfterMs: 10_000 }],
  ])('classifies %i %s as %o', async (status, reason, expected) => {
    mock.faults.alert.push({ status, reason });

    expect(await sender.send(ALERT, NOW_MS)).toEqual({ ...expected, reason });
  });

  it('obeys Retry-After', async () => {
    mock.faults.alert.push({ status: 429, reason: 'QUOTA_EXCEEDED', retryAfterSeconds: 7 });

    expect(await sender.send(ALERT, NOW_MS)).toMatchObject({ retryAfterMs: 7000 });
  });

  it('reports a dropped connection as unavailable', async () => {
    mock.faults.alert.push('disconnect');

    expect(await sender.send(ALERT, NOW_MS)).toMatchObject({ outcome: 'unavailable' });
  });

  it('reports a refused token exchange as unavailable', async () => {
    const serviceAccount = { ...mock.options.serviceAccount, client_email: 'other@example.org' };

    const result = await createFcmSender({ ...mock.options, serviceAccount }).send(ALERT, NOW_MS);

    expect(result).toMatchObject({
      outcome: 'unavailable',
      reason: expect.stringContaining('invalid_grant'),
    });
  });
});
