import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasAlerted, isServerOwned, type TrackingRecord } from '@/stores/tracking/trackingStore';

import { Banner } from '../ui/Banner';

/** Only the server alerts for a tracking that it owns, and its push cannot reach an offline phone. */
export function OfflineAlertBanner({ record }: { record: TrackingRecord }): ReactElement | null {
  const { t } = useTranslation();
  const isAlertBlocked = !useIsOnline() && isServerOwned(record) && !hasAlerted(record);
  const message = isAlertBlocked ? t('tracking.alert.offline') : null;
  useAnnouncement(message);
  if (message === null) return null;

  return <Banner tone="danger" icon="notifications-off" message={message} />;
}
