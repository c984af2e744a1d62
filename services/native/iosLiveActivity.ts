import type { LiveActivityProps } from '@tukki/transit';
import * as Linking from 'expo-linking';
import { after, type LiveActivity } from 'expo-widgets';

import { shuttleActivityFactory } from '@/widgets/ShuttleActivity';

import type { LiveActivityService } from '../liveActivity';

type ShuttleActivity = LiveActivity<LiveActivityProps>;

const TRACK_URL_PATTERN = /\/track\/([\w-]+)$/;

const startListeners = new Set<(activity: ShuttleActivity) => void>();

function findActivity(activityId: string): ShuttleActivity | undefined {
  return shuttleActivityFactory.getInstances().find((activity) => activity.getId() === activityId);
}

export const iosLiveActivity: LiveActivityService = {
  async start({ props, staleAtMs }) {
    const url = Linking.createURL(`track/${props.trackingId}`);
    let activity: ShuttleActivity;
    try {
      activity = shuttleActivityFactory.start(props, url, new Date(staleAtMs));
    } catch {
      // ActivityKit refuses when Live Activities are turned off or too many are running.
      return null;
    }
    startListeners.forEach((listener) => listener(activity));
    return activity.getId();
  },

  async update(activityId, { props, staleAtMs }) {
    await findActivity(activityId)?.update(props, new Date(staleAtMs));
  },

  async end(activityId, finalContent) {
    const policy = finalContent ? after(new Date(finalContent.dismissAtMs)) : 'immediate';
    await findActivity(activityId)?.end(policy, finalContent?.content.props);
  },

  addTokenListener(listener) {
    const subscriptions: { remove: () => void }[] = [];
    const observeActivity = (activity: ShuttleActivity): void => {
      const activityId = activity.getId();
      subscriptions.push(
        activity.addPushTokenListener(({ pushToken }) => listener(activityId, pushToken)),
      );
      // A token that was issued before the subscription raises no event.
      activity.getPushToken().then(
        (token) => token && listener(activityId, token),
        // The activity has ended in the meantime.
        () => undefined,
      );
    };
    shuttleActivityFactory.getInstances().forEach(observeActivity);
    startListeners.add(observeActivity);
    return () => {
      startListeners.delete(observeActivity);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },

  addTappedListener(listener) {
    const handleUrl = (url: string | null): void => {
      const trackingId = url?.match(TRACK_URL_PATTERN)?.[1];
      if (!trackingId) return;
      Linking.clearInitialURL();
      listener(trackingId);
    };
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    handleUrl(Linking.getLinkingURL());
    return () => subscription.remove();
  },
};
