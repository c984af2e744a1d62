import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/hooks/useNotificationPermission';

import { Banner } from '../ui/Banner';

export function ReminderOffBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isDisabled, enableNotifications } = useNotificationPermission();
  if (!isDisabled) return null;

  return (
    <Banner
      tone="neutral"
      icon="notifications-off"
      message={t('airport.reminderOff')}
      action={{ label: t('airport.enableReminder'), onPress: enableNotifications }}
    />
  );
}
