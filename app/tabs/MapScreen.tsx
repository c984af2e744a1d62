import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkMap } from '@/components/map/NetworkMap';
import { FeedGate } from '@/components/transit/FeedGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useLocationPrompt } from '@/hooks/map/useLocationPrompt';
import { useFeed } from '@/hooks/useFeed';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useFeed();
  useLocationPrompt();
  const header = <ScreenTitle title={t('common.tabs.Map')} />;
  const skeleton = (
    <>
      <SkeletonBlock height={380} />
      <Skeleton rowCounts={[2]} />
    </>
  );

  return (
    <FeedGate header={header} skeleton={skeleton}>
      {({ timetable }) =>
        timetable.stops.length > 0 ? (
          <NetworkMap timetable={timetable} />
        ) : (
          <Screen header={header}>
            <EmptyState
              title={t('map.noStops')}
              message={t('map.noStopsMessage')}
              action={{ label: t('common.retry'), onPress: refresh, isLoading: isRefreshing }}
            />
          </Screen>
        )
      }
    </FeedGate>
  );
}
