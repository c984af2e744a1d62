import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FeedState } from '@/hooks/useFeed';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { showToast } from '@/stores/toastStore';

type LastUpdatedBannerProps = Pick<
  FeedState,
  'status' | 'updatedAtMs' | 'isRefreshing' | 'refresh'
>;

/** "Last updated hh:mm" with Retry, while cached data stands in for fresh data. */
export function LastUpdatedBanner({
  status,
  updatedAtMs,
  isRefreshing,
  refresh,
}: LastUpdatedBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayTime, formatAtTime } = useFormatter();
  const isOnline = useIsOnline();
  const nowMs = useNow();
  const message =
    status === 'stale' && updatedAtMs !== null
      ? t('common.lastUpdated', {
          time: formatDayTime(updatedAtMs, nowMs),
          atTime: formatAtTime(updatedAtMs, nowMs),
        })
      : null;
  useAnnouncement(message);
  if (message === null) return null;

  const retryRefresh = async (): Promise<void> => {
    if (await refresh()) return;
    showToast({ message: t(isOnline ? 'common.actionFailed' : 'common.stillOffline') });
  };
  return (
    <Banner
      tone="neutral"
      icon={isOnline ? 'alert-circle' : 'cloud-offline'}
      message={message}
      action={{ label: t('common.retry'), onPress: retryRefresh, isLoading: isRefreshing }}
    />
  );
}
