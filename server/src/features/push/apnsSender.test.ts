import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { createApnsSender } from './apnsSender';
import type { PushSender } from './messages';
import { ALERT, CONTENT, END, NOW_MS, UPDATE } from './testing/messages';
import { startPushMocks, type PushMocks } from './testing/pushMocks';

let mocks: PushMocks;
let sender: PushSender;

beforeEach(async () => {
  mocks = await startPushMocks();
  sender = createApnsSender(mocks.apns.options);
});

afterEach(async () => {
  await sender.close();
  await mocks.close();
});

describe('requests', () => {
  it('sends an alert that collapses on the tracking id and is stored until it expires', async () => {
    await sender.send(ALERT, NOW_MS);

    expect(mocks.apns.deliveries).toMatchObject([
      {
        identifier: 'tracking-1',
        options: { priority: '10', expiration: '1793613900' },
        payload: {
          alert: { title: 'L1 arrives in 5 min', body: 'Head to Village.' },
          sound: 'default',
          'interruption-level': 'time-sensitive',
        },
      },
    ]);
  });

  it('sends a routine update outside the priority budget, expiring at once', async () => {
    await sender.send(UPDATE, NOW_MS);

    expect(mocks.apns.deliveries).toMatchObject([
      {
        options: { priority: '5', expiration: '0' },
        payload: { event: 'update', timestamp: 1793613600, 'stale-date': 1793613780 },
      },
    ]);
  });

  it('sends an urgent update at priority 10', async () => {
    await sender.send({ ...UPDATE, isUrgent: true }, NOW_MS);

    expect(mocks.apns.deliveries[0]?.options).toEqual({ priority: '10', expiration: '0' });
  });

  it('removes the activity with a past dismissal date when there is no final content', async () => {
    await sender.send(END, NOW_MS);

    expect(mocks.apns.deliveries[0]?.payload).toMatchObject({
      event: 'end',
      'dismissal-date': 1793613599,
    });
  });

  it('keeps the final content until its dismissal date', async () => {
    await sender.send(
      { ...END, final: { content: CONTENT, dismissAtMs: NOW_MS + 60_000 } },
      NOW_MS,
    );

    expect(mocks.apns.deliveries[0]?.payload).toMatchObject({
      'content-state': { props: expect.stringContaining('"stopName":"Village"') },
      'dismissal-date': 1793613660,
    });
  });

  it('delivers a burst on a new connection, which allows one stream at first', async () => {
    await Promise.all(Array.from({ length: 200 }, () => sender.send(ALERT, NOW_MS)));

    expect(mocks.apns.deliveries).toHaveLength(200);
  });
});

describe('failures', () => {
  it.each([
    [410, 'Unregistered', 'dead_token'],
    [410, 'ExpiredToken', 'dead_token'],
    [400, 'BadDeviceToken', 'dead_token'],
    [400, 'DeviceTokenNotForTopic', 'dead_token'],
    [400, 'BadTopic', 'rejected'],
    [403, 'InvalidProviderToken', 'rejected'],
    [403, 'ExpiredProviderToken', 'unavailable'],
    [400, 'IdleTimeout', 'unavailable'],
    [429, 'TooManyRequests', 'unavailable'],
    [500, 'InternalServerError', 'unavailable'],
    [503, 'ServiceUnavailable', 'unavailable'],
  ])('classifies %i %s as %s', async (status, reason, outcome) => {
    mocks.apns.faults.alert.push({ status, reason });

    expect(await sender.send(ALERT, NOW_MS)).toMatchObject({ outcome });
  });

  it('reconnects after a dropped connection', async () => {
    mocks.apns.faults.alert.push('disconnect');

    const results = [await sender.send(ALERT, NOW_MS), await sender.send(ALERT, NOW_MS)];

    expect(results.map(({ outcome }) => outcome)).toEqual(['unavailable', 'sent']);
  });

  it('is rejected when the provider token names another team', async () => {
    const otherSender = createApnsSender({ ...mocks.apns.options, teamId: 'OTHERTEAM0' });

    const result = await otherSender.send(ALERT, NOW_MS);
    await otherSender.close();

    expect(result).toEqual({ outcome: 'rejected', reason: 'InvalidProviderToken' });
  });
});
