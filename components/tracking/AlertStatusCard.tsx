import { formatClockTime, TRACKING_DURATION_AFTER_ALERT_MS } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { isRunningLocally } from '@/stores/tracking/evaluation';
import { hasAlerted, isServerOwned, type TrackingRecord } from '@/stores/tracking/trackingStore';

import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

/** Says when the alert comes and whether it reaches a closed app, or that it has been sent. */
export function AlertStatusCard({ record }: { record: TrackingRecord }): ReactElement {
  const { t } = useTranslation();
  const { isDisabled } = useNotificationPermission();
  const { leadMin, alertedAt } = record.tracking;

  if (hasAlerted(record)) {
    const endsAtMs = alertedAt && Date.parse(alertedAt) + TRACKING_DURATION_AFTER_ALERT_MS;
    return (
      <Card>
        <ListRow
          leading={<IconCircle name="checkmark" tone="accent" />}
          title={t('tracking.alert.sent')}
          subtitle={
            endsAtMs ? t('tracking.alert.endsAt', { time: formatClockTime(endsAtMs) }) : null
          }
        />
      </Card>
    );
  }

  function getDeliveryText(): string {
    if (isDisabled) return t('tracking.alert.muted');
    if (isServerOwned(record)) return t('tracking.alert.server');
    const localAlertAt = isRunningLocally(record) && record.scheduledAlert?.alertedAt;
    if (!localAlertAt) return t('tracking.alert.pending');
    return t('tracking.alert.local', { time: formatClockTime(Date.parse(localAlertAt)) });
  }

  return (
    <Card>
      <ListRow
        leading={<IconCircle name={isDisabled ? 'notifications-off' : 'notifications'} />}
        title={t('tracking.alert.title', { minutes: leadMin })}
        subtitle={getDeliveryText()}
      />
    </Card>
  );
}
