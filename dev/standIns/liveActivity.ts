import type { LiveActivityProps } from '@tukki/transit';
import { createStore, type StoreApi } from 'zustand';

import type { LiveActivityService } from '@/services/liveActivity';

import { createPushToken } from './pushToken';
import { createTapEmitter } from './tapEmitter';

export interface FakeActivity {
  activityId: string;
  token: string;
  props: LiveActivityProps;
  staleAtMs: number;
  /** Set once the activity has ended with content that stays on screen. */
  dismissAtMs: number | null;
}

interface FakeLiveActivityState {
  activities: FakeActivity[];
}

export interface FakeLiveActivity extends LiveActivityService {
  store: StoreApi<FakeLiveActivityState>;
  /** Changes a running activity, as a push or a token rotation does. */
  change: (activityId: string, changes: Partial<FakeActivity>) => void;
  tap: (trackingId: string) => void;
}

export function createFakeLiveActivity(): FakeLiveActivity {
  const store = createStore<FakeLiveActivityState>(() => ({ activities: [] }));
  const taps = createTapEmitter<string>();

  function isRunning(activity: FakeActivity, activityId: string): boolean {
    return activity.activityId === activityId && activity.dismissAtMs === null;
  }

  function change(activityId: string, changes: Partial<FakeActivity>): void {
    store.setState(({ activities }) => ({
      activities: activities.map((activity) =>
        isRunning(activity, activityId) ? { ...activity, ...changes } : activity,
      ),
    }));
  }

  return {
    store,
    change,
    tap: taps.emit,
    async start({ props, staleAtMs }) {
      const activityId = `activity-${props.trackingId}`;
      const activity = {
        activityId,
        token: createPushToken(),
        props,
        staleAtMs,
        dismissAtMs: null,
      };
      store.setState(({ activities }) => ({ activities: [...activities, activity] }));
      return activityId;
    },
    update: async (activityId, { props, staleAtMs }) => change(activityId, { props, staleAtMs }),
    async end(activityId, finalContent) {
      if (finalContent) {
        const { content, dismissAtMs } = finalContent;
        return change(activityId, { props: content.props, dismissAtMs });
      }
      store.setState(({ activities }) => ({
        activities: activities.filter((activity) => !isRunning(activity, activityId)),
      }));
    },
    addTokenListener(listener) {
      const reportNewTokens = (activities: FakeActivity[], previous: FakeActivity[]): void => {
        for (const { activityId, token } of activities) {
          if (!previous.some((activity) => activity.token === token)) listener(activityId, token);
        }
      };
      reportNewTokens(store.getState().activities, []);
      return store.subscribe((state, previous) =>
        reportNewTokens(state.activities, previous.activities),
      );
    },
    addTappedListener: taps.addListener,
  };
}
