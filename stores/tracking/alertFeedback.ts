import { getAlertText, MS_PER_MINUTE } from '@tukki/transit';

import { playHaptic } from '@/services/haptics';
import type { Unsubscribe } from '@/services/notifications';
import type { AppServices } from '@/services/types';

import { showToast } from '../toastStore';
import { evaluateRecord, getEvaluationContext } from './evaluation';
import { hasAlerted, useTrackingStore, type TrackingRecord } from './trackingStore';

/** An older alert went off while the app was closed. */
const MAX_ALERT_AGE_MS = MS_PER_MINUTE;

async function playAlertFeedback(services: AppServices, record: TrackingRecord): Promise<void> {
  const context = getEvaluationContext();
  if (!context) return;
  const { alertedAt } = record.tracking;
  if (alertedAt && context.nowMs - Date.parse(alertedAt) > MAX_ALERT_AGE_MS) return;
  playHaptic('warning');

  const { departure } = evaluateRecord(record, context);
  if (!departure || (await services.notifications.getPermission()) === 'granted') return;
  const { title, body } = getAlertText(departure, context);
  showToast({ message: `${title}. ${body}` });
}

/** Vibrates on each alert, and shows it as a toast to a rider who has turned notifications off. */
export function watchAlerts(services: AppServices): Unsubscribe {
  return useTrackingStore.subscribe(({ records }, previous) => {
    const previousIds = previous.records.filter(hasAlerted).map(({ tracking }) => tracking.id);
    for (const record of records.filter(hasAlerted)) {
      if (!previousIds.includes(record.tracking.id)) void playAlertFeedback(services, record);
    }
  });
}
