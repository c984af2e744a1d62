import * as Notifications from 'expo-notifications';

import { androidLiveActivity } from './androidLiveActivity';
import { CONTENT } from './testing/content';

jest.mock('expo-notifications', () => require('./testing/notificationsMock'));

beforeEach(() => jest.resetAllMocks());

it('posts on the silent channel, under the tag of the server’s updates', async () => {
  await androidLiveActivity.start(CONTENT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 't1:ongoing',
    content: {
      title: 'L1 · To Arena',
      body: '10:10 at Stop S2 · Live',
      data: { kind: 'ongoing', trackingId: 't1' },
      sound: false,
      autoDismiss: false,
    },
    trigger: { channelId: 'tracking' },
  });
});

it('removes the notification at the end', async () => {
  await androidLiveActivity.end('t1:ongoing');

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('t1:ongoing');
});

it('replaces the notification with final content', async () => {
  await androidLiveActivity.end('t1:ongoing', { content: CONTENT, dismissAtMs: 0 });

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
    [{ identifier: 't1:ongoing', content: { data: { kind: 'final' } } }],
  ]);
});
