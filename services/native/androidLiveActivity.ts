import {
  ANDROID_CHANNEL_IDS,
  getOngoingNotificationId,
  type LiveActivityContent,
} from '@tukki/transit';
import * as Notifications from 'expo-notifications';

import type { LiveActivityService } from '../liveActivity';

function displayContent(
  kind: 'ongoing' | 'final',
  { props, ongoingText }: LiveActivityContent,
): Promise<string> {
  const { trackingId } = props;
  return Notifications.scheduleNotificationAsync({
    identifier: getOngoingNotificationId(trackingId),
    // Not sticky, unlike the server's: a closed app cannot remove it, so the rider must be able to.
    content: {
      ...ongoingText,
      data: { kind, trackingId },
      sound: false,
      autoDismiss: false,
    },
    trigger: { channelId: ANDROID_CHANNEL_IDS.tracking },
  });
}

/** It uses the device's push token, and `NotificationService` reports its taps. */
export const androidLiveActivity: LiveActivityService = {
  start: (content) => displayContent('ongoing', content),
  async update(_activityId, content) {
    await displayContent('ongoing', content);
  },
  async end(activityId, finalContent) {
    if (finalContent) await displayContent('final', finalContent.content);
    else await Notifications.dismissNotificationAsync(activityId);
  },
  addTokenListener: () => () => undefined,
  addTappedListener: () => () => undefined,
};
