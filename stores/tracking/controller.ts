import { focusManager, onlineManager } from '@tanstack/react-query';
import { getFinalContent, MS_PER_SECOND } from '@tukki/transit';

import type { AppServices } from '@/services/types';

import { watchAlerts } from './alertFeedback';
import { endTracking } from './endTracking';
import { evaluateRecord, getEvaluationContext } from './evaluation';
import { advancePhoneTracking } from './phoneOwner';
import { handleReceivedNotification } from './pushHandlers';
import { setActivityToken, setDevicePushToken } from './pushTokens';
import { requestRefresh, syncWithServer } from './serverSync';
import { getRunningRecords, isServerOwned, type TrackingRecord } from './trackingStore';

const TICK_INTERVAL_MS = 20 * MS_PER_SECOND;

/**
 * The phone may know less than the server, so it only asks when it expects a change. The one end
 * that it applies by itself is the 10 min rule, which depends on nothing but the clock.
 */
async function followServerTracking(services: AppServices, record: TrackingRecord): Promise<void> {
  const context = getEvaluationContext();
  if (!context) return;
  const evaluation = evaluateRecord(record, context);
  const { tracking, shouldAlert, endReason } = evaluation;
  if (endReason === 'timeout') {
    await endTracking(services, tracking.id, endReason, getFinalContent(evaluation, context));
  } else if (shouldAlert || endReason) {
    requestRefresh();
  }
}

async function advanceTrackings(services: AppServices): Promise<void> {
  await Promise.all(
    getRunningRecords().map((record) =>
      isServerOwned(record)
        ? followServerTracking(services, record)
        : advancePhoneTracking(services, record.tracking.id),
    ),
  );
  await syncWithServer(services);
}

/** Catches up with what happened while the app was closed or offline. */
async function resumeTrackings(services: AppServices): Promise<void> {
  requestRefresh();
  await advanceTrackings(services);
  if (!getRunningRecords().some(isServerOwned)) return;
  const device = await services.pushGateway.registerDevice();
  if (device) setDevicePushToken(device.pushToken);
  await syncWithServer(services);
}

/** Runs the trackings while a rider is signed in; returns the function that stops doing so. */
export function startTrackingController(services: AppServices): () => void {
  const { notifications, liveActivity } = services;
  const resumeIfAvailable = (isAvailable: boolean): void => {
    if (isAvailable) void resumeTrackings(services);
  };
  const interval = setInterval(() => {
    if (focusManager.isFocused()) void advanceTrackings(services);
  }, TICK_INTERVAL_MS);

  const unsubscribeFunctions = [
    () => clearInterval(interval),
    watchAlerts(services),
    focusManager.subscribe(resumeIfAvailable),
    onlineManager.subscribe(resumeIfAvailable),
    notifications.setReceivedListener((data) => handleReceivedNotification(services, data)),
    notifications.addPushTokenListener((token) => {
      if (setDevicePushToken(token)) void syncWithServer(services);
    }),
    liveActivity.addTokenListener((activityId, token) => {
      setActivityToken(activityId, token);
      void syncWithServer(services);
    }),
  ];
  void resumeTrackings(services);
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
