import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toastStore';
import { retryRegistration } from '@/stores/tracking/actions';

import { Banner } from '../ui/Banner';

/** The message with Retry for a tracking that the server has not taken over. */
export function LocalTrackingBanner({ trackingId }: { trackingId: string }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [isRetrying, setIsRetrying] = useState(false);
  const message = t('tracking.local.message');
  useAnnouncement(message);

  async function retryHandover(): Promise<void> {
    setIsRetrying(true);
    const isAccepted = await retryRegistration(services, trackingId);
    setIsRetrying(false);
    if (!isAccepted) showToast({ message: t('tracking.local.stillUnavailable') });
  }

  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      message={message}
      action={{ label: t('common.retry'), onPress: retryHandover, isLoading: isRetrying }}
    />
  );
}
