import type { Line } from '@tukki/transit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveFailureBanner } from '@/components/transit/LiveFailureBanner';
import { StaleFeedBanner } from '@/components/transit/StaleFeedBanner';
import { Banner } from '@/components/ui/Banner';
import { useFeed } from '@/hooks/useFeed';

/** Explains old data, or why the map shows no bus of `lines`. */
export function MapStatusBanner({ lines }: { lines: readonly Line[] }): ReactElement {
  const { t } = useTranslation();
  const { status } = useFeed();

  if (status === 'stale') return <StaleFeedBanner />;
  if (lines.some(({ isGeolocated }) => isGeolocated)) return <LiveFailureBanner />;
  return <Banner icon="time-outline" message={t('map.notGeolocated')} />;
}
