import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { Banner } from '@/components/ui/Banner';
import type { MapNetwork } from '@/hooks/map/useMapNetwork';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeed } from '@/hooks/useFeed';

interface MapStatusBannerProps {
  network: MapNetwork;
}

/** Explains old data, or why the map shows no bus. */
export function MapStatusBanner({ network }: MapStatusBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { lines, hasLiveFailed, refreshLive } = network;
  const isFeedStale = useFeed().status === 'stale';
  const failureMessage = hasLiveFailed && !isFeedStale ? t('map.liveFailed') : null;
  useAnnouncement(failureMessage);

  if (isFeedStale) return <StaleFeedBanner />;
  if (failureMessage) {
    const action = { label: t('common.retry'), onPress: refreshLive };
    return <Banner tone="warning" icon="alert-circle" message={failureMessage} action={action} />;
  }
  if (lines.some(({ isGeolocated }) => isGeolocated)) return null;
  return <Banner icon="time-outline" message={t('map.notGeolocated')} />;
}
