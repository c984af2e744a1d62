import { getOngoingNotificationId } from '@tukki/transit';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { TrackingNotificationData } from '../notifications';

const TASK_NAME = 'tracking-push';

/**
 * Runs for every push that Android receives, with the app open or closed. Call it at the top level
 * of the entry module, since Android starts the task without rendering the app.
 */
export async function registerBackgroundPushTask(
  handlePush: (data: TrackingNotificationData) => Promise<{ isRunning: boolean }>,
): Promise<void> {
  if (Platform.OS !== 'android') return;
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data || !data.data.dataString) return;
    const push = JSON.parse(data.data.dataString) as TrackingNotificationData;
    const { isRunning } = await handlePush(push);
    // FCM does not keep the order, so an update may arrive after the end.
    if (push.kind === 'end' || (push.kind === 'ongoing' && !isRunning)) {
      await Notifications.dismissNotificationAsync(getOngoingNotificationId(push.trackingId));
    }
  });
  await Notifications.registerTaskAsync(TASK_NAME);
}
