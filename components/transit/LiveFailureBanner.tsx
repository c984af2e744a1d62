import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeed } from '@/hooks/useFeed';
import { useFleet, type FleetOptions } from '@/hooks/useFleet';

/** Reports the failure of the screen's own vehicles poll, unless `StaleFeedBanner` already shows. */
export function LiveFailureBanner({ lineIds }: Pick<FleetOptions, 'lineIds'>): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useFeed();
  const { hasFailed, refresh } = useFleet({ lineIds, isEnabled: false });
  const message = hasFailed && status === 'ready' ? t('transit.liveFailed') : null;
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <Banner
      tone="neutral"
      icon="alert-circle"
      message={message}
      action={{ label: t('common.retry'), onPress: refresh }}
    />
  );
}
