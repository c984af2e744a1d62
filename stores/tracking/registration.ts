import { hasErrorKind } from '@/services/api/errors';
import type { PushDevice } from '@/services/notifications';
import type { AppServices } from '@/services/types';

import { useSettingsStore } from '../settingsStore';
import { endTracking } from './endTracking';
import { applyScheduledAlertIfDue, cancelLocalAlert } from './localAlert';
import { advancePhoneTracking } from './phoneOwner';
import { getUnsentTokens, setDevicePushToken } from './pushTokens';
import { findRunningRecord, isServerOwned, updateRecord } from './trackingStore';

/** Makes the server the owner. A local alert that is already due is left to fire. */
export async function handOverToServer(services: AppServices, id: string): Promise<void> {
  const record = findRunningRecord(id);
  if (!record || isServerOwned(record)) return;
  updateRecord(id, { registration: 'accepted' });
  if (record.scheduledAlert) await cancelLocalAlert(services, id);
}

async function sendRegistration(
  services: AppServices,
  id: string,
  device: PushDevice,
): Promise<void> {
  applyScheduledAlertIfDue(id);
  const record = findRunningRecord(id);
  if (!record) return;
  const { state, startedAt, ...fields } = record.tracking;
  const { pushToken } = device;
  const sentTokens = { ...record.sentTokens, ...getUnsentTokens(record), pushToken };
  const { locale } = useSettingsStore.getState();
  const tracking = await services.pushGateway.startTracking({
    ...fields,
    ...device,
    ...sentTokens,
    locale,
  });

  applyScheduledAlertIfDue(id);
  const current = findRunningRecord(id);
  if (!current) return;
  // The local alert fired during the request, and the server must not send another.
  if (current.tracking.state !== state) return sendRegistration(services, id, device);
  updateRecord(id, { tracking, sentTokens });
  await handOverToServer(services, id);
}

async function fallBackToPhone(
  services: AppServices,
  id: string,
  registration: 'unreachable' | 'refused',
): Promise<void> {
  const record = findRunningRecord(id);
  // A push may have proved in the meantime that only the reply was lost.
  if (!record || isServerOwned(record)) return;
  updateRecord(id, { registration });
  await advancePhoneTracking(services, id);
}

/** Offers a tracking to the server. When that fails, the phone stays its owner. */
export async function registerTracking(services: AppServices, id: string): Promise<void> {
  try {
    const device = await services.pushGateway.registerDevice();
    // A token may be missing only for lack of a connection, so this too is retried.
    if (!device) return await fallBackToPhone(services, id, 'unreachable');
    setDevicePushToken(device.pushToken);
    await sendRegistration(services, id, device);
  } catch (error) {
    if (!hasErrorKind(error, 'client')) await fallBackToPhone(services, id, 'unreachable');
    else if (error.code === 'nothing_to_track') await endTracking(services, id, null);
    else await fallBackToPhone(services, id, 'refused');
  }
}
