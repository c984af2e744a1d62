import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toastStore';
import { startTracking, stopTracking, type TrackingTarget } from '@/stores/tracking/actions';
import { runAction } from '@/stores/unexpectedError';

import { useNotificationPermission } from '../useNotificationPermission';
import { useServices } from '../useServices';

interface StartTrackingState {
  requestStart: (target: TrackingTarget) => Promise<void>;
  /** True while a start waits for the rider to stop another tracking. */
  isLimitReached: boolean;
  /** Stops the tracking `id` and starts the one that waits. */
  replaceTracking: (id: string) => void;
  cancelStart: () => void;
}

export function useStartTracking(onStarted: (trackingId: string) => void): StartTrackingState {
  const { t } = useTranslation();
  const services = useServices();
  const { requestPermission } = useNotificationPermission();
  const [waitingTarget, setWaitingTarget] = useState<TrackingTarget | null>(null);

  async function startWithPermission(target: TrackingTarget): Promise<void> {
    await requestPermission();
    const result = startTracking(services, target);
    setWaitingTarget(result.status === 'limit_reached' ? target : null);
    if (result.status === 'no_departure') showToast({ message: t('tracking.setup.departed') });
    if (result.status !== 'started') return;
    playHaptic('success');
    onStarted(result.id);
  }

  const requestStart = (target: TrackingTarget): Promise<void> =>
    runAction(() => startWithPermission(target));

  return {
    requestStart,
    isLimitReached: waitingTarget !== null,
    replaceTracking(id) {
      void stopTracking(services, id);
      if (waitingTarget) void requestStart(waitingTarget);
    },
    cancelStart: () => setWaitingTarget(null),
  };
}
