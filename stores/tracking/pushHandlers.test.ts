import { preserveStorage } from '@/testing/storage';

import { resetStores } from '../createPersistedStore';
import { useSessionStore } from '../sessionStore';
import { handleBackgroundPush, handleReceivedNotification } from './pushHandlers';
import { advanceTo, NETWORK_ERROR, setUpTrackingPhone } from './testing/trackingPhone';
import { findRecord } from './trackingStore';

const app = setUpTrackingPhone();
let trackingId: string;

beforeEach(async () => {
  app.gateway.setFailure({ error: NETWORK_ERROR, isReplyLost: true });
  trackingId = await app.track();
});

describe('handleReceivedNotification', () => {
  it('displays the airport reminder', () => {
    expect(handleReceivedNotification(app.phone.services, { kind: 'airport_reminder' })).toBe(true);
  });

  it('hides an ongoing notification of an unknown tracking', () => {
    const data = { kind: 'ongoing', trackingId: 'unknown' } as const;

    expect(handleReceivedNotification(app.phone.services, data)).toBe(false);
  });

  it('keeps the local alert on an ongoing notification, which the phone may have posted', () => {
    handleReceivedNotification(app.phone.services, { kind: 'ongoing', trackingId });

    expect(app.getScheduled()).toHaveLength(1);
  });
});

describe('handleBackgroundPush, in a process that the push has started', () => {
  beforeEach(async () => {
    app.closeApp();
    await preserveStorage(() => {
      useSessionStore.setState({ session: null });
      resetStores('session');
    });
  });

  it('cancels the local alert, since the push proves that the server owns the tracking', async () => {
    await handleBackgroundPush(app.phone.services, { kind: 'ongoing', trackingId });

    expect([findRecord(trackingId)!.registration, app.getScheduled()]).toEqual(['accepted', []]);
  });

  it('leaves the registration due after the local alert has fired', async () => {
    await advanceTo('10:06');

    await handleBackgroundPush(app.phone.services, { kind: 'ongoing', trackingId });

    expect(findRecord(trackingId)!.registration).toBe('unreachable');
  });

  it('reports an update that arrives after the end as not running', async () => {
    await handleBackgroundPush(app.phone.services, { kind: 'end', trackingId });

    const result = await handleBackgroundPush(app.phone.services, { kind: 'ongoing', trackingId });

    expect(result).toEqual({ isRunning: false });
  });
});
