import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createFcmMessage } from '@/server/src/features/push/fcmPayload';
import type { PushMessage } from '@/server/src/features/push/messages';

import { registerBackgroundPushTask } from './backgroundPush';
import { CONTENT } from './testing/content';

jest.mock('expo-notifications', () => require('./testing/notificationsMock'));
jest.mock('expo-task-manager');

const RECIPIENT = { token: 'token', trackingId: 't1' };
const UPDATE: PushMessage = { ...RECIPIENT, kind: 'update', content: CONTENT, isUrgent: false };
const END: PushMessage = { ...RECIPIENT, kind: 'end', final: null };
const FINAL: PushMessage = { ...END, final: { content: CONTENT, dismissAtMs: 0 } };

/** Runs the task on the server's FCM message, in the form that expo-notifications gives it. */
async function runTask(message: PushMessage, isRunning: boolean) {
  jest.replaceProperty(Platform, 'OS', 'android');
  await registerBackgroundPushTask(async () => ({ isRunning }));
  const { data } = createFcmMessage(message, 0);
  const executeTask = jest.mocked(TaskManager.defineTask).mock.calls[0]![1];
  await executeTask({
    data: { notification: null, data: { ...data, dataString: data.body } },
  } as never);
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

it.each([
  ['removes the ongoing notification at the end', END, false, [['t1:ongoing']]],
  ['removes an update of a tracking that has ended', UPDATE, false, [['t1:ongoing']]],
  ['keeps an update of a running tracking', UPDATE, true, []],
  ['keeps the final content', FINAL, false, []],
])('%s', async (_name, message, isRunning, expected) => {
  await runTask(message, isRunning);

  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual(expected);
});

it('registers no task on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await registerBackgroundPushTask(jest.fn());

  expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
});
