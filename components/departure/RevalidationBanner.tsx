import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeed } from '@/hooks/useFeed';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';

interface RevalidationBannerProps {
  nowMs: number;
  isRetrying: boolean;
  onRetry: () => void;
}

/** Says that the results below come from data that the server could not confirm. */
export function RevalidationBanner({
  nowMs,
  isRetrying,
  onRetry,
}: RevalidationBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatAtTime, formatDayTime } = useFormatter();
  const updatedAtMs = useFeed().updatedAtMs ?? nowMs;
  const isOnline = useIsOnline();
  const failure = t('departure.revalidationFailed');
  useAnnouncement(isOnline ? failure : null);
  if (!isOnline) return <StaleFeedBanner />;

  const lastUpdated = t('common.lastUpdated', {
    time: formatDayTime(updatedAtMs, nowMs),
    atTime: formatAtTime(updatedAtMs, nowMs),
  });
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      message={`${failure} ${lastUpdated}`}
      action={{ label: t('common.retry'), onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
