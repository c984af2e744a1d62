import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

import { Banner } from '../ui/Banner';

export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, isDisabled, enableNotifications } = useNotificationPermission();
  const message = isDisabled ? t('tracking.notificationsOff.message') : null;
  useAnnouncement(message);
  if (message === null) return null;

  const actionKey = permission === 'blocked' ? 'settings' : 'allow';
  return (
    <Banner
      tone="danger"
      icon="notifications-off"
      message={message}
      action={{ label: t(`tracking.notificationsOff.${actionKey}`), onPress: enableNotifications }}
    />
  );
}
